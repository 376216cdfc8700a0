import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorView, LoadingView, ScreenFrame } from '../../../src/components';
import type { TransportSuggestion } from '../../../src/db/order-list';
import { useTransportSuggestion } from '../../../src/hooks/use-orders';
import { useHasMasterData } from '../../../src/hooks/use-sync';
import { toPlainDate, useCurrentTime, useFormatters, useSchemaForm } from '../../../src/lib';
import type { StackScreenProps } from '../../navigation/types';
import { OrderGate } from '../OrderGate';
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
import type { RequestEditorProps } from './use-request-submission';

interface RequestFormProps extends RequestEditorProps {
  timber: RequestTimber;
  sourceOrderId?: string;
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
  const isAmendment = base !== null && base.order.status !== 'draft';
  const today = toPlainDate(now);
  // An overdue order can be amended without moving its window.
  const agreedEnd = isAmendment ? base.order.plannedEnd : null;
  const earliestEnd = agreedEnd !== null && agreedEnd < today ? agreedEnd : today;
  const form = useSchemaForm(createStepSchema(isAmendment ? 'schedule' : step, earliestEnd), {
    ...timber,
    quantity: timber.quantity > 0 ? formatDecimalInput(timber.quantity) : '',
    ...buildInitialTerms(base?.order, suggestion, now),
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
  const hasMasterData = useHasMasterData();
  const { data: suggestion, error, refetch } = useTransportSuggestion(props.timber.articleCode);
  if (hasMasterData && suggestion) return <RequestForm {...props} suggestion={suggestion} />;
  const pendingView = error ? <ErrorView error={error} onRetry={refetch} /> : <LoadingView />;
  return (
    <ScreenFrame title={t('common.orderType.transport')}>
      {hasMasterData ? pendingView : <Banner tone="amber" message={t('common.state.masterDataMissing')} />}
    </ScreenFrame>
  );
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
      <OrderGate orderId={orderId} title={title}>
        {({ aggregate }) => (
          <PrefilledRequestForm
            base={aggregate}
            timber={getTransportTimber(aggregate.order)}
            onStored={closeScreen}
          />
        )}
      </OrderGate>
    );
  }
  if (sourceOrderId) {
    return (
      <OrderGate orderId={sourceOrderId} title={title}>
        {(source) => (
          <PrefilledRequestForm
            base={null}
            timber={getFellingTimber(source, pileId)}
            sourceOrderId={sourceOrderId}
            onStored={closeScreen}
          />
        )}
      </OrderGate>
    );
  }
  return (
    <PrefilledRequestForm
      base={null}
      timber={NO_TIMBER}
      onStored={(newOrderId) => navigation.replace('OrderDetail', { orderId: newOrderId })}
    />
  );
}
