import type { ChangeOfKind } from '../../changes/change';
import type { TransportTarget } from '../../changes/inputs';
import type { OrderAggregate } from '../../model/order';
import { patchOrder, recordEvent, releaseAssignee, type EventDetails } from '../aggregate-updates';
import { authoriseStatusChange, listUnseenEvents, requireOrder } from '../authorisation';
import type { ChangeContext } from '../context';
import { isHoldBackStep } from '../hold-back';
import { TERM_FIELD_NAMES } from '../order-fields';
import { findActionRule } from '../permissions';
import { ConflictError, RejectionError } from '../rejection';
import { assertReadyToSend, assertTimberReleased, assertUsableDeliveryNumber } from '../validation';
import { advanceStatusToLoads } from './loads';

export function getDispatchAction(target: TransportTarget): 'assign' | 'post' {
  return target.type === 'haulier' ? 'assign' : 'post';
}

/** Assigns or posts a transport that has no haulier. The caller has authorised it. */
export function addressTransport(
  aggregate: OrderAggregate,
  target: TransportTarget,
  context: ChangeContext,
  details: EventDetails = {},
): OrderAggregate {
  assertReadyToSend(aggregate.order);
  if (target.type === 'exchange') {
    assertTimberReleased(aggregate.order.sourceOrderId, context);
    return recordEvent(aggregate, { action: 'post', to: 'posted' }, context, details);
  }

  if (!context.master.getHaulier(target.haulierId)?.active) {
    throw new RejectionError('unknownHaulier', 'target.haulierId');
  }
  const assigned = patchOrder(aggregate, {
    haulierId: target.haulierId,
    fallbackToExchange: target.fallbackToExchange,
    replyDeadline: target.fallbackToExchange ? target.replyDeadline : null,
  });
  return recordEvent(assigned, { action: 'assign', to: 'assigned' }, context, details);
}

function returnToDraft(
  aggregate: OrderAggregate,
  context: ChangeContext,
  details: EventDetails,
): OrderAggregate {
  return releaseAssignee(
    recordEvent(aggregate, { action: 'withdraw', to: 'draft' }, context, details),
    context,
  );
}

export function dispatchTransport(
  change: ChangeOfKind<'dispatchTransport'>,
  context: ChangeContext,
): OrderAggregate[] {
  let aggregate = requireOrder(change.orderId, context);
  authoriseStatusChange(aggregate, getDispatchAction(change.target), change.note, context);
  if (aggregate.order.deliveryNumber === null && change.deliveryNumber) {
    assertUsableDeliveryNumber(change.deliveryNumber, 'deliveryNumber', context);
    aggregate = patchOrder(aggregate, { deliveryNumber: change.deliveryNumber });
  }
  if (aggregate.order.status === 'draft')
    return [addressTransport(aggregate, change.target, context, change)];

  // The reason for a reassignment may name the previous haulier, so it goes on the event in their scope.
  return [addressTransport(returnToDraft(aggregate, context, change), change.target, context)];
}

export function withdrawTransport(
  change: ChangeOfKind<'withdrawTransport'>,
  context: ChangeContext,
): OrderAggregate[] {
  const current = requireOrder(change.orderId, context);
  authoriseStatusChange(current, 'withdraw', change.note, context);
  return [returnToDraft(current, context, change)];
}

/** Undoes the reply deadline for a haulier who accepted offline before it, if at most a hold-back has followed. */
function restoreLapsedAssignment(
  aggregate: OrderAggregate,
  { actor, metadata }: ChangeContext,
): OrderAggregate {
  const lastEvent = aggregate.events.findLast((event) => !isHoldBackStep(event, aggregate.events));
  const former = aggregate.order.formerAssignees.at(-1);
  if (!lastEvent || !former) return aggregate;
  const precedesRelease = lastEvent.orderVersion === former.orderVersion && metadata.createdAt < lastEvent.at;
  const wasReleasedByHub = former.assigneeId === actor.haulierId && former.releasedByUserId === null;
  if (!precedesRelease || !wasReleasedByHub) return aggregate;
  return patchOrder(aggregate, { status: 'assigned', haulierId: actor.haulierId, fallbackToExchange: true });
}

export function acceptAssignment(
  change: ChangeOfKind<'acceptAssignment'>,
  context: ChangeContext,
): OrderAggregate[] {
  const current = restoreLapsedAssignment(requireOrder(change.orderId, context), context);
  const { order } = current;
  const isAcceptedByOwnFirm =
    order.status !== 'assigned' && findActionRule(order, 'recordLoad', context.actor);
  if (isAcceptedByOwnFirm) {
    return change.note ? [recordEvent(current, { action: 'updateStatus' }, context, change)] : [];
  }

  const rule = authoriseStatusChange(current, 'accept', change.note, context);
  const hasUnseenTerms = listUnseenEvents(current, context).some((event) =>
    event.changedFields.some((name) => TERM_FIELD_NAMES.includes(name)),
  );
  if (hasUnseenTerms) throw new ConflictError();
  const accepted = recordEvent(patchOrder(current, { replyDeadline: null }), rule, context, change);
  return [advanceStatusToLoads(accepted, context)];
}
