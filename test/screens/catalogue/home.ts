import type { CatalogueScreen } from '../catalogue-screen';

export const HOME_SCREENS: CatalogueScreen[] = [];
