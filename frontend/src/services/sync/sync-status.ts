import { createStore, type StoreApi } from 'zustand/vanilla';
import { readState } from '../../db/device-state';
import {
  countOutboxEntries,
  readPendingCounts,
  ZERO_PENDING_COUNTS,
  type PendingCounts,
} from '../../db/outbox';
import type { SqlSession } from '../../db/sql-session';
import type { SyncFailure } from './sync-log';

export interface PullProgress {
  receivedCount: number;
  totalCount: number;
}

interface StoredSyncStatus extends PendingCounts {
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
  ...ZERO_PENDING_COUNTS,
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
    ...(await readPendingCounts(sql, userId)),
    failedCount: await countOutboxEntries(sql, { userId, states: ['failed'] }),
    lastSyncAt: await readState(sql, 'lastSyncAt'),
    hasMasterData: (await readState(sql, 'masterStamp')) !== null,
  };
}
