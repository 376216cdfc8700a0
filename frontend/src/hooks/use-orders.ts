import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useContext } from 'react';
import type { OrderFacet, OrderTotal } from '../db/order-counts';
import type { OrderFilter, OrderPage, OrderSort } from '../db/order-filter';
import type { OrderListRow } from '../db/order-list';
import type { PileFilter, PileTotal, ReadyPile } from '../db/pile-rows';
import type { ChangeTopic } from '../db/sql-session';
import type { TransportSuggestion } from '../db/transport-suggestion';
import type { OrderDetail } from '../services/order-detail';
import type { Queries } from '../services/queries';
import { buildQueryKey } from '../store/query-client';
import { useServices } from '../store/services-context';
import { IsTabHiddenContext } from '../store/tab-visibility-context';
import { useDatabaseQuery, type DatabaseQueryOptions } from './use-database-query';

/** Rows show, and searches match, the names of master records. */
export const ORDER_TOPICS: readonly ChangeTopic[] = ['orders', 'master'];

/** The query for a filter that has changed meanwhile is aborted, so fast typing builds no backlog. */
function useFilteredQuery<Data>(
  name: string,
  filter: object,
  loadData: (queries: Queries) => Promise<Data>,
): UseQueryResult<Data> {
  const { createAbortableQueries } = useServices();
  const isTabHidden = useContext(IsTabHiddenContext);
  return useQuery({
    queryKey: buildQueryKey(ORDER_TOPICS, [name, filter]),
    queryFn: ({ signal }) => loadData(createAbortableQueries(signal)),
    enabled: !isTabHidden,
    placeholderData: keepPreviousData,
  });
}

/** Loads every match at once, so `filter` must bound the result, for example by `ids` or dates. */
export function useOrderRows(filter: OrderFilter, sort?: OrderSort): UseQueryResult<OrderListRow[]> {
  return useFilteredQuery('orderRows', { filter, sort }, (queries) =>
    queries.listOrderRows(filter, { sort }),
  );
}

/** As `useOrderRows`, for an event handler. */
export function useLoadOrderRows(): (filter: OrderFilter, page?: OrderPage) => Promise<OrderListRow[]> {
  return useServices().queries.listOrderRows;
}

export interface OrderPreview {
  orderCount: number;
  rows: OrderListRow[];
}

/** Adds the number of matches and the first `limit` rows to each of `requests`. */
export function useOrderPreviews<Request extends OrderPage & { filter: OrderFilter }>(
  requests: readonly Request[],
): UseQueryResult<(Request & OrderPreview)[]> {
  async function loadPreview(queries: Queries, request: Request): Promise<Request & OrderPreview> {
    const orderCount = await queries.countOrders(request.filter);
    const needsRows = orderCount > 0 && request.limit !== 0;
    return {
      ...request,
      orderCount,
      rows: needsRows ? await queries.listOrderRows(request.filter, request) : [],
    };
  }

  return useFilteredQuery('orderPreviews', requests, (queries) =>
    Promise.all(requests.map((request) => loadPreview(queries, request))),
  );
}

export function useOrderCount(filter: OrderFilter): UseQueryResult<number> {
  return useFilteredQuery('orderCount', filter, (queries) => queries.countOrders(filter));
}

export function useOrderTotals(filter: OrderFilter): UseQueryResult<OrderTotal[]> {
  return useFilteredQuery('orderTotals', filter, (queries) => queries.listOrderTotals(filter));
}

export function useOrderCountsByLocation(filter: OrderFilter): UseQueryResult<Record<string, number>> {
  return useFilteredQuery('orderCountsByLocation', filter, (queries) =>
    queries.countOrdersByLocation(filter),
  );
}

/** By type or article code. A value without orders has no entry. */
export function useOrderFacetCounts(
  facet: OrderFacet,
  filter: OrderFilter,
): UseQueryResult<Record<string, number>> {
  return useFilteredQuery('orderFacetCounts', { facet, filter }, (queries) =>
    queries.countOrdersByFacet(facet, filter),
  );
}

export function useReadyTimber(filter: PileFilter = {}): UseQueryResult<ReadyPile[]> {
  return useFilteredQuery('readyTimber', filter, (queries) => queries.listReadyPiles(filter));
}

export function useReadyTimberTotals(filter: PileFilter = {}): UseQueryResult<PileTotal[]> {
  return useFilteredQuery('readyTimberTotals', filter, (queries) => queries.listPileTotals(filter));
}

/** By haulier id. */
export function useOpenJobCounts(): UseQueryResult<Record<string, number>> {
  return useDatabaseQuery(['orders'], ['openJobCounts'], useServices().queries.countOpenJobs);
}

/** The data is null without an `orderId`, and if the order is not, or no longer, on the device. */
export function useOrderDetail(
  orderId: string | undefined,
  options?: DatabaseQueryOptions,
): UseQueryResult<OrderDetail | null> {
  const { queries } = useServices();
  const loadDetail = async (): Promise<OrderDetail | null> =>
    orderId === undefined ? null : queries.loadOrderDetail(orderId);
  return useDatabaseQuery(ORDER_TOPICS, ['orderDetail', orderId], loadDetail, options);
}

export function useTransportSuggestion(articleCode: string | undefined): UseQueryResult<TransportSuggestion> {
  const { queries } = useServices();
  return useDatabaseQuery(ORDER_TOPICS, ['transportSuggestion', articleCode], async () =>
    articleCode ? queries.findTransportSuggestion(articleCode) : { destinationId: null, haulierId: null },
  );
}
