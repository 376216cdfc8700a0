import type { OrderStatus } from '@stammweg/domain';
import { STATUS_APPEARANCE, type Appearance } from '../../../constants';
import type { OrderFilter, OrderSort } from '../../../src/db/order-filter';

export const ORDER_QUEUE_NAMES = ['unassigned', 'awaiting', 'posted', 'underWay', 'delivered'] as const;

export type OrderQueueName = (typeof ORDER_QUEUE_NAMES)[number];
export type QueueName = 'readyTimber' | OrderQueueName;

export const QUEUE_STATUSES: Record<OrderQueueName, readonly OrderStatus[]> = {
  unassigned: ['draft'],
  awaiting: ['assigned'],
  posted: ['posted'],
  underWay: ['accepted', 'loading', 'inTransit'],
  delivered: ['delivered'],
};

export const QUEUE_APPEARANCE: Record<QueueName, Appearance> = {
  readyTimber: STATUS_APPEARANCE.harvested,
  unassigned: { tone: 'grey', icon: 'person-add-outline' },
  awaiting: { tone: 'blue', icon: 'hourglass-outline' },
  posted: STATUS_APPEARANCE.posted,
  underWay: STATUS_APPEARANCE.inTransit,
  delivered: STATUS_APPEARANCE.delivered,
};

/** The oldest window comes first, which puts overdue work at the top. */
export const EARLIEST_END_FIRST: OrderSort = { column: 'plannedEnd', direction: 'asc' };

export function buildQueueFilter(queues: readonly OrderQueueName[]): OrderFilter {
  const statuses = queues.flatMap((queue) => QUEUE_STATUSES[queue]);
  return { type: 'transport', scope: 'ownOrganisation', excludeContainers: true, statuses };
}
