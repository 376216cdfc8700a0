import { isOrderChange, type SyncResponse } from '@stammweg/domain';
import { saveAlerts, type SyncAlert } from '../../db/alerts';
import { findRecord } from '../../db/master-records';
import { listConfirmedOrders } from '../../db/order-aggregates';
import { listOutboxHeaders, listOutboxItems, UNCONFIRMED_STATES } from '../../db/outbox';
import type { SqlSession } from '../../db/sql-session';

async function listConflictOrderIds(sql: SqlSession, { results }: SyncResponse): Promise<string[]> {
  const itemIds = results.filter(({ status }) => status === 'conflict').map(({ id }) => id);
  if (itemIds.length === 0) return [];
  const items = await listOutboxItems(sql, itemIds);
  return items.flatMap(({ payload }) => (isOrderChange(payload) ? [payload.orderId] : []));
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

/** Must run before `response` is stored, while the orders that it removes can still be named. */
export async function recordAlerts(
  sql: SqlSession,
  userId: string,
  response: SyncResponse,
  now: string,
): Promise<void> {
  async function saveAlertsOfKind(kind: SyncAlert['kind'], orderIds: readonly string[]): Promise<void> {
    for (const orderId of new Set(orderIds)) {
      const [aggregate] = await listConfirmedOrders(sql, [orderId]);
      const location = await findRecord(sql, 'location', aggregate?.order.locationId ?? null);
      const orderNumber = aggregate?.order.number ?? null;
      const locationName = location?.name ?? '';
      await saveAlerts(sql, userId, [
        { id: `${kind}.${orderId}`, kind, orderId, orderNumber, locationName, createdAt: now },
      ]);
    }
  }
  await saveAlertsOfKind('conflict', await listConflictOrderIds(sql, response));
  await saveAlertsOfKind('orderLost', await listLostOrderIds(sql, userId, response));
}
