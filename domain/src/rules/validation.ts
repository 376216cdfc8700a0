import type { LineInput, OrderFieldName, OrderFields } from '../changes/inputs';
import { hasFractionalPieces, type Amount } from '../lib/quantity';
import type { Order } from '../model/order';
import type { Pile } from '../model/order-children';
import type { OrderType } from '../model/status';
import type { ChangeContext, DecisionContext } from './context';
import { isTimberHeldBack } from './pile-balance';
import { RejectionError } from './rejection';

export function assertWholePieces(amount: Amount, field: string): void {
  if (hasFractionalPieces(amount)) throw new RejectionError('fractionalPieces', field);
}

export function assertUnusedId(records: readonly { id: string }[], id: string, field: string): void {
  if (records.some((record) => record.id === id)) throw new RejectionError('idInUse', field);
}

/** A report may name a deactivated article, because the timber has been cut either way. */
export function assertValidLines(
  lines: readonly LineInput[],
  { master }: DecisionContext,
  options: { allowInactiveArticles: boolean },
): void {
  lines.forEach((line, index) => {
    const article = master.getArticle(line.articleCode);
    if (!article || !(article.active || options.allowInactiveArticles)) {
      throw new RejectionError('unknownArticle', `lines.${index}.articleCode`);
    }
    if (!article.allowedUnits.includes(line.unit))
      throw new RejectionError('unitNotAllowed', `lines.${index}.unit`);
    assertWholePieces(line, `lines.${index}.quantity`);
  });
}

function assertUsableLocation(locationId: string, field: string, { master, actor }: DecisionContext): void {
  const location = master.getLocation(locationId);
  const isUsable = location?.active && (location.orgId === null || location.orgId === actor.orgId);
  if (!isUsable) throw new RejectionError('unknownLocation', field);
}

export function assertUsableForester(
  foresterId: string,
  field: string,
  { master, actor }: DecisionContext,
): void {
  const forester = master.getForester(foresterId);
  const isUsable = forester?.active && (forester.orgId === actor.orgId || master.isPartner(forester.orgId));
  if (!isUsable) throw new RejectionError('unknownForester', field);
}

export function assertValidWindow({
  plannedStart,
  plannedEnd,
}: Pick<Order, 'plannedStart' | 'plannedEnd'>): void {
  if (plannedStart !== null && plannedEnd !== null && plannedEnd < plannedStart) {
    throw new RejectionError('endBeforeStart', 'plannedEnd');
  }
}

function assertFieldsFitType(type: OrderType, fields: OrderFields): void {
  if (type === 'felling' && fields.destinationId !== null) {
    throw new RejectionError('fieldNotApplicable', 'destinationId');
  }
  if (type === 'transport' && fields.foresterId !== null)
    throw new RejectionError('fieldNotApplicable', 'foresterId');
  if (type === 'transport' && fields.lines.length > 1)
    throw new RejectionError('fieldNotApplicable', 'lines.1');
}

/** Checks references only in `changedFields`, so that a deactivated record does not block other edits. */
export function assertValidOrderFields(
  type: OrderType,
  fields: OrderFields,
  changedFields: readonly OrderFieldName[],
  context: DecisionContext,
): void {
  assertFieldsFitType(type, fields);
  assertValidWindow(fields);
  if (changedFields.includes('locationId')) assertUsableLocation(fields.locationId, 'locationId', context);
  if (changedFields.includes('destinationId') && fields.destinationId !== null) {
    assertUsableLocation(fields.destinationId, 'destinationId', context);
  }
  if (changedFields.includes('foresterId') && fields.foresterId !== null) {
    assertUsableForester(fields.foresterId, 'foresterId', context);
  }
  if (changedFields.includes('lines'))
    assertValidLines(fields.lines, context, { allowInactiveArticles: false });
}

/** Returns the fields that a draft still needs before it can be sent. */
export function listMissingFields(
  order: Pick<Order, 'type' | 'plannedStart' | 'plannedEnd' | 'foresterId' | 'destinationId'>,
): OrderFieldName[] {
  const recipientField = order.type === 'felling' ? 'foresterId' : 'destinationId';
  return (['plannedStart', 'plannedEnd', recipientField] as const).filter((name) => order[name] === null);
}

export function assertReadyToSend(order: Order): void {
  const [missingField] = listMissingFields(order);
  if (missingField) throw new RejectionError('fieldRequired', missingField);
}

/** Units are never converted, so a pile adds up only if its transports use its article and unit. */
export function assertMatchesPile(transport: Order, sourceOrder: Order, pile: Pile): void {
  if (transport.locationId !== sourceOrder.locationId) throw new RejectionError('pileMismatch', 'locationId');
  if (transport.articleCode !== pile.articleCode)
    throw new RejectionError('pileMismatch', 'lines.0.articleCode');
  if (transport.unit !== pile.unit) throw new RejectionError('pileMismatch', 'lines.0.unit');
}

export function assertUsableDeliveryNumber(value: string, field: string, context: ChangeContext): void {
  if (!context.master.canUseDeliveryNumber(value, context.metadata.createdAt)) {
    throw new RejectionError('deliveryNumberUnavailable', field);
  }
}

/**
 * After a restore, a request can be resent behind a hold-back that it preceded.
 * It passes, and `applyAutomaticSteps` then applies the hold-back to it.
 */
export function assertTimberReleased(
  sourceOrderId: string | null,
  { orders, metadata, restoredAt }: ChangeContext,
  field?: string,
): void {
  const precedesRestore = restoredAt !== undefined && metadata.createdAt < restoredAt;
  if (sourceOrderId === null || precedesRestore) return;
  if (isTimberHeldBack(orders.getOrder(sourceOrderId))) throw new RejectionError('timberNotReleased', field);
}
