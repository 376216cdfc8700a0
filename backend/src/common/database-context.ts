import { connectDatabase, REQUEST_PLANNER_OPTIONS, type Database } from './database';
import { createLogger, type Logger } from './logger';
import type { HubSettings } from './settings';

/** The resources that each thread of a hub process has. */
export interface DatabaseContext {
  settings: HubSettings;
  database: Database;
  logger: Logger;
}

export function openDatabaseContext(settings: HubSettings): DatabaseContext {
  const logger = createLogger(settings.logLevel);
  const database = connectDatabase(settings, { logger, plannerOptions: REQUEST_PLANNER_OPTIONS });
  return { settings, database, logger };
}
