import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import logo from '../../../assets/logo.png';
import { usePalette } from '../../../constants';

export function BrandMark({ size }: { size: number }): ReactElement {
  const backgroundColor = usePalette().brand;
  return (
    <View
      aria-hidden
      style={[styles.mark, { width: size, height: size, borderRadius: size * 0.28, backgroundColor }]}
    >
      <Image source={logo} style={{ width: size * 0.76, height: size * 0.76 }} />
    </View>
  );
}

const styles = StyleSheet.create({ mark: { alignItems: 'center', justifyContent: 'center' } });
