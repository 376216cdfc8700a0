import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { OrderListRow } from '../../../src/db/order-list';
import { useLayoutSize } from '../../../src/lib';

interface OrderSelection {
  selectedOrderId: string | null;
  selectOrder: (orderId: string | null) => void;
  /** Deselects an order that the user deleted or declined. */
  handleOrderRemoved: (orderId: string) => void;
}

/** In portrait the detail pane is always open, so the first row is selected whenever no other is. */
export function useOrderSelection(rows: readonly OrderListRow[]): OrderSelection {
  const isFocused = useIsFocused();
  const isPortrait = useLayoutSize() === 'portrait';
  const [selectedOrderId, selectOrder] = useState<string | null>(null);
  // `rows` still holds a removed order until its query has run again.
  const [removedOrderId, setRemovedOrderId] = useState<string | null>(null);

  if (isPortrait && isFocused && selectedOrderId === null) {
    const firstRow = rows.find(({ id }) => id !== removedOrderId);
    if (firstRow) selectOrder(firstRow.id);
  }

  const handleOrderRemoved = useCallback((orderId: string) => {
    setRemovedOrderId(orderId);
    selectOrder((currentId) => (currentId === orderId ? null : currentId));
  }, []);

  return { selectedOrderId, selectOrder, handleOrderRemoved };
}
