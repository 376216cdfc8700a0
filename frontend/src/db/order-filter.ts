import {
  OPEN_STATUSES,
  ORDER_STATUSES,
  type DisplayStatus,
  type OrderAction,
  type OrderStatus,
  type OrderType,
} from '@stammweg/domain';
import { buildMasterSubquery } from './master-records';
import { VISIBLE_AGGREGATE } from './order-aggregates';
import { buildOrderSearchCondition, type SearchedKind } from './order-search-condition';
import { buildCondition, buildFlagCondition, joinConditions, type SqlCondition } from './sql-condition';
import { buildLimitClause, IN_LIST, NO_LIMIT } from './sql-session';

/** An order must match every property that is set. A flag that is false does not filter. */
export interface OrderFilter {
  search?: string;
  /** The records whose names `search` is compared with. Defaults to `SEARCHED_KINDS`. */
  searchedKinds?: readonly SearchedKind[];
  ids?: readonly string[];
  /** A table with the column `row_id`, which the statement must define. */
  rowIdTable?: 'matches' | 'newest_matches' | 'open_matches';
  statuses?: readonly OrderStatus[];
  /** As `statuses`, but compares with `getDisplayStatus`. */
  displayStatuses?: readonly DisplayStatus[];
  type?: OrderType;
  /** Matches any line or pile. */
  articleCode?: string;
  /** Plain dates. The planned window must overlap them. */
  dateFrom?: string;
  dateTo?: string;
  /** A plain date. The planned window must end on an earlier day. */
  endsBefore?: string;
  /** A plain date. The planned window must start on a later day. */
  startsAfter?: string;
  locationId?: string;
  haulierId?: string;
  foresterId?: string;
  parentOrderId?: string;
  sourceOrderId?: string;
  importProcessId?: string;
  scope?: 'ownOrganisation' | 'assignedToMe';
  needsReview?: boolean;
  isUnread?: boolean;
  excludeContainers?: boolean;
  /** The action of the newest timeline entry. Parses aggregates, so combine it with `statuses`. */
  lastActions?: readonly OrderAction[];
  /** A plain date whose daily feedback is missing or cleared. Parses aggregates, so combine it with `statuses`. */
  lacksFeedbackOn?: string;
  /** Parses aggregates, so combine it with `statuses`. */
  hasUnreleasedTimber?: boolean;
}

/** Lists the statuses, so that SQLite can use their index instead of scanning the ended orders. */
const IS_OPEN_CONTAINER = `r.status IN (${OPEN_STATUSES.map((status) => `'${status}'`).join()}) AND r.is_container = 1`;

function buildDisplayStatusCondition(statuses: readonly DisplayStatus[] = []): SqlCondition | null {
  if (statuses.length === 0) return null;
  return joinConditions('OR', [
    buildCondition(`r.status ${IN_LIST} AND NOT (${IS_OPEN_CONTAINER})`, statuses),
    buildFlagCondition(IS_OPEN_CONTAINER, statuses.includes('split')),
  ]);
}

/** Builds the condition on the `order_rows` row `r`. */
export function buildOrderCondition(filter: OrderFilter): SqlCondition {
  return joinConditions('AND', [
    buildCondition(`r.id ${IN_LIST}`, filter.ids),
    buildFlagCondition(
      `r.rowid IN (SELECT row_id FROM ${filter.rowIdTable})`,
      filter.rowIdTable !== undefined,
    ),
    buildCondition(`r.status ${IN_LIST}`, filter.statuses?.length ? filter.statuses : undefined),
    buildDisplayStatusCondition(filter.displayStatuses),
    buildCondition('r.type = ?', filter.type),
    buildCondition(
      `r.article_code = ?
       OR (r.other_article_codes IS NOT NULL AND ? IN (SELECT value FROM json_each(r.other_article_codes)))`,
      filter.articleCode,
    ),
    buildCondition('r.planned_end >= ?', filter.dateFrom),
    buildCondition('r.planned_start <= ?', filter.dateTo),
    buildCondition('r.planned_end < ?', filter.endsBefore),
    buildCondition('r.planned_start > ?', filter.startsAfter),
    buildCondition('r.location_id = ?', filter.locationId),
    buildCondition('r.haulier_id = ?', filter.haulierId),
    buildCondition('r.forester_id = ?', filter.foresterId),
    buildCondition('r.parent_order_id = ?', filter.parentOrderId),
    buildCondition('r.source_order_id = ?', filter.sourceOrderId),
    buildCondition('r.import_process_id = ?', filter.importProcessId),
    buildFlagCondition('r.is_own = 1', filter.scope === 'ownOrganisation'),
    buildFlagCondition('r.is_assigned = 1', filter.scope === 'assignedToMe'),
    buildFlagCondition('r.needs_review = 1', filter.needsReview),
    buildFlagCondition('r.is_unread = 1', filter.isUnread),
    buildFlagCondition('r.is_container = 0', filter.excludeContainers),
    buildCondition(`${VISIBLE_AGGREGATE} ->> '$.events[#-1].action' ${IN_LIST}`, filter.lastActions),
    buildCondition(
      `? NOT IN (SELECT value ->> 'date' FROM json_each(${VISIBLE_AGGREGATE}, '$.feedback')
         WHERE value ->> 'quantityDone' > 0 OR value ->> 'hours' > 0 OR value ->> 'note' <> '')`,
      filter.lacksFeedbackOn,
    ),
    buildFlagCondition(`${VISIBLE_AGGREGATE} ->> '$.report.readyForPickup' = 0`, filter.hasUnreleasedTimber),
    buildOrderSearchCondition(filter.search, filter.searchedKinds),
  ]);
}

const STATUS_INDEX = `CASE r.status ${ORDER_STATUSES.map((status, index) => `WHEN '${status}' THEN ${index}`).join(' ')} END`;

const SORT_EXPRESSIONS = {
  createdAt: ['r.created_at'],
  updatedAt: ['r.updated_at'],
  plannedStart: ['r.planned_start'],
  plannedEnd: ['r.planned_end'],
  number: ['r.type', 'length(r.number)', 'r.number'],
  type: ['r.type'],
  status: [STATUS_INDEX],
  quantity: ['r.quantity'],
  location: [buildMasterSubquery('location', 'r.location_id', 'search_text')],
  destination: [buildMasterSubquery('location', 'r.destination_id', 'search_text')],
  article: [buildMasterSubquery('article', 'r.article_code', 'search_text')],
  haulier: [buildMasterSubquery('haulier', 'r.haulier_id', 'search_text')],
};

export interface OrderSort {
  column: keyof typeof SORT_EXPRESSIONS;
  direction: 'asc' | 'desc';
}

export interface OrderPage {
  sort?: OrderSort;
  limit?: number;
  offset?: number;
}

const NEWEST_FIRST: OrderSort = { column: 'createdAt', direction: 'desc' };

export function buildOrderByClause({ column, direction }: OrderSort = NEWEST_FIRST): string {
  const expressions = new Set([...SORT_EXPRESSIONS[column], 'r.created_at', 'r.rowid']);
  return [...expressions].map((expression) => `${expression} ${direction}`).join(', ');
}

/** Builds the condition that `r` is on `page`. Its subquery reads no more than an index or the narrow rows. */
export function buildPageCondition(
  filter: OrderFilter,
  { sort, limit = NO_LIMIT, offset = 0 }: OrderPage,
): SqlCondition {
  const { text, parameters } = buildOrderCondition(filter);
  // Without `limit` and `offset`, SQLite should choose its index for the condition instead of for the sorting.
  const orderBy = limit === NO_LIMIT && offset === 0 ? '' : `ORDER BY ${buildOrderByClause(sort)}`;
  return {
    text: `r.rowid IN (SELECT r.rowid FROM order_rows r WHERE ${text} ${orderBy} ${buildLimitClause(limit)} OFFSET ?)`,
    parameters: [...parameters, offset],
  };
}
