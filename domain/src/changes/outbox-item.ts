import { z } from 'zod';
import { instantSchema, masterIdSchema, uuidSchema } from '../model/primitives';
import { changeSchema, isOrderChange, type Change, type ChangeKind } from './change';

const ENTITIES = [
  'order',
  'statusEvent',
  'harvestReport',
  'dailyFeedback',
  'note',
  'photo',
  'load',
  'location',
  'transmission',
] as const;
const OPERATIONS = ['create', 'update', 'delete'] as const;

interface ItemAddress {
  entity: (typeof ENTITIES)[number];
  entityId: string;
  op: (typeof OPERATIONS)[number];
}

const ADDRESS_BY_KIND: Record<ChangeKind, Omit<ItemAddress, 'entityId'>> = {
  createOrder: { entity: 'order', op: 'create' },
  amendOrder: { entity: 'order', op: 'update' },
  splitOrder: { entity: 'order', op: 'update' },
  shareOrder: { entity: 'order', op: 'update' },
  sendFellingOrder: { entity: 'statusEvent', op: 'create' },
  scheduleWork: { entity: 'statusEvent', op: 'create' },
  dispatchTransport: { entity: 'statusEvent', op: 'create' },
  withdrawTransport: { entity: 'statusEvent', op: 'create' },
  acceptAssignment: { entity: 'statusEvent', op: 'create' },
  declineOrder: { entity: 'statusEvent', op: 'create' },
  cancelOrder: { entity: 'statusEvent', op: 'create' },
  closeOrder: { entity: 'statusEvent', op: 'create' },
  reviewLateWork: { entity: 'statusEvent', op: 'create' },
  sendStatusUpdate: { entity: 'statusEvent', op: 'create' },
  addNote: { entity: 'note', op: 'create' },
  addPhoto: { entity: 'photo', op: 'create' },
  saveFeedback: { entity: 'dailyFeedback', op: 'create' },
  saveHarvestReport: { entity: 'harvestReport', op: 'create' },
  importHarvestReport: { entity: 'harvestReport', op: 'create' },
  releaseTimber: { entity: 'harvestReport', op: 'update' },
  writeOffPile: { entity: 'harvestReport', op: 'update' },
  recordLoad: { entity: 'load', op: 'create' },
  correctLoad: { entity: 'load', op: 'update' },
  advanceLoad: { entity: 'load', op: 'update' },
  sendDocument: { entity: 'transmission', op: 'create' },
  createLocation: { entity: 'location', op: 'create' },
  saveRoutes: { entity: 'location', op: 'update' },
};

function getEntityId(change: Change): string {
  if (!isOrderChange(change)) return change.locationId;
  if ('loadId' in change) return change.loadId;
  if ('noteId' in change) return change.noteId;
  if ('photoId' in change) return change.photoId;
  if ('feedbackId' in change) return change.feedbackId;
  if ('transmissionId' in change) return change.transmissionId;
  return change.orderId;
}

function getItemAddress(change: Change): ItemAddress {
  return { ...ADDRESS_BY_KIND[change.kind], entityId: getEntityId(change) };
}

/** A queued change as it travels in `POST /sync`. */
export const outboxItemSchema = z
  .strictObject({
    /** The idempotency key. */
    id: uuidSchema,
    entity: z.enum(ENTITIES),
    entityId: masterIdSchema,
    op: z.enum(OPERATIONS),
    payload: changeSchema,
    /** The order's last hub-confirmed version on the device when the user acted; 0 if there was none. */
    version: z.int32().min(0),
    /** The device's time when the user acted. */
    createdAt: instantSchema,
  })
  .superRefine((item, context) => {
    const expectedAddress = getItemAddress(item.payload);
    for (const key of ['entity', 'entityId', 'op'] as const) {
      if (item[key] === expectedAddress[key]) continue;
      const message = `Expected "${expectedAddress[key]}" for payload.kind "${item.payload.kind}"`;
      context.addIssue({ code: 'custom', path: [key], message });
    }
  });
export type OutboxItem = z.infer<typeof outboxItemSchema>;

export type ChangeMetadata = Pick<OutboxItem, 'id' | 'version' | 'createdAt'>;

export function buildOutboxItem(change: Change, metadata: ChangeMetadata): OutboxItem {
  return { ...metadata, ...getItemAddress(change), payload: change };
}

/** Returns the ids of the orders that `change` creates or addresses. */
export function listTargetOrderIds(change: Change): string[] {
  if (!isOrderChange(change)) return [];
  if (change.kind === 'splitOrder') return [change.orderId, ...change.parts.map((part) => part.id)];
  return [change.orderId];
}

/** Returns the ids of every order that `change` names, targets included. */
export function listReferencedOrderIds(change: Change): string[] {
  if (change.kind === 'saveRoutes') return change.viaOrderId ? [change.viaOrderId] : [];
  const orderIds = listTargetOrderIds(change);
  if (change.kind !== 'createOrder') return orderIds;
  if (change.source?.type === 'order') orderIds.push(change.source.orderId);
  if (change.copiedFromId) orderIds.push(change.copiedFromId);
  return orderIds;
}
