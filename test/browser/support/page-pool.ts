import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

/** Everything that the dev entry stores. The service worker and its copy of the bundle stay. */
const DEVICE_STORAGE_TYPES = 'local_storage,file_systems,indexeddb';

/**
 * Hands out pages, each in a browser context of its own. A released page is wiped and used again,
 * because the app starts in half the CPU time where Chromium has already compiled its bundle.
 */
export class PagePool {
  private readonly optionKeys = new Map<Page, string>();
  private readonly idlePages = new Set<Page>();

  constructor(private readonly browser: Browser) {}

  async acquirePage({ viewport, geolocation, ...fixedOptions }: BrowserContextOptions) {
    const optionKey = JSON.stringify(fixedOptions);
    let page = [...this.idlePages].find((idlePage) => this.optionKeys.get(idlePage) === optionKey);
    page ??= await (await this.browser.newContext(fixedOptions)).newPage();
    this.idlePages.delete(page);
    this.optionKeys.set(page, optionKey);
    await page.setViewportSize(viewport!);
    await page.context().setGeolocation(geolocation!);
    return page;
  }

  async releasePage(page: Page, origin: string) {
    const context = page.context();
    if (page.isClosed() || context.pages().length > 1) return context.close();

    await page.goto('about:blank');
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await context.setOffline(false);
    await context.clearPermissions();
    const devTools = await context.newCDPSession(page);
    await devTools.send('Storage.clearDataForOrigin', { origin, storageTypes: DEVICE_STORAGE_TYPES });
    await devTools.detach();
    this.idlePages.add(page);
  }

  async closeAll() {
    await Promise.all([...this.optionKeys.keys()].map((page) => page.context().close()));
  }
}
