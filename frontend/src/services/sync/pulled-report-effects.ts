import {
  isTimberHeldBack,
  listParties,
  listReportEffects,
  OrderWorkingSet,
  type OrderAggregate,
  type ReportEffect,
  type SyncResponse,
  type User,
} from '@stammweg/domain';
import { listLinkedTransports, listVisibleOrders } from '../../db/order-aggregates';
import type { SqlSession } from '../../db/sql-session';

function mayRestrictTransports(aggregate: OrderAggregate): boolean {
  return isTimberHeldBack(aggregate) || aggregate.events.some(({ action }) => action === 'correctReport');
}

/** Lists how the pulled harvest reports affect the transports that `user` requested or dispatches. */
export async function listPulledReportEffects(
  sql: SqlSession,
  user: User,
  { orders }: SyncResponse,
): Promise<ReportEffect[]> {
  const sourceIds = orders.filter(mayRestrictTransports).map(({ order }) => order.id);
  if (sourceIds.length === 0) return [];
  const storedSources = await listVisibleOrders(sql, sourceIds);
  const ordersAfter = new OrderWorkingSet([...(await listLinkedTransports(sql, sourceIds)), ...orders]);
  return storedSources
    .flatMap((stored) => {
      const { id } = stored.order;
      const pulled = ordersAfter.getOrder(id);
      return pulled ? listReportEffects(stored, pulled, ordersAfter.listLinkedTransports(id)) : [];
    })
    .filter(
      ({ transport }) =>
        transport.creatorId === user.id || listParties(transport, user).includes('dispatcher'),
    );
}
