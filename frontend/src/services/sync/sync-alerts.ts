import {
  countLateRecords,
  hasCancelledLoad,
  isOrderChange,
  listParties,
  OrderWorkingSet,
  type OrderAggregate,
  type OrderChange,
  type SyncResponse,
  type User,
} from '@stammweg/domain';
import { saveAlerts, type SyncAlert } from '../../db/alerts';
import { findRecord } from '../../db/master-records';
import { listConfirmedOrders, listVisibleOrders } from '../../db/order-aggregates';
import { listOutboxHeaders, listOutboxItems, UNCONFIRMED_STATES } from '../../db/outbox';
import type { SqlSession } from '../../db/sql-session';
import { listOverbookedOrderIds } from './pile-overbooking';
import { listPulledReportEffects } from './pulled-report-effects';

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

function isNewlyInterrupted(stored: OrderAggregate, pulled: OrderAggregate, userId: string): boolean {
  if (hasCancelledLoad(pulled, userId) && !hasCancelledLoad(stored, userId)) return true;
  const storedLateCount = countLateRecords(stored, userId);
  // Photos are uploaded after the other records, and must not repeat their alert.
  const photos = storedLateCount > 0 ? stored.photos : pulled.photos;
  return countLateRecords({ ...pulled, photos }, userId) > storedLateCount;
}

/** Returns the user's assignments on which their work has become late, or which were cancelled with a load under way. */
async function listInterruptedOrderIds(
  sql: SqlSession,
  user: User,
  { orders }: SyncResponse,
): Promise<string[]> {
  const affectedOrders = orders
    .filter((aggregate) => countLateRecords(aggregate, user.id) > 0 || hasCancelledLoad(aggregate, user.id))
    .filter(({ order }) =>
      listParties(order, user).some((party) => party === 'forester' || party === 'haulier'),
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
      return stored && isNewlyInterrupted(stored, pulled, user.id);
    })
    .map(({ order }) => order.id);
}

/** Must run before `response` is stored, because it compares the two states and names the removed orders. */
export async function recordAlerts(
  sql: SqlSession,
  user: User,
  response: SyncResponse,
  now: string,
): Promise<void> {
  const userId = user.id;
  const discardedChanges = await listDiscardedChanges(sql, response);

  async function buildAlert(kind: SyncAlert['kind'], orderId: string): Promise<SyncAlert> {
    const [stored] = await listConfirmedOrders(sql, [orderId]);
    const [visible] = await listVisibleOrders(sql, [orderId]);
    const pulled = response.orders.find((aggregate) => aggregate.order.id === orderId);
    const order = (stored ?? visible ?? pulled)?.order;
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
  await saveAlertsOfKind('workInterrupted', await listInterruptedOrderIds(sql, user, response));
  await saveAlertsOfKind('pileOverbooked', await listOverbookedOrderIds(sql, userId, response));
  for (const { kind, transport } of await listPulledReportEffects(sql, user, response)) {
    if (kind !== 'timberReleased') await saveAlertsOfKind(kind, [transport.id]);
  }
}
