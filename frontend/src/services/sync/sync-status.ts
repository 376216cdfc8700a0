import { createStore, type StoreApi } from 'zustand/vanilla';
import { readState } from '../../db/device-state';
import { countOutboxEntries } from '../../db/outbox';
import type { SqlSession } from '../../db/sql-session';
import type { SyncFailure } from './sync-log';

export interface PullProgress {
  receivedCount: number;
  totalCount: number;
}

interface StoredSyncStatus {
  /** Queued items. Unsent drafts are not counted. */
  pendingCount: number;
  failedCount: number;
  lastSyncAt: string | null;
  hasMasterData: boolean;
}

export interface SyncStatus extends StoredSyncStatus {
  isSyncing: boolean;
  /** Follows the system's connectivity hint or the outcome of the last request, whichever is newer. */
  isOnline: boolean;
  /** Set while a pull of several pages runs. */
  pullProgress: PullProgress | null;
  lastFailure: SyncFailure | null;
}

const EMPTY_STORED_STATUS: StoredSyncStatus = {
  pendingCount: 0,
  failedCount: 0,
  lastSyncAt: null,
  hasMasterData: false,
};

export function createSyncStatusStore(): StoreApi<SyncStatus> {
  return createStore<SyncStatus>(() => ({
    ...EMPTY_STORED_STATUS,
    isSyncing: false,
    isOnline: true,
    pullProgress: null,
    lastFailure: null,
  }));
}

export async function readStoredSyncStatus(sql: SqlSession): Promise<StoredSyncStatus> {
  const userId = (await readState(sql, 'session'))?.user.id;
  if (userId === undefined) return EMPTY_STORED_STATUS;
  return {
    pendingCount: await countOutboxEntries(sql, { userId, states: ['queued'] }),
    failedCount: await countOutboxEntries(sql, { userId, states: ['failed'] }),
    lastSyncAt: await readState(sql, 'lastSyncAt'),
    hasMasterData: (await readState(sql, 'masterStamp')) !== null,
  };
}
