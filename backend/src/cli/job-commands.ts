import type { Command } from 'commander';
import { deleteJobs, listFailedJobs, rescheduleJobs, type FailedJob } from '../common/job-repository';
import type { Database } from '../common/database';
import { OperatorError } from '../common/errors';
import { failDiscardedTransmissions } from '../documents/document-mail-service';
import { runWithDatabase } from './with-database';

function describeJob({ id, name, flags, attempts, nextAttemptAt, lastError }: FailedJob): string {
  const label = [id, name, ...flags].join('  ');
  return `${label}  attempts: ${attempts}  next attempt: ${nextAttemptAt ?? 'none'}\n    ${lastError}`;
}

/** Returns the ids of all failed jobs if `requestedIds` is empty. */
async function selectFailedJobIds(database: Database, requestedIds: string[]): Promise<number[]> {
  const failedIds = (await listFailedJobs(database)).map(({ id }) => id);
  const unknownId = requestedIds.find((id) => !failedIds.includes(Number(id)));
  if (unknownId !== undefined) throw new OperatorError(`No failed job has the id ${unknownId}.`);
  return requestedIds.length > 0 ? requestedIds.map(Number) : failedIds;
}

export function registerJobCommands(program: Command): void {
  const jobs = program.command('jobs').description('list, retry or discard failed jobs, such as unsent mail');

  jobs
    .command('list', { isDefault: true })
    .description('list the failed jobs with their last error')
    .action(async () => {
      const failedJobs = await runWithDatabase(listFailedJobs);
      console.log(failedJobs.map(describeJob).join('\n') || 'No failed jobs.');
    });

  jobs
    .command('retry')
    .description('run failed jobs again now')
    .argument('[ids...]', 'the jobs to retry (default: all)')
    .action((ids: string[]) =>
      runWithDatabase(async (database) => {
        const jobCount = await rescheduleJobs(database, await selectFailedJobIds(database, ids));
        console.log(`Jobs queued again: ${jobCount}.`);
      }),
    );

  jobs
    .command('discard')
    .description('delete failed jobs, such as mail to an address that does not exist')
    .argument('<ids...>', 'the jobs to delete')
    .action((ids: string[]) =>
      runWithDatabase(async (database, settings) => {
        const jobCount = await database.transaction(async (transaction) => {
          const payloads = await deleteJobs(transaction, await selectFailedJobIds(transaction, ids));
          await failDiscardedTransmissions({ transaction, settings }, payloads);
          return payloads.length;
        });
        console.log(`Jobs discarded: ${jobCount}.`);
      }),
    );
}
