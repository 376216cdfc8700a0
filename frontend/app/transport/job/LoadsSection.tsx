import { calculateHauledQuantity, type Load } from '@stammweg/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants';
import {
  AppText,
  Button,
  confirmAction,
  ProgressBar,
  RowGroup,
  Section,
  showToast,
  VStack,
} from '../../../src/components';
import { useCurrentUser } from '../../../src/hooks/use-session';
import { useSubmitChanges } from '../../../src/hooks/use-submit-changes';
import { useFormatters } from '../../../src/lib';
import type { OrderDetail } from '../../../src/services/order-detail';
import { isOpenJob } from './job-step';
import { LoadRow } from './LoadRow';
import { LoadSheet } from './LoadSheet';

const INITIAL_ROW_COUNT = 4;
const ROW_COUNT_INCREMENT = 20;

interface MarkLastLoadButtonProps {
  load: Load;
  /** The hauled and the ordered quantity, for the confirmation. */
  progressText: string;
}

/** Lets a driver end a job whose pile turned out smaller than ordered. */
function MarkLastLoadButton({ load, progressText }: MarkLastLoadButtonProps): ReactElement {
  const { t } = useTranslation();
  const submitChanges = useSubmitChanges();

  async function markLoadAsLast(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'flag-outline',
      title: t('transport.load.markLastTitle'),
      message: t('transport.load.markLastMessage', { progress: progressText }),
      confirmLabel: t('transport.load.markLastConfirm'),
    });
    if (!isConfirmed) return;
    const { orderId, id: loadId, quantity, plate } = load;
    await submitChanges([{ kind: 'correctLoad', orderId, loadId, quantity, plate, isLast: true }]);
    showToast(t('transport.load.markLastDone'));
  }

  return (
    <Button
      variant="outline"
      icon="flag-outline"
      label={t('transport.load.markLast')}
      onPress={markLoadAsLast}
    />
  );
}

/** For a colleague's load, which would otherwise keep the job open if their device is out of use. */
function MarkArrivedButton({
  load,
  destinationId,
}: {
  load: Load;
  destinationId: string | null;
}): ReactElement {
  const { t } = useTranslation();
  const submitChanges = useSubmitChanges();
  const label = t('transport.load.markArrived');

  async function markLoadAsArrived(): Promise<void> {
    const title = t('transport.load.markArrivedTitle', { name: load.userName });
    if (!(await confirmAction({ icon: 'flag-outline', title, confirmLabel: label }))) return;
    await submitChanges([
      { kind: 'advanceLoad', orderId: load.orderId, loadId: load.id, loadStatus: 'delivered', destinationId },
    ]);
  }

  return <Button variant="ghost" icon="flag-outline" label={label} onPress={markLoadAsArrived} />;
}

/** The loads of a transport, newest first, under their total. */
export function LoadsSection({ detail }: { detail: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatNumber } = useFormatters();
  const user = useCurrentUser();
  const [correctedLoad, setCorrectedLoad] = useState<Load | null>(null);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const { aggregate } = detail;
  const { order, loads } = aggregate;
  const hauled = calculateHauledQuantity(aggregate);
  const progressText = t('transport.load.progress', {
    hauled: formatNumber(hauled),
    total: formatAmount(order),
  });
  const canCorrect = detail.availableActions.includes('recordLoad');
  const newestLoad = loads.at(-1);
  const canFinish = isOpenJob(detail) && loads.every(({ status }) => status === 'delivered');

  return (
    <Section title={t('transport.load.section')}>
      <RowGroup>
        <VStack style={styles.summary}>
          <AppText variant="heading" color="primary" isTabular>
            {progressText}
          </AppText>
          <ProgressBar label={progressText} fraction={hauled / order.quantity} />
          {canFinish && newestLoad && <MarkLastLoadButton load={newestLoad} progressText={progressText} />}
        </VStack>
        {loads
          .slice(-rowCount)
          .reverse()
          .map((load, index) => (
            <LoadRow key={load.id} load={load} loadNumber={loads.length - index}>
              {canCorrect && (
                <Button
                  variant="ghost"
                  icon="create-outline"
                  label={t('transport.load.correct')}
                  accessibilityLabel={`${t('transport.load.correct')} ${load.noteNumber}`}
                  onPress={() => setCorrectedLoad(load)}
                />
              )}
              {canCorrect && load.userId !== user.id && load.status !== 'delivered' && (
                <MarkArrivedButton load={load} destinationId={order.destinationId} />
              )}
            </LoadRow>
          ))}
        {loads.length > rowCount && (
          <Button
            variant="ghost"
            label={t('transport.load.showEarlier')}
            onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
          />
        )}
      </RowGroup>
      {correctedLoad && (
        <LoadSheet aggregate={aggregate} load={correctedLoad} onClose={() => setCorrectedLoad(null)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ summary: { padding: SPACE.lg } });
