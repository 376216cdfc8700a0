import { listEditableFields, type OrderAggregate } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  ContentCard,
  createSubmitHandler,
  NextStepButton,
  ScreenFrame,
  showToast,
  TextField,
} from '../../../src/components';
import { useCurrentUser } from '../../../src/hooks/use-session';
import type { ParsedRequest, RequestFormValues } from './request-schema';
import { RequestPreview } from './RequestPreview';
import { ScheduleStep } from './ScheduleStep';
import { TimberFields } from './TimberFields';
import { useRequestSubmission, type RequestEditorProps } from './use-request-submission';

/** Edits a request that has been sent, on one page and as far as its status allows. */
export function AmendmentForm({
  base,
  onStored,
}: RequestEditorProps & { base: OrderAggregate }): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useFormContext<RequestFormValues, unknown, ParsedRequest>();
  const { confirmQuantity, storeRequest } = useRequestSubmission({ base, onStored });
  const editableFields = listEditableFields(base.order, useCurrentUser());
  const isTimberEditable = editableFields.includes('lines');

  const submitForm = createSubmitHandler(handleSubmit, async (request) => {
    if (!(await confirmQuantity(request))) return;
    await storeRequest(request, { isSent: false });
    showToast(t('transport.amend.saved'));
  });

  return (
    <ScreenFrame
      title={t('transport.amend.title')}
      subtitle={base.order.number ?? undefined}
      footer={<NextStepButton label={t('transport.amend.save')} onPress={submitForm} />}
      summary={<RequestPreview base={base} />}
    >
      {base.order.status === 'accepted' && (
        <Banner tone="amber" message={t('transport.amend.reconfirmation')} />
      )}
      {isTimberEditable ? (
        <ContentCard>
          <TimberFields base={base} />
        </ContentCard>
      ) : (
        <Banner message={t('transport.amend.locked')} />
      )}
      <ScheduleStep isDestinationLocked={!editableFields.includes('destinationId')} />
      <ContentCard>
        <TextField
          control={control}
          name="note"
          label={t('common.term.reason')}
          hint={t('transport.amend.reasonHint')}
          isOptional
        />
      </ContentCard>
    </ScreenFrame>
  );
}
