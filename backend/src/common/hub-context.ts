import type { TokenCodecs } from '../auth/tokens';
import type { ExchangeThrottle } from '../exchange/exchange-throttle';
import type { MailTransport } from '../mail/mail-transport';
import type { ChangeListener } from '../sync/change-listener';
import type { WakeUpQueue } from '../sync/wake-up-queue';
import type { Database } from './database';
import type { Logger } from './logger';
import type { CommandSettings, HubSettings } from './settings';

/** The resources of one hub process, passed to every route and job. */
export interface HubContext {
  settings: HubSettings;
  database: Database;
  logger: Logger;
  tokens: TokenCodecs;
  mailTransport: MailTransport;
  changeListener: ChangeListener;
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
