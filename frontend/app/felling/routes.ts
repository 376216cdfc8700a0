import type { AreaRoutes } from '../navigation/types';

export type FellingStackParams = Record<never, never>;

export const fellingRoutes: AreaRoutes<keyof FellingStackParams> = {
  screens: {},
  tabs: {},
};
