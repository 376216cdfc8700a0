import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { type MapPressEvent, type Region } from 'react-native-maps';
import { MAP_METRICS } from '../../../constants/map-appearance';
import { useFocusBounds, type MapBounds } from '../map-bounds';
import type { MapCanvasProps } from '../screen-adapters';
import { MAP_PROVIDER, MAP_TYPES, toCoordinate } from './map-provider';
import { NativeMapFeatures } from './NativeMapFeatures';

const { focusPadding } = MAP_METRICS;
const EDGE_PADDING = { top: focusPadding, right: focusPadding, bottom: focusPadding, left: focusPadding };

function toRegion([southWest, northEast]: MapBounds): Region {
  return {
    latitude: (southWest.lat + northEast.lat) / 2,
    longitude: (southWest.lng + northEast.lng) / 2,
    latitudeDelta: northEast.lat - southWest.lat,
    longitudeDelta: northEast.lng - southWest.lng,
  };
}

function AttachedMap(props: MapCanvasProps): ReactElement {
  const { accessibilityLabel, layer, markers, routes, isInteractive, onMapPress, onMarkerPress } = props;
  const { topInset = 0 } = props;
  const bounds = useFocusBounds(props.focusPositions);
  const mapRef = useRef<MapView>(null);
  // `onMapReady` fires without a network, whereas `onMapLoaded` waits for tiles.
  const [isMapReady, setIsMapReady] = useState(false);
  const [fittableWidth, setFittableWidth] = useState(0);

  useEffect(() => {
    // Android throws if it is asked to fit a map that has no size.
    if (!isMapReady || fittableWidth === 0) return;
    mapRef.current?.fitToCoordinates(bounds.map(toCoordinate), {
      edgePadding: { ...EDGE_PADDING, top: focusPadding + topInset },
      animated: false,
    });
  }, [isMapReady, fittableWidth, bounds, topInset]);

  function reportMapPress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    if (action !== 'marker-press') onMapPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <View
      style={[StyleSheet.absoluteFill, { pointerEvents: isInteractive ? 'auto' : 'none' }]}
      accessible={!isInteractive}
      accessibilityLabel={accessibilityLabel}
      onLayout={({ nativeEvent: { layout } }) => setFittableWidth(layout.height > 0 ? layout.width : 0)}
    >
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        provider={MAP_PROVIDER}
        mapType={MAP_TYPES[layer]}
        initialRegion={toRegion(bounds)}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        poiClickEnabled={false}
        onMapReady={() => setIsMapReady(true)}
        onPress={reportMapPress}
      >
        <NativeMapFeatures markers={markers} routes={routes} onMarkerPress={onMarkerPress} />
      </MapView>
    </View>
  );
}

/** Android detaches a covered screen, and a detached map misses the removal of its markers and routes. */
export function NativeMapCanvas(props: MapCanvasProps): ReactElement | null {
  const isDetached = !useIsFocused() && Platform.OS === 'android';
  return isDetached ? null : <AttachedMap {...props} />;
}
