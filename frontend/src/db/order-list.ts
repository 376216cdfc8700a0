import type { Order, OrderAction, OrderStatus, SyncState, Unit } from '@stammweg/domain';
import { buildMasterSubquery } from './master-records';
import { VISIBLE_AGGREGATE } from './order-aggregates';
import { buildOrderByClause, buildOrderCondition, type OrderFilter, type OrderSort } from './order-filter';
import { NO_LIMIT, type SqlSession } from './sql-session';

interface OrderDisplayColumns {
  locationName: string;
  destinationName: string | null;
  haulierName: string | null;
  foresterName: string | null;
  organisationName: string;
  articleName: string;
  woodType: string;
  /** The articles of further lines and piles. */
  otherArticleCount: number;
  hauledQuantity: number;
  /** The newest timeline entry, which tells why a request is a draft again. */
  lastAction: OrderAction | null;
  syncState: SyncState;
}

export interface OrderListRow extends Order, OrderDisplayColumns {
  isUnread: boolean;
  /** An unsent draft is deleted rather than cancelled. A part of a split goes only with its parent. */
  isDeletable: boolean;
}

export interface OrderPage {
  sort?: OrderSort;
  limit?: number;
  offset?: number;
}

const NEWEST_FIRST: OrderSort = { column: 'createdAt', direction: 'desc' };

export async function listOrderRows(
  sql: SqlSession,
  filter: OrderFilter,
  { sort = NEWEST_FIRST, limit = NO_LIMIT, offset = 0 }: OrderPage = {},
): Promise<OrderListRow[]> {
  const condition = buildOrderCondition(filter);
  const orderBy = buildOrderByClause(sort);
  // Without `limit` and `offset`, SQLite should choose its index for the condition instead of for the sorting.
  const pageOrder = limit === NO_LIMIT && offset === 0 ? '' : `ORDER BY ${orderBy}`;
  // The inner query pages on the narrow rows, so aggregates and names are read for one page only.
  const rows = await sql.selectRows<OrderDisplayColumns & { orderJson: string; isUnread: number }>(
    `SELECT ${VISIBLE_AGGREGATE} -> '$.order' AS orderJson,
       ${VISIBLE_AGGREGATE} ->> '$.events[#-1].action' AS lastAction,
       coalesce(${buildMasterSubquery('location', 'r.location_id')}, '') AS locationName,
       ${buildMasterSubquery('location', 'r.destination_id')} AS destinationName,
       ${buildMasterSubquery('haulier', 'r.haulier_id')} AS haulierName,
       coalesce(
         ${buildMasterSubquery('forester', 'r.forester_id')},
         ${buildMasterSubquery('person', 'r.forester_id')}) AS foresterName,
       coalesce(${buildMasterSubquery('organisation', `${VISIBLE_AGGREGATE} ->> '$.order.orgId'`)}, '') AS organisationName,
       coalesce(${buildMasterSubquery('article', 'r.article_code')}, r.article_code) AS articleName,
       coalesce(${buildMasterSubquery('article', 'r.article_code', "confirmed_data ->> 'woodType'")}, '') AS woodType,
       coalesce(json_array_length(r.other_article_codes), 0) AS otherArticleCount,
       r.hauled_quantity AS hauledQuantity, r.sync_state AS syncState, r.is_unread AS isUnread
     FROM order_rows r
     WHERE r.rowid IN (SELECT r.rowid FROM order_rows r WHERE ${condition.text} ${pageOrder} LIMIT ? OFFSET ?)
     ORDER BY ${orderBy}`,
    [...condition.parameters, limit, offset],
  );
  return rows.map(({ orderJson, isUnread, ...columns }) => {
    const order = JSON.parse(orderJson) as Order;
    const isDeletable = columns.syncState === 'local' && order.parentOrderId === null;
    return { ...order, ...columns, isUnread: isUnread === 1, isDeletable };
  });
}

export async function findOrderRow(sql: SqlSession, orderId: string | null): Promise<OrderListRow | null> {
  if (orderId === null) return null;
  const [row] = await listOrderRows(sql, { ids: [orderId] });
  return row ?? null;
}

export async function countOrders(sql: SqlSession, filter: OrderFilter): Promise<number> {
  const { text, parameters } = buildOrderCondition(filter);
  const [orderCount = 0] = await sql.selectValues<number>(
    `SELECT count(*) FROM order_rows r WHERE ${text}`,
    parameters,
  );
  return orderCount;
}

export async function countOrdersByColumn(
  sql: SqlSession,
  column: 'haulier_id' | 'location_id' | 'status' | 'type' | 'article_code',
  filter: OrderFilter,
): Promise<Record<string, number>> {
  const { text, parameters } = buildOrderCondition(filter);
  // A unary plus makes SQLite choose its index for the condition instead of for the grouping.
  const groupKey = parameters.length > 0 ? `+${column}` : column;
  const rows = await sql.selectRows<{ id: string; orderCount: number }>(
    `SELECT ${column} AS id, count(*) AS orderCount FROM order_rows r
     WHERE ${column} IS NOT NULL AND ${text} GROUP BY ${groupKey}`,
    parameters,
  );
  return Object.fromEntries(rows.map(({ id, orderCount }) => [id, orderCount]));
}

/** An order counts for each article among its lines and piles. */
async function countOrdersByArticle(sql: SqlSession, filter: OrderFilter): Promise<Record<string, number>> {
  const counts = await countOrdersByColumn(sql, 'article_code', filter);
  const { text, parameters } = buildOrderCondition(filter);
  const rows = await sql.selectRows<{ code: string; orderCount: number }>(
    `SELECT article.value AS code, count(*) AS orderCount
     FROM order_rows r, json_each(r.other_article_codes) article
     WHERE r.other_article_codes IS NOT NULL AND ${text} GROUP BY code`,
    parameters,
  );
  for (const { code, orderCount } of rows) counts[code] = (counts[code] ?? 0) + orderCount;
  return counts;
}

/** Counts by stored status, which an index covers, and then moves the few open split parents to `split`. */
async function countOrdersByDisplayStatus(
  sql: SqlSession,
  filter: OrderFilter,
): Promise<Record<string, number>> {
  const counts = await countOrdersByColumn(sql, 'status', { ...filter, displayStatuses: [] });
  const splitCounts = await countOrdersByColumn(sql, 'status', { ...filter, displayStatuses: ['split'] });
  for (const [status, splitCount] of Object.entries(splitCounts)) {
    counts[status] = (counts[status] ?? 0) - splitCount;
    counts.split = (counts.split ?? 0) + splitCount;
  }
  return Object.fromEntries(Object.entries(counts).filter(([, orderCount]) => orderCount > 0));
}

export type OrderFacet = 'displayStatus' | 'type' | 'article';

/** The `displayStatus` facet ignores `filter.displayStatuses`. */
export function countOrdersByFacet(
  sql: SqlSession,
  facet: OrderFacet,
  filter: OrderFilter,
): Promise<Record<string, number>> {
  if (facet === 'displayStatus') return countOrdersByDisplayStatus(sql, filter);
  return facet === 'article' ? countOrdersByArticle(sql, filter) : countOrdersByColumn(sql, facet, filter);
}

export interface OrderTotal {
  status: OrderStatus;
  unit: Unit;
  orderCount: number;
  quantity: number;
  hauledQuantity: number;
}

export function listOrderTotals(sql: SqlSession, filter: OrderFilter): Promise<OrderTotal[]> {
  const { text, parameters } = buildOrderCondition({ ...filter, excludeContainers: true });
  return sql.selectRows(
    `SELECT status, unit, count(*) AS orderCount,
       round(sum(quantity), 2) AS quantity, round(sum(hauled_quantity), 2) AS hauledQuantity
     FROM order_rows r WHERE ${text} GROUP BY status, unit`,
    parameters,
  );
}

export interface TransportSuggestion {
  destinationId: string | null;
  haulierId: string | null;
}

/** Returns the active destination and haulier that the organisation last used for `articleCode`. */
export async function findTransportSuggestion(
  sql: SqlSession,
  articleCode: string,
): Promise<TransportSuggestion> {
  async function findLastUsedId(kind: 'location' | 'haulier', column: string): Promise<string | null> {
    const [id] = await sql.selectValues<string>(
      `SELECT ${column} FROM order_rows r INDEXED BY order_rows_by_creation
       WHERE is_own AND article_code = ? AND ${buildMasterSubquery(kind, column, "confirmed_data ->> 'active'")}
       ORDER BY created_at DESC LIMIT 1`,
      [articleCode],
    );
    return id ?? null;
  }
  return {
    destinationId: await findLastUsedId('location', 'r.destination_id'),
    haulierId: await findLastUsedId('haulier', 'r.haulier_id'),
  };
}
