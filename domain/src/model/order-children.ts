import type { Unit } from './primitives';
import type { OrderAction, OrderStatus } from './status';

export interface OrderChild {
  /** Unique within the order. */
  id: string;
  orderId: string;
}

export interface HaulierScoped {
  /** The haulier in whose time this was made. No other haulier receives it. Null means every reader. */
  haulierId: string | null;
}

/** A record made in the field, which the hub keeps even if the order has moved on meanwhile. */
export interface FieldRecord extends OrderChild {
  userId: string;
  userName: string;
  /** True if it reached the hub after the order was cancelled, closed, split or reassigned. */
  isLate: boolean;
}

export interface StatusEvent extends OrderChild, HaulierScoped {
  action: OrderAction;
  /** The order's status after the action. */
  status: OrderStatus;
  /** The order version that the action produced. */
  orderVersion: number;
  at: string;
  /** Null for the hub's automatic steps. */
  userId: string | null;
  userName: string | null;
  note: string | null;
  lat: number | null;
  lng: number | null;
  /** For `amend`: the keys of `OrderFields` that changed. */
  changedFields: string[];
}

export interface Note extends FieldRecord, HaulierScoped {
  /** `conflict` holds the text of an edit that lost against somebody else's. */
  kind: 'comment' | 'conflict';
  text: string;
  createdAt: string;
}

export interface Photo extends FieldRecord, HaulierScoped {
  takenAt: string;
  lat: number | null;
  lng: number | null;
  /** The hub route that serves the JPEG. Null until the hub has stored it. */
  remotePath: string | null;
}

export type PhotoUploadState = 'pending' | 'uploaded' | 'failed';

export interface DailyFeedback extends FieldRecord {
  lineId: string;
  /** What the forester reported on, if that line had been replaced or removed. `lineId` then names no line. */
  formerLine?: { articleCode: string; unit: Unit } | null;
  date: string;
  quantityDone: number;
  hours: number;
  note: string;
}

/** A harvest report's line: one article at one roadside position. */
export interface Pile extends OrderChild {
  number: string;
  articleCode: string;
  quantity: number;
  unit: Unit;
  lat: number;
  lng: number;
}

export interface HarvestReport extends FieldRecord {
  lines: Pile[];
  completedOn: string;
  readyForPickup: boolean;
  note: string;
}

/** The rest of a pile that a dispatcher took off the ready timber. */
export interface WriteOff extends OrderChild {
  pileId: string;
  quantity: number;
}

export type LoadStatus = Extract<OrderStatus, 'loading' | 'inTransit' | 'delivered'>;

/** One truck trip. */
export interface Load extends FieldRecord, HaulierScoped {
  noteNumber: string;
  status: LoadStatus;
  quantity: number;
  unit: Unit;
  plate: string;
  isLast: boolean;
  loadedAt: string;
  departedAt: string | null;
  arrivedAt: string | null;
  /** The site and the article as the driver saw them when loading. If unset, the order's apply. */
  locationId?: string | null;
  articleCode?: string | null;
  /** The destination as the driver saw it on arrival. Until then, the order's applies. */
  destinationId?: string | null;
}
