import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { SIZE } from '../../../constants';

/** Enough for a screen reader to reach the next row, and for the first frames of a drag. */
const INITIAL_DRAW_DISTANCE = 20;

interface ResultListProps<Row> extends Pick<FlashListProps<Row>, 'drawDistance' | 'onScroll'> {
  ref: RefObject<FlashListRef<Row> | null>;
}

/**
 * The props of a `FlashList` that shows search results. It returns to its first row when `resultKey` changes.
 * Each result renders all mounted rows again, so off-screen rows are mounted only once the user scrolls.
 */
export function useResultList<Row>(resultKey: string | undefined): ResultListProps<Row> {
  const ref = useRef<FlashListRef<Row>>(null);
  const [hasScrolled, setHasScrolled] = useState(false);
  useEffect(() => ref.current?.scrollToTop(), [resultKey]);
  return {
    ref,
    drawDistance: hasScrolled ? SIZE.listDrawDistance : INITIAL_DRAW_DISTANCE,
    onScroll: hasScrolled ? undefined : () => setHasScrolled(true),
  };
}
