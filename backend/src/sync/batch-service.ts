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
import type { StatementBatch } from '../common/statement-batch';
import { listUsableNumbers } from '../delivery-numbers/delivery-number-repository';
import { lockMasterClock } from '../master/master-clock-repository';
import { saveMasterData } from '../master/master-save-service';
import { lockLocationsAndListOpenOrderIds } from '../orders/order-repository';
import { writeOrders, type WriteScope } from '../orders/order-write-service';
import { loadReferencedRecords, lockLocationKeys } from '../orders/reference-repository';
import { listChangeReferences } from './change-references';

/** The changes of one user. */
interface BatchRequest {
  caller: Caller;
  changes: readonly Change[];
  /** As `DecisionContext.restoredAt`. Omitted for a write that devices never resend. */
  restoredAt?: string;
}

interface OpenBatch {
  batch: HubBatch;
  orders: OrderWorkingSet;
  statements: StatementBatch;
}

type RecordLookup = Omit<MasterLookup, keyof CallerLookup>;
type CallerLookup = Pick<MasterLookup, 'isPartner' | 'canUseDeliveryNumber'>;

function createGetter<Row>(rows: Row[], key: keyof Row): (value: string) => Row | undefined {
  const rowsByKey = new Map<unknown, Row>(rows.map((row) => [row[key], row]));
  return (value) => rowsByKey.get(value);
}

/** The children of a split inherit the parent's locations and haulier, which the change does not name. */
function listSplitOrderIds(changes: readonly Change[]): string[] {
  return changes.filter((change) => change.kind === 'splitOrder').map((change) => change.orderId);
}

async function loadRecordLookup(
  transaction: Transaction,
  changes: readonly Change[],
  { locations, orders }: { locations: Location[]; orders: OrderWorkingSet },
): Promise<RecordLookup> {
  const inheritedHaulierIds = listSplitOrderIds(changes).map(
    (orderId) => orders.getOrder(orderId)?.order.haulierId ?? null,
  );
  const { articles, foresters, hauliers } = await loadReferencedRecords(transaction, {
    articles: listChangeReferences(changes, 'articleCodes'),
    foresters: listChangeReferences(changes, 'foresterIds'),
    hauliers: [...listChangeReferences(changes, 'haulierIds'), ...inheritedHaulierIds],
  });
  return {
    getArticle: createGetter(articles, 'code'),
    getLocation: createGetter(locations, 'id'),
    getHaulier: createGetter(hauliers, 'id'),
    getForester: createGetter(foresters, 'id'),
  };
}

async function loadCallerLookup(
  transaction: Transaction,
  { caller, changes }: BatchRequest,
): Promise<CallerLookup> {
  const values = listChangeReferences(changes, 'deliveryNumbers');
  const getDeliveryNumber = createGetter(await listUsableNumbers(transaction, caller, values), 'value');
  return {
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

/** Locks and loads all that `requests` refer to, and stores what `decide` does with the batch of each. */
export async function writeBatches<Request extends BatchRequest>(
  scope: WriteScope,
  requests: readonly Request[],
  decide: (openBatch: OpenBatch, request: Request) => void | Promise<void>,
): Promise<void> {
  const { transaction } = scope;
  const changes = requests.flatMap((request) => request.changes);
  const openOrderIds = await lockEditedLocations(transaction, changes);
  const locations = await lockLocationKeys(
    transaction,
    listChangeReferences(changes, 'locationIds'),
    listSplitOrderIds(changes),
  );

  const orderIds = [...changes.flatMap(listReferencedOrderIds), ...openOrderIds];
  return writeOrders(scope, orderIds, async (orders, statements) => {
    const records = await loadRecordLookup(transaction, changes, { locations, orders });
    for (const request of requests) {
      const { caller, restoredAt } = request;
      const master = { ...records, ...(await loadCallerLookup(transaction, request)) };
      const batch = new HubBatch({
        actor: caller.user,
        master,
        orders,
        now: new Date().toISOString(),
        restoredAt,
      });
      await decide({ batch, orders, statements }, request);

      const changedLocations = batch.listChangedLocations();
      if (changedLocations.length > 0) await saveMasterData(transaction, { locations: changedLocations });
      republishAffectedOrders(orders, openOrderIds, changedLocations);
    }
  });
}
