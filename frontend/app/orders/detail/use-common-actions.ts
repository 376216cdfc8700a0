import type { OrderAction } from '@stammweg/domain';
import { useTranslation } from 'react-i18next';
import type { OrderDetail } from '../../../src/services/order-detail';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { OrderMenuAction } from '../../shared/order/order-menu-action';
import { useCloseOrder } from '../../shared/order/use-close-order';
import { useOrderCommands } from '../../shared/order/use-order-commands';

type CommonActionId = OrderAction | 'delete';

function isActionOffered(
  id: CommonActionId,
  { aggregate, availableActions, isDeletable }: OrderDetail,
): boolean {
  if (id === 'delete') return isDeletable;
  // Closing a transport is its next step, which the footer shows.
  if (id === 'close' && aggregate.order.type === 'transport') return false;
  return availableActions.includes(id);
}

/** Returns the menu actions that both order types have. */
export function useCommonActions(
  detail: OrderDetail,
  { onStatusUpdate, onDeleted }: { onStatusUpdate: () => void; onDeleted: () => void },
): OrderMenuAction[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { editOrder, copyOrder, cancelOrder, deleteDraft } = useOrderCommands({ onDeleted });
  const closeOrder = useCloseOrder(detail.aggregate);
  const { order } = detail.aggregate;
  const params = { orderId: order.id };
  const actions = [
    { id: 'updateStatus', icon: 'chatbubble-ellipses-outline', onPress: onStatusUpdate },
    { id: 'amend', icon: 'create-outline', onPress: () => editOrder(order) },
    { id: 'copy', icon: 'copy-outline', onPress: () => copyOrder(order) },
    { id: 'split', icon: 'git-branch-outline', onPress: () => navigation.navigate('SplitOrder', params) },
    { id: 'share', icon: 'people-outline', onPress: () => navigation.navigate('Sharing', params) },
    { id: 'close', icon: 'checkmark-done-outline', onPress: closeOrder },
    { id: 'cancel', icon: 'close-circle-outline', isDestructive: true, onPress: () => cancelOrder(order) },
    { id: 'delete', icon: 'trash-outline', isDestructive: true, onPress: () => deleteDraft(order) },
  ] as const;
  return actions
    .filter(({ id }) => isActionOffered(id, detail))
    .map((action) => ({ ...action, label: t(`orders.action.${action.id}`) }));
}
