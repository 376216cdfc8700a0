import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { readHubSettings } from '@stammweg/backend/src/common/settings';
import { startHub, type RunningHub } from '@stammweg/backend/src/start-hub';
import { readDatabaseUrl, readEnvironment, REPOSITORY_ROOT } from './environment';

const DATA_DIRECTORY = path.join(REPOSITORY_ROOT, '.data');

interface DevHubOptions {
  host: string;
  port: number;
  allowedOrigins: string[];
  smtpUrl: string;
}

/** The secret is random and kept in a file, so that sessions survive a restart. */
function readTokenSecret(): string {
  const secretFile = path.join(DATA_DIRECTORY, 'token-secret');
  if (!existsSync(secretFile)) {
    mkdirSync(DATA_DIRECTORY, { recursive: true });
    writeFileSync(secretFile, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(secretFile, 'utf8');
}

export function startDevHub({ host, port, allowedOrigins, smtpUrl }: DevHubOptions): Promise<RunningHub> {
  const defaults = {
    TOKEN_SECRET: readTokenSecret(),
    MEDIA_DIRECTORY: path.join(DATA_DIRECTORY, 'media'),
    MAIL_FROM: 'Stammweg <hub@stammweg.example>',
    LOG_LEVEL: 'warn',
  };
  // These replace the environment's values, so that the sample data's mail never reaches a real server.
  const overrides = {
    DATABASE_URL: readDatabaseUrl(),
    HOST: host,
    PORT: String(port),
    ALLOWED_ORIGINS: allowedOrigins.join(),
    SMTP_URL: smtpUrl,
  };
  return startHub(readHubSettings({ ...defaults, ...readEnvironment(), ...overrides }));
}
