import { keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useCallback, useContext, useMemo } from 'react';
import type { OrderFilter, OrderSort } from '../db/order-filter';
import type { OrderListRow } from '../db/order-list';
import type { OrderCounts } from '../db/order-search';
import type { OrderSummary } from '../db/order-summaries';
import type { Queries } from '../services/queries';
import { buildQueryKey, ORDER_LIST_QUERY_NAME } from '../store/query-client';
import { useServices } from '../store/services-context';
import { IsTabHiddenContext } from '../store/tab-visibility-context';
import { ORDER_TOPICS } from './use-orders';

const DEFAULT_FIRST_PAGE_SIZE = 15;
const NEXT_PAGE_SIZE = 30;

interface RowPage<Row> {
  rows: Row[];
}

interface PageSource<Page> {
  key: QueryKey;
  firstPageSize?: number;
  loadPage: (queries: Queries, range: { offset: number; limit: number }) => Promise<Page>;
}

interface PagedRows<Row> extends RowPage<Row> {
  isLoading: boolean;
  isError: boolean;
  loadMore: () => void;
  refetch: () => Promise<unknown>;
}

/** Returns the rows of all loaded pages. They are those of the previous `key` while the next are loading. */
function usePagedRows<Row, Page>({
  key,
  firstPageSize = DEFAULT_FIRST_PAGE_SIZE,
  loadPage,
}: PageSource<Page & RowPage<Row>>): PagedRows<Row> & { firstPage: Page | undefined } {
  const { createAbortableQueries } = useServices();
  const isTabHidden = useContext(IsTabHiddenContext);
  const { data, isLoading, isError, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: buildQueryKey(ORDER_TOPICS, [ORDER_LIST_QUERY_NAME, key, firstPageSize]),
    queryFn: ({ pageParam, signal }) => loadPage(createAbortableQueries(signal), pageParam),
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
  return { firstPage: data?.pages[0], rows, isLoading, isError, loadMore, refetch };
}

export function useOrderList(
  filter: OrderFilter,
  { sort, firstPageSize }: { sort?: OrderSort; firstPageSize?: number } = {},
): PagedRows<OrderListRow> {
  return usePagedRows({
    key: ['rows', filter, sort],
    firstPageSize,
    loadPage: async (queries, range) => ({ rows: await queries.listOrderRows(filter, { sort, ...range }) }),
  });
}

interface SearchPage extends RowPage<OrderSummary> {
  /** Loaded together with the first page, so that both show in one frame. */
  counts?: OrderCounts;
  /** Identifies the filter and sorting of `rows`. */
  resultKey?: string;
}

export function useOrderSearch(
  filter: OrderFilter,
  sort: OrderSort | undefined,
): PagedRows<OrderSummary> & SearchPage {
  const key = ['search', filter, sort];
  const { firstPage, ...pagedRows } = usePagedRows<OrderSummary, SearchPage>({
    key,
    async loadPage(queries, range) {
      const page = { sort, ...range };
      if (range.offset > 0) return { rows: await queries.listOrderSummaries(filter, page) };
      return { resultKey: JSON.stringify(key), ...(await queries.searchOrders(filter, page)) };
    },
  });
  return { ...firstPage, ...pagedRows };
}
