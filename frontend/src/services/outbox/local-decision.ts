import {
  createRejection,
  createSchemaRejection,
  decideChange,
  getOrderFields,
  outboxItemSchema,
  type ChangeOfKind,
  type DecisionContext,
  type Location,
  type OrderAggregate,
  type OutboxItem,
  type Rejection,
} from '@stammweg/domain';

export class ChangeRejectedError extends Error {
  readonly rejection: Rejection;

  constructor(rejection: Rejection) {
    super(rejection.message);
    this.rejection = rejection;
  }
}

export function parseItem(item: OutboxItem): OutboxItem {
  const result = outboxItemSchema.safeParse(item);
  if (!result.success) throw new ChangeRejectedError(createSchemaRejection(result.error));
  return result.data;
}

export function decideItem(
  item: OutboxItem,
  context: DecisionContext,
): { orders: OrderAggregate[]; locations: Location[] } {
  const decision = decideChange(item, context);
  if (decision.outcome === 'rejected') throw new ChangeRejectedError(decision.rejection);
  // A pull changed the order under an open form. The conflict is queued only if it has text to preserve.
  if (decision.outcome === 'conflict' && decision.orders.length === 0) {
    throw new ChangeRejectedError(createRejection('invalidStatus'));
  }
  return decision;
}

export function buildAmendedCreation(
  creation: ChangeOfKind<'createOrder'>,
  amended: OrderAggregate,
): ChangeOfKind<'createOrder'> {
  const { importReference, pileNumber: number, pileLat: lat, pileLng: lng } = amended.order;
  const hasExternalPile =
    creation.source?.type === 'externalPile' && number !== null && lat !== null && lng !== null;
  return {
    ...creation,
    fields: getOrderFields(amended),
    source: hasExternalPile ? { type: 'externalPile', number, lat, lng } : creation.source,
    importReference: importReference ?? undefined,
  };
}
