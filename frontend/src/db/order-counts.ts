import { ORDER_STATUSES, type OrderStatus, type Unit } from '@stammweg/domain';
import { buildOrderCondition, type OrderFilter } from './order-filter';
import { ALWAYS_TRUE } from './sql-condition';
import { IN_LIST, type JsonQuery, type SqlSession } from './sql-session';

export function buildCountQuery(filter: OrderFilter): JsonQuery<number> {
  const { text, parameters } = buildOrderCondition(filter);
  // SQLite would prefer the index of a status, and then read every closed order.
  const index = filter.isUnread ? 'INDEXED BY order_rows_unread' : '';
  return { text: `SELECT count(*) FROM order_rows r ${index} WHERE ${text}`, parameters, decode: Number };
}

export async function countOrders(sql: SqlSession, filter: OrderFilter): Promise<number> {
  const [orderCount] = await sql.selectAll([buildCountQuery(filter)]);
  return orderCount;
}

type GroupColumn = 'haulier_id' | 'location_id' | 'status' | 'type' | 'article_code';

function buildGroupCountQuery(column: GroupColumn, filter: OrderFilter): JsonQuery<Record<string, number>> {
  const { text, parameters } = buildOrderCondition(filter);
  // A unary plus makes SQLite choose its index for the condition instead of for the grouping.
  const groupKey = parameters.length > 0 ? `+${column}` : column;
  return {
    text: `SELECT json_group_object(id, orderCount) FROM (
      SELECT ${column} AS id, count(*) AS orderCount FROM order_rows r
      WHERE ${column} IS NOT NULL AND ${text} GROUP BY ${groupKey})`,
    parameters,
    decode: JSON.parse,
  };
}

/** Nearly all orders are closed. SQLite counts a whole table without reading its rows, so they are the remainder. */
const UNFILTERED_STATUS_COUNT_QUERY: JsonQuery<Record<string, number>> = {
  text: `SELECT json_set(
      json_group_object(status, orderCount),
      '$.closed', (SELECT count(*) FROM order_rows) - coalesce(sum(orderCount), 0))
    FROM (SELECT status, count(*) AS orderCount FROM order_rows WHERE status ${IN_LIST} GROUP BY status)`,
  parameters: [ORDER_STATUSES.filter((status) => status !== 'closed')],
  decode: JSON.parse,
};

export function buildStatusCountQuery(filter: OrderFilter): JsonQuery<Record<string, number>> {
  const isUnfiltered = buildOrderCondition(filter).text === ALWAYS_TRUE;
  return isUnfiltered ? UNFILTERED_STATUS_COUNT_QUERY : buildGroupCountQuery('status', filter);
}

export async function countOrdersByColumn(
  sql: SqlSession,
  column: GroupColumn,
  filter: OrderFilter,
): Promise<Record<string, number>> {
  const [counts] = await sql.selectAll([buildGroupCountQuery(column, filter)]);
  return counts;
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

export type OrderFacet = 'type' | 'article';

export function countOrdersByFacet(
  sql: SqlSession,
  facet: OrderFacet,
  filter: OrderFilter,
): Promise<Record<string, number>> {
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
