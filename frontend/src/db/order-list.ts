import type { Order, OrderAction, SyncState } from '@stammweg/domain';
import { buildMasterSubquery } from './master-records';
import { VISIBLE_AGGREGATE } from './order-aggregates';
import { buildOrderByClause, buildOrderCondition, type OrderFilter, type OrderSort } from './order-filter';
import { NO_LIMIT, type JsonQuery, type SqlSession } from './sql-session';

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
  syncState: SyncState;
}

interface StoredRow extends OrderDisplayColumns {
  header: [order: Order, lastAction: OrderAction | null];
  isUnread: number;
}

export interface OrderListRow extends Order, OrderDisplayColumns {
  /** The newest timeline entry, which tells why a request is a draft again. */
  lastAction: OrderAction | null;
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

const ROW_JSON = `json_object(
  'header', json(header),
  'locationName', coalesce(${buildMasterSubquery('location', 'r.location_id')}, ''),
  'destinationName', ${buildMasterSubquery('location', 'r.destination_id')},
  'haulierName', ${buildMasterSubquery('haulier', 'r.haulier_id')},
  'foresterName', coalesce(
    ${buildMasterSubquery('forester', 'r.forester_id')}, ${buildMasterSubquery('person', 'r.forester_id')}),
  'organisationName', coalesce(${buildMasterSubquery('organisation', "header ->> '$[0].orgId'")}, ''),
  'articleName', coalesce(${buildMasterSubquery('article', 'r.article_code')}, r.article_code),
  'woodType', coalesce(${buildMasterSubquery('article', 'r.article_code', "confirmed_data ->> 'woodType'")}, ''),
  'otherArticleCount', coalesce(json_array_length(r.other_article_codes), 0),
  'hauledQuantity', r.hauled_quantity, 'syncState', r.sync_state, 'isUnread', r.is_unread)`;

function decodeRow({ header: [order, lastAction], isUnread, ...columns }: StoredRow): OrderListRow {
  const isDeletable = columns.syncState === 'local' && order.parentOrderId === null;
  return Object.assign(order, columns, { lastAction, isUnread: isUnread === 1, isDeletable });
}

export function buildRowQuery(
  filter: OrderFilter,
  { sort = NEWEST_FIRST, limit = NO_LIMIT, offset = 0 }: OrderPage,
): JsonQuery<OrderListRow[]> {
  const condition = buildOrderCondition(filter);
  const orderBy = buildOrderByClause(sort);
  // Without `limit` and `offset`, SQLite should choose its index for the condition instead of for the sorting.
  const pageOrder = limit === NO_LIMIT && offset === 0 ? '' : `ORDER BY ${orderBy}`;
  return {
    // The innermost query pages on the narrow rows, so each aggregate of that page is read once, and no other.
    text: `WITH page AS MATERIALIZED (
       SELECT r.rowid AS row_id, json_extract(${VISIBLE_AGGREGATE}, '$.order', '$.events[#-1].action') AS header
       FROM order_rows r
       WHERE r.rowid IN (SELECT r.rowid FROM order_rows r WHERE ${condition.text} ${pageOrder} LIMIT ? OFFSET ?))
     SELECT json_group_array(${ROW_JSON} ORDER BY ${orderBy})
     FROM page CROSS JOIN order_rows r ON r.rowid = page.row_id`,
    parameters: [...condition.parameters, limit, offset],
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
