import type { PlannedWindow } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ContentCard, TextField } from '../../../src/components';
import { useToday } from '../../../src/lib';
import { EudrReferenceField } from '../../shared/fields/EudrReferenceField';
import { PlannedDateFields } from '../../shared/fields/PlannedDateFields';
import { ForesterNote } from './ForesterNote';
import type { RequestFormValues } from './request-schema';
import { RequestLocationField } from './RequestLocationField';
import { WindowPresetChips } from './WindowPresetChips';

const USER_EDIT = { shouldDirty: true, shouldValidate: true };

function WindowFields(): ReactElement {
  const today = useToday();
  const { control, setValue } = useFormContext<RequestFormValues>();
  const [plannedStart, plannedEnd] = useWatch({ control, name: ['plannedStart', 'plannedEnd'] });

  function selectWindow(pickupWindow: PlannedWindow): void {
    setValue('plannedStart', pickupWindow.plannedStart, USER_EDIT);
    setValue('plannedEnd', pickupWindow.plannedEnd, USER_EDIT);
  }

  return (
    <>
      <WindowPresetChips plannedStart={plannedStart} plannedEnd={plannedEnd} onSelect={selectWindow} />
      <PlannedDateFields
        control={control}
        startName="plannedStart"
        endName="plannedEnd"
        orderType="transport"
        minimumStartDate={today}
      />
    </>
  );
}

export function ScheduleStep({ isDestinationLocked }: { isDestinationLocked?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<RequestFormValues>();
  const source = useWatch({ control, name: 'source' });
  return (
    <>
      <ContentCard>
        {!isDestinationLocked && (
          <RequestLocationField name="destinationId" label={t('common.orderField.destinationId')} />
        )}
        <WindowFields />
      </ContentCard>
      <ContentCard>
        <TextField
          control={control}
          name="serviceDescription"
          label={t('common.orderField.serviceDescription')}
          hint={t('transport.request.descriptionHint')}
          isOptional
          multiline
        />
        <ForesterNote />
        {source === null && <EudrReferenceField control={control} name="eudrReference" />}
      </ContentCard>
    </>
  );
}
