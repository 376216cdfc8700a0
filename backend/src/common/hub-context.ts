import type { SyncItemResult } from '@stammweg/domain';
import type { TokenCodecs } from '../auth/tokens';
import type { ExchangeThrottle } from '../exchange/exchange-throttle';
import { createMailTransport, type MailTransport } from '../mail/mail-transport';
import type { ChangeListener } from '../sync/change-listener';
import type { OrderPage, PullRequest } from '../sync/pull-service';
import type { PushQueue } from '../sync/push-queue';
import type { Push } from '../sync/push-write-service';
import type { ReadAhead } from '../sync/read-ahead';
import type { WakeUpQueue } from '../sync/wake-up-queue';
import { connectDatabase, REQUEST_PLANNER_OPTIONS, type Database } from './database';
import { createLogger, type Logger } from './logger';
import type { RunningRequests } from './running-requests';
import type { CommandSettings, HubSettings } from './settings';

/** The resources of one thread of a hub process, passed to every job. */
export interface JobContext {
  settings: HubSettings;
  database: Database;
  logger: Logger;
  mailTransport: MailTransport;
}

/** The resources of the thread that serves requests, passed to every route. */
export interface HubContext extends JobContext {
  tokens: TokenCodecs;
  runningRequests: RunningRequests;
  changeListener: ChangeListener;
  pushQueue: PushQueue<Push, SyncItemResult[]>;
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
  const logger = createLogger(settings.logLevel);
  const database = connectDatabase(settings, { logger, plannerOptions: REQUEST_PLANNER_OPTIONS });
  return { settings, database, logger, mailTransport: createMailTransport(settings) };
}

export async function closeJobContext({ database, mailTransport }: JobContext): Promise<void> {
  mailTransport.close();
  await database.destroy();
}
