import type { ReactElement } from 'react';
import { useController, useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ColumnGrid, DateField } from '../../../src/components';

interface PlannedDateFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  startName: FieldPath<Values>;
  endName: FieldPath<Values>;
}

/** The planned start and end. Picking a start moves an unset or earlier end to that day. */
export function PlannedDateFields<Values extends FieldValues, Output>({
  control,
  startName,
  endName,
}: PlannedDateFieldsProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const startDate = useWatch({ control, name: startName });
  const { field: endField } = useController({ control, name: endName });

  function adjustEndDate(pickedStartDate: string): void {
    const endDate: string | null = endField.value;
    if (!endDate || endDate < pickedStartDate) endField.onChange(pickedStartDate);
  }

  return (
    <ColumnGrid minColumnWidth={155} maxColumns={2}>
      <DateField
        control={control}
        name={startName}
        label={t('common.orderField.plannedStart')}
        placeholder={t('common.form.choose')}
        onValueChange={adjustEndDate}
      />
      <DateField
        control={control}
        name={endName}
        label={t('common.orderField.plannedEnd')}
        placeholder={t('common.form.choose')}
        minimumDate={startDate}
      />
    </ColumnGrid>
  );
}
