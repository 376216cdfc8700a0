import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { connectDatabase } from '@stammweg/backend/src/common/database';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

export interface TestDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

function readServerUrl() {
  const envFile = path.join(REPOSITORY_ROOT, '.env');
  const fileValues: { DATABASE_URL?: string } = existsSync(envFile)
    ? parseEnv(readFileSync(envFile, 'utf8'))
    : {};
  const defaultUrl = `postgres://${encodeURIComponent(os.userInfo().username)}@127.0.0.1:5432`;
  return process.env.DATABASE_URL || fileValues.DATABASE_URL || defaultUrl;
}

function buildDatabaseUrl(name: string) {
  const url = new URL(readServerUrl());
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs `sql` in the maintenance database of the server that DATABASE_URL names. */
export async function runOnServer(sql: string) {
  const database = connectDatabase({ databaseUrl: buildDatabaseUrl('postgres'), databasePoolSize: 1 });
  try {
    await database.raw(sql);
  } finally {
    await database.destroy();
  }
}

/** Creates an empty database with a random name. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `stammweg_test_${randomUUID().replaceAll('-', '')}`;
  try {
    await runOnServer(`create database ${name} template template0 encoding 'UTF8'`);
  } catch (cause) {
    throw new Error('Set DATABASE_URL to a running PostgreSQL server and a role that may create databases.', {
      cause,
    });
  }
  return {
    name,
    url: buildDatabaseUrl(name),
    drop: () => runOnServer(`drop database if exists ${name} with (force)`),
  };
}
