import type { Page } from '@playwright/test';
import { WINDOW_SIZES, type WindowSizeName } from './app-devices';

const SYNC_TIMEOUT_MS = 40_000;
const STABLE_FRAME_COUNT = 8;
const MAX_FRAME_COUNT = 180;

interface Credentials {
  email: string;
  password: string;
}

export async function submitSignIn(page: Page, { email, password }: Credentials) {
  await page.getByTestId('sign-in-email').fill(email);
  await page.getByTestId('sign-in-password').fill(password);
  await page.getByTestId('sign-in-submit').click();
}

/** Waits until the sync badge reports that nothing is pending. After a write, first assert its visible effect. */
export async function waitUntilSynced(page: Page) {
  // The badge renders after the write's effect. A background task runs only once that render has ended.
  await page.evaluate(() => scheduler.postTask(() => undefined, { priority: 'background' }));
  // Every test waits here, and a locator's polling interval grows to half a second.
  await page.waitForFunction(() => document.querySelector('[data-testid="sync-badge-synced"]'), null, {
    polling: 25,
    timeout: SYNC_TIMEOUT_MS,
  });
}

/** Switches flight mode. */
export async function setOffline(page: Page, isOffline: boolean) {
  await page.context().setOffline(isOffline);
  await page.waitForFunction((expectedOnline) => navigator.onLine === expectedOnline, !isOffline);
}

/** Waits until fonts and images have loaded and the page has stopped changing, or for `MAX_FRAME_COUNT` frames. */
export async function waitUntilStable(page: Page, requiredFrameCount = STABLE_FRAME_COUNT) {
  await page.evaluate(
    async ([stableFrameCount, maxFrameCount]) => {
      let unchangedFrames = 0;
      const observer = new MutationObserver(() => (unchangedFrames = 0));
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
      for (let frame = 0; frame < maxFrameCount && unchangedFrames < stableFrameCount; frame++) {
        await new Promise(requestAnimationFrame);
        const isLoading =
          document.fonts.status === 'loading' ||
          document.querySelector('.leaflet-tile:not(.leaflet-tile-loaded)') !== null ||
          [...document.images].some(({ complete }) => !complete);
        const isAnimating = document
          .getAnimations()
          .some(({ playState, effect }) => playState === 'running' && effect?.getTiming().iterations === 1);
        unchangedFrames = isLoading || isAnimating ? 0 : unchangedFrames + 1;
      }
      observer.disconnect();
    },
    [requiredFrameCount, MAX_FRAME_COUNT],
  );
}

/** Changes the window's size, as a rotation or split screen does. */
export async function resizeWindow(page: Page, size: WindowSizeName) {
  await page.setViewportSize(WINDOW_SIZES[size]);
  await waitUntilStable(page);
}

/** Opens a tab by its route name. On a phone, a tab that has no room in the bar is opened through More. */
export async function openTab(page: Page, routeName: string) {
  await page.getByTestId('tab-Home').waitFor();
  const tab = page.getByTestId(`tab-${routeName}`);
  if (await tab.isVisible()) return tab.click();
  await page.getByTestId('tab-More').click();
  await page.getByTestId(`more-${routeName}`).click();
}
