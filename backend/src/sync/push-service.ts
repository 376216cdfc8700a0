import {
  createRejection,
  recallResentPosting,
  type HubBatch,
  type OrderWorkingSet,
  type Rejection,
  type SyncItemResult,
} from '@stammweg/domain';
import type { Caller } from '../auth/caller';
import { isTransientDatabaseError } from '../common/database';
import type { HubContext } from '../common/hub-context';
import { createWriteMetadata } from '../orders/order-write-service';
import { writeBatch } from './batch-service';
import { hashContent, insertReceipts, lockReceipts, type Receipt } from './receipt-repository';
import { validateItem, type ReceivedItem } from './received-item';
import { findRecentRestoreTime } from './restore-repository';

type ItemReceipt = Receipt<SyncItemResult>;

function buildRejectedResult(id: string, reason: Rejection): SyncItemResult {
  return { id, status: 'rejected', reason };
}

/** Answers from the item's receipt if there is one. Otherwise decides the item and adds its receipt. */
function resolveItemResult(
  batch: HubBatch,
  received: ReceivedItem,
  receipts: Map<string, ItemReceipt>,
): SyncItemResult {
  const { id } = received;
  if (!received.item) return buildRejectedResult(id, received.rejection);

  const contentHash = hashContent(received.item.payload);
  const receipt = receipts.get(id);
  if (receipt?.contentHash === contentHash) return receipt.result;
  if (receipt) return buildRejectedResult(id, createRejection('idInUse', 'id'));

  const result = batch.decideItem(received.item);
  const staysQueued = result.status === 'rejected' && result.reason.code === 'blockedByEarlierItem';
  if (!staysQueued) receipts.set(id, { id, contentHash, result });
  return result;
}

function recallResentPostings(orders: OrderWorkingSet, restoredAt: string): void {
  for (const aggregate of orders.listChangedOrders()) {
    const recalled = recallResentPosting(aggregate, restoredAt, createWriteMetadata());
    if (recalled) orders.putOrder(recalled);
  }
}

function pushInOneTransaction(
  { database, settings }: HubContext,
  caller: Caller,
  items: ReceivedItem[],
  blockedOrderIds: string[],
): Promise<SyncItemResult[]> {
  return database.transaction(async (transaction) => {
    const itemIds = items.map(({ id }) => id);
    const storedReceipts = await lockReceipts<SyncItemResult>(transaction, caller.user.id, itemIds);
    const receipts = new Map(storedReceipts.map((receipt) => [receipt.id, receipt]));
    const changes = items.flatMap(({ id, item }) => (item && !receipts.has(id) ? item.payload : []));
    const restoredAt = await findRecentRestoreTime(transaction);

    return writeBatch({ transaction, settings, restoredAt }, caller, changes, async (batch, orders) => {
      batch.blockOrders(blockedOrderIds);
      const results = items.map((received) => {
        const result = resolveItemResult(batch, received, receipts);
        if (result.status === 'rejected') batch.blockOrders(received.targetOrderIds);
        return result;
      });
      if (restoredAt) recallResentPostings(orders, restoredAt);
      const newReceipts = [...receipts.values()].slice(storedReceipts.length);
      await insertReceipts(transaction, caller.user.id, newReceipts);
      return results;
    });
  });
}

/** Returns null if the items cannot be stored. A transient error fails the request, so that they stay queued. */
async function attemptPush(
  context: HubContext,
  caller: Caller,
  items: ReceivedItem[],
  blockedOrderIds: string[],
): Promise<SyncItemResult[] | null> {
  try {
    return await pushInOneTransaction(context, caller, items, blockedOrderIds);
  } catch (error) {
    if (isTransientDatabaseError(error)) throw error;
    context.logger.error({ err: error, itemCount: items.length }, 'Sync items could not be stored');
    return null;
  }
}

/** Halves a batch that cannot be stored until the item at fault is alone, so that it blocks no other order. */
async function pushOrBisect(
  context: HubContext,
  caller: Caller,
  items: ReceivedItem[],
  blockedOrderIds: string[],
): Promise<SyncItemResult[]> {
  const results = await attemptPush(context, caller, items, blockedOrderIds);
  if (results) return results;
  if (items.length === 1) {
    // Two users who import one file create the same order id. The second attempt finds the winner's order.
    const retryResults = await attemptPush(context, caller, items, blockedOrderIds);
    return (
      retryResults ?? items.map(({ id }) => buildRejectedResult(id, createRejection('processingFailed')))
    );
  }

  const firstHalf = items.slice(0, Math.ceil(items.length / 2));
  const firstResults = await pushOrBisect(context, caller, firstHalf, blockedOrderIds);
  const rejectedOrderIds = firstHalf
    .filter((_item, index) => firstResults[index]?.status === 'rejected')
    .flatMap(({ targetOrderIds }) => targetOrderIds);
  const secondHalf = items.slice(firstHalf.length);
  const secondResults = await pushOrBisect(context, caller, secondHalf, [
    ...blockedOrderIds,
    ...rejectedOrderIds,
  ]);
  return [...firstResults, ...secondResults];
}

/** Applies a device's outbox items in sequence, and returns one result for each. */
export async function pushItems(
  context: HubContext,
  caller: Caller,
  rawItems: { id: string }[],
): Promise<SyncItemResult[]> {
  if (rawItems.length === 0) return [];
  return pushOrBisect(context, caller, rawItems.map(validateItem), []);
}
