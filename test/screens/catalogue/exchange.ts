import type { CatalogueScreen } from '../catalogue-screen';

export const EXCHANGE_SCREENS: CatalogueScreen[] = [];
