import { buildSearchText, type Pile, type PileBalance, type Unit } from '@stammweg/domain';
import { buildMasterSubquery } from './master-records';
import {
  buildCondition,
  buildFlagCondition,
  buildSearchCondition,
  createNameMatcher,
  joinConditions,
  type SqlCondition,
} from './sql-condition';
import { buildLimitClause, IN_LIST, type SqlSession } from './sql-session';

export interface ReleasedPile {
  pile: Pile;
  /** The pile's index in its harvest report. */
  lineIndex: number;
  balance: PileBalance;
  orderId: string;
  orderNumber: string | null;
  eudrReference: string | null;
  locationId: string;
  /** The plain date on which harvesting was completed. */
  readySince: string;
}

interface PileDisplayColumns {
  locationName: string;
  articleName: string;
  woodType: string;
}

export type ReadyPile = ReleasedPile & PileDisplayColumns;

export interface PileFilter {
  search?: string;
  articleCode?: string;
  locationId?: string;
  orderId?: string;
  /** Also lists piles of which nothing remains to be requested. */
  includeExhausted?: boolean;
  limit?: number;
}

/** Replaces the rows of `orderIds` with `piles`. */
export async function savePileRows(
  sql: SqlSession,
  orderIds: readonly string[],
  piles: readonly ReleasedPile[],
): Promise<void> {
  await sql.runStatement(`DELETE FROM pile_rows WHERE order_id ${IN_LIST}`, [orderIds]);
  const rows = piles.map((released) => ({
    order_id: released.orderId,
    line_index: released.lineIndex,
    location_id: released.locationId,
    article_code: released.pile.articleCode,
    unit: released.pile.unit,
    remaining: released.balance.remaining,
    ready_since: released.readySince,
    search_text: buildSearchText([released.orderNumber, released.pile.number]),
    data: JSON.stringify(released),
  }));
  await sql.upsertRows('pile_rows', rows);
}

function buildPileCondition(filter: PileFilter): SqlCondition {
  return joinConditions('AND', [
    buildFlagCondition('r.remaining > 0', !filter.includeExhausted),
    buildCondition('r.article_code = ?', filter.articleCode),
    buildCondition('r.location_id = ?', filter.locationId),
    buildCondition('r.order_id = ?', filter.orderId),
    buildSearchCondition(filter.search, [
      createNameMatcher('r.location_id', 'location'),
      createNameMatcher('r.article_code', 'article'),
    ]),
  ]);
}

/** Returns the piles that have been at the roadside longest first. */
export async function listReadyPiles(sql: SqlSession, filter: PileFilter): Promise<ReadyPile[]> {
  const { text, parameters } = buildPileCondition(filter);
  const rows = await sql.selectRows<PileDisplayColumns & { data: string }>(
    `SELECT r.data,
       coalesce(${buildMasterSubquery('location', 'r.location_id')}, '') AS locationName,
       coalesce(${buildMasterSubquery('article', 'r.article_code')}, r.article_code) AS articleName,
       coalesce(${buildMasterSubquery('article', 'r.article_code', "confirmed_data ->> 'woodType'")}, '') AS woodType
     FROM pile_rows r WHERE ${text} ORDER BY r.ready_since, r.order_id, r.line_index ${buildLimitClause(filter.limit)}`,
    parameters,
  );
  return rows.map(({ data, ...columns }) => ({ ...(JSON.parse(data) as ReleasedPile), ...columns }));
}

/** Returns the piles with one of `numbers` that still hold timber, whether or not it has been requested. */
export function listRoadsidePiles(sql: SqlSession, numbers: readonly string[]): Promise<ReleasedPile[]> {
  return sql.selectJson(
    `SELECT data FROM pile_rows INDEXED BY pile_rows_at_roadside
     WHERE (remaining > 0 OR data ->> '$.balance.requested' > 0) AND data ->> '$.pile.number' ${IN_LIST}`,
    [numbers],
  );
}

export interface PileTotal {
  unit: Unit;
  pileCount: number;
  /** What remains to be requested. */
  quantity: number;
}

export function listPileTotals(sql: SqlSession, filter: PileFilter): Promise<PileTotal[]> {
  const { text, parameters } = buildPileCondition(filter);
  return sql.selectRows(
    `SELECT unit, count(*) AS pileCount, round(sum(max(remaining, 0)), 2) AS quantity
     FROM pile_rows r WHERE ${text} GROUP BY unit`,
    parameters,
  );
}
