import { hasWindowEnded } from '@stammweg/domain';
import { useTranslation } from 'react-i18next';
import { confirmWithReason, showAlert, showToast } from '../../src/components';
import { useSubmitChanges } from '../../src/hooks/use-submit-changes';
import { toPlainDate } from '../../src/lib';
import type { OrderDetail } from '../../src/services/order-detail';
import { useAppNavigation } from '../navigation/use-app-navigation';
import type { OrderMenuAction } from '../shared/order/order-menu-action';
import { useDeclineOrder } from '../shared/order/use-decline-order';
import { useSentToast } from './target/use-sent-toast';

/** The menu entries that change who has a sent transport. */
export function useTransportMenuActions(
  { aggregate: { order }, availableActions, haulier }: OrderDetail,
  onDeclined: () => void,
): OrderMenuAction[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const submitChanges = useSubmitChanges();
  const showSentToast = useSentToast();
  const orderId = order.id;
  const declineJob = useDeclineOrder(order, onDeclined);
  const consequence = haulier
    ? t('dispatch.move.consequence.assigneeLosesOrder', { name: haulier.name })
    : t('dispatch.move.consequence.leavesExchange');

  async function postToExchange(): Promise<void> {
    if (hasWindowEnded(order.plannedEnd, toPlainDate(new Date()))) {
      return showAlert({
        icon: 'calendar-outline',
        title: t('transport.action.windowEndedTitle'),
        message: t('transport.action.windowEndedMessage'),
      });
    }
    const note = await confirmWithReason({
      icon: 'megaphone-outline',
      title: t('transport.action.postTitle'),
      message: consequence,
      isReasonOptional: true,
      confirmLabel: t('transport.action.postConfirm'),
    });
    if (note === null) return;
    await submitChanges([{ kind: 'dispatchTransport', orderId, target: { type: 'exchange' }, note }]);
    showSentToast('exchange');
  }

  async function withdrawRequest(): Promise<void> {
    const note = await confirmWithReason({
      icon: 'arrow-undo-outline',
      title: t('transport.action.withdrawTitle'),
      message: `${consequence} ${t('transport.action.withdrawMessage')}`,
      isReasonOptional: true,
      confirmLabel: t('transport.action.withdraw'),
    });
    if (note === null) return;
    await submitChanges([{ kind: 'withdrawTransport', orderId, note }]);
    showToast(t('transport.action.withdrawn'));
  }

  if (order.type !== 'transport' || order.status === 'draft') return [];
  const actions = [
    {
      id: 'assign',
      icon: 'swap-horizontal-outline',
      label: t('transport.action.reassign'),
      onPress: () => navigation.navigate('ReassignTransport', { orderId }),
    },
    { id: 'post', icon: 'megaphone-outline', label: t('transport.action.post'), onPress: postToExchange },
    {
      id: 'withdraw',
      icon: 'arrow-undo-outline',
      label: t('transport.action.withdraw'),
      onPress: withdrawRequest,
    },
    {
      id: 'decline',
      icon: 'thumbs-down-outline',
      label: t('transport.job.decline'),
      isDestructive: true,
      onPress: declineJob,
    },
  ] as const;
  return actions.filter(({ id }) => availableActions.includes(id));
}
