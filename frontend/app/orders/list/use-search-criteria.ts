import { startTransition, useRef, useState, type Dispatch, type SetStateAction } from 'react';
import type { FilterSelection } from './filter-selection';

export interface SearchCriteria {
  search: string;
  selection: FilterSelection;
}

interface SearchCriteriaState extends SearchCriteria {
  setSearch: (search: string) => void;
  setSelection: Dispatch<SetStateAction<FilterSelection>>;
}

/** Calls `startLoading` before it renders new criteria, so that the database works during that render. */
export function useSearchCriteria(startLoading: (criteria: SearchCriteria) => void): SearchCriteriaState {
  const [criteria, setCriteria] = useState<SearchCriteria>({ search: '', selection: {} });
  // Includes the changes whose transition has not rendered yet.
  const latestCriteria = useRef(criteria);

  function updateCriteria(change: Partial<SearchCriteria>): void {
    const nextCriteria = { ...latestCriteria.current, ...change };
    latestCriteria.current = nextCriteria;
    startLoading(nextCriteria);
    startTransition(() => setCriteria(nextCriteria));
  }

  return {
    ...criteria,
    setSearch: (search) => updateCriteria({ search }),
    setSelection: (action) =>
      updateCriteria({
        selection: typeof action === 'function' ? action(latestCriteria.current.selection) : action,
      }),
  };
}
