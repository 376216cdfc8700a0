import type { ChangeListener } from '../sync/change-listener';
import type { Database } from './database';
import type { Logger } from './logger';
import type { HubSettings } from './settings';

/** The resources of one hub process, passed to every route and job. */
export interface HubContext {
  settings: HubSettings;
  database: Database;
  logger: Logger;
  changeListener: ChangeListener;
  /** Aborted when shutdown begins, so that long polls return. */
  shutdownSignal: AbortSignal;
}
