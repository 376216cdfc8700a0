import type { OrderAggregate } from '../model/order';
import type { OrderLookup } from './context';

function addToIndex(index: Map<string, Set<string>>, key: string | null, orderId: string): void {
  if (key !== null) index.set(key, (index.get(key) ?? new Set<string>()).add(orderId));
}

/** The orders that a sequence of changes reads and writes, held in memory between load and store. */
export class OrderWorkingSet implements OrderLookup {
  private readonly ordersById = new Map<string, OrderAggregate>();
  private readonly idsBySourceId = new Map<string, Set<string>>();
  private readonly idsByParentId = new Map<string, Set<string>>();
  private readonly changedIds = new Set<string>();

  constructor(loadedOrders: Iterable<OrderAggregate> = []) {
    for (const aggregate of loadedOrders) this.indexOrder(aggregate);
  }

  getOrder(orderId: string): OrderAggregate | undefined {
    return this.ordersById.get(orderId);
  }

  listLinkedTransports(orderId: string): OrderAggregate[] {
    return this.listOrders(this.idsBySourceId.get(orderId));
  }

  listChildOrders(orderId: string): OrderAggregate[] {
    return this.listOrders(this.idsByParentId.get(orderId));
  }

  putOrder(aggregate: OrderAggregate): void {
    this.indexOrder(aggregate);
    this.changedIds.add(aggregate.order.id);
  }

  /** Returns the orders passed to `putOrder`, in the sequence of their first change. */
  listChangedOrders(): OrderAggregate[] {
    return this.listOrders(this.changedIds);
  }

  private indexOrder(aggregate: OrderAggregate): void {
    const { id, sourceOrderId, parentOrderId } = aggregate.order;
    this.ordersById.set(id, aggregate);
    addToIndex(this.idsBySourceId, sourceOrderId, id);
    addToIndex(this.idsByParentId, parentOrderId, id);
  }

  private listOrders(orderIds: Iterable<string> = []): OrderAggregate[] {
    return [...orderIds].flatMap((orderId) => this.ordersById.get(orderId) ?? []);
  }
}
