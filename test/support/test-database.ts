import { randomUUID } from 'node:crypto';
import { connectDatabase } from '@stammweg/backend/src/common/database';
import { readDatabaseUrl } from '@stammweg/dev/launcher/environment';

export { REPOSITORY_ROOT } from '@stammweg/dev/launcher/environment';

export interface TestDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

function buildDatabaseUrl(name: string) {
  const url = new URL(readDatabaseUrl());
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
