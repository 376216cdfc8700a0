import 'leaflet/dist/leaflet.css';
import './map.css';
import { MAP_METRICS } from '@stammweg/frontend/constants/map-appearance';
import { useFocusBounds, type MapBounds } from '@stammweg/frontend/src/device/map-bounds';
import type { MapCanvasProps } from '@stammweg/frontend/src/device/screen-adapters';
import { latLngBounds, layerGroup, Map as LeafletMap, type LeafletMouseEvent } from 'leaflet';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { BackgroundLayer } from './background-layer';
import { LeafletMarker } from './LeafletMarker';
import { drawRoute } from './route-layer';

function createMap(container: HTMLElement): LeafletMap {
  return new LeafletMap(container, {
    // Leaflet adds layers only to a map that has a view. `fitBoundsWhenVisible` replaces this one.
    center: [0, 0],
    zoom: 3,
    attributionControl: false,
    zoomControl: false,
    keyboard: false,
    // Two quick presses add two route points.
    doubleClickZoom: false,
    // Leaflet throws if the map is removed during an animation.
    zoomAnimation: false,
    fadeAnimation: false,
    trackResize: false,
    // A phone's map fits an area exactly, not to the next whole zoom level.
    zoomSnap: 0.25,
    minZoom: 3,
    maxZoom: 19,
  });
}

/** Fits `bounds` once the container is visible, and again when its width changes. Returns a function that stops this. */
function fitBoundsWhenVisible(map: LeafletMap, bounds: MapBounds, topInset: number): () => void {
  const container = map.getContainer();
  let fittedWidth = 0;
  const updateView = (): void => {
    if (container.clientWidth === 0 || container.clientHeight === 0) return;
    map.invalidateSize({ animate: false });
    if (container.clientWidth === fittedWidth) return;
    fittedWidth = container.clientWidth;
    const { focusPadding } = MAP_METRICS;
    map.fitBounds(latLngBounds(bounds), {
      paddingTopLeft: [focusPadding, focusPadding + topInset],
      paddingBottomRight: [focusPadding, focusPadding],
      animate: false,
    });
  };
  updateView();
  const observer = new ResizeObserver(updateView);
  observer.observe(container);
  return () => observer.disconnect();
}

/** Stands in for Google Maps. */
export function LeafletMapCanvas(props: MapCanvasProps): ReactElement {
  const { accessibilityLabel, layer, markers, routes, isInteractive, onMapPress, onMarkerPress } = props;
  const { topInset = 0 } = props;
  const bounds = useFocusBounds(props.focusPositions);
  const [map, setMap] = useState<LeafletMap | null>(null);

  const attachMap = useCallback((container: HTMLDivElement) => {
    const createdMap = createMap(container);
    setMap(createdMap);
    return () => void createdMap.remove();
  }, []);

  useEffect(() => (map ? fitBoundsWhenVisible(map, bounds, topInset) : undefined), [map, bounds, topInset]);

  useEffect(() => {
    if (!map) return;
    const background = new BackgroundLayer(layer).addTo(map);
    return () => void background.remove();
  }, [map, layer]);

  useEffect(() => {
    if (!map) return;
    const group = layerGroup().addTo(map);
    for (const route of routes) drawRoute(group, route);
    return () => void group.remove();
  }, [map, routes]);

  useEffect(() => {
    const reportPress = ({ latlng }: LeafletMouseEvent): void => {
      const { lat, lng } = latlng.wrap();
      onMapPress?.({ lat, lng });
    };
    map?.on('click', reportPress);
    return () => void map?.off('click', reportPress);
  }, [map, onMapPress]);

  return (
    <div
      className="map-canvas"
      role="group"
      aria-label={accessibilityLabel}
      data-testid="map-canvas"
      data-layer={layer}
      data-interactive={isInteractive}
    >
      <div ref={attachMap} />
      {map &&
        markers.map((marker) => (
          <LeafletMarker
            key={marker.id}
            map={map}
            marker={marker}
            onPress={isInteractive ? onMarkerPress : undefined}
          />
        ))}
    </div>
  );
}
