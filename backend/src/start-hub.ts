import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { access, constants, mkdir } from 'node:fs/promises';
import { createTokenCodecs } from './auth/tokens';
import { connectDatabase, REQUEST_PLANNER_OPTIONS } from './common/database';
import { OperatorError } from './common/errors';
import type { HubContext } from './common/hub-context';
import { startJobRunner, type JobRunner } from './common/job-runner';
import { createLogger } from './common/logger';
import { migrateDatabase } from './common/migrate';
import type { HubSettings } from './common/settings';
import { ExchangeThrottle } from './exchange/exchange-throttle';
import { createHttpApp } from './http-app';
import { HUB_JOBS } from './jobs';
import { createMailTransport } from './mail/mail-transport';
import { HUB_ROUTES } from './routes';
import { ChangeListener } from './sync/change-listener';
import { WakeUpQueue } from './sync/wake-up-queue';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 20;
/** Longer than the 60 s of common proxies, which otherwise reuse a connection as the hub closes it. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface RunningHub {
  url: string;
  port: number;
  context: HubContext;
  /** Finishes running requests and jobs, then closes all connections. */
  stop(): Promise<void>;
}

async function prepareMediaDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true, mode: 0o700 });
    await access(directory, constants.W_OK);
  } catch (cause) {
    throw new OperatorError(`MEDIA_DIRECTORY is not a writable directory. ${cause}`, { cause });
  }
}

async function startListening(server: Server, { host, port }: HubSettings): Promise<void> {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (cause) {
    throw new OperatorError(`Cannot listen on HOST ${host} and PORT ${port}. ${cause}`, { cause });
  }
}

async function closeServer(server: Server): Promise<void> {
  // `close` only ends the keep-alive connections that are idle at the time of the call.
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(idleCheck);
  clearTimeout(timeout);
}

/** Migrates the database, then starts the job runner and the HTTP server. */
export async function startHub(settings: HubSettings): Promise<RunningHub> {
  const logger = createLogger(settings.logLevel);
  const database = connectDatabase(settings, { logger, plannerOptions: REQUEST_PLANNER_OPTIONS });
  const shutdown = new AbortController();
  const changeListener = new ChangeListener(settings.databaseUrl, logger);
  const context: HubContext = {
    settings,
    database,
    logger,
    tokens: createTokenCodecs(settings.tokenSecret),
    mailTransport: createMailTransport(settings),
    changeListener,
    wakeUpQueue: new WakeUpQueue(),
    exchangeThrottle: new ExchangeThrottle(),
    shutdownSignal: shutdown.signal,
  };
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createHttpApp(context, HUB_ROUTES),
  );
  let jobRunner: JobRunner | undefined;

  async function releaseResources(): Promise<void> {
    shutdown.abort();
    await Promise.all([closeServer(server), jobRunner?.stop(), changeListener.stop()]);
    context.mailTransport.close();
    await database.destroy();
  }

  try {
    await prepareMediaDirectory(settings.mediaDirectory);
    await migrateDatabase(database, settings.databaseUrl);
    await changeListener.connect();
    jobRunner = startJobRunner(context, HUB_JOBS);
    await startListening(server, settings);
  } catch (error) {
    await releaseResources();
    throw error;
  }

  const { port } = server.address() as AddressInfo;
  const url = `http://${isIPv6(settings.host) ? `[${settings.host}]` : settings.host}:${port}`;
  logger.info({ url }, 'Hub is listening');
  let stopped: Promise<void> | undefined;
  return { url, port, context, stop: () => (stopped ??= releaseResources()) };
}
