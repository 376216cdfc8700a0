import { deriveRecordId } from '../lib/numbering';
import type { Order, OrderAggregate } from '../model/order';
import type { StatusEvent } from '../model/order-children';
import type { LatLng } from '../model/primitives';
import type { OrderAction, OrderStatus } from '../model/status';
import { FORWARD_STEPS } from './action-rules';
import type { EventOrigin } from './context';

// These helpers never mutate, and unchanged children keep their identity, so callers can diff by reference.
// They leave `order.version` as it is; `commitVersion` increments it once per change.

export interface EventDetails {
  note?: string;
  position?: LatLng;
  changedFields?: string[];
}

export function patchOrder(aggregate: OrderAggregate, patch: Partial<Order>): OrderAggregate {
  return { ...aggregate, order: { ...aggregate.order, ...patch } };
}

export function commitVersion(aggregate: OrderAggregate, origin: EventOrigin): OrderAggregate {
  return patchOrder(aggregate, {
    version: aggregate.order.version + 1,
    updatedAt: origin.metadata.createdAt,
  });
}

/** Appends a timeline event, and moves the order to `step.to` if there is one. */
export function recordEvent(
  aggregate: OrderAggregate,
  step: { action: OrderAction; to?: OrderStatus },
  origin: EventOrigin,
  details: EventDetails = {},
): OrderAggregate {
  const { order, events } = aggregate;
  const status = step.to ?? order.status;
  const event: StatusEvent = {
    id: deriveRecordId(origin.metadata.id, events.length),
    orderId: order.id,
    action: step.action,
    status,
    orderVersion: order.version + 1,
    at: origin.metadata.createdAt,
    userId: origin.actor?.id ?? null,
    userName: origin.actor?.name ?? null,
    haulierId: order.haulierId,
    note: details.note || null,
    lat: details.position?.lat ?? null,
    lng: details.position?.lng ?? null,
    changedFields: details.changedFields ?? [],
  };
  const onExchange = status === 'posted' && !order.isContainer;
  return { ...patchOrder(aggregate, { status, onExchange }), events: [...events, event] };
}

/**
 * Moves the order forward to `targetStatus`, with an event for each status between.
 * An order that is already there or past it is returned unchanged.
 */
export function advanceStatus(
  aggregate: OrderAggregate,
  targetStatus: OrderStatus,
  origin: EventOrigin,
  details: EventDetails = {},
): OrderAggregate {
  const steps = FORWARD_STEPS[aggregate.order.type];
  const currentIndex = steps.findIndex((step) => step.status === aggregate.order.status);
  const targetIndex = steps.findIndex((step) => step.status === targetStatus);
  if (currentIndex === -1) return aggregate;

  let result = aggregate;
  for (const { action, status } of steps.slice(currentIndex + 1, targetIndex + 1)) {
    result = recordEvent(result, { action, to: status }, origin, status === targetStatus ? details : {});
  }
  return result;
}

/** Takes the order from its forester or haulier, and remembers them so that their unsent work is accepted. */
export function releaseAssignee(aggregate: OrderAggregate, origin: EventOrigin): OrderAggregate {
  const { order } = aggregate;
  const assigneeId = order.haulierId ?? order.foresterId;
  if (assigneeId === null) return aggregate;
  const former = { assigneeId, orderVersion: order.version + 1, releasedByUserId: origin.actor?.id ?? null };
  return patchOrder(aggregate, {
    haulierId: null,
    foresterId: null,
    fallbackToExchange: false,
    replyDeadline: null,
    formerAssignees: [...order.formerAssignees, former],
  });
}

export function flagIfLate(aggregate: OrderAggregate, { isLate }: { isLate: boolean }): OrderAggregate {
  return isLate ? patchOrder(aggregate, { needsReview: true }) : aggregate;
}

export function upsertById<Item extends { id: string }>(items: readonly Item[], item: Item): Item[] {
  const exists = items.some(({ id }) => id === item.id);
  return exists ? items.map((current) => (current.id === item.id ? item : current)) : [...items, item];
}
