import { useIsFocused } from '@react-navigation/native';
import { sumAmountsByUnit, type Location } from '@stammweg/domain';
import { useState, type ReactElement } from 'react';
import { useWatch, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  Banner,
  Button,
  createSubmitHandler,
  NextStepButton,
  QueryStateView,
  ScreenFrame,
  showInvalidFormToast,
  StepperHeader,
} from '../../../src/components';
import { useStoredReportDraft } from '../../../src/hooks/use-report-drafts';
import { getErrorTextKey, joinMetaParts, useAndroidBack, useFormatters } from '../../../src/lib';
import type { OrderDetail } from '../../../src/services/order-detail';
import type { StackScreenProps } from '../../navigation/types';
import { OrderLoader } from '../../shared/order/OrderLoader';
import { CompletionStep } from './CompletionStep';
import { PilesStep } from './PilesStep';
import {
  readPileInputs,
  type ReportForm,
  type ReportFormInput,
  type ReportFormOutput,
} from './report-schema';
import { ReportDocument, ReviewStep } from './ReviewStep';
import { useReportForm } from './use-report-form';

const REPORT_STEPS = ['piles', 'completion', 'review'] as const;

function useTotalText({ control }: ReportForm): string {
  const { formatAmounts } = useFormatters();
  return useWatch({
    control,
    name: 'lines',
    compute: (piles) =>
      formatAmounts(sumAmountsByUnit(readPileInputs(piles).filter(({ quantity }) => quantity > 0))),
  });
}

interface ReportProps {
  detail: OrderDetail;
  site: Location;
}

function ReportWizard({ detail, site, storedDraft }: ReportProps & { storedDraft: unknown }): ReactElement {
  const { t } = useTranslation();
  const { form, draftStatus, rejection, restoreCurrentReport, sendReport } = useReportForm(
    detail,
    site,
    storedDraft,
  );
  const [isCorrection] = useState(detail.availableActions.includes('correctReport'));
  const [stepIndex, setStepIndex] = useState(0);
  const [expandedIndex, setExpandedIndex] = useState(
    form.getValues('lines').length > 1 && isCorrection ? null : 0,
  );
  const totalText = useTotalText(form);
  const step = REPORT_STEPS[stepIndex];

  const showPreviousStep = (): void => setStepIndex(stepIndex - 1);
  useAndroidBack(useIsFocused() && stepIndex > 0, showPreviousStep);

  async function completeStep(values: ReportFormOutput): Promise<void> {
    if (step === 'review') return sendReport(values);
    Keyboard.dismiss();
    setStepIndex(stepIndex + 1);
  }

  function showFirstInvalidStep(errors: FieldErrors<ReportFormInput>): void {
    setStepIndex(REPORT_STEPS.indexOf(errors.lines ? 'piles' : 'completion'));
    if (Array.isArray(errors.lines)) setExpandedIndex(errors.lines.findIndex(Boolean));
    showInvalidFormToast();
  }

  // Each step validates the whole form, because the later steps start with valid values.
  const submitStep = createSubmitHandler(form.handleSubmit, completeStep, showFirstInvalidStep);

  return (
    <ScreenFrame
      title={t(isCorrection ? 'harvest.form.correctionTitle' : 'harvest.title')}
      subtitle={joinMetaParts([site.name, totalText])}
      onBack={stepIndex > 0 ? showPreviousStep : undefined}
      scrollKey={step}
      toolbar={
        <StepperHeader
          stepLabels={REPORT_STEPS.map((name) => t(`harvest.form.step.${name}`))}
          currentIndex={stepIndex}
        />
      }
      footer={
        step === 'review' ? (
          <NextStepButton
            icon="paper-plane-outline"
            label={t(isCorrection ? 'harvest.form.sendCorrection' : 'harvest.form.send')}
            onPress={submitStep}
          />
        ) : (
          <NextStepButton label={t('common.button.next')} onPress={submitStep} />
        )
      }
      summary={<ReportDocument form={form} detail={detail} />}
      showsSummaryOnPhone={step === 'review'}
    >
      {rejection && step === 'piles' && (
        <Banner tone="red" title={t('harvest.form.rejected')} message={t(getErrorTextKey(rejection.code))}>
          {restoreCurrentReport && (
            <Button variant="outline" label={t('harvest.form.restore')} onPress={restoreCurrentReport} />
          )}
        </Banner>
      )}
      {draftStatus !== 'none' && step === 'piles' && (
        <Banner
          tone={draftStatus === 'restored' ? 'blue' : 'amber'}
          message={t(`harvest.form.draft.${draftStatus}`)}
        />
      )}
      {step === 'piles' && (
        <PilesStep
          form={form}
          detail={detail}
          site={site}
          expandedIndex={expandedIndex}
          onExpand={setExpandedIndex}
        />
      )}
      {step === 'completion' && <CompletionStep form={form} detail={detail} />}
      {step === 'review' && <ReviewStep form={form} detail={detail} site={site} />}
    </ScreenFrame>
  );
}

function ReportDraftLoader({ detail, site }: ReportProps): ReactElement {
  const { t } = useTranslation();
  const draftQuery = useStoredReportDraft(detail.aggregate.order.id);
  if (draftQuery.isSuccess) return <ReportWizard detail={detail} site={site} storedDraft={draftQuery.data} />;
  return (
    <ScreenFrame title={t('harvest.title')}>
      <QueryStateView query={draftQuery} />
    </ScreenFrame>
  );
}

export function HarvestReportScreen({ route }: StackScreenProps<'HarvestReport'>): ReactElement {
  const { t } = useTranslation();
  return (
    <OrderLoader orderId={route.params.orderId} title={t('harvest.title')}>
      {(detail) =>
        detail.location ? (
          <ReportDraftLoader detail={detail} site={detail.location} />
        ) : (
          <ScreenFrame title={t('harvest.title')}>
            <Banner tone="amber" message={t('common.state.masterDataMissing')} />
          </ScreenFrame>
        )
      }
    </OrderLoader>
  );
}
