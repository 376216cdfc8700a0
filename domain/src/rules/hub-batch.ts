import type { SyncItemResult } from '../api/sync';
import { isOrderChange } from '../changes/change';
import { listReferencedOrderIds, listTargetOrderIds, type OutboxItem } from '../changes/outbox-item';
import type { Location } from '../model/master-data';
import type { OrderAggregate } from '../model/order';
import type { DecisionContext, MasterLookup } from './context';
import { applyAutomaticSteps } from './hub-steps';
import { createRejection, type Rejection } from './rejection';
import { decideChangeOnHub } from './restore-recovery';
import { canSeeOrder } from './visibility';
import type { OrderWorkingSet } from './working-set';

export interface HubBatchOptions extends DecisionContext {
  /** Holds every referenced order with its family: its parents and source, and their children and transports. */
  orders: OrderWorkingSet;
  /** The hub's time. */
  now: string;
}

/**
 * Decides one device's items in sequence, each followed by the hub's automatic steps.
 * Afterwards the caller stores `orders.listChangedOrders()` and `listChangedLocations()`.
 */
export class HubBatch {
  private readonly changedLocations = new Map<string, Location>();
  private readonly usedDeliveryNumbers = new Set<string>();
  private readonly blockedOrderIds = new Set<string>();
  private readonly master: MasterLookup;
  private readonly options: HubBatchOptions;

  constructor(options: HubBatchOptions) {
    const { master } = options;
    this.options = options;
    this.master = {
      ...master,
      getLocation: (locationId) => this.changedLocations.get(locationId) ?? master.getLocation(locationId),
      canUseDeliveryNumber: (value, usedAt) =>
        !this.usedDeliveryNumbers.has(value) && master.canUseDeliveryNumber(value, usedAt),
    };
  }

  decideItem(item: OutboxItem): SyncItemResult {
    const { actor, orders, now } = this.options;
    if (listReferencedOrderIds(item.payload).some((orderId) => this.blockedOrderIds.has(orderId))) {
      return this.rejectItem(item, createRejection('blockedByEarlierItem'));
    }
    const decision = decideChangeOnHub(item, { ...this.options, master: this.master });
    if (decision.outcome === 'rejected') return this.rejectItem(item, decision.rejection);

    for (const location of decision.locations) this.changedLocations.set(location.id, location);
    for (const aggregate of decision.orders) this.storeOrder(aggregate);
    for (const { order } of decision.orders)
      applyAutomaticSteps(orders, order.id, { id: item.id, createdAt: now });

    const order = isOrderChange(item.payload) ? orders.getOrder(item.payload.orderId)?.order : undefined;
    const version = order && canSeeOrder(order, actor) ? order.version : null;
    return { id: item.id, status: decision.outcome, version };
  }

  /** Holds back later items of orders whose item was rejected before it reached `decideItem`. */
  blockOrders(orderIds: readonly string[]): void {
    for (const orderId of orderIds) this.blockedOrderIds.add(orderId);
  }

  listChangedLocations(): Location[] {
    return [...this.changedLocations.values()];
  }

  private rejectItem(item: OutboxItem, reason: Rejection): SyncItemResult {
    this.blockOrders(listTargetOrderIds(item.payload));
    return { id: item.id, status: 'rejected', reason };
  }

  private storeOrder(aggregate: OrderAggregate): void {
    this.options.orders.putOrder(aggregate);
    if (aggregate.order.deliveryNumber !== null) this.usedDeliveryNumbers.add(aggregate.order.deliveryNumber);
  }
}
