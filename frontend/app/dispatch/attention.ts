import { isOverdue } from '@stammweg/domain';
import { OVERDUE_APPEARANCE, type Appearance } from '../../constants';
import type { OrderFilter } from '../../src/db/order-filter';
import type { OrderListRow } from '../../src/db/order-list';

export const ATTENTION_APPEARANCE = {
  overdue: OVERDUE_APPEARANCE,
  declined: { tone: 'amber', icon: 'arrow-undo-outline' },
  expired: { tone: 'amber', icon: 'megaphone-outline' },
  heldBack: { tone: 'amber', icon: 'lock-closed-outline' },
  released: { tone: 'amber', icon: 'lock-open-outline' },
  flagged: { tone: 'amber', icon: 'flag' },
} satisfies Record<string, Appearance>;

/** Late work is often on a cancelled order, so this filter is not limited to the board's queues. */
export const FLAGGED_ORDERS: OrderFilter = { scope: 'ownOrganisation', needsReview: true };

type AttentionReason = keyof typeof ATTENTION_APPEARANCE;

/** Returns why `order` needs the dispatcher, the most urgent reason first. */
export function listAttentionReasons(order: OrderListRow, today: string): AttentionReason[] {
  const reasons: AttentionReason[] = [];
  if (isOverdue(order, today)) reasons.push('overdue');
  if (order.draftAction === 'decline') reasons.push('declined');
  if (order.draftAction === 'expire') reasons.push('expired');
  if (order.draftAction === 'holdBackTimber') reasons.push('heldBack');
  if (order.draftAction === 'releaseTimber') reasons.push('released');
  if (order.needsReview) reasons.push('flagged');
  return reasons;
}
