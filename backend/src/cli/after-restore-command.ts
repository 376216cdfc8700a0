import { InvalidArgumentError, type Command } from 'commander';
import { recoverFromRestore } from '../sync/restore-service';
import { runWithDatabase } from './with-database';

const DEFAULT_SKIP_COUNT = 100_000;

function parseSkipCount(text: string): number {
  if (!/^[1-9]\d{0,7}$/.test(text)) throw new InvalidArgumentError('Expected an integer from 1 to 99999999.');
  return Number(text);
}

export function registerAfterRestoreCommand(program: Command): void {
  program
    .command('after-restore')
    .description('Prepare a database that was restored from a backup. Run it before starting the hub.')
    .option(
      '--skip <count>',
      'more than the order or delivery numbers issued since the backup',
      parseSkipCount,
      DEFAULT_SKIP_COUNT,
    )
    .action(async ({ skip }: { skip: number }) => {
      const recalledCount = await runWithDatabase((database, settings) =>
        database.transaction((transaction) => recoverFromRestore({ transaction, settings }, skip)),
      );
      console.log(`Order numbers and delivery numbers skipped: ${skip} each.`);
      console.log(`Postings returned to their dispatchers: ${recalledCount}.`);
      console.log('Every device resends its work at its next sync.');
    });
}
