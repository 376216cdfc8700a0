import { ORDER_STATUSES, type OrderAction, type OrderStatus, type OrderType } from '../model/status';
import type { Party } from './visibility';

export interface ActionRule {
  action: OrderAction;
  type: OrderType | 'any';
  from: readonly OrderStatus[];
  /** Omitted if the action leaves the status as it is. */
  to?: OrderStatus;
  by: readonly Party[];
  requiresNote?: true;
}

const OWNER: Party[] = ['client', 'dispatcher'];
const PARTICIPANT: Party[] = ['client', 'dispatcher', 'forester', 'haulier'];
const ANY_STATUS = ORDER_STATUSES;
const NOT_CANCELLED = ORDER_STATUSES.filter((status) => status !== 'cancelled');
const NOT_ENDED = NOT_CANCELLED.filter((status) => status !== 'closed');
const BEFORE_FELLING: OrderStatus[] = ['sent', 'received', 'scheduled'];
const BEFORE_LOADING: OrderStatus[] = ['posted', 'assigned', 'accepted'];
const HAULING: OrderStatus[] = ['loading', 'inTransit'];

/** Both status flows and every permission. The first matching row applies. */
// prettier-ignore
export const ACTION_RULES: readonly ActionRule[] = [
  { type: 'felling', action: 'send', from: ['draft'], to: 'sent', by: OWNER },
  { type: 'felling', action: 'receive', from: ['sent'], to: 'received', by: ['hub'] },
  { type: 'felling', action: 'schedule', from: BEFORE_FELLING, to: 'scheduled', by: ['forester'] },
  { type: 'felling', action: 'schedule', from: ['inProgress'], by: ['forester'] },
  { type: 'felling', action: 'decline', from: BEFORE_FELLING, to: 'draft', by: ['forester'], requiresNote: true },
  { type: 'felling', action: 'addFeedback', from: BEFORE_FELLING, to: 'inProgress', by: ['forester'] },
  { type: 'felling', action: 'addFeedback', from: ['inProgress', 'harvested'], by: ['forester'] },
  { type: 'felling', action: 'reportHarvest', from: [...BEFORE_FELLING, 'inProgress'], to: 'harvested', by: ['forester'] },
  { type: 'felling', action: 'correctReport', from: ['harvested'], by: ['forester'] },
  { type: 'felling', action: 'releaseTimber', from: ['harvested', 'closed'], by: ['forester'] },
  { type: 'felling', action: 'close', from: ['harvested'], to: 'closed', by: ['hub', 'dispatcher'] },
  { type: 'felling', action: 'cancel', from: ['draft', ...BEFORE_FELLING], to: 'cancelled', by: OWNER },
  { type: 'felling', action: 'cancel', from: ['inProgress', 'harvested'], to: 'cancelled', by: ['dispatcher'], requiresNote: true },
  { type: 'felling', action: 'split', from: ['draft', ...BEFORE_FELLING], by: OWNER },
  { type: 'felling', action: 'amend', from: ['draft', ...BEFORE_FELLING, 'inProgress'], by: [...OWNER, 'forester'] },
  // Only a forester can release timber or correct a report, so one who has left must be replaceable.
  { type: 'felling', action: 'amend', from: ['harvested'], by: ['dispatcher'] },
  { type: 'felling', action: 'requestTransport', from: [...BEFORE_FELLING, 'inProgress', 'harvested', 'closed'], by: OWNER },
  { type: 'felling', action: 'writeOff', from: ['harvested', 'closed'], by: ['dispatcher'] },
  { type: 'felling', action: 'updateStatus', from: [...BEFORE_FELLING, 'inProgress'], by: ['forester'] },

  { type: 'transport', action: 'assign', from: ['draft'], to: 'assigned', by: OWNER },
  { type: 'transport', action: 'assign', from: BEFORE_LOADING, to: 'assigned', by: ['dispatcher'] },
  { type: 'transport', action: 'post', from: ['draft'], to: 'posted', by: OWNER },
  { type: 'transport', action: 'post', from: ['assigned', 'accepted'], to: 'posted', by: ['dispatcher'] },
  { type: 'transport', action: 'withdraw', from: ['posted', 'assigned'], to: 'draft', by: [...OWNER, 'hub'] },
  { type: 'transport', action: 'withdraw', from: ['accepted'], to: 'draft', by: ['dispatcher'] },
  { type: 'transport', action: 'fallBack', from: ['draft', 'assigned'], to: 'posted', by: ['hub'] },
  { type: 'transport', action: 'expire', from: ['posted', 'assigned'], to: 'draft', by: ['hub'] },
  { type: 'transport', action: 'holdBackTimber', from: ['draft', ...BEFORE_LOADING, ...HAULING], by: ['hub'] },
  { type: 'transport', action: 'releaseTimber', from: ['draft', ...BEFORE_LOADING, ...HAULING], by: ['hub'] },
  { type: 'transport', action: 'claim', from: ['posted'], to: 'accepted', by: ['hub'] },
  { type: 'transport', action: 'accept', from: ['assigned'], to: 'accepted', by: ['haulier'] },
  { type: 'transport', action: 'decline', from: ['assigned', 'accepted'], to: 'draft', by: ['haulier'], requiresNote: true },
  { type: 'transport', action: 'recordLoad', from: ['assigned', 'accepted'], to: 'loading', by: ['haulier'] },
  { type: 'transport', action: 'recordLoad', from: [...HAULING, 'delivered'], by: ['haulier'] },
  { type: 'transport', action: 'depart', from: ['loading'], to: 'inTransit', by: ['haulier'] },
  { type: 'transport', action: 'deliver', from: ['inTransit'], to: 'delivered', by: ['haulier'] },
  { type: 'transport', action: 'close', from: ['delivered'], to: 'closed', by: ['dispatcher'] },
  { type: 'transport', action: 'cancel', from: ['draft', ...BEFORE_LOADING], to: 'cancelled', by: OWNER },
  { type: 'transport', action: 'cancel', from: [...HAULING, 'delivered'], to: 'cancelled', by: ['dispatcher'], requiresNote: true },
  { type: 'transport', action: 'split', from: ['draft', ...BEFORE_LOADING], by: OWNER },
  { type: 'transport', action: 'amend', from: ['draft', ...BEFORE_LOADING, ...HAULING], by: OWNER },
  { type: 'transport', action: 'updateStatus', from: ['accepted', ...HAULING], by: ['haulier'] },

  { type: 'any', action: 'addNote', from: NOT_CANCELLED, by: PARTICIPANT },
  { type: 'any', action: 'addPhoto', from: NOT_CANCELLED, by: PARTICIPANT },
  { type: 'any', action: 'drawRoutes', from: NOT_ENDED, by: ['member', 'forester', 'haulier'] },
  { type: 'any', action: 'sendDocument', from: ANY_STATUS, by: PARTICIPANT },
  { type: 'any', action: 'copy', from: ANY_STATUS, by: OWNER },
  // Access can be withdrawn even from an order that is otherwise read-only.
  { type: 'any', action: 'share', from: ANY_STATUS, by: OWNER },
  { type: 'any', action: 'reviewLateWork', from: ANY_STATUS, by: OWNER },
];

/** The statuses that field work moves an order through, each with the action that reaches it. */
export const FORWARD_STEPS: Record<OrderType, readonly { status: OrderStatus; action: OrderAction }[]> = {
  felling: listForwardSteps('felling', ['send', 'receive', 'schedule', 'addFeedback', 'reportHarvest']),
  transport: listForwardSteps('transport', ['assign', 'accept', 'recordLoad', 'depart', 'deliver']),
};

function listForwardSteps(
  type: OrderType,
  actions: OrderAction[],
): { status: OrderStatus; action: OrderAction }[] {
  return actions.flatMap((action) => {
    const status = ACTION_RULES.find((rule) => rule.type === type && rule.action === action)?.to;
    return status ? [{ status, action }] : [];
  });
}
