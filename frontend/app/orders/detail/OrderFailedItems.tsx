import type { Change } from '@stammweg/domain';
import type { ReactElement } from 'react';
import type { OrderDetail } from '../../../src/services/order-detail';
import { FailedItemCard } from '../../account/FailedItemCard';
import { findSourceProblem } from '../../account/source-problem';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useOrderCommands } from '../../shared/order/use-order-commands';

/** The order's rejected changes, each with a button to the form that corrects it if there is one. */
export function OrderFailedItems({
  detail,
  onSchedule,
  onOrderDiscarded,
}: {
  detail: OrderDetail;
  onSchedule: () => void;
  onOrderDiscarded: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const { editOrder } = useOrderCommands();
  const { order } = detail.aggregate;
  const isOnHub = order.number !== null;

  function findCorrection({ kind }: Change): (() => void) | undefined {
    switch (kind) {
      case 'createOrder':
      case 'amendOrder':
      case 'dispatchTransport':
        return detail.availableActions.includes('amend') ? () => editOrder(order) : undefined;
      case 'scheduleWork':
        return onSchedule;
      case 'saveHarvestReport':
        return () => navigation.navigate('HarvestReport', { orderId: order.id });
      default:
        return undefined;
    }
  }

  return (
    <>
      {detail.failedItems.map((item) => (
        <FailedItemCard
          key={item.id}
          item={item}
          onCorrect={findSourceProblem(item) ? undefined : findCorrection(item.change)}
          onDiscarded={item.change.kind === 'createOrder' && !isOnHub ? onOrderDiscarded : undefined}
        />
      ))}
    </>
  );
}
