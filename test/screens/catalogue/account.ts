import type { CatalogueScreen } from '../catalogue-screen';

export const ACCOUNT_SCREENS: CatalogueScreen[] = [];
