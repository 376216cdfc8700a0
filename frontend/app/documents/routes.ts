import type { AreaRoutes } from '../navigation/types';

export type DocumentsStackParams = Record<never, never>;

export const documentsRoutes: AreaRoutes<keyof DocumentsStackParams> = {
  screens: {},
  tabs: {},
};
