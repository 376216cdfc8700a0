import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';
import { useCallback, useContext, useMemo } from 'react';
import type { Services } from '../services/create-services';
import type { Queries } from '../services/queries';
import { buildQueryKey, ORDER_LIST_QUERY_NAME } from '../store/query-client';
import { useServices } from '../store/services-context';
import { IsTabHiddenContext } from '../store/tab-visibility-context';
import { ORDER_TOPICS } from './use-orders';

const DEFAULT_FIRST_PAGE_SIZE = 15;
const NEXT_PAGE_SIZE = 30;

interface RowRange {
  offset: number;
  limit: number;
}

interface RowPage {
  rows: unknown[];
}

export interface PageSource<Page extends RowPage> {
  key: QueryKey;
  firstPageSize?: number;
  loadPage: (queries: Queries, range: RowRange) => Promise<Page>;
}

export interface PagedRows<Page extends RowPage> {
  /** Of all loaded pages. They are those of the previous key while the next are loading. */
  rows: Page['rows'];
  firstPage: Page | undefined;
  isLoading: boolean;
  isError: boolean;
  loadMore: () => void;
  refetch: () => Promise<unknown>;
}

function buildQueryOptions<Page extends RowPage>(
  { createAbortableQueries }: Services,
  { key, firstPageSize = DEFAULT_FIRST_PAGE_SIZE, loadPage }: PageSource<Page>,
): UseInfiniteQueryOptions<Page, Error, InfiniteData<Page>, QueryKey, RowRange> {
  return {
    queryKey: buildQueryKey(ORDER_TOPICS, [ORDER_LIST_QUERY_NAME, key, firstPageSize]),
    queryFn: ({ pageParam, signal }) => loadPage(createAbortableQueries(signal), pageParam),
    initialPageParam: { offset: 0, limit: firstPageSize },
    getNextPageParam: (lastPage, _pages, { offset, limit }) =>
      lastPage.rows.length === limit ? { offset: offset + limit, limit: NEXT_PAGE_SIZE } : undefined,
  };
}

export function usePagedRows<Page extends RowPage>(source: PageSource<Page>): PagedRows<Page> {
  const isTabHidden = useContext(IsTabHiddenContext);
  const { data, isLoading, isError, fetchNextPage, refetch } = useInfiniteQuery({
    ...buildQueryOptions(useServices(), source),
    enabled: !isTabHidden,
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

/** Returns a function that starts loading the first page for the next render of `usePagedRows`. */
export function usePrefetchRows(): (source: PageSource<RowPage>) => void {
  const services = useServices();
  const queryClient = useQueryClient();
  return (source) => void queryClient.prefetchInfiniteQuery(buildQueryOptions(services, source));
}
