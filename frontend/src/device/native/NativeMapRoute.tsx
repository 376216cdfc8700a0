import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Polyline } from 'react-native-maps';
import { MAP_COLORS, MAP_METRICS, ROUTE_APPEARANCE } from '../../../constants/map-appearance';
import type { MapRoute } from '../screen-adapters';
import { toCoordinate, toNativeDashPattern } from './map-provider';
import { StaticMarker } from './StaticMarker';

const { routeWidth, routeOutlineWidth, routePointRadius } = MAP_METRICS;

export function NativeMapRoute({ route }: { route: MapRoute }): ReactElement {
  const { color, dashPattern } = ROUTE_APPEARANCE[route.kind];
  const coordinates = route.path.map(toCoordinate);

  return (
    <>
      {coordinates.length > 1 && (
        <>
          <Polyline
            coordinates={coordinates}
            strokeColor={MAP_COLORS.outline}
            strokeWidth={routeOutlineWidth}
          />
          <Polyline
            coordinates={coordinates}
            strokeColor={color}
            strokeWidth={routeWidth}
            // With a round cap, Android draws dots in place of dashes.
            lineCap="butt"
            lineDashPattern={dashPattern && toNativeDashPattern(dashPattern)}
            zIndex={1}
          />
        </>
      )}
      {route.showsPoints &&
        coordinates.map((coordinate, index) => (
          <StaticMarker key={index} coordinate={coordinate}>
            <View collapsable={false} style={[styles.point, { borderColor: color }]} />
          </StaticMarker>
        ))}
    </>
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
