import {
  HubBatch,
  isOrderChange,
  listAvailableDeliveryNumbers,
  listReferencedOrderIds,
  type Change,
  type Location,
  type MasterLookup,
  type OrderWorkingSet,
} from '@stammweg/domain';
import type { Caller } from '../auth/caller';
import type { Transaction } from '../common/database';
import { listUsableNumbers } from '../delivery-numbers/delivery-number-repository';
import { lockMasterClock } from '../master/master-clock-repository';
import { saveMasterData } from '../master/master-save-service';
import { lockLocationsAndListOpenOrderIds } from '../orders/order-repository';
import { writeOrders, type WriteScope } from '../orders/order-write-service';
import { loadReferencedRecords, lockLocationKeys } from '../orders/reference-repository';
import { listChangeReferences } from './change-references';

interface BatchScope extends WriteScope {
  /** As `DecisionContext.restoredAt`. Omitted for a write that devices never resend. */
  restoredAt?: string;
}

function createGetter<Row>(rows: Row[], key: keyof Row): (value: string) => Row | undefined {
  const rowsByKey = new Map<unknown, Row>(rows.map((row) => [row[key], row]));
  return (value) => rowsByKey.get(value);
}

/** The children of a split inherit the parent's locations and haulier, which the change does not name. */
function listSplitOrderIds(changes: readonly Change[]): string[] {
  return changes.filter((change) => change.kind === 'splitOrder').map((change) => change.orderId);
}

async function loadMasterLookup(
  transaction: Transaction,
  caller: Caller,
  changes: readonly Change[],
  { locations, orders }: { locations: Location[]; orders: OrderWorkingSet },
): Promise<MasterLookup> {
  const inheritedHaulierIds = listSplitOrderIds(changes).map(
    (orderId) => orders.getOrder(orderId)?.order.haulierId ?? null,
  );
  const { articles, foresters, hauliers } = await loadReferencedRecords(transaction, {
    articles: listChangeReferences(changes, 'articleCodes'),
    foresters: listChangeReferences(changes, 'foresterIds'),
    hauliers: [...listChangeReferences(changes, 'haulierIds'), ...inheritedHaulierIds],
  });
  const numbers = await listUsableNumbers(
    transaction,
    caller,
    listChangeReferences(changes, 'deliveryNumbers'),
  );
  const getDeliveryNumber = createGetter(numbers, 'value');
  return {
    getArticle: createGetter(articles, 'code'),
    getLocation: createGetter(locations, 'id'),
    getHaulier: createGetter(hauliers, 'id'),
    getForester: createGetter(foresters, 'id'),
    isPartner: (orgId) => caller.partnerOrgIds.includes(orgId),
    canUseDeliveryNumber(value, usedAt) {
      const entry = getDeliveryNumber(value);
      return entry !== undefined && listAvailableDeliveryNumbers([entry], usedAt).length > 0;
    },
  };
}

/** Takes the locks that the location changes among `changes` need, and returns the open orders they affect. */
async function lockEditedLocations(transaction: Transaction, changes: readonly Change[]): Promise<string[]> {
  if (changes.every(isOrderChange)) return [];
  await lockMasterClock(transaction);
  const { locations } = await loadReferencedRecords(transaction, {
    locations: changes.filter((change) => change.kind === 'saveRoutes').map((change) => change.locationId),
  });
  // The rules refuse an edit of a public location, and locking a mill's orders would stall the whole hub.
  const editableIds = locations.filter(({ orgId }) => orgId !== null).map(({ id }) => id);
  return lockLocationsAndListOpenOrderIds(transaction, editableIds);
}

function republishAffectedOrders(orders: OrderWorkingSet, orderIds: string[], locations: Location[]): void {
  const locationIds = new Set<string | null>(locations.map((location) => location.id));
  for (const aggregate of orderIds.flatMap((orderId) => orders.getOrder(orderId) ?? [])) {
    const { locationId, destinationId } = aggregate.order;
    if (locationIds.has(locationId) || locationIds.has(destinationId)) orders.putOrder(aggregate);
  }
}

/** Locks and loads all that the caller's `changes` refer to, and stores what `decide` does with the batch. */
export async function writeBatch<Result>(
  scope: BatchScope,
  caller: Caller,
  changes: readonly Change[],
  decide: (batch: HubBatch, orders: OrderWorkingSet) => Result | Promise<Result>,
): Promise<Result> {
  const { transaction, restoredAt } = scope;
  const openOrderIds = await lockEditedLocations(transaction, changes);
  const locations = await lockLocationKeys(
    transaction,
    listChangeReferences(changes, 'locationIds'),
    listSplitOrderIds(changes),
  );

  return writeOrders(scope, [...changes.flatMap(listReferencedOrderIds), ...openOrderIds], async (orders) => {
    const master = await loadMasterLookup(transaction, caller, changes, { locations, orders });
    const now = new Date().toISOString();
    const batch = new HubBatch({ actor: caller.user, master, orders, now, restoredAt });
    const result = await decide(batch, orders);

    const changedLocations = batch.listChangedLocations();
    if (changedLocations.length > 0) await saveMasterData(transaction, { locations: changedLocations });
    republishAffectedOrders(orders, openOrderIds, changedLocations);
    return result;
  });
}
