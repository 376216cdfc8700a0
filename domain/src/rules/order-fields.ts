import isDeepEqual from 'fast-deep-equal';
import type { ChangeOfKind } from '../changes/change';
import { orderFieldsSchema, type OrderFieldName, type OrderFields } from '../changes/inputs';
import { sumQuantities } from '../lib/quantity';
import type { Actor } from '../model/master-data';
import type { Order, OrderAggregate } from '../model/order';
import { findActionRule } from './permissions';
import { RejectionError } from './rejection';
import { listParties } from './visibility';

export const ORDER_FIELD_NAMES: readonly OrderFieldName[] = orderFieldsSchema.keyof().options;

/** The fields that a haulier agrees to by accepting. */
export const TERM_FIELD_NAMES: readonly string[] = [
  'locationId',
  'destinationId',
  'lines',
  'plannedStart',
  'plannedEnd',
] satisfies OrderFieldName[];

export function getOrderFields({ order, lines }: OrderAggregate): OrderFields {
  return {
    locationId: order.locationId,
    destinationId: order.destinationId,
    foresterId: order.foresterId,
    lines: lines.map(({ id, articleCode, quantity, unit }) => ({ id, articleCode, quantity, unit })),
    serviceDescription: order.serviceDescription,
    plannedStart: order.plannedStart,
    plannedEnd: order.plannedEnd,
    eudrReference: order.eudrReference,
  };
}

export function summariseLines(
  lines: OrderFields['lines'],
): Pick<Order, 'articleCode' | 'quantity' | 'unit'> {
  const [firstLine] = lines;
  if (!firstLine) throw new RejectionError('fieldRequired', 'lines');
  const { articleCode, unit } = firstLine;
  const quantities = lines.filter((line) => line.unit === unit).map((line) => line.quantity);
  return { articleCode, unit, quantity: sumQuantities(quantities) };
}

export function setOrderFields(
  aggregate: OrderAggregate,
  { lines, ...columns }: OrderFields,
): OrderAggregate {
  return {
    ...aggregate,
    order: { ...aggregate.order, ...columns, ...summariseLines(lines) },
    lines: lines.map((line) => ({ ...line, orderId: aggregate.order.id })),
  };
}

/** Returns the names of the fields that `edited` sets to another value than `base` has. */
export function listChangedFields(
  base: Partial<OrderFields>,
  edited: Partial<OrderFields>,
): OrderFieldName[] {
  return ORDER_FIELD_NAMES.filter(
    (name) => edited[name] !== undefined && !isDeepEqual(base[name], edited[name]),
  );
}

export function pickOrderFields(
  fields: Partial<OrderFields>,
  names: readonly OrderFieldName[],
): Partial<OrderFields> {
  return Object.fromEntries(names.map((name) => [name, fields[name]]));
}

/** Returns the fields that `actor` may change on `order` now. */
export function listEditableFields(order: Order, actor: Actor): OrderFieldName[] {
  if (!findActionRule(order, 'amend', actor)) return [];
  const parties = listParties(order, actor);
  const textFields: OrderFieldName[] = ['serviceDescription', 'eudrReference'];
  if (!parties.includes('client') && !parties.includes('dispatcher')) return textFields;

  const fields = [...textFields];
  const canChooseForester = order.status === 'draft' || parties.includes('dispatcher');
  if (order.type === 'felling' && canChooseForester) fields.push('foresterId');
  if (order.status === 'harvested') return fields;

  fields.push('plannedStart', 'plannedEnd');
  const hasWorkStarted = ['inProgress', 'loading', 'inTransit'].includes(order.status);
  if (hasWorkStarted) return fields;

  fields.push('locationId', 'lines');
  if (order.type === 'transport') fields.push('destinationId');
  return fields;
}

/** Builds the change for an edit of `aggregate`, or returns null if nothing differs. */
export function buildAmendChange(
  aggregate: OrderAggregate,
  edited: Partial<OrderFields>,
): ChangeOfKind<'amendOrder'> | null {
  const base = getOrderFields(aggregate);
  const changedFields = listChangedFields(base, edited);
  if (changedFields.length === 0) return null;
  return {
    kind: 'amendOrder',
    orderId: aggregate.order.id,
    fields: pickOrderFields(edited, changedFields),
    baseFields: pickOrderFields(base, changedFields),
    ...(aggregate.order.status === 'draft' && { isDraftEdit: true }),
  };
}

/** Builds the change that creates a copy: a draft without dates, source, delivery number or EUDR reference. */
export function buildCopyChange(
  aggregate: OrderAggregate,
  createId: () => string,
): ChangeOfKind<'createOrder'> {
  const fields = getOrderFields(aggregate);
  return {
    kind: 'createOrder',
    orderId: createId(),
    type: aggregate.order.type,
    copiedFromId: aggregate.order.id,
    fields: {
      ...fields,
      lines: fields.lines.map((line) => ({ ...line, id: createId() })),
      plannedStart: null,
      plannedEnd: null,
      eudrReference: null,
    },
  };
}
