import { useIsPhoneLandscape, useLayoutSize, type LayoutSize } from '../../../src/lib';

/** A phone in landscape shows one queue at full width, so that the toolbar and the bulk actions take one row each. */
export function useBoardLayout(): LayoutSize | 'phoneLandscape' {
  const layoutSize = useLayoutSize();
  return useIsPhoneLandscape() ? 'phoneLandscape' : layoutSize;
}
