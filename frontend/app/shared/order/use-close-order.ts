import { calculateHauledQuantity, type OrderAggregate } from '@stammweg/domain';
import { useTranslation } from 'react-i18next';
import { confirmAction, showToast } from '../../../src/components';
import { useSubmitChanges } from '../../../src/hooks/use-submit-changes';
import { useFormatters } from '../../../src/lib';
import { hasShortfall } from './shortfall';

/** Returns a function that closes the order after a confirmation, which names any shortfall. */
export function useCloseOrder(aggregate: OrderAggregate): () => Promise<void> {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const submitChanges = useSubmitChanges();
  const { order } = aggregate;

  function buildConfirmationMessage(): string {
    const hauledQuantity = calculateHauledQuantity(aggregate);
    if (!hasShortfall({ ...order, hauledQuantity })) return t('orders.close.message');
    const shortfall = t('orders.close.shortfall', {
      hauled: formatAmount({ quantity: hauledQuantity, unit: order.unit }),
      ordered: formatAmount(order),
    });
    return `${shortfall} ${t('orders.close.message')}`;
  }

  return async () => {
    const isConfirmed = await confirmAction({
      icon: 'checkmark-done-outline',
      title: t('orders.close.title'),
      message: buildConfirmationMessage(),
      confirmLabel: t('orders.action.close'),
    });
    if (!isConfirmed) return;
    await submitChanges([{ kind: 'closeOrder', orderId: order.id }]);
    showToast(t('orders.close.done'));
  };
}
