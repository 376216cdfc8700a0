import { getMoveConsequence, type PlannedWindow } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../src/components';
import { listItemOrders, type BoardItem } from '../board/board-items';
import { isDispatchAction, isAssignedToHaulier, type BulkAction } from './bulk-plan';

interface BulkWarningsProps {
  action: BulkAction;
  /** The items that `action` applies to. */
  items: readonly BoardItem[];
  skippedCount: number;
  recipient: string | null;
  window: PlannedWindow;
}

/** Warns of the items that `action` skips, and of its effects on the current hauliers. */
export function BulkWarnings({
  action,
  items,
  skippedCount,
  recipient,
  window,
}: BulkWarningsProps): ReactElement | null {
  const { t } = useTranslation();
  const orders = listItemOrders(items.filter((item) => !isAssignedToHaulier(item, recipient)));
  const dispatchedOrders = isDispatchAction(action) ? orders : [];
  const rescheduledOrders = action === 'reschedule' ? orders : [];
  const warnings = [
    { name: 'skipped', count: skippedCount },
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
  ] as const;
  const messages = warnings
    .filter(({ count }) => count > 0)
    .map(({ name, count }) => t(`dispatch.bulk.warning.${name}`, { count }));
  if (action === 'close') messages.push(t('orders.close.message'));

  return messages.length > 0 ? <Banner tone="amber" message={messages.join('\n')} /> : null;
}
