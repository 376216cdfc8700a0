import { hasWindowEnded, noteTextSchema } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Banner,
  ContentCard,
  createSubmitHandler,
  NextStepButton,
  ScreenFrame,
  showInvalidFormToast,
  TextField,
  useLeaveGuard,
} from '../../../src/components';
import { useSubmitChanges } from '../../../src/hooks/use-submit-changes';
import { joinMetaParts, toPlainDate, useSchemaForm } from '../../../src/lib';
import type { OrderDetail } from '../../../src/services/order-detail';
import type { StackScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { OrderLoader } from '../../shared/order/OrderLoader';
import { OrderOverviewCard } from '../../shared/order/OrderOverviewCard';
import {
  buildTransportTarget,
  createTargetChoice,
  EXCHANGE_RECIPIENT,
  targetChoiceSchema,
} from '../../shared/order/target-choice';
import { TimelineSection } from '../../shared/order/TimelineSection';
import { HeldBackWarning } from './HeldBackWarning';
import { TargetPicker } from './TargetPicker';
import { useSentToast } from './use-sent-toast';

const reassignmentSchema = z.object({ target: targetChoiceSchema, note: noteTextSchema });

function ReassignmentForm({ detail }: { detail: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const submitChanges = useSubmitChanges();
  const showSentToast = useSentToast();
  const { order } = detail.aggregate;
  const { control, formState, handleSubmit, setError } = useSchemaForm(reassignmentSchema, {
    target: createTargetChoice(),
    note: '',
  });
  const { field, fieldState } = useController({ control, name: 'target' });
  const { allowLeaving } = useLeaveGuard(formState.isDirty);

  function rejectTarget(message: string): void {
    setError('target', { message });
    showInvalidFormToast();
  }

  const submitForm = createSubmitHandler(handleSubmit, async (values) => {
    const now = new Date();
    const target = buildTransportTarget(values.target, now);
    if (!target) return rejectTarget(t('transport.target.required'));
    if (target.type === 'exchange' && hasWindowEnded(order.plannedEnd, toPlainDate(now))) {
      return rejectTarget(t('transport.action.windowEndedMessage'));
    }
    await submitChanges([{ kind: 'dispatchTransport', orderId: order.id, target, note: values.note }]);
    showSentToast(target.type);
    allowLeaving();
    navigation.goBack();
  });

  return (
    <ScreenFrame
      title={t('transport.action.reassign')}
      subtitle={joinMetaParts([order.number, detail.location?.name])}
      footer={
        <NextStepButton
          icon="swap-horizontal-outline"
          label={t('transport.action.reassign')}
          onPress={submitForm}
        />
      }
      summary={
        <>
          <OrderOverviewCard detail={detail} />
          <TimelineSection aggregate={detail.aggregate} />
        </>
      }
    >
      {detail.haulier && (
        <Banner message={t('dispatch.move.consequence.assigneeLosesOrder', { name: detail.haulier.name })} />
      )}
      {detail.isSourceHeldBack && <HeldBackWarning />}
      <TargetPicker
        value={field.value}
        onChange={field.onChange}
        excludedRecipient={order.onExchange ? EXCHANGE_RECIPIENT : order.haulierId}
        canPost={!detail.isSourceHeldBack}
        error={fieldState.error?.message}
      />
      <ContentCard>
        <TextField
          control={control}
          name="note"
          label={t('common.term.reason')}
          hint={t('transport.action.reasonHint')}
          isOptional
          multiline
        />
      </ContentCard>
    </ScreenFrame>
  );
}

export function ReassignTransportScreen({ route }: StackScreenProps<'ReassignTransport'>): ReactElement {
  const { t } = useTranslation();
  return (
    <OrderLoader orderId={route.params.orderId} title={t('transport.action.reassign')}>
      {(detail) => <ReassignmentForm detail={detail} />}
    </OrderLoader>
  );
}
