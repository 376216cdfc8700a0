import { execFile, spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { OperatorError } from '@stammweg/backend/src/common/errors';

/** Run with Node itself, because the `expo` command is a batch file on Windows. */
const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Keeps the Expo CLI from contacting Expo's servers, advertising itself on the local network and opening a browser. */
const EXPO_OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Runs an Expo CLI command to its end. If it fails, the error's message holds its error output. */
export async function runExpoCommand(
  projectDirectory: string,
  commandArguments: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_OFFLINE_ENVIRONMENT, NODE_ENV: 'production', ...environment },
  });
}

export function spawnExpoServer(
  startArguments: string[],
  environment: Record<string, string>,
  options: Pick<SpawnOptions, 'cwd' | 'signal' | 'stdio'>,
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, 'start', ...startArguments], {
    ...options,
    env: { ...process.env, ...EXPO_OFFLINE_ENVIRONMENT, NODE_ENV: 'development', ...environment },
  });
}

export async function waitForExpoExit(expoServer: ChildProcess): Promise<void> {
  const [exitCode] = await once(expoServer, 'exit');
  if (exitCode) throw new OperatorError(`The Expo server exited with code ${exitCode}.`);
}
