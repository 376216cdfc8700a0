import type { OrderAggregate } from '@stammweg/domain';
import type { MapPile } from './use-site-features';

/** Returns the piles of a felling order's report, or the pile that a transport hauls from. */
export function listOrderPiles({ order, report }: OrderAggregate): MapPile[] {
  if (report) return report.lines;
  const { id, pileNumber: number, pileLat: lat, pileLng: lng } = order;
  return number !== null && lat !== null && lng !== null ? [{ id, number, lat, lng }] : [];
}
