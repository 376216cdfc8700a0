import { useTranslation } from 'react-i18next';
import { confirmWithReason, showToast } from '../../../src/components';
import { useSubmitChanges } from '../../../src/hooks/use-submit-changes';

/** Asks for the reason and declines. When `onDeclined` runs, the haulier can no longer see the order. */
export function useDeclineJob(orderId: string, onDeclined: () => void): () => Promise<void> {
  const { t } = useTranslation();
  const submitChanges = useSubmitChanges();

  return async () => {
    const note = await confirmWithReason({
      title: t('transport.job.declineTitle'),
      message: t('transport.job.declineMessage'),
      confirmLabel: t('transport.job.decline'),
      isDestructive: true,
    });
    if (note === null) return;
    await submitChanges([{ kind: 'declineOrder', orderId, note }]);
    showToast(t('transport.job.declined'));
    onDeclined();
  };
}
