import type { OrderListRow } from '../../../src/db/order-list';

type HaulageResult = Pick<OrderListRow, 'status' | 'quantity' | 'hauledQuantity'>;

export function hasShortfall({ status, quantity, hauledQuantity }: HaulageResult): boolean {
  return status === 'delivered' && hauledQuantity < quantity;
}
