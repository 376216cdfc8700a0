import type { Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { access, constants, mkdir } from 'node:fs/promises';
import { createTokenCodecs } from './auth/tokens';
import { OperatorError } from './common/errors';
import { closeJobContext, openJobContext, type HubContext, type JobContext } from './common/hub-context';
import type { JobRunner } from './common/job-runner';
import { migrateDatabase } from './common/migrate';
import { RunningRequests } from './common/running-requests';
import type { HubSettings } from './common/settings';
import { ExchangeThrottle } from './exchange/exchange-throttle';
import { createHttpApp } from './http-app';
import { closeServer, createHttpServer, startListening } from './http-server';
import { startHubJobs } from './jobs';
import { HUB_ROUTES } from './routes';
import { ChangeListener } from './sync/change-listener';
import { pullOrderPage } from './sync/pull-service';
import { createPushWriter, type PushWriter } from './sync/push-writer';
import { ReadAhead } from './sync/read-ahead';
import { WakeUpQueue } from './sync/wake-up-queue';

export interface RunningHub {
  url: string;
  port: number;
  context: HubContext;
  /** Finishes running requests and jobs, then closes all connections. */
  stop(): Promise<void>;
}

interface HubWorkers {
  startJobs: (context: JobContext) => JobRunner;
  startPushWriter: (context: JobContext) => PushWriter;
}

const SAME_THREAD_WORKERS: HubWorkers = { startJobs: startHubJobs, startPushWriter: createPushWriter };

async function prepareMediaDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true, mode: 0o700 });
    await access(directory, constants.W_OK);
  } catch (cause) {
    throw new OperatorError(`MEDIA_DIRECTORY is not a writable directory. ${cause}`, { cause });
  }
}

/**
 * Migrates the database, then starts the jobs and the HTTP server. By default jobs and pushes share the calling
 * thread, which suits a hub inside another program. `request-worker.ts` gives them their own.
 */
export async function startHub(
  settings: HubSettings,
  { startJobs, startPushWriter }: HubWorkers = SAME_THREAD_WORKERS,
): Promise<RunningHub> {
  const jobContext = openJobContext(settings);
  const { database, logger } = jobContext;
  const shutdown = new AbortController();
  const changeListener = new ChangeListener(settings.databaseUrl, logger);
  const runningRequests = new RunningRequests();
  const context: HubContext = {
    ...jobContext,
    tokens: createTokenCodecs(settings.tokenSecret),
    runningRequests,
    changeListener,
    pushWriter: startPushWriter(jobContext),
    readAhead: new ReadAhead((request) => runningRequests.trackHandler(pullOrderPage(database, request))),
    wakeUpQueue: new WakeUpQueue(),
    exchangeThrottle: new ExchangeThrottle(),
    shutdownSignal: shutdown.signal,
  };
  let server: Server | undefined;
  let jobRunner: JobRunner | undefined;

  async function releaseResources(): Promise<void> {
    shutdown.abort();
    await Promise.all([server && closeServer(server), jobRunner?.stop(), changeListener.stop()]);
    await runningRequests.waitUntilSettled();
    await Promise.all([context.pushWriter.stop?.(), closeJobContext(context)]);
  }

  try {
    server = createHttpServer(createHttpApp(context, HUB_ROUTES));
    await prepareMediaDirectory(settings.mediaDirectory);
    await migrateDatabase(database, settings.databaseUrl);
    await changeListener.connect();
    jobRunner = startJobs(context);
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
