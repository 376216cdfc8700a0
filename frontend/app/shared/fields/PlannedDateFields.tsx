import type { ReactElement } from 'react';
import { useController, useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ColumnGrid, DateField } from '../../../src/components';

interface PlannedDateFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  startName: FieldPath<Values>;
  endName: FieldPath<Values>;
  startLabel?: string;
  endLabel?: string;
  minimumStartDate?: string;
}

/** The planned start and end. Picking a start moves an unset or earlier end to that day. */
export function PlannedDateFields<Values extends FieldValues, Output>({
  control,
  startName,
  endName,
  startLabel,
  endLabel,
  minimumStartDate,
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
        label={startLabel ?? t('common.orderField.plannedStart')}
        minimumDate={minimumStartDate}
        onValueChange={adjustEndDate}
      />
      <DateField
        control={control}
        name={endName}
        label={endLabel ?? t('common.orderField.plannedEnd')}
        minimumDate={startDate}
      />
    </ColumnGrid>
  );
}
