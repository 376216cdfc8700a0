import {
  createRejection,
  recallResentPosting,
  type HubBatch,
  type OrderWorkingSet,
  type Rejection,
  type SyncItemResult,
} from '@stammweg/domain';
import type { Caller } from '../auth/caller';
import type { DatabaseContext } from '../common/database-context';
import { createWriteMetadata } from '../orders/order-write-service';
import { writeBatches } from './batch-service';
import { addReceiptInserts, hashContent, lockReceipts, type Receipt } from './receipt-repository';
import type { ReceivedItem } from './received-item';

/** The outbox items of one sync request, or a part of them. */
export interface Push {
  caller: Caller;
  items: ReceivedItem[];
  /** The orders of the request's earlier items that were rejected. */
  blockedOrderIds: string[];
  /** As `DecisionContext.restoredAt`. */
  restoredAt: string | undefined;
}

type ItemReceipt = Receipt<SyncItemResult>;

export function buildRejectedResult(id: string, reason: Rejection): SyncItemResult {
  return { id, status: 'rejected', reason };
}

/** Answers from the item's receipt if there is one. Otherwise decides the item and adds its receipt. */
function resolveItemResult(
  batch: HubBatch,
  userId: string,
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
  if (!staysQueued) receipts.set(id, { userId, id, contentHash, result });
  return result;
}

function decideItems(batch: HubBatch, push: Push, receipts: Map<string, ItemReceipt>): SyncItemResult[] {
  batch.blockOrders(push.blockedOrderIds);
  return push.items.map((received) => {
    const result = resolveItemResult(batch, push.caller.user.id, received, receipts);
    if (result.status === 'rejected') batch.blockOrders(received.targetOrderIds);
    return result;
  });
}

function recallResentPostings(orders: OrderWorkingSet, restoredAt: string): void {
  for (const aggregate of orders.listChangedOrders()) {
    const recalled = recallResentPosting(aggregate, restoredAt, createWriteMetadata());
    if (recalled) orders.putOrder(recalled);
  }
}

/** Decides and stores `pushes` in one transaction. Each must come from another user. */
export function writePushes(
  { database, settings }: DatabaseContext,
  pushes: readonly Push[],
): Promise<Map<Push, SyncItemResult[]>> {
  return database.transaction(async (transaction) => {
    const storedReceipts = await lockReceipts<SyncItemResult>(
      transaction,
      pushes.flatMap(({ caller, items }) => items.map(({ id }) => ({ userId: caller.user.id, id }))),
    );
    const requests = pushes.map((push) => {
      const ownReceipts = storedReceipts.filter(({ userId }) => userId === push.caller.user.id);
      const receipts = new Map(ownReceipts.map((receipt) => [receipt.id, receipt]));
      const changes = push.items.flatMap(({ id, item }) => (item && !receipts.has(id) ? item.payload : []));
      return { push, receipts, changes, caller: push.caller, restoredAt: push.restoredAt };
    });

    const resultsByPush = new Map<Push, SyncItemResult[]>();
    await writeBatches(
      { transaction, settings },
      requests,
      ({ batch, orders, statements }, { push, receipts }) => {
        const storedIds = new Set(receipts.keys());
        resultsByPush.set(push, decideItems(batch, push, receipts));
        if (push.restoredAt) recallResentPostings(orders, push.restoredAt);
        addReceiptInserts(
          statements,
          [...receipts.values()].filter(({ id }) => !storedIds.has(id)),
        );
      },
    );
    return resultsByPush;
  });
}
