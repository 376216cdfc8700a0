import isDeepEqual from 'fast-deep-equal';
import type { ChangeOfKind } from '../../changes/change';
import type { Actor, Location } from '../../model/master-data';
import type { Order } from '../../model/order';
import type { ChangeContext } from '../context';
import { canCreateOrders, findActionRule } from '../permissions';
import { RejectionError } from '../rejection';
import { assertUsableForester } from '../validation';

/** `viaOrder` entitles the outside forester or haulier who works on it. Public locations are the operator's. */
export function canDrawRoutes(location: Location, actor: Actor, viaOrder: Order | undefined): boolean {
  if (location.orgId === null) return false;
  if (location.orgId === actor.orgId) return true;
  return viaOrder?.locationId === location.id && findActionRule(viaOrder, 'drawRoutes', actor) !== undefined;
}

export function createLocation(change: ChangeOfKind<'createLocation'>, context: ChangeContext): Location {
  if (!canCreateOrders(context.actor)) throw new RejectionError('notPermitted');
  const stored = context.master.getLocation(change.locationId);
  // Two devices that import the same file create the same location.
  if (stored?.orgId === context.actor.orgId && isDeepEqual(stored, { ...stored, ...change.fields }))
    return stored;
  if (stored) throw new RejectionError('idInUse', 'locationId');
  const { defaultForesterId } = change.fields;
  if (defaultForesterId !== null) assertUsableForester(defaultForesterId, 'defaultForesterId', context);
  return {
    ...change.fields,
    id: change.locationId,
    orgId: context.actor.orgId,
    approachPath: [],
    exitPath: [],
    active: true,
    updatedAt: context.metadata.createdAt,
  };
}

export function saveRoutes(change: ChangeOfKind<'saveRoutes'>, context: ChangeContext): Location {
  const location = context.master.getLocation(change.locationId);
  const viaOrder = change.viaOrderId ? context.orders.getOrder(change.viaOrderId)?.order : undefined;
  if (!location || !canDrawRoutes(location, context.actor, viaOrder)) {
    throw new RejectionError('unknownLocation', 'locationId');
  }
  return {
    ...location,
    approachPath: change.approachPath ?? location.approachPath,
    exitPath: change.exitPath ?? location.exitPath,
    updatedAt: context.metadata.createdAt,
  };
}
