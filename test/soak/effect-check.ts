import { isOrderChange, type Change, type OrderAggregate } from '@stammweg/domain';
import type { ChangeLedger } from './change-ledger';
import { Tally } from './tally';

/** Counts the traces of `change` on the hub. Returns null for a change that a later one may overwrite. */
function countTraces(change: Change, userId: string, orders: Map<string, OrderAggregate>) {
  if (!isOrderChange(change)) return null;
  const {
    events = [],
    notes = [],
    feedback = [],
    photos = [],
    loads = [],
  } = orders.get(change.orderId) ?? {};
  const texts = [...[...events, ...feedback].map(({ note }) => note), ...notes.map(({ text }) => text)];
  const countText = (marker: string | undefined) => texts.filter((text) => text === marker).length;
  switch (change.kind) {
    case 'createOrder':
      return events.filter(({ action }) => action === 'create').length;
    case 'sendFellingOrder':
      return events.filter((event) => event.action === 'send' && event.userId === userId).length;
    case 'splitOrder':
      return Number(change.parts.every(({ id }) => orders.has(id)));
    case 'addPhoto':
      return photos.filter(({ lat }) => lat === change.position?.lat).length;
    case 'recordLoad':
      return loads.filter(({ id }) => id === change.loadId).length * countText(change.note);
    case 'addNote':
      return countText(change.text);
    default:
      return 'note' in change ? countText(change.note) : null;
  }
}

/** The rejections that no valid action of a user can cause. */
const DEFECT_CODES = ['idInUse', 'processingFailed', 'invalidInput', 'deliveryNumberUnavailable'];
const FIELD_WORK_KINDS = ['addNote', 'saveFeedback', 'recordLoad', 'advanceLoad', 'sendStatusUpdate'];

function isFieldWorkOnHubOrder(change: Change | undefined, orders: Map<string, OrderAggregate>) {
  return (
    change && isOrderChange(change) && FIELD_WORK_KINDS.includes(change.kind) && orders.has(change.orderId)
  );
}

/** `conflictAlerts` holds `<userId> <orderId>` for each conflict alert that a device shows. */
export function checkEffects(
  ledger: ChangeLedger,
  orders: Map<string, OrderAggregate>,
  conflictAlerts: Set<string>,
) {
  const breaches = ledger.changedAnswers.map((description) => `A resend got another answer: ${description}`);
  const answerCounts = { ok: new Tally(), conflict: new Tally(), rejected: new Tally() };
  const counts = new Tally();
  for (const { key, result } of ledger.answers.values()) {
    answerCounts[result.status].addCount(key);
    if (result.status !== 'rejected') continue;
    counts.addCount(`rejections: ${result.reason.code}`);
    const isFieldWork = isFieldWorkOnHubOrder(ledger.changesByKey.get(key)?.change, orders);
    if (isFieldWork || DEFECT_CODES.includes(result.reason.code))
      breaches.push(`${key} was rejected: ${result.reason.message}`);
  }

  for (const [key, { userId, change }] of ledger.changesByKey) {
    const submittedCount = ledger.submitted.getCount(key);
    const conflictCount = answerCounts.conflict.getCount(key);
    const effectCount = countTraces(change, userId, orders) ?? answerCounts.ok.getCount(key);
    // A conflict keeps a change's text as a note, so it excuses a missing trace only if there was no text.
    const excusedCount = ledger.withdrawn.getCount(key) + ('note' in change ? 0 : conflictCount);

    if (effectCount > submittedCount + ledger.interrupted.getCount(key))
      breaches.push(`${key} took effect ${effectCount} times`);
    if (effectCount + excusedCount < submittedCount) breaches.push(`${key} was lost`);
    if (conflictCount > 0 && isOrderChange(change) && !conflictAlerts.has(`${userId} ${change.orderId}`)) {
      breaches.push(`${key} conflicted without an alert`);
    }
    counts.addCount('changes saved', submittedCount);
    counts.addCount('changes found once on the hub', effectCount);
    counts.addCount('changes answered with a conflict alert', conflictCount);
    counts.addCount(
      'changes edited away, deleted or discarded by their author',
      ledger.withdrawn.getCount(key),
    );
  }
  return { counts, breaches };
}
