import type { Page } from '@playwright/test';
import type { SampleUserId } from '@stammweg/dev/sample-data/organisations';
import type { i18n } from '@stammweg/frontend/src/i18n';
import type { WindowSizeName } from '../browser/support/app-devices';
import type { AppServers } from '../browser/support/app-servers';

export const STANDARD_SIZES = ['phone', 'portrait', 'landscape'] as const;

const LAYOUT_BY_SIZE: Record<WindowSizeName, (typeof STANDARD_SIZES)[number]> = {
  narrow: 'phone',
  phone: 'phone',
  phoneLandscape: 'portrait',
  portrait: 'portrait',
  landscape: 'landscape',
};

export interface ScreenContext {
  /** Returns the app's text for a key, in the language that the page uses. */
  t: ReturnType<typeof i18n.getFixedT>;
  size: WindowSizeName;
  servers: AppServers;
}

export interface CatalogueScreen {
  /** In kebab-case, as it appears in the file name. */
  name: string;
  /** The sample user who is signed in, or null for nobody. */
  user: SampleUserId | null;
  /** Only for a screen that does not exist at every size. */
  sizes?: (typeof STANDARD_SIZES)[number][];
  /** Navigates from the app's first screen and waits for the content. It runs once per size, on the same data. */
  open: (page: Page, context: ScreenContext) => Promise<unknown>;
}

export function isAvailableAtSize({ sizes }: CatalogueScreen, size: WindowSizeName) {
  return sizes?.includes(LAYOUT_BY_SIZE[size]) ?? true;
}
