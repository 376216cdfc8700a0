import { buildCountQuery, buildStatusCountQuery } from './order-counts';
import { buildOrderCondition, type OrderFilter, type OrderPage } from './order-filter';
import { buildSummaryQuery, type OrderSummary } from './order-summaries';
import type { JsonQueries, SqlSession } from './sql-session';

/** With more matches than this, a scan fills a page early, and looking them up would save nothing. */
const MAX_SHARED_MATCH_COUNT = 1_000;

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
  { search, ...otherFilters }: OrderFilter,
  page: OrderPage,
): Promise<ResultValues | null> {
  const { text, parameters } = buildOrderCondition({ search });
  const [matchCount, ...values] = await sql.selectAll<[number, ...ResultValues]>(
    [
      { text: 'SELECT count(*) FROM search_matches', parameters: [], decode: Number },
      ...buildResultQueries({ ...otherFilters, isSearchMatch: true }, page),
    ],
    {
      text: `WITH search_matches AS MATERIALIZED (SELECT r.rowid FROM order_rows r WHERE ${text} LIMIT ?)`,
      parameters: [...parameters, MAX_SHARED_MATCH_COUNT + 1],
    },
  );
  return matchCount > MAX_SHARED_MATCH_COUNT ? null : values;
}

/** Returns a page of the orders that match `filter`, and the counts of all of them. */
export async function searchOrders(
  sql: SqlSession,
  filter: OrderFilter,
  page: OrderPage,
): Promise<SearchResult> {
  const values = filter.search ? await selectWithSharedScan(sql, filter, page) : null;
  return buildSearchResult(filter, values ?? (await sql.selectAll(buildResultQueries(filter, page))));
}
