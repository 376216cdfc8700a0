import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type ImageSourcePropType } from 'react-native';
import { usePalette } from '../../../constants';

const LOGO: ImageSourcePropType = require('../../../assets/logo.png');

export function BrandMark({ size }: { size: number }): ReactElement {
  const backgroundColor = usePalette().brand;
  return (
    <View
      aria-hidden
      style={[styles.mark, { width: size, height: size, borderRadius: size * 0.28, backgroundColor }]}
    >
      <Image source={LOGO} style={{ width: size * 0.76, height: size * 0.76 }} />
    </View>
  );
}

const styles = StyleSheet.create({ mark: { alignItems: 'center', justifyContent: 'center' } });
