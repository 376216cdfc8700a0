import { parentPort } from 'node:worker_threads';
import { readHubSettings } from './common/settings';
import { runEntryPoint } from './entry-point';
import { startHub, type RunningHub } from './start-hub';
import { startJobThread, startPushThread } from './worker-threads';

// The entry point of the thread that `server.ts` starts.

let hub: RunningHub | undefined;

parentPort?.once('message', async () => {
  // A start can wait long for another process's migration. PostgreSQL rolls back an unfinished one.
  if (!hub) process.exit(1);
  await hub.stop();
});
// Lets the thread exit if the start fails.
parentPort?.unref();

runEntryPoint(async () => {
  hub = await startHub(readHubSettings(process.env), {
    startJobs: startJobThread,
    startPushWriter: startPushThread,
  });
});
