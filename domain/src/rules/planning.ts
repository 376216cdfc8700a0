import type { Change } from '../changes/change';
import type { OrderFields } from '../changes/inputs';
import type { Actor } from '../model/master-data';
import type { Order } from '../model/order';
import type { OrderAction, OrderStatus } from '../model/status';
import { getStatusAfterAmendment } from './handlers/amend-order';
import { hasWindowEnded } from './hub-steps';
import { listChangedFields, listEditableFields, pickOrderFields } from './order-fields';
import { findActionRule } from './permissions';

/** The statuses in which the work of the planned window is still to be done. */
export const UNFINISHED_STATUSES: readonly OrderStatus[] = [
  'draft',
  'sent',
  'received',
  'scheduled',
  'inProgress',
  'posted',
  'assigned',
  'accepted',
  'loading',
  'inTransit',
];

/** The last action of an order that has come back to its sender as a draft, without the sender's doing. */
export const RETURN_ACTIONS: readonly OrderAction[] = [
  'decline',
  'expire',
  'holdBackTimber',
  'releaseTimber',
];

export interface PlannedWindow {
  plannedStart: string;
  plannedEnd: string;
}

/** Where an order is to be in the plan. `assigneeId` is a haulier's id for a transport, else a forester's. */
export interface OrderMove extends PlannedWindow {
  assigneeId: string | null;
}

type MoveConsequence = 'assigneeLosesOrder' | 'leavesExchange' | 'needsReconfirmation';

export function isOverdue({ status, plannedEnd }: Order, today: string): boolean {
  return UNFINISHED_STATUSES.includes(status) && hasWindowEnded(plannedEnd, today);
}

export function getAssigneeId(order: Order): string | null {
  return order.type === 'transport' ? order.haulierId : order.foresterId;
}

export function canChangeWindow(order: Order, actor: Actor): boolean {
  const canSchedule = findActionRule(order, 'schedule', actor) !== undefined;
  return canSchedule || listEditableFields(order, actor).includes('plannedStart');
}

/** Keeping the current assignee is always permitted. */
export function canMoveToAssignee(order: Order, assigneeId: string | null, actor: Actor): boolean {
  if (assigneeId === getAssigneeId(order)) return true;
  if (order.type === 'felling')
    return assigneeId !== null && listEditableFields(order, actor).includes('foresterId');
  if (assigneeId === null) return findActionRule(order, 'withdraw', actor) !== undefined;
  return order.destinationId !== null && findActionRule(order, 'assign', actor) !== undefined;
}

function isWindowChanged(order: Order, { plannedStart, plannedEnd }: PlannedWindow): boolean {
  return plannedStart !== order.plannedStart || plannedEnd !== order.plannedEnd;
}

/** A window cannot be moved wholly into the past. */
export function isMovePermitted(order: Order, move: OrderMove, actor: Actor, today: string): boolean {
  if (!canMoveToAssignee(order, move.assigneeId, actor)) return false;
  return (
    !isWindowChanged(order, move) ||
    (canChangeWindow(order, actor) && !hasWindowEnded(move.plannedEnd, today))
  );
}

/** Returns what `move` does to those who have the order now, or null if it costs them nothing. */
export function getMoveConsequence(order: Order, move: OrderMove): MoveConsequence | null {
  if (order.status === 'draft') return null;
  if (move.assigneeId !== getAssigneeId(order))
    return order.onExchange ? 'leavesExchange' : 'assigneeLosesOrder';
  const resetsStatus = getStatusAfterAmendment(order.status, ['plannedStart']) !== order.status;
  return resetsStatus && isWindowChanged(order, move) ? 'needsReconfirmation' : null;
}

/** As `buildAmendChange`, for fields that need no aggregate. Returns no change if nothing differs. */
export function buildColumnChanges(order: Order, edited: Partial<Omit<OrderFields, 'lines'>>): Change[] {
  const changedFields = listChangedFields(order, edited);
  if (changedFields.length === 0) return [];
  const fields = pickOrderFields(edited, changedFields);
  return [
    { kind: 'amendOrder', orderId: order.id, fields, baseFields: pickOrderFields(order, changedFields) },
  ];
}

function buildHaulierChange({ id: orderId, fallbackToExchange }: Order, haulierId: string | null): Change {
  if (haulierId === null) return { kind: 'withdrawTransport', orderId };
  const target = { type: 'haulier' as const, haulierId, fallbackToExchange, replyDeadline: null };
  return { kind: 'dispatchTransport', orderId, target };
}

export function buildMoveChanges(order: Order, { assigneeId, ...window }: OrderMove, actor: Actor): Change[] {
  if (assigneeId !== getAssigneeId(order)) {
    return order.type === 'felling'
      ? buildColumnChanges(order, { ...window, foresterId: assigneeId })
      : [...buildColumnChanges(order, window), buildHaulierChange(order, assigneeId)];
  }
  if (isWindowChanged(order, window) && findActionRule(order, 'schedule', actor)) {
    return [{ kind: 'scheduleWork', orderId: order.id, ...window }];
  }
  return buildColumnChanges(order, window);
}
