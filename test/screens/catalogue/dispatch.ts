import type { CatalogueScreen } from '../catalogue-screen';

export const DISPATCH_SCREENS: CatalogueScreen[] = [];
