import { useCallback, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { BREAKPOINT } from '../../constants';

/** Named after the typical device, but derived from the window's width only, so split screen works too. */
export type LayoutSize = 'phone' | 'portrait' | 'landscape';

export function useLayoutSize(): LayoutSize {
  const { width } = useWindowDimensions();
  if (width >= BREAKPOINT.landscape) return 'landscape';
  return width >= BREAKPOINT.portrait ? 'portrait' : 'phone';
}

/** Measures the view that receives `onLayout`. `width` is 0 until the first layout. */
export function useContainerWidth(): { width: number; onLayout: (event: LayoutChangeEvent) => void } {
  const [width, setWidth] = useState(0);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden view reports 0, which would reflow its content for nothing.
    if (layout.width > 0) setWidth(layout.width);
  }, []);
  return { width, onLayout };
}
