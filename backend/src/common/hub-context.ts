import type { TokenCodecs } from '../auth/tokens';
import type { ExchangeThrottle } from '../exchange/exchange-throttle';
import { createMailTransport, type MailTransport } from '../mail/mail-transport';
import type { ChangeListener } from '../sync/change-listener';
import type { OrderPage, PullRequest } from '../sync/pull-service';
import type { PushWriter } from '../sync/push-writer';
import type { ReadAhead } from '../sync/read-ahead';
import type { WakeUpQueue } from '../sync/wake-up-queue';
import type { Database } from './database';
import { openDatabaseContext, type DatabaseContext } from './database-context';
import type { RunningRequests } from './running-requests';
import type { CommandSettings, HubSettings } from './settings';

/** The resources that are passed to every job. */
export interface JobContext extends DatabaseContext {
  mailTransport: MailTransport;
}

/** The resources of the thread that serves requests, passed to every route. */
export interface HubContext extends JobContext {
  tokens: TokenCodecs;
  runningRequests: RunningRequests;
  changeListener: ChangeListener;
  pushWriter: PushWriter;
  readAhead: ReadAhead<PullRequest, OrderPage>;
  wakeUpQueue: WakeUpQueue;
  exchangeThrottle: ExchangeThrottle;
  /** Aborted when shutdown begins, so that long polls return. */
  shutdownSignal: AbortSignal;
}

/** The resources of one of the operator's commands. */
export interface CommandContext {
  settings: CommandSettings;
  database: Database;
}

export function openJobContext(settings: HubSettings): JobContext {
  return { ...openDatabaseContext(settings), mailTransport: createMailTransport(settings) };
}

export async function closeJobContext({ database, mailTransport }: JobContext): Promise<void> {
  mailTransport.close();
  await database.destroy();
}
