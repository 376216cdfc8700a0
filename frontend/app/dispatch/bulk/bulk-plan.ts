import {
  buildColumnChanges,
  canChangeWindow,
  findActionRule,
  hasWindowEnded,
  type Actor,
  type Change,
  type PlannedWindow,
  type Rejection,
  type TransportTarget,
} from '@stammweg/domain';
import { buildPileRequestChanges } from '../../transport/request/request-changes';
import type { BoardItem } from '../board/board-items';

export const BULK_ACTIONS = ['assign', 'post', 'reschedule', 'close'] as const;
export type BulkAction = (typeof BULK_ACTIONS)[number];

export interface BulkTerms {
  action: BulkAction;
  /** Null unless `action` is `assign` or `post`. */
  target: TransportTarget | null;
  window: PlannedWindow;
  /** By article code. */
  destinationIds: Record<string, string>;
}

export interface BulkResult {
  item: BoardItem;
  /** For a pile, the id of its new request. */
  orderId: string;
  outcome: 'applied' | 'unchanged' | 'notApplicable' | 'rejected';
  rejection: Rejection | null;
}

export function isDispatchAction(action: BulkAction): boolean {
  return action === 'assign' || action === 'post';
}

export function isActionApplicable(action: BulkAction, item: BoardItem, actor: Actor): boolean {
  if (item.queue === 'readyTimber') return isDispatchAction(action);
  if (action === 'reschedule') return canChangeWindow(item.order, actor);
  return findActionRule(item.order, action, actor) !== undefined;
}

export function lacksDestination(item: BoardItem): boolean {
  return item.queue === 'readyTimber' || item.order.destinationId === null;
}

/** A window that ended before `today` counts as missing. */
export function lacksWindow(item: BoardItem, today: string): boolean {
  if (item.queue === 'readyTimber') return true;
  const { plannedStart, plannedEnd } = item.order;
  return plannedStart === null || plannedEnd === null || hasWindowEnded(plannedEnd, today);
}

export function isAssignedToHaulier(item: BoardItem, haulierId: string | null): boolean {
  return item.queue !== 'readyTimber' && haulierId !== null && item.order.haulierId === haulierId;
}

/** Tells whether `action` would change nothing on `item`. `recipient` is the form's chosen haulier. */
export function isItemUnchanged(
  item: BoardItem,
  { action, window, recipient }: Pick<BulkTerms, 'action' | 'window'> & { recipient: string | null },
  today: string,
): boolean {
  if (item.queue === 'readyTimber') return false;
  if (action === 'reschedule') return buildColumnChanges(item.order, window).length === 0;
  return action === 'assign' && isAssignedToHaulier(item, recipient) && !lacksWindow(item, today);
}

/** Returns no change if `item` already meets `terms`. A dispatched request keeps its destination and an open window. */
export function buildItemChanges(
  item: BoardItem,
  orderId: string,
  { action, target, window, destinationIds }: BulkTerms,
  today: string,
): Change[] {
  const destinationId = destinationIds[item.articleCode];
  if (item.queue === 'readyTimber') {
    return target && destinationId
      ? buildPileRequestChanges(orderId, item.readyPile, { ...window, destinationId, target })
      : [];
  }
  if (action === 'close') return [{ kind: 'closeOrder', orderId }];
  if (!target) return buildColumnChanges(item.order, window);

  const missingFields = {
    ...(lacksWindow(item, today) && window),
    ...(lacksDestination(item) && { destinationId }),
  };
  const amendments = buildColumnChanges(item.order, missingFields);
  const keepsHaulier = target.type === 'haulier' && isAssignedToHaulier(item, target.haulierId);
  return keepsHaulier ? amendments : [...amendments, { kind: 'dispatchTransport', orderId, target }];
}
