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
  private readonly writtenStatesById = new Map<string, OrderAggregate[]>();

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
    const { id } = aggregate.order;
    this.writtenStatesById.set(id, [...this.listWrittenStates(id), aggregate]);
  }

  /** Returns every state of the order that was passed to `putOrder`, oldest first. */
  listWrittenStates(orderId: string): OrderAggregate[] {
    return this.writtenStatesById.get(orderId) ?? [];
  }

  /** Returns the orders passed to `putOrder`, in the sequence of their first change. */
  listChangedOrders(): OrderAggregate[] {
    return this.listOrders(this.writtenStatesById.keys());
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
