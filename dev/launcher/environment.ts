import { existsSync, readFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { OperatorError } from '@stammweg/backend/src/common/errors';
import type { Environment } from '@stammweg/backend/src/common/settings';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const DATABASE_URL_HINT = 'set DATABASE_URL=postgres://user:password@host:port in .env';

/** Returns the variables of the process and of the repository's `.env`. The process wins, and an empty value is unset. */
export function readEnvironment(): Environment {
  const envFile = path.join(REPOSITORY_ROOT, '.env');
  const fileValues = existsSync(envFile) ? parseEnv(readFileSync(envFile, 'utf8')) : {};
  const entries = [...Object.entries(fileValues), ...Object.entries(process.env)];
  return Object.fromEntries(entries.filter(([, value]) => value));
}

/**
 * Returns the development database on the server of DATABASE_URL, or else on a local server. Its name always
 * ends in `_dev`, so that the sample logins stay out of the database that `npm start` uses with the same URL.
 */
export function readDatabaseUrl(): string {
  const defaultUrl = `postgres://${encodeURIComponent(os.userInfo().username)}@127.0.0.1:5432`;
  const value = readEnvironment().DATABASE_URL ?? defaultUrl;
  if (!/^postgres(ql)?:\/\//.test(value) || !URL.canParse(value)) {
    throw new OperatorError(`DATABASE_URL is not a PostgreSQL URL: ${DATABASE_URL_HINT}.`);
  }
  const url = new URL(value);
  if (['', '/', '/postgres'].includes(url.pathname)) url.pathname = '/stammweg';
  if (!url.pathname.endsWith('_dev')) url.pathname += '_dev';
  return url.href;
}
