import { buildCountQuery, buildGroupCountQuery } from './order-counts';
import { buildOrderCondition, type OrderFilter } from './order-filter';
import { buildRowQuery, type OrderListRow, type OrderPage } from './order-list';
import type { SqlSession } from './sql-session';

/** With more matches than this, a scan fills a page early, and looking them up would save nothing. */
const MAX_RESOLVED_MATCH_COUNT = 1_000;

export interface OrderCounts {
  /** Ignores `filter.displayStatuses`. A status without orders has no entry. */
  countsByStatus: Record<string, number>;
  matchCount: number;
  unreadCount: number;
}

/** Replaces the search text with its matches, so that the queries that follow need not each read every order. */
async function resolveSearch(sql: SqlSession, filter: OrderFilter): Promise<OrderFilter> {
  const { search, ...otherFilters } = filter;
  if (!search) return filter;
  const { text, parameters } = buildOrderCondition({ search });
  const [rowIds = []] = await sql.selectJson<number[]>(
    `SELECT json_group_array(row_id) FROM (SELECT r.rowid AS row_id FROM order_rows r WHERE ${text} LIMIT ?)`,
    [...parameters, MAX_RESOLVED_MATCH_COUNT + 1],
  );
  return rowIds.length > MAX_RESOLVED_MATCH_COUNT ? filter : { ...otherFilters, rowIds };
}

/** Orders are counted by stored status, which an index covers. The few open split parents then move to `split`. */
function applySplitCounts(
  storedCounts: Record<string, number>,
  splitCounts: Record<string, number>,
): Record<string, number> {
  const counts = { ...storedCounts };
  for (const [status, splitCount] of Object.entries(splitCounts)) {
    counts[status] = (counts[status] ?? 0) - splitCount;
    counts.split = (counts.split ?? 0) + splitCount;
  }
  return Object.fromEntries(Object.entries(counts).filter(([, orderCount]) => orderCount > 0));
}

/** Returns a page of the orders that match `filter`, and the counts of all of them. */
export async function searchOrders(
  sql: SqlSession,
  filter: OrderFilter,
  page: OrderPage,
): Promise<{ rows: OrderListRow[]; counts: OrderCounts }> {
  const resolvedFilter = await resolveSearch(sql, filter);
  const [rows, storedCounts, splitCounts, unreadCount] = await sql.selectAll(
    buildRowQuery(resolvedFilter, page),
    buildGroupCountQuery('status', { ...resolvedFilter, displayStatuses: [] }),
    buildGroupCountQuery('status', { ...resolvedFilter, displayStatuses: ['split'] }),
    buildCountQuery({ ...resolvedFilter, isUnread: true }),
  );
  const countsByStatus = applySplitCounts(storedCounts, splitCounts);
  const listedStatuses = filter.displayStatuses?.length
    ? filter.displayStatuses
    : Object.keys(countsByStatus);
  const matchCount = listedStatuses.reduce((sum, status) => sum + (countsByStatus[status] ?? 0), 0);
  return { rows, counts: { countsByStatus, matchCount, unreadCount } };
}
