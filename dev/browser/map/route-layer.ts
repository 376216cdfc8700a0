import { MAP_COLORS, MAP_METRICS, ROUTE_APPEARANCE } from '@stammweg/frontend/constants/map-appearance';
import type { MapRoute } from '@stammweg/frontend/src/device/screen-adapters';
import { circleMarker, polyline, type LayerGroup } from 'leaflet';

/** Draws a route into `group`, which must be on a map. Its line has the role `img`, and the route's title as its name. */
export function drawRoute(group: LayerGroup, { title, kind, path, showsPoints }: MapRoute): void {
  const { color, dashPattern } = ROUTE_APPEARANCE[kind];
  const { routeWidth, routeOutlineWidth, routePointRadius } = MAP_METRICS;

  if (path.length > 1) {
    polyline(path, { interactive: false, color: MAP_COLORS.outline, weight: routeOutlineWidth }).addTo(group);
    const line = polyline(path, { interactive: false, color, weight: routeWidth, dashArray: dashPattern });
    const element = line.addTo(group).getElement();
    element?.setAttribute('role', 'img');
    element?.setAttribute('aria-label', title);
    element?.setAttribute('data-testid', `map-route-${kind}`);
    element?.setAttribute('data-point-count', String(path.length));
  }

  for (const point of showsPoints ? path : []) {
    circleMarker(point, {
      interactive: false,
      radius: routePointRadius,
      color,
      fillColor: MAP_COLORS.outline,
      fillOpacity: 1,
    }).addTo(group);
  }
}
