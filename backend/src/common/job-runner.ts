import { Logger as WorkerLogger, parseCronItems, run, runMigrations } from 'graphile-worker';
import pg from 'pg';
import { buildConnectionConfig } from './database';
import type { HubContext } from './hub-context';
import type { JobDefinition } from './jobs';

const JOB_CONCURRENCY = 3;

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

export async function startJobRunner(context: HubContext, jobs: JobDefinition[]): Promise<JobRunner> {
  const pgPool = createQueuePool(context.settings.databaseUrl);
  const runner = await run({
    pgPool,
    logger: SILENT_LOGGER,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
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
  return {
    async stop() {
      await runner.stop();
      await pgPool.end();
    },
  };
}
