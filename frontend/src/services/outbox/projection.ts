import {
  canSeeOrder,
  isOrderChange,
  listReferencedOrderIds,
  listTargetOrderIds,
  OrderWorkingSet,
  type Actor,
  type Change,
  type OrderAggregate,
} from '@stammweg/domain';
import { listConfirmedLocations, saveProjectedLocations } from '../../db/master-records';
import { listConfirmedOrders, listVisibleOrders, saveProjectedOrders } from '../../db/order-aggregates';
import { deleteOrderRows, saveOrderRows } from '../../db/order-rows';
import { listOutboxEntries, UNCONFIRMED_STATES, type OutboxEntry } from '../../db/outbox';
import type { SqlSession } from '../../db/sql-session';
import { loadMasterLookup } from './master-lookup';
import { projectPiles } from './pile-projection';
import { deriveSyncStates, replayLocationEntries, replayOrderEntries } from './replay';
import { loadFamilyIds } from './split-family';

// The projection is what the user sees: the hub's confirmed state with the unconfirmed outbox entries applied.
// Every transaction that changes either of the two rewrites the affected part of it.

interface PulledOrders {
  /** Confirmed orders that the caller has just stored, and that need not be read again. */
  orders: readonly OrderAggregate[];
  marksUnread: boolean;
}

const NOTHING_PULLED: PulledOrders = { orders: [], marksUnread: false };

export function listChanges(entries: readonly OutboxEntry[]): Change[] {
  return entries.map(({ item }) => item.payload);
}

export async function projectOrders(
  sql: SqlSession,
  user: Actor,
  orderIds: readonly string[],
  pulled: PulledOrders = NOTHING_PULLED,
): Promise<void> {
  if (orderIds.length === 0) return;
  const familyIds = await loadFamilyIds(sql, user.id, orderIds);
  const pulledIds = new Set(pulled.orders.map(({ order }) => order.id));
  const storedOrders = await listConfirmedOrders(
    sql,
    familyIds.filter((id) => !pulledIds.has(id)),
  );
  const confirmedOrders = [...pulled.orders, ...storedOrders];
  const entries = await listOutboxEntries(sql, {
    userId: user.id,
    states: UNCONFIRMED_STATES,
    subjectIds: familyIds,
  });
  const orders =
    entries.length === 0
      ? new OrderWorkingSet(confirmedOrders)
      : replayOrderEntries(confirmedOrders, entries, {
          actor: user,
          master: await loadMasterLookup(sql, listChanges(entries)),
        });

  // A pending decline takes the order from the user at once.
  const visibleOrders = familyIds
    .flatMap((id) => orders.getOrder(id) ?? [])
    .filter(({ order }) => canSeeOrder(order, user));
  const visibleIds = new Set(visibleOrders.map(({ order }) => order.id));
  const removedIds = familyIds.filter((id) => !visibleIds.has(id));
  const syncStates = deriveSyncStates(entries);
  const rows = visibleOrders.map((aggregate) => ({
    aggregate,
    syncState: syncStates.get(aggregate.order.id) ?? 'synced',
  }));

  await saveProjectedOrders(sql, familyIds, orders.listChangedOrders());
  await saveOrderRows(sql, rows, { user, marksUnread: pulled.marksUnread });
  const formerSourceIds = await deleteOrderRows(sql, removedIds);
  await projectPiles(sql, user, visibleOrders, [...removedIds, ...formerSourceIds]);
}

/** Rewrites the locations that `changes` address. */
export async function projectLocations(
  sql: SqlSession,
  user: Actor,
  changes: readonly Change[],
): Promise<void> {
  const locationIds = changes.flatMap((change) => (isOrderChange(change) ? [] : [change.locationId]));
  if (locationIds.length === 0) return;
  const entries = await listOutboxEntries(sql, {
    userId: user.id,
    states: UNCONFIRMED_STATES,
    subjectIds: locationIds,
  });
  const viaOrders = await listVisibleOrders(sql, listChanges(entries).flatMap(listReferencedOrderIds));
  const locations = replayLocationEntries(await listConfirmedLocations(sql, locationIds), entries, {
    actor: user,
    orders: new OrderWorkingSet(viaOrders),
    master: await loadMasterLookup(sql, []),
  });
  await saveProjectedLocations(sql, locationIds, locations);
}

/** Rewrites the orders and locations that `changes` address. */
export async function projectChanges(
  sql: SqlSession,
  user: Actor,
  changes: readonly Change[],
): Promise<void> {
  await projectOrders(sql, user, changes.flatMap(listTargetOrderIds));
  await projectLocations(sql, user, changes);
}

/** Restores the user's drafts and other unconfirmed work after the cached data was deleted. */
export async function projectOutbox(sql: SqlSession, user: Actor): Promise<void> {
  const entries = await listOutboxEntries(sql, { userId: user.id, states: UNCONFIRMED_STATES });
  await projectChanges(sql, user, listChanges(entries));
}
