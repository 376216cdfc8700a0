import type { User } from '@stammweg/domain';
import type { OrderSummary } from '../../../src/db/order-summaries';

/** Returns null for the user's own firm, which every row of a driver would repeat. */
export function formatRowHaulier({ haulierId, haulierName }: OrderSummary, user: User): string | null {
  return haulierId === user.haulierId ? null : haulierName;
}
