import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { Logger as WorkerLogger, parseCronItems, run, runMigrations, type Runner } from 'graphile-worker';
import pg from 'pg';
import { buildConnectionConfig } from './database';
import type { HubContext } from './hub-context';
import { unlockWorkerPools } from './job-repository';
import type { JobDefinition } from './jobs';

const JOB_CONCURRENCY = 3;
const RESTART_DELAY_MS = 1_000;

/** graphile-worker's own messages quote error texts, so failures are logged from its events instead. */
const SILENT_LOGGER = new WorkerLogger(() => () => undefined);

export interface JobRunner {
  stop(): Promise<void>;
}

function createQueuePool(databaseUrl: string): pg.Pool {
  const pool = new pg.Pool({ ...buildConnectionConfig(databaseUrl), max: 2 });
  // Without listeners a dropped connection would end the process. The next query reports it instead.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

export async function migrateJobQueue(databaseUrl: string): Promise<void> {
  const pgPool = createQueuePool(databaseUrl);
  try {
    await runMigrations({ pgPool, logger: SILENT_LOGGER });
  } finally {
    await pgPool.end();
  }
}

async function startWorkers(context: HubContext, jobs: JobDefinition[], pgPool: pg.Pool): Promise<Runner> {
  const runner = await run({
    pgPool,
    logger: SILENT_LOGGER,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    // Unbatched, a failure to store a job's result is an unhandled rejection. Batched, it stops the runner.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, (payload: unknown) => job.run(context, payload)]),
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  });
  runner.events.on('job:error', ({ job, error }) => {
    context.logger.warn({ err: error, job: job.task_identifier, attempt: job.attempts }, 'Job failed');
  });
  return runner;
}

/** Runs `jobs` until `stop` is called, and restarts the workers when a database failure stops them. */
export function startJobRunner(context: HubContext, jobs: JobDefinition[]): JobRunner {
  const pgPool = createQueuePool(context.settings.databaseUrl);
  const stopRequest = new AbortController();
  const stopRequested = once(stopRequest.signal, 'abort');
  const failedPoolIds = new Set<string>();

  async function runWorkers(): Promise<void> {
    await unlockWorkerPools(context.database, [...failedPoolIds]);
    failedPoolIds.clear();
    const runner = await startWorkers(context, jobs, pgPool);
    runner.events.on('pool:fatalError', ({ workerPool }) => failedPoolIds.add(workerPool.id));
    await Promise.race([runner.promise, stopRequested]);
    if (stopRequest.signal.aborted) await runner.stop();
  }

  async function superviseWorkers(): Promise<void> {
    while (!stopRequest.signal.aborted) {
      await runWorkers().catch((error: unknown) => context.logger.warn({ err: error }, 'Job runner failed'));
      await Promise.race([delay(RESTART_DELAY_MS, undefined, { ref: false }), stopRequested]);
    }
    await pgPool.end();
  }

  const supervision = superviseWorkers();
  return {
    stop() {
      stopRequest.abort();
      return supervision;
    },
  };
}
