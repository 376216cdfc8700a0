import {
  createTextSchema,
  hasFractionalPieces,
  hasWindowEnded,
  LIMITS,
  lineInputSchema,
  noteTextSchema,
  orderFieldsSchema,
  quantitySchema,
  type ChangeOfKind,
} from '@stammweg/domain';
import { z } from 'zod';
import type { TextKey } from '../../../src/i18n';
import { createDecimalSchema } from '../../../src/lib';
import { targetChoiceSchema } from '../../shared/order/target-choice';
import { partsFormSchema, validateParts } from '../split/split-parts';

export const REQUEST_STEPS = ['timber', 'schedule', 'recipient'] as const;
export type RequestStep = (typeof REQUEST_STEPS)[number];

function addFieldIssue(context: z.RefinementCtx, fieldName: string, message: TextKey): void {
  context.addIssue({ code: 'custom', path: [fieldName], message });
}

/** What a request needs to be saved as a draft. */
export const draftRequestSchema = z
  .object({
    ...orderFieldsSchema.omit({ foresterId: true, lines: true }).shape,
    ...lineInputSchema.pick({ articleCode: true, unit: true }).shape,
    source: z.object({ orderId: z.string(), pileId: z.string().nullable() }).nullable(),
    quantity: createDecimalSchema(quantitySchema),
    parts: partsFormSchema,
    eudrReference: createTextSchema(LIMITS.maxReferenceLength),
    target: targetChoiceSchema,
    /** Null takes the oldest number of the pool. */
    deliveryNumber: z.string().nullable(),
    /** The reason for an amendment. */
    note: noteTextSchema,
    newLocations: z.array(z.custom<ChangeOfKind<'createLocation'>>()),
  })
  .superRefine((request, context) => {
    const { parts, plannedStart, plannedEnd } = request;
    if (hasFractionalPieces(request)) addFieldIssue(context, 'quantity', 'common.error.fractionalPieces');
    if (parts.length > 0) validateParts(parts, request, context);
    if (plannedStart && plannedEnd && plannedEnd < plannedStart)
      addFieldIssue(context, 'plannedEnd', 'common.error.endBeforeStart');
  });

export type RequestFormValues = z.input<typeof draftRequestSchema>;
export type ParsedRequest = z.output<typeof draftRequestSchema>;
type RequestSchema = z.ZodType<ParsedRequest, RequestFormValues>;

/** Returns what a request needs to get past `step`. The window must not end before `earliestEnd`. */
export function createStepSchema(step: RequestStep, earliestEnd: string): RequestSchema {
  if (step === 'timber') return draftRequestSchema;
  return draftRequestSchema.superRefine((request, context) => {
    for (const fieldName of ['plannedStart', 'plannedEnd', 'destinationId'] as const) {
      if (request[fieldName] === null) addFieldIssue(context, fieldName, 'common.validation.required');
    }
    if (hasWindowEnded(request.plannedEnd, earliestEnd))
      addFieldIssue(context, 'plannedEnd', 'transport.request.windowEnded');
    if (step === 'recipient' && request.target.recipient === null)
      addFieldIssue(context, 'target', 'transport.target.required');
  });
}
