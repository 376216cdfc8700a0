import { parentPort, workerData } from 'node:worker_threads';
import { closeJobContext, openJobContext } from './common/hub-context';
import { JOB_CONCURRENCY } from './common/job-runner';
import type { HubSettings } from './common/settings';
import { startHubJobs } from './jobs';

// The entry point of the thread that `startJobThread` starts.

const settings: HubSettings = workerData;
const context = openJobContext({ ...settings, databasePoolSize: JOB_CONCURRENCY });
const jobRunner = startHubJobs(context);

// graphile-worker can leave a rejection unhandled when its connection drops, which must not end the hub.
process.on('unhandledRejection', (error) => context.logger.error({ err: error }, 'Unhandled rejection'));

parentPort?.once('message', async () => {
  await jobRunner.stop();
  await closeJobContext(context);
});
