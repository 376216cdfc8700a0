import type { Dispatch, SetStateAction } from 'react';
import type { OrderFilter } from '../../../src/db/order-filter';
import type { OrderCounts } from '../../../src/db/order-search';

/** The filters that the user has set. A filter that is not set is undefined. */
export type FilterSelection = Pick<
  OrderFilter,
  'displayStatuses' | 'type' | 'articleCode' | 'dateFrom' | 'dateTo' | 'isUnread'
>;

export interface FilterControlProps {
  /** The search, and the filter that the list was opened with. */
  baseFilter: OrderFilter;
  selection: FilterSelection;
  /** Undefined until the list has loaded. */
  counts: OrderCounts | undefined;
  onChange: Dispatch<SetStateAction<FilterSelection>>;
}

function listActiveEntries(selection: FilterSelection): [string, unknown][] {
  return Object.entries(selection).filter(([, value]) => value !== undefined);
}

export function countActiveFilters(selection: FilterSelection): number {
  return listActiveEntries(selection).length;
}

export function applySelection(baseFilter: OrderFilter, selection: FilterSelection): OrderFilter {
  return { ...baseFilter, ...Object.fromEntries(listActiveEntries(selection)) };
}
