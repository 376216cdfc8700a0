import { z } from 'zod';
import { HubResponseError, HubUnreachableError } from '../../api/hub-errors';
import type { KeyValueStore } from '../../device/service-adapters';
import { UserValueStore } from '../user-value-store';

export type SyncFailure = 'unreachable' | 'timeout' | 'hubError' | 'deviceError';

export interface SyncCounts {
  sentCount: number;
  photoCount: number;
  receivedCount: number;
  rejectedCount: number;
  conflictCount: number;
}

export interface SyncLogEntry extends SyncCounts {
  id: string;
  at: string;
  /** Null if the sync succeeded. */
  failure: SyncFailure | null;
  /** The technical error message, for support. */
  detail: string | null;
}

const MAX_LOG_ENTRY_COUNT = 100;

export function createSyncLogStore(storage: KeyValueStore): UserValueStore<SyncLogEntry[]> {
  return new UserValueStore(storage, 'syncLog', z.array(z.custom<SyncLogEntry>()).default([]));
}

export function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof HubUnreachableError) return error.isTimeout ? 'timeout' : 'unreachable';
  return error instanceof HubResponseError ? 'hubError' : 'deviceError';
}

function hasTransferredData(entry: SyncLogEntry): boolean {
  return (
    entry.sentCount + entry.photoCount + entry.receivedCount + entry.rejectedCount + entry.conflictCount > 0
  );
}

/** Of consecutive syncs that transferred nothing and ended alike, only the newest is kept. */
export function prependLogEntry(log: readonly SyncLogEntry[], entry: SyncLogEntry): SyncLogEntry[] {
  const [newest] = log;
  const isRepetition =
    newest?.failure === entry.failure && !hasTransferredData(newest) && !hasTransferredData(entry);
  return [entry, ...log.slice(isRepetition ? 1 : 0)].slice(0, MAX_LOG_ENTRY_COUNT);
}
