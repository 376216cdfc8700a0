import type { ChangeMetadata } from '../changes/outbox-item';
import type { Actor, Article, Forester, Haulier, Location } from '../model/master-data';
import type { OrderAggregate } from '../model/order';

/**
 * What the rules may look up. Callers load it before they decide, because the rules do no I/O.
 * `OrderWorkingSet` implements it.
 */
export interface OrderLookup {
  getOrder(orderId: string): OrderAggregate | undefined;
  /** The transports whose `sourceOrderId` is `orderId`. */
  listLinkedTransports(orderId: string): OrderAggregate[];
  /** The orders whose `parentOrderId` is `orderId`. */
  listChildOrders(orderId: string): OrderAggregate[];
}

/** Master data from the point of view of the acting user's organisation. */
export interface MasterLookup {
  getArticle: (code: string) => Article | undefined;
  getLocation: (locationId: string) => Location | undefined;
  getHaulier: (haulierId: string) => Haulier | undefined;
  getForester: (foresterId: string) => Forester | undefined;
  isPartner: (orgId: string) => boolean;
  /** Whether the acting device holds `value`, unused and unexpired at `usedAt`. */
  canUseDeliveryNumber: (value: string, usedAt: string) => boolean;
}

export interface DecisionContext {
  actor: Actor;
  orders: OrderLookup;
  master: MasterLookup;
  /** Set on the hub while devices may be resending because it was restored from a backup at this time. */
  restoredAt?: string;
}

/** Who causes the events of one change, and when. A null `actor` is the hub. */
export interface EventOrigin {
  actor: Actor | null;
  metadata: Pick<ChangeMetadata, 'id' | 'createdAt'>;
}

export interface ChangeContext extends DecisionContext {
  metadata: ChangeMetadata;
}
