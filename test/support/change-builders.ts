import { randomUUID } from 'node:crypto';
import {
  buildNoteNumber,
  buildOutboxItem,
  type Change,
  type ChangeOfKind,
  type Haulier,
  type Order,
  type OrderFields,
  type PileInput,
  type ReportInput,
  type TransportSource,
  type TransportTarget,
} from '@stammweg/domain';
import { addDays, format } from 'date-fns';
import type { ScenarioData } from './scenario-data';

export const EXCHANGE_TARGET: TransportTarget = { type: 'exchange' };

export function getDateInDays(dayCount: number) {
  return format(addDays(new Date(), dayCount), 'yyyy-MM-dd');
}

export function buildItem(change: Change, version = 0) {
  return buildOutboxItem(change, { id: randomUUID(), version, createdAt: new Date().toISOString() });
}

export function buildHaulierTarget(
  haulier: Haulier,
  fallback: { fallbackToExchange?: boolean; replyDeadline?: string } = {},
): TransportTarget {
  return {
    type: 'haulier',
    haulierId: haulier.id,
    fallbackToExchange: false,
    replyDeadline: null,
    ...fallback,
  };
}

export type OrderOverrides = Partial<OrderFields> & { quantity?: number };

function buildFields(data: ScenarioData, { quantity = 100, ...overrides }: OrderOverrides): OrderFields {
  return {
    locationId: data.locations.site.id,
    destinationId: null,
    foresterId: null,
    lines: [{ id: randomUUID(), articleCode: data.articles.spruce.code, quantity, unit: 'fm' }],
    serviceDescription: 'Key for the barrier is at the forest office.',
    plannedStart: getDateInDays(1),
    plannedEnd: getDateInDays(8),
    eudrReference: null,
    ...overrides,
  };
}

export function buildFellingDraft(
  data: ScenarioData,
  overrides: OrderOverrides = {},
): ChangeOfKind<'createOrder'> {
  const fields = buildFields(data, { foresterId: data.users.forester.id, ...overrides });
  return { kind: 'createOrder', orderId: randomUUID(), type: 'felling', fields };
}

export type TransportOverrides = OrderOverrides & { source?: TransportSource; deliveryNumber?: string };

export function buildTransportDraft(
  data: ScenarioData,
  { source, deliveryNumber, ...overrides }: TransportOverrides = {},
): ChangeOfKind<'createOrder'> {
  const fields = buildFields(data, { destinationId: data.locations.mill.id, ...overrides });
  return { kind: 'createOrder', orderId: randomUUID(), type: 'transport', fields, source, deliveryNumber };
}

export function buildPile(overrides: Partial<PileInput> = {}): PileInput {
  const position = { lat: 49.0415, lng: 13.2875 };
  return {
    id: randomUUID(),
    number: '001',
    articleCode: 'FI-SG',
    quantity: 100,
    unit: 'fm',
    ...position,
    ...overrides,
  };
}

export function buildHarvestReport(
  orderId: string,
  overrides: Partial<ReportInput> = {},
): ChangeOfKind<'saveHarvestReport'> {
  const report = {
    lines: [buildPile()],
    completedOn: getDateInDays(0),
    readyForPickup: true,
    note: '',
    ...overrides,
  };
  return { kind: 'saveHarvestReport', orderId, report };
}

export function buildFeedback(
  orderId: string,
  lineId: string,
  overrides: Partial<ChangeOfKind<'saveFeedback'>> = {},
): ChangeOfKind<'saveFeedback'> {
  const entry = { date: getDateInDays(0), quantityDone: 40, hours: 8, note: '' };
  return { kind: 'saveFeedback', orderId, feedbackId: randomUUID(), lineId, ...entry, ...overrides };
}

export function buildNote(orderId: string, text = 'The track is soft after rain.'): ChangeOfKind<'addNote'> {
  return { kind: 'addNote', orderId, noteId: randomUUID(), text };
}

type LoadOrder = Pick<Order, 'id' | 'deliveryNumber'>;
type LoadOverrides = Partial<ChangeOfKind<'recordLoad'>>;

export function buildLoad(order: LoadOrder, overrides: LoadOverrides = {}): ChangeOfKind<'recordLoad'> {
  const loadId = randomUUID();
  const load = { quantity: 25, unit: 'fm' as const, plate: 'REG-XY 000', isLast: false };
  return {
    kind: 'recordLoad',
    orderId: order.id,
    loadId,
    noteNumber: buildNoteNumber(order, loadId),
    ...load,
    ...overrides,
  };
}

/** Builds one whole trip: loaded, departed and arrived. */
export function buildDeliveredLoad(order: LoadOrder, overrides: LoadOverrides = {}): Change[] {
  const load = buildLoad(order, overrides);
  const step = { kind: 'advanceLoad' as const, orderId: order.id, loadId: load.loadId };
  return [load, { ...step, loadStatus: 'inTransit' }, { ...step, loadStatus: 'delivered' }];
}
