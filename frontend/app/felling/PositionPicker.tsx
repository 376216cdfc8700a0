import type { LatLng } from '@stammweg/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants';
import {
  AppText,
  Button,
  ChoiceChip,
  confirmAction,
  ContentCard,
  showToast,
  VStack,
} from '../../src/components';
import type { MapMarker } from '../../src/device/screen-adapters';
import { useScreenAdapters } from '../../src/device/screen-adapters-context';
import { useFormatters } from '../../src/lib';

/** A first fix under a closed canopy takes this long. */
const POSITION_TIMEOUT_MS = 15_000;

interface PositionPickerProps {
  position: LatLng | null;
  onChange: (position: LatLng) => void;
  markerKind?: MapMarker['kind'];
  /** Shown for orientation. The map starts on them if there is no `position`. */
  referenceMarkers?: MapMarker[];
}

/** A map on which a tap places a pin, with a button for the device's position. It grows to fill its parent. */
export function PositionPicker({
  position,
  onChange,
  markerKind = 'pile',
  referenceMarkers = [],
}: PositionPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatCoordinates } = useFormatters();
  const { MapCanvas, readPosition, openDeviceSettings } = useScreenAdapters();
  const [isSatellite, setIsSatellite] = useState(false);
  // Separate from `position`, so that a tap does not move the map under the finger.
  const [focusPosition, setFocusPosition] = useState(position);
  const pinMarkers = position
    ? [{ id: 'pin', position, title: t('felling.pin.marker'), kind: markerKind, isSelected: true }]
    : [];

  function placePin(tappedPosition: LatLng): void {
    Keyboard.dismiss();
    onChange(tappedPosition);
  }

  async function explainDeniedPermission(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'location-outline',
      title: t('felling.pin.deniedTitle'),
      message: t('felling.pin.deniedMessage'),
      confirmLabel: t('felling.pin.openSettings'),
    });
    if (isConfirmed) await openDeviceSettings();
  }

  async function placePinAtDevice(): Promise<void> {
    const result = await readPosition({ mayRequestPermission: true, timeoutMs: POSITION_TIMEOUT_MS });
    if (result.status === 'denied') return explainDeniedPermission();
    if (result.status === 'unavailable') return showToast(t('felling.pin.unavailable'), 'error');
    setFocusPosition(result.position);
    placePin(result.position);
  }

  return (
    <VStack gap="sm" style={styles.container}>
      <ContentCard isFlush style={styles.map}>
        <MapCanvas
          accessibilityLabel={t('felling.pin.hint')}
          layer={isSatellite ? 'satellite' : 'terrain'}
          markers={[...referenceMarkers, ...pinMarkers]}
          routes={[]}
          focusPositions={focusPosition ? [focusPosition] : referenceMarkers.map((marker) => marker.position)}
          isInteractive
          onMapPress={placePin}
        />
        <View style={styles.layerToggle}>
          <ChoiceChip
            role="checkbox"
            icon="layers-outline"
            label={t('felling.pin.satellite')}
            isSelected={isSatellite}
            onPress={() => setIsSatellite(!isSatellite)}
          />
        </View>
      </ContentCard>
      <AppText variant="caption" align="center" isTabular>
        {position ? formatCoordinates(position) : t('felling.pin.hint')}
      </AppText>
      <Button
        variant="outline"
        icon="locate-outline"
        label={t('felling.pin.useMyPosition')}
        onPress={placePinAtDevice}
      />
    </VStack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  map: { flexGrow: 1, minHeight: 300 },
  layerToggle: { position: 'absolute', top: SPACE.xs, right: SPACE.sm },
});
