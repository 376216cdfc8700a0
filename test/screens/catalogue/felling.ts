import type { CatalogueScreen } from '../catalogue-screen';

export const FELLING_SCREENS: CatalogueScreen[] = [];
