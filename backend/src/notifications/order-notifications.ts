import {
  hasHoldBackNotice,
  listReleasedPiles,
  listReportEffects,
  type Order,
  type OrderAction,
  type OrderAggregate,
  type OrderLookup,
  type ReportEffect,
  type StatusEvent,
} from '@stammweg/domain';
import type { OrderWrite } from '../orders/order-write';

export type NotificationKind =
  | 'fellingOrder'
  | 'assigned'
  | 'termsChanged'
  | 'withdrawn'
  | 'deadlineMissed'
  | 'split'
  | 'accepted'
  | 'declined'
  | 'postedAfterDecline'
  | 'postedAfterDeadline'
  | 'needsHaulier'
  | 'timberReady'
  | 'timberHeldBack'
  | 'postingHeldBack'
  | 'pileReduced'
  | 'cancelled';

/** These can go to somebody who has lost the order, so they name only its number, which that user has seen. */
export function isNumberOnlyKind(kind: NotificationKind): boolean {
  return kind === 'withdrawn' || kind === 'deadlineMissed' || kind === 'split';
}

/** A notification supersedes only the earlier ones of its order that have the same topic. */
export function getNotificationTopic(kind: NotificationKind): 'status' | 'pickup' | 'quantity' {
  if (kind === 'timberReady' || kind === 'timberHeldBack') return 'pickup';
  return kind === 'pileReduced' ? 'quantity' : 'status';
}

/** The recipients are the union of the properties that are set. */
interface Audience {
  userId?: string | null;
  /** The firm's users with the haulier role. */
  haulierId?: string | null;
  /** The organisation's users with the dispatcher role. */
  dispatcherOrgId?: string;
}

type AddressedKind = Audience & { kind: NotificationKind };

export interface OrderNotification extends AddressedKind {
  orderId: string;
  /** The user who made the change, who is not notified. */
  actorId: string | null;
}

/** A draft names its forester before it is sent to them. */
function getAssigneeId(order: Order | undefined): string | null {
  return !order || order.status === 'draft' ? null : (order.haulierId ?? order.foresterId);
}

function addressAssignee({ foresterId, haulierId }: Order, kind: NotificationKind): AddressedKind {
  return { kind, userId: foresterId, haulierId };
}

/** The hub releases an assignee only at the reply deadline. */
function getReleaseKind(before: Order, after: Order): NotificationKind {
  const release = after.formerAssignees.at(before.formerAssignees.length);
  return release?.releasedByUserId === null ? 'deadlineMissed' : 'withdrawn';
}

/** Compares the states around the write, so that steps which undo each other within it notify nobody. */
function listAssigneeNotifications(before: Order | undefined, after: Order): AddressedKind[] {
  const previousId = getAssigneeId(before);
  const currentId = getAssigneeId(after);
  const isCancelled = after.status === 'cancelled';
  const notifications: AddressedKind[] = [];

  if (previousId !== currentId) {
    if (before && previousId !== null)
      notifications.push(addressAssignee(before, getReleaseKind(before, after)));
    if (after.status === 'assigned') notifications.push(addressAssignee(after, 'assigned'));
    if (after.type === 'felling' && currentId !== null && !isCancelled) {
      notifications.push(addressAssignee(after, 'fellingOrder'));
    }
  } else if (currentId !== null && before?.status !== after.status) {
    if (after.status === 'assigned') notifications.push(addressAssignee(after, 'termsChanged'));
    if (isCancelled) notifications.push(addressAssignee(after, 'cancelled'));
  }
  return notifications;
}

function hasReleasedTimber(aggregate: OrderAggregate | undefined): boolean {
  return aggregate !== undefined && listReleasedPiles(aggregate).length > 0;
}

function listOwnerNotifications({ before, after }: OrderWrite, events: StatusEvent[]): AddressedKind[] {
  const { creatorId: userId, orgId: dispatcherOrgId, status } = after.order;
  const hasAction = (action: OrderAction): boolean => events.some((event) => event.action === action);

  if (hasAction('cancel')) return [{ kind: 'cancelled', userId }];
  if (hasAction('fallBack') && status === 'posted') {
    const kind = hasAction('decline') ? 'postedAfterDecline' : 'postedAfterDeadline';
    return [{ kind, userId, dispatcherOrgId }];
  }
  if (hasAction('decline')) return [{ kind: 'declined', userId, dispatcherOrgId }];
  if (hasAction('accept') || hasAction('claim')) return [{ kind: 'accepted', userId, dispatcherOrgId }];
  const wasReturnedByHub = status === 'draft' && events.at(-1)?.userId === null;
  if (wasReturnedByHub && !hasHoldBackNotice(after))
    return [{ kind: 'needsHaulier', userId, dispatcherOrgId }];
  const wasReleased = hasReleasedTimber(after) && !hasReleasedTimber(before);
  return wasReleased ? [{ kind: 'timberReady', userId, dispatcherOrgId }] : [];
}

/** A split parent notifies its assignee of the split. The child orders produce all other notifications. */
function listContainerNotifications(before: Order | undefined): AddressedKind[] {
  if (!before || before.isContainer || getAssigneeId(before) === null) return [];
  return [addressAssignee(before, 'split')];
}

/** The owner learns of a release from the felling order's own notification. */
function addressReportEffect({ kind, transport }: ReportEffect): AddressedKind {
  const { creatorId: userId, orgId: dispatcherOrgId, haulierId } = transport;
  switch (kind) {
    case 'timberReleased':
      return { kind: 'timberReady', haulierId };
    case 'pileReduced':
    case 'timberHeldBack':
      return { kind, userId, dispatcherOrgId };
  }
}

/** A new hold-back notice is the hub's action, so it is also mailed to the user whose change led to it. */
function listHoldBackNotifications(after: OrderAggregate, events: StatusEvent[]): OrderNotification[] {
  if (!events.some(({ action }) => action === 'holdBackTimber') || !hasHoldBackNotice(after)) return [];
  const { id: orderId, creatorId: userId, orgId: dispatcherOrgId, haulierId } = after.order;
  const notification: AddressedKind =
    haulierId === null
      ? { kind: 'postingHeldBack', userId, dispatcherOrgId }
      : { kind: 'timberHeldBack', haulierId };
  return [{ ...notification, orderId, actorId: null }];
}

/** These name the transport, because a haulier cannot see its felling order. */
function listLinkedTransportNotifications(
  { before, after }: OrderWrite,
  orders: OrderLookup,
  actorId: string | null,
): OrderNotification[] {
  if (!before || before.report === after.report) return [];
  return listReportEffects(before, after, orders.listLinkedTransports(after.order.id)).map((effect) => ({
    ...addressReportEffect(effect),
    orderId: effect.transport.id,
    actorId,
  }));
}

/** Decides who is told about a write. */
export function listOrderNotifications(write: OrderWrite, orders: OrderLookup): OrderNotification[] {
  const { before, after } = write;
  const events = after.events.slice(before?.events.length ?? 0);
  const actorId = events.find((event) => event.userId !== null)?.userId ?? null;
  const notifications = after.order.isContainer
    ? listContainerNotifications(before?.order)
    : [...listAssigneeNotifications(before?.order, after.order), ...listOwnerNotifications(write, events)];
  return [
    ...notifications.map((notification) => ({ ...notification, orderId: after.order.id, actorId })),
    ...listHoldBackNotifications(after, events),
    ...listLinkedTransportNotifications(write, orders, actorId),
  ];
}
