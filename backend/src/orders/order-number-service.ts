import { formatDeliveryNumber, formatOrderNumber, type Order, type OrderWorkingSet } from '@stammweg/domain';
import type { Transaction } from '../common/database';
import { takeSequenceValues } from './number-sequence-repository';

const NUMBER_ASSIGNMENTS = [
  {
    sequence: 'order_number_sequence',
    isDue: (order: Order) => order.number === null,
    assign: (order: Order, value: number) => ({ ...order, number: formatOrderNumber(order.type, value) }),
  },
  {
    sequence: 'delivery_number_sequence',
    isDue: ({ type, status, isContainer, deliveryNumber }: Order) =>
      type === 'transport' && status !== 'draft' && !isContainer && deliveryNumber === null,
    assign: (order: Order, value: number) => ({ ...order, deliveryNumber: formatDeliveryNumber(value) }),
  },
] as const;

/** Gives each changed order the order number and delivery number that it still lacks. */
export async function assignNumbers(transaction: Transaction, orders: OrderWorkingSet): Promise<void> {
  for (const { sequence, isDue, assign } of NUMBER_ASSIGNMENTS) {
    const dueAggregates = orders.listChangedOrders().filter(({ order }) => isDue(order));
    const values = await takeSequenceValues(transaction, sequence, dueAggregates.length);
    values.forEach((value, index) => {
      const aggregate = dueAggregates[index];
      if (aggregate) orders.putOrder({ ...aggregate, order: assign(aggregate.order, value) });
    });
  }
}
