import { useOrderFacetCounts } from '../../../src/hooks/use-orders';
import { applySelection, type FilterControlProps } from './filter-selection';

interface StatusCounts {
  /** Ignores the selected statuses. A status without orders has no entry. */
  countsByStatus: Record<string, number>;
  /** The number of listed orders. Undefined while loading. */
  matchCount: number | undefined;
}

/** The chips and the list's total share one query, because a search has to read every order. */
export function useStatusCounts({
  baseFilter,
  selection,
}: Pick<FilterControlProps, 'baseFilter' | 'selection'>): StatusCounts {
  const { displayStatuses, ...otherFilters } = selection;
  const { data: countsByStatus } = useOrderFacetCounts(
    'displayStatus',
    applySelection(baseFilter, otherFilters),
  );
  if (!countsByStatus) return { countsByStatus: {}, matchCount: undefined };
  const listedStatuses: readonly string[] = displayStatuses ?? Object.keys(countsByStatus);
  const matchCount = listedStatuses.reduce((sum, status) => sum + (countsByStatus[status] ?? 0), 0);
  return { countsByStatus, matchCount };
}
