import {
  hasFractionalPieces,
  isSplitBalanced,
  quantitySchema,
  roundQuantity,
  subtractQuantity,
  type Amount,
} from '@stammweg/domain';
import { z } from 'zod';
import type { TextKey } from '../../../src/i18n';
import { createDecimalSchema } from '../../../src/lib';

/** A null `recipient` means the recipient of the whole order. */
export const partsFormSchema = z.array(
  z.object({ quantity: createDecimalSchema(quantitySchema), recipient: z.string().nullable() }),
);

export interface PartsFormValues {
  parts: z.input<typeof partsFormSchema>;
}
export type ParsedParts = z.output<typeof partsFormSchema>;

export function validateParts(parts: ParsedParts, total: Amount, context: z.RefinementCtx): void {
  parts.forEach(({ quantity }, index) => {
    if (!hasFractionalPieces({ quantity, unit: total.unit })) return;
    const message = 'common.error.fractionalPieces' satisfies TextKey;
    context.addIssue({ code: 'custom', path: ['parts', index, 'quantity'], message });
  });
  const quantities = parts.map((part) => part.quantity);
  if (!isSplitBalanced(total.quantity, quantities)) {
    const message = 'common.error.splitSumMismatch' satisfies TextKey;
    context.addIssue({ code: 'custom', path: ['parts', 'root'], message });
  }
}

export function divideInHalf({ quantity, unit }: Amount): number[] {
  const firstHalf = unit === 'pcs' ? Math.ceil(quantity / 2) : roundQuantity(quantity / 2);
  return [firstHalf, subtractQuantity(quantity, firstHalf)];
}
