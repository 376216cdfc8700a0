import { userSchema, type ChangesResponse, type MasterResponse, type SyncResponse } from '@stammweg/domain';
import { z } from 'zod';

/** Leaves the elements unchecked: the hub has validated them, and a page holds thousands. */
const recordListSchema = z.custom<never[]>(Array.isArray);

export const masterResponseSchema: z.ZodType<MasterResponse> = z.object({
  stamp: z.string(),
  user: userSchema,
  partnerOrgIds: z.array(z.string()),
  organisations: recordListSchema,
  locations: recordListSchema,
  hauliers: recordListSchema,
  articles: recordListSchema,
  foresters: recordListSchema,
});

export const syncResponseSchema: z.ZodType<SyncResponse> = z.object({
  results: recordListSchema,
  reset: z.enum(['hubRestored', 'accessChanged']).nullable(),
  orders: recordListSchema,
  references: z.object({
    locations: recordListSchema,
    organisations: recordListSchema,
    hauliers: recordListSchema,
    people: recordListSchema,
  }),
  removedOrderIds: z.array(z.string()),
  cursor: z.string(),
  remainingCount: z.number(),
  masterStamp: z.string(),
  deliveryNumbers: recordListSchema.nullable(),
});

export const changesResponseSchema: z.ZodType<ChangesResponse> = z.object({
  needsSync: z.boolean(),
  hasExchangeChanged: z.boolean(),
  page: syncResponseSchema.optional(),
});

/** Requires the JPEG start-of-image marker, so that a portal's page is never stored as a photo. */
export const jpegResponseSchema: z.ZodType<Uint8Array> = z
  .custom<ArrayBuffer>()
  .transform((buffer) => new Uint8Array(buffer))
  .refine((bytes) => bytes[0] === 0xff && bytes[1] === 0xd8);
