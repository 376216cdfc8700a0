import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants';
import { MAP_COLORS, MAP_METRICS, ROUTE_APPEARANCE } from '../../constants/map-appearance';
import { AppText, HStack } from '../../src/components';
import type { MapRoute } from '../../src/device/screen-adapters';

const DASH_COUNT = 3;

function RouteSwatch({ kind }: Pick<MapRoute, 'kind'>): ReactElement {
  const { color, dashPattern } = ROUTE_APPEARANCE[kind];
  return (
    <View style={styles.swatch}>
      {Array.from({ length: dashPattern ? DASH_COUNT : 1 }, (_value, index) => (
        <View key={index} style={[styles.stroke, { backgroundColor: color }]} />
      ))}
    </View>
  );
}

export function RouteLegend({ routes }: { routes: readonly MapRoute[] }): ReactElement {
  return (
    <View style={styles.legend}>
      {routes.map(({ id, kind, title }) => (
        <HStack key={id}>
          <RouteSwatch kind={kind} />
          <AppText variant="label">{title}</AppText>
        </HStack>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg, rowGap: SPACE.xs },
  swatch: {
    flexDirection: 'row',
    width: 32,
    gap: 3,
    padding: 2,
    borderRadius: CORNER.sm,
    backgroundColor: MAP_COLORS.outline,
  },
  stroke: { flex: 1, height: MAP_METRICS.routeWidth },
});
