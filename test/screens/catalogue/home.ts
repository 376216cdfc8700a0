import type { CatalogueScreen } from '../catalogue-screen';

const USERS_BY_SCREEN_NAME = {
  'home-client': 'client',
  'home-forester': 'forester',
  'home-dispatcher': 'dispatcher',
  'home-haulier': 'haulier1',
  'home-several-roles': 'allrounder',
} as const;

export const HOME_SCREENS: CatalogueScreen[] = Object.entries(USERS_BY_SCREEN_NAME).map(([name, user]) => ({
  name,
  user,
  open: (page) =>
    page
      .getByTestId(/^home-section/)
      .first()
      .waitFor(),
}));
