import { queryRows, type Database } from './database';
import type { JobContext } from './hub-context';

/** A job can run more than once, and is retried with exponential backoff when `run` throws. */
export interface JobDefinition<Payload = unknown> {
  name: string;
  /** A crontab pattern in UTC. One of the hub processes then runs the job at those times. */
  schedule?: string;
  /** Defaults to 25, which spans about four days. */
  maxAttempts?: number;
  run(context: JobContext, payload: Payload): Promise<void>;
}

interface JobRequest<Payload> {
  payload: Payload;
  /** Defaults to now. */
  runAt?: Date | string;
  /** Labels by which the job can be found. The queue offers no search by payload. */
  flags?: string[];
}

/** Enqueues jobs in the caller's transaction, so that they exist only if that commits. */
export async function enqueueJobs<Payload extends object>(
  transaction: Database,
  job: Pick<JobDefinition<Payload>, 'name'> & Partial<JobDefinition<Payload>>,
  requests: JobRequest<Payload>[],
): Promise<void> {
  if (requests.length === 0) return;
  const specs = requests.map(({ payload, runAt, flags }) => ({
    identifier: job.name,
    payload,
    flags,
    run_at: runAt,
    max_attempts: job.maxAttempts,
  }));
  await queryRows(
    transaction,
    `select count(*) from graphile_worker.add_jobs(
       array(select json_populate_recordset(cast(null as graphile_worker.job_spec), :specs))
     )`,
    { specs: JSON.stringify(specs) },
  );
}
