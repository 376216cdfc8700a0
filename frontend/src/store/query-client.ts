import { notifyManager, QueryClient, type Query, type QueryKey } from '@tanstack/react-query';
import type { ChangeTopic } from '../db/sql-session';
import type { Unsubscribe } from '../device/service-adapters';
import type { Services } from '../services/create-services';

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

/** The database runs queries in sequence, so those with `meta.isHighPriority` are started first. */
function invalidateTopics(queryClient: QueryClient, changedTopics: ReadonlySet<ChangeTopic>): void {
  const isStale = ({ queryKey: [topics] }: Query): boolean =>
    Array.isArray(topics) && topics.some((topic) => changedTopics.has(topic));
  void queryClient.invalidateQueries({
    predicate: (query) => isStale(query) && Boolean(query.meta?.isHighPriority),
  });
  void queryClient.invalidateQueries({ predicate: (query) => isStale(query) && !query.meta?.isHighPriority });
}

export function subscribeQueryClient(queryClient: QueryClient, services: Services): Unsubscribe {
  const unsubscribeFromDatabase = services.subscribeToChanges((topics) =>
    invalidateTopics(queryClient, topics),
  );
  const unsubscribeFromSession = services.session.store.subscribe(({ status }) => {
    if (status === 'signedOut') queryClient.clear();
  });
  return () => {
    unsubscribeFromDatabase();
    unsubscribeFromSession();
  };
}
