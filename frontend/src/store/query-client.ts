import {
  notifyManager,
  QueryClient,
  type InfiniteData,
  type Query,
  type QueryKey,
} from '@tanstack/react-query';
import type { OrderListRow } from '../db/order-list';
import type { ChangeTopic } from '../db/sql-session';
import type { Unsubscribe } from '../device/service-adapters';
import type { Services } from '../services/create-services';

export const ORDER_LIST_QUERY_NAME = 'orderList';

/** A key starts with the topics whose changes make the query stale. */
export function buildQueryKey(topics: readonly ChangeTopic[], key: QueryKey): QueryKey {
  return [topics, ...key];
}

export function createQueryClient(): QueryClient {
  // The default is a timer, which on a phone waits for the next frame.
  notifyManager.setScheduler(queueMicrotask);
  return new QueryClient({
    defaultOptions: {
      // SQLite is the cache. An unobserved result is dropped, so a form never starts from outdated data.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

function isOrderList({ queryKey: [, name] }: Query): boolean {
  return name === ORDER_LIST_QUERY_NAME;
}

/** The database runs queries in sequence, so the order lists are started first. */
function invalidateTopics(queryClient: QueryClient, changedTopics: ReadonlySet<ChangeTopic>): void {
  const isStale = ({ queryKey: [topics] }: Query): boolean =>
    Array.isArray(topics) && topics.some((topic) => changedTopics.has(topic));
  void queryClient.invalidateQueries({ predicate: (query) => isStale(query) && isOrderList(query) });
  void queryClient.invalidateQueries({ predicate: (query) => isStale(query) && !isOrderList(query) });
}

/** Shows `savedRows` while the lists are loading again, so a form that closes does not reveal the old values. */
function replaceListRows(queryClient: QueryClient, savedRows: readonly OrderListRow[]): void {
  const replaceRow = (row: OrderListRow): OrderListRow => savedRows.find(({ id }) => id === row.id) ?? row;
  queryClient.setQueriesData<InfiniteData<{ rows: OrderListRow[] }>>(
    // Setting data marks a query as fresh, so the list of a hidden tab would never load again.
    { predicate: isOrderList, type: 'active' },
    (data) =>
      data && { ...data, pages: data.pages.map((page) => ({ ...page, rows: page.rows.map(replaceRow) })) },
  );
}

export function subscribeQueryClient(queryClient: QueryClient, services: Services): Unsubscribe {
  const unsubscribeFromDatabase = services.subscribeToChanges((topics) =>
    invalidateTopics(queryClient, topics),
  );
  const unsubscribeFromSavedRows = services.savedRows.subscribe(({ rows }) =>
    replaceListRows(queryClient, rows),
  );
  const unsubscribeFromSession = services.session.store.subscribe(({ status }) => {
    if (status === 'signedOut') queryClient.clear();
  });
  return () => {
    unsubscribeFromDatabase();
    unsubscribeFromSavedRows();
    unsubscribeFromSession();
  };
}
