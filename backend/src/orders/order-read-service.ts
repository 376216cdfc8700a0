import { filterOrderForReader, type Actor, type OrderAggregate } from '@stammweg/domain';
import type { Database } from '../common/database';
import { listOrders } from './order-repository';

/** Returns what `reader` may receive of `orderIds`. An invisible order is left out like a missing one. */
export async function listVisibleOrders(
  database: Database,
  reader: Actor,
  orderIds: readonly string[],
): Promise<OrderAggregate[]> {
  const aggregates = await listOrders(database, orderIds);
  return aggregates.flatMap((aggregate) => filterOrderForReader(aggregate, reader) ?? []);
}
