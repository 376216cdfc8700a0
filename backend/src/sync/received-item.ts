import {
  createSchemaRejection,
  isOrderChange,
  listTargetOrderIds,
  outboxItemSchema,
  uuidSchema,
  type OutboxItem,
  type Rejection,
} from '@stammweg/domain';
import { z } from 'zod';

/** An item of a sync request, after validation. */
export type ReceivedItem = { id: string; targetOrderIds: string[] } & (
  { item: OutboxItem } | { item: null; rejection: Rejection }
);

const syncItemSchema = outboxItemSchema.refine((item) => item.payload.kind !== 'addPhoto', {
  path: ['payload', 'kind'],
  message: 'addPhoto is accepted only through POST /photos',
});

/** Finds the order of an invalid item, so that the later items of that order are held back. */
const orderReferenceSchema = z.object({ payload: z.object({ orderId: uuidSchema }) });

export function validateItem(rawItem: { id: string }): ReceivedItem {
  const { id } = rawItem;
  const { data: item, error } = syncItemSchema.safeParse(rawItem);
  if (item) return { id, item, targetOrderIds: listTargetOrderIds(item.payload) };

  const orderId = orderReferenceSchema.safeParse(rawItem).data?.payload.orderId;
  return {
    id,
    item: null,
    rejection: createSchemaRejection(error),
    targetOrderIds: orderId ? [orderId] : [],
  };
}

export function hasLocationChange(items: readonly ReceivedItem[]): boolean {
  return items.some(({ item }) => item !== null && !isOrderChange(item.payload));
}
