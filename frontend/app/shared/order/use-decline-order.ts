import type { Order } from '@stammweg/domain';
import { useTranslation } from 'react-i18next';
import { confirmWithReason, showToast } from '../../../src/components';
import { useSubmitChanges } from '../../../src/hooks/use-submit-changes';

const TEXT_KEYS = {
  felling: {
    title: 'felling.decline.title',
    message: 'felling.decline.message',
    confirm: 'felling.action.decline',
    done: 'felling.decline.done',
  },
  transport: {
    title: 'transport.job.declineTitle',
    message: 'transport.job.declineMessage',
    confirm: 'transport.job.decline',
    done: 'transport.job.declined',
  },
} as const;

/** Asks for the reason and declines. When `onDeclined` runs, the user can no longer see the order. */
export function useDeclineOrder({ id: orderId, type }: Order, onDeclined: () => void): () => Promise<void> {
  const { t } = useTranslation();
  const submitChanges = useSubmitChanges();
  const textKeys = TEXT_KEYS[type];

  return async () => {
    const note = await confirmWithReason({
      icon: 'arrow-undo-outline',
      title: t(textKeys.title),
      message: t(textKeys.message),
      confirmLabel: t(textKeys.confirm),
      isDestructive: true,
    });
    if (note === null) return;
    await submitChanges([{ kind: 'declineOrder', orderId, note }]);
    showToast(t(textKeys.done));
    onDeclined();
  };
}
