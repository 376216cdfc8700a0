import type { Order, OrderAction, SyncState } from '@stammweg/domain';
import { buildMasterSubquery } from './master-records';
import { VISIBLE_AGGREGATE } from './order-aggregates';
import { buildOrderByClause, buildPageCondition, type OrderFilter, type OrderPage } from './order-filter';
import type { JsonQuery, SqlSession } from './sql-session';

type SummarisedField =
  | 'id'
  | 'number'
  | 'type'
  | 'status'
  | 'foresterId'
  | 'haulierId'
  | 'quantity'
  | 'unit'
  | 'plannedStart'
  | 'plannedEnd'
  | 'isContainer'
  | 'needsReview';

/** What a list shows of an order. It comes from `order_rows`, so its cost does not grow with the order's history. */
export interface OrderSummary extends Pick<Order, SummarisedField> {
  locationName: string;
  destinationName: string | null;
  haulierName: string | null;
  foresterName: string | null;
  articleName: string;
  woodType: string;
  /** The articles of further lines and piles. */
  otherArticleCount: number;
  /** The newest timeline entry of a draft, which tells why a request is a draft again. Null for other orders. */
  draftAction: OrderAction | null;
  syncState: SyncState;
  isUnread: boolean;
  /** Whether the order belongs to the user's organisation. */
  isOwn: boolean;
  /** An unsent draft is deleted rather than cancelled. A part of a split goes only with its parent. */
  isDeletable: boolean;
}

function buildJsonBoolean(condition: string): string {
  return `json(iif(${condition}, 'true', 'false'))`;
}

/** The arguments of `json_object` for the `order_rows` row `r`. */
export const SUMMARY_JSON_ARGUMENTS = `
  'id', r.id, 'number', r.number, 'type', r.type, 'status', r.status,
  'foresterId', r.forester_id, 'haulierId', r.haulier_id, 'quantity', r.quantity, 'unit', r.unit,
  'plannedStart', r.planned_start, 'plannedEnd', r.planned_end,
  'isContainer', ${buildJsonBoolean('r.is_container')},
  'needsReview', ${buildJsonBoolean('r.needs_review')},
  'locationName', coalesce(${buildMasterSubquery('location', 'r.location_id')}, ''),
  'destinationName', ${buildMasterSubquery('location', 'r.destination_id')},
  'haulierName', ${buildMasterSubquery('haulier', 'r.haulier_id')},
  'foresterName', coalesce(
    ${buildMasterSubquery('forester', 'r.forester_id')}, ${buildMasterSubquery('person', 'r.forester_id')}),
  'articleName', coalesce(${buildMasterSubquery('article', 'r.article_code')}, r.article_code),
  'woodType', coalesce(${buildMasterSubquery('article', 'r.article_code', "confirmed_data ->> 'woodType'")}, ''),
  'otherArticleCount', coalesce(json_array_length(r.other_article_codes), 0),
  'draftAction', iif(r.status = 'draft', ${VISIBLE_AGGREGATE} ->> '$.events[#-1].action', NULL),
  'syncState', r.sync_state,
  'isUnread', ${buildJsonBoolean('r.is_unread')},
  'isOwn', ${buildJsonBoolean('r.is_own')},
  'isDeletable', ${buildJsonBoolean("r.sync_state = 'local' AND r.parent_order_id IS NULL")}`;

export function buildSummaryQuery(filter: OrderFilter, page: OrderPage): JsonQuery<OrderSummary[]> {
  const { text, parameters } = buildPageCondition(filter, page);
  return {
    text: `SELECT json_group_array(json_object(${SUMMARY_JSON_ARGUMENTS}) ORDER BY ${buildOrderByClause(page.sort)})
      FROM order_rows r WHERE ${text}`,
    parameters,
    decode: JSON.parse,
  };
}

export async function listOrderSummaries(
  sql: SqlSession,
  filter: OrderFilter,
  page: OrderPage,
): Promise<OrderSummary[]> {
  const [summaries] = await sql.selectAll([buildSummaryQuery(filter, page)]);
  return summaries;
}
