import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CORNER, SIZE, STATUS_APPEARANCE, type IconName } from '../../../constants';
import {
  confirmWithReason,
  HStack,
  IconButton,
  NextStepButton,
  showToast,
  VStack,
} from '../../../src/components';
import { useReadEventPosition } from '../../../src/hooks/use-device-position';
import { useCurrentUser } from '../../../src/hooks/use-session';
import { useSubmitChanges } from '../../../src/hooks/use-submit-changes';
import type { OrderDetail } from '../../../src/services/order-detail';
import { useDeclineOrder } from '../../shared/order/use-decline-order';
import { getJobStep, type JobStep } from './job-step';
import { LoadSheet } from './LoadSheet';

const STEP_ICONS: Record<JobStep['name'], IconName> = {
  accept: STATUS_APPEARANCE.accepted.icon,
  recordLoad: STATUS_APPEARANCE.loading.icon,
  depart: STATUS_APPEARANCE.inTransit.icon,
  arrive: STATUS_APPEARANCE.delivered.icon,
};

export interface NextStepProps {
  detail: OrderDetail;
  onDeclined: () => void;
}

/** The footer button that performs the driver's current `JobStep`. */
export function JobNextStep({ detail, onDeclined }: NextStepProps): ReactElement {
  const { t } = useTranslation();
  const submitChanges = useSubmitChanges();
  const readEventPosition = useReadEventPosition();
  const { id: orderId, destinationId } = detail.aggregate.order;
  const declineJob = useDeclineOrder(detail.aggregate.order, onDeclined);
  const step = getJobStep(detail, useCurrentUser().id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isAcceptStep = step.name === 'accept';
  const label = t(`transport.job.step.${step.name}`);

  async function performStep(note?: string): Promise<void> {
    if (step.name === 'recordLoad') return setIsSheetOpen(true);
    if ('load' in step) {
      const loadStatus = step.name === 'depart' ? 'inTransit' : 'delivered';
      const position = await readEventPosition();
      await submitChanges([
        { kind: 'advanceLoad', orderId, loadId: step.load.id, loadStatus, destinationId, note, position },
      ]);
    } else {
      await submitChanges([{ kind: 'acceptAssignment', orderId }]);
    }
    showToast(t(`transport.job.done.${step.name}`));
  }

  async function performStepWithNote(): Promise<void> {
    const note = await confirmWithReason({
      icon: STEP_ICONS[step.name],
      title: label,
      reasonLabel: t('common.term.note'),
      isReasonOptional: true,
      confirmLabel: t('common.button.send'),
    });
    if (note !== null) await performStep(note);
  }

  return (
    <HStack align="stretch" isWrapping={isAcceptStep}>
      {isAcceptStep && (
        <NextStepButton variant="dangerOutline" label={t('transport.job.decline')} onPress={declineJob} />
      )}
      <VStack isFlexible={!isAcceptStep} style={isAcceptStep && styles.acceptButton}>
        <NextStepButton
          // A new button starts with a cooldown, so a late second tap cannot take the following step.
          key={step.name}
          icon={STEP_ICONS[step.name]}
          label={label}
          onPress={performStep}
        />
      </VStack>
      {'load' in step && (
        <IconButton
          variant="outline"
          icon="chatbox-ellipses-outline"
          label={t('transport.job.withNote')}
          onPress={performStepWithNote}
          style={styles.noteButton}
        />
      )}
      {isSheetOpen && <LoadSheet aggregate={detail.aggregate} onClose={() => setIsSheetOpen(false)} />}
    </HStack>
  );
}

const styles = StyleSheet.create({
  // Keeps its content width, so that with large text it wraps below the decline button.
  acceptButton: { flexGrow: 1 },
  noteButton: { width: SIZE.nextStepButton, height: SIZE.nextStepButton, borderRadius: CORNER.lg },
});
