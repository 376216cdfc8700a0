import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useContext, useMemo } from 'react';
import type { OrderFilter, OrderSort } from '../db/order-filter';
import type { OrderListRow } from '../db/order-list';
import type { OrderCounts } from '../db/order-search';
import type { Queries } from '../services/queries';
import { buildQueryKey, ORDER_LIST_QUERY_NAME } from '../store/query-client';
import { useServices } from '../store/services-context';
import { IsTabHiddenContext } from '../store/tab-visibility-context';
import { ORDER_TOPICS } from './use-orders';

const DEFAULT_FIRST_PAGE_SIZE = 15;
const NEXT_PAGE_SIZE = 30;

interface OrderListOptions {
  sort?: OrderSort;
  firstPageSize?: number;
  /** Loads `counts` together with the first page, so that both show in one frame. */
  includesCounts?: boolean;
}

interface LoadedPage {
  rows: OrderListRow[];
  counts?: OrderCounts;
  /** Identifies the filter and sorting of `rows`, which are the previous ones while the next are loading. */
  resultKey?: string;
}

interface OrderListResult extends LoadedPage {
  isLoading: boolean;
  isError: boolean;
  loadMore: () => void;
  refetch: () => Promise<unknown>;
}

async function loadPage(
  queries: Queries,
  filter: OrderFilter,
  { sort, includesCounts }: OrderListOptions,
  range: { offset: number; limit: number },
): Promise<LoadedPage> {
  const page = { sort, ...range };
  const resultKey = JSON.stringify([filter, sort]);
  if (includesCounts && range.offset === 0)
    return { resultKey, ...(await queries.searchOrders(filter, page)) };
  return { resultKey, rows: await queries.listOrderRows(filter, page) };
}

export function useOrderList(
  filter: OrderFilter,
  { sort, firstPageSize = DEFAULT_FIRST_PAGE_SIZE, includesCounts }: OrderListOptions = {},
): OrderListResult {
  const { createAbortableQueries } = useServices();
  const isTabHidden = useContext(IsTabHiddenContext);
  const options = { sort, firstPageSize, includesCounts };
  const { data, isLoading, isError, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: buildQueryKey(ORDER_TOPICS, [ORDER_LIST_QUERY_NAME, filter, options]),
    queryFn: ({ pageParam, signal }) => loadPage(createAbortableQueries(signal), filter, options, pageParam),
    enabled: !isTabHidden,
    initialPageParam: { offset: 0, limit: firstPageSize },
    getNextPageParam: (lastPage, _pages, { offset, limit }) =>
      lastPage.rows.length === limit ? { offset: offset + limit, limit: NEXT_PAGE_SIZE } : undefined,
    placeholderData: keepPreviousData,
  });
  const rows = useMemo(() => data?.pages.flatMap((page) => page.rows) ?? [], [data]);
  const pageCount = data?.pages.length ?? 0;
  const loadMore = useCallback(async () => {
    // A refresh of the loaded pages takes precedence over the next page, which is then requested again.
    let result;
    do result = await fetchNextPage({ cancelRefetch: false });
    while (result.isSuccess && result.hasNextPage && result.data.pages.length === pageCount);
  }, [fetchNextPage, pageCount]);
  return { ...data?.pages[0], rows, isLoading, isError, loadMore, refetch };
}
