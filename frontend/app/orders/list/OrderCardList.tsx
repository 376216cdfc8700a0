import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef, type ReactElement } from 'react';
import { SIZE } from '../../../constants';
import { useAsyncPress } from '../../../src/components';
import type { OrderListRow } from '../../../src/db/order-list';
import { useSyncNow } from '../../../src/hooks/use-sync';
import { SwipeableOrderRow, type SwipeableRef } from './SwipeableOrderRow';

export interface OrderCollectionProps {
  rows: OrderListRow[];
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
  const list = useRef<FlashListRef<OrderListRow>>(null);
  const { isPending: isRefreshing, handlePress: refresh } = useAsyncPress(useSyncNow());
  useEffect(() => list.current?.scrollToTop(), [scrollKey]);
  const revealedRow = useRef<SwipeableRef>(null);
  const closePreviousRow = useCallback((row: SwipeableRef) => {
    if (revealedRow.current !== row) revealedRow.current?.current?.close();
    revealedRow.current = row;
  }, []);
  const renderRow = useCallback<ListRenderItem<OrderListRow>>(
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
      ref={list}
      data={rows}
      keyExtractor={(order) => order.id}
      renderItem={renderRow}
      drawDistance={SIZE.listDrawDistance}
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
