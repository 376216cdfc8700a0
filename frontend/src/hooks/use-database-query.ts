import { keepPreviousData, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import type { ChangeTopic } from '../db/sql-session';
import { buildQueryKey } from '../store/query-client';

export interface DatabaseQueryOptions {
  /** Shows the previous key's data until the new key's has loaded. Right for a filter, wrong for a form's record. */
  keepPrevious?: boolean;
}

/** Runs `loadData`, and runs it again after each transaction that changed one of `topics`. */
export function useDatabaseQuery<Data>(
  topics: readonly ChangeTopic[],
  key: QueryKey,
  loadData: () => Promise<Data>,
  { keepPrevious = false }: DatabaseQueryOptions = {},
): UseQueryResult<Data> {
  return useQuery({
    queryKey: buildQueryKey(topics, key),
    queryFn: () => loadData(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}
