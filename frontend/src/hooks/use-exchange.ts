import type { Posting } from '@stammweg/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import type { CachedExchange, ExchangeService } from '../services/exchange-service';
import { useServices } from '../store/services-context';
import { useDatabaseQuery } from './use-database-query';

export interface ListedPosting extends Posting {
  /** It has left the exchange since it was first listed. */
  isGone: boolean;
}

interface ExchangeResult extends ExchangeService, Pick<CachedExchange, 'checkedAt'> {
  postings: ListedPosting[];
  isLoading: boolean;
}

/** Keeps every listed posting at its index, and appends the new ones. */
function mergePostings(
  listedPostings: readonly ListedPosting[],
  openPostings: readonly Posting[],
): ListedPosting[] {
  const postings = new Map(listedPostings.map((posting) => [posting.id, { ...posting, isGone: true }]));
  for (const posting of openPostings) postings.set(posting.id, { ...posting, isGone: false });
  return [...postings.values()];
}

/** A posting stays listed until `refreshPostings` or unmount, so that the list never shifts under a finger. */
export function useExchange(): ExchangeResult {
  const { exchange, queries } = useServices();
  const { data, isLoading, refetch } = useDatabaseQuery(
    ['exchange'],
    ['exchange'],
    queries.readCachedExchange,
  );
  const [postings, setPostings] = useState<ListedPosting[]>([]);
  const [mergedPostings, setMergedPostings] = useState<Posting[]>();
  if (data && data.postings !== mergedPostings) {
    setMergedPostings(data.postings);
    setPostings(mergePostings(postings, data.postings));
  }

  const refreshPostings = useCallback(async () => {
    const result = await exchange.refreshPostings();
    const refreshed = await refetch();
    setPostings(mergePostings([], refreshed.data?.postings ?? []));
    return result;
  }, [exchange, refetch]);

  return {
    postings,
    checkedAt: data?.checkedAt ?? null,
    isLoading,
    refreshPostings,
    acceptPosting: exchange.acceptPosting,
  };
}

export function usePostingCount(): UseQueryResult<number> {
  const { queries } = useServices();
  return useDatabaseQuery(
    ['exchange'],
    ['postingCount'],
    async () => (await queries.readCachedExchange()).postings.length,
  );
}
