import {
  buildAmendChange,
  type Change,
  type OrderAggregate,
  type OrderFields,
  type PlannedWindow,
  type TransportTarget,
} from '@stammweg/domain';
import { buildTransportTarget, type TargetChoice } from '../../shared/order/target-choice';
import type { DraftTarget } from '../../shared/order/use-draft-targets';
import type { ParsedRequest } from './request-schema';
import { getPileTimber, type RequestTimber, type SourcePile } from './request-values';

type RequestTerms = RequestTimber &
  Pick<
    ParsedRequest,
    'destinationId' | 'plannedStart' | 'plannedEnd' | 'serviceDescription' | 'eudrReference'
  >;

/** A transport's only line has the id `lineId`. */
function buildOrderFields(terms: RequestTerms, lineId: string): OrderFields {
  const {
    locationId,
    destinationId,
    articleCode,
    quantity,
    unit,
    serviceDescription,
    plannedStart,
    plannedEnd,
  } = terms;
  return {
    locationId,
    destinationId,
    foresterId: null,
    lines: [{ id: lineId, articleCode, quantity, unit }],
    serviceDescription,
    plannedStart,
    plannedEnd,
    eudrReference: terms.eudrReference || null,
  };
}

function buildCreateChange(orderId: string, terms: RequestTerms, deliveryNumber?: string): Change {
  const source = terms.source ? { type: 'order' as const, ...terms.source } : undefined;
  return {
    kind: 'createOrder',
    orderId,
    type: 'transport',
    fields: buildOrderFields(terms, orderId),
    source,
    deliveryNumber,
  };
}

/** Builds the changes that request and send all that remains of `sourcePile`. */
export function buildPileRequestChanges(
  orderId: string,
  sourcePile: SourcePile,
  { target, ...terms }: PlannedWindow & { destinationId: string; target: TransportTarget },
): Change[] {
  return [
    buildCreateChange(orderId, {
      ...getPileTimber(sourcePile),
      ...terms,
      serviceDescription: '',
      eudrReference: '',
    }),
    { kind: 'dispatchTransport', orderId, target },
  ];
}

interface RequestSubmission {
  orderId: string;
  /** The order as the form opened with it. Null for a new request. */
  base: OrderAggregate | null;
  /** Null stores the request without addressing it to anybody. */
  sentAt: Date | null;
  createId: () => string;
}

function buildContentChanges(request: ParsedRequest, { orderId, base }: RequestSubmission): Change[] {
  if (!base) return [buildCreateChange(orderId, request, request.deliveryNumber ?? undefined)];
  // The device links an unsent draft to its source by replacing the draft's creation.
  if (request.source && base.order.sourceOrderId === null) return [buildCreateChange(orderId, request)];
  const amendment = buildAmendChange(base, buildOrderFields(request, base.lines[0]?.id ?? orderId));
  return amendment ? [{ ...amendment, note: request.note }] : [];
}

function getPartChoice(choice: TargetChoice, partRecipient: string | null | undefined): TargetChoice {
  return { ...choice, recipient: partRecipient ?? choice.recipient };
}

function buildDispatchChanges(
  request: ParsedRequest,
  { orderId, sentAt, createId }: RequestSubmission,
): Change[] {
  const { deliveryNumber, target: choice } = request;
  if (request.parts.length === 0) {
    const target = sentAt && buildTransportTarget(choice, sentAt);
    return target
      ? [{ kind: 'dispatchTransport', orderId, target, deliveryNumber: deliveryNumber ?? undefined }]
      : [];
  }
  const parts = request.parts.map(({ quantity, recipient }, index) => ({
    id: createId(),
    quantity,
    deliveryNumber: index === 0 ? deliveryNumber : null,
    target: sentAt && buildTransportTarget(getPartChoice(choice, recipient), sentAt),
  }));
  return [{ kind: 'splitOrder', orderId, parts }];
}

export function buildRequestChanges(request: ParsedRequest, submission: RequestSubmission): Change[] {
  const usedLocations = request.newLocations.filter(({ locationId }) =>
    [request.locationId, request.destinationId].includes(locationId),
  );
  return [
    ...usedLocations,
    ...buildContentChanges(request, submission),
    ...buildDispatchChanges(request, submission),
  ];
}

/** Returns the target that `request` chose for `orderId`, or for each part if `changes` split that order. */
export function listDraftTargets(
  { target: choice, parts }: ParsedRequest,
  orderId: string,
  changes: readonly Change[],
): DraftTarget[] {
  const split = changes.find((change) => change.kind === 'splitOrder');
  if (!split) return [{ orderId, choice }];
  return split.parts.map(({ id }, index) => ({
    orderId: id,
    choice: getPartChoice(choice, parts[index]?.recipient),
  }));
}
