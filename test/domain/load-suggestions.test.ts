import { estimateLoadCount } from '@stammweg/domain';
import { expect, test } from 'vitest';

test.each([
  [1, 1],
  [26.2, 1],
  [30, 2],
  [100, 4],
])('%d fm are estimated as %d truck loads', (quantity, expectedCount) => {
  expect(estimateLoadCount({ quantity, unit: 'fm' })).toBe(expectedCount);
});
