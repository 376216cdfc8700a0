import { z } from 'zod';
import { compareOrdinal } from '../lib/compare-ordinal';
import { instantSchema, masterIdSchema, referenceSchema, uuidSchema } from './primitives';

export const deliveryNumberSchema = z.object({
  value: referenceSchema,
  orgId: masterIdSchema,
  reservedAt: instantSchema,
  expiresAt: instantSchema,
  usedByOrderId: uuidSchema.nullable(),
});
export type DeliveryNumber = z.infer<typeof deliveryNumberSchema>;

/** Returns the unused numbers that have not expired at `now`, in the sequence in which orders take them. */
export function listAvailableDeliveryNumbers(pool: readonly DeliveryNumber[], now: string): DeliveryNumber[] {
  return pool
    .filter((entry) => entry.usedByOrderId === null && entry.expiresAt > now)
    .sort((a, b) => compareOrdinal(a.reservedAt, b.reservedAt) || compareOrdinal(a.value, b.value));
}
