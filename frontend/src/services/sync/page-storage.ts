import {
  listTargetOrderIds,
  type Change,
  type MasterResponse,
  type SyncResponse,
  type User,
} from '@stammweg/domain';
import { deleteCachedData } from '../../db/cached-data';
import { saveDeliveryNumbers } from '../../db/delivery-numbers';
import { readState, requireUser, writeState } from '../../db/device-state';
import { deleteUnreferencedLocations, saveMasterRecords, saveOrderReferences } from '../../db/master-records';
import { deleteConfirmedOrders, saveConfirmedOrders } from '../../db/order-aggregates';
import {
  confirmAcknowledgedEntries,
  listOutboxEntries,
  listOutboxItems,
  queueHeldEntries,
  requeueSentEntries,
  saveItemResults,
  UNCONFIRMED_STATES,
} from '../../db/outbox';
import { deleteObsoleteReportDrafts } from '../../db/report-drafts';
import type { SqlSession } from '../../db/sql-session';
import { listChanges, projectLocations, projectOrders, projectOutbox } from '../outbox/projection';
import { isFinalResult } from './item-results';
import { recordAlerts } from './sync-alerts';

export interface PulledPage {
  response: SyncResponse;
  /** Null if the device's master data is current. After a reset it is complete. */
  master: MasterResponse | null;
  now: string;
}

async function storeMasterData(sql: SqlSession, master: MasterResponse): Promise<void> {
  await saveMasterRecords(sql, master);
  await writeState(sql, 'masterStamp', master.stamp);
  await writeState(sql, 'partnerOrgIds', master.partnerOrgIds);
  await writeState(sql, 'session', { user: master.user, isSignedIn: true });
}

/** Returns the changes of the entries whose state changed. */
async function updateOutbox(sql: SqlSession, user: User, { response, now }: PulledPage): Promise<Change[]> {
  const results = response.results.filter(isFinalResult);
  await saveItemResults(sql, results, now);
  await queueHeldEntries(
    sql,
    response.orders.map(({ order }) => order.id),
  );
  const answeredItems = await listOutboxItems(
    sql,
    results.map(({ id }) => id),
  );
  // Only at the end of the feed does the confirmed state include every acknowledged item.
  const confirmedChanges =
    response.remainingCount === 0 ? await confirmAcknowledgedEntries(sql, user.id) : [];
  return [...answeredItems.map(({ payload }) => payload), ...confirmedChanges];
}

/** Stores a response's item results, orders and cursor. The caller's transaction makes them one step. */
export async function storePage(sql: SqlSession, page: PulledPage): Promise<void> {
  const { response, master, now } = page;
  const { orders, removedOrderIds, reset } = response;
  const user = master?.user ?? (await requireUser(sql));
  await recordAlerts(sql, user, response, now);

  if (reset) await deleteCachedData(sql);
  if (reset === 'hubRestored') await requeueSentEntries(sql);
  if (master) await storeMasterData(sql, master);
  await saveDeliveryNumbers(sql, response.deliveryNumbers ?? []);
  await saveOrderReferences(sql, response.references);
  await saveConfirmedOrders(sql, orders);
  await deleteConfirmedOrders(sql, removedOrderIds);
  const settledChanges = await updateOutbox(sql, user, page);

  const orderIds = [
    ...orders.map(({ order }) => order.id),
    ...removedOrderIds,
    ...settledChanges.flatMap(listTargetOrderIds),
  ];
  const isFirstPull = (await readState(sql, 'lastSyncAt')) === null;
  await projectOrders(sql, user, orderIds, { orders, marksUnread: !isFirstPull });
  const routeEntries = await listOutboxEntries(sql, {
    userId: user.id,
    states: UNCONFIRMED_STATES,
    kind: 'saveRoutes',
  });
  await projectLocations(sql, user, [...settledChanges, ...listChanges(routeEntries)]);
  if (reset) await projectOutbox(sql, user);
  if (orderIds.length > 0) await deleteUnreferencedLocations(sql);

  await writeState(sql, 'cursor', response.cursor);
  if (response.remainingCount > 0) return;
  await writeState(sql, 'lastSyncAt', now);
  await deleteObsoleteReportDrafts(sql, now);
}
