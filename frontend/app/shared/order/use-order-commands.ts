import { findActionRule, type Order, type OrderPermissionFields } from '@stammweg/domain';
import { useTranslation } from 'react-i18next';
import { confirmAction, confirmWithReason, showToast } from '../../../src/components';
import { useCommands } from '../../../src/hooks/use-commands';
import { useCurrentUser } from '../../../src/hooks/use-session';
import { throwIfRejected, useSubmitChanges } from '../../../src/hooks/use-submit-changes';
import { useAppNavigation } from '../../navigation/use-app-navigation';

type OrderCommandName = 'editOrder' | 'copyOrder' | 'cancelOrder' | 'deleteDraft';

export type CommandTarget = OrderPermissionFields & Pick<Order, 'id' | 'number'>;

interface OrderCommandCallbacks {
  onDeleted?: (orderId: string) => void;
  /** Receives the id of the copy. Without it, the copy's detail screen is pushed. */
  onCopied?: (orderId: string) => void;
}

/** The commands that both order types share, each with its confirmation and its toast. */
export function useOrderCommands({ onDeleted, onCopied }: OrderCommandCallbacks = {}): Record<
  OrderCommandName,
  (order: CommandTarget) => void | Promise<void>
> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const commands = useCommands();
  const submitChanges = useSubmitChanges();

  function editOrder({ id: orderId, type }: CommandTarget): void {
    navigation.navigate(type === 'felling' ? 'FellingOrderForm' : 'TransportRequest', { orderId });
  }

  async function copyOrder(order: CommandTarget): Promise<void> {
    const { orderId, rejection } = await commands.copyOrder(order.id);
    throwIfRejected(rejection);
    showToast(t('orders.copy.done'));
    if (onCopied) onCopied(orderId);
    else navigation.push('OrderDetail', { orderId });
  }

  async function cancelOrder(order: CommandTarget): Promise<void> {
    const note = await confirmWithReason({
      icon: 'close-circle-outline',
      title: order.number
        ? t('orders.cancel.numberedTitle', { number: order.number })
        : t('orders.cancel.title'),
      message: t('orders.cancel.message'),
      confirmLabel: t('orders.action.cancel'),
      isDestructive: true,
      isReasonOptional: !findActionRule(order, 'cancel', user)?.requiresNote,
    });
    if (note === null) return;
    await submitChanges([{ kind: 'cancelOrder', orderId: order.id, note }]);
    showToast(t('orders.cancel.done'));
  }

  async function deleteDraft(order: CommandTarget): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'trash-outline',
      title: t('orders.delete.title'),
      message: t('orders.delete.message'),
      confirmLabel: t('orders.action.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    throwIfRejected(await commands.deleteDraft(order.id));
    showToast(t('orders.delete.done'));
    onDeleted?.(order.id);
  }

  return { editOrder, copyOrder, cancelOrder, deleteDraft };
}
