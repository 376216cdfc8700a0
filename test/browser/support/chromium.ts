import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';
import { readEnvironment } from '@stammweg/dev/launcher/environment';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'chromium.exe'];
const MACOS_APP_PATH = '/Applications/Chromium.app/Contents/MacOS/Chromium';

const DISABLED_FEATURES = [
  // Each browser context would start further renderers for these, which take as much CPU time as the app's start.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // Chromium reads only the last --disable-features, so Playwright's own list is repeated here.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'TcpPortRandomizationWin',
  'ThirdPartyStoragePartitioning',
];

function findChromium() {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = directories.flatMap((directory) =>
    COMMAND_NAMES.map((name) => path.join(directory, name)),
  );
  return [...candidates, MACOS_APP_PATH].find((candidate) => existsSync(candidate));
}

/** Selects the browser at CHROMIUM_PATH, else an installed Chromium, else Google Chrome. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath = readEnvironment().CHROMIUM_PATH || findChromium();
  return {
    ...(executablePath ? { executablePath } : { channel: 'chrome' }),
    args: [
      `--disable-features=${DISABLED_FEATURES.join()}`,
      '--disable-gpu',
      '--disable-software-rasterizer',
      // No request of the app or of Chromium itself leaves this machine.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      '--no-proxy-server',
    ],
  };
}
