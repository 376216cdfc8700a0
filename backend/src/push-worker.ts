import { parentPort, workerData } from 'node:worker_threads';
import { expose } from 'comlink';
import { openDatabaseContext } from './common/database-context';
import { waitAtMost } from './common/wait-at-most';
import { createPushWriter, type PushRequest, type PushResult } from './sync/push-writer';
import type { PushWorkerData } from './worker-threads';

// The entry point of the thread that `startPushThread` starts.

/** One connection can wait for the master clock while the other writes orders. */
const MIN_POOL_SIZE = 2;
const POOL_CLOSE_TIMEOUT_MS = 1_000;

const { settings, port }: PushWorkerData = workerData;
const context = openDatabaseContext({
  ...settings,
  databasePoolSize: Math.max(MIN_POOL_SIZE, Math.ceil(settings.databasePoolSize / 2)),
});
const pushWriter = createPushWriter(context);

async function writePush(request: PushRequest): Promise<PushResult> {
  try {
    return await pushWriter.writePush(request);
  } catch (error) {
    context.logger.error({ err: error, userId: request.caller.user.id }, 'Push failed');
    throw error;
  }
}

expose(writePush, port);

parentPort?.once('message', async () => {
  // `destroy` waits for a push that is blocked on a lock. Its request has ended, so the device resends it.
  await waitAtMost(context.database.destroy(), POOL_CLOSE_TIMEOUT_MS);
  // Ends only this thread. PostgreSQL rolls back its open transactions.
  process.exit();
});
