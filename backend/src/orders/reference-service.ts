import type { Actor, OrderAggregate, OrderReferences } from '@stammweg/domain';
import type { Database } from '../common/database';
import { listReferencedRecords } from './reference-repository';

/** `visibleOrders` must already be filtered for `reader`, because every id in them is resolved. */
export async function loadOrderReferences(
  database: Database,
  reader: Actor,
  visibleOrders: readonly OrderAggregate[],
): Promise<OrderReferences> {
  const orders = visibleOrders.map(({ order }) => order);
  const locationIds = orders.flatMap((order) => [order.locationId, order.destinationId]);
  const userIds = orders.flatMap((order) => [order.creatorId, order.foresterId]);
  const haulierIds = visibleOrders
    .flatMap(({ order, events, loads }) => [order, ...events, ...loads])
    .map((record) => record.haulierId);

  const locations = await listReferencedRecords(database, 'locations', locationIds);
  const people = await listReferencedRecords(database, 'users', userIds);
  const hauliers = await listReferencedRecords(database, 'hauliers', haulierIds);
  const orgIds = [
    ...orders.flatMap((order) => [order.orgId, ...order.sharedWithOrgIds]),
    ...hauliers.map((haulier) => haulier.orgId),
  ];
  return {
    locations: locations.map((location) =>
      location.orgId === reader.orgId ? location : { ...location, defaultForesterId: null },
    ),
    organisations: await listReferencedRecords(database, 'organisations', orgIds),
    hauliers,
    people,
  };
}
