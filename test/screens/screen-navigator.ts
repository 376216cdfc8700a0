import type { Browser, Page } from '@playwright/test';
import { loadSampleData } from '@stammweg/dev/sample-data';
import { SAMPLE_USERS } from '@stammweg/dev/sample-data/organisations';
import { i18n, resolveLanguage } from '@stammweg/frontend/src/i18n';
import { submitSignIn, waitUntilStable, waitUntilSynced } from '../browser/support/app-actions';
import {
  ALL_PERMISSIONS,
  createDeviceGroup,
  WINDOW_SIZES,
  type DeviceOptions,
  type WindowSizeName,
} from '../browser/support/app-devices';
import { startAppServers } from '../browser/support/app-servers';
import { PagePool } from '../browser/support/page-pool';
import type { CatalogueScreen } from './catalogue-screen';

/** Starts a hub with the sample data, and opens catalogue screens on it with one signed-in page per user. */
export async function startScreenNavigator(browser: Browser, deviceOptions: DeviceOptions = {}) {
  const servers = await startAppServers();
  await loadSampleData(servers.hub);
  const pagePool = new PagePool(browser);
  const devices = createDeviceGroup(pagePool, servers);
  const t = i18n.getFixedT(resolveLanguage([deviceOptions.locale ?? '']));
  const pagesByUser = new Map<CatalogueScreen['user'], Page>();

  async function openNewPage(userId: CatalogueScreen['user'], size: WindowSizeName) {
    const page = await devices.openDevice({ ...deviceOptions, size });
    const user = SAMPLE_USERS.find(({ id }) => id === userId);
    if (user) await submitSignIn(page, user);
    pagesByUser.set(userId, page);
    return page;
  }

  /** Undoes what the previous screen's `open` did to the device, and restarts the app. */
  async function resetPage(page: Page, size: WindowSizeName) {
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.context().setOffline(false);
    await page.context().grantPermissions(ALL_PERMISSIONS);
    await page.setViewportSize(WINDOW_SIZES[size]);
    await page.reload();
    return page;
  }

  async function openScreen(screen: CatalogueScreen, size: WindowSizeName) {
    const usedPage = pagesByUser.get(screen.user);
    const page = await (usedPage ? resetPage(usedPage, size) : openNewPage(screen.user, size));
    await (screen.user ? waitUntilSynced(page) : page.getByTestId('sign-in-email').waitFor());
    await screen.open(page, { t, size, servers });
    await page.mouse.move(0, 0);
    await waitUntilStable(page);
    return page;
  }

  async function stop() {
    await pagePool.closeAll();
    await servers.stop();
  }

  return { openScreen, violations: devices.violations, stop };
}

export type ScreenNavigator = Awaited<ReturnType<typeof startScreenNavigator>>;
