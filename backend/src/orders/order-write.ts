import type { OrderAggregate } from '@stammweg/domain';

/** One order's state at the start and at the end of a transaction. */
export interface OrderWrite {
  /** Undefined for a new order. Identical to `after` if only one of the order's locations changed. */
  before: OrderAggregate | undefined;
  after: OrderAggregate;
}
