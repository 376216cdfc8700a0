import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { usePalette } from '../../constants';
import { useScreenAdapters } from '../../src/device/screen-adapters-context';

export function useStackScreenOptions(): NativeStackNavigationOptions {
  const palette = usePalette();
  const { stackScreenOptions } = useScreenAdapters();
  return {
    headerShown: false,
    // iOS 26 would otherwise go back on a swipe anywhere, also on a photo or a map.
    fullScreenGestureEnabled: false,
    contentStyle: { backgroundColor: palette.page },
    ...stackScreenOptions,
  };
}
