import type { FailedItem } from '../../src/services/failed-items';

/** Classifies the rejection of a new transport's source, which the request form cannot change. Otherwise null. */
export function findSourceProblem({ change, rejection }: FailedItem): 'unreleased' | 'unavailable' | null {
  if (change.kind !== 'createOrder') return null;
  if (rejection.code === 'timberNotReleased') return 'unreleased';
  const isPileRejected = rejection.code === 'unknownPile' || rejection.code === 'pileMismatch';
  return isPileRejected || rejection.field === 'source.orderId' ? 'unavailable' : null;
}
