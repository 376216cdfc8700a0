import type { HubClient } from '../api/hub-client';
import type { LocalDatabase } from '../db/local-database';
import type { ServiceAdapters } from '../device/service-adapters';

export interface ServiceContext {
  adapters: ServiceAdapters;
  database: LocalDatabase;
  hub: HubClient;
}

/** Resolves when a sync that began after the call has ended. It never rejects. */
export type RequestSync = () => Promise<void>;
