import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction, CountBadge, ListRow, RowGroup, Section, showToast } from '../../src/components';
import { useSessionCommands } from '../../src/hooks/use-session';
import { useSyncStatus } from '../../src/hooks/use-sync';
import { useAppNavigation } from '../navigation/use-app-navigation';
import { SyncBadge } from './SyncBadge';
import { SyncLogSheet } from './SyncLogSheet';

function ClearCacheRow(): ReactElement {
  const { t } = useTranslation();
  const { clearCache } = useSessionCommands();
  const { pendingCount, failedCount, isOnline } = useSyncStatus();

  async function confirmClearCache(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'trash-outline',
      title: t('account.cache.title'),
      message: t(isOnline ? 'account.cache.message' : 'account.cache.offlineMessage'),
      confirmLabel: t('account.cache.clear'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if ((await clearCache()) === 'cleared') showToast(t('account.cache.done'));
    else showToast(t('account.cache.blocked'), 'error');
  }

  const isBlocked = pendingCount + failedCount > 0;
  return (
    <ListRow
      icon={isBlocked ? 'lock-closed-outline' : 'trash-outline'}
      title={t('account.cache.clear')}
      meta={t(isBlocked ? 'account.cache.blocked' : 'account.cache.hint')}
      isDisabled={isBlocked}
      onPress={confirmClearCache}
    />
  );
}

export function DeviceDataSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { failedCount } = useSyncStatus();
  const [isLogOpen, setIsLogOpen] = useState(false);
  return (
    <Section title={t('account.settings.data')}>
      <SyncBadge />
      <RowGroup>
        <ListRow
          icon="alert-circle-outline"
          tone={failedCount > 0 ? 'red' : 'teal'}
          title={t('account.failedItems.title')}
          meta={t('account.failedItems.hint')}
          trailing={failedCount > 0 ? <CountBadge count={failedCount} isAlert /> : undefined}
          onPress={() => navigation.navigate('FailedItems')}
        />
        <ListRow
          icon="time-outline"
          title={t('account.syncLog.title')}
          meta={t('account.syncLog.hint')}
          onPress={() => setIsLogOpen(true)}
        />
        <ClearCacheRow />
      </RowGroup>
      {isLogOpen && <SyncLogSheet onClose={() => setIsLogOpen(false)} />}
    </Section>
  );
}
