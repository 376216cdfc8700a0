import { parentPort, workerData } from 'node:worker_threads';
import { expose } from 'comlink';
import { openDatabaseContext } from './common/database-context';
import { createPushWriter, type PushRequest, type PushResult } from './sync/push-writer';
import type { PushWorkerData } from './worker-threads';

// The entry point of the thread that `startPushThread` starts.

const { settings, port }: PushWorkerData = workerData;
const context = openDatabaseContext({
  ...settings,
  databasePoolSize: Math.ceil(settings.databasePoolSize / 2),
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
  await context.database.destroy();
  port.close();
});
