import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView, ScreenFrame } from '../../../src/components';
import { useHasMasterData, useSyncNow } from '../../../src/hooks/use-sync';

/** Replaces a screen that creates orders until the first master data has arrived. */
export function MasterDataGuard({
  title,
  children,
}: {
  title: string;
  children: ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const syncNow = useSyncNow();
  const hasMasterData = useHasMasterData();
  if (hasMasterData) return children;
  return (
    <ScreenFrame title={title}>
      <EmptyView
        icon="cloud-offline-outline"
        tone="amber"
        title={t('common.state.masterDataMissing')}
        message={t('orders.new.masterDataMessage')}
        action={{ label: t('account.sync.now'), icon: 'sync-outline', onPress: syncNow }}
      />
    </ScreenFrame>
  );
}
