import type { TFunction } from 'i18next';
import type { Appearance } from '../../constants';
import type { SyncStatus } from '../../src/services/sync/sync-status';

export const SYNC_SUMMARY_APPEARANCE = {
  failed: { tone: 'red', icon: 'alert-circle-outline' },
  offline: { tone: 'amber', icon: 'cloud-offline-outline' },
  syncing: { tone: 'blue', icon: 'sync-outline' },
  interrupted: { tone: 'amber', icon: 'warning-outline' },
  pending: { tone: 'amber', icon: 'cloud-upload-outline' },
  synced: { tone: 'green', icon: 'cloud-done-outline' },
} satisfies Record<string, Appearance>;

/** Reduces `status` to the one state that matters most to the user. */
export function summariseSyncStatus(status: SyncStatus): keyof typeof SYNC_SUMMARY_APPEARANCE {
  if (status.failedCount > 0) return 'failed';
  if (!status.isOnline) return 'offline';
  if (status.isSyncing) return 'syncing';
  if (status.lastFailure) return 'interrupted';
  return status.pendingCount > 0 || status.lastSyncAt === null ? 'pending' : 'synced';
}

/** Users count orders, photos and sites, whereas sending one order queues several items. */
export function countPendingRecords(status: SyncStatus): number {
  return status.pendingOrderCount + status.pendingPhotoCount + status.pendingLocationCount;
}

/** `Pending: 2 orders, 1 photo` */
export function describePendingRecords(t: TFunction, status: SyncStatus): string {
  const { pendingOrderCount, pendingPhotoCount, pendingLocationCount } = status;
  const parts = [
    pendingOrderCount > 0 && t('account.sync.orderCount', { count: pendingOrderCount }),
    pendingPhotoCount > 0 && t('account.sync.photoCount', { count: pendingPhotoCount }),
    pendingLocationCount > 0 && t('account.sync.locationCount', { count: pendingLocationCount }),
  ].filter(Boolean);
  if (parts.length === 0) return t('account.sync.nothingPending');
  return t('account.sync.pending', { records: parts.join(', ') });
}
