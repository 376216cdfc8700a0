import { useWindowDimensions } from 'react-native';
import { BREAKPOINT } from '../../constants';

/** Named after the typical device, but derived from the window's width only, so split screen works too. */
export type LayoutSize = 'phone' | 'portrait' | 'landscape';

export function useLayoutSize(): LayoutSize {
  const { width } = useWindowDimensions();
  if (width >= BREAKPOINT.landscape) return 'landscape';
  return width >= BREAKPOINT.portrait ? 'portrait' : 'phone';
}
