import { tz } from '@date-fns/tz';
import type { Order } from '@stammweg/domain';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { awaitPipeline, type Transaction } from '../common/database';
import { enqueueJobs } from '../common/jobs';
import type { OrderWrite } from '../orders/order-write';

export const REPLY_DEADLINE_JOB_NAME = 'applyReplyDeadline';
export const POSTING_EXPIRY_JOB_NAME = 'expirePosting';

export interface ExchangeJobPayload {
  orderId: string;
  dueAt: string;
}

function getReplyDeadline({ status, replyDeadline }: Order): string | null {
  return status === 'assigned' ? replyDeadline : null;
}

/** Returns the midnight in `timeZone` that ends a posting's window. */
function getPostingExpiry({ onExchange, plannedEnd }: Order, timeZone: string): string | null {
  if (!onExchange || plannedEnd === null) return null;
  const midnight = addDays(parseISO(plannedEnd, { in: tz(timeZone) }), 1);
  return new Date(midnight.getTime()).toISOString();
}

function enqueueWhereDueTimeChanged(
  transaction: Transaction,
  name: string,
  writes: readonly OrderWrite[],
  getDueTime: (order: Order) => string | null,
): Promise<void> {
  const requests = writes.flatMap(({ before, after }) => {
    const dueAt = getDueTime(after.order);
    if (dueAt === null || (before && getDueTime(before.order) === dueAt)) return [];
    return { payload: { orderId: after.order.id, dueAt }, runAt: dueAt };
  });
  return enqueueJobs<ExchangeJobPayload>(transaction, { name }, requests);
}

/** Jobs are never cancelled: one that finds its order changed does nothing. */
export async function scheduleExchangeJobs(
  transaction: Transaction,
  writes: readonly OrderWrite[],
  timeZone: string,
): Promise<void> {
  await awaitPipeline([
    enqueueWhereDueTimeChanged(transaction, REPLY_DEADLINE_JOB_NAME, writes, getReplyDeadline),
    enqueueWhereDueTimeChanged(transaction, POSTING_EXPIRY_JOB_NAME, writes, (order) =>
      getPostingExpiry(order, timeZone),
    ),
  ]);
}
