import type { Knex } from 'knex';
import { MIGRATIONS } from '../../migrations';
import type { Database } from './database';
import { migrateJobQueue } from './job-runner';

type MigrationEntry = [name: string, migration: Knex.Migration];

const migrationSource: Knex.MigrationSource<MigrationEntry> = {
  getMigrations: async () => Object.entries(MIGRATIONS),
  getMigrationName: ([name]) => name,
  getMigration: async ([, migration]) => migration,
};

/** Applies the pending migrations and returns their names. */
export function migrateDatabase(database: Database, databaseUrl: string): Promise<string[]> {
  // The transaction only holds the lock, which makes processes that start together wait for each other.
  return database.transaction(async (lockHolder) => {
    await lockHolder.raw('set local idle_in_transaction_session_timeout = 0');
    await lockHolder.raw(`select pg_advisory_xact_lock(hashtext('stammweg:migrate'))`);
    await migrateJobQueue(databaseUrl);
    const [, appliedNames]: [number, string[]] = await database.migrate.latest({ migrationSource });
    return appliedNames;
  });
}

export async function hasPendingMigrations(database: Database): Promise<boolean> {
  if (!(await database.schema.hasTable('knex_migrations'))) return true;
  const [, pending]: [unknown[], unknown[]] = await database.migrate.list({ migrationSource });
  return pending.length > 0;
}
