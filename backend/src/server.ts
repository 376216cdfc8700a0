import { readHubSettings } from './common/settings';
import { runEntryPoint } from './entry-point';
import { startHub } from './start-hub';

runEntryPoint(async () => {
  const hub = await startHub(readHubSettings(process.env));
  // graphile-worker can leave a rejection unhandled when its connection drops, which must not end the hub.
  process.on('unhandledRejection', (error) =>
    hub.context.logger.error({ err: error }, 'Unhandled rejection'),
  );
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void hub.stop());
});
