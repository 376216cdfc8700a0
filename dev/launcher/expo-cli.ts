import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Run with Node itself, because the `expo` command is a batch file on Windows. */
export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Keeps the Expo CLI from contacting Expo's servers. */
export const EXPO_OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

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
