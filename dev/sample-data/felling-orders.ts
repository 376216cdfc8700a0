import { randomUUID } from 'node:crypto';
import type { LineInput, OrderFields, PileInput } from '@stammweg/domain';
import { getSampleLocation } from './locations';
import type { FellingPlan } from './order-plans';
import { ASSOCIATION_ID } from './organisations';
import { uploadPilePhotos } from './photos';
import { formatRelativeDay, resolveRelativeTime, type SampleSessions } from './sample-sessions';
import { createSampleTransport } from './transports';

const WORK_DURATION_DAYS = 4;
const FEEDBACK_DAY_COUNT = 2;

interface FellingContext {
  sessions: SampleSessions;
  plan: FellingPlan;
  orderId: string;
  foresterId: string;
}

function buildFields(plan: FellingPlan): OrderFields & { plannedStart: string; plannedEnd: string } {
  const site = getSampleLocation(plan.siteName);
  return {
    locationId: site.id,
    destinationId: null,
    foresterId: site.defaultForesterId,
    // An order holds a round estimate of what its report measures.
    lines: plan.lines.map(({ articleCode, quantity, unit }) => ({
      id: randomUUID(),
      articleCode,
      unit,
      quantity: Math.round(quantity / 10) * 10,
    })),
    serviceDescription: plan.description,
    plannedStart: formatRelativeDay(plan.startDay),
    plannedEnd: formatRelativeDay(plan.startDay + WORK_DURATION_DAYS),
    eudrReference: null,
  };
}

async function reportWorkDays(
  { sessions, plan, orderId, foresterId }: FellingContext,
  lines: LineInput[],
): Promise<void> {
  for (let day = plan.startDay; day < plan.startDay + FEEDBACK_DAY_COUNT; day++) {
    const entries = lines.map((line) => ({
      kind: 'saveFeedback' as const,
      orderId,
      feedbackId: randomUUID(),
      lineId: line.id,
      date: formatRelativeDay(day),
      quantityDone: (line.quantity * (plan.outcome === 'inProgress' ? 3 : 5)) / 10,
      hours: Math.round(8 / lines.length),
      note: '',
    }));
    await sessions.applyChanges(foresterId, { day, hour: 16.7 }, ...entries);
  }
}

async function reportHarvest({ sessions, plan, orderId, foresterId }: FellingContext): Promise<void> {
  const site = getSampleLocation(plan.siteName);
  const day = plan.startDay + WORK_DURATION_DAYS;
  const piles = plan.lines.map(({ transports, ...amount }, index) => {
    const pile: PileInput = {
      ...amount,
      id: randomUUID(),
      number: String(index + 1).padStart(3, '0'),
      lat: Number((site.lat + index * 0.0004).toFixed(5)),
      lng: Number((site.lng + index * 0.0015).toFixed(5)),
    };
    return { pile, transports };
  });
  const report = {
    lines: piles.map(({ pile }) => pile),
    completedOn: formatRelativeDay(day),
    readyForPickup: plan.outcome !== 'unreleased',
    note: '',
  };
  if (plan.hasPhotos) {
    const takenAt = resolveRelativeTime({ day, hour: 14.8 });
    await uploadPilePhotos(sessions.getSession(foresterId), { orderId, takenAt, piles: report.lines });
  }
  await sessions.applyChanges(
    foresterId,
    { day, hour: 15.4 },
    { kind: 'saveHarvestReport', orderId, report },
  );

  for (const { pile, transports } of piles) {
    for (const transportPlan of transports) {
      await createSampleTransport(sessions, transportPlan, {
        orderId,
        locationId: site.id,
        pile,
        requestDay: day + 1,
      });
    }
  }
}

/** Takes a felling order through its steps until it reaches `plan.outcome`. */
export async function createSampleFellingOrder(sessions: SampleSessions, plan: FellingPlan): Promise<void> {
  const orderId = randomUUID();
  const fields = buildFields(plan);
  const { foresterId, plannedStart, plannedEnd } = fields;
  if (foresterId === null) throw new Error(`Sample site "${plan.siteName}" has no default forester`);
  const clientId = getSampleLocation(plan.siteName).orgId === ASSOCIATION_ID ? 'client' : 'unrelated';
  const day = Math.min(plan.startDay - 9, -1);

  await sessions.applyChanges(
    clientId,
    { day, hour: 9.2 },
    { kind: 'createOrder', orderId, type: 'felling', fields },
    { kind: 'sendFellingOrder', orderId },
  );
  if (plan.outcome === 'received') return;

  const replyTime = { day, hour: 13.6 };
  if (plan.outcome === 'cancelled') {
    const note = 'The owner wants to wait for better prices.';
    return sessions.applyChanges(clientId, replyTime, { kind: 'cancelOrder', orderId, note });
  }
  if (plan.outcome === 'declined') {
    const note = 'No harvester is free that week.';
    return sessions.applyChanges(foresterId, replyTime, { kind: 'declineOrder', orderId, note });
  }
  await sessions.applyChanges(foresterId, replyTime, {
    kind: 'scheduleWork',
    orderId,
    plannedStart,
    plannedEnd,
  });
  if (plan.outcome === 'scheduled') return;

  const context = { sessions, plan, orderId, foresterId };
  await reportWorkDays(context, fields.lines);
  if (plan.note) {
    const note = { kind: 'addNote' as const, orderId, noteId: randomUUID(), text: plan.note };
    await sessions.applyChanges(foresterId, { day: plan.startDay + 1, hour: 17 }, note);
  }
  if (plan.outcome !== 'inProgress') await reportHarvest(context);
}
