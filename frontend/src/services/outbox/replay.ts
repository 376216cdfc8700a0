import {
  decideChange,
  listTargetOrderIds,
  OrderWorkingSet,
  type DecisionContext,
  type Location,
  type OrderAggregate,
  type SyncState,
} from '@stammweg/domain';
import { getSubjectId, type OutboxEntry, type OutboxState } from '../../db/outbox';
import { indexById } from './master-lookup';

// A replay only shows what the hub is expected to decide. An entry that no longer applies is skipped, and still sent.

function isAlreadyIncluded(
  { item, acknowledgedVersion }: OutboxEntry,
  confirmedVersions: Map<string, number>,
): boolean {
  const confirmedVersion = confirmedVersions.get(getSubjectId(item.payload)) ?? 0;
  return acknowledgedVersion !== null && confirmedVersion >= acknowledgedVersion;
}

export function replayOrderEntries(
  confirmedOrders: readonly OrderAggregate[],
  entries: readonly OutboxEntry[],
  context: Omit<DecisionContext, 'orders'>,
): OrderWorkingSet {
  const orders = new OrderWorkingSet(confirmedOrders);
  const confirmedVersions = new Map(confirmedOrders.map(({ order }) => [order.id, order.version]));
  for (const entry of entries) {
    const { createdRecord, item, state } = entry;
    if (createdRecord && 'order' in createdRecord) {
      if (!orders.getOrder(createdRecord.order.id)) orders.putOrder(createdRecord);
    } else if (state !== 'failed' && !isAlreadyIncluded(entry, confirmedVersions)) {
      const decision = decideChange(item, { ...context, orders });
      if (decision.outcome !== 'rejected') decision.orders.forEach((aggregate) => orders.putOrder(aggregate));
    }
  }
  return orders;
}

/** Returns the locations that `entries` create or change. */
export function replayLocationEntries(
  confirmedLocations: readonly Location[],
  entries: readonly OutboxEntry[],
  context: DecisionContext,
): Location[] {
  const confirmed = indexById(confirmedLocations);
  const changed = new Map<string, Location>();
  const master = { ...context.master, getLocation: (id: string) => changed.get(id) ?? confirmed.get(id) };
  for (const { createdRecord, item, state } of entries) {
    if (createdRecord && 'id' in createdRecord) {
      if (!confirmed.has(createdRecord.id)) changed.set(createdRecord.id, createdRecord);
    } else if (state !== 'failed') {
      const decision = decideChange(item, { ...context, master });
      if (decision.outcome !== 'rejected')
        decision.locations.forEach((location) => changed.set(location.id, location));
    }
  }
  return [...changed.values()];
}

/** In ascending precedence. */
const SYNC_STATE_BY_OUTBOX_STATE: readonly [OutboxState, SyncState][] = [
  ['held', 'local'],
  ['queued', 'queued'],
  ['failed', 'failed'],
];

/** Returns the sync state of each order that has unsent entries. */
export function deriveSyncStates(entries: readonly OutboxEntry[]): Map<string, SyncState> {
  const syncStates = new Map<string, SyncState>();
  for (const [outboxState, syncState] of SYNC_STATE_BY_OUTBOX_STATE) {
    const changes = entries.filter(({ state }) => state === outboxState).map(({ item }) => item.payload);
    for (const orderId of changes.flatMap(listTargetOrderIds)) syncStates.set(orderId, syncState);
  }
  return syncStates;
}
