import type { LatLng } from '@stammweg/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants';
import { ContentCard, IconButton, SegmentedControl } from '../../src/components';
import { MAP_LAYERS, type MapCanvasProps, type MapMarker } from '../../src/device/screen-adapters';
import { useScreenAdapters } from '../../src/device/screen-adapters-context';
import { useDevicePosition } from '../../src/hooks/use-device-position';
import { useLocateDevice } from '../permissions/use-locate-device';
import { useMapLayer } from './map-layer-store';
import { RouteLegend } from './RouteLegend';
import type { MapFeatures } from './use-site-features';

/** With the map's own padding, this keeps a fitted marker clear of the layer switch. */
const LAYER_SWITCH_INSET = 40;

interface LayeredMapProps extends MapFeatures, Pick<MapCanvasProps, 'onMapPress'> {
  onMarkerPress?: (marker: MapMarker) => void;
}

/** The device's position, which the map centres on until the screen passes other `focusPositions`. */
interface DeviceFocus {
  position: LatLng;
  replacedFocusKey: string;
}

/** An interactive map with the layer switch, the device's position and the route legend. It fills its parent. */
export function LayeredMap({
  markers,
  routes,
  focusPositions,
  onMapPress,
  onMarkerPress,
}: LayeredMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapCanvas } = useScreenAdapters();
  const { layer, setLayer } = useMapLayer();
  const locateDevice = useLocateDevice('mapPosition');
  const [deviceFocus, setDeviceFocus] = useState<DeviceFocus | null>(null);
  const focusKey = JSON.stringify(focusPositions);
  if (deviceFocus && deviceFocus.replacedFocusKey !== focusKey) setDeviceFocus(null);

  const devicePosition = useDevicePosition().position ?? deviceFocus?.position;
  const allMarkers: MapMarker[] = devicePosition
    ? [
        { id: 'device', kind: 'device', title: t('transport.position.own'), position: devicePosition },
        ...markers,
      ]
    : markers;

  async function focusOnDevice(): Promise<void> {
    const position = await locateDevice();
    if (position) setDeviceFocus({ position, replacedFocusKey: focusKey });
  }

  function reportMarkerPress(markerId: string): void {
    const marker = allMarkers.find(({ id }) => id === markerId);
    if (marker) onMarkerPress?.(marker);
  }

  return (
    <ContentCard isFlush style={styles.fill}>
      <View style={styles.fill}>
        <MapCanvas
          isInteractive
          accessibilityLabel={t('common.tab.map')}
          layer={layer}
          markers={allMarkers}
          routes={routes.filter(({ path }) => path.length > 0)}
          focusPositions={deviceFocus ? [deviceFocus.position] : focusPositions}
          topInset={LAYER_SWITCH_INSET}
          onMapPress={onMapPress}
          onMarkerPress={onMarkerPress && reportMarkerPress}
        />
        <View style={styles.layerSwitch}>
          <SegmentedControl
            label={t('map.layerLabel')}
            options={MAP_LAYERS.map((value) => ({ value, label: t(`map.layer.${value}`) }))}
            value={layer}
            onChange={setLayer}
          />
        </View>
        <IconButton
          variant="outline"
          icon="locate-outline"
          label={t('map.showMyPosition')}
          onPress={focusOnDevice}
          style={styles.locateButton}
        />
      </View>
      {routes.length > 0 && (
        <View style={styles.legend}>
          <RouteLegend routes={routes} />
        </View>
      )}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layerSwitch: { position: 'absolute', top: SPACE.sm, left: SPACE.sm, minWidth: 240, maxWidth: '94%' },
  locateButton: { position: 'absolute', right: SPACE.sm, bottom: SPACE.sm },
  legend: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
