import type { OrderStatus, Unit } from '@stammweg/domain';
import { buildOrderCondition, type OrderFilter } from './order-filter';
import type { SqlSession } from './sql-session';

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

/**
 * Ignores `filter.displayStatuses`. Counts by stored status, which an index covers, and then moves the few
 * open split parents to `split`.
 */
export async function countOrdersByDisplayStatus(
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
