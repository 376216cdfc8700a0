import { noteTextSchema } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../src/components';
import { useReadEventPosition } from '../../../src/hooks/use-device-position';
import { useSubmitChanges } from '../../../src/hooks/use-submit-changes';
import { TextEntrySheet } from './TextEntrySheet';

export function StatusUpdateSheet({
  orderId,
  onClose,
}: {
  orderId: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const readEventPosition = useReadEventPosition();
  const submitChanges = useSubmitChanges();

  async function sendStatusUpdate(note: string): Promise<void> {
    const position = await readEventPosition();
    await submitChanges([{ kind: 'sendStatusUpdate', orderId, note, position }]);
    showToast(t('orders.statusUpdate.done'));
  }

  return (
    <TextEntrySheet
      title={t('orders.action.updateStatus')}
      subtitle={t('orders.statusUpdate.subtitle')}
      label={t('orders.statusUpdate.label')}
      submitLabel={t('common.button.send')}
      textSchema={noteTextSchema.min(1)}
      onSubmit={sendStatusUpdate}
      onClose={onClose}
    />
  );
}
