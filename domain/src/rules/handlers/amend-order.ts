import isDeepEqual from 'fast-deep-equal';
import type { ChangeOfKind } from '../../changes/change';
import type { OrderFieldName } from '../../changes/inputs';
import type { Order, OrderAggregate } from '../../model/order';
import type { OrderStatus } from '../../model/status';
import { patchOrder, recordEvent, releaseAssignee } from '../aggregate-updates';
import {
  authoriseAction,
  hasUnseenStatusChangeByOtherUser,
  listUnseenEvents,
  requireOrder,
} from '../authorisation';
import type { ChangeContext } from '../context';
import { advanceImportReference } from '../import-revisions';
import {
  getOrderFields,
  listChangedFields,
  listEditableFields,
  pickOrderFields,
  setOrderFields,
  TERM_FIELD_NAMES,
} from '../order-fields';
import { canCreateOrders } from '../permissions';
import { ConflictError, RejectionError } from '../rejection';
import { assertMatchesPile, assertReadyToSend, assertValidOrderFields } from '../validation';

function assertFieldsEditable(
  aggregate: OrderAggregate,
  changedFields: OrderFieldName[],
  context: ChangeContext,
): void {
  const editableFields = listEditableFields(aggregate.order, context.actor);
  const lockedField = changedFields.find((name) => !editableFields.includes(name));
  if (!lockedField) return;
  const hasConcurrentChange = listUnseenEvents(aggregate, context).some((event) => event.userId !== null);
  throw hasConcurrentChange ? new ConflictError() : new RejectionError('fieldLocked', lockedField);
}

function assertStillMatchesPile(order: Order, context: ChangeContext): void {
  const source = order.sourceOrderId ? context.orders.getOrder(order.sourceOrderId) : undefined;
  const pile = source?.report?.lines.find(({ id }) => id === order.sourcePileId);
  if (source && pile) assertMatchesPile(order, source.order, pile);
}

/** New terms need the haulier's confirmation, and a new forester has not scheduled anything yet. */
export function getStatusAfterAmendment(status: OrderStatus, changedFields: OrderFieldName[]): OrderStatus {
  if (status === 'accepted' && changedFields.some((name) => TERM_FIELD_NAMES.includes(name)))
    return 'assigned';
  if (status === 'scheduled' && changedFields.includes('foresterId')) return 'received';
  return status;
}

/** Returns what an imported revision sets besides the fields, or null if the order has it or a later one. */
function buildImportPatch(
  order: Order,
  change: ChangeOfKind<'amendOrder'>,
  { actor }: ChangeContext,
): Partial<Order> | null {
  if (!change.importReference) return {};
  if (order.orgId !== actor.orgId || !canCreateOrders(actor)) {
    throw new RejectionError('notPermitted', 'importReference');
  }
  const importReference = advanceImportReference(change.importReference, order.importReference);
  if (!importReference) return null;
  if (!change.externalPile || order.pileNumber === null || order.sourceOrderId !== null)
    return { importReference };
  const { number, lat, lng } = change.externalPile;
  return { importReference, pileNumber: number, pileLat: lat, pileLng: lng };
}

/** An imported revision is never outdated in this way, because it holds for the order whoever has it. */
function isOutdatedDraftEdit(
  change: ChangeOfKind<'amendOrder'>,
  current: OrderAggregate,
  context: ChangeContext,
): boolean {
  if (!change.isDraftEdit || change.importReference) return false;
  return current.order.status !== 'draft' && hasUnseenStatusChangeByOtherUser(current, context);
}

export function amendOrder(change: ChangeOfKind<'amendOrder'>, context: ChangeContext): OrderAggregate[] {
  const current = requireOrder(change.orderId, context);
  const { type, status } = current.order;
  const importPatch = buildImportPatch(current.order, change, context);
  if (!importPatch) return [];
  // A withdrawal sets no field, so an order that is split or delivered records it too.
  if (change.importReference?.isWithdrawn)
    return status === 'cancelled' ? [] : [patchOrder(current, importPatch)];
  authoriseAction(current, 'amend', context);

  const currentFields = getOrderFields(current);
  const changedFields = listChangedFields(currentFields, change.fields);
  if (changedFields.length === 0) return change.importReference ? [patchOrder(current, importPatch)] : [];
  if (changedFields.some((name) => !isDeepEqual(currentFields[name], change.baseFields[name]))) {
    throw new ConflictError();
  }
  const changesTerms = changedFields.some((name) => TERM_FIELD_NAMES.includes(name));
  if (changesTerms && isOutdatedDraftEdit(change, current, context)) throw new ConflictError();
  assertFieldsEditable(current, changedFields, context);

  const fields = { ...currentFields, ...pickOrderFields(change.fields, changedFields) };
  assertValidOrderFields(type, fields, changedFields, context);
  const replacesForester = status !== 'draft' && changedFields.includes('foresterId');
  const amended = setOrderFields(replacesForester ? releaseAssignee(current, context) : current, fields);
  if (status !== 'draft') assertReadyToSend(amended.order);
  assertStillMatchesPile(amended.order, context);

  const step = { action: 'amend' as const, to: getStatusAfterAmendment(status, changedFields) };
  return [recordEvent(patchOrder(amended, importPatch), step, context, { ...change, changedFields })];
}
