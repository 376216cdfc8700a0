import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { BackActionContext, confirmWithReason, showToast } from '../../../src/components';
import { useSubmitChanges } from '../../../src/hooks/use-submit-changes';

/** Asks for the reason, declines, and leaves the order, which the haulier can no longer see. */
export function useDeclineJob(orderId: string): () => Promise<void> {
  const { t } = useTranslation();
  const submitChanges = useSubmitChanges();
  const leaveOrder = useContext(BackActionContext);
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
    leaveOrder?.();
  };
}
