import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { SelectField } from '../../../src/components';
import { useLocations } from '../../../src/hooks/use-master-data';
import type { RequestFormValues } from './request-schema';

export function RequestLocationField({
  name,
  label,
}: {
  name: 'locationId' | 'destinationId';
  label: string;
}): ReactElement {
  const { control } = useFormContext<RequestFormValues>();
  const { data = [] } = useLocations();
  return (
    <SelectField
      control={control}
      name={name}
      label={label}
      options={data
        .filter(({ kind }) => (kind === 'destination') === (name === 'destinationId'))
        .map(({ id, name }) => ({ value: id, label: name }))}
    />
  );
}
