import { sumQuantities } from '../lib/quantity';
import type { OrderAggregate, OrderLine } from '../model/order';
import type { DailyFeedback } from '../model/order-children';

export interface LineProgress {
  line: OrderLine;
  quantityDone: number;
  hours: number;
  exceedsPlan: boolean;
}

/** An order holds one feedback entry per line, user and date. */
export function findFeedbackEntry(
  { feedback }: OrderAggregate,
  key: Pick<DailyFeedback, 'lineId' | 'userId' | 'date'>,
): DailyFeedback | undefined {
  return feedback.find(
    ({ lineId, userId, date }) => lineId === key.lineId && userId === key.userId && date === key.date,
  );
}

/** A cleared entry stays stored with empty values, and is treated as absent. */
export function hasFeedbackContent({
  quantityDone,
  hours,
  note,
}: Pick<DailyFeedback, 'quantityDone' | 'hours' | 'note'>): boolean {
  return quantityDone > 0 || hours > 0 || note !== '';
}

export function sumLineFeedback(
  line: OrderLine,
  feedback: readonly Pick<DailyFeedback, 'lineId' | 'quantityDone' | 'hours'>[],
): LineProgress {
  const entries = feedback.filter((entry) => entry.lineId === line.id);
  const quantityDone = sumQuantities(entries.map((entry) => entry.quantityDone));
  const hours = sumQuantities(entries.map((entry) => entry.hours));
  return { line, quantityDone, hours, exceedsPlan: quantityDone > line.quantity };
}

export function calculateLineProgress({ lines, feedback }: OrderAggregate): LineProgress[] {
  return lines.map((line) => sumLineFeedback(line, feedback));
}

/** Counts the late records of the user `userId`, or else those of all users. */
export function countLateRecords(
  { notes, photos, feedback, loads, report }: OrderAggregate,
  userId?: string,
): number {
  const lateRecords = [...notes, ...photos, ...feedback, ...loads, report].filter((record) => record?.isLate);
  return lateRecords.filter((record) => userId === undefined || record?.userId === userId).length;
}

/** Whether the order is cancelled while the driver `userId` has a load of it on the truck. */
export function hasCancelledLoad({ order, loads }: OrderAggregate, userId: string): boolean {
  return (
    order.status === 'cancelled' &&
    loads.some((load) => load.userId === userId && load.status !== 'delivered')
  );
}
