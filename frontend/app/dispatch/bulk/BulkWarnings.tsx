import { getMoveConsequence, type PlannedWindow } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../src/components';
import { hasShortfall } from '../../shared/order/shortfall';
import { listItemOrders, type BoardItem } from '../board/board-items';
import { isDispatchAction, isAssignedToHaulier, type BulkAction } from './bulk-plan';

interface BulkWarningsProps {
  action: BulkAction;
  /** The items that `action` changes. */
  items: readonly BoardItem[];
  skippedCount: number;
  unchangedCount: number;
  recipient: string | null;
  window: PlannedWindow;
}

/** Warns of the items that `action` skips, of its effects on the current hauliers, and of what closing leaves open. */
export function BulkWarnings({
  action,
  items,
  skippedCount,
  unchangedCount,
  recipient,
  window,
}: BulkWarningsProps): ReactElement | null {
  const { t } = useTranslation();
  const orders = listItemOrders(items);
  const recipientOrders = listItemOrders(items.filter((item) => isAssignedToHaulier(item, recipient)));
  const otherOrders = listItemOrders(items.filter((item) => !isAssignedToHaulier(item, recipient)));
  const dispatchedOrders = isDispatchAction(action) ? otherOrders : [];
  // Assigning an order to its own haulier only replaces its ended window.
  const rescheduledOrders = action === 'reschedule' ? orders : recipientOrders;
  const closedOrders = action === 'close' ? orders : [];
  const warnings = [
    { name: 'skipped', count: skippedCount },
    { name: 'unchanged', count: unchangedCount },
    {
      name: 'hauliersLoseOrders',
      count: dispatchedOrders.filter(({ haulierId }) => haulierId !== null).length,
    },
    { name: 'leaveExchange', count: dispatchedOrders.filter(({ onExchange }) => onExchange).length },
    {
      name: 'needReconfirmation',
      count: rescheduledOrders.filter((order) =>
        getMoveConsequence(order, { ...window, assigneeId: order.haulierId }),
      ).length,
    },
    { name: 'shortfall', count: closedOrders.filter(hasShortfall).length },
    { name: 'needReview', count: closedOrders.filter(({ needsReview }) => needsReview).length },
  ] as const;
  const messages = warnings
    .filter(({ count }) => count > 0)
    .map(({ name, count }) => t(`dispatch.bulk.warning.${name}`, { count }));
  if (action === 'close') messages.push(t('orders.close.message'));

  return messages.length > 0 ? <Banner tone="amber" message={messages.join('\n')} /> : null;
}
