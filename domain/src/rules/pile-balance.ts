import { subtractQuantity, sumQuantities } from '../lib/quantity';
import type { OrderAggregate } from '../model/order';
import type { Pile } from '../model/order-children';
import { isEndedStatus } from '../model/status';

/** In the pile's unit: `reported = requested + hauled + writtenOff + remaining`. */
export interface PileBalance {
  reported: number;
  /** Covered by open transports and not loaded yet. */
  requested: number;
  hauled: number;
  writtenOff: number;
  /** Negative if more was requested or hauled than reported. */
  remaining: number;
}

type TransportWithLoads = Pick<OrderAggregate, 'order' | 'loads'>;

/** Sums the loads in the order's unit. Late loads count, because that timber has left the forest. */
export function calculateHauledQuantity({ order, loads }: TransportWithLoads): number {
  return sumQuantities(loads.filter((load) => load.unit === order.unit).map((load) => load.quantity));
}

/** Returns what a transport has yet to load. A delivered or ended one gives its rest back to the pile. */
export function calculateOutstandingQuantity(transport: TransportWithLoads): number {
  const { status, isContainer, quantity } = transport.order;
  if (isContainer || status === 'delivered' || isEndedStatus(status)) return 0;
  return Math.max(0, subtractQuantity(quantity, calculateHauledQuantity(transport)));
}

export function calculatePileBalance(
  source: Pick<OrderAggregate, 'writeOffs'>,
  pile: Pile,
  linkedTransports: readonly TransportWithLoads[],
): PileBalance {
  const transports = linkedTransports.filter(({ order }) => order.sourcePileId === pile.id);
  const requested = sumQuantities(transports.map(calculateOutstandingQuantity));
  const hauled = sumQuantities(transports.map(calculateHauledQuantity));
  const writeOffs = source.writeOffs.filter(({ pileId }) => pileId === pile.id);
  const writtenOff = sumQuantities(writeOffs.map(({ quantity }) => quantity));
  const remaining = subtractQuantity(pile.quantity, sumQuantities([requested, hauled, writtenOff]));
  return { reported: pile.quantity, requested, hauled, writtenOff, remaining };
}

/** Returns by how much a pile's transports exceed it, or 0. A write-off takes no timber from them. */
export function calculatePileShortfall({ reported, requested, hauled }: PileBalance): number {
  return Math.max(0, subtractQuantity(sumQuantities([requested, hauled]), reported));
}

/** Returns the piles that transport can be requested for, also after the felling order has closed. */
export function listReleasedPiles({ order, report }: OrderAggregate): Pile[] {
  const isHarvested = !order.isContainer && (order.status === 'harvested' || order.status === 'closed');
  return isHarvested && report?.readyForPickup ? report.lines : [];
}

export function isTimberHeldBack(source: OrderAggregate | undefined): boolean {
  return source?.report?.readyForPickup === false;
}
