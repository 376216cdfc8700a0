import { existsSync, readFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';
import type { Environment } from '@stammweg/backend/src/common/settings';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

/** Returns the variables of the process and of the repository's `.env`. The process wins, and an empty value is unset. */
export function readEnvironment(): Environment {
  const envFile = path.join(REPOSITORY_ROOT, '.env');
  const fileValues = existsSync(envFile) ? parseEnv(readFileSync(envFile, 'utf8')) : {};
  const entries = [...Object.entries(fileValues), ...Object.entries(process.env)];
  return Object.fromEntries(entries.filter(([, value]) => value));
}

/** Returns DATABASE_URL, or else the URL of a local server with a role named after the current user. */
export function readDatabaseUrl(): string {
  const userName = encodeURIComponent(os.userInfo().username);
  return readEnvironment().DATABASE_URL ?? `postgres://${userName}@127.0.0.1:5432/stammweg_dev`;
}
