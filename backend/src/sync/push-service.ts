import { createRejection, listReferencedOrderIds, type SyncItemResult } from '@stammweg/domain';
import { isTransientDatabaseError } from '../common/database';
import type { DatabaseContext } from '../common/database-context';
import { PushQueue } from './push-queue';
import { buildRejectedResult, writePushes, type Push } from './push-write-service';
import { hasLocationChange } from './received-item';

/** A larger push would delay the others of its group. */
const MAX_GROUPED_ITEM_COUNT = 20;

type ItemPushQueue = PushQueue<Push, SyncItemResult[]>;

/** Returns no results if the pushes cannot be stored. A transient error fails the requests, so that the items stay queued. */
async function attemptPushes(context: DatabaseContext, pushes: Push[]): Promise<Map<Push, SyncItemResult[]>> {
  try {
    return await writePushes(context, pushes);
  } catch (error) {
    if (isTransientDatabaseError(error)) throw error;
    const itemCount = pushes.flatMap(({ items }) => items).length;
    context.logger.error({ err: error, itemCount }, 'Sync items could not be stored');
    return new Map();
  }
}

/** Halves a push that could not be stored until the item at fault is alone, so that it blocks no other order. */
async function bisectPush(context: DatabaseContext, push: Push): Promise<SyncItemResult[]> {
  const { items, blockedOrderIds } = push;
  if (items.length === 1) {
    // Two users who import one file create the same order id. The second attempt finds the winner's order.
    const results = (await attemptPushes(context, [push])).get(push);
    return results ?? items.map(({ id }) => buildRejectedResult(id, createRejection('processingFailed')));
  }

  const firstHalf = items.slice(0, Math.ceil(items.length / 2));
  const firstResults = await pushSeparately(context, { ...push, items: firstHalf });
  const rejectedOrderIds = firstHalf
    .filter((_item, index) => firstResults[index]?.status === 'rejected')
    .flatMap(({ targetOrderIds }) => targetOrderIds);
  const secondResults = await pushSeparately(context, {
    ...push,
    items: items.slice(firstHalf.length),
    blockedOrderIds: [...blockedOrderIds, ...rejectedOrderIds],
  });
  return [...firstResults, ...secondResults];
}

async function pushSeparately(context: DatabaseContext, push: Push): Promise<SyncItemResult[]> {
  return (await attemptPushes(context, [push])).get(push) ?? bisectPush(context, push);
}

export function createPushQueue(context: DatabaseContext): ItemPushQueue {
  return new PushQueue((pushes) => attemptPushes(context, pushes));
}

/** Applies a device's outbox items in sequence, and returns one result for each. */
export async function pushItems(
  context: DatabaseContext,
  queue: ItemPushQueue,
  push: Push,
): Promise<SyncItemResult[]> {
  const { caller, items } = push;
  // A location change locks the master clock, for which a whole group would wait during an import.
  if (items.length > MAX_GROUPED_ITEM_COUNT || hasLocationChange(items)) return pushSeparately(context, push);

  // Mail is derived from an order's states before and after a transaction, which assumes one actor.
  const orderIds = items.flatMap(({ item }) => (item ? listReferencedOrderIds(item.payload) : []));
  const results = await queue.enqueuePush(push, [caller.user.id, ...orderIds]);
  return results ?? pushSeparately(context, push);
}
