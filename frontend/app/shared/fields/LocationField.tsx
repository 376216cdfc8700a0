import { LOCATION_KINDS, type LocationKind } from '@stammweg/domain';
import { useState, type ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectInput, useInputController } from '../../../src/components';
import { useLocations } from '../../../src/hooks/use-master-data';
import { joinMetaParts } from '../../../src/lib';
import { PinPickerSheet } from './PinPickerSheet';
import {
  toSelectableLocation,
  useSelectedLocation,
  type NewLocation,
  type SelectableLocation,
} from './use-selected-location';

interface LocationFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  kinds: readonly LocationKind[];
  /** The pins placed in this form. The form submits the one that it uses ahead of the order. */
  newLocations: readonly NewLocation[];
  onAddLocation: (location: NewLocation) => void;
  onSelect?: (location: SelectableLocation) => void;
}

/** Picks a stored location or places a new map pin. The field's value is the location's id. */
export function LocationField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  kinds,
  newLocations,
  onAddLocation,
  onSelect,
}: LocationFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { ref, value, onChange, error } = useInputController({ control, name });
  const [isPinPickerOpen, setIsPinPickerOpen] = useState(false);
  const { data: storedLocations = [] } = useLocations();
  const selectedLocation = useSelectedLocation(value, newLocations);

  const locations = [...newLocations.map(toSelectableLocation), ...storedLocations].filter(({ kind }) =>
    kinds.includes(kind),
  );
  // An order keeps its location when that is deactivated.
  if (selectedLocation && !locations.some(({ id }) => id === value)) locations.unshift(selectedLocation);
  // There can be thousands of options, so each kind is translated once.
  const kindLabels = new Map(LOCATION_KINDS.map((kind) => [kind, t(`common.locationKind.${kind}`)]));

  function selectLocation(location: SelectableLocation | undefined): void {
    if (!location) return;
    onChange(location.id);
    onSelect?.(location);
  }

  function addLocation(location: NewLocation): void {
    onAddLocation(location);
    selectLocation(toSelectableLocation(location));
  }

  return (
    <>
      <SelectInput
        ref={ref}
        label={label}
        error={error}
        options={locations.map((location) => ({
          value: location.id,
          label: location.name,
          description: joinMetaParts([kindLabels.get(location.kind), location.forestDistrict]),
        }))}
        value={value}
        onChange={(locationId) => selectLocation(locations.find(({ id }) => id === locationId))}
        pickerAction={{
          label: t('felling.pin.title'),
          icon: 'location-outline',
          onPress: () => setIsPinPickerOpen(true),
        }}
      />
      {isPinPickerOpen && (
        <PinPickerSheet kinds={kinds} onConfirm={addLocation} onClose={() => setIsPinPickerOpen(false)} />
      )}
    </>
  );
}
