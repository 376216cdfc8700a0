import type { Actor } from '../model/master-data';
import type { Order, OrderAggregate } from '../model/order';
import { isEndedStatus, type OrderAction } from '../model/status';
import { commitVersion, patchOrder, recordEvent, releaseAssignee } from './aggregate-updates';
import type { EventOrigin, OrderLookup } from './context';
import { advanceStatusToLoads } from './handlers/loads';
import { findHoldBackEvent } from './hold-back';
import { canUseExchange, findRuleForParties } from './permissions';
import { calculateOutstandingQuantity, isTimberHeldBack } from './pile-balance';
import { createRejection, type Rejection } from './rejection';
import type { OrderWorkingSet } from './working-set';

// Steps that only the hub takes. A step returns the new order, or null if it is not due.

type StepMetadata = EventOrigin['metadata'];

function applyHubAction(
  aggregate: OrderAggregate,
  action: OrderAction,
  metadata: StepMetadata,
): OrderAggregate | null {
  const rule = findRuleForParties(aggregate.order, action, ['hub']);
  const origin = { actor: null, metadata };
  return rule ? commitVersion(recordEvent(aggregate, rule, origin), origin) : null;
}

/** The hub does not offer timber on the exchange that the forester is holding back. */
export function canFallBackToExchange(
  { fallbackToExchange, sourceOrderId }: Order,
  orders: OrderLookup,
): boolean {
  const source = sourceOrderId === null ? undefined : orders.getOrder(sourceOrderId);
  return fallbackToExchange && !isTimberHeldBack(source);
}

/** Posts an assignment whose reply deadline has passed at `metadata.createdAt`, or else returns it to draft. */
export function applyReplyDeadline(
  aggregate: OrderAggregate,
  orders: OrderLookup,
  metadata: StepMetadata,
): OrderAggregate | null {
  const { status, replyDeadline } = aggregate.order;
  if (status !== 'assigned' || replyDeadline === null || replyDeadline > metadata.createdAt) return null;
  const action = canFallBackToExchange(aggregate.order, orders) ? 'fallBack' : 'expire';
  return applyHubAction(releaseAssignee(aggregate, { actor: null, metadata }), action, metadata);
}

/** A request whose window has ended is not offered on the exchange. Both parameters are plain dates. */
export function hasWindowEnded(plannedEnd: string | null, today: string): boolean {
  return plannedEnd !== null && plannedEnd < today;
}

/** Returns a posting to draft once its window has ended. `today` is a plain date in the hub's time zone. */
export function expirePosting(
  aggregate: OrderAggregate,
  today: string,
  metadata: StepMetadata,
): OrderAggregate | null {
  const { status, plannedEnd } = aggregate.order;
  const isDue = status === 'posted' && hasWindowEnded(plannedEnd, today);
  return isDue ? applyHubAction(aggregate, 'expire', metadata) : null;
}

/** Returns a posting to its dispatcher after a restore, because the backup may lack its acceptance. */
export function recallPosting(aggregate: OrderAggregate, metadata: StepMetadata): OrderAggregate | null {
  return aggregate.order.onExchange ? applyHubAction(aggregate, 'withdraw', metadata) : null;
}

/** Recalls a posting that was made before `restoredAt` and has reached the hub again through a resend. */
export function recallResentPosting(
  aggregate: OrderAggregate,
  restoredAt: string,
  metadata: StepMetadata,
): OrderAggregate | null {
  const postedAt = aggregate.events
    .filter(({ action }) => action === 'post' || action === 'fallBack')
    .at(-1)?.at;
  return postedAt !== undefined && postedAt < restoredAt ? recallPosting(aggregate, metadata) : null;
}

/** Apps that do not know `holdBackTimber` still show the `withdraw` before it. */
function withdrawHeldBackPosting(posting: OrderAggregate, metadata: StepMetadata): OrderAggregate | null {
  const withdrawn = recordEvent(posting, { action: 'withdraw', to: 'draft' }, { actor: null, metadata });
  return applyHubAction(withdrawn, 'holdBackTimber', metadata);
}

/** Records on `transport` that the timber of `source` is held back or released, unless it says so already. */
function applyHoldBack(
  transport: OrderAggregate,
  source: OrderAggregate,
  metadata: StepMetadata,
): OrderAggregate | null {
  const recordedAction = findHoldBackEvent(transport)?.action;
  const hasNotice = recordedAction === 'holdBackTimber';
  if (!isTimberHeldBack(source))
    return hasNotice ? applyHubAction(transport, 'releaseTimber', metadata) : null;
  if (transport.order.onExchange) return withdrawHeldBackPosting(transport, metadata);
  if (hasNotice) return null;
  const hasTimberToLoad = transport.order.haulierId !== null && calculateOutstandingQuantity(transport) > 0;
  const hasOutdatedRelease = recordedAction === 'releaseTimber';
  return hasTimberToLoad || hasOutdatedRelease ? applyHubAction(transport, 'holdBackTimber', metadata) : null;
}

function endContainer(
  aggregate: OrderAggregate,
  orders: OrderLookup,
  metadata: StepMetadata,
): OrderAggregate | null {
  const statuses = orders.listChildOrders(aggregate.order.id).map((child) => child.order.status);
  if (statuses.length === 0 || !statuses.every(isEndedStatus)) return null;
  const step = statuses.includes('closed')
    ? ({ action: 'close', to: 'closed' } as const)
    : ({ action: 'cancel', to: 'cancelled' } as const);
  const origin = { actor: null, metadata };
  return commitVersion(recordEvent(aggregate, step, origin), origin);
}

/** Ends a container whose children have ended, or closes a felling order whose transports are delivered. */
function completeOrderIfDue(
  aggregate: OrderAggregate,
  orders: OrderLookup,
  metadata: StepMetadata,
): OrderAggregate | null {
  const { id, status, isContainer } = aggregate.order;
  if (isEndedStatus(status)) return null;
  if (isContainer) return endContainer(aggregate, orders, metadata);
  if (status !== 'harvested') return null;

  const transports = orders
    .listLinkedTransports(id)
    .filter(({ order }) => !order.isContainer && order.status !== 'cancelled');
  const areAllDelivered = transports.every(
    ({ order }) => order.status === 'delivered' || order.status === 'closed',
  );
  return transports.length > 0 && areAllDelivered ? applyHubAction(aggregate, 'close', metadata) : null;
}

/** Applies the steps that are due on the order and its transports, then those on its parent and source. */
export function applyAutomaticSteps(
  orders: OrderWorkingSet,
  orderId: string | null,
  metadata: StepMetadata,
): void {
  const aggregate = orderId === null ? undefined : orders.getOrder(orderId);
  if (!aggregate) return;
  const updated =
    applyHubAction(aggregate, 'receive', metadata) ?? completeOrderIfDue(aggregate, orders, metadata);
  if (updated) orders.putOrder(updated);
  for (const transport of orders.listLinkedTransports(aggregate.order.id)) {
    const updatedTransport = applyHoldBack(transport, aggregate, metadata);
    if (updatedTransport) orders.putOrder(updatedTransport);
  }
  applyAutomaticSteps(orders, aggregate.order.parentOrderId, metadata);
  applyAutomaticSteps(orders, aggregate.order.sourceOrderId, metadata);
}

export type ClaimDecision =
  | { outcome: 'claimed'; aggregate: OrderAggregate }
  | { outcome: 'alreadyOwned' }
  | { outcome: 'rejected'; rejection: Rejection };

/** Decides an accept on the exchange. The caller holds the order's lock. */
export function decideClaim(
  aggregate: OrderAggregate | undefined,
  actor: Actor,
  metadata: StepMetadata,
): ClaimDecision {
  if (!canUseExchange(actor)) return { outcome: 'rejected', rejection: createRejection('notPermitted') };
  // An order that was never posted must look like one that does not exist.
  if (!aggregate?.events.some((event) => event.status === 'posted')) {
    return { outcome: 'rejected', rejection: createRejection('orderNotFound', 'id') };
  }

  const { order } = aggregate;
  const isOwned =
    order.haulierId === actor.haulierId && order.status !== 'assigned' && order.status !== 'cancelled';
  if (isOwned) return { outcome: 'alreadyOwned' };
  const rule = findRuleForParties(order, 'claim', ['hub']);
  if (!rule) return { outcome: 'rejected', rejection: createRejection('alreadyTaken') };

  const origin = { actor, metadata };
  const claimed = recordEvent(patchOrder(aggregate, { haulierId: actor.haulierId }), rule, origin);
  return { outcome: 'claimed', aggregate: commitVersion(advanceStatusToLoads(claimed, origin), origin) };
}
