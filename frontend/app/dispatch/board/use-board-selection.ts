import { useCallback, useMemo, useState } from 'react';
import { useOrderRows, useReadyTimber } from '../../../src/hooks/use-orders';
import { listItemOrders, toPileItem, toTransportItems, type BoardItem } from './board-items';

export interface BoardSelection {
  checkedItems: BoardItem[];
  checkedIds: ReadonlySet<string>;
  setItemsChecked: (items: readonly BoardItem[], isChecked: boolean) => void;
  clearSelection: () => void;
}

/**
 * Returns `snapshots` as they are now, without those that have left the board.
 * A bulk action must not request a pile that a colleague has dispatched since it was checked.
 */
function useCurrentItems(snapshots: readonly BoardItem[]): BoardItem[] {
  const { data: readyPiles } = useReadyTimber({ search: '' });
  const { data: orders, isPlaceholderData } = useOrderRows({
    ids: listItemOrders(snapshots).map(({ id }) => id),
  });

  return useMemo(() => {
    const currentItems = [...(readyPiles ?? []).map(toPileItem), ...toTransportItems(orders ?? [])];
    const itemsById = new Map(currentItems.map((item) => [item.id, item]));
    // While a newly checked order loads, its snapshot stands in, so the check shows immediately.
    return snapshots.flatMap((snapshot) => itemsById.get(snapshot.id) ?? (isPlaceholderData ? snapshot : []));
  }, [snapshots, readyPiles, orders, isPlaceholderData]);
}

/** The checked cards. They stay checked while the search, the filter or the window's size changes. */
export function useBoardSelection(): BoardSelection {
  const [snapshots, setSnapshots] = useState<readonly BoardItem[]>([]);
  const checkedItems = useCurrentItems(snapshots);
  const checkedIds = useMemo(() => new Set(checkedItems.map(({ id }) => id)), [checkedItems]);

  const setItemsChecked = useCallback((items: readonly BoardItem[], isChecked: boolean) => {
    const ids = new Set(items.map(({ id }) => id));
    setSnapshots((current) => [...current.filter(({ id }) => !ids.has(id)), ...(isChecked ? items : [])]);
  }, []);

  return { checkedItems, checkedIds, setItemsChecked, clearSelection: () => setSnapshots([]) };
}
