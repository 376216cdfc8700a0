import { test as base, expect, type Page } from '@playwright/test';
import { createScenario, type Scenario } from '../../support/scenario';
import { SCENARIO_PASSWORD } from '../../support/scenario-data';
import { submitSignIn, waitUntilSynced } from './app-actions';
import { createDevicePool, type DeviceOptions } from './app-devices';
import { startAppServers, type AppServers } from './app-servers';

interface Fixtures {
  /** Each test has its own hub and database, because the exchange and the list of hauliers are hub-wide. */
  servers: AppServers;
  scenario: Scenario;
  /** Opens the app on a new device, where nobody has signed in. */
  openDevice: (options?: DeviceOptions) => Promise<Page>;
  /** Opens the app on a new device, signs `user` in, and waits for the first sync. */
  openApp: (user: { email: string; password?: string }, options?: DeviceOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  servers: async ({}, use) => {
    const servers = await startAppServers();
    await use(servers);
    await servers.stop();
  },

  scenario: async ({ servers }, use) => {
    await use(await createScenario(servers.hub));
  },

  openDevice: async ({ browser, servers }, use) => {
    const devices = createDevicePool(browser, servers);
    await use(devices.openDevice);
    await devices.closeAll();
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
