import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useRef, type ReactElement } from 'react';
import { useAsyncPress, useResultList } from '../../../src/components';
import type { OrderSummary } from '../../../src/db/order-summaries';
import { useSyncNow } from '../../../src/hooks/use-sync';
import { SwipeableOrderRow, type SwipeableRef } from './SwipeableOrderRow';

export interface OrderCollectionProps {
  rows: OrderSummary[];
  selectedOrderId: string | null;
  /** Changing it scrolls to the first row. */
  scrollKey: string | undefined;
  onSelect: (orderId: string) => void;
  onEndReached: () => void;
}

export const OrderCardList = memo(function OrderCardList({
  rows,
  selectedOrderId,
  scrollKey,
  onSelect,
  onEndReached,
  onDeleted,
}: OrderCollectionProps & { onDeleted: (orderId: string) => void }): ReactElement {
  const listProps = useResultList<OrderSummary>(scrollKey);
  const { isPending: isRefreshing, handlePress: refresh } = useAsyncPress(useSyncNow());
  const revealedRow = useRef<SwipeableRef>(null);
  const closePreviousRow = useCallback((row: SwipeableRef) => {
    if (revealedRow.current !== row) revealedRow.current?.current?.close();
    revealedRow.current = row;
  }, []);
  const renderRow = useCallback<ListRenderItem<OrderSummary>>(
    ({ item: order }) => (
      <SwipeableOrderRow
        order={order}
        isSelected={order.id === selectedOrderId}
        onSelect={onSelect}
        onDeleted={onDeleted}
        onReveal={closePreviousRow}
      />
    ),
    [selectedOrderId, onSelect, onDeleted, closePreviousRow],
  );
  return (
    <FlashList
      {...listProps}
      data={rows}
      keyExtractor={(order) => order.id}
      renderItem={renderRow}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      refreshing={isRefreshing}
      onRefresh={refresh}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
});
