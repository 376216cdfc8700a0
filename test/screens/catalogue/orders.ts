import type { CatalogueScreen } from '../catalogue-screen';

export const ORDER_SCREENS: CatalogueScreen[] = [];
