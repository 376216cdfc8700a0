import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { CORNER, SIZE, SPACE, TEXT_STYLES } from '../../constants';
import { MAP_COLORS, MARKER_APPEARANCE } from '../../constants/map-appearance';
import type { MapMarker } from './screen-adapters';

const MAX_BADGE_COUNT = 99;

/** A marker's picture, centred on its position. Nothing may overflow it, because Android draws it into a bitmap. */
export function MapPin({ marker }: { marker: MapMarker }): ReactElement {
  const { kind, isSelected, badgeCount = 0 } = marker;
  const { color, icon } = MARKER_APPEARANCE[kind];

  return (
    <View collapsable={false} style={[styles.target, isSelected && styles.selectedTarget]}>
      <View style={[styles.disc, isSelected && styles.selectedDisc, { backgroundColor: color }]}>
        <MaterialCommunityIcons name={icon} size={isSelected ? 22 : 18} color={MAP_COLORS.outline} />
      </View>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text allowFontScaling={false} style={styles.badgeText}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const centredCircle = { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.full } as const;

const styles = StyleSheet.create({
  target: { ...centredCircle, width: SIZE.touchTarget, height: SIZE.touchTarget },
  selectedTarget: { backgroundColor: MAP_COLORS.selection },
  disc: { ...centredCircle, width: 34, height: 34, borderWidth: 2, borderColor: MAP_COLORS.outline },
  selectedDisc: { width: 42, height: 42 },
  badge: {
    ...centredCircle,
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 20,
    height: 20,
    paddingHorizontal: SPACE.xs,
    borderWidth: 1.5,
    borderColor: MAP_COLORS.outline,
    backgroundColor: MAP_COLORS.badge,
  },
  badgeText: { ...TEXT_STYLES.micro, color: MAP_COLORS.outline },
});
