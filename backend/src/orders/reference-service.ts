import {
  canCreateOrders,
  listFormerLocationIds,
  type Actor,
  type OrderAggregate,
  type OrderReferences,
} from '@stammweg/domain';
import type { Database } from '../common/database';
import { loadReferencedRecords } from './reference-repository';

/** `visibleOrders` must already be filtered for `reader`, because every id in them is resolved. */
export async function loadOrderReferences(
  database: Database,
  reader: Actor,
  visibleOrders: readonly OrderAggregate[],
): Promise<OrderReferences> {
  const orders = visibleOrders.map(({ order }) => order);
  const { locations, organisations, hauliers, users } = await loadReferencedRecords(database, {
    locations: [
      ...orders.flatMap((order) => [order.locationId, order.destinationId]),
      ...visibleOrders.flatMap(listFormerLocationIds),
    ],
    organisations: orders.flatMap((order) => [order.orgId, ...order.sharedWithOrgIds]),
    hauliers: visibleOrders
      .flatMap(({ order, events, loads }) => [order, ...events, ...loads])
      .map((record) => record.haulierId),
    users: orders.flatMap((order) => [order.creatorId, order.foresterId]),
  });
  return {
    locations: locations.map((location) =>
      location.orgId === reader.orgId ? location : { ...location, defaultForesterId: null },
    ),
    organisations,
    hauliers,
    people: users.map(({ id, orgId, name, phone, active }) => ({
      id,
      orgId,
      name,
      phone: active ? phone : '',
    })),
  };
}

/**
 * Leaves out what `GET /master` gives `reader` up to `masterStamp`. A later record stays, because an order
 * may have been read after the stamp.
 */
export function omitMasterRecords(
  { locations, organisations, hauliers, people }: OrderReferences,
  reader: Actor,
  masterStamp: string,
): OrderReferences {
  const isWithinStamp = ({ updatedAt }: { updatedAt: string }): boolean => updatedAt <= masterStamp;
  const knownHauliers = canCreateOrders(reader) ? hauliers.filter(isWithinStamp) : [];
  const knownOrgIds = [reader.orgId, ...knownHauliers.map(({ orgId }) => orgId)];
  return {
    locations: locations.filter(
      (location) => !([reader.orgId, null].includes(location.orgId) && isWithinStamp(location)),
    ),
    organisations: organisations.filter(({ id }) => !knownOrgIds.includes(id)),
    hauliers: hauliers.filter((haulier) => !knownHauliers.includes(haulier)),
    people,
  };
}
