import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './browser/support/chromium';

// The hub and the browser use this time zone, and the tests must calculate the same dates.
process.env.TZ = 'Europe/Berlin';

export default defineConfig({
  testDir: 'browser',
  globalSetup: './browser/support/global-setup.ts',
  fullyParallel: true,
  // Each worker runs its own Chromium and hub, which keep about one and a half cores busy.
  workers: availableParallelism() >= 4 ? 3 : 2,
  // The timeouts only end a test that hangs, so they allow for a slow and busy machine.
  timeout: 180_000,
  expect: { timeout: 40_000 },
  reporter: 'list',
  projects: [
    { name: 'flows', testIgnore: 'screen-audit.spec.ts' },
    { name: 'audit', testMatch: 'screen-audit.spec.ts' },
  ],
  use: {
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 40_000,
    screenshot: 'only-on-failure',
  },
});
