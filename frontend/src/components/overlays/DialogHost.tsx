import { noteTextSchema } from '@stammweg/domain';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { useSchemaForm } from '../../lib';
import { Button } from '../base/Button';
import { TextField } from '../form/TextFields';
import { ButtonRow } from '../layout/Stacks';
import { dismissAllDialogs, useDialogQueue, type DialogRequest } from './dialog-store';
import { MessageDialog } from './MessageDialog';

const optionalReasonSchema = z.object({ reason: noteTextSchema });
const requiredReasonSchema = z.object({ reason: noteTextSchema.min(1, 'common.error.noteRequired') });

function RequestDialog({ request }: { request: DialogRequest }): ReactElement {
  const { t } = useTranslation();
  const isReasonRequired = request.kind === 'reason' && !request.isReasonOptional;
  const form = useSchemaForm(isReasonRequired ? requiredReasonSchema : optionalReasonSchema, { reason: '' });

  function dismissDialog(): void {
    request.close(null);
  }

  return (
    <MessageDialog
      title={request.title}
      message={request.message}
      icon={request.icon}
      tone={request.isDestructive ? 'red' : 'teal'}
      // A tap outside the dialog must not discard a typed reason.
      onClose={form.formState.isDirty ? Keyboard.dismiss : dismissDialog}
      footer={
        <ButtonRow>
          {request.kind !== 'alert' && (
            <Button
              variant="outline"
              label={request.cancelLabel ?? t('common.button.back')}
              onPress={dismissDialog}
            />
          )}
          <Button
            variant={request.isDestructive ? 'danger' : 'filled'}
            label={request.confirmLabel}
            hasInitialCooldown
            onPress={form.handleSubmit(({ reason }) => request.close(reason))}
          />
        </ButtonRow>
      }
    >
      {request.kind === 'reason' && (
        <TextField
          control={form.control}
          name="reason"
          label={request.reasonLabel ?? t('common.term.reason')}
          isOptional={request.isReasonOptional}
          multiline
        />
      )}
    </MessageDialog>
  );
}

export function DialogHost(): ReactElement | null {
  const request = useDialogQueue(({ requests }) => requests[0]);
  useEffect(() => dismissAllDialogs, []);
  return request ? <RequestDialog key={request.id} request={request} /> : null;
}
