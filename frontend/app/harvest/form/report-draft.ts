import { unitSchema, type ReportInput } from '@stammweg/domain';
import { z } from 'zod';
import type { ReportFormInput } from './report-schema';

/** Checks types only, because a draft may be incomplete. */
const reportDraftSchema = z.object({
  /** The order's state when the form was opened. */
  base: z.object({ reportFingerprint: z.string(), eudrReference: z.string() }),
  values: z.object({
    lines: z.array(
      z.object({
        id: z.string(),
        number: z.string(),
        articleCode: z.string(),
        quantity: z.string(),
        unit: unitSchema,
        lat: z.number(),
        lng: z.number(),
      }),
    ),
    completedOn: z.string(),
    readyForPickup: z.boolean(),
    note: z.string(),
    eudrReference: z.string(),
  }),
});

export type DraftBase = z.infer<typeof reportDraftSchema>['base'];
export type DraftStatus = 'none' | 'restored' | 'outdated';

/** Equal for reports with equal content, whatever the order of their keys. */
export function buildReportFingerprint(reports: readonly (ReportInput | null | undefined)[]): string {
  return JSON.stringify(reports, [
    'lines',
    'id',
    'number',
    'articleCode',
    'quantity',
    'unit',
    'lat',
    'lng',
    'completedOn',
    'readyForPickup',
    'note',
  ]);
}

/** Returns the values of `storedDraft`, unless the report has changed since they were entered. */
export function resolveReportDraft(
  storedDraft: unknown,
  currentBase: DraftBase,
): { status: DraftStatus; values?: ReportFormInput } {
  const { data: draft } = reportDraftSchema.safeParse(storedDraft);
  if (!draft) return { status: 'none' };
  const { base, values } = draft;
  if (base.reportFingerprint !== currentBase.reportFingerprint) return { status: 'outdated' };
  // An unedited reference follows the order, where the client may have changed it.
  const isReferenceEdited = values.eudrReference !== base.eudrReference;
  const eudrReference = isReferenceEdited ? values.eudrReference : currentBase.eudrReference;
  return { status: 'restored', values: { ...values, eudrReference } };
}
