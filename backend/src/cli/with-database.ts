import { connectDatabase, type Database } from '../common/database';
import { OperatorError } from '../common/errors';
import { hasPendingMigrations } from '../common/migrate';
import { readCommandSettings, type CommandSettings } from '../common/settings';

type DatabaseCommand<Result> = (database: Database, settings: CommandSettings) => Promise<Result>;

/** Runs `command` on the database at DATABASE_URL, whatever its schema version. */
export async function runWithConnection<Result>(command: DatabaseCommand<Result>): Promise<Result> {
  const settings = readCommandSettings(process.env);
  const database = connectDatabase(settings);
  try {
    return await command(database, settings);
  } finally {
    await database.destroy();
  }
}

/** Runs `command` on the database at DATABASE_URL, which must be fully migrated. */
export function runWithDatabase<Result>(command: DatabaseCommand<Result>): Promise<Result> {
  return runWithConnection(async (database, settings) => {
    if (await hasPendingMigrations(database)) {
      throw new OperatorError('The database schema is missing or outdated. Run "npm run hub -- migrate".');
    }
    return command(database, settings);
  });
}
