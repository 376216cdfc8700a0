import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { LocationField } from '../../shared/fields/LocationField';
import type { RequestFormValues } from './request-schema';

const LOCATION_KINDS_BY_FIELD = {
  locationId: ['pickup', 'harvestSite'],
  destinationId: ['destination'],
} as const;

interface RequestLocationFieldProps {
  name: keyof typeof LOCATION_KINDS_BY_FIELD;
  label: string;
}

export function RequestLocationField({ name, label }: RequestLocationFieldProps): ReactElement {
  const { control, setValue } = useFormContext<RequestFormValues>();
  const newLocations = useWatch({ control, name: 'newLocations' });
  return (
    <LocationField
      control={control}
      name={name}
      label={label}
      kinds={LOCATION_KINDS_BY_FIELD[name]}
      newLocations={newLocations}
      onAddLocation={(location) => setValue('newLocations', [...newLocations, location])}
    />
  );
}
