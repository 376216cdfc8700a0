import { sumAmountsByUnit, UNITS, type Amount } from '@stammweg/domain';
import type { OrderListRow } from '../../src/db/order-list';

type TransportQuantities = Pick<OrderListRow, 'status' | 'unit' | 'quantity' | 'hauledQuantity'>;

/** Once delivered, a transport counts with what was hauled, because its rest has gone back to the pile. */
export function getTransportAmount({ status, unit, quantity, hauledQuantity }: TransportQuantities): Amount {
  const isDelivered = status === 'delivered' || status === 'closed';
  return { quantity: isDelivered ? hauledQuantity : quantity, unit };
}

/** As `getTransportAmount`, for an order of either type. */
export function getOrderAmount(order: OrderListRow): Amount {
  return order.type === 'transport'
    ? getTransportAmount(order)
    : { quantity: order.quantity, unit: order.unit };
}

/** Returns one total per unit, always in the same sequence, so that adjacent totals can be compared at a glance. */
export function calculateTotals(amounts: readonly Amount[]): Amount[] {
  return sumAmountsByUnit(amounts).sort(
    (first, second) => UNITS.indexOf(first.unit) - UNITS.indexOf(second.unit),
  );
}
