import { countOrders, countOrdersByDisplayStatus } from './order-counts';
import { buildOrderCondition, type OrderFilter } from './order-filter';
import { listOrderRows, type OrderListRow, type OrderPage } from './order-list';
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

/** Returns a page of the orders that match `filter`, and the counts of all of them. */
export async function searchOrders(
  sql: SqlSession,
  filter: OrderFilter,
  page: OrderPage,
): Promise<{ rows: OrderListRow[]; counts: OrderCounts }> {
  const resolvedFilter = await resolveSearch(sql, filter);
  const countsByStatus = await countOrdersByDisplayStatus(sql, resolvedFilter);
  const listedStatuses = filter.displayStatuses?.length
    ? filter.displayStatuses
    : Object.keys(countsByStatus);
  const matchCount = listedStatuses.reduce((sum, status) => sum + (countsByStatus[status] ?? 0), 0);
  if (matchCount === 0) return { rows: [], counts: { countsByStatus, matchCount, unreadCount: 0 } };

  const unreadCount = await countOrders(sql, { ...resolvedFilter, isUnread: true });
  const rows = await listOrderRows(sql, resolvedFilter, page);
  return { rows, counts: { countsByStatus, matchCount, unreadCount } };
}
