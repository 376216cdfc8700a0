import type { CatalogueScreen } from '../catalogue-screen';

export const DOCUMENT_SCREENS: CatalogueScreen[] = [];
