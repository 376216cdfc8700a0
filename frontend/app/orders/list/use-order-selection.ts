import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { OrderSummary } from '../../../src/db/order-summaries';
import { useLayoutSize } from '../../../src/lib';

interface OrderSelection {
  selectedOrderId: string | null;
  /** True until the user selects an order. */
  isPreselected: boolean;
  selectOrder: (orderId: string | null) => void;
  /** Deselects an order that the user deleted or declined. */
  handleOrderRemoved: (orderId: string) => void;
}

/** In portrait the detail pane is always open, so the first row is selected whenever no other is. */
export function useOrderSelection(rows: readonly OrderSummary[]): OrderSelection {
  const isFocused = useIsFocused();
  const isPortrait = useLayoutSize() === 'portrait';
  const [selection, setSelection] = useState<{ orderId: string; isPreselected: boolean } | null>(null);
  // `rows` still holds a removed order until its query has run again.
  const [removedOrderId, setRemovedOrderId] = useState<string | null>(null);

  if (isPortrait && isFocused && selection === null) {
    const firstRow = rows.find(({ id }) => id !== removedOrderId);
    if (firstRow) setSelection({ orderId: firstRow.id, isPreselected: true });
  }

  const selectOrder = useCallback((orderId: string | null) => {
    setSelection(orderId === null ? null : { orderId, isPreselected: false });
  }, []);

  const handleOrderRemoved = useCallback((orderId: string) => {
    setRemovedOrderId(orderId);
    setSelection((current) => (current?.orderId === orderId ? null : current));
  }, []);

  return {
    selectedOrderId: selection?.orderId ?? null,
    isPreselected: selection?.isPreselected ?? false,
    selectOrder,
    handleOrderRemoved,
  };
}
