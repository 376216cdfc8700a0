import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Appearance } from '../../constants';
import { AdaptiveSheet, EmptyView, ListRow } from '../../src/components';
import { useSyncLog } from '../../src/hooks/use-sync';
import { joinMetaParts, useFormatters } from '../../src/lib';
import type { SyncLogEntry } from '../../src/services/sync/sync-log';
import { SYNC_SUMMARY_APPEARANCE } from './sync-summary';

const COUNT_NAMES = ['sent', 'photo', 'received', 'rejected', 'conflict'] as const;

function getEntryAppearance(entry: SyncLogEntry): Appearance {
  if (entry.rejectedCount > 0) return SYNC_SUMMARY_APPEARANCE.failed;
  if (entry.failure === 'unreachable') return SYNC_SUMMARY_APPEARANCE.offline;
  if (entry.failure || entry.conflictCount > 0) return SYNC_SUMMARY_APPEARANCE.interrupted;
  return SYNC_SUMMARY_APPEARANCE.synced;
}

function SyncLogRow({ entry }: { entry: SyncLogEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const transferSummary = joinMetaParts(
    COUNT_NAMES.map((name) => {
      const count = entry[`${name}Count`];
      return count > 0 && t(`account.syncLog.${name}`, { count });
    }),
  );
  const isIdleSync = transferSummary === '' && entry.failure === null;
  return (
    <ListRow
      {...getEntryAppearance(entry)}
      title={entry.failure ? t(`account.sync.failure.${entry.failure}`) : t('account.syncLog.succeeded')}
      meta={joinMetaParts([
        formatInstant(entry.at),
        isIdleSync ? t('account.syncLog.noChanges') : transferSummary,
      ])}
    />
  );
}

/** Open while it is mounted. */
export function SyncLogSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const entries = useSyncLog();
  return (
    <AdaptiveSheet isOpen title={t('account.syncLog.title')} contentLayout="flush" onClose={onClose}>
      {entries.length === 0 && (
        <EmptyView
          icon="time-outline"
          title={t('account.syncLog.emptyTitle')}
          message={t('account.syncLog.emptyMessage')}
        />
      )}
      {entries.map((entry) => (
        <SyncLogRow key={entry.id} entry={entry} />
      ))}
    </AdaptiveSheet>
  );
}
