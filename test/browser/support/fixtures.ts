import { test as base, expect, type Page } from '@playwright/test';
import { createScenario, type Scenario } from '../../support/scenario';
import { SCENARIO_PASSWORD } from '../../support/scenario-data';
import { submitSignIn, waitUntilSynced } from './app-actions';
import { createDeviceGroup, type DeviceOptions } from './app-devices';
import { startAppServers, startWebServer, type AppServers, type WebServer } from './app-servers';
import { PagePool } from './page-pool';

interface Fixtures {
  /** Each test has its own hub and database, because the exchange and the list of hauliers are hub-wide. */
  servers: AppServers;
  scenario: Scenario;
  /** Opens the app on a new device, where nobody has signed in. */
  openDevice: (options?: DeviceOptions) => Promise<Page>;
  /** Opens the app on a new device, signs `user` in, and waits for the first sync. */
  openApp: (user: { email: string; password?: string }, options?: DeviceOptions) => Promise<Page>;
}

interface WorkerFixtures {
  webServer: WebServer;
  pagePool: PagePool;
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  webServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const webServer = await startWebServer();
      await use(webServer);
      webServer.stop();
    },
    { scope: 'worker' },
  ],

  pagePool: [
    async ({ browser }, use) => {
      const pagePool = new PagePool(browser);
      await use(pagePool);
      await pagePool.closeAll();
    },
    { scope: 'worker' },
  ],

  servers: async ({ webServer }, use) => {
    const servers = await startAppServers(webServer);
    await use(servers);
    await servers.stop();
  },

  scenario: async ({ servers }, use) => {
    await use(await createScenario(servers.hub));
  },

  openDevice: async ({ pagePool, servers }, use) => {
    const devices = createDeviceGroup(pagePool, servers);
    await use(devices.openDevice);
    await devices.releaseDevices();
    expect(devices.violations, 'uncaught errors and requests to other hosts').toEqual([]);
  },

  openApp: async ({ openDevice }, use) => {
    await use(async ({ email, password = SCENARIO_PASSWORD }, options) => {
      const page = await openDevice(options);
      await submitSignIn(page, { email, password });
      await waitUntilSynced(page);
      return page;
    });
  },
});

export { expect };
