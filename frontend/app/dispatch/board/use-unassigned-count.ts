import { useOrderCount } from '../../../src/hooks/use-orders';
import { buildQueueFilter } from './queues';

const UNASSIGNED_FILTER = buildQueueFilter(['unassigned']);

/** Returns how many requests need a haulier. */
export function useUnassignedCount(): number {
  return useOrderCount(UNASSIGNED_FILTER).data ?? 0;
}
