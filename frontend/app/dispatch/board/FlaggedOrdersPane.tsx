import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../../src/components';
import { useOrderList } from '../../../src/hooks/use-order-list';
import { OrderListItem } from '../../shared/order/OrderListItem';
import { FLAGGED_ORDERS } from '../attention';
import { PaneFrame } from '../PaneFrame';

interface FlaggedOrdersPaneProps {
  onOpenOrder: (orderId: string) => void;
  onClose: () => void;
}

export function FlaggedOrdersPane({ onOpenOrder, onClose }: FlaggedOrdersPaneProps): ReactElement {
  const { t } = useTranslation();
  const { rows, loadMore } = useOrderList(FLAGGED_ORDERS);
  return (
    <PaneFrame
      title={t('dispatch.attention.flagged')}
      subtitle={t('dispatch.board.flaggedSubtitle')}
      isScrollable={false}
      onClose={onClose}
    >
      <FlashList
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <OrderListItem order={item} onPress={onOpenOrder} />}
        ItemSeparatorComponent={Divider}
        onEndReached={loadMore}
      />
    </PaneFrame>
  );
}
