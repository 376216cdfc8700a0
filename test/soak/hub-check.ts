import type { Database } from '@stammweg/backend/src/common/database';
import { calculateOutstandingQuantity, hasHoldBackNotice, type OrderAggregate } from '@stammweg/domain';
import { listDueRevisions, readEldatFile } from '@stammweg/domain/eldat';
import { createEldatValidator, isEldatSchemaMissing } from '../support/eldat-schema';
import type { ChangeLedger } from './change-ledger';
import { Tally } from './tally';

export function checkPostings(orders: Map<string, OrderAggregate>, { claims }: ChangeLedger) {
  const counts = new Tally();
  const breaches = [];
  for (const { order, events } of orders.values()) {
    for (const [index, { action }] of events.entries()) {
      if (action !== 'claim') continue;
      counts.addCount('postings won');
      if (events[index - 1]?.status !== 'posted') breaches.push(`Posting ${order.id} has two winners`);
    }
  }
  for (const { orderId, haulierId } of claims) {
    const hasHeldOrder = orders
      .get(orderId)
      ?.events.some((event) => event.haulierId === haulierId && event.status === 'accepted');
    if (!hasHeldOrder)
      breaches.push(`Haulier ${haulierId} was told that they won posting ${orderId}, but did not`);
  }
  return { counts, breaches };
}

export function checkHoldBacks(orders: Map<string, OrderAggregate>) {
  const counts = new Tally();
  const breaches = [];
  for (const transport of orders.values()) {
    const { order, events } = transport;
    if (order.sourceOrderId === null) continue;
    for (const [index, { action, haulierId }] of events.entries()) {
      if (action === 'releaseTimber') counts.addCount('releases recorded on transports');
      if (action !== 'holdBackTimber') continue;
      if (haulierId !== null) counts.addCount('hold-backs recorded on jobs');
      if (events[index - 1].action === 'withdraw') counts.addCount('postings withdrawn by a hold-back');
    }

    const isHeldBack = orders.get(order.sourceOrderId)?.report?.readyForPickup === false;
    if (isHeldBack && order.onExchange) breaches.push(`Posting ${order.id} offers held-back timber`);
    const isOpenJob = order.haulierId !== null && calculateOutstandingQuantity(transport) > 0;
    if (isOpenJob && hasHoldBackNotice(transport) !== isHeldBack)
      breaches.push(`The hold-back notice of job ${order.id} contradicts its report's readyForPickup`);
  }
  return { counts, breaches };
}

export function checkNumbers(orders: OrderAggregate[]) {
  const numbersByName = {
    'order numbers': orders.map(({ order }) => order.number),
    'delivery numbers': orders.flatMap(({ order }) => order.deliveryNumber ?? []),
    'delivery note numbers': orders.flatMap(({ loads }) => loads.map(({ noteNumber }) => noteNumber)),
  };
  const counts = new Tally();
  const breaches = [];
  for (const [name, numbers] of Object.entries(numbersByName)) {
    counts.addCount(`${name} used`, numbers.length);
    const repeatedNumbers = numbers.filter((number, index) => numbers.indexOf(number) !== index);
    if (repeatedNumbers.length > 0)
      breaches.push(`These ${name} are used twice: ${repeatedNumbers.join(', ')}`);
  }
  return { counts, breaches };
}

function listReadErrors(eldatText: string) {
  try {
    readEldatFile(Buffer.from(eldatText));
    return [];
  } catch (error) {
    return [String(error)];
  }
}

/** Every document that an order calls for must exist, be readable and, if it is at hand, satisfy the official schema. */
export async function checkDocuments(database: Database, orders: OrderAggregate[]) {
  const breaches = orders.flatMap((aggregate) =>
    listDueRevisions(aggregate).map(
      ({ documentId }) => `Order ${aggregate.order.id} lacks a revision of document ${documentId}`,
    ),
  );
  const listSchemaErrors = isEldatSchemaMissing ? () => [] : createEldatValidator();
  const files = await database('documentFiles').select('orderId', 'documentId', 'eldatText');
  for (const { orderId, documentId, eldatText } of files) {
    const errors = [...listReadErrors(eldatText), ...listSchemaErrors(eldatText)];
    breaches.push(...errors.map((error) => `Document ${documentId} of order ${orderId}: ${error}`));
  }
  const counts = new Tally([
    ['document revisions read back', files.length],
    [
      'document revisions checked against the schema in ELDAT_SCHEMA_DIR',
      isEldatSchemaMissing ? 0 : files.length,
    ],
  ]);
  return { counts, breaches };
}
