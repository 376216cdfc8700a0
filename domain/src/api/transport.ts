import { z } from 'zod';
import { deliveryNumberSchema } from '../model/delivery-number';
import { LIMITS } from '../model/limits';
import { locationSchema, type Location } from '../model/master-data';
import type { Order } from '../model/order';
import { masterIdSchema, plainDateSchema, quantitySchema, unitSchema, uuidSchema } from '../model/primitives';

/** All that a haulier learns of a request before accepting it. */
export const postingSchema = z.object({
  id: uuidSchema,
  location: locationSchema.pick({ name: true, forestDistrict: true, lat: true, lng: true }),
  articleCode: masterIdSchema,
  quantity: quantitySchema,
  unit: unitSchema,
  plannedStart: plainDateSchema,
  plannedEnd: plainDateSchema,
});
export type Posting = z.infer<typeof postingSchema>;

/** Builds the posting of a sent request. The schema strips every other field. */
export function buildPosting(
  order: Pick<Order, Exclude<keyof Posting, 'location'>>,
  location: Pick<Location, keyof Posting['location']>,
): Posting {
  return postingSchema.parse({ ...order, location });
}

/** `GET /exchange`. */
export const exchangeResponseSchema = z.object({ stamp: z.string(), postings: z.array(postingSchema) });
export type ExchangeResponse = z.infer<typeof exchangeResponseSchema>;

/** `POST /exchange/{id}/accept`. The order itself arrives with the next sync. */
export const claimResponseSchema = z.object({ orderId: uuidSchema });
export type ClaimResponse = z.infer<typeof claimResponseSchema>;

/** `POST /delivery-numbers/reserve`. A resend with the same `id` returns the same block. */
export const reservationRequestSchema = z.strictObject({
  id: uuidSchema.optional(),
  count: z.int().min(1).max(LIMITS.maxReservationCount),
});
export type ReservationRequest = z.infer<typeof reservationRequestSchema>;

export const reservationResponseSchema = z.object({ deliveryNumbers: z.array(deliveryNumberSchema) });
export type ReservationResponse = z.infer<typeof reservationResponseSchema>;
