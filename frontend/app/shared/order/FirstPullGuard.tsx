import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView, LoadingView } from '../../../src/components';
import { useFirstPullState } from '../../../src/hooks/use-sync';

/** Replaces the empty state `children` until the first pull has ended, because only then is the list known to be empty. */
export function FirstPullGuard({ children }: { children: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const firstPullState = useFirstPullState();
  if (firstPullState === 'complete') return children;
  if (firstPullState === 'running') return <LoadingView />;
  return (
    <EmptyView
      icon="cloud-offline-outline"
      tone="amber"
      title={t('orders.list.notLoadedTitle')}
      message={t('orders.list.notLoadedMessage')}
    />
  );
}
