import { isOrderChange, type Change, type ChangeOfKind, type OrderChange } from '../changes/change';
import type { OutboxItem } from '../changes/outbox-item';
import { deriveRecordId } from '../lib/numbering';
import type { Location } from '../model/master-data';
import type { OrderAggregate } from '../model/order';
import { commitVersion } from './aggregate-updates';
import { attributeToActor, requireOrder } from './authorisation';
import type { ChangeContext, DecisionContext } from './context';
import { amendOrder } from './handlers/amend-order';
import { addNote, addPhoto, sendStatusUpdate } from './handlers/attachments';
import { createOrder } from './handlers/create-order';
import { acceptAssignment, dispatchTransport, withdrawTransport } from './handlers/dispatch';
import { saveFeedback, scheduleWork, sendFellingOrder } from './handlers/felling';
import { releaseTimber, saveHarvestReport, writeOffPile } from './handlers/harvest-report';
import { importHarvestReport } from './handlers/import-report';
import { cancelOrder, closeOrder, declineOrder, reviewLateWork, shareOrder } from './handlers/lifecycle';
import { advanceLoad, correctLoad, recordLoad } from './handlers/loads';
import { createLocation, saveRoutes } from './handlers/locations';
import { sendDocument } from './handlers/send-document';
import { splitOrder } from './handlers/split-order';
import { ConflictError, RejectionError, type Rejection } from './rejection';

/** `orders` and `locations` hold what must be stored. After a conflict that is the order with its conflict notes. */
export type Decision =
  | { outcome: 'ok' | 'conflict'; orders: OrderAggregate[]; locations: Location[] }
  | { outcome: 'rejected'; rejection: Rejection };

/** Returns the changed orders; none if the change has no effect. */
type OrderChangeHandler<Handled extends OrderChange> = (
  change: Handled,
  context: ChangeContext,
) => OrderAggregate[];

const ORDER_CHANGE_HANDLERS: { [Kind in OrderChange['kind']]: OrderChangeHandler<ChangeOfKind<Kind>> } = {
  createOrder,
  amendOrder,
  sendFellingOrder,
  scheduleWork,
  dispatchTransport,
  withdrawTransport,
  acceptAssignment,
  declineOrder,
  cancelOrder,
  closeOrder,
  reviewLateWork,
  sendStatusUpdate,
  splitOrder,
  shareOrder,
  addNote,
  addPhoto,
  saveFeedback,
  saveHarvestReport,
  importHarvestReport,
  releaseTimber,
  writeOffPile,
  recordLoad,
  correctLoad,
  advanceLoad,
  sendDocument,
};

function listUserTexts(change: OrderChange): string[] {
  const fieldTexts =
    change.kind === 'amendOrder' ? [change.fields.serviceDescription, change.fields.eudrReference] : [];
  const eventText = 'note' in change ? change.note : undefined;
  return [...fieldTexts, eventText].filter((text): text is string => Boolean(text));
}

/** The server's state stands, and each text that the user typed is kept as a conflict note. */
function decideConflict(change: OrderChange, context: ChangeContext): Decision {
  const current = requireOrder(change.orderId, context);
  const conflictNotes = listUserTexts(change).map((text, index) => ({
    ...attributeToActor(current, context),
    id: deriveRecordId(context.metadata.id, index),
    kind: 'conflict' as const,
    text,
    createdAt: context.metadata.createdAt,
  }));
  if (conflictNotes.length === 0) return { outcome: 'conflict', orders: [], locations: [] };
  const annotated = commitVersion({ ...current, notes: [...current.notes, ...conflictNotes] }, context);
  return { outcome: 'conflict', orders: [annotated], locations: [] };
}

function applyChange(change: Change, context: ChangeContext): Decision {
  if (!isOrderChange(change)) {
    const location =
      change.kind === 'createLocation' ? createLocation(change, context) : saveRoutes(change, context);
    return { outcome: 'ok', orders: [], locations: [location] };
  }
  const handleChange = ORDER_CHANGE_HANDLERS[change.kind] as OrderChangeHandler<OrderChange>;
  const orders = handleChange(change, context).map((aggregate) => commitVersion(aggregate, context));
  return { outcome: 'ok', orders, locations: [] };
}

/**
 * Decides one change. The device runs it to show the change at once, and the hub runs it to make it final.
 * `item` must have passed `outboxItemSchema`. Nothing in `decisionContext` is mutated.
 */
export function decideChange(item: OutboxItem, decisionContext: DecisionContext): Decision {
  const context: ChangeContext = { ...decisionContext, metadata: item };
  try {
    return applyChange(item.payload, context);
  } catch (error) {
    if (error instanceof RejectionError) return { outcome: 'rejected', rejection: error.rejection };
    if (error instanceof ConflictError && isOrderChange(item.payload))
      return decideConflict(item.payload, context);
    throw error;
  }
}
