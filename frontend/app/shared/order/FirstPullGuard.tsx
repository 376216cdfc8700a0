import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView, LoadingView } from '../../../src/components';
import { useFirstPullState } from '../../../src/hooks/use-sync';

interface FirstPullGuardProps {
  children: ReactElement;
  /** Defaults to true, for `children` that are an empty state. */
  isEmpty?: boolean;
}

/** Replaces empty `children` until the first pull has ended, because only then are they known to be empty. */
export function FirstPullGuard({ children, isEmpty = true }: FirstPullGuardProps): ReactElement {
  const { t } = useTranslation();
  const firstPullState = useFirstPullState();
  if (!isEmpty || firstPullState === 'complete') return children;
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
