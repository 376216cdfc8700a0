import {
  canMoveToAssignee,
  getAssigneeId,
  isMovePermitted,
  type Actor,
  type Order,
  type OrderMove,
} from '@stammweg/domain';
import type { Assignee } from './week-plan';

export type MoveRefusal =
  | 'assigneeUnavailable'
  | 'foresterRequired'
  | 'loadingBegun'
  | 'destinationRequired'
  | 'dispatcherRequired'
  | 'windowEnded';

/** A move, with the assignee that its `assigneeId` names. */
export interface MoveTarget {
  move: OrderMove;
  assignee: Assignee;
}

/** Returns the reason for an `assigneeId` that `canMoveToAssignee` has refused. */
function getAssigneeRefusal(order: Order, assigneeId: string | null): MoveRefusal {
  if (order.type === 'felling') return assigneeId === null ? 'foresterRequired' : 'dispatcherRequired';
  if (order.status === 'loading' || order.status === 'inTransit') return 'loadingBegun';
  return order.destinationId === null ? 'destinationRequired' : 'dispatcherRequired';
}

/** Returns why `order` cannot go to the target, or null if it can. `actor` must be able to change its window. */
export function findMoveRefusal(
  order: Order,
  { move, assignee }: MoveTarget,
  actor: Actor,
  today: string,
): MoveRefusal | null {
  if (!canMoveToAssignee(order, assignee.id, actor)) return getAssigneeRefusal(order, assignee.id);
  if (!assignee.isSelectable && assignee.id !== getAssigneeId(order)) return 'assigneeUnavailable';
  return isMovePermitted(order, move, actor, today) ? null : 'windowEnded';
}
