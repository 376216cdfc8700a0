import type { ChangeOfKind } from '../../changes/change';
import type { SplitPart, TransportTarget } from '../../changes/inputs';
import { subtractQuantity, sumQuantities } from '../../lib/quantity';
import { LIMITS } from '../../model/limits';
import type { Order, OrderAggregate } from '../../model/order';
import { patchOrder, recordEvent, releaseAssignee } from '../aggregate-updates';
import { authoriseStatusChange, requireOrder } from '../authorisation';
import type { ChangeContext } from '../context';
import { getOrderFields } from '../order-fields';
import { findActionRule } from '../permissions';
import { RejectionError } from '../rejection';
import { assertUsableDeliveryNumber, assertWholePieces } from '../validation';
import { buildDraftAggregate } from './create-order';
import { addressTransport, getDispatchAction } from './dispatch';

/** Returns what is left to distribute; negative if the parts exceed `orderQuantity`. */
export function calculateSplitRemainder(orderQuantity: number, partQuantities: readonly number[]): number {
  return subtractQuantity(orderQuantity, sumQuantities(partQuantities));
}

export function isSplitBalanced(orderQuantity: number, partQuantities: readonly number[]): boolean {
  return Math.abs(calculateSplitRemainder(orderQuantity, partQuantities)) <= LIMITS.splitTolerance;
}

function getCurrentTarget({
  haulierId,
  onExchange,
  fallbackToExchange,
  replyDeadline,
}: Order): TransportTarget | null {
  if (haulierId !== null) return { type: 'haulier', haulierId, fallbackToExchange, replyDeadline };
  return onExchange ? { type: 'exchange' } : null;
}

/** A split must not let a client reassign, which only dispatchers may. */
function assertTargetPermitted(
  parent: Order,
  target: TransportTarget,
  field: string,
  context: ChangeContext,
): void {
  const isUnchanged = target.type === 'haulier' ? target.haulierId === parent.haulierId : parent.onExchange;
  if (!isUnchanged && !findActionRule(parent, getDispatchAction(target), context.actor)) {
    throw new RejectionError('notPermitted', field);
  }
}

function assertValidParts(parent: Order, parts: SplitPart[], context: ChangeContext): void {
  const quantities = parts.map((part) => part.quantity);
  if (!isSplitBalanced(parent.quantity, quantities)) throw new RejectionError('splitSumMismatch', 'parts');

  parts.forEach(({ quantity, deliveryNumber, target }, index) => {
    assertWholePieces({ quantity, unit: parent.unit }, `parts.${index}.quantity`);
    if (parent.type === 'felling' && (deliveryNumber || target)) {
      throw new RejectionError('fieldNotApplicable', `parts.${index}`);
    }
    if (target) assertTargetPermitted(parent, target, `parts.${index}.target`, context);
    if (deliveryNumber === null) return;

    const field = `parts.${index}.deliveryNumber`;
    if (parts.findIndex((part) => part.deliveryNumber === deliveryNumber) !== index) {
      throw new RejectionError('deliveryNumberUnavailable', field);
    }
    if (deliveryNumber !== parent.deliveryNumber) assertUsableDeliveryNumber(deliveryNumber, field, context);
  });
}

function buildChildOrder(parent: OrderAggregate, part: SplitPart, context: ChangeContext): OrderAggregate {
  const { order } = parent;
  const line = { id: part.id, articleCode: order.articleCode, unit: order.unit, quantity: part.quantity };
  const draft = buildDraftAggregate(
    part.id,
    order.type,
    { ...getOrderFields(parent), lines: [line] },
    context,
  );
  const child = patchOrder(draft, {
    parentOrderId: order.id,
    deliveryNumber: part.deliveryNumber,
    sourceOrderId: order.sourceOrderId,
    sourcePileId: order.sourcePileId,
    pileNumber: order.pileNumber,
    pileLat: order.pileLat,
    pileLng: order.pileLng,
    sharedWithOrgIds: order.sharedWithOrgIds,
  });
  if (order.type === 'felling') return recordEvent(child, { action: 'create', to: order.status }, context);

  const createdChild = recordEvent(child, { action: 'create' }, context);
  const target = part.target ?? getCurrentTarget(order);
  return target ? addressTransport(createdChild, target, context) : createdChild;
}

export function splitOrder(change: ChangeOfKind<'splitOrder'>, context: ChangeContext): OrderAggregate[] {
  const parent = requireOrder(change.orderId, context);
  const rule = authoriseStatusChange(parent, 'split', undefined, context);
  if (parent.lines.length > 1) throw new RejectionError('splitMultipleLines');

  const parts = change.parts.map((part, index) =>
    index === 0 ? { ...part, deliveryNumber: parent.order.deliveryNumber ?? part.deliveryNumber } : part,
  );
  assertValidParts(parent.order, parts, context);
  const children = parts.map((part) => buildChildOrder(parent, part, context));

  const container = recordEvent(
    patchOrder(parent, { isContainer: true, deliveryNumber: null }),
    rule,
    context,
  );
  // A forester keeps the container with its notes and photos, because every child stays theirs.
  return [parent.order.type === 'transport' ? releaseAssignee(container, context) : container, ...children];
}
