import { TYPICAL_LOAD_QUANTITY, type Amount } from '../lib/quantity';
import type { OrderAggregate } from '../model/order';
import { calculateOutstandingQuantity } from './pile-balance';

/** The fraction by which a load may exceed the usual quantity to include the remainder. */
const TOLERATED_EXCESS = 0.15;
/** The largest truck, in typical loads. */
const MAX_TRUCK_SIZE_FACTOR = 2;

/** Returns null for a unit without a typical load, and for no quantity. */
export function estimateLoadCount({ quantity, unit }: Amount): number | null {
  const loadQuantity = TYPICAL_LOAD_QUANTITY[unit];
  if (loadQuantity === null || quantity <= 0) return null;
  return Math.max(1, Math.ceil(quantity / loadQuantity - TOLERATED_EXCESS));
}

/** Suggests what the driver `userId` loaded last time or a typical load, or the outstanding quantity if that fits the truck. */
export function suggestLoadQuantity(aggregate: OrderAggregate, userId: string): number {
  const { order, loads } = aggregate;
  const previousLoad = loads.filter((load) => load.userId === userId && load.unit === order.unit).at(-1);
  const truckQuantity = previousLoad?.quantity ?? TYPICAL_LOAD_QUANTITY[order.unit] ?? order.quantity;
  const outstanding = calculateOutstandingQuantity(aggregate);
  return outstanding > 0 && outstanding <= truckQuantity * (1 + TOLERATED_EXCESS)
    ? outstanding
    : truckQuantity;
}

/** Whether a load exceeds both what a truck carries and the rest of its order, as a typing error does. */
export function isLoadImplausible({ quantity, unit }: Amount, outstandingQuantity: number): boolean {
  const loadQuantity = TYPICAL_LOAD_QUANTITY[unit];
  const exceedsTruck = loadQuantity !== null && quantity > loadQuantity * MAX_TRUCK_SIZE_FACTOR;
  return exceedsTruck && quantity > outstandingQuantity * (1 + TOLERATED_EXCESS);
}
