import type { AreaRoutes } from '../navigation/types';

export type MediaStackParams = Record<never, never>;

export const mediaRoutes: AreaRoutes<keyof MediaStackParams> = {
  screens: {},
  tabs: {},
};
