import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmWithReason, NextStepButton, showToast } from '../../src/components';
import { useSubmitChanges } from '../../src/hooks/use-submit-changes';
import type { OrderDetail } from '../../src/services/order-detail';
import { useAppNavigation } from '../navigation/use-app-navigation';
import { isOpenJob } from './job/job-step';
import { JobNextStep } from './job/JobNextStep';

function needsHaulier({ aggregate, availableActions }: OrderDetail): boolean {
  return aggregate.order.status === 'draft' && availableActions.includes('assign');
}

export function hasTransportNextStep(detail: OrderDetail): boolean {
  if (detail.aggregate.order.type !== 'transport') return false;
  return isOpenJob(detail) || needsHaulier(detail) || detail.availableActions.includes('close');
}

/** The footer of a transport's detail. Render it only if `hasTransportNextStep`. */
export function TransportNextStep({ detail }: { detail: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const submitChanges = useSubmitChanges();
  const orderId = detail.aggregate.order.id;

  async function closeOrder(): Promise<void> {
    const note = await confirmWithReason({
      icon: 'checkmark-done-outline',
      title: t('transport.action.closeTitle'),
      message: t('transport.action.closeMessage'),
      reasonLabel: t('common.term.note'),
      isReasonOptional: true,
      confirmLabel: t('transport.action.close'),
    });
    if (note === null) return;
    await submitChanges([{ kind: 'closeOrder', orderId, note }]);
    showToast(t('transport.action.closed'));
  }

  if (isOpenJob(detail)) return <JobNextStep key={orderId} detail={detail} />;
  if (needsHaulier(detail)) {
    return (
      <NextStepButton
        icon="material:truck-outline"
        label={t('transport.action.findHaulier')}
        onPress={() => navigation.navigate('TransportRequest', { orderId })}
      />
    );
  }
  return (
    <NextStepButton icon="checkmark-done-outline" label={t('transport.action.close')} onPress={closeOrder} />
  );
}
