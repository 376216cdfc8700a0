import type { Actor } from '../model/master-data';
import type { Order, OrderAggregate } from '../model/order';
import type { HaulierScoped } from '../model/order-children';

/** The capacity in which somebody acts on one order. `member` is any user of the owning organisation. */
export type Party = 'member' | 'client' | 'dispatcher' | 'forester' | 'haulier' | 'hub';

type Reader = Omit<Actor, 'name'>;
export type OrderAudience = OrderPartyFields & Pick<Order, 'sharedWithOrgIds'>;
export type OrderPartyFields = Pick<Order, 'orgId' | 'status' | 'foresterId' | 'haulierId'>;

export function listParties(order: OrderPartyFields, reader: Reader): Party[] {
  const parties: Party[] = [];
  if (order.orgId === reader.orgId) {
    parties.push('member');
    if (reader.roles.includes('client')) parties.push('client');
    if (reader.roles.includes('dispatcher')) parties.push('dispatcher');
  }
  // A draft names its forester before it is sent to them.
  if (order.foresterId === reader.id && order.status !== 'draft' && reader.roles.includes('forester')) {
    parties.push('forester');
  }
  if (order.haulierId !== null && order.haulierId === reader.haulierId && reader.roles.includes('haulier')) {
    parties.push('haulier');
  }
  return parties;
}

export function canSeeOrder(order: OrderAudience, reader: Reader): boolean {
  return listParties(order, reader).length > 0 || order.sharedWithOrgIds.includes(reader.orgId);
}

/**
 * Returns the part of `aggregate` that `reader` may receive, or null if that is nothing.
 * Every order that leaves the hub passes through here.
 */
export function filterOrderForReader(aggregate: OrderAggregate, reader: Reader): OrderAggregate | null {
  const { order } = aggregate;
  if (!canSeeOrder(order, reader)) return null;
  if (order.orgId === reader.orgId) return aggregate;

  // Also applies to a haulage firm that sees the order through sharing.
  const isReadable = ({ haulierId }: HaulierScoped): boolean =>
    reader.haulierId === null || haulierId === null || haulierId === reader.haulierId;

  return {
    ...aggregate,
    order: {
      ...order,
      haulierId: isReadable(order) ? order.haulierId : null,
      sharedWithOrgIds: order.sharedWithOrgIds.filter((orgId) => orgId === reader.orgId),
      formerAssignees: [],
      needsReview: false,
      importReference: null,
    },
    events: aggregate.events.filter((event) => isReadable(event) && event.action !== 'reviewLateWork'),
    notes: aggregate.notes.filter(isReadable),
    photos: aggregate.photos.filter(isReadable),
    loads: aggregate.loads.filter(isReadable),
    // A request's revisions may date from before another haulier had the order, and quote texts meant for them.
    documents: aggregate.documents.filter(
      (revision) =>
        isReadable(revision) && (reader.haulierId === null || revision.kind !== 'transportRequest'),
    ),
    transmissions: aggregate.transmissions.filter(({ senderOrgId }) => senderOrgId === reader.orgId),
  };
}
