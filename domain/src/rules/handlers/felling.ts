import type { ChangeOfKind } from '../../changes/change';
import type { OrderAggregate } from '../../model/order';
import type { DailyFeedback } from '../../model/order-children';
import { advanceStatus, flagIfLate, patchOrder, recordEvent, upsertById } from '../aggregate-updates';
import { authoriseFieldWork, authoriseStatusChange, listUnseenEvents, requireOrder } from '../authorisation';
import type { ChangeContext } from '../context';
import { findFeedbackEntry } from '../progress';
import { RejectionError } from '../rejection';
import { assertReadyToSend, assertUnusedId, assertValidWindow, assertWholePieces } from '../validation';

export function sendFellingOrder(
  change: ChangeOfKind<'sendFellingOrder'>,
  context: ChangeContext,
): OrderAggregate[] {
  const current = requireOrder(change.orderId, context);
  const rule = authoriseStatusChange(current, 'send', undefined, context);
  assertReadyToSend(current.order);
  return [recordEvent(current, rule, context)];
}

export function scheduleWork(change: ChangeOfKind<'scheduleWork'>, context: ChangeContext): OrderAggregate[] {
  const current = requireOrder(change.orderId, context);
  const rule = authoriseStatusChange(current, 'schedule', change.note, context);
  const window = { plannedStart: change.plannedStart, plannedEnd: change.plannedEnd };
  assertValidWindow(window);
  return [recordEvent(patchOrder(current, window), rule, context, change)];
}

export function saveFeedback(change: ChangeOfKind<'saveFeedback'>, context: ChangeContext): OrderAggregate[] {
  const current = requireOrder(change.orderId, context);
  const { orderId, userId, userName, isLate } = authoriseFieldWork(current, 'addFeedback', context);
  const { lineId, date, quantityDone, hours, note } = change;

  const line = current.lines.find(({ id }) => id === lineId);
  const wereLinesAmended = listUnseenEvents(current, context).some((event) =>
    event.changedFields.includes('lines'),
  );
  if (!line && !wereLinesAmended) throw new RejectionError('unknownLine', 'lineId');
  if (line && !wereLinesAmended)
    assertWholePieces({ quantity: quantityDone, unit: line.unit }, 'quantityDone');

  const previousEntry = findFeedbackEntry(current, { lineId, userId, date });
  if (!previousEntry) {
    if (quantityDone === 0 && hours === 0 && note === '')
      throw new RejectionError('emptyFeedback', 'quantityDone');
    assertUnusedId(current.feedback, change.feedbackId, 'feedbackId');
  }

  const entry: DailyFeedback = {
    id: previousEntry?.id ?? change.feedbackId,
    orderId,
    userId,
    userName,
    // After an unseen amendment, quantityDone may be in another article or unit than the line has now.
    isLate: isLate || wereLinesAmended,
    lineId,
    date,
    quantityDone,
    hours,
    note,
  };
  const updated = flagIfLate({ ...current, feedback: upsertById(current.feedback, entry) }, entry);
  return [isLate ? updated : advanceStatus(updated, 'inProgress', context)];
}
