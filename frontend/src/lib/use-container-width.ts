import { useCallback, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

interface ContainerWidth {
  width: number;
  ref: RefObject<View | null>;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Measures the view that receives `ref` and `onLayout`. `width` is 0 until the first layout. */
export function useContainerWidth(): ContainerWidth {
  const [width, setWidth] = useState(0);
  const ref = useRef<View>(null);
  // `onLayout` fires only after the first frame has been shown.
  useLayoutEffect(() => setWidth(ref.current?.offsetWidth ?? 0), []);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden view reports 0, which would reflow its content for nothing.
    if (layout.width > 0) setWidth(layout.width);
  }, []);
  return { width, ref, onLayout };
}
