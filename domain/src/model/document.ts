import type { HaulierScoped, OrderChild } from './order-children';

export type DocumentKind = 'harvestReport' | 'transportRequest' | 'freightOrder' | 'deliveryNote';

/** One unchangeable revision of an ELDAT document. Only the hub creates these. */
export interface DocumentRevision extends OrderChild, HaulierScoped {
  kind: DocumentKind;
  createdAt: string;
}

/** A document e-mailed to a partner. */
export interface DocumentTransmission extends OrderChild {
  documentId: string;
  senderOrgId: string;
  requestedAt: string;
}
