import type { OrderAggregate } from '@stammweg/domain';
import { IN_LIST, type SqlSession } from './sql-session';

/** The JSON of the aggregate that the user sees, for the `order_rows` row `r`. */
export const VISIBLE_AGGREGATE = `coalesce(
  (SELECT data FROM projected_orders WHERE id = r.id),
  (SELECT data FROM confirmed_orders WHERE id = r.id))`;

/** Binds an object keyed by order id, so that SQLite parses each aggregate only once. */
async function upsertAggregates(
  sql: SqlSession,
  table: string,
  aggregates: readonly OrderAggregate[],
): Promise<void> {
  if (aggregates.length === 0) return;
  const aggregatesById = Object.fromEntries(aggregates.map((aggregate) => [aggregate.order.id, aggregate]));
  await sql.runStatement(`REPLACE INTO ${table} (id, data) SELECT key, value FROM json_each(?)`, [
    JSON.stringify(aggregatesById),
  ]);
}

async function deleteAggregates(sql: SqlSession, table: string, orderIds: readonly string[]): Promise<void> {
  if (orderIds.length === 0) return;
  await sql.runStatement(`DELETE FROM ${table} WHERE id ${IN_LIST}`, [orderIds]);
}

export function saveConfirmedOrders(sql: SqlSession, aggregates: readonly OrderAggregate[]): Promise<void> {
  return upsertAggregates(sql, 'confirmed_orders', aggregates);
}

export function deleteConfirmedOrders(sql: SqlSession, orderIds: readonly string[]): Promise<void> {
  return deleteAggregates(sql, 'confirmed_orders', orderIds);
}

export async function listConfirmedOrders(
  sql: SqlSession,
  orderIds: readonly string[],
): Promise<OrderAggregate[]> {
  if (orderIds.length === 0) return [];
  return sql.selectJson(`SELECT data FROM confirmed_orders WHERE id ${IN_LIST}`, [orderIds]);
}

export async function readConfirmedVersions(
  sql: SqlSession,
  orderIds: readonly string[],
): Promise<Map<string, number>> {
  const rows = await sql.selectRows<{ id: string; version: number }>(
    `SELECT id, data ->> '$.order.version' AS version FROM confirmed_orders WHERE id ${IN_LIST}`,
    [orderIds],
  );
  return new Map(rows.map(({ id, version }) => [id, version]));
}

/** Replaces the projections of `orderIds` with `aggregates`. */
export async function saveProjectedOrders(
  sql: SqlSession,
  orderIds: readonly string[],
  aggregates: readonly OrderAggregate[],
): Promise<void> {
  const projectedIds = new Set(aggregates.map(({ order }) => order.id));
  const obsoleteIds = orderIds.filter((id) => !projectedIds.has(id));
  await deleteAggregates(sql, 'projected_orders', obsoleteIds);
  await upsertAggregates(sql, 'projected_orders', aggregates);
}

export async function listVisibleOrders(
  sql: SqlSession,
  orderIds: readonly string[],
): Promise<OrderAggregate[]> {
  if (orderIds.length === 0) return [];
  return sql.selectJson(`SELECT ${VISIBLE_AGGREGATE} AS data FROM order_rows r WHERE r.id ${IN_LIST}`, [
    orderIds,
  ]);
}

export async function listLinkedTransports(
  sql: SqlSession,
  sourceOrderIds: readonly string[],
  excludedIds: readonly string[] = [],
): Promise<OrderAggregate[]> {
  if (sourceOrderIds.length === 0) return [];
  return sql.selectJson(
    `SELECT ${VISIBLE_AGGREGATE} AS data FROM order_rows r WHERE r.source_order_id ${IN_LIST} AND r.id NOT ${IN_LIST}`,
    [sourceOrderIds, excludedIds],
  );
}
