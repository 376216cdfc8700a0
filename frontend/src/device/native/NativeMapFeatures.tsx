import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Polyline } from 'react-native-maps';
import { MAP_COLORS, MAP_METRICS, ROUTE_APPEARANCE } from '../../../constants/map-appearance';
import { MapPin } from '../MapPin';
import type { MapCanvasProps, MapMarker, MapRoute } from '../screen-adapters';
import { toCoordinate, toNativeDashPattern } from './map-provider';
import { StaticMarker } from './StaticMarker';

const { routeWidth, routeOutlineWidth, routePointRadius } = MAP_METRICS;

function renderRouteOutline({ id, path }: MapRoute): ReactElement {
  return (
    <Polyline
      key={id}
      coordinates={path.map(toCoordinate)}
      strokeColor={MAP_COLORS.outline}
      strokeWidth={routeOutlineWidth}
    />
  );
}

function renderRouteLine({ id, kind, path }: MapRoute): ReactElement {
  const { color, dashPattern } = ROUTE_APPEARANCE[kind];
  return (
    <Polyline
      key={id}
      coordinates={path.map(toCoordinate)}
      strokeColor={color}
      strokeWidth={routeWidth}
      // With a round cap, Android draws dots in place of dashes.
      lineCap="butt"
      lineDashPattern={dashPattern && toNativeDashPattern(dashPattern)}
      zIndex={1}
    />
  );
}

function renderRoutePoints({ id, kind, path }: MapRoute): ReactElement[] {
  return path.map((position, index) => (
    <StaticMarker key={`${id}/${index}`} coordinate={toCoordinate(position)} zIndex={1}>
      <View collapsable={false} style={[styles.point, { borderColor: ROUTE_APPEARANCE[kind].color }]} />
    </StaticMarker>
  ));
}

/**
 * On Android, react-native-maps overwrites the child at the index where it inserts another, and then never
 * removes it from the map. Children are therefore only appended: each key remounts everything after a change,
 * and `zIndex`, by which React Native sorts the children, never decreases.
 */
export function NativeMapFeatures({
  markers,
  routes,
  onMarkerPress,
}: Pick<MapCanvasProps, 'markers' | 'routes' | 'onMarkerPress'>): ReactElement {
  const lineRoutes = routes.filter(({ path }) => path.length > 1);
  const routePoints = routes.filter(({ showsPoints }) => showsPoints).flatMap(renderRoutePoints);
  const selectedMarkers = markers.filter(({ isSelected }) => isSelected);

  const markersKey = markers.map(({ id, kind, badgeCount }) => [id, kind, badgeCount]).join();
  const routesKey = routes.map(({ id, path, showsPoints }) => [id, path.length > 1, showsPoints]).join();
  const selectionKey = [routePoints.length, ...selectedMarkers.map(({ id }) => id)].join();

  function renderMarker(marker: MapMarker): ReactElement {
    return (
      <StaticMarker
        key={marker.id}
        coordinate={toCoordinate(marker.position)}
        title={marker.title}
        zIndex={marker.isSelected ? 2 : 0}
        onPress={() => onMarkerPress?.(marker.id)}
      >
        <MapPin marker={marker} />
      </StaticMarker>
    );
  }

  return (
    <Fragment key={markersKey}>
      {markers.map((marker) => renderMarker({ ...marker, isSelected: false }))}
      <Fragment key={routesKey}>
        {lineRoutes.map(renderRouteOutline)}
        {lineRoutes.map(renderRouteLine)}
        {routePoints}
        {/* A selected marker covers its unselected copy, so a new selection remounts no other marker. */}
        <Fragment key={selectionKey}>{selectedMarkers.map(renderMarker)}</Fragment>
      </Fragment>
    </Fragment>
  );
}

const styles = StyleSheet.create({
  point: {
    width: 2 * routePointRadius,
    height: 2 * routePointRadius,
    borderRadius: routePointRadius,
    borderWidth: 3,
    backgroundColor: MAP_COLORS.outline,
  },
});
