import { readHubSettings } from './common/settings';
import { runEntryPoint } from './entry-point';
import { startJobThread } from './job-thread';
import { startHub } from './start-hub';

runEntryPoint(async () => {
  const hub = await startHub(readHubSettings(process.env), startJobThread);
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void hub.stop());
});
