import { setTimeout as delay } from 'node:timers/promises';
import type { Database } from '@stammweg/backend/src/common/database';
import { rescheduleJobs } from '@stammweg/backend/src/common/job-repository';

const MAIL_JOB_NAMES = ['bundleNotifications', 'sendDocument', 'sendMail', 'sendSignInCode'];
const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 30_000;

/** Makes all queued mail due, and waits until the hub has delivered it. */
export async function flushMailQueue(database: Database) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const jobs = await database('graphileWorker.jobs').whereIn('taskIdentifier', MAIL_JOB_NAMES);
    if (jobs.length === 0) return;
    await rescheduleJobs(
      database,
      jobs.filter(({ runAt }) => Date.parse(runAt) > Date.now()).map(({ id }) => id),
    );
    // Adding a job wakes the workers, which otherwise poll every two seconds.
    await database.raw(`select graphile_worker.add_job('wakeWorkers', job_key => 'wakeWorkers')`);
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Mail queue did not drain within ${TIMEOUT_MS} ms`);
}
