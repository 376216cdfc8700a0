import type { Order } from '@stammweg/domain';
import { buildMasterSubquery } from './master-records';
import { VISIBLE_AGGREGATE } from './order-aggregates';
import { buildOrderByClause, buildPageCondition, type OrderFilter, type OrderPage } from './order-filter';
import { SUMMARY_JSON_ARGUMENTS, type OrderSummary } from './order-summaries';
import type { JsonQuery, SqlSession } from './sql-session';

/** The whole order with its summary, for a list that applies the rules to its rows. */
export interface OrderListRow extends Order, OrderSummary {
  organisationName: string;
  hauledQuantity: number;
}

interface StoredRow extends OrderSummary, Pick<OrderListRow, 'organisationName' | 'hauledQuantity'> {
  header: Order;
}

const ROW_JSON = `json_object(${SUMMARY_JSON_ARGUMENTS},
  'header', json(header),
  'organisationName', coalesce(${buildMasterSubquery('organisation', "header ->> 'orgId'")}, ''),
  'hauledQuantity', r.hauled_quantity)`;

function decodeRow({ header, ...columns }: StoredRow): OrderListRow {
  return Object.assign(header, columns);
}

function buildRowQuery(filter: OrderFilter, page: OrderPage): JsonQuery<OrderListRow[]> {
  const { text, parameters } = buildPageCondition(filter, page);
  return {
    // Materialising the headers reads each aggregate of the page once.
    text: `WITH page AS MATERIALIZED (
       SELECT r.rowid AS row_id, json_extract(${VISIBLE_AGGREGATE}, '$.order') AS header
       FROM order_rows r WHERE ${text})
     SELECT json_group_array(${ROW_JSON} ORDER BY ${buildOrderByClause(page.sort)})
     FROM page CROSS JOIN order_rows r ON r.rowid = page.row_id`,
    parameters,
    decode: (json) => (JSON.parse(json) as StoredRow[]).map(decodeRow),
  };
}

export async function listOrderRows(
  sql: SqlSession,
  filter: OrderFilter,
  page: OrderPage = {},
): Promise<OrderListRow[]> {
  const [rows] = await sql.selectAll([buildRowQuery(filter, page)]);
  return rows;
}

export async function findOrderRow(sql: SqlSession, orderId: string | null): Promise<OrderListRow | null> {
  if (orderId === null) return null;
  const [row] = await listOrderRows(sql, { ids: [orderId] });
  return row ?? null;
}
