import isDeepEqual from 'fast-deep-equal';
import { getDistance } from 'geolib';
import type { Order, OrderAggregate } from '../model/order';
import type { Pile } from '../model/order-children';
import { isEndedStatus } from '../model/status';
import { patchOrder, recordEvent } from './aggregate-updates';
import type { ChangeContext } from './context';
import { getStatusAfterAmendment } from './handlers/amend-order';

/** A smaller move only refines a pile's position. */
const NEW_LOCATION_DISTANCE_METERS = 500;

function isAtNewLocation({ pileLat, pileLng }: Order, pile: Pile): boolean {
  if (pileLat === null || pileLng === null) return false;
  return getDistance({ lat: pileLat, lng: pileLng }, pile) > NEW_LOCATION_DISTANCE_METERS;
}

/** The hub is the event's author, because the forester is no party to the transport. */
function recordNewLocation(transport: OrderAggregate, { metadata }: ChangeContext): OrderAggregate {
  const step = {
    action: 'amend' as const,
    to: getStatusAfterAmendment(transport.order.status, ['locationId']),
  };
  return recordEvent(transport, step, { actor: null, metadata }, { changedFields: ['locationId'] });
}

/** Returns the open transports that a corrected report gives another pile number, position or EUDR reference. */
export function updateLinkedTransports(
  previousSource: OrderAggregate,
  { order: source, report }: OrderAggregate,
  context: ChangeContext,
): OrderAggregate[] {
  return context.orders.listLinkedTransports(source.id).flatMap((transport) => {
    const { order } = transport;
    const pile = report?.lines.find(({ id }) => id === order.sourcePileId);
    if (!pile || isEndedStatus(order.status)) return [];
    const isReferenceInherited = order.eudrReference === previousSource.order.eudrReference;
    const updated = patchOrder(transport, {
      pileNumber: pile.number,
      pileLat: pile.lat,
      pileLng: pile.lng,
      eudrReference: isReferenceInherited ? source.eudrReference : order.eudrReference,
    });
    if (isDeepEqual(updated.order, order)) return [];
    return isAtNewLocation(order, pile) && !order.isContainer ? recordNewLocation(updated, context) : updated;
  });
}
