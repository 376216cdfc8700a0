import { QueryClient, type QueryKey } from '@tanstack/react-query';
import type { ChangeTopic } from '../db/sql-session';
import type { Unsubscribe } from '../device/service-adapters';
import type { Services } from '../services/create-services';

/** A key starts with the topics whose changes make the query stale. */
export function buildQueryKey(topics: readonly ChangeTopic[], key: QueryKey): QueryKey {
  return [topics, ...key];
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // SQLite is the cache. An unobserved result is dropped, so a form never starts from outdated data.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function subscribeQueryClient(queryClient: QueryClient, services: Services): Unsubscribe {
  const unsubscribeFromDatabase = services.subscribeToChanges((changedTopics) => {
    void queryClient.invalidateQueries({
      predicate: ({ queryKey: [topics] }) =>
        Array.isArray(topics) && topics.some((topic) => changedTopics.has(topic)),
    });
  });
  const unsubscribeFromSession = services.session.store.subscribe(({ status }) => {
    if (status === 'signedOut') queryClient.clear();
  });
  return () => {
    unsubscribeFromDatabase();
    unsubscribeFromSession();
  };
}
