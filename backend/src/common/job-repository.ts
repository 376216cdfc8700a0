import { queryRows, type Database } from './database';

export interface FailedJob {
  id: number;
  name: string;
  /** The recipient of a mail, or the order number of a document. */
  flags: string[];
  attempts: number;
  /** Null once the job has used all of its attempts. */
  nextAttemptAt: string | null;
  lastError: string;
}

export function listFailedJobs(database: Database): Promise<FailedJob[]> {
  return queryRows(
    database,
    `select id, task_identifier as name, array(select jsonb_object_keys(flags)) as flags, attempts, last_error,
            case when attempts < max_attempts then run_at end as next_attempt_at
     from graphile_worker.jobs where last_error is not null order by id`,
  );
}

/** Makes the jobs due now with a full set of attempts, and returns their count. Skips running jobs. */
export async function rescheduleJobs(database: Database, jobIds: number[]): Promise<number> {
  const sql = 'select id from graphile_worker.reschedule_jobs(:jobIds, run_at => now(), attempts => 0)';
  return (await queryRows(database, sql, { jobIds })).length;
}

/** Returns the payloads of the deleted jobs. Skips running jobs. */
export async function deleteJobs(database: Database, jobIds: number[]): Promise<unknown[]> {
  const sql = 'select payload from graphile_worker.complete_jobs(:jobIds)';
  const rows = await queryRows<{ payload: unknown }>(database, sql, { jobIds });
  return rows.map(({ payload }) => payload);
}

export function listPoolIdsLockedBefore(database: Database, cutoff: Date): Promise<string[]> {
  return database('graphileWorker.jobs').where('lockedAt', '<', cutoff).distinct().pluck('locked_by');
}

/** Releases the jobs that are locked by worker pools that have ended. */
export async function unlockWorkerPools(database: Database, poolIds: string[]): Promise<void> {
  if (poolIds.length === 0) return;
  await queryRows(database, 'select graphile_worker.force_unlock_workers(:poolIds)', { poolIds });
}

export function listJobIdsWithFlag(database: Database, flag: string): Promise<number[]> {
  return database('graphileWorker.jobs')
    .whereJsonSupersetOf('flags', { [flag]: true })
    .pluck('id');
}
