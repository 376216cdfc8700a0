import { OPEN_STATUSES } from '@stammweg/domain';
import { listKindsWithMatchingName } from './master-records';
import { buildCountQuery, buildStatusCountQuery } from './order-counts';
import { buildOrderCondition, type OrderFilter, type OrderPage } from './order-filter';
import { SEARCHED_KINDS } from './order-search-condition';
import { buildSummaryQuery, type OrderSummary } from './order-summaries';
import { buildLimitClause, IN_LIST, type JsonQueries, type JsonQuery, type SqlSession } from './sql-session';

/** With more matches than this, a scan fills a page early, and looking them up would save nothing. */
const MAX_SHARED_MATCH_COUNT = 1_000;
/** A shorter search nearly always has more matches. */
const MIN_SHARED_SEARCH_LENGTH = 3;

const MATCH_STATUS_COUNT_QUERY: JsonQuery<Record<string, number>> = {
  text: `SELECT json_group_object(status, orderCount)
    FROM (SELECT status, count(*) AS orderCount FROM matches GROUP BY status)`,
  parameters: [],
  decode: JSON.parse,
};

type FirstPage = Omit<OrderPage, 'offset'>;

export interface OrderCounts {
  /** Ignores `filter.displayStatuses`. A status without orders has no entry. */
  countsByStatus: Record<string, number>;
  matchCount: number;
  unreadCount: number;
}

type ResultValues = [
  rows: OrderSummary[],
  storedCounts: Record<string, number>,
  splitCounts: Record<string, number>,
  unreadCount: number,
];

interface SearchResult {
  rows: OrderSummary[];
  counts: OrderCounts;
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

function buildResultQueries(filter: OrderFilter, page: OrderPage): JsonQueries<ResultValues> {
  return [
    buildSummaryQuery(filter, page),
    buildStatusCountQuery({ ...filter, displayStatuses: [] }),
    buildStatusCountQuery({ ...filter, displayStatuses: ['split'] }),
    buildCountQuery({ ...filter, isUnread: true }),
  ];
}

function buildSearchResult(
  { displayStatuses = [] }: OrderFilter,
  [rows, storedCounts, splitCounts, unreadCount]: ResultValues,
): SearchResult {
  const countsByStatus = applySplitCounts(storedCounts, splitCounts);
  const listedStatuses = displayStatuses.length > 0 ? displayStatuses : Object.keys(countsByStatus);
  const matchCount = listedStatuses.reduce((sum, status) => sum + (countsByStatus[status] ?? 0), 0);
  return { rows, counts: { countsByStatus, matchCount, unreadCount } };
}

/** Scans the text once for all result queries. Returns null if there are too many matches for that. */
async function selectWithSharedScan(
  sql: SqlSession,
  filter: OrderFilter,
  page: FirstPage,
): Promise<ResultValues | null> {
  const { displayStatuses = [] } = filter;
  const { text, parameters } = buildOrderCondition({ ...filter, displayStatuses: [] });
  const isNewestFirst = page.sort === undefined && displayStatuses.length === 0;
  const [matchCount, ...values] = await sql.selectAll<[number, ...ResultValues]>(
    [
      { text: 'SELECT count(*) FROM matches', parameters: [], decode: Number },
      buildSummaryQuery({ displayStatuses, rowIdTable: isNewestFirst ? 'newest_matches' : 'matches' }, page),
      MATCH_STATUS_COUNT_QUERY,
      buildStatusCountQuery({ displayStatuses: ['split'], rowIdTable: 'open_matches' }),
      buildCountQuery({ displayStatuses, isUnread: true, rowIdTable: 'matches' }),
    ],
    {
      // The scanned index has these columns, whereas each match's row is on another page of the file.
      text: `WITH matches AS MATERIALIZED (
          SELECT r.rowid AS row_id, r.status, r.created_at FROM order_rows r
          WHERE ${text} ${buildLimitClause(MAX_SHARED_MATCH_COUNT + 1)}),
        newest_matches AS (
          SELECT row_id FROM matches ORDER BY created_at DESC, row_id DESC ${buildLimitClause(page.limit)}),
        open_matches AS (SELECT row_id FROM matches WHERE status ${IN_LIST})`,
      parameters: [...parameters, OPEN_STATUSES],
    },
  );
  return matchCount > MAX_SHARED_MATCH_COUNT ? null : values;
}

/** Returns the first page of the orders that match `filter`, and the counts of all of them. */
export async function searchOrders(
  sql: SqlSession,
  filter: OrderFilter,
  page: FirstPage,
): Promise<SearchResult> {
  const search = filter.search?.trim() ?? '';
  const searchedKinds = search ? await listKindsWithMatchingName(sql, SEARCHED_KINDS, search) : [];
  const narrowedFilter = { ...filter, searchedKinds };
  const values =
    search.length >= MIN_SHARED_SEARCH_LENGTH ? await selectWithSharedScan(sql, narrowedFilter, page) : null;
  return buildSearchResult(filter, values ?? (await sql.selectAll(buildResultQueries(narrowedFilter, page))));
}
