import type { OrderAggregate } from '@stammweg/domain';

/** Replaces the user's name on the order's children, and removes the positions that their device recorded. */
export function anonymiseOrder(aggregate: OrderAggregate, userId: string, userName: string): OrderAggregate {
  function anonymiseChild<Child extends { userId: string | null }>(child: Child): Child {
    if (child.userId !== userId) return child;
    return { ...child, userName, ...('lat' in child && { lat: null, lng: null }) };
  }
  return {
    ...aggregate,
    events: aggregate.events.map(anonymiseChild),
    notes: aggregate.notes.map(anonymiseChild),
    photos: aggregate.photos.map(anonymiseChild),
    feedback: aggregate.feedback.map(anonymiseChild),
    report: aggregate.report && anonymiseChild(aggregate.report),
    loads: aggregate.loads.map(anonymiseChild),
    transmissions: aggregate.transmissions.map(anonymiseChild),
  };
}
