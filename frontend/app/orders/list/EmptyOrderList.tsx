import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView, NoMatchView } from '../../../src/components';
import { FirstPullGuard } from '../../shared/order/FirstPullGuard';

interface EmptyOrderListProps {
  isFiltered: boolean;
  canCreate: boolean;
  onShowAll: () => void;
  onCreate: () => void;
}

export function EmptyOrderList({
  isFiltered,
  canCreate,
  onShowAll,
  onCreate,
}: EmptyOrderListProps): ReactElement {
  const { t } = useTranslation();
  if (isFiltered) {
    return (
      <NoMatchView action={{ label: t('orders.list.showAll'), variant: 'outline', onPress: onShowAll }} />
    );
  }
  return (
    <FirstPullGuard>
      <EmptyView
        icon="document-text-outline"
        title={t('orders.list.emptyTitle')}
        message={t(canCreate ? 'orders.list.emptyForCreator' : 'orders.list.emptyForRecipient')}
        action={canCreate ? { label: t('orders.list.create'), icon: 'add', onPress: onCreate } : undefined}
      />
    </FirstPullGuard>
  );
}
