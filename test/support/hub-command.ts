import { execFile } from 'node:child_process';
import path from 'node:path';
import type { Environment } from '@stammweg/backend/src/common/settings';
import { REPOSITORY_ROOT } from './test-database';

export interface CommandResult {
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

export function runCommand(
  file: string,
  commandArguments: string[],
  environment: Environment,
  cwd = REPOSITORY_ROOT,
) {
  return new Promise<CommandResult>((resolve) => {
    const options = { cwd, env: { ...process.env, ...environment }, maxBuffer: Infinity };
    const child = execFile(file, commandArguments, options, (_error, stdout, stderr) =>
      resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
  });
}

/** Runs one of the operator's commands, as `npm run hub --` does. */
export function runHubCommand(commandArguments: string[], environment: Environment) {
  return runCommand(process.execPath, [path.join('backend', 'hub.cjs'), ...commandArguments], environment);
}
