import { latLngSchema, locationSchema, type LocationKind } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../../constants';
import { AdaptiveSheet, Button, InputError, SegmentedControl, TextField } from '../../../src/components';
import { useCommands } from '../../../src/hooks/use-commands';
import { useLocations } from '../../../src/hooks/use-master-data';
import type { TextKey } from '../../../src/i18n';
import { useSchemaForm } from '../../../src/lib';
import { buildLocationMarker } from '../map-list/site-markers';
import { PositionPicker } from './PositionPicker';
import type { NewLocation } from './use-selected-location';

const MAX_REFERENCE_MARKER_COUNT = 40;

const pinSchema = locationSchema.pick({ name: true, kind: true }).extend({
  position: latLngSchema
    .nullable()
    .refine((position) => position !== null, 'felling.pin.positionRequired' satisfies TextKey)
    .pipe(latLngSchema),
});

interface PinPickerSheetProps {
  /** The first is preselected. */
  kinds: readonly LocationKind[];
  onConfirm: (location: NewLocation) => void;
  onClose: () => void;
}

/** Asks for the name, kind and position of a new location. It is open while it is mounted. */
export function PinPickerSheet({ kinds, onConfirm, onClose }: PinPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { createId } = useCommands();
  const { data: locations = [] } = useLocations();
  const { control, formState, handleSubmit } = useSchemaForm(pinSchema, {
    name: '',
    kind: kinds[0],
    position: null,
  });
  const { field: kindField } = useController({ control, name: 'kind' });
  const { field: positionField, fieldState: positionState } = useController({ control, name: 'position' });
  const referenceMarkers = locations
    .filter(({ kind }) => kinds.includes(kind))
    .slice(0, MAX_REFERENCE_MARKER_COUNT)
    .map(buildLocationMarker);

  const submitForm = handleSubmit(({ name, kind, position }) => {
    const fields = { name, kind, ...position, forestDistrict: '', defaultForesterId: null };
    onConfirm({ kind: 'createLocation', locationId: createId(), fields });
    onClose();
  });

  return (
    <AdaptiveSheet
      isOpen
      title={t('felling.pin.title')}
      contentLayout="fill"
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <InputError message={positionState.error?.message} />
          <Button label={t('felling.pin.confirm')} onPress={submitForm} />
        </>
      }
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <TextField control={control} name="name" label={t('felling.pin.name')} autoCapitalize="words" />
        {kinds.length > 1 && (
          <SegmentedControl
            label={t('felling.pin.kind')}
            options={kinds.map((kind) => ({ value: kind, label: t(`common.locationKind.${kind}`) }))}
            value={kindField.value}
            onChange={kindField.onChange}
          />
        )}
        <PositionPicker
          position={positionField.value}
          onChange={positionField.onChange}
          markerKind={kindField.value}
          referenceMarkers={referenceMarkers}
        />
      </ScrollView>
    </AdaptiveSheet>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
