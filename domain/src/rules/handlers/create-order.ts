import type { ChangeOfKind } from '../../changes/change';
import type { OrderFields, TransportSource } from '../../changes/inputs';
import type { Order, OrderAggregate } from '../../model/order';
import type { OrderType } from '../../model/status';
import { patchOrder, recordEvent } from '../aggregate-updates';
import type { ChangeContext } from '../context';
import { findImportedOrder, omitRepeatedTerms } from '../import-revisions';
import { getOrderFields, ORDER_FIELD_NAMES, summariseLines } from '../order-fields';
import { canCreateOrders, findActionRule } from '../permissions';
import { RejectionError } from '../rejection';
import {
  assertMatchesPile,
  assertTimberReleased,
  assertUsableDeliveryNumber,
  assertValidOrderFields,
} from '../validation';
import { amendOrder } from './amend-order';

/** Builds a draft of the actor's organisation, without events. It does not validate `fields`. */
export function buildDraftAggregate(
  orderId: string,
  type: OrderType,
  { lines, ...columns }: OrderFields,
  context: ChangeContext,
): OrderAggregate {
  if (context.orders.getOrder(orderId)) throw new RejectionError('idInUse', 'orderId');
  const order: Order = {
    id: orderId,
    number: null,
    type,
    status: 'draft',
    creatorId: context.actor.id,
    orgId: context.actor.orgId,
    ...columns,
    ...summariseLines(lines),
    haulierId: null,
    onExchange: false,
    deliveryNumber: null,
    parentOrderId: null,
    copiedFromId: null,
    sourceOrderId: null,
    sourcePileId: null,
    pileNumber: null,
    pileLat: null,
    pileLng: null,
    fallbackToExchange: false,
    replyDeadline: null,
    isContainer: false,
    needsReview: false,
    sharedWithOrgIds: [],
    formerAssignees: [],
    importReference: null,
    version: 0,
    createdAt: context.metadata.createdAt,
    updatedAt: context.metadata.createdAt,
  };
  return {
    order,
    lines: lines.map((line) => ({ ...line, orderId })),
    events: [],
    notes: [],
    photos: [],
    feedback: [],
    report: null,
    writeOffs: [],
    loads: [],
    documents: [],
    transmissions: [],
  };
}

function requireOwnOrder(orderId: string, field: string, context: ChangeContext): OrderAggregate {
  const aggregate = context.orders.getOrder(orderId);
  if (aggregate?.order.orgId !== context.actor.orgId) throw new RejectionError('orderNotFound', field);
  return aggregate;
}

/** False if a device repeats the creation only to edit an unsent draft, or if an import has withdrawn the order. */
function requestsTimber(transport: Order, sourceOrderId: string, { orders }: ChangeContext): boolean {
  const isDraftEdit = orders
    .listLinkedTransports(sourceOrderId)
    .some(({ order }) => order.id === transport.id && order.status === 'draft' && !order.isContainer);
  return !isDraftEdit && !transport.importReference?.isWithdrawn;
}

function resolveSource(transport: Order, source: TransportSource, context: ChangeContext): Partial<Order> {
  if (source.type === 'externalPile')
    return { pileNumber: source.number, pileLat: source.lat, pileLng: source.lng };

  const { order: sourceOrder, report } = requireOwnOrder(source.orderId, 'source.orderId', context);
  if (!findActionRule(sourceOrder, 'requestTransport', context.actor)) {
    throw new RejectionError('invalidStatus', 'source.orderId');
  }
  if (requestsTimber(transport, sourceOrder.id, context)) {
    assertTimberReleased(sourceOrder.id, context, 'source.orderId');
  }
  const link = {
    sourceOrderId: sourceOrder.id,
    eudrReference: transport.eudrReference ?? sourceOrder.eudrReference,
  };
  if (source.pileId === null) return link;

  const pile = report?.lines.find(({ id }) => id === source.pileId);
  if (!pile) throw new RejectionError('unknownPile', 'source.pileId');
  assertMatchesPile(transport, sourceOrder, pile);
  return { ...link, sourcePileId: pile.id, pileNumber: pile.number, pileLat: pile.lat, pileLng: pile.lng };
}

/** Another device imported the document first, so this import counts only if it has a later revision. */
function reviseImportedOrder(
  { orderId, fields: fileFields, source, importReference }: ChangeOfKind<'createOrder'>,
  current: OrderAggregate,
  context: ChangeContext,
): OrderAggregate[] {
  const fields = omitRepeatedTerms(fileFields, importReference, current.order.importReference);
  const baseFields = getOrderFields(current);
  const externalPile = source?.type === 'externalPile' ? source : undefined;
  return amendOrder(
    { kind: 'amendOrder', orderId, fields, baseFields, externalPile, importReference },
    context,
  );
}

export function createOrder(change: ChangeOfKind<'createOrder'>, context: ChangeContext): OrderAggregate[] {
  if (!canCreateOrders(context.actor)) throw new RejectionError('notPermitted');
  if (change.type === 'felling' && change.source) throw new RejectionError('fieldNotApplicable', 'source');
  if (change.type === 'felling' && change.deliveryNumber) {
    throw new RejectionError('fieldNotApplicable', 'deliveryNumber');
  }
  const imported =
    change.importReference && findImportedOrder(change.orderId, change.importReference, context);
  if (imported) return reviseImportedOrder(change, imported, context);

  const draft = buildDraftAggregate(change.orderId, change.type, change.fields, context);
  assertValidOrderFields(change.type, change.fields, ORDER_FIELD_NAMES, context);
  if (change.copiedFromId) requireOwnOrder(change.copiedFromId, 'copiedFromId', context);
  if (change.deliveryNumber) assertUsableDeliveryNumber(change.deliveryNumber, 'deliveryNumber', context);

  const importReference = change.importReference ?? null;
  const linkedDraft = patchOrder(draft, {
    deliveryNumber: change.deliveryNumber ?? null,
    copiedFromId: change.copiedFromId ?? null,
    importReference,
    ...(change.source && resolveSource({ ...draft.order, importReference }, change.source, context)),
  });
  return [recordEvent(linkedDraft, { action: 'create' }, context)];
}
