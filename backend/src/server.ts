import { OperatorError } from './common/errors';
import { readHubSettings } from './common/settings';
import { startHub } from './start-hub';

async function runServer(): Promise<void> {
  const hub = await startHub(readHubSettings(process.env));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void hub.stop());
}

runServer().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
});
