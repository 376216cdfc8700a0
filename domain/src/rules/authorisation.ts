import type { FormerAssignee, OrderAggregate } from '../model/order';
import type { FieldRecord, HaulierScoped, StatusEvent } from '../model/order-children';
import type { OrderAction } from '../model/status';
import type { ActionRule } from './action-rules';
import type { ChangeContext } from './context';
import { isHoldBackStep } from './hold-back';
import { canUseExchange, findActionRule, hasRoleForAction } from './permissions';
import { ConflictError, RejectionError } from './rejection';
import { canSeeOrder } from './visibility';

function listEventsAfterBaseVersion({ events }: OrderAggregate, { metadata }: ChangeContext): StatusEvent[] {
  return events.filter((event) => event.orderVersion > metadata.version);
}

/** Returns the events that the actor had not seen when they acted, their own excepted. */
export function listUnseenEvents(aggregate: OrderAggregate, context: ChangeContext): StatusEvent[] {
  return listEventsAfterBaseVersion(aggregate, context).filter((event) => event.userId !== context.actor.id);
}

export function hasUnseenStatusChangeByOtherUser(aggregate: OrderAggregate, context: ChangeContext): boolean {
  const { events } = aggregate;
  return listUnseenEvents(aggregate, context).some(
    (event) => event.userId !== null && event.status !== events[events.indexOf(event) - 1]?.status,
  );
}

/** An accept on the exchange is in no outbox, so any haulier may have won a posting that a restore recalled. */
function mayHaveLostClaim({ order, events }: OrderAggregate, { actor, restoredAt }: ChangeContext): boolean {
  if (restoredAt === undefined || !canUseExchange(actor) || order.haulierId === actor.haulierId) return false;
  const hubWithdrawals = events.filter((event) => event.action === 'withdraw' && event.userId === null);
  // Nobody can have won a posting that a hold-back had already withdrawn in the backup.
  return hubWithdrawals.some((event) => event.at >= restoredAt || !isHoldBackStep(event, events));
}

/** Whether the actor was the order's forester or haulier at the version that they acted on, and lost it since. */
function isFormerAssignee(aggregate: OrderAggregate, context: ChangeContext): boolean {
  if (mayHaveLostClaim(aggregate, context)) return true;
  const { order } = aggregate;
  const { actor, metadata } = context;
  const isFelling = order.type === 'felling';
  if (!actor.roles.includes(isFelling ? 'forester' : 'haulier')) return false;
  const assigneeId = isFelling ? actor.id : actor.haulierId;
  return order.formerAssignees.some(
    (former) => former.assigneeId === assigneeId && former.orderVersion > metadata.version,
  );
}

/** Returns the order, and answers an invisible order exactly as a missing one. */
export function requireOrder(orderId: string, context: ChangeContext): OrderAggregate {
  const aggregate = context.orders.getOrder(orderId);
  if (aggregate && (canSeeOrder(aggregate.order, context.actor) || isFormerAssignee(aggregate, context))) {
    return aggregate;
  }
  throw new RejectionError('orderNotFound', 'orderId');
}

/** Throws a rejection unless the action became impossible through something that the actor could not know. */
function assertBlockedByUnseenChange(
  aggregate: OrderAggregate,
  action: OrderAction,
  context: ChangeContext,
  unseenEvents: readonly StatusEvent[],
): void {
  const { actor } = context;
  const { order } = aggregate;
  if (isFormerAssignee(aggregate, context)) {
    const assignment = order.type === 'felling' ? { foresterId: actor.id } : { haulierId: actor.haulierId };
    if (hasRoleForAction({ ...order, ...assignment, status: 'received' }, action, actor)) return;
  }
  if (!hasRoleForAction(order, action, actor)) throw new RejectionError('notPermitted');
  if (unseenEvents.length === 0) throw new RejectionError('invalidStatus');
}

/** Authorises an action that does not compete with other people's status changes. */
export function authoriseAction(
  aggregate: OrderAggregate,
  action: OrderAction,
  context: ChangeContext,
): ActionRule {
  const rule = findActionRule(aggregate.order, action, context.actor);
  if (rule) return rule;
  assertBlockedByUnseenChange(aggregate, action, context, listUnseenEvents(aggregate, context));
  throw new ConflictError();
}

/** Authorises a status change. The server wins if another user changed the status first. */
export function authoriseStatusChange(
  aggregate: OrderAggregate,
  action: OrderAction,
  note: string | undefined,
  context: ChangeContext,
): ActionRule {
  const rule = authoriseAction(aggregate, action, context);
  if (hasUnseenStatusChangeByOtherUser(aggregate, context)) throw new ConflictError();
  if (rule.requiresNote && !note) throw new RejectionError('noteRequired', 'note');
  return rule;
}

export type FieldWorkAttribution = Omit<FieldRecord, 'id'> & HaulierScoped;

/** Authorises an addition. It never conflicts: if the order moved on meanwhile, it is attributed as late. */
export function authoriseFieldWork(
  aggregate: OrderAggregate,
  action: OrderAction,
  context: ChangeContext,
): FieldWorkAttribution {
  const isLate = !findActionRule(aggregate.order, action, context.actor);
  // The actor's own events count too, because they may stem from another of the actor's devices.
  if (isLate)
    assertBlockedByUnseenChange(aggregate, action, context, listEventsAfterBaseVersion(aggregate, context));
  return { ...attributeToActor(aggregate, context), isLate };
}

/** The actor's own later release can arrive first: it overtakes a photo, or comes from their other device. */
function isReleasedAfterChange(
  former: FormerAssignee,
  { events }: OrderAggregate,
  { actor, metadata }: ChangeContext,
): boolean {
  if (former.orderVersion <= metadata.version) return false;
  if (former.releasedByUserId !== actor.id) return true;
  return events.some((event) => event.orderVersion === former.orderVersion && event.at > metadata.createdAt);
}

/** Returns the haulier that the order had on the actor's device when they acted. */
function findHaulierSeenByActor(aggregate: OrderAggregate, context: ChangeContext): string | null {
  const { order } = aggregate;
  if (order.type === 'felling') return null;
  if (context.actor.orgId !== order.orgId) return context.actor.haulierId;
  const formerHaulier = order.formerAssignees.find((former) =>
    isReleasedAfterChange(former, aggregate, context),
  );
  return formerHaulier?.assigneeId ?? order.haulierId;
}

export function attributeToActor(aggregate: OrderAggregate, context: ChangeContext): FieldWorkAttribution {
  return {
    orderId: aggregate.order.id,
    userId: context.actor.id,
    userName: context.actor.name,
    haulierId: findHaulierSeenByActor(aggregate, context),
    isLate: false,
  };
}
