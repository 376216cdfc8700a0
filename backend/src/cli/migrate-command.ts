import type { Command } from 'commander';
import { migrateDatabase } from '../common/migrate';
import { runWithConnection } from './with-database';

export function registerMigrateCommand(program: Command): void {
  program
    .command('migrate')
    .description('create or upgrade the database schema')
    .action(() =>
      runWithConnection(async (database, { databaseUrl }) => {
        const appliedNames = await migrateDatabase(database, databaseUrl);
        for (const name of appliedNames) console.log(`Applied ${name}.`);
        console.log('The database schema is up to date.');
      }),
    );
}
