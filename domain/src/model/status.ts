export const ORDER_TYPES = ['felling', 'transport'] as const;
export type OrderType = (typeof ORDER_TYPES)[number];

export const ORDER_STATUSES = [
  'draft',
  'sent',
  'received',
  'scheduled',
  'inProgress',
  'harvested',
  'posted',
  'assigned',
  'accepted',
  'loading',
  'inTransit',
  'delivered',
  'closed',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** Everything that a user or the hub can do to an order. `ACTION_RULES` says who may, and when. */
export const ORDER_ACTIONS = [
  'create',
  'importReport',
  'amend',
  'send',
  'receive',
  'schedule',
  'addFeedback',
  'reportHarvest',
  'correctReport',
  'holdBackTimber',
  'releaseTimber',
  'requestTransport',
  'writeOff',
  'assign',
  'post',
  'withdraw',
  'fallBack',
  'expire',
  'claim',
  'accept',
  'decline',
  'recordLoad',
  'depart',
  'deliver',
  'close',
  'cancel',
  'split',
  'copy',
  'share',
  'updateStatus',
  'addNote',
  'addPhoto',
  'drawRoutes',
  'sendDocument',
  'reviewLateWork',
] as const;
export type OrderAction = (typeof ORDER_ACTIONS)[number];

export function isEndedStatus(status: OrderStatus): boolean {
  return status === 'closed' || status === 'cancelled';
}

export const OPEN_STATUSES = ORDER_STATUSES.filter((status) => !isEndedStatus(status));

export const DISPLAY_STATUSES = [...ORDER_STATUSES, 'split'] as const;
export type DisplayStatus = (typeof DISPLAY_STATUSES)[number];

/** A split parent keeps its stored status, but users see it as `split` until it has ended. */
export function getDisplayStatus(order: { status: OrderStatus; isContainer: boolean }): DisplayStatus {
  return order.isContainer && !isEndedStatus(order.status) ? 'split' : order.status;
}
