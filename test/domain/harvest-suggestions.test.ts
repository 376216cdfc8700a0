import {
  comparePilesWithPlan,
  suggestInitialPiles,
  suggestNextPile,
  suggestPileNumber,
  type DailyFeedback,
} from '@stammweg/domain';
import { describe, expect, test } from 'vitest';

const SPRUCE = { articleCode: 'FI-SG', unit: 'fm' } as const;
const BEECH = { articleCode: 'BU-IS', unit: 'rm' } as const;
const LINES = [
  { ...SPRUCE, id: 'spruce', orderId: 'order', quantity: 100 },
  { ...BEECH, id: 'beech', orderId: 'order', quantity: 40 },
];

function buildWork(...spruceQuantities: number[]) {
  const feedback = spruceQuantities.map((quantityDone) => ({ lineId: 'spruce', quantityDone, hours: 8 }));
  return { lines: LINES, feedback: feedback as DailyFeedback[] };
}

test.each([
  [[], '001'],
  [['009'], '010'],
  [['99'], '100'],
  [['2027-07a'], '2027-08a'],
  [['Nord'], 'Nord 2'],
  [['002', '001'], '003'],
  [['001', ' '], '002'],
  [['12345678901234567890'], '12345678901234567891'],
])('the pile number after %j is %s', (usedNumbers, expected) => {
  expect(suggestPileNumber(usedNumbers)).toBe(expected);
});

describe('the first piles', () => {
  test('hold the sum of the daily feedback', () => {
    expect(suggestInitialPiles(buildWork(40.1, 50.2))).toEqual([{ ...SPRUCE, quantity: 90.3 }]);
  });

  test('have no quantity without feedback', () => {
    expect(suggestInitialPiles(buildWork()).map(({ quantity }) => quantity)).toEqual([0, 0]);
  });
});

describe('the next pile', () => {
  test('holds the rest of the felled timber', () => {
    expect(suggestNextPile(buildWork(90), [{ ...SPRUCE, quantity: 60 }])).toEqual({
      ...SPRUCE,
      quantity: 30,
    });
  });

  test('takes a planned article that has no pile yet', () => {
    expect(suggestNextPile(buildWork(90), [{ ...SPRUCE, quantity: 95 }])).toEqual({ ...BEECH, quantity: 0 });
  });
});

test('the comparison with the plan never adds different units', () => {
  const piles = [
    { ...SPRUCE, quantity: 60 },
    { ...SPRUCE, quantity: 30 },
    { ...SPRUCE, unit: 'pcs' as const, quantity: 12 },
  ];
  expect(comparePilesWithPlan(LINES, piles)).toEqual([
    { ...SPRUCE, planned: 100, actual: 90 },
    { ...BEECH, planned: 40, actual: 0 },
    { ...SPRUCE, unit: 'pcs', planned: 0, actual: 12 },
  ]);
});
