import { z } from 'zod';
import type { OutboxItem } from '../changes/outbox-item';
import type { DeliveryNumber } from '../model/delivery-number';
import { LIMITS } from '../model/limits';
import type { Haulier, Location, Organisation, Person } from '../model/master-data';
import type { OrderAggregate } from '../model/order';
import { uuidSchema } from '../model/primitives';
import type { Rejection } from '../rules/rejection';

/** Opaque to the device. */
const cursorSchema = z.string().regex(/^[\w.:-]{1,200}$/, 'Expected a cursor that the hub issued');

const pageSizeSchema = z.int().min(1).max(LIMITS.maxSyncPageSize);

/** `POST /sync`. Items are validated one by one, so that a bad item never blocks the others. */
export const syncRequestSchema = z.object({
  cursor: cursorSchema.nullable().default(null),
  items: z.array(z.looseObject({ id: uuidSchema })).max(LIMITS.maxSyncItems),
  pageSize: pageSizeSchema.default(LIMITS.maxSyncPageSize),
});

export interface SyncRequest {
  cursor: string | null;
  /** `addPhoto` items travel through `POST /photos` instead. */
  items: OutboxItem[];
  /** The most orders that the response may hold. A device lowers it when a page times out. */
  pageSize?: number;
}

/**
 * The hub keeps a receipt per item id, so a resend gets the same result, and a retry needs a new id.
 * Only `blockedByEarlierItem` has no receipt: that item stays queued.
 */
export type SyncItemResult =
  | {
      id: string;
      status: 'ok' | 'conflict';
      /** The server's version of the order; null for a location, or if the user may not see the order. */
      version: number | null;
    }
  | { id: string; status: 'rejected'; reason: Rejection };

/** The records that a page of orders refers to, which the reader's master data may lack. */
export interface OrderReferences {
  locations: Location[];
  organisations: Organisation[];
  hauliers: Haulier[];
  /** Each order's creator and forester. */
  people: Person[];
}

/**
 * Why the device must drop its confirmed state and master data. The page then starts from the beginning.
 * After `hubRestored` the request's items were not processed: the device resends its acknowledged items first.
 */
export type ResetReason = 'hubRestored' | 'accessChanged';

export interface SyncResponse {
  results: SyncItemResult[];
  reset: ResetReason | null;
  orders: OrderAggregate[];
  references: OrderReferences;
  removedOrderIds: string[];
  cursor: string;
  /** How many feed entries follow this page. */
  remainingCount: number;
  /** The device pulls master data when this is newer than its own stamp. */
  masterStamp: string;
  /** The device's unused numbers, sent on a reset and when the request has no cursor. */
  deliveryNumbers: DeliveryNumber[] | null;
}

/** `GET /changes`: a long poll that returns once the hub is past one of these values, or at its timeout. */
export const changesQuerySchema = z.object({
  cursor: cursorSchema,
  masterStamp: cursorSchema.optional(),
  exchangeStamp: cursorSchema.optional(),
  /** Asks for up to this many changed orders with the answer, which saves the round trip of a sync. */
  pageSize: z.coerce.number().pipe(pageSizeSchema).optional(),
});
export type ChangesQuery = z.infer<typeof changesQuerySchema>;

export interface ChangesResponse {
  /** Orders, master data or the user's access changed. */
  needsSync: boolean;
  /** Always false if the query had no `exchangeStamp`. */
  hasExchangeChanged: boolean;
  /** The answer to a sync with the query's cursor and no items. Absent if a later cursor has been issued. */
  page?: SyncResponse;
}
