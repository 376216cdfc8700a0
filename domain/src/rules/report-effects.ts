import type { Order, OrderAggregate } from '../model/order';
import {
  calculateOutstandingQuantity,
  calculatePileBalance,
  calculatePileShortfall,
  isTimberHeldBack,
} from './pile-balance';

export interface ReportEffect {
  /** `pileReduced`: the transport's pile became smaller, and does not cover what is requested from it. */
  kind: 'timberReleased' | 'pileReduced' | 'timberHeldBack';
  transport: Order;
}

/** Lists how the change of a felling order from `previous` to `current` affects its transports with timber left to load. */
export function listReportEffects(
  previous: OrderAggregate,
  current: OrderAggregate,
  linkedTransports: readonly OrderAggregate[],
): ReportEffect[] {
  function isPileReduced(pileId: string | null): boolean {
    const previousPile = previous.report?.lines.find(({ id }) => id === pileId);
    const pile = current.report?.lines.find(({ id }) => id === pileId);
    if (!previousPile || !pile || pile.quantity >= previousPile.quantity) return false;
    return calculatePileShortfall(calculatePileBalance(current, pile, linkedTransports)) > 0;
  }

  const wasHeldBack = isTimberHeldBack(previous);
  const isHeldBack = isTimberHeldBack(current);
  return linkedTransports
    .filter((aggregate) => calculateOutstandingQuantity(aggregate) > 0)
    .flatMap(({ order: transport }) => {
      const effects: ReportEffect[] = [];
      if (wasHeldBack && !isHeldBack) effects.push({ kind: 'timberReleased', transport });
      if (isPileReduced(transport.sourcePileId)) effects.push({ kind: 'pileReduced', transport });
      if (isHeldBack && !wasHeldBack) effects.push({ kind: 'timberHeldBack', transport });
      return effects;
    });
}
