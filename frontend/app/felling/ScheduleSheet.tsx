import { noteTextSchema, plainDateSchema, type Order } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AdaptiveSheet, Button, showToast, TextField } from '../../src/components';
import { useSubmitChanges } from '../../src/hooks/use-submit-changes';
import { useSchemaForm } from '../../src/lib';
import { PlannedDateFields } from '../shared/fields/PlannedDateFields';

const scheduleSchema = z.object({
  plannedStart: plainDateSchema,
  plannedEnd: plainDateSchema,
  note: noteTextSchema,
});

/** Open while it is mounted. It starts with the order's dates, so that confirming them takes one tap. */
export function ScheduleSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const submitChanges = useSubmitChanges();
  const { control, formState, handleSubmit } = useSchemaForm(scheduleSchema, {
    plannedStart: order.plannedStart ?? '',
    plannedEnd: order.plannedEnd ?? '',
    note: '',
  });
  const submitForm = handleSubmit(async (values) => {
    await submitChanges([{ kind: 'scheduleWork', orderId: order.id, ...values }]);
    showToast(t('felling.schedule.done'));
    onClose();
  });
  return (
    <AdaptiveSheet
      isOpen
      title={t('felling.action.schedule')}
      subtitle={t('felling.schedule.subtitle')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('felling.schedule.confirm')} onPress={submitForm} />}
    >
      <PlannedDateFields
        control={control}
        startName="plannedStart"
        endName="plannedEnd"
        orderType="felling"
      />
      <TextField control={control} name="note" label={t('common.term.note')} isOptional multiline />
    </AdaptiveSheet>
  );
}
