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
      limit: sectionNames.includes(name) ? PREVIEW_ROW_COUNT : 0,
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
  const sections = selectLists(sectionNames).filter(({ count }) => count > 0);
  return { content: { tileGroups, sections }, error, refetch };
}
