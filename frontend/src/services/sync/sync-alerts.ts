import {
  calculatePileBalance,
  countLateRecords,
  hasCancelledLoad,
  isOrderChange,
  OrderWorkingSet,
  type Order,
  type OrderChange,
  type SyncResponse,
} from '@stammweg/domain';
import { saveAlerts, type SyncAlert } from '../../db/alerts';
import { findRecord } from '../../db/master-records';
import { listConfirmedOrders, listLinkedTransports, listVisibleOrders } from '../../db/order-aggregates';
import { listOutboxHeaders, listOutboxItems, UNCONFIRMED_STATES } from '../../db/outbox';
import type { SqlSession } from '../../db/sql-session';

async function listDiscardedChanges(sql: SqlSession, { results }: SyncResponse): Promise<OrderChange[]> {
  const itemIds = results.filter(({ status }) => status === 'conflict').map(({ id }) => id);
  const items = await listOutboxItems(sql, itemIds);
  return items.map(({ payload }) => payload).filter(isOrderChange);
}

/** Returns the removed orders that the user had unsent work on, unless they declined them. */
async function listLostOrderIds(
  sql: SqlSession,
  userId: string,
  { removedOrderIds }: SyncResponse,
): Promise<string[]> {
  if (removedOrderIds.length === 0) return [];
  const headers = await listOutboxHeaders(sql, {
    userId,
    states: UNCONFIRMED_STATES,
    subjectIds: removedOrderIds,
  });
  return removedOrderIds.filter((orderId) => {
    const kinds = headers.filter(({ targetIds }) => targetIds.includes(orderId)).map(({ kind }) => kind);
    return kinds.length > 0 && !kinds.includes('declineOrder');
  });
}

/** Returns the orders on which the user's work has become late, or which were cancelled with their load under way. */
async function listInterruptedOrderIds(
  sql: SqlSession,
  userId: string,
  { orders }: SyncResponse,
): Promise<string[]> {
  const affectedOrders = orders.filter(
    (aggregate) => countLateRecords(aggregate, userId) > 0 || hasCancelledLoad(aggregate, userId),
  );
  const storedOrders = new OrderWorkingSet(
    await listConfirmedOrders(
      sql,
      affectedOrders.map(({ order }) => order.id),
    ),
  );
  return affectedOrders
    .filter((pulled) => {
      const stored = storedOrders.getOrder(pulled.order.id);
      if (!stored) return false;
      const isNewlyCancelled = hasCancelledLoad(pulled, userId) && !hasCancelledLoad(stored, userId);
      return isNewlyCancelled || countLateRecords(pulled, userId) > countLateRecords(stored, userId);
    })
    .map(({ order }) => order.id);
}

function isPileOverbooked({ sourceOrderId, sourcePileId }: Order, orders: OrderWorkingSet): boolean {
  const source = sourceOrderId === null ? undefined : orders.getOrder(sourceOrderId);
  const pile = source?.report?.lines.find(({ id }) => id === sourcePileId);
  if (!source || !pile) return false;
  return calculatePileBalance(source, pile, orders.listLinkedTransports(source.order.id)).remaining < 0;
}

/** Returns the user's new requests whose pile sufficed on this device, and no longer does with the pulled orders. */
async function listOverbookedOrderIds(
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
  return ownRequests
    .filter((request) => !isPileOverbooked(request, ordersBefore) && isPileOverbooked(request, ordersAfter))
    .map(({ id }) => id);
}

/** Must run before `response` is stored, because it compares the two states and names the removed orders. */
export async function recordAlerts(
  sql: SqlSession,
  userId: string,
  response: SyncResponse,
  now: string,
): Promise<void> {
  const discardedChanges = await listDiscardedChanges(sql, response);

  async function buildAlert(kind: SyncAlert['kind'], orderId: string): Promise<SyncAlert> {
    const [stored] = await listConfirmedOrders(sql, [orderId]);
    const [visible] = await listVisibleOrders(sql, [orderId]);
    const pulled = response.orders.find((aggregate) => aggregate.order.id === orderId);
    const order = (stored ?? visible)?.order;
    const location = await findRecord(sql, 'location', order?.locationId ?? null);
    const creator = await findRecord(sql, 'person', order?.creatorId ?? null);
    return {
      id: `${kind}.${orderId}`,
      kind,
      orderId,
      orderNumber: (pulled?.order ?? order)?.number ?? null,
      locationName: location?.name ?? '',
      createdAt: now,
      discardedChanges:
        kind === 'conflict' ? discardedChanges.filter((change) => change.orderId === orderId) : undefined,
      contact:
        kind === 'orderLost' && creator?.phone ? { name: creator.name, phone: creator.phone } : undefined,
    };
  }

  async function saveAlertsOfKind(kind: SyncAlert['kind'], orderIds: readonly string[]): Promise<void> {
    for (const orderId of new Set(orderIds)) await saveAlerts(sql, userId, [await buildAlert(kind, orderId)]);
  }

  await saveAlertsOfKind(
    'conflict',
    discardedChanges.map(({ orderId }) => orderId),
  );
  await saveAlertsOfKind('orderLost', await listLostOrderIds(sql, userId, response));
  await saveAlertsOfKind('workInterrupted', await listInterruptedOrderIds(sql, userId, response));
  await saveAlertsOfKind('pileOverbooked', await listOverbookedOrderIds(sql, userId, response));
}
