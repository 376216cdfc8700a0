import isDeepEqual from 'fast-deep-equal';
import type { ChangeOfKind } from '../../changes/change';
import { LIMITS } from '../../model/limits';
import type { OrderAggregate } from '../../model/order';
import { patchOrder, recordEvent, releaseAssignee } from '../aggregate-updates';
import { authoriseAction, authoriseStatusChange, requireOrder } from '../authorisation';
import type { ChangeContext } from '../context';
import { RejectionError } from '../rejection';

export function declineOrder(change: ChangeOfKind<'declineOrder'>, context: ChangeContext): OrderAggregate[] {
  const current = requireOrder(change.orderId, context);
  const rule = authoriseStatusChange(current, 'decline', change.note, context);
  const declined = releaseAssignee(recordEvent(current, rule, context, change), context);
  if (!current.order.fallbackToExchange) return [declined];
  return [
    recordEvent(declined, { action: 'fallBack', to: 'posted' }, { actor: null, metadata: context.metadata }),
  ];
}

export function cancelOrder(change: ChangeOfKind<'cancelOrder'>, context: ChangeContext): OrderAggregate[] {
  const current = requireOrder(change.orderId, context);
  const rule = authoriseStatusChange(current, 'cancel', change.note, context);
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
  return [recordEvent(patchOrder(current, { needsReview: false }), rule, context, change)];
}

export function shareOrder(change: ChangeOfKind<'shareOrder'>, context: ChangeContext): OrderAggregate[] {
  const current = requireOrder(change.orderId, context);
  authoriseAction(current, 'share', context);
  change.addedOrgIds.forEach((orgId, index) => {
    if (!context.master.isPartner(orgId)) throw new RejectionError('unknownPartner', `addedOrgIds.${index}`);
  });

  const allOrgIds = new Set([...current.order.sharedWithOrgIds, ...change.addedOrgIds]);
  const sharedWithOrgIds = [...allOrgIds].filter((orgId) => !change.removedOrgIds.includes(orgId));
  if (sharedWithOrgIds.length > LIMITS.maxSharedOrganisations) {
    throw new RejectionError('tooManyPartners', 'addedOrgIds');
  }
  if (isDeepEqual(sharedWithOrgIds, current.order.sharedWithOrgIds)) return [];
  return [patchOrder(current, { sharedWithOrgIds })];
}
