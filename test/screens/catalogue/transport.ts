import type { CatalogueScreen } from '../catalogue-screen';

export const TRANSPORT_SCREENS: CatalogueScreen[] = [];
