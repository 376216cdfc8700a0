import { compareOrdinal, getAssigneeId, type Amount, type PlannedWindow } from '@stammweg/domain';
import { addDays } from 'date-fns/addDays';
import { differenceInBusinessDays } from 'date-fns/differenceInBusinessDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';
import type { OrderListRow } from '../../../src/db/order-list';
import { calculateTotals, getOrderAmount } from '../totals';

export const DAYS_PER_WEEK = 7;

export type DatedOrder = OrderListRow & PlannedWindow;

/** A haulier or a forester. `id` is null for the work that has neither. */
export interface Assignee {
  id: string | null;
  name: string;
  /** False for one who is deactivated or unknown, and shown only because of an order. */
  isSelectable: boolean;
}

/** The columns that a window covers in one week. */
export interface DaySpan {
  firstIndex: number;
  dayCount: number;
}

export interface Lane {
  assignee: Assignee;
  orderCount: number;
  totals: Amount[];
  /** Rows of orders whose windows do not overlap, each from left to right. */
  rows: DatedOrder[][];
}

export interface PlannedDay {
  date: string;
  orders: DatedOrder[];
  volumes: Amount[];
}

export function shiftDate(date: string, dayCount: number): string {
  return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function shiftWindow({ plannedStart, plannedEnd }: PlannedWindow, dayCount: number): PlannedWindow {
  return { plannedStart: shiftDate(plannedStart, dayCount), plannedEnd: shiftDate(plannedEnd, dayCount) };
}

/** Returns the Monday of the week of `date`. */
export function getWeekStart(date: string): string {
  return shiftDate(date, 1 - getISODay(parseISO(date)));
}

export function listWeekDates(weekStart: string): string[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_value, dayIndex) => shiftDate(weekStart, dayIndex));
}

export function isWeekendDate(date: string): boolean {
  return isWeekend(parseISO(date));
}

export function getDaySpan({ plannedStart, plannedEnd }: PlannedWindow, weekStart: string): DaySpan {
  const firstIndex = Math.max(0, countDaysBetween(weekStart, plannedStart));
  const lastIndex = Math.min(DAYS_PER_WEEK - 1, countDaysBetween(weekStart, plannedEnd));
  return { firstIndex, dayCount: lastIndex - firstIndex + 1 };
}

/** Spreads the quantity evenly over the window's working days, or over the weekend if it has none. */
function calculateDailyQuantity(order: DatedOrder, date: string): number {
  const { plannedStart, plannedEnd } = order;
  const { quantity } = getOrderAmount(order);
  const workingDayCount = differenceInBusinessDays(addDays(parseISO(plannedEnd), 1), parseISO(plannedStart));
  if (workingDayCount === 0) return quantity / (countDaysBetween(plannedStart, plannedEnd) + 1);
  return isWeekendDate(date) ? 0 : quantity / workingDayCount;
}

/** The volumes are estimates, and therefore whole numbers. */
export function buildPlannedDays(orders: readonly DatedOrder[], weekStart: string): PlannedDay[] {
  return listWeekDates(weekStart).map((date) => {
    const dayOrders = orders.filter(
      ({ plannedStart, plannedEnd }) => plannedStart <= date && date <= plannedEnd,
    );
    const shares = dayOrders.map((order) => ({
      unit: order.unit,
      quantity: calculateDailyQuantity(order, date),
    }));
    const volumes = calculateTotals(shares)
      .map(({ unit, quantity }) => ({ unit, quantity: Math.round(quantity) }))
      .filter(({ quantity }) => quantity > 0);
    return { date, orders: dayOrders, volumes };
  });
}

/** Puts each order into the first row that is free on its days. `orders` must be sorted by `plannedStart`. */
function packRows(orders: readonly DatedOrder[]): DatedOrder[][] {
  const rows: DatedOrder[][] = [];
  for (const order of orders) {
    const freeRow = rows.find((row) => row.every(({ plannedEnd }) => plannedEnd < order.plannedStart));
    if (freeRow) freeRow.push(order);
    else rows.push([order]);
  }
  return rows;
}

export function buildLanes(orders: readonly DatedOrder[], assignees: readonly Assignee[]): Lane[] {
  return assignees.map((assignee) => {
    const laneOrders = orders
      .filter((order) => getAssigneeId(order) === assignee.id)
      .sort((first, second) => compareOrdinal(first.plannedStart, second.plannedStart));
    return {
      assignee,
      orderCount: laneOrders.length,
      totals: calculateTotals(laneOrders.map(getOrderAmount)),
      rows: packRows(laneOrders),
    };
  });
}
