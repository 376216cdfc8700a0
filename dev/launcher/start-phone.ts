import os from 'node:os';
import path from 'node:path';
import { OperatorError } from '@stammweg/backend/src/common/errors';
import { renderUnicodeCompact } from 'uqr';
import { readEnvironment, REPOSITORY_ROOT } from './environment';
import { spawnExpoServer, waitForExpoExit } from './expo-cli';
import { findLanAddress } from './lan-address';
import { runLauncher, type LaunchContext } from './run-launcher';

async function serveApp({ hubPort, appPort, stopSignal, printOverview }: LaunchContext): Promise<void> {
  const lanAddress = readEnvironment().DEV_LAN_ADDRESS ?? findLanAddress(os.networkInterfaces());
  if (!lanAddress) {
    throw new OperatorError(
      "This computer is on no local network: join the phone's, or set DEV_LAN_ADDRESS in .env.",
    );
  }

  const hubUrl = `http://${lanAddress}:${hubPort}`;
  const expoGoUrl = `exp://${lanAddress}:${appPort}`;
  printOverview([
    ['App', expoGoUrl],
    ['Hub', hubUrl],
  ]);
  console.log(`Scan this with Expo Go on Android, or with the camera on iOS:\n`);
  console.log(`${renderUnicodeCompact(expoGoUrl, { border: 2 })}\n`);

  const expoServer = spawnExpoServer(
    ['--lan', '--port', String(appPort)],
    { EXPO_PUBLIC_HUB_URL: hubUrl, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
    { cwd: path.join(REPOSITORY_ROOT, 'frontend'), signal: stopSignal, stdio: 'inherit' },
  );
  await waitForExpoExit(expoServer);
}

void runLauncher({ listenHost: '0.0.0.0', getAllowedOrigins: () => [], serveApp });
