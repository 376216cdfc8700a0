import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ColumnGrid, ContentCard, DateField, TextField } from '../../../src/components';
import { toPlainDate, useCurrentTime } from '../../../src/lib';
import { EudrReferenceField } from '../../shared/fields/EudrReferenceField';
import type { PickupWindow } from './pickup-windows';
import type { RequestFormValues } from './request-schema';
import { RequestLocationField } from './RequestLocationField';
import { WindowPresetChips } from './WindowPresetChips';

const USER_EDIT = { shouldDirty: true, shouldValidate: true };

function WindowFields(): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { control, setValue } = useFormContext<RequestFormValues>();
  const [plannedStart, plannedEnd] = useWatch({ control, name: ['plannedStart', 'plannedEnd'] });

  function selectWindow(pickupWindow: PickupWindow): void {
    setValue('plannedStart', pickupWindow.plannedStart, USER_EDIT);
    setValue('plannedEnd', pickupWindow.plannedEnd, USER_EDIT);
  }

  function keepEndAfterStart(newStart: string): void {
    if (plannedEnd === null || plannedEnd < newStart) setValue('plannedEnd', newStart, USER_EDIT);
  }

  return (
    <>
      <WindowPresetChips plannedStart={plannedStart} plannedEnd={plannedEnd} onSelect={selectWindow} />
      <ColumnGrid minColumnWidth={155} maxColumns={2}>
        <DateField
          control={control}
          name="plannedStart"
          label={t('transport.request.windowStart')}
          minimumDate={toPlainDate(now)}
          onValueChange={keepEndAfterStart}
        />
        <DateField
          control={control}
          name="plannedEnd"
          label={t('transport.request.windowEnd')}
          minimumDate={plannedStart}
        />
      </ColumnGrid>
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
        {source === null && <EudrReferenceField control={control} name="eudrReference" />}
      </ContentCard>
    </>
  );
}
