import type { LatLng } from '@stammweg/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants';
import { AppText, Button, ChoiceChip, ContentCard, VStack } from '../../../src/components';
import type { MapMarker } from '../../../src/device/screen-adapters';
import { useScreenAdapters } from '../../../src/device/screen-adapters-context';
import { useFormatters, useIsPhoneLandscape } from '../../../src/lib';
import { useLocateDevice } from '../../permissions/use-locate-device';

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
  const { MapCanvas } = useScreenAdapters();
  const isPhoneLandscape = useIsPhoneLandscape();
  const locateDevice = useLocateDevice('pin');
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

  async function placePinAtDevice(): Promise<void> {
    const devicePosition = await locateDevice();
    if (!devicePosition) return;
    setFocusPosition(devicePosition);
    placePin(devicePosition);
  }

  return (
    <VStack gap="sm" style={styles.container}>
      <ContentCard isFlush style={[styles.map, isPhoneLandscape && styles.shortMap]}>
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
            label={t('map.layer.satellite')}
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
  // A drag on the map pans it, so its scroll view must show something else to drag.
  shortMap: { minHeight: 140 },
  layerToggle: { position: 'absolute', top: SPACE.xs, right: SPACE.sm },
});
