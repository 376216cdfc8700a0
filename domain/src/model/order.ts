import type { DocumentRevision, DocumentTransmission } from './document';
import type {
  DailyFeedback,
  HarvestReport,
  Load,
  Note,
  Photo,
  StatusEvent,
  WriteOff,
} from './order-children';
import type { Unit } from './primitives';
import type { OrderStatus, OrderType } from './status';

export interface OrderLine {
  id: string;
  orderId: string;
  articleCode: string;
  quantity: number;
  unit: Unit;
}

/** A haulier or forester who lost the order at `orderVersion`, and may still hold unsent work on it. */
export interface FormerAssignee {
  assigneeId: string;
  orderVersion: number;
  /** Null if the hub took the order away. */
  releasedByUserId: string | null;
}

export const IMPORTED_TERMS = ['timber', 'window', 'description', 'eudrReference'] as const;
export type ImportedTerm = (typeof IMPORTED_TERMS)[number];

/** The partner's ELDAT document that an order was imported from. */
export interface ImportReference {
  processId: string;
  /** The same for every revision of the document. */
  documentKey: string;
  /** Identifies the order among several that one document yields. */
  itemKey: string;
  /** The imported revision, and those known to precede it. */
  moduleId: string;
  earlierModuleIds: string[];
  isRevision: boolean;
  /** Set if this revision cancels the document, or no longer lists the order. */
  isWithdrawn?: true;
  issuedAt: string | null;
  /** The file's site, then its destination. A revision keeps the order's location for a key that it repeats. */
  placeKeys: string[];
  /** Of a freight order's terms as the file gives them. Without these, a revision replaces those terms. */
  termChecksums?: Record<ImportedTerm, string>;
  senderName: string;
}

export interface Order {
  id: string;
  /** Null until the hub has stored the order. */
  number: string | null;
  type: OrderType;
  status: OrderStatus;
  creatorId: string;
  orgId: string;
  locationId: string;
  destinationId: string | null;
  foresterId: string | null;
  haulierId: string | null;
  onExchange: boolean;
  /** The first line's article. */
  articleCode: string;
  /** The sum of the lines that have the first line's unit. */
  quantity: number;
  unit: Unit;
  serviceDescription: string;
  /** Plain dates; for a transport, the pickup window. Null only in a draft. */
  plannedStart: string | null;
  plannedEnd: string | null;
  deliveryNumber: string | null;
  eudrReference: string | null;
  parentOrderId: string | null;
  copiedFromId: string | null;
  /** The felling order and pile that a transport hauls from. */
  sourceOrderId: string | null;
  sourcePileId: string | null;
  /** The pile's number and position, repeated here because the haulier cannot see the source order. */
  pileNumber: string | null;
  pileLat: number | null;
  pileLng: number | null;
  /** Whether the hub posts an assigned request on a decline or at `replyDeadline`. */
  fallbackToExchange: boolean;
  replyDeadline: string | null;
  /** A split parent: read-only, and left out of totals and the exchange. */
  isContainer: boolean;
  /** Set when work arrived after a cancel, split or reassignment, until a dispatcher has seen it. */
  needsReview: boolean;
  sharedWithOrgIds: string[];
  formerAssignees: FormerAssignee[];
  importReference: ImportReference | null;
  version: number;
  createdAt: string;
  updatedAt: string;
}

/** An order with its children: the unit of locking, sync and visibility. */
export interface OrderAggregate {
  order: Order;
  lines: OrderLine[];
  /** In the sequence in which they were decided, which `at` (a device clock) may contradict. */
  events: StatusEvent[];
  notes: Note[];
  photos: Photo[];
  feedback: DailyFeedback[];
  report: HarvestReport | null;
  writeOffs: WriteOff[];
  loads: Load[];
  documents: DocumentRevision[];
  transmissions: DocumentTransmission[];
}

/** Where a device's copy of an order stands in relation to the hub. */
export type SyncState = 'local' | 'queued' | 'synced' | 'failed';
