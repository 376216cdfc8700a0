import type { CatalogueScreen } from '../catalogue-screen';

export const MEDIA_SCREENS: CatalogueScreen[] = [];
