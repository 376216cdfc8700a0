import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { SyncAlert } from '../db/alerts';
import type { FailedItem, FailedItemCommands } from '../services/failed-items';
import type { SyncLogEntry } from '../services/sync/sync-log';
import type { PullProgress, SyncStatus } from '../services/sync/sync-status';
import { useServices } from '../store/services-context';
import { useDatabaseQuery } from './use-database-query';

export function useSyncStatus(): SyncStatus {
  return useStore(
    useServices().sync.status,
    useShallow((status) => status),
  );
}

export function useIsOnline(): boolean {
  return useStore(useServices().sync.status, (status) => status.isOnline);
}

export function useFailedItemCount(): number {
  return useStore(useServices().sync.status, (status) => status.failedCount);
}

export function useHasMasterData(): boolean {
  return useStore(useServices().sync.status, (status) => status.hasMasterData);
}

export function usePullProgress(): PullProgress | null {
  return useStore(useServices().sync.status, (status) => status.pullProgress);
}

export function useFirstPullState(): 'waiting' | 'running' | 'complete' {
  return useStore(useServices().sync.status, ({ lastSyncAt, isSyncing }) => {
    if (lastSyncAt !== null) return 'complete';
    return isSyncing ? 'running' : 'waiting';
  });
}

export function useSyncNow(): () => Promise<void> {
  return useServices().sync.requestSync;
}

export function useSyncLog(): SyncLogEntry[] {
  return useStore(useServices().sync.log.store, ({ value }) => value);
}

export function useFailedItems(): UseQueryResult<FailedItem[]> {
  return useDatabaseQuery(['outbox', 'orders'], ['failedItems'], useServices().queries.listFailedItems);
}

export function useFailedItemCommands(): FailedItemCommands {
  return useServices().failedItems;
}

export function useAlerts(): UseQueryResult<SyncAlert[]> {
  return useDatabaseQuery(['alerts'], ['alerts'], useServices().queries.listAlerts);
}

export function useDismissAlert(): (alertId: string) => Promise<void> {
  return useServices().commands.dismissAlert;
}
