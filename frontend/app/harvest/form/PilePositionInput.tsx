import type { LatLng, Location, PileInput } from '@stammweg/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../../constants';
import { AdaptiveSheet, Banner, Button, ButtonRow, PickerButton, VStack } from '../../../src/components';
import { useFormatters } from '../../../src/lib';
import { useSiteFeatures } from '../../map/use-site-features';
import { useLocateDevice } from '../../permissions/use-locate-device';
import { PositionPicker } from '../../shared/fields/PositionPicker';
import { isFarFromSite, usePilePositionText } from '../pile-position';

interface PilePositionProps {
  /** The pile's name. */
  title: string;
  position: LatLng;
  site: Location;
  otherPiles: readonly PileInput[];
  onChange: (position: LatLng) => void;
}

function PilePinSheet({
  title,
  position,
  site,
  otherPiles,
  onChange,
  onClose,
}: PilePositionProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [pinPosition, setPinPosition] = useState(position);
  const { markers } = useSiteFeatures(site, otherPiles);

  function confirmPosition(confirmedPosition: LatLng): void {
    onChange(confirmedPosition);
    onClose();
  }

  return (
    <AdaptiveSheet
      isOpen
      title={title}
      subtitle={t('felling.pin.hint')}
      contentLayout="fill"
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            label={t('harvest.position.atSite')}
            onPress={() => confirmPosition(site)}
          />
          <Button label={t('felling.pin.confirm')} onPress={() => confirmPosition(pinPosition)} />
        </ButtonRow>
      }
    >
      <ScrollView contentContainerStyle={styles.sheetContent}>
        <PositionPicker position={pinPosition} onChange={setPinPosition} referenceMarkers={markers} />
      </ScrollView>
    </AdaptiveSheet>
  );
}

/** Takes a pile's position from GPS with one press, or from the map or the site in a sheet. */
export function PilePositionInput(props: PilePositionProps): ReactElement {
  const { position, site, onChange } = props;
  const { t } = useTranslation();
  const { formatCoordinates } = useFormatters();
  const locateDevice = useLocateDevice('pin');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function applyDevicePosition(): Promise<void> {
    const devicePosition = await locateDevice();
    if (devicePosition) onChange(devicePosition);
  }

  return (
    <VStack gap="sm">
      <PickerButton
        label={t('harvest.position.label')}
        valueText={usePilePositionText(position, site)}
        hint={formatCoordinates(position)}
        icon="map-outline"
        onPress={() => setIsSheetOpen(true)}
      />
      {isFarFromSite(position, site) && <Banner tone="amber" message={t('harvest.position.farWarning')} />}
      <Button
        variant="outline"
        icon="locate-outline"
        label={t('harvest.position.useDevice')}
        onPress={applyDevicePosition}
      />
      {isSheetOpen && <PilePinSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </VStack>
  );
}

const styles = StyleSheet.create({
  sheetContent: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
