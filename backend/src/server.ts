import { readHubSettings } from './common/settings';
import { runEntryPoint } from './entry-point';
import { startHub } from './start-hub';
import { startJobThread, startPushThread } from './worker-threads';

runEntryPoint(async () => {
  const hub = await startHub(readHubSettings(process.env), {
    startJobs: startJobThread,
    startPushWriter: startPushThread,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void hub.stop());
});
