import type { OrderAggregate } from '@stammweg/domain';

/** Replaces the user's name on the order's children, and removes the positions that their device recorded. */
export function anonymiseOrder(aggregate: OrderAggregate, userId: string, userName: string): OrderAggregate {
  function anonymise<Child extends { userId: string | null }>(child: Child): Child {
    if (child.userId !== userId) return child;
    return { ...child, userName, ...('lat' in child && { lat: null, lng: null }) };
  }
  return {
    ...aggregate,
    events: aggregate.events.map(anonymise),
    notes: aggregate.notes.map(anonymise),
    photos: aggregate.photos.map(anonymise),
    feedback: aggregate.feedback.map(anonymise),
    report: aggregate.report && anonymise(aggregate.report),
    loads: aggregate.loads.map(anonymise),
    transmissions: aggregate.transmissions.map(anonymise),
  };
}
