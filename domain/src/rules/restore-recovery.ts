import { isOrderChange } from '../changes/change';
import type { OutboxItem } from '../changes/outbox-item';
import type { DecisionContext } from './context';
import { decideChange, type Decision } from './decide-change';
import { createRejection, type RejectionCode } from './rejection';
import { canSeeOrder } from './visibility';

/** Rejections that another device's resend can resolve. */
const MISSING_RECORD_CODES: readonly RejectionCode[] = [
  'orderNotFound',
  'unknownLocation',
  'unknownLine',
  'unknownPile',
  'unknownLoad',
];

/** Whether the user acted on a state that the restored backup may lack. */
function mayDependOnLostState(item: OutboxItem, { restoredAt, orders, actor }: DecisionContext): boolean {
  if (restoredAt === undefined) return false;
  const order = isOrderChange(item.payload) ? orders.getOrder(item.payload.orderId)?.order : undefined;
  const visibleVersion = order && canSeeOrder(order, actor) ? order.version : 0;
  return item.createdAt < restoredAt || item.version > visibleVersion;
}

/**
 * As `decideChange`. After a restore, however, devices resend in another sequence than they first sent,
 * so an item that no longer fits becomes late work or a conflict, or stays queued until its order is back.
 */
export function decideChangeOnHub(item: OutboxItem, context: DecisionContext): Decision {
  const decision = decideChange(item, context);
  if (decision.outcome !== 'rejected' || !mayDependOnLostState(item, context)) return decision;

  // Versions from before the restore do not compare with the current ones. At 0, every event counts as unseen.
  const retry = decideChange({ ...item, version: 0 }, context);
  if (retry.outcome !== 'rejected' || !MISSING_RECORD_CODES.includes(retry.rejection.code)) return retry;
  return { outcome: 'rejected', rejection: createRejection('blockedByEarlierItem') };
}
