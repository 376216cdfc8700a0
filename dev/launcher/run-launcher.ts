import { OperatorError } from '@stammweg/backend/src/common/errors';
import accounts from '../accounts.json';
import { startInboxServer } from '../mail/inbox-server';
import { startMailCatcher } from '../mail/mail-catcher';
import { loadSampleData } from '../sample-data';
import { ensureDatabase } from './dev-database';
import { startDevHub } from './dev-hub';
import { readDatabaseUrl } from './environment';
import { readFreePort } from './ports';

export const LOOPBACK_ADDRESS = '127.0.0.1';

export interface LaunchContext {
  hubPort: number;
  appPort: number;
  /** Aborts on Ctrl-C. */
  stopSignal: AbortSignal;
  /** Prints the given rows of label and address, the inbox's address, and the logins. */
  printOverview: (addressRows: string[][]) => void;
}

interface LauncherOptions {
  listenHost: string;
  getAllowedOrigins: (appPort: number) => string[];
  /** Settles when the app's server has ended. */
  serveApp: (context: LaunchContext) => Promise<void>;
}

function formatRows(rows: string[][]): string {
  const padCell = (cell: string, column: number): string =>
    cell.padEnd(Math.max(...rows.map((row) => row[column]?.length ?? 0)));
  return rows.map((row) => `  ${row.map(padCell).join('  ').trimEnd()}`).join('\n');
}

function printOverview(addressRows: string[][]): void {
  const loginRows = accounts.map(({ email, password, roles, organisation }) => [
    email,
    password,
    roles.join(', '),
    organisation,
  ]);
  console.log(`\nStammweg is running. Ctrl-C stops it.\n\n${formatRows(addressRows)}\n`);
  console.log(`${formatRows([['E-mail address', 'Password', 'Roles', 'Organisation'], ...loginRows])}\n`);
}

async function serveUntilStopped(options: LauncherOptions, stopSignal: AbortSignal): Promise<void> {
  const { listenHost, getAllowedOrigins, serveApp } = options;
  const hubPort = await readFreePort('DEV_HUB_PORT', listenHost);
  const appPort = await readFreePort('DEV_APP_PORT', listenHost);
  const inboxPort = await readFreePort('DEV_INBOX_PORT', LOOPBACK_ADDRESS);
  await ensureDatabase(readDatabaseUrl());

  console.log('Starting the hub …');
  const { smtpUrl, messages } = await startMailCatcher();
  await startInboxServer(inboxPort, messages);
  const allowedOrigins = getAllowedOrigins(appPort);
  const hub = await startDevHub({ host: listenHost, port: hubPort, allowedOrigins, smtpUrl });
  try {
    // Ctrl-C does not interrupt this, because a partly loaded database would count as loaded.
    await loadSampleData({ context: hub.context, url: `http://${LOOPBACK_ADDRESS}:${hubPort}` });
    if (stopSignal.aborted) return;
    const inboxRow = ['Mail inbox', `http://${LOOPBACK_ADDRESS}:${inboxPort}`];
    await serveApp({
      hubPort,
      appPort,
      stopSignal,
      printOverview: (rows) => printOverview([...rows, inboxRow]),
    });
  } finally {
    await hub.stop();
  }
}

/** Runs the hub, the mail catcher and the app's server until Ctrl-C or a failure, and then ends the process. */
export async function runLauncher(options: LauncherOptions): Promise<never> {
  const stopController = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopController.abort());
  process.on('exit', () => stopController.abort());

  try {
    await serveUntilStopped(options, stopController.signal);
  } catch (error) {
    if (!stopController.signal.aborted) {
      console.error(error instanceof OperatorError ? error.message : error);
      process.exitCode = 1;
    }
  }
  process.exit();
}
