import type { DocumentIdentity } from '../model/document';
import type { Order, OrderAggregate } from '../model/order';
import type { Load } from '../model/order-children';

const DELIVERY_NOTE_PREFIX = 'note-';

export function findReportIdentity({ report }: OrderAggregate): DocumentIdentity | null {
  return report && !report.isLate ? { documentId: 'report', kind: 'harvestReport', haulierId: null } : null;
}

/** Each haulier has a freight order of their own, so no revision links one haulier to another. */
export function findTransportIdentity({ haulierId, onExchange }: Order): DocumentIdentity | null {
  if (haulierId !== null) return { documentId: `freight-${haulierId}`, kind: 'freightOrder', haulierId };
  return onExchange ? { documentId: 'request', kind: 'transportRequest', haulierId } : null;
}

export function getDeliveryNoteId(loadId: string): string {
  return DELIVERY_NOTE_PREFIX + loadId;
}

export function findDeliveryNoteLoadId({ kind, documentId }: DocumentIdentity): string | null {
  return kind === 'deliveryNote' ? documentId.slice(DELIVERY_NOTE_PREFIX.length) : null;
}

export function getDeliveryNoteIdentity({ id, haulierId }: Load): DocumentIdentity {
  return { documentId: getDeliveryNoteId(id), kind: 'deliveryNote', haulierId };
}

/** Returns the documents that the order's present state calls for. */
export function listDocumentIdentities(aggregate: OrderAggregate): DocumentIdentity[] {
  const mainIdentity = findReportIdentity(aggregate) ?? findTransportIdentity(aggregate.order);
  return [...(mainIdentity ? [mainIdentity] : []), ...aggregate.loads.map(getDeliveryNoteIdentity)];
}
