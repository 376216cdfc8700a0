import type { Actor } from '../model/master-data';
import type { Order, OrderAggregate } from '../model/order';
import { ORDER_ACTIONS, type OrderAction } from '../model/status';
import { ACTION_RULES, type ActionRule } from './action-rules';
import { listParties, type OrderPartyFields, type Party } from './visibility';

/** The order columns that permissions depend on, so that a list row can be checked without its children. */
export type OrderPermissionFields = OrderPartyFields & Pick<Order, 'type' | 'isContainer'>;

const CONTAINER_ACTIONS: readonly OrderAction[] = ['copy', 'share', 'sendDocument', 'reviewLateWork'];

function listRulesForParties(
  order: Pick<Order, 'type'>,
  action: OrderAction,
  parties: readonly Party[],
): ActionRule[] {
  return ACTION_RULES.filter(
    (rule) =>
      rule.action === action &&
      (rule.type === 'any' || rule.type === order.type) &&
      rule.by.some((party) => parties.includes(party)),
  );
}

export function findRuleForParties(
  order: OrderPermissionFields,
  action: OrderAction,
  parties: readonly Party[],
): ActionRule | undefined {
  if (order.isContainer && !CONTAINER_ACTIONS.includes(action)) return undefined;
  return listRulesForParties(order, action, parties).find((rule) => rule.from.includes(order.status));
}

/** Returns the row that lets `actor` perform `action` on `order` now. */
export function findActionRule(
  order: OrderPermissionFields,
  action: OrderAction,
  actor: Actor,
): ActionRule | undefined {
  return findRuleForParties(order, action, listParties(order, actor));
}

/** Whether `actor` could perform `action` on `order` in some status. */
export function hasRoleForAction(order: OrderPermissionFields, action: OrderAction, actor: Actor): boolean {
  return listRulesForParties(order, action, listParties(order, actor)).length > 0;
}

export function canCreateOrders(actor: Pick<Actor, 'roles'>): boolean {
  return actor.roles.includes('client') || actor.roles.includes('dispatcher');
}

export function canUseExchange(actor: Pick<Actor, 'roles' | 'haulierId'>): boolean {
  return actor.roles.includes('haulier') && actor.haulierId !== null;
}

function isActionApplicable({ order, lines, report }: OrderAggregate, action: OrderAction): boolean {
  switch (action) {
    case 'amend':
      // An imported harvest report has no forester to replace, and changes only through its next revision.
      return order.status !== 'harvested' || order.foresterId !== null;
    case 'split':
      return lines.length === 1;
    case 'releaseTimber':
      return report?.readyForPickup === false;
    case 'requestTransport':
      return report?.readyForPickup !== false;
    case 'reviewLateWork':
      return order.needsReview;
    default:
      return true;
  }
}

/** Returns the actions that a screen offers to `actor`. */
export function listAvailableActions(aggregate: OrderAggregate, actor: Actor): OrderAction[] {
  const parties = listParties(aggregate.order, actor);
  return ORDER_ACTIONS.filter(
    (action) => findRuleForParties(aggregate.order, action, parties) && isActionApplicable(aggregate, action),
  );
}
