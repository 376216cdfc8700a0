import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { REPOSITORY_ROOT } from './environment';
import { spawnExpoServer, waitForExpoExit } from './expo-cli';
import { LOOPBACK_ADDRESS, runLauncher, type LaunchContext } from './run-launcher';

const POLL_INTERVAL_MS = 200;

/** A browser keeps separate storage per origin, so each host name is a device of its own. */
const APP_HOSTS = {
  App: 'localhost',
  'App, for a second person': LOOPBACK_ADDRESS,
  'App, for a third person': 'third.localhost',
  'App, for a fourth person': 'fourth.localhost',
};

/** Waits for the Expo server and has it build the bundle, so that a printed address opens at once. */
async function buildFirstBundle(appUrl: string, signal: AbortSignal): Promise<void> {
  let page: Response | undefined;
  while (!page) {
    await delay(POLL_INTERVAL_MS, undefined, { signal });
    page = await fetch(appUrl, { signal }).catch(() => undefined);
  }
  const [, bundlePath = ''] = /<script src="([^"]+)"/.exec(await page.text()) ?? [];
  const bundle = await fetch(new URL(bundlePath, appUrl), { signal });
  await bundle.arrayBuffer();
}

async function serveApp({ hubPort, appPort, stopSignal, printOverview }: LaunchContext): Promise<void> {
  const hubUrl = `http://${LOOPBACK_ADDRESS}:${hubPort}`;
  console.log('Bundling the app, which can take a minute the first time …');
  const expoServer = spawnExpoServer(
    ['--localhost', '--port', String(appPort)],
    { EXPO_PUBLIC_HUB_URL: hubUrl },
    { cwd: path.join(REPOSITORY_ROOT, 'dev'), signal: stopSignal, stdio: ['ignore', 'ignore', 'pipe'] },
  );
  // The first bundle warns about images in Leaflet's CSS that the app never uses, so its output shows only on failure.
  let startupOutput = '';
  expoServer.stderr?.on('data', (chunk) => (startupOutput += chunk));
  const expoExit = waitForExpoExit(expoServer);
  try {
    await Promise.race([expoExit, buildFirstBundle(`http://${LOOPBACK_ADDRESS}:${appPort}`, stopSignal)]);
  } catch (error) {
    if (!stopSignal.aborted) console.error(startupOutput);
    throw error;
  }
  expoServer.stderr?.removeAllListeners('data').pipe(process.stderr);

  const appRows = Object.entries(APP_HOSTS).map(([label, host]) => [label, `http://${host}:${appPort}`]);
  printOverview([...appRows, ['Hub', hubUrl]]);
  await expoExit;
}

void runLauncher({
  listenHost: LOOPBACK_ADDRESS,
  getAllowedOrigins: (appPort) => Object.values(APP_HOSTS).map((host) => `http://${host}:${appPort}`),
  serveApp,
});
