import { hasWindowEnded, plainDateSchema } from '@stammweg/domain';
import { z } from 'zod';
import type { TextKey } from '../../../src/i18n';
import { targetChoiceSchema } from '../../shared/order/target-choice';
import type { BulkAction } from './bulk-plan';

const bulkFieldsSchema = z.object({
  target: targetChoiceSchema,
  plannedStart: plainDateSchema,
  plannedEnd: plainDateSchema,
  /** By article code. */
  destinationIds: z.record(z.string(), z.string()),
});

export type BulkFormValues = z.infer<typeof bulkFieldsSchema>;

/** `articleCodes` are those that need a destination. */
export function createBulkSchema(
  action: BulkAction,
  articleCodes: readonly string[],
  today: string,
): z.ZodType<BulkFormValues, BulkFormValues> {
  return bulkFieldsSchema
    .refine(({ target }) => action !== 'assign' || target.recipient !== null, {
      path: ['target'],
      message: 'dispatch.bulk.haulierRequired' satisfies TextKey,
    })
    .refine(({ destinationIds }) => articleCodes.every((code) => code in destinationIds), {
      path: ['destinationIds'],
      message: 'dispatch.bulk.destinationRequired' satisfies TextKey,
    })
    .refine(({ plannedEnd }) => !hasWindowEnded(plannedEnd, today), {
      path: ['plannedEnd'],
      message: 'transport.request.windowEnded' satisfies TextKey,
    });
}
