import type { ChangeOfKind } from '../../changes/change';
import { deriveRecordId } from '../../lib/numbering';
import type { OrderAggregate, OrderLine } from '../../model/order';
import type { DailyFeedback } from '../../model/order-children';
import { advanceStatus, flagIfLate, patchOrder, recordEvent, upsertById } from '../aggregate-updates';
import { authoriseFieldWork, authoriseStatusChange, listUnseenEvents, requireOrder } from '../authorisation';
import type { ChangeContext } from '../context';
import { listChangedFields } from '../order-fields';
import { findFeedbackEntry, hasFeedbackContent } from '../progress';
import { ConflictError, RejectionError } from '../rejection';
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
  const wasWindowAmended = listUnseenEvents(current, context).some(({ changedFields }) =>
    changedFields.some((name) => name in window),
  );
  if (wasWindowAmended && listChangedFields(current.order, window).length > 0) throw new ConflictError();
  return [recordEvent(patchOrder(current, window), rule, context, change)];
}

/** Work on a line whose article or unit has changed since must not count towards the new one. */
function resolveFeedbackLine(
  { lineId, line: reportedLine }: ChangeOfKind<'saveFeedback'>,
  currentLine: OrderLine | undefined,
): Pick<DailyFeedback, 'lineId' | 'formerLine'> {
  const isUnchanged =
    reportedLine?.articleCode === currentLine?.articleCode && reportedLine?.unit === currentLine?.unit;
  if (!reportedLine || isUnchanged) return { lineId, formerLine: null };
  return { lineId: deriveRecordId(lineId, 0), formerLine: reportedLine };
}

export function saveFeedback(change: ChangeOfKind<'saveFeedback'>, context: ChangeContext): OrderAggregate[] {
  const current = requireOrder(change.orderId, context);
  const { orderId, userId, userName, isLate } = authoriseFieldWork(current, 'addFeedback', context);
  const { date, quantityDone, hours, note } = change;

  const line = current.lines.find(({ id }) => id === change.lineId);
  const wereLinesAmended = listUnseenEvents(current, context).some((event) =>
    event.changedFields.includes('lines'),
  );
  // An entry outlives its line, and its author can still clear it.
  const clearedEntry = hasFeedbackContent(change)
    ? undefined
    : findFeedbackEntry(current, { lineId: change.lineId, userId, date });
  if (!line && !wereLinesAmended && !clearedEntry) throw new RejectionError('unknownLine', 'lineId');
  if (line && !wereLinesAmended)
    assertWholePieces({ quantity: quantityDone, unit: line.unit }, 'quantityDone');

  const { lineId, formerLine } = clearedEntry ?? resolveFeedbackLine(change, line);
  const previousEntry = findFeedbackEntry(current, { lineId, userId, date });
  if (!previousEntry) {
    if (!hasFeedbackContent(change)) throw new RejectionError('emptyFeedback', 'quantityDone');
    assertUnusedId(current.feedback, change.feedbackId, 'feedbackId');
  }

  const entry: DailyFeedback = {
    id: previousEntry?.id ?? change.feedbackId,
    orderId,
    userId,
    userName,
    isLate: isLate || wereLinesAmended,
    lineId,
    formerLine,
    date,
    quantityDone,
    hours,
    note,
  };
  const updated = flagIfLate({ ...current, feedback: upsertById(current.feedback, entry) }, entry);
  return [isLate ? updated : advanceStatus(updated, 'inProgress', context)];
}
