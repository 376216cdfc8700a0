import type { OrderAggregate } from '../model/order';
import type { StatusEvent } from '../model/order-children';
import type { OrderAction } from '../model/status';
import { findRuleForParties } from './permissions';

// A haulier cannot see the felling order, so the hub repeats its hold-back and release on the transport's timeline.

const HOLD_BACK_ACTIONS: readonly OrderAction[] = ['holdBackTimber', 'releaseTimber'];
/** A haulier does not receive the events of another's time, so each new recipient starts without a notice. */
const NOTICE_RESET_ACTIONS: readonly OrderAction[] = ['assign', 'post', 'claim'];

/** Returns the latest hold-back or release of an open job, or of a draft that the hub took off the exchange. */
export function findHoldBackEvent({ order, events }: OrderAggregate): StatusEvent | undefined {
  if (!findRuleForParties(order, 'holdBackTimber', ['hub'])) return undefined;
  const resetIndex = events.findLastIndex(({ action }) => NOTICE_RESET_ACTIONS.includes(action));
  return events
    .slice(resetIndex + 1)
    .findLast(({ action, haulierId }) => HOLD_BACK_ACTIONS.includes(action) && haulierId === order.haulierId);
}

export function hasHoldBackNotice(transport: OrderAggregate): boolean {
  return findHoldBackEvent(transport)?.action === 'holdBackTimber';
}

/** Whether `event` is a hold-back, a release, or the withdrawal of a posting that a hold-back caused. */
export function isHoldBackStep(event: StatusEvent, events: readonly StatusEvent[]): boolean {
  return events.some(
    ({ action, orderVersion }) => orderVersion === event.orderVersion && HOLD_BACK_ACTIONS.includes(action),
  );
}
