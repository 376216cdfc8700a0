import isDeepEqual from 'fast-deep-equal';
import type { ChangeOfKind } from '../../changes/change';
import { LIMITS } from '../../model/limits';
import type { ImportReference, OrderAggregate } from '../../model/order';
import { patchOrder, recordEvent, releaseAssignee } from '../aggregate-updates';
import { authoriseAction, authoriseStatusChange, requireOrder } from '../authorisation';
import type { ChangeContext, OrderLookup } from '../context';
import { canFallBackToExchange } from '../hub-steps';
import { compareImportRevisions } from '../import-revisions';
import { countLateRecords } from '../progress';
import { ConflictError, RejectionError } from '../rejection';

export function declineOrder(change: ChangeOfKind<'declineOrder'>, context: ChangeContext): OrderAggregate[] {
  const current = requireOrder(change.orderId, context);
  const rule = authoriseStatusChange(current, 'decline', change.note, context);
  const declined = releaseAssignee(recordEvent(current, rule, context, change), context);
  if (!canFallBackToExchange(current.order, context.orders)) return [declined];
  return [
    recordEvent(declined, { action: 'fallBack', to: 'posted' }, { actor: null, metadata: context.metadata }),
  ];
}

/** The parts of a split have no `importReference` of their own. */
function findImportReference({ order }: OrderAggregate, orders: OrderLookup): ImportReference | null {
  const parent = order.parentOrderId === null ? undefined : orders.getOrder(order.parentOrderId);
  return parent ? findImportReference(parent, orders) : order.importReference;
}

export function cancelOrder(change: ChangeOfKind<'cancelOrder'>, context: ChangeContext): OrderAggregate[] {
  const current = requireOrder(change.orderId, context);
  const rule = authoriseStatusChange(current, 'cancel', change.note, context);
  const stored = findImportReference(current, context.orders);
  if (
    change.importReference &&
    stored &&
    compareImportRevisions(change.importReference, stored) === 'older'
  ) {
    throw new ConflictError();
  }
  return [recordEvent(current, rule, context, change)];
}

export function closeOrder(change: ChangeOfKind<'closeOrder'>, context: ChangeContext): OrderAggregate[] {
  const current = requireOrder(change.orderId, context);
  const rule = authoriseStatusChange(current, 'close', change.note, context);
  return [recordEvent(current, rule, context, change)];
}

export function reviewLateWork(
  change: ChangeOfKind<'reviewLateWork'>,
  context: ChangeContext,
): OrderAggregate[] {
  const current = requireOrder(change.orderId, context);
  const rule = authoriseAction(current, 'reviewLateWork', context);
  const needsReview = current.order.needsReview && countLateRecords(current) > change.seenRecordCount;
  return [recordEvent(patchOrder(current, { needsReview }), rule, context, change)];
}

/** The parts of a split order inherited its partners, so they follow a change of them too. */
function applySharing(
  current: OrderAggregate,
  change: ChangeOfKind<'shareOrder'>,
  context: ChangeContext,
): OrderAggregate[] {
  const allOrgIds = new Set([...current.order.sharedWithOrgIds, ...change.addedOrgIds]);
  const sharedWithOrgIds = [...allOrgIds].filter((orgId) => !change.removedOrgIds.includes(orgId));
  if (sharedWithOrgIds.length > LIMITS.maxSharedOrganisations) {
    throw new RejectionError('tooManyPartners', 'addedOrgIds');
  }
  const changedParts = context.orders
    .listChildOrders(current.order.id)
    .flatMap((part) => applySharing(part, change, context));
  if (isDeepEqual(sharedWithOrgIds, current.order.sharedWithOrgIds)) return changedParts;
  return [patchOrder(current, { sharedWithOrgIds }), ...changedParts];
}

export function shareOrder(change: ChangeOfKind<'shareOrder'>, context: ChangeContext): OrderAggregate[] {
  const current = requireOrder(change.orderId, context);
  authoriseAction(current, 'share', context);
  change.addedOrgIds.forEach((orgId, index) => {
    if (!context.master.isPartner(orgId)) throw new RejectionError('unknownPartner', `addedOrgIds.${index}`);
  });
  return applySharing(current, change, context);
}
