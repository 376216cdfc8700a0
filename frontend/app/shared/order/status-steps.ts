import { FORWARD_STEPS, type Order, type OrderStatus } from '@stammweg/domain';

interface StatusSteps {
  /** Includes the current status. */
  reached: OrderStatus[];
  upcoming: OrderStatus[];
}

/** Divides the order's status flow at its status. A cancelled or split order has no steps. */
export function partitionStatusSteps({ type, status, isContainer }: Order): StatusSteps {
  if (isContainer || status === 'cancelled') return { reached: [], upcoming: [] };
  const statuses: OrderStatus[] = [...FORWARD_STEPS[type].map((step) => step.status), 'closed'];
  // `posted` and `assigned` are alternatives for the same step.
  const reachedCount = statuses.indexOf(status === 'posted' ? 'assigned' : status) + 1;
  return { reached: statuses.slice(0, reachedCount), upcoming: statuses.slice(reachedCount) };
}
