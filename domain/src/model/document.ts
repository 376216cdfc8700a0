import type { HaulierScoped, OrderChild } from './order-children';
import type { Language, Unit } from './primitives';

export type DocumentKind = 'harvestReport' | 'transportRequest' | 'freightOrder' | 'deliveryNote';

export type DocumentStatus =
  | 'created'
  | 'sent'
  | 'released'
  | 'changed'
  | 'cancelled'
  | 'accepted'
  | 'declined'
  | 'begun'
  | 'loaded'
  | 'departed'
  | 'arrived'
  | 'ended';

export interface DocumentLine {
  /** The pile's number and position. Null for a transport that names no pile. */
  number: string | null;
  articleCode: string;
  quantity: number;
  unit: Unit;
  lat: number | null;
  lng: number | null;
}

/** What a document takes from its order, with master data as ids. Keys follow the order's, so they compress well. */
export interface DocumentFacts {
  /** How far the work has come. Never `changed` or `released`, which describe a step between two revisions. */
  stage: DocumentStatus;
  locationId: string | null;
  destinationId: string | null;
  /** The user to call about the timber. */
  contactId: string | null;
  lines: DocumentLine[];
  remark: string;
  plannedStart: string | null;
  plannedEnd: string | null;
  /** For a delivery note, the load's note number. */
  deliveryNumber: string | null;
  eudrReference: string | null;
  /** The number of the felling order that a transport hauls from. */
  sourceNumber: string | null;
  completedOn: string | null;
  readyForPickup: boolean;
  /** Imported timber is not covered by the organisation's own certificate. */
  isImported: boolean;
  plate: string | null;
  driverName: string | null;
  loadedAt: string | null;
  approachMeters: number | null;
  exitMeters: number | null;
  /** Changes with the addresses, positions, routes and article codes that the document quotes. */
  masterChecksum: string | null;
}

/** Identifies one of an order's documents. */
export interface DocumentIdentity extends HaulierScoped {
  /** Unique within the order, and derived from it, so a device knows it before the hub has made a revision. */
  documentId: string;
  kind: DocumentKind;
}

/** One unchangeable revision of a document. Only the hub creates these, and it keeps the full file. */
export interface DocumentRevision extends DocumentIdentity {
  /** Counts from 1 per document. */
  sequence: number;
  createdAt: string;
  /** The facts that differ from the previous revision. */
  changes: Partial<DocumentFacts>;
}

/** A document e-mailed to a partner. Only the sender's organisation and the order's owner see it. */
export interface DocumentTransmission extends OrderChild {
  documentId: string;
  /** Null stands for the newest revision, until the hub has fixed which one that is. */
  sequence: number | null;
  senderOrgId: string;
  userId: string;
  userName: string;
  /** Null for a typed address. */
  recipientName: string | null;
  recipientEmail: string;
  language: Language;
  requestedAt: string;
  status: 'queued' | 'sent' | 'failed';
  /** When the mail server accepted the message. */
  sentAt: string | null;
}
