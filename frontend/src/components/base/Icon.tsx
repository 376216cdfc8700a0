import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  usePalette,
  type ColorName,
  type ColorTone,
  type IconName,
  type IoniconName,
  type MaterialIconName,
} from '../../../constants';

const MATERIAL_PREFIX = 'material:';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: ColorTone;
}

/** Decorative: the adjacent text or the enclosing control carries the label. */
export function Icon({ name, size = 20, color = 'textSecondary', tone }: IconProps): ReactElement {
  const palette = usePalette();
  const glyphColor = tone ? palette.tones[tone].foreground : palette[color];
  if (name.startsWith(MATERIAL_PREFIX)) {
    const materialName = name.slice(MATERIAL_PREFIX.length) as MaterialIconName;
    return <MaterialCommunityIcons aria-hidden name={materialName} size={size} color={glyphColor} />;
  }
  return <Ionicons aria-hidden name={name as IoniconName} size={size} color={glyphColor} />;
}

interface IconSquareProps {
  icon: IconName;
  tone?: ColorTone;
  size?: number;
}

export function IconSquare({ icon, tone = 'teal', size = 40 }: IconSquareProps): ReactElement {
  const backgroundColor = usePalette().tones[tone].background;
  return (
    <View style={[styles.square, { width: size, height: size, borderRadius: size * 0.28, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.54)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ square: { alignItems: 'center', justifyContent: 'center' } });
