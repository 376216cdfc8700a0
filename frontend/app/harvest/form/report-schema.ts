import { findDuplicatePileIndex, pileInputSchema, reportInputSchema, type PileInput } from '@stammweg/domain';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { TextKey } from '../../../src/i18n';
import { readQuantityText } from '../../../src/lib';
import { fellingFormSchema, lineFormSchema } from '../../felling/form/felling-form';

const pileFormSchema = lineFormSchema.safeExtend(
  pileInputSchema.pick({ number: true, lat: true, lng: true }).shape,
);

export const reportFormSchema = reportInputSchema.extend({
  lines: z.array(pileFormSchema).superRefine((piles, context) => {
    const duplicateIndex = findDuplicatePileIndex(piles);
    if (duplicateIndex === -1) return;
    const message = 'common.error.duplicatePile' satisfies TextKey;
    context.addIssue({ code: 'custom', path: [duplicateIndex, 'number'], message });
  }),
  eudrReference: fellingFormSchema.shape.eudrReference,
});

export type PileFormInput = z.input<typeof pileFormSchema>;
export type ReportFormInput = z.input<typeof reportFormSchema>;
export type ReportFormOutput = z.output<typeof reportFormSchema>;
export type ReportForm = UseFormReturn<ReportFormInput, unknown, ReportFormOutput>;

/** Converts unvalidated piles for live totals and previews. */
export function readPileInputs(piles: readonly PileFormInput[]): PileInput[] {
  return piles.map((pile) => ({ ...pile, quantity: readQuantityText(pile.quantity) }));
}
