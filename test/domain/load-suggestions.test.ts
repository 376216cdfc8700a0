import { estimateLoadCount, isLoadImplausible } from '@stammweg/domain';
import { expect, test } from 'vitest';

test.each([
  [1, 1],
  [26.2, 1],
  [30, 2],
  [100, 4],
])('%d fm are estimated as %d truck loads', (quantity, expectedCount) => {
  expect(estimateLoadCount({ quantity, unit: 'fm' })).toBe(expectedCount);
});

test.each([
  [280, 72.5, true],
  [100, 100, false],
  [32, 5, false],
])('a load of %d fm with %d fm outstanding is implausible: %s', (quantity, outstandingQuantity, expected) => {
  expect(isLoadImplausible({ quantity, unit: 'fm' }, outstandingQuantity)).toBe(expected);
});
