import { SIZE } from '@stammweg/frontend/constants';
import { MapPin } from '@stammweg/frontend/src/device/MapPin';
import type { MapMarker } from '@stammweg/frontend/src/device/screen-adapters';
import { divIcon, Marker, type Map as LeafletMap } from 'leaflet';
import { useEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';

interface LeafletMarkerProps {
  map: LeafletMap;
  marker: MapMarker;
  onPress?: (markerId: string) => void;
}

const SELECTED_Z_INDEX_OFFSET = 1_000;

export function LeafletMarker({ map, marker, onPress }: LeafletMarkerProps): ReactElement {
  const { id, title, position, isSelected = false } = marker;
  const [container] = useState(() => document.createElement('div'));
  const isPressable = Boolean(onPress);

  useEffect(() => {
    const leafletMarker = new Marker([position.lat, position.lng], {
      icon: divIcon({ html: container, className: '', iconSize: [SIZE.touchTarget, SIZE.touchTarget] }),
      interactive: isPressable,
      keyboard: false,
      zIndexOffset: isSelected ? SELECTED_Z_INDEX_OFFSET : 0,
    }).addTo(map);
    // Leaflet passes a click on to the map unless the marker has a listener.
    leafletMarker.on('click', () => undefined);
    return () => void leafletMarker.remove();
  }, [map, container, position.lat, position.lng, isPressable, isSelected]);

  const pin = <MapPin marker={marker} />;
  const attributes = { className: 'map-marker', title, 'aria-label': title, 'data-testid': 'map-marker' };
  return createPortal(
    onPress ? (
      <button {...attributes} type="button" aria-pressed={isSelected} onClick={() => onPress(id)}>
        {pin}
      </button>
    ) : (
      <div {...attributes} role="img">
        {pin}
      </div>
    ),
    container,
  );
}
