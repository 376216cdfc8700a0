import type { FailedItem } from '../../src/services/failed-items';

/** Classifies the rejection of a transport's source, which the request form cannot change. Otherwise null. */
export function findSourceProblem({ change, rejection }: FailedItem): 'unreleased' | 'unavailable' | null {
  if (rejection.code === 'timberNotReleased') return 'unreleased';
  if (change.kind !== 'createOrder') return null;
  const isPileRejected = rejection.code === 'unknownPile' || rejection.code === 'pileMismatch';
  return isPileRejected || rejection.field === 'source.orderId' ? 'unavailable' : null;
}
