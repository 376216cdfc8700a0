import { calculatePileBalance, OrderWorkingSet, type Order, type SyncResponse } from '@stammweg/domain';
import { listLinkedTransports, listVisibleOrders } from '../../db/order-aggregates';
import { listOutboxHeaders, UNCONFIRMED_STATES } from '../../db/outbox';
import type { SqlSession } from '../../db/sql-session';

function isPileOverbooked({ sourceOrderId, sourcePileId }: Order, orders: OrderWorkingSet): boolean {
  const source = sourceOrderId === null ? undefined : orders.getOrder(sourceOrderId);
  const pile = source?.report?.lines.find(({ id }) => id === sourcePileId);
  if (!source || !pile) return false;
  return calculatePileBalance(source, pile, orders.listLinkedTransports(source.order.id)).remaining < 0;
}

/** Returns the user's new requests whose pile sufficed on this device, and no longer does with a colleague's pulled request. */
export async function listOverbookedOrderIds(
  sql: SqlSession,
  userId: string,
  { orders }: SyncResponse,
): Promise<string[]> {
  const colleagueRequests = orders.filter(
    ({ order }) => order.sourcePileId !== null && order.creatorId !== userId,
  );
  if (colleagueRequests.length === 0) return [];
  const creations = await listOutboxHeaders(sql, { userId, states: UNCONFIRMED_STATES, kind: 'createOrder' });
  const ownRequests = (
    await listVisibleOrders(
      sql,
      creations.flatMap(({ targetIds }) => targetIds),
    )
  )
    .map(({ order }) => order)
    .filter(({ sourcePileId }) => colleagueRequests.some(({ order }) => order.sourcePileId === sourcePileId));

  const sourceIds = ownRequests.flatMap(({ sourceOrderId }) => sourceOrderId ?? []);
  const storedOrders = [
    ...(await listVisibleOrders(sql, sourceIds)),
    ...(await listLinkedTransports(sql, sourceIds)),
  ];
  const ordersBefore = new OrderWorkingSet(storedOrders);
  const ordersAfter = new OrderWorkingSet([...storedOrders, ...orders]);
  const newRequests = colleagueRequests.filter(
    ({ order }) => order.quantity > (ordersBefore.getOrder(order.id)?.order.quantity ?? 0),
  );
  return ownRequests
    .filter(({ sourcePileId }) => newRequests.some(({ order }) => order.sourcePileId === sourcePileId))
    .filter((request) => !isPileOverbooked(request, ordersBefore) && isPileOverbooked(request, ordersAfter))
    .map(({ id }) => id);
}
