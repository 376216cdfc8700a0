import { useWindowDimensions } from 'react-native';
import { BREAKPOINT, PHONE_LANDSCAPE } from '../../constants';

/** Named after the typical device, but derived from the window's size only, so split screen works too. */
export type LayoutSize = 'phone' | 'portrait' | 'landscape';

/** Whether the window is too short to stack controls above and below its content. */
export function useIsPhoneLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= PHONE_LANDSCAPE.minWidth && height <= PHONE_LANDSCAPE.maxHeight;
}

export function useLayoutSize(): LayoutSize {
  const { width } = useWindowDimensions();
  const isPhoneLandscape = useIsPhoneLandscape();
  if (width >= BREAKPOINT.landscape && !isPhoneLandscape) return 'landscape';
  return width >= BREAKPOINT.portrait ? 'portrait' : 'phone';
}
