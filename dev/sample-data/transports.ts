import { randomUUID } from 'node:crypto';
import {
  buildNoteNumber,
  divideIntoLoads,
  TYPICAL_LOAD_QUANTITY,
  type Change,
  type LoadStatus,
  type PileInput,
  type TransportTarget,
} from '@stammweg/domain';
import { SAMPLE_ARTICLES } from './articles';
import { getSampleLocation } from './locations';
import type { TransportPlan } from './order-plans';
import { formatRelativeDay, type SampleSessions } from './sample-sessions';

const PICKUP_WINDOW_DAYS = 10;
const PLATES: Record<string, string> = {
  haulier1: 'REG-GK 041',
  haulier2: 'REG-PL 027',
  haulier3: 'FRG-KE 063',
};

interface PileSource {
  orderId: string;
  locationId: string;
  pile: PileInput;
  requestDay: number;
}

function buildRequest(orderId: string, source: PileSource): Change {
  const { id: pileId, articleCode, quantity, unit } = source.pile;
  const isSawlog = SAMPLE_ARTICLES.some(
    ({ code, grade }) => code === articleCode && ['st', 'fl'].includes(grade),
  );
  return {
    kind: 'createOrder',
    orderId,
    type: 'transport',
    source: { type: 'order', orderId: source.orderId, pileId },
    fields: {
      locationId: source.locationId,
      destinationId: getSampleLocation(isSawlog ? 'Sägewerk Höllbach' : 'Plattenwerk Ohetal').id,
      foresterId: null,
      lines: [{ id: randomUUID(), articleCode, quantity, unit }],
      serviceDescription: 'The mill takes deliveries from 6:00 to 17:00. Report to the weighbridge first.',
      plannedStart: formatRelativeDay(source.requestDay + 1),
      plannedEnd: formatRelativeDay(source.requestDay + PICKUP_WINDOW_DAYS),
      eudrReference: null,
    },
  };
}

function buildTarget(sessions: SampleSessions, driverId: string | undefined): TransportTarget {
  const haulierId = driverId ? sessions.getSession(driverId).user.haulierId : null;
  if (haulierId === null) return { type: 'exchange' };
  return { type: 'haulier', haulierId, fallbackToExchange: false, replyDeadline: null };
}

/** Hauls a load a day. `loading` stops during the first load, and `inTransit` during the second. */
async function haulLoads(
  sessions: SampleSessions,
  trip: { orderId: string; driverId: string; firstDay: number; finalStatus: LoadStatus },
): Promise<void> {
  const { orderId, driverId, firstDay, finalStatus } = trip;
  const { order } = sessions.getSession(driverId).getOrder(orderId);
  const quantities = divideIntoLoads(order.quantity, TYPICAL_LOAD_QUANTITY[order.unit] ?? order.quantity);

  for (const [index, quantity] of quantities.entries()) {
    const loadId = randomUUID();
    const day = firstDay + index;
    const step = { kind: 'advanceLoad' as const, orderId, loadId };
    await sessions.applyChanges(
      driverId,
      { day, hour: 7.3 },
      {
        kind: 'recordLoad',
        orderId,
        loadId,
        quantity,
        unit: order.unit,
        plate: PLATES[driverId] ?? '',
        isLast: index === quantities.length - 1,
        noteNumber: buildNoteNumber(order, loadId),
      },
    );
    if (finalStatus === 'loading') return;
    await sessions.applyChanges(driverId, { day, hour: 8.1 }, { ...step, loadStatus: 'inTransit' });
    if (finalStatus === 'inTransit' && index === 1) return;
    await sessions.applyChanges(driverId, { day, hour: 9.25 }, { ...step, loadStatus: 'delivered' });
  }
}

/** Takes a transport through its steps until it reaches `plan.outcome`. */
export async function createSampleTransport(
  sessions: SampleSessions,
  plan: TransportPlan,
  source: PileSource,
): Promise<void> {
  const { outcome, driverId, quantity = source.pile.quantity } = plan;
  const orderId = randomUUID();
  const day = source.requestDay;
  await sessions.applyChanges(
    'dispatcher',
    { day, hour: 8.4 },
    buildRequest(orderId, { ...source, pile: { ...source.pile, quantity } }),
    { kind: 'dispatchTransport', orderId, target: buildTarget(sessions, driverId) },
  );

  const replyTime = { day, hour: 10.9 };
  if (outcome === 'split') {
    const parts = [100, quantity - 100].map((partQuantity) => ({
      id: randomUUID(),
      quantity: partQuantity,
      deliveryNumber: null,
      target: null,
    }));
    return sessions.applyChanges('dispatcher', replyTime, { kind: 'splitOrder', orderId, parts });
  }
  if (outcome === 'cancelled') {
    const note = 'The mill has cut this week’s quota.';
    return sessions.applyChanges('dispatcher', replyTime, { kind: 'cancelOrder', orderId, note });
  }
  if (!driverId || outcome === 'assigned') return;
  if (outcome === 'declined') {
    const note = 'Our crane truck is in the workshop.';
    return sessions.applyChanges(driverId, replyTime, { kind: 'declineOrder', orderId, note });
  }

  await sessions.applyChanges(driverId, replyTime, { kind: 'acceptAssignment', orderId });
  if (outcome === 'accepted') return;
  if (outcome === 'loading')
    return haulLoads(sessions, { orderId, driverId, firstDay: 0, finalStatus: outcome });
  if (outcome === 'inTransit')
    return haulLoads(sessions, { orderId, driverId, firstDay: -1, finalStatus: outcome });

  await haulLoads(sessions, { orderId, driverId, firstDay: day + 2, finalStatus: 'delivered' });
  if (outcome === 'closed') {
    await sessions.applyChanges('dispatcher', { day: day + 7, hour: 11 }, { kind: 'closeOrder', orderId });
  }
}
