import type { MapMarker, MapRoute } from '../src/device/screen-adapters';
import type { MaterialIconName } from './appearance';

/** Map colours are the same in light and dark mode, because they lie on map imagery. */
export const MAP_COLORS = { outline: '#FFFFFF', selection: '#F97316', badge: '#1E293B' } as const;

export const MARKER_APPEARANCE: Record<MapMarker['kind'], { color: string; icon: MaterialIconName }> = {
  harvestSite: { color: '#166534', icon: 'pine-tree-variant' },
  pickup: { color: '#0B5C56', icon: 'truck' },
  destination: { color: '#1E3A8A', icon: 'factory' },
  pile: { color: '#92400E', icon: 'layers' },
  device: { color: '#2563EB', icon: 'crosshairs-gps' },
};

export const ROUTE_APPEARANCE: Record<MapRoute['kind'], { color: string; dashPattern?: number[] }> = {
  approach: { color: '#1D4ED8' },
  exit: { color: '#C2410C', dashPattern: [12, 10] },
};

export const MAP_METRICS = {
  routeWidth: 5,
  routeOutlineWidth: 9,
  routePointRadius: 6,
  /** Keeps a marker at the edge of the fitted area wholly in view. */
  focusPadding: 44,
} as const;
