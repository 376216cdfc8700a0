import { hasWindowEnded } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  AppText,
  Banner,
  ContentCard,
  createSubmitHandler,
  Divider,
  NextStepButton,
  ScreenFrame,
  showToast,
  useLeaveGuard,
} from '../../../src/components';
import { useCommands } from '../../../src/hooks/use-commands';
import { useSubmitChanges } from '../../../src/hooks/use-submit-changes';
import { joinMetaParts, toPlainDate, useCurrentTime, useFormatters, useSchemaForm } from '../../../src/lib';
import type { OrderDetail } from '../../../src/services/order-detail';
import type { StackScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { OrderLoader } from '../../shared/order/OrderLoader';
import { OrderOverviewCard } from '../../shared/order/OrderOverviewCard';
import {
  buildTransportTarget,
  createTargetChoice,
  EXCHANGE_RECIPIENT,
} from '../../shared/order/target-choice';
import { TimelineSection } from '../../shared/order/TimelineSection';
import { HeldBackWarning } from '../target/HeldBackWarning';
import { PartRecipientField } from './PartRecipientField';
import { divideInHalf, partsFormSchema, validateParts } from './split-parts';
import { SplitPartsEditor } from './SplitPartsEditor';

function SplitForm({ detail }: { detail: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDecimalInput } = useFormatters();
  const navigation = useAppNavigation();
  const { createId } = useCommands();
  const submitChanges = useSubmitChanges();
  const now = useCurrentTime();
  const { order } = detail.aggregate;
  const schema = z
    .object({ parts: partsFormSchema })
    .superRefine(({ parts }, context) => validateParts(parts, order, context));
  const form = useSchemaForm(schema, {
    parts: divideInHalf(order).map((quantity) => ({
      quantity: formatDecimalInput(quantity),
      recipient: null,
    })),
  });
  const { allowLeaving } = useLeaveGuard(form.formState.isDirty);
  const canChooseRecipients = order.status !== 'draft' && detail.availableActions.includes('assign');

  const submitForm = createSubmitHandler(form.handleSubmit, async (values) => {
    const parts = values.parts.map(({ quantity, recipient }) => ({
      id: createId(),
      quantity,
      deliveryNumber: null,
      target: buildTransportTarget(createTargetChoice(recipient), now),
    }));
    await submitChanges([{ kind: 'splitOrder', orderId: order.id, parts }]);
    showToast(t('transport.split.done', { count: parts.length }));
    allowLeaving();
    navigation.goBack();
  });

  function renderRecipientField(index: number): ReactElement {
    return (
      <>
        <PartRecipientField
          index={index}
          defaultRecipient={order.haulierId ?? EXCHANGE_RECIPIENT}
          canPost={!detail.isSourceHeldBack && !hasWindowEnded(order.plannedEnd, toPlainDate(now))}
        />
        <Divider />
      </>
    );
  }

  return (
    <ScreenFrame
      title={t('transport.split.title')}
      subtitle={joinMetaParts([order.number, detail.location?.name, formatAmount(order)])}
      footer={
        <NextStepButton icon="git-branch-outline" label={t('common.button.save')} onPress={submitForm} />
      }
      summary={
        <>
          <OrderOverviewCard detail={detail} />
          <TimelineSection aggregate={detail.aggregate} />
        </>
      }
    >
      {order.status === 'accepted' && <Banner tone="amber" message={t('transport.split.reconfirmation')} />}
      {detail.isSourceHeldBack && <HeldBackWarning />}
      <ContentCard>
        <FormProvider {...form}>
          <SplitPartsEditor
            total={order}
            offersTruckLoads={order.type === 'transport'}
            renderPartFields={canChooseRecipients ? renderRecipientField : undefined}
          />
        </FormProvider>
      </ContentCard>
      <AppText variant="caption">{t(`transport.split.explanation.${order.type}`)}</AppText>
    </ScreenFrame>
  );
}

export function SplitOrderScreen({ route }: StackScreenProps<'SplitOrder'>): ReactElement {
  const { t } = useTranslation();
  return (
    <OrderLoader orderId={route.params.orderId} title={t('transport.split.title')}>
      {(detail) => <SplitForm detail={detail} />}
    </OrderLoader>
  );
}
