import type { Load } from '@stammweg/domain';
import type { OrderDetail } from '../../../src/services/order-detail';

export type JobStep = { name: 'accept' | 'recordLoad' } | { name: 'depart' | 'arrive'; load: Load };

/** Whether the user is the haulier of a job that has not been delivered yet. */
export function isOpenJob({ aggregate, availableActions }: OrderDetail): boolean {
  return availableActions.includes('recordLoad') && aggregate.order.status !== 'delivered';
}

/** Follows the open load of the driver `userId`, because a second truck may be working on the same order. */
export function getJobStep({ aggregate, availableActions }: OrderDetail, userId: string): JobStep {
  if (availableActions.includes('accept')) return { name: 'accept' };
  const load = aggregate.loads.find(
    (candidate) => candidate.userId === userId && candidate.status !== 'delivered',
  );
  if (!load) return { name: 'recordLoad' };
  return { name: load.status === 'loading' ? 'depart' : 'arrive', load };
}
