import { randomUUID } from 'node:crypto';
import {
  buildAmendChange,
  getOrderFields,
  roundQuantity,
  subtractQuantity,
  type Change,
  type OrderAction,
  type OrderAggregate,
  type TransportSource,
} from '@stammweg/domain';
import {
  buildFeedback,
  buildHarvestReport,
  buildHaulierTarget,
  buildLoad,
  buildNote,
  buildPile,
  buildTransportDraft,
  EXCHANGE_TARGET,
  getDateInDays,
} from '../support/change-builders';
import type { SimulatedUser } from './simulated-user';

interface OrderActionGenerator {
  action: OrderAction;
  weight: number;
  buildChanges: (aggregate: OrderAggregate, actor: SimulatedUser) => Change[];
}

function pickTarget({ random, context }: SimulatedUser) {
  if (random.drawBoolean(0.35)) return EXCHANGE_TARGET;
  const haulier = random.pickItem(context.regions.flatMap(({ hauliers }) => Object.values(hauliers)));
  const replyDeadline = new Date(Date.now() + random.drawInteger(0, 10_000)).toISOString();
  return buildHaulierTarget(
    haulier,
    random.drawBoolean(0.2) ? { fallbackToExchange: true, replyDeadline } : {},
  );
}

function buildDispatch(orderId: string, actor: SimulatedUser): Change {
  return { kind: 'dispatchTransport', orderId, target: pickTarget(actor), note: actor.createMarker() };
}

export function buildTransportRequest(
  actor: SimulatedUser,
  fields: { locationId: string; destinationId?: string; source?: TransportSource },
) {
  const draft = buildTransportDraft(actor.region, { ...fields, quantity: actor.random.drawQuantity(10, 80) });
  return actor.random.drawBoolean(0.85) ? [draft, buildDispatch(draft.orderId, actor)] : [draft];
}

function buildLinkedTransport({ order, report }: OrderAggregate, actor: SimulatedUser) {
  const pileId = report ? actor.random.pickItem(report.lines).id : null;
  return buildTransportRequest(actor, {
    locationId: order.locationId,
    source: { type: 'order', orderId: order.id, pileId },
  });
}

function buildAmendment(aggregate: OrderAggregate, actor: SimulatedUser): Change[] {
  const { random } = actor;
  const lines = getOrderFields(aggregate).lines.map((line) => ({
    ...line,
    quantity: random.drawQuantity(10, 200),
  }));
  const window = { plannedStart: getDateInDays(1), plannedEnd: getDateInDays(random.drawInteger(2, 30)) };
  const change = buildAmendChange(aggregate, {
    serviceDescription: actor.createMarker(),
    ...random.pickItem([{}, window, { lines }]),
  })!;
  return [{ ...change, note: actor.createMarker() }];
}

function buildSplit({ order }: OrderAggregate, actor: SimulatedUser): Change[] {
  const firstQuantity = roundQuantity(order.quantity * actor.random.drawFraction());
  const parts = [firstQuantity, subtractQuantity(order.quantity, firstQuantity)].map((quantity) => {
    const target = order.type === 'transport' && actor.random.drawBoolean() ? pickTarget(actor) : null;
    return { id: randomUUID(), quantity, deliveryNumber: null, target };
  });
  return [{ kind: 'splitOrder', orderId: order.id, parts }];
}

function buildReport({ order, report }: OrderAggregate, actor: SimulatedUser): Change[] {
  const piles = report?.lines ?? [buildPile({ number: '001' }), buildPile({ number: '002' })];
  const lines = piles.map(({ id, number }) =>
    buildPile({
      id,
      number,
      quantity: actor.random.drawQuantity(20, 150),
      lat: actor.random.drawQuantity(48, 50),
    }),
  );
  return [
    buildHarvestReport(order.id, {
      lines,
      readyForPickup: actor.random.drawBoolean(0.8),
      note: actor.createMarker(),
    }),
  ];
}

function buildHoldBack({ order, report }: OrderAggregate, actor: SimulatedUser): Change[] {
  if (!report) return [];
  const lines = report.lines.map(({ id, number, quantity, lat }) => buildPile({ id, number, quantity, lat }));
  return [buildHarvestReport(order.id, { lines, readyForPickup: false, note: actor.createMarker() })];
}

function buildLoadStep({ order, loads }: OrderAggregate, actor: SimulatedUser): Change[] {
  const { random } = actor;
  const measures = { quantity: random.drawQuantity(5, 30), isLast: random.drawBoolean(0.6) };
  const load = loads.find(({ status }) => status !== 'delivered');
  if (!load) return [buildLoad(order, { ...measures, note: actor.createMarker() })];
  const address = { orderId: order.id, loadId: load.id };
  if (random.drawBoolean(0.1)) return [{ kind: 'correctLoad', ...address, ...measures, plate: load.plate }];
  return [
    {
      kind: 'advanceLoad',
      ...address,
      loadStatus: load.status === 'loading' ? 'inTransit' : 'delivered',
      note: actor.createMarker(),
    },
  ];
}

function buildDailyFeedback({ order, lines }: OrderAggregate, actor: SimulatedUser): Change[] {
  // A date of its own keeps an entry from replacing an earlier one.
  const date = getDateInDays(actor.context.ledger.takeMarkerNumber() % 50_000);
  return [buildFeedback(order.id, lines[0].id, { date, note: actor.createMarker() })];
}

function buildSharing({ order }: OrderAggregate, { region }: SimulatedUser): Change[] {
  const addedOrgIds = order.sharedWithOrgIds.length > 0 ? [] : [region.organisations.partner.id];
  return [{ kind: 'shareOrder', orderId: order.id, addedOrgIds, removedOrgIds: order.sharedWithOrgIds }];
}

function buildWriteOff({ order, report }: OrderAggregate, { random }: SimulatedUser): Change[] {
  if (!report) return [];
  return [
    {
      kind: 'writeOffPile',
      orderId: order.id,
      pileId: random.pickItem(report.lines).id,
      quantity: random.drawQuantity(1, 10),
    },
  ];
}

function buildRoutes({ order }: OrderAggregate, { random }: SimulatedUser): Change[] {
  const approachPath = [
    { lat: random.drawQuantity(48, 50), lng: 13 },
    { lat: 49, lng: 13.2 },
  ];
  return [{ kind: 'saveRoutes', locationId: order.locationId, viaOrderId: order.id, approachPath }];
}

/** For a change that needs only a note, and perhaps constant `fields`. */
function createEventBuilder(kind: Change['kind'], fields = {}): OrderActionGenerator['buildChanges'] {
  return ({ order }, actor) => [{ kind, orderId: order.id, note: actor.createMarker(), ...fields } as Change];
}

/** The weights favour the steps that move an order forward, so that many orders reach their end. */
// prettier-ignore
export const ORDER_ACTION_GENERATORS: OrderActionGenerator[] = [
  { action: 'send', weight: 20, buildChanges: ({ order }) => [{ kind: 'sendFellingOrder', orderId: order.id }] },
  { action: 'schedule', weight: 5, buildChanges: createEventBuilder('scheduleWork', { plannedStart: getDateInDays(2), plannedEnd: getDateInDays(9) }) },
  { action: 'addFeedback', weight: 4, buildChanges: buildDailyFeedback },
  { action: 'reportHarvest', weight: 12, buildChanges: buildReport },
  { action: 'correctReport', weight: 1, buildChanges: buildReport },
  { action: 'correctReport', weight: 3, buildChanges: buildHoldBack },
  { action: 'releaseTimber', weight: 15, buildChanges: ({ order }) => [{ kind: 'releaseTimber', orderId: order.id }] },
  { action: 'requestTransport', weight: 3, buildChanges: buildLinkedTransport },
  { action: 'writeOff', weight: 1, buildChanges: buildWriteOff },
  { action: 'assign', weight: 3, buildChanges: ({ order }, actor) => [buildDispatch(order.id, actor)] },
  { action: 'withdraw', weight: 1, buildChanges: createEventBuilder('withdrawTransport') },
  { action: 'accept', weight: 40, buildChanges: createEventBuilder('acceptAssignment') },
  { action: 'decline', weight: 3, buildChanges: createEventBuilder('declineOrder') },
  { action: 'recordLoad', weight: 20, buildChanges: buildLoadStep },
  { action: 'close', weight: 3, buildChanges: createEventBuilder('closeOrder') },
  { action: 'cancel', weight: 1, buildChanges: createEventBuilder('cancelOrder') },
  { action: 'split', weight: 1.5, buildChanges: buildSplit },
  { action: 'amend', weight: 2, buildChanges: buildAmendment },
  { action: 'share', weight: 2, buildChanges: buildSharing },
  { action: 'updateStatus', weight: 2, buildChanges: createEventBuilder('sendStatusUpdate') },
  { action: 'reviewLateWork', weight: 5, buildChanges: createEventBuilder('reviewLateWork', { seenRecordCount: 3 }) },
  { action: 'addNote', weight: 3, buildChanges: ({ order }, actor) => [buildNote(order.id, actor.createMarker())] },
  { action: 'drawRoutes', weight: 0.03, buildChanges: buildRoutes },
];
