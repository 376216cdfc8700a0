import {
  calculatePileBalance,
  listReleasedPiles,
  OrderWorkingSet,
  type Actor,
  type OrderAggregate,
} from '@stammweg/domain';
import { listLinkedTransports, listVisibleOrders } from '../../db/order-aggregates';
import { savePileRows, type ReleasedPile } from '../../db/pile-rows';
import type { SqlSession } from '../../db/sql-session';

function buildReleasedPiles(source: OrderAggregate, transports: readonly OrderAggregate[]): ReleasedPile[] {
  const { order, report } = source;
  if (!report) return [];
  return listReleasedPiles(source).map((pile, lineIndex) => ({
    pile,
    lineIndex,
    balance: calculatePileBalance(source, pile, transports),
    orderId: order.id,
    orderNumber: order.number,
    eudrReference: order.eudrReference,
    locationId: order.locationId,
    readySince: report.completedOn,
  }));
}

/** Rewrites the pile balances that depend on `changedOrders`, and those of `otherSourceIds`. */
export async function projectPiles(
  sql: SqlSession,
  user: Actor,
  changedOrders: readonly OrderAggregate[],
  otherSourceIds: readonly string[],
): Promise<void> {
  const changedSources = changedOrders.filter(({ order }) => order.type === 'felling');
  const changedTransports = changedOrders.filter(({ order }) => order.sourcePileId !== null);
  const changedSourceIds = new Set(changedSources.map(({ order }) => order.id));
  const linkedSourceIds = changedTransports.flatMap(({ order }) => order.sourceOrderId ?? []);
  const sourceIds = [...new Set([...changedSourceIds, ...linkedSourceIds, ...otherSourceIds])];
  if (sourceIds.length === 0) return;

  const storedSources = await listVisibleOrders(
    sql,
    sourceIds.filter((id) => !changedSourceIds.has(id)),
  );
  // Only the owning organisation sees all transports of a pile.
  const sources = [...changedSources, ...storedSources].filter(
    ({ order, report }) => report && order.orgId === user.orgId,
  );
  const storedTransports = await listLinkedTransports(
    sql,
    sources.map(({ order }) => order.id),
    changedTransports.map(({ order }) => order.id),
  );
  const transports = new OrderWorkingSet([...changedTransports, ...storedTransports]);
  const piles = sources.flatMap((source) =>
    buildReleasedPiles(source, transports.listLinkedTransports(source.order.id)),
  );
  await savePileRows(sql, sourceIds, piles);
}
