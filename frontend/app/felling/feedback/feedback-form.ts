import {
  hasFractionalPieces,
  LIMITS,
  nonNegativeQuantitySchema,
  noteTextSchema,
  plainDateSchema,
  unitSchema,
  uuidSchema,
  type DailyFeedback,
  type OrderLine,
} from '@stammweg/domain';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import type { TextKey } from '../../../src/i18n';
import { createDecimalSchema, type Formatters } from '../../../src/lib';

export const quantityDoneSchema = createDecimalSchema(nonNegativeQuantitySchema, { emptyValue: 0 });
export const hoursSchema = createDecimalSchema(nonNegativeQuantitySchema.max(LIMITS.maxHoursPerDay), {
  emptyValue: 0,
});

const entrySchema = z
  .object({
    lineId: uuidSchema,
    unit: unitSchema,
    quantityDone: quantityDoneSchema,
    hours: hoursSchema,
    note: noteTextSchema,
  })
  .refine(({ quantityDone, unit }) => !hasFractionalPieces({ quantity: quantityDone, unit }), {
    path: ['quantityDone'],
    message: 'common.error.fractionalPieces' satisfies TextKey,
  });

export const feedbackFormSchema = z.object({ date: plainDateSchema, entries: z.array(entrySchema) });

export type EntryInput = z.input<typeof entrySchema>;
export type FeedbackControl = Control<
  z.input<typeof feedbackFormSchema>,
  unknown,
  z.output<typeof feedbackFormSchema>
>;

/** Returns the field values of `line`, filled in from `savedEntry` if there is one. */
export function buildEntryInput(
  line: OrderLine,
  savedEntry: DailyFeedback | undefined,
  { formatDecimalInput }: Formatters,
): EntryInput {
  return {
    lineId: line.id,
    unit: line.unit,
    quantityDone: savedEntry ? formatDecimalInput(savedEntry.quantityDone) : '',
    hours: savedEntry?.hours ? formatDecimalInput(savedEntry.hours) : '',
    note: savedEntry?.note ?? '',
  };
}

interface EntryValues<Amount> {
  quantityDone: Amount;
  hours: Amount;
  note: string;
}

export const EMPTY_ENTRY: EntryValues<number> = { quantityDone: 0, hours: 0, note: '' };

export function hasSameValues<Amount>(first: EntryValues<Amount>, second: EntryValues<Amount>): boolean {
  return (
    first.quantityDone === second.quantityDone && first.hours === second.hours && first.note === second.note
  );
}
