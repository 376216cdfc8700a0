import { once } from 'node:events';
import { createServer } from 'node:net';
import { OperatorError } from '@stammweg/backend/src/common/errors';
import { readEnvironment } from './environment';

const DEFAULT_PORTS = { DEV_HUB_PORT: 4000, DEV_APP_PORT: 8081, DEV_INBOX_PORT: 4080 };

/** Returns the port that `settingName` selects, after checking that it is free on `host`. */
export async function readFreePort(settingName: keyof typeof DEFAULT_PORTS, host: string): Promise<number> {
  const value = readEnvironment()[settingName] ?? DEFAULT_PORTS[settingName];
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new OperatorError(`${settingName} is "${value}": set it to a port from 1 to 65535.`);
  }

  const probe = createServer();
  await once(probe.listen(port, host), 'listening').catch(() => {
    throw new OperatorError(
      `Port ${port} is taken: stop the program that uses it, or set ${settingName} to a free port in .env.`,
    );
  });
  await once(probe.close(), 'close');
  return port;
}
