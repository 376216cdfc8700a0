import type { OrderFilter, OrderSort } from '../db/order-filter';
import type { OrderListRow } from '../db/order-list';
import type { OrderCounts } from '../db/order-search';
import type { OrderSummary } from '../db/order-summaries';
import { usePagedRows, usePrefetchRows, type PagedRows, type PageSource } from './use-paged-rows';

export function useOrderList(
  filter: OrderFilter,
  { sort, firstPageSize }: { sort?: OrderSort; firstPageSize?: number } = {},
): PagedRows<{ rows: OrderListRow[] }> {
  return usePagedRows({
    key: ['rows', filter, sort],
    firstPageSize,
    loadPage: async (queries, range) => ({ rows: await queries.listOrderRows(filter, { sort, ...range }) }),
  });
}

interface SearchPage {
  rows: OrderSummary[];
  /** Loaded together with the first page, so that both show in one frame. */
  counts?: OrderCounts;
  /** Identifies the filter and sorting of the first page. */
  resultKey?: string;
}

function createSearchSource(filter: OrderFilter, sort: OrderSort | undefined): PageSource<SearchPage> {
  const key = ['search', filter, sort];
  return {
    key,
    async loadPage(queries, range) {
      const page = { sort, ...range };
      if (range.offset > 0) return { rows: await queries.listOrderSummaries(filter, page) };
      return { resultKey: JSON.stringify(key), ...(await queries.searchOrders(filter, page)) };
    },
  };
}

export function useOrderSearch(filter: OrderFilter, sort: OrderSort | undefined): PagedRows<SearchPage> {
  return usePagedRows(createSearchSource(filter, sort));
}

export function usePrefetchOrderSearch(): (filter: OrderFilter, sort: OrderSort | undefined) => void {
  const prefetchRows = usePrefetchRows();
  return (filter, sort) => prefetchRows(createSearchSource(filter, sort));
}
