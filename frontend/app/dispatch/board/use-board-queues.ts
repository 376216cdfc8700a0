import { UNFINISHED_STATUSES, type Amount } from '@stammweg/domain';
import { useMemo } from 'react';
import type { OrderFilter } from '../../../src/db/order-filter';
import type { OrderTotal } from '../../../src/db/order-counts';
import { useOrderList } from '../../../src/hooks/use-order-list';
import { useLoadOrderRows, useOrderTotals, useReadyTimber } from '../../../src/hooks/use-orders';
import { getRoadsideAge } from '../../transport/timber/roadside-age';
import { calculateTotals, getTransportAmount } from '../totals';
import { toPileItem, toTransportItems, type BoardItem } from './board-items';
import {
  buildQueueFilter,
  EARLIEST_END_FIRST,
  ORDER_QUEUE_NAMES,
  QUEUE_STATUSES,
  type OrderQueueName,
  type QueueName,
} from './queues';

export interface BoardFilter {
  search: string;
  isOverdueOnly: boolean;
  today: string;
}

export interface BoardQueue {
  name: QueueName;
  /** The loaded pages. The figures cover the whole queue. */
  items: BoardItem[];
  itemCount: number;
  overdueCount: number;
  totals: Amount[];
  isLoading: boolean;
  isError: boolean;
  refetch: () => Promise<unknown>;
  loadMore?: () => void;
  loadAllItems: () => Promise<BoardItem[]>;
}

function usePileQueue({ search, isOverdueOnly, today }: BoardFilter): BoardQueue {
  const { data: readyPiles, isLoading, isError, refetch } = useReadyTimber({ search });
  const content = useMemo(() => {
    const allItems = (readyPiles ?? []).map(toPileItem);
    const overdueItems = allItems.filter(({ readyPile }) => getRoadsideAge(readyPile, today).isLongStorage);
    const items = isOverdueOnly ? overdueItems : allItems;
    return {
      items,
      itemCount: items.length,
      overdueCount: overdueItems.length,
      totals: calculateTotals(items),
    };
  }, [readyPiles, isOverdueOnly, today]);
  return {
    name: 'readyTimber',
    ...content,
    isLoading,
    isError,
    refetch,
    loadAllItems: async () => content.items,
  };
}

function restrictToOverdue(filter: OrderFilter, today: string): OrderFilter {
  const statuses = UNFINISHED_STATUSES.filter((status) => filter.statuses?.includes(status));
  // An empty `statuses` would match every order, whereas an empty `ids` matches none.
  return statuses.length > 0 ? { ...filter, statuses, endsBefore: today } : { ids: [] };
}

function sumOrderCounts(totals: readonly OrderTotal[]): number {
  return totals.reduce((sum, { orderCount }) => sum + orderCount, 0);
}

/** `boardFilter` covers all queues, so that they share one query. */
function useQueueTotals(name: OrderQueueName, boardFilter: OrderFilter): OrderTotal[] {
  const { data: totals = [] } = useOrderTotals(boardFilter);
  return totals.filter(({ status }) => QUEUE_STATUSES[name].includes(status));
}

function useTransportQueue(name: OrderQueueName, { search, isOverdueOnly, today }: BoardFilter): BoardQueue {
  const loadOrderRows = useLoadOrderRows();
  const boardFilter = { ...buildQueueFilter(ORDER_QUEUE_NAMES), search };
  const allTotals = useQueueTotals(name, boardFilter);
  const overdueTotals = useQueueTotals(name, restrictToOverdue(boardFilter, today));
  const totals = isOverdueOnly ? overdueTotals : allTotals;

  const queueFilter = { ...buildQueueFilter([name]), search };
  const filter = isOverdueOnly ? restrictToOverdue(queueFilter, today) : queueFilter;
  const { rows, isLoading, isError, refetch, loadMore } = useOrderList(filter, {
    sort: EARLIEST_END_FIRST,
  });
  const items = useMemo(() => toTransportItems(rows), [rows]);

  return {
    name,
    items,
    itemCount: sumOrderCounts(totals),
    overdueCount: sumOrderCounts(overdueTotals),
    totals: calculateTotals(totals.map(getTransportAmount)),
    isLoading,
    isError,
    refetch,
    loadMore,
    loadAllItems: async () => toTransportItems(await loadOrderRows(filter, { sort: EARLIEST_END_FIRST })),
  };
}

export function useBoardQueues(filter: BoardFilter): Record<QueueName, BoardQueue> {
  return {
    readyTimber: usePileQueue(filter),
    unassigned: useTransportQueue('unassigned', filter),
    awaiting: useTransportQueue('awaiting', filter),
    posted: useTransportQueue('posted', filter),
    underWay: useTransportQueue('underWay', filter),
    delivered: useTransportQueue('delivered', filter),
  };
}
