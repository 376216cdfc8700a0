import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  createSubmitHandler,
  HStack,
  NextStepButton,
  ScreenFrame,
  showToast,
  StepperHeader,
  VStack,
} from '../../../src/components';
import { joinMetaParts, readQuantityText, useAndroidBack, useFormatters } from '../../../src/lib';
import { useSelectedLocation } from '../../shared/fields/use-selected-location';
import { EXCHANGE_RECIPIENT } from '../../shared/order/target-choice';
import { useSentToast } from '../target/use-sent-toast';
import { RecipientStep } from './RecipientStep';
import {
  draftRequestSchema,
  REQUEST_STEPS,
  type ParsedRequest,
  type RequestFormValues,
  type RequestStep,
} from './request-schema';
import { RequestPreview } from './RequestPreview';
import { ScheduleStep } from './ScheduleStep';
import { TimberStep, type TimberStepProps } from './TimberStep';
import { useArticleSuggestion } from './use-article-suggestion';
import { useRequestSubmission, type RequestEditorProps } from './use-request-submission';

/** Keeps the timber in view on the later steps. */
function useTimberSummary(): string {
  const { formatAmount } = useFormatters();
  const { control } = useFormContext<RequestFormValues>();
  const [locationId, newLocations, quantityText, unit] = useWatch({
    control,
    name: ['locationId', 'newLocations', 'quantity', 'unit'],
  });
  const location = useSelectedLocation(locationId, newLocations);
  const quantity = readQuantityText(quantityText);
  return joinMetaParts([location?.name, quantity > 0 && formatAmount({ quantity, unit })]);
}

interface RequestWizardProps extends RequestEditorProps, TimberStepProps {
  step: RequestStep;
  onStepChange: (step: RequestStep) => void;
}

/** Takes a new request or a draft through its three steps. */
export function RequestWizard({
  base,
  onStored,
  canSelectPile,
  sourceOrderId,
  step,
  onStepChange,
}: RequestWizardProps): ReactElement {
  const { t } = useTranslation();
  const { getValues, handleSubmit } = useFormContext<RequestFormValues, unknown, ParsedRequest>();
  const { confirmQuantity, storeRequest } = useRequestSubmission({ base, onStored });
  const timberSummary = useTimberSummary();
  const showSentToast = useSentToast();
  useArticleSuggestion(canSelectPile);
  const stepIndex = REQUEST_STEPS.indexOf(step);
  const previousStep = REQUEST_STEPS[stepIndex - 1];
  const nextStep = REQUEST_STEPS[stepIndex + 1];

  function showPreviousStep(): void {
    if (previousStep) onStepChange(previousStep);
  }
  useAndroidBack(useIsFocused() && previousStep !== undefined, showPreviousStep);

  const submitStep = createSubmitHandler(handleSubmit, async (request) => {
    if (step === 'timber' && !(await confirmQuantity(request))) return;
    if (nextStep) return onStepChange(nextStep);
    await storeRequest(request, { isSent: true });
    showSentToast(request.target.recipient === EXCHANGE_RECIPIENT ? 'exchange' : 'haulier');
  });

  async function saveDraft(): Promise<void> {
    const { data: request } = draftRequestSchema.safeParse(getValues());
    // Every step's schema rejects an invalid draft. Unlike `trigger`, a submission revalidates later edits.
    if (!request) return submitStep();
    if (step === 'timber' && !(await confirmQuantity(request))) return;
    await storeRequest(request, { isSent: false });
    showToast(t('transport.request.draftSaved'));
  }

  return (
    <ScreenFrame
      title={t('common.orderType.transport')}
      subtitle={timberSummary}
      onBack={previousStep && showPreviousStep}
      scrollKey={step}
      toolbar={
        <StepperHeader
          stepLabels={REQUEST_STEPS.map((name) => t(`transport.request.step.${name}`))}
          currentIndex={stepIndex}
        />
      }
      footer={
        <HStack align="stretch">
          <Button
            isLarge
            variant="outline"
            label={t('common.button.save')}
            accessibilityLabel={t('transport.request.saveDraft')}
            onPress={saveDraft}
          />
          <VStack isFlexible>
            <NextStepButton
              label={t(nextStep ? 'common.button.next' : 'common.button.send')}
              icon={nextStep ? undefined : 'paper-plane-outline'}
              onPress={submitStep}
            />
          </VStack>
        </HStack>
      }
      summary={<RequestPreview base={base} />}
      showsSummaryOnPhone={step === 'recipient'}
    >
      {step === 'timber' && (
        <TimberStep base={base} canSelectPile={canSelectPile} sourceOrderId={sourceOrderId} />
      )}
      {step === 'schedule' && <ScheduleStep />}
      {step === 'recipient' && <RecipientStep base={base} />}
    </ScreenFrame>
  );
}
