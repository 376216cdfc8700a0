import {
  hasFractionalPieces,
  lineInputSchema,
  listMissingFields,
  orderFieldsSchema,
  quantitySchema,
  type OrderFields,
} from '@stammweg/domain';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { TextKey } from '../../../src/i18n';
import { createDecimalSchema, type Formatters } from '../../../src/lib';

export const lineFormSchema = lineInputSchema
  .extend({ quantity: createDecimalSchema(quantitySchema) })
  .refine((line) => !hasFractionalPieces(line), {
    path: ['quantity'],
    message: 'common.error.fractionalPieces' satisfies TextKey,
  });

export const fellingFormSchema = orderFieldsSchema
  .extend({
    lines: z.array(lineFormSchema),
    eudrReference: z
      .string()
      .transform((text) => text.trim() || null)
      .pipe(orderFieldsSchema.shape.eudrReference),
    /** Set by the pressed button. A draft may lack the fields that sending requires. */
    isSending: z.boolean(),
  })
  .superRefine(
    (values, context) => {
      if (!values.isSending) return;
      for (const name of listMissingFields({ ...values, type: 'felling' })) {
        context.addIssue({
          code: 'custom',
          path: [name],
          message: 'common.validation.required' satisfies TextKey,
        });
      }
    },
    // Also runs while other fields are invalid, so that the user sees every gap at once.
    { when: () => true },
  );

export type FellingFormInput = z.input<typeof fellingFormSchema>;
export type FellingForm = UseFormReturn<FellingFormInput, unknown, z.output<typeof fellingFormSchema>>;

export function buildEmptyLine(id: string): z.input<typeof lineFormSchema> {
  return { id, articleCode: '', quantity: '', unit: 'fm' };
}

export function buildEmptyFormInput(lineId: string): FellingFormInput {
  return {
    locationId: '',
    destinationId: null,
    foresterId: null,
    lines: [buildEmptyLine(lineId)],
    serviceDescription: '',
    plannedStart: null,
    plannedEnd: null,
    eudrReference: '',
    isSending: false,
  };
}

export function buildFormInput(fields: OrderFields, { formatDecimalInput }: Formatters): FellingFormInput {
  return {
    ...fields,
    lines: fields.lines.map((line) => ({ ...line, quantity: formatDecimalInput(line.quantity) })),
    eudrReference: fields.eudrReference ?? '',
    isSending: false,
  };
}
