import type { CatalogueScreen } from '../catalogue-screen';

export const MAP_SCREENS: CatalogueScreen[] = [];
