import { describe, expect, test } from 'vitest';
import {
  buildLanes,
  buildPlannedDays,
  getDaySpan,
  getWeekStart,
  shiftWindow,
  type DatedOrder,
} from '@stammweg/frontend/app/dispatch/planner/week-plan';

const WEEK_START = '2027-03-22';

function buildOrder(plannedStart: string, plannedEnd: string, overrides: Partial<DatedOrder> = {}) {
  return {
    type: 'transport',
    haulierId: null,
    quantity: 60,
    unit: 'fm',
    plannedStart,
    plannedEnd,
    ...overrides,
  } as DatedOrder;
}

function listDailyQuantities(order: DatedOrder) {
  return buildPlannedDays([order], WEEK_START).map(({ volumes }) => volumes[0]?.quantity ?? 0);
}

describe('daily volumes', () => {
  test.each([
    ['one day', '2027-03-23', '2027-03-23', [0, 60, 0, 0, 0, 0, 0]],
    ['into the next week', '2027-03-25', '2027-03-29', [0, 0, 0, 20, 20, 0, 0]],
    ['from a Saturday', '2027-03-20', '2027-03-23', [30, 30, 0, 0, 0, 0, 0]],
    ['until a Saturday', '2027-03-26', '2027-03-27', [0, 0, 0, 0, 60, 0, 0]],
    ['a weekend only', '2027-03-27', '2027-03-28', [0, 0, 0, 0, 0, 30, 30]],
  ])('spread an order over its working days: %s', (_name, plannedStart, plannedEnd, expected) => {
    expect(listDailyQuantities(buildOrder(plannedStart, plannedEnd))).toEqual(expected);
  });

  test('count a delivered transport with its hauled quantity', () => {
    const order = buildOrder(WEEK_START, WEEK_START, { status: 'delivered', hauledQuantity: 25 });
    expect(listDailyQuantities(order)[0]).toBe(25);
  });

  test('keep units apart', () => {
    const orders = (['rm', 'fm', 'fm'] as const).map((unit) => buildOrder(WEEK_START, WEEK_START, { unit }));
    expect(buildPlannedDays(orders, WEEK_START)[0].volumes).toEqual([
      { quantity: 120, unit: 'fm' },
      { quantity: 60, unit: 'rm' },
    ]);
  });
});

describe('the week grid', () => {
  test('puts orders into one row only if their windows do not overlap', () => {
    const first = buildOrder('2027-03-22', '2027-03-23');
    const overlapping = buildOrder('2027-03-23', '2027-03-24');
    const following = buildOrder('2027-03-24', '2027-03-25');
    const [lane] = buildLanes([following, overlapping, first], [{ id: null, name: '', isSelectable: true }]);
    expect(lane.rows).toEqual([[first, following], [overlapping]]);
  });

  test.each([
    ['transport', 'inTransit', 60],
    ['transport', 'delivered', 25.5],
    ['transport', 'closed', 25.5],
    ['felling', 'closed', 60],
  ] as const)('totals a %s order that is %s as %d fm', (type, status, quantity) => {
    const order = buildOrder(WEEK_START, WEEK_START, {
      type,
      status,
      foresterId: null,
      hauledQuantity: 25.5,
    });
    const [lane] = buildLanes([order], [{ id: null, name: '', isSelectable: true }]);
    expect(lane.totals).toEqual([{ quantity, unit: 'fm' }]);
  });

  test('clips a window to the week', () => {
    expect(getDaySpan(buildOrder('2027-03-01', '2027-04-30'), WEEK_START)).toEqual({
      firstIndex: 0,
      dayCount: 7,
    });
  });

  test('counts a Sunday to the week that it ends', () => {
    expect(getWeekStart('2027-03-28')).toBe(WEEK_START);
  });

  test('keeps the length of a window that moves across the change to summer time', () => {
    expect(shiftWindow(buildOrder('2027-03-24', '2027-03-26'), 3)).toEqual({
      plannedStart: '2027-03-27',
      plannedEnd: '2027-03-29',
    });
  });
});
