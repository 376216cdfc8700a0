import { isSameDay } from 'date-fns/isSameDay';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createThemedStyles, CORNER, SPACE } from '../../constants';
import {
  AppText,
  Banner,
  Button,
  ContentCard,
  CountBadge,
  HStack,
  IconSquare,
  TouchTarget,
  VStack,
} from '../../src/components';
import { useSyncNow, useSyncStatus } from '../../src/hooks/use-sync';
import { useCurrentTime, useFormatters } from '../../src/lib';
import type { SyncStatus } from '../../src/services/sync/sync-status';
import { useAppNavigation } from '../navigation/use-app-navigation';
import { PullProgressBar } from './PullProgressBar';
import {
  countPendingRecords,
  describePendingRecords,
  summariseSyncStatus,
  SYNC_SUMMARY_APPEARANCE,
} from './sync-summary';

function SyncSummary({ status }: { status: SyncStatus }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatInstant, formatTime } = useFormatters();
  const now = useCurrentTime();
  const { lastSyncAt } = status;
  const state = summariseSyncStatus(status);

  function describeLastSync(): string {
    if (lastSyncAt === null) return t('account.sync.neverSynced');
    const time = isSameDay(lastSyncAt, now) ? formatTime(lastSyncAt) : formatInstant(lastSyncAt);
    return t('account.sync.lastSync', { time });
  }

  return (
    <HStack gap="md" style={styles.summary}>
      <IconSquare {...SYNC_SUMMARY_APPEARANCE[state]} />
      <VStack gap="none" isFlexible>
        <AppText variant="strong">{t(`account.sync.state.${state}`)}</AppText>
        <AppText variant="caption">{describePendingRecords(t, status)}</AppText>
        <AppText variant="caption">{describeLastSync()}</AppText>
      </VStack>
    </HStack>
  );
}

/** A save starts a sync, and the saved order should be painted before the sync state. */
function useDeferredSyncStatus(): SyncStatus {
  return useDeferredValue(useSyncStatus());
}

/** The sync state, the pending count, the time of the last sync, and "Sync now". */
export function SyncBadge(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const status = useDeferredSyncStatus();
  const syncNow = useSyncNow();
  const state = summariseSyncStatus(status);
  return (
    <ContentCard testID={`sync-badge-${state}`}>
      <HStack isWrapping gap="md">
        <SyncSummary status={status} />
        <Button
          variant="outline"
          label={t('account.sync.now')}
          onPress={syncNow}
          style={styles.syncButton}
          testID="sync-now"
        />
      </HStack>
      <PullProgressBar />
      {status.isOnline && status.lastFailure && (
        <Banner tone="amber" message={t(`account.sync.failure.${status.lastFailure}`)} />
      )}
      {status.failedCount > 0 && (
        <Button
          variant="dangerOutline"
          label={t('account.sync.failed', { count: status.failedCount })}
          onPress={() => navigation.navigate('FailedItems')}
        />
      )}
    </ContentCard>
  );
}

/** The sync state in the sidebar or the rail. It opens the failed items if there are any, and otherwise syncs. */
export function SyncIndicator({ isCompact }: { isCompact: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const status = useDeferredSyncStatus();
  const state = summariseSyncStatus(status);
  const syncNow = useSyncNow();
  return (
    <TouchTarget
      accessibilityHint={t(state === 'failed' ? 'account.failedItems.title' : 'account.sync.now')}
      onPress={() => (state === 'failed' ? navigation.navigate('FailedItems') : syncNow())}
      style={isCompact ? styles.compactIndicator : styles.indicator}
      testID={`sync-indicator-${state}`}
    >
      {isCompact ? (
        <>
          <IconSquare {...SYNC_SUMMARY_APPEARANCE[state]} />
          <AppText variant="micro" color="textSecondary" align="center">
            {t(`account.sync.state.${state}`)}
          </AppText>
          <HStack style={styles.compactCount}>
            <CountBadge
              count={status.failedCount || countPendingRecords(status)}
              isAlert={state === 'failed'}
            />
          </HStack>
        </>
      ) : (
        <SyncSummary status={status} />
      )}
    </TouchTarget>
  );
}

const useStyles = createThemedStyles((palette) => ({
  // The summary takes the free space, and the button fills a line only once it has wrapped.
  summary: { flexGrow: 1_000, flexBasis: 190 },
  syncButton: { flexGrow: 1 },
  indicator: {
    flexDirection: 'row',
    padding: SPACE.sm,
    borderRadius: CORNER.lg,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  compactIndicator: { alignItems: 'center', gap: SPACE.xs, minHeight: 72, paddingHorizontal: SPACE.xs },
  compactCount: { position: 'absolute', top: -SPACE.sm, right: SPACE.lg },
}));
