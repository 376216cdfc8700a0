import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { readHubSettings, type Environment } from '@stammweg/backend/src/common/settings';
import type { MasterRecords } from '@stammweg/backend/src/master/master-records';
import { saveMasterData } from '@stammweg/backend/src/master/master-save-service';
import { startHub } from '@stammweg/backend/src/start-hub';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createTestDatabase, REPOSITORY_ROOT } from './test-database';

/** An SMTP server that is out of service, so that mail stays queued unless a test sets SMTP_URL. */
async function startUnavailableSmtpServer() {
  const server = createServer((socket) => socket.on('error', () => undefined).end('421 Unavailable\r\n'));
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return server;
}

/** Creates an empty database and media directory, and the environment variables of a hub on them. */
export async function createHubEnvironment(overrides: Environment = {}) {
  const testDatabase = await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(os.tmpdir(), 'stammweg-media-'));
  const smtpServer = await startUnavailableSmtpServer();
  const environment = {
    DATABASE_URL: testDatabase.url,
    DATABASE_POOL_SIZE: '5',
    HOST: '127.0.0.1',
    PORT: '0',
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    MEDIA_DIRECTORY: mediaDirectory,
    SMTP_URL: `smtp://127.0.0.1:${(smtpServer.address() as AddressInfo).port}`,
    MAIL_FROM: 'Stammweg <hub@stammweg.example>',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    ...overrides,
  };
  async function dispose() {
    smtpServer.close();
    await testDatabase.drop();
    await rm(mediaDirectory, { recursive: true, force: true });
  }
  return { environment, databaseName: testDatabase.name, dispose };
}

/** Starts a hub in this process, on a database of its own. `stop` also drops the database. */
export async function startTestHub(overrides: Environment = {}) {
  const { environment, databaseName, dispose } = await createHubEnvironment(overrides);
  const hub = await startHub(readHubSettings(environment)).catch(async (error) => {
    await dispose();
    throw error;
  });
  const { database } = hub.context;
  return {
    url: hub.url,
    context: hub.context,
    database,
    databaseName,
    environment,
    saveMasterData: (records: Partial<MasterRecords>) =>
      database.transaction((transaction) => saveMasterData(transaction, records)),
    async stop() {
      await hub.stop();
      await dispose();
    },
  };
}

export type TestHub = Awaited<ReturnType<typeof startTestHub>>;

/** Unlike `--import tsx`, this also applies to the hub's worker threads. */
const SOURCE_ENTRY_ARGUMENTS = ['--require', 'tsx/cjs', 'backend/src/server.ts'];

/** Returns without waiting until the hub listens. */
export function spawnHubProcess(environment: Environment, nodeArguments = SOURCE_ENTRY_ARGUMENTS) {
  return spawn(process.execPath, nodeArguments, {
    cwd: REPOSITORY_ROOT,
    // The URL is read from an info line of the log.
    env: { ...process.env, ...environment, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
}

/** Starts a hub as a child process. Several can share one `environment`. */
export async function startHubProcess(environment: Environment, nodeArguments?: string[]) {
  const child = spawnHubProcess(environment, nodeArguments);
  const logLines: string[] = [];
  const exited = new Promise<number | null>((resolve) => child.once('close', resolve));
  createInterface(child.stderr).on('line', (line) => logLines.push(line));
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      if (line.includes('Hub is listening')) resolve(JSON.parse(line).url);
    });
    void exited.then((code) => reject(new Error(`Hub exited with code ${code}:\n${logLines.join('\n')}`)));
  });
  return {
    url,
    pid: child.pid,
    logLines,
    /** Resolves with the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
