import type { OrderType } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ColumnGrid, DateField } from '../../../src/components';

const LABEL_KEYS = {
  felling: { start: 'common.orderField.plannedStart', end: 'common.orderField.plannedEnd' },
  transport: { start: 'transport.request.windowStart', end: 'transport.request.windowEnd' },
} as const;

interface PlannedDateFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  startName: FieldPath<Values>;
  endName: FieldPath<Values>;
  orderType: OrderType;
  minimumStartDate?: string;
}

/** The planned start and end. Picking a start moves an unset or earlier end to that day. */
export function PlannedDateFields<Values extends FieldValues, Output>({
  control,
  startName,
  endName,
  orderType,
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
        label={t(LABEL_KEYS[orderType].start)}
        minimumDate={minimumStartDate}
        onValueChange={adjustEndDate}
      />
      <DateField
        control={control}
        name={endName}
        label={t(LABEL_KEYS[orderType].end)}
        minimumDate={startDate}
      />
    </ColumnGrid>
  );
}
