import { canCreateOrders, getAssigneeId, type OrderType } from '@stammweg/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderListRow } from '../../../src/db/order-list';
import { useForesters, useHauliers } from '../../../src/hooks/use-master-data';
import { useOrderRows } from '../../../src/hooks/use-orders';
import { useCurrentUser } from '../../../src/hooks/use-session';
import { EARLIEST_END_FIRST } from '../board/queues';
import {
  buildLanes,
  buildPlannedDays,
  DAYS_PER_WEEK,
  shiftDate,
  type Assignee,
  type DatedOrder,
  type Lane,
  type PlannedDay,
} from './week-plan';

export interface WeekPlan {
  weekStart: string;
  orders: DatedOrder[];
  assignees: Assignee[];
  days: PlannedDay[];
  lanes: Lane[];
}

interface WeekPlanResult {
  plan: WeekPlan | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

function overlapsWeek(order: OrderListRow, weekStart: string, weekEnd: string): order is DatedOrder {
  const { plannedStart, plannedEnd } = order;
  return plannedStart !== null && plannedEnd !== null && plannedStart <= weekEnd && plannedEnd >= weekStart;
}

/** Returns `selectableAssignees`, followed by every other assignee of `orders`. */
function listAssignees(
  selectableAssignees: readonly Pick<Assignee, 'id' | 'name'>[],
  orders: readonly DatedOrder[],
): Assignee[] {
  const assigneesById = new Map(
    selectableAssignees.map(({ id, name }) => [id, { id, name, isSelectable: true }]),
  );
  for (const order of orders) {
    const id = getAssigneeId(order);
    const name = order.haulierName ?? order.foresterName ?? '';
    if (!assigneesById.has(id)) assigneesById.set(id, { id, name, isSelectable: false });
  }
  return [...assigneesById.values()];
}

/** The organisation's own orders and the user's own work of `type`. Orders that are only shared are left out. */
export function useWeekPlan(type: OrderType, weekStart: string): WeekPlanResult {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { data: hauliers } = useHauliers();
  const { data: foresters } = useForesters();
  const weekEnd = shiftDate(weekStart, DAYS_PER_WEEK - 1);
  const filter = { type, dateFrom: weekStart, dateTo: weekEnd, excludeContainers: true };
  // Sorting by the window's end lets SQLite use that index instead of scanning every order.
  const { data: rows, error, refetch } = useOrderRows(filter, EARLIEST_END_FIRST);
  const knownAssignees = type === 'transport' ? hauliers : foresters;
  const unassignedName = t(`dispatch.planner.unassigned.${type}`);

  const plan = useMemo(() => {
    if (!rows || !knownAssignees) return undefined;
    // `rows` is still the previous week's or type's result while the next one loads.
    const orders = rows
      .filter((order) => overlapsWeek(order, weekStart, weekEnd))
      .filter((order) => order.type === type && order.status !== 'cancelled')
      .filter((order) => order.orgId === user.orgId || order.foresterId === user.id);
    const hasUnassignedLane = type === 'transport' || orders.some((order) => getAssigneeId(order) === null);
    const assignees = listAssignees(
      [
        ...(hasUnassignedLane ? [{ id: null, name: unassignedName }] : []),
        ...(canCreateOrders(user) ? knownAssignees : [user]),
      ],
      orders,
    );
    return {
      weekStart,
      orders,
      assignees,
      days: buildPlannedDays(orders, weekStart),
      lanes: buildLanes(orders, assignees),
    };
  }, [rows, knownAssignees, type, weekStart, weekEnd, user, unassignedName]);

  return { plan, error, refetch };
}
