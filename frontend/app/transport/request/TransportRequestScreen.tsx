import type { Order } from '@stammweg/domain';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { QueryStateView, ScreenFrame } from '../../../src/components';
import type { TransportSuggestion } from '../../../src/db/transport-suggestion';
import { useTransportSuggestion } from '../../../src/hooks/use-orders';
import { toPlainDate, useCurrentTime, useFormatters, useSchemaForm } from '../../../src/lib';
import type { StackScreenProps } from '../../navigation/types';
import { MasterDataGuard } from '../../shared/order/MasterDataGuard';
import { OrderLoader } from '../../shared/order/OrderLoader';
import { useDraftTargets } from '../../shared/order/use-draft-targets';
import { AmendmentForm } from './AmendmentForm';
import { createStepSchema, type RequestStep } from './request-schema';
import {
  buildInitialTerms,
  getFellingTimber,
  getTransportTimber,
  NO_TIMBER,
  type RequestTimber,
} from './request-values';
import { RequestWizard } from './RequestWizard';
import type { TimberStepProps } from './TimberStep';
import type { RequestEditorProps } from './use-request-submission';

interface RequestFormProps extends RequestEditorProps, TimberStepProps {
  timber: RequestTimber;
}

function RequestForm({
  timber,
  suggestion,
  ...editorProps
}: RequestFormProps & { suggestion: TransportSuggestion }): ReactElement {
  const { formatDecimalInput } = useFormatters();
  const now = useCurrentTime();
  const [step, setStep] = useState<RequestStep>('timber');
  const { base, onStored } = editorProps;
  const { findDraftTarget } = useDraftTargets();
  const draftTarget = base ? findDraftTarget(base.order.id) : undefined;
  const isAmendment = base !== null && base.order.status !== 'draft';
  const today = toPlainDate(now);
  // An overdue order can be amended without moving its window.
  const agreedEnd = isAmendment ? base.order.plannedEnd : null;
  const earliestEnd = agreedEnd !== null && agreedEnd < today ? agreedEnd : today;
  const form = useSchemaForm(createStepSchema(isAmendment ? 'schedule' : step, earliestEnd), {
    ...timber,
    quantity: timber.quantity > 0 ? formatDecimalInput(timber.quantity) : '',
    ...buildInitialTerms(base?.order, suggestion, draftTarget, now),
  });
  return (
    <FormProvider {...form}>
      {isAmendment ? (
        <AmendmentForm base={base} onStored={onStored} />
      ) : (
        <RequestWizard {...editorProps} step={step} onStepChange={setStep} />
      )}
    </FormProvider>
  );
}

function PrefilledRequestForm(props: RequestFormProps): ReactElement {
  const { t } = useTranslation();
  // A later sync must not change what the form compares the user's edits with.
  const [{ base, timber }] = useState(props);
  const suggestionQuery = useTransportSuggestion(timber.articleCode);
  const suggestion = suggestionQuery.data;
  const title = t('common.orderType.transport');
  if (!suggestion)
    return (
      <ScreenFrame title={title}>
        <QueryStateView query={suggestionQuery} />
      </ScreenFrame>
    );
  return (
    <MasterDataGuard title={title}>
      <RequestForm {...props} base={base} timber={timber} suggestion={suggestion} />
    </MasterDataGuard>
  );
}

function hasSource({ sourceOrderId, importReference }: Order): boolean {
  return sourceOrderId !== null || importReference !== null;
}

export function TransportRequestScreen({
  navigation,
  route,
}: StackScreenProps<'TransportRequest'>): ReactElement {
  const { t } = useTranslation();
  const { orderId, sourceOrderId, pileId } = route.params ?? {};
  const title = t('common.orderType.transport');

  function closeScreen(): void {
    navigation.goBack();
  }

  if (orderId) {
    return (
      <OrderLoader orderId={orderId} title={title}>
        {({ aggregate, isDeletable }) => (
          <PrefilledRequestForm
            base={aggregate}
            canSelectPile={isDeletable && !hasSource(aggregate.order)}
            timber={getTransportTimber(aggregate.order)}
            onStored={closeScreen}
          />
        )}
      </OrderLoader>
    );
  }
  if (sourceOrderId) {
    return (
      <OrderLoader orderId={sourceOrderId} title={title}>
        {(source) => (
          <PrefilledRequestForm
            base={null}
            canSelectPile
            timber={getFellingTimber(source, pileId)}
            sourceOrderId={sourceOrderId}
            onStored={closeScreen}
          />
        )}
      </OrderLoader>
    );
  }
  return (
    <PrefilledRequestForm
      base={null}
      canSelectPile
      timber={NO_TIMBER}
      onStored={(newOrderId) => navigation.replace('OrderDetail', { orderId: newOrderId })}
    />
  );
}
