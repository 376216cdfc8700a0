import type { Amount } from '@stammweg/domain';
import type { OrderListRow } from '../../../src/db/order-list';
import type { ReadyPile } from '../../../src/db/pile-rows';
import { getTransportAmount } from '../totals';
import { ORDER_QUEUE_NAMES, QUEUE_STATUSES, type OrderQueueName } from './queues';

interface ItemSummary extends Amount {
  id: string;
  locationName: string;
  articleCode: string;
  articleName: string;
}

export interface PileItem extends ItemSummary {
  queue: 'readyTimber';
  readyPile: ReadyPile;
}

interface TransportItem extends ItemSummary {
  queue: OrderQueueName;
  order: OrderListRow;
}

/** A card of the board. */
export type BoardItem = PileItem | TransportItem;

export function toPileItem(readyPile: ReadyPile): PileItem {
  const {
    pile: { id, articleCode, unit },
    balance,
    locationName,
    articleName,
  } = readyPile;
  return {
    queue: 'readyTimber',
    readyPile,
    id,
    locationName,
    articleCode,
    articleName,
    quantity: balance.remaining,
    unit,
  };
}

/** Leaves out the orders whose status belongs to no queue. */
export function toTransportItems(orders: readonly OrderListRow[]): BoardItem[] {
  return orders.flatMap((order) => {
    const { id, locationName, articleCode, articleName } = order;
    const { quantity, unit } = getTransportAmount(order);
    const queue = ORDER_QUEUE_NAMES.find((name) => QUEUE_STATUSES[name].includes(order.status));
    return queue ? [{ queue, order, id, locationName, articleCode, articleName, quantity, unit }] : [];
  });
}

export function listItemOrders(items: readonly BoardItem[]): OrderListRow[] {
  return items.flatMap((item) => (item.queue === 'readyTimber' ? [] : [item.order]));
}
