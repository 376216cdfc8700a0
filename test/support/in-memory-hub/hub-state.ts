import { randomUUID } from 'node:crypto';
import {
  createRejection,
  createSchemaRejection,
  filterOrderForReader,
  formatDeliveryNumber,
  formatOrderNumber,
  HubBatch,
  LIMITS,
  listAvailableDeliveryNumbers,
  OrderWorkingSet,
  outboxItemSchema,
  type DeliveryNumber,
  type Location,
  type OrderAggregate,
  type SyncItemResult,
  type User,
} from '@stammweg/domain';
import { attachRevisions, issueRevisions } from '@stammweg/domain/eldat';
import { addDays } from 'date-fns';
import { buildDocumentMaster } from '../document-master';
import { buildMasterLookup } from '../master-lookup';
import type { ScenarioData } from '../scenario-data';

export interface Caller {
  user: User;
  deviceId: string;
}

/** The in-memory hub's storage. Every decision comes from the domain's rules. */
export class InMemoryHubState {
  readonly locations: Map<string, Location>;
  readonly photos = new Map<string, Buffer>();
  masterStamp: string;
  /** Every stored version of every order. A cursor is an index into it. */
  private readonly orderLog: OrderAggregate[] = [];
  private readonly receipts = new Map<string, { content: string; result: SyncItemResult }>();
  private readonly reservations = new Map<string, { deviceId: string; numbers: DeliveryNumber[] }>();
  private lastOrderNumber = 0;
  private lastDeliveryNumber = 0;

  constructor(readonly data: ScenarioData) {
    this.locations = new Map(Object.values(data.locations).map((location) => [location.id, location]));
    this.masterStamp = data.organisations.owner.updatedAt;
  }

  getCursor() {
    return String(this.orderLog.length);
  }

  listOrders(cursor = this.getCursor()) {
    const versions = this.orderLog.slice(0, Number(cursor));
    return [...new Map(versions.map((aggregate) => [aggregate.order.id, aggregate])).values()];
  }

  findOrder(orderId: string) {
    return this.orderLog.findLast(({ order }) => order.id === orderId);
  }

  storeOrder(aggregate: OrderAggregate) {
    const order = { ...aggregate.order };
    order.number ??= formatOrderNumber(order.type, ++this.lastOrderNumber);
    if (order.haulierId !== null || order.onExchange) {
      order.deliveryNumber ??= formatDeliveryNumber(++this.lastDeliveryNumber);
    }
    for (const { numbers } of this.reservations.values()) {
      const usedNumber = numbers.find(({ value }) => value === order.deliveryNumber);
      if (usedNumber) usedNumber.usedByOrderId = order.id;
    }
    const numbered = { ...aggregate, order };
    const orders = { getOrder: (orderId: string) => this.findOrder(orderId) };
    const master = buildDocumentMaster(this.data, this.locations);
    this.orderLog.push(attachRevisions(numbered, issueRevisions([numbered], { orders, master })));
  }

  /** Returns what changed for `user` after `cursor`. */
  readChanges(user: User, cursor: string | null) {
    const previousOrders = this.listOrders(cursor ?? '0');
    const previousVersions = new Set(previousOrders);
    const changedOrders = this.listOrders().filter((aggregate) => !previousVersions.has(aggregate));
    const hiddenIds = changedOrders
      .filter((aggregate) => !filterOrderForReader(aggregate, user))
      .map(({ order }) => order.id);
    return {
      orders: changedOrders.flatMap((aggregate) => filterOrderForReader(aggregate, user) ?? []),
      removedOrderIds: previousOrders
        .filter(
          (aggregate) => hiddenIds.includes(aggregate.order.id) && filterOrderForReader(aggregate, user),
        )
        .map(({ order }) => order.id),
    };
  }

  applyItems({ user, deviceId }: Caller, items: { id: string }[]) {
    const orders = new OrderWorkingSet(this.listOrders());
    const master = {
      ...buildMasterLookup(this.data, this.locations, user),
      canUseDeliveryNumber: (value: string, usedAt: string) =>
        this.listUnusedNumbers(deviceId, usedAt).some((entry) => entry.value === value),
    };
    const batch = new HubBatch({ actor: user, orders, master, now: new Date().toISOString() });
    const results = items.map((item) => this.applyItem(batch, `${user.id}/${item.id}`, item));

    for (const aggregate of orders.listChangedOrders()) this.storeOrder(aggregate);
    for (const location of batch.listChangedLocations()) this.storeLocation(location);
    return results;
  }

  reserveNumbers({ user, deviceId }: Caller, count: number, reservationId: string = randomUUID()) {
    if (!this.reservations.has(reservationId)) {
      const now = new Date();
      const numbers = Array.from({ length: count }, () => ({
        value: formatDeliveryNumber(++this.lastDeliveryNumber),
        orgId: user.orgId,
        reservedAt: now.toISOString(),
        expiresAt: addDays(now, LIMITS.deliveryNumberValidityDays).toISOString(),
        usedByOrderId: null,
      }));
      this.reservations.set(reservationId, { deviceId, numbers });
    }
    return this.reservations.get(reservationId)!.numbers;
  }

  listUnusedNumbers(deviceId: string, now = new Date().toISOString()) {
    const blocks = [...this.reservations.values()].filter((block) => block.deviceId === deviceId);
    return listAvailableDeliveryNumbers(
      blocks.flatMap((block) => block.numbers),
      now,
    );
  }

  private applyItem(batch: HubBatch, receiptKey: string, rawItem: { id: string }): SyncItemResult {
    const { id } = rawItem;
    const parsed = outboxItemSchema.safeParse(rawItem);
    if (!parsed.success) return { id, status: 'rejected', reason: createSchemaRejection(parsed.error) };

    const content = JSON.stringify(parsed.data.payload);
    const receipt = this.receipts.get(receiptKey);
    if (receipt?.content === content) return receipt.result;
    if (receipt) return { id, status: 'rejected', reason: createRejection('idInUse', 'id') };

    const result = batch.decideItem(parsed.data);
    const isBlocked = result.status === 'rejected' && result.reason.code === 'blockedByEarlierItem';
    if (!isBlocked) this.receipts.set(receiptKey, { content, result });
    return result;
  }

  private storeLocation(location: Location) {
    this.masterStamp = new Date(Math.max(Date.now(), Date.parse(this.masterStamp) + 1)).toISOString();
    this.locations.set(location.id, { ...location, updatedAt: this.masterStamp });
    for (const aggregate of this.listOrders()) {
      if (aggregate.order.locationId === location.id) this.storeOrder(aggregate);
    }
  }
}
