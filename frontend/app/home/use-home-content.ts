import type { User } from '@stammweg/domain';
import type { OrderFilter, OrderSort } from '../../src/db/order-filter';
import type { OrderListRow } from '../../src/db/order-list';
import { usePostingCount } from '../../src/hooks/use-exchange';
import { useOrderPreviews, useReadyTimberTotals } from '../../src/hooks/use-orders';
import { EARLIEST_END_FIRST } from '../dispatch/board/queues';
import {
  buildListFilters,
  isOrderList,
  ROLE_CONTENTS,
  type RoleContent,
  type WorkListName,
} from './work-lists';

export const PREVIEW_ROW_COUNT = 3;
const LATEST_CHANGE_FIRST: OrderSort = { column: 'updatedAt', direction: 'desc' };
const LISTS_WITH_RETURNED_ORDERS: readonly WorkListName[] = ['overdue', 'drafts'];

export interface WorkList {
  name: WorkListName;
  count: number;
  /** Set for a list of orders. */
  filter?: OrderFilter;
  rows?: OrderListRow[];
}

export interface HomeContent {
  tileGroups: { role: RoleContent['role']; lists: WorkList[] }[];
  /** The lists that have entries, each once, even if several of the user's roles name it. */
  sections: WorkList[];
}

interface HomeContentResult {
  content: HomeContent | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

function getRowLimit(name: WorkListName): number {
  // The extra rows replace those that `omitReturnedRows` removes.
  return LISTS_WITH_RETURNED_ORDERS.includes(name) ? 2 * PREVIEW_ROW_COUNT : PREVIEW_ROW_COUNT;
}

/** Removes the rows of the `returned` section from the lists that overlap it, and drops a section left empty. */
function omitReturnedRows(sections: readonly WorkList[]): WorkList[] {
  const returnedRows = sections.find(({ name }) => name === 'returned')?.rows ?? [];
  const returnedIds = new Set(returnedRows.map(({ id }) => id));
  return sections.flatMap((section) => {
    if (!LISTS_WITH_RETURNED_ORDERS.includes(section.name)) return [section];
    const rows = (section.rows ?? []).filter(({ id }) => !returnedIds.has(id)).slice(0, PREVIEW_ROW_COUNT);
    return rows.length > 0 ? [{ ...section, rows }] : [];
  });
}

export function useHomeContent({ roles }: User, today: string): HomeContentResult {
  const roleContents = ROLE_CONTENTS.filter(({ role }) => roles.includes(role));
  const sectionNames = [...new Set(roleContents.flatMap(({ sections }) => sections))];
  const listNames = [...new Set([...sectionNames, ...roleContents.flatMap(({ tiles }) => tiles)])];
  const filters = buildListFilters(today);
  const {
    data: previews,
    error,
    refetch,
  } = useOrderPreviews(
    listNames.filter(isOrderList).map((name) => ({
      name,
      filter: filters[name],
      sort: name === 'latestChanges' || name === 'drafts' ? LATEST_CHANGE_FIRST : EARLIEST_END_FIRST,
      limit: sectionNames.includes(name) ? getRowLimit(name) : 0,
    })),
  );
  const { data: pileTotals = [] } = useReadyTimberTotals();
  const { data: postingCount = 0 } = usePostingCount();
  if (!previews) return { content: undefined, error, refetch };

  const lists: WorkList[] = [
    ...previews.map(({ name, filter, rows, orderCount }) => ({ name, filter, rows, count: orderCount })),
    { name: 'readyTimber', count: pileTotals.reduce((sum, { pileCount }) => sum + pileCount, 0) },
    { name: 'postings', count: postingCount },
  ];

  function selectLists(names: readonly WorkListName[]): WorkList[] {
    return names.flatMap((name) => lists.filter((list) => list.name === name));
  }

  const tileGroups = roleContents.map(({ role, tiles }) => ({ role, lists: selectLists(tiles) }));
  const sections = omitReturnedRows(selectLists(sectionNames).filter(({ count }) => count > 0));
  return { content: { tileGroups, sections }, error, refetch };
}
