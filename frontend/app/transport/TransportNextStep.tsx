import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NextStepButton } from '../../src/components';
import type { OrderDetail } from '../../src/services/order-detail';
import { useCloseOrder } from '../shared/order/use-close-order';
import { useOrderCommands } from '../shared/order/use-order-commands';
import { isOpenJob } from './job/job-step';
import { JobNextStep, type NextStepProps } from './job/JobNextStep';

function needsHaulier({ aggregate, availableActions }: OrderDetail): boolean {
  return aggregate.order.status === 'draft' && availableActions.includes('assign');
}

export function hasTransportNextStep(detail: OrderDetail): boolean {
  if (detail.aggregate.order.type !== 'transport') return false;
  return isOpenJob(detail) || needsHaulier(detail) || detail.availableActions.includes('close');
}

/** The footer of a transport's detail. Render it only if `hasTransportNextStep`. */
export function TransportNextStep({ detail, onDeclined }: NextStepProps): ReactElement {
  const { t } = useTranslation();
  const { editOrder } = useOrderCommands();
  const closeOrder = useCloseOrder(detail.aggregate);
  const { order } = detail.aggregate;

  if (isOpenJob(detail)) return <JobNextStep detail={detail} onDeclined={onDeclined} />;
  if (needsHaulier(detail)) {
    return (
      <NextStepButton
        icon="material:truck-outline"
        label={t('transport.action.findHaulier')}
        onPress={() => editOrder(order)}
      />
    );
  }
  return (
    <NextStepButton icon="checkmark-done-outline" label={t('orders.action.close')} onPress={closeOrder} />
  );
}
