import { useMemo, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import { clamp } from 'react-native-reanimated';
import type { Point } from './drag-gesture';
import { DAYS_PER_WEEK, type Lane } from './week-plan';

const SCROLL_EDGE_HEIGHT = 48;
const MAX_SCROLL_STEP = 24;

export interface LaneGeometry {
  /** Spread onto the list of lanes, which fills the viewport. */
  listProps: Pick<FlatListProps<Lane>, 'onLayout' | 'onScroll' | 'onContentSizeChange'>;
  setLaneHeight: (assigneeId: string | null, height: number) => void;
  getDayIndex: (point: Point) => number;
  /** Returns undefined for a `point` outside the viewport or below the last lane. */
  findLane: (lanes: readonly Lane[], point: Point) => Lane | undefined;
  /** Scrolls one step if `point` is near the viewport's top or bottom edge. */
  scrollTowards: (point: Point) => void;
}

/** Maps points of the viewport to lanes and days. The measurements are kept in refs, because nothing renders them. */
export function useLaneGeometry(listRef: RefObject<FlatList<Lane> | null>): LaneGeometry {
  const viewportSize = useRef({ width: 0, height: 0 });
  const contentHeight = useRef(0);
  const scrollOffset = useRef(0);
  const laneHeights = useRef(new Map<string | null, number>());

  return useMemo<LaneGeometry>(
    () => ({
      listProps: {
        onLayout: ({ nativeEvent }) => {
          viewportSize.current = nativeEvent.layout;
        },
        onScroll: ({ nativeEvent }) => {
          scrollOffset.current = nativeEvent.contentOffset.y;
        },
        onContentSizeChange: (_width, height) => {
          contentHeight.current = height;
        },
      },

      setLaneHeight: (assigneeId, height) => laneHeights.current.set(assigneeId, height),

      getDayIndex: ({ x }) => Math.floor((x / viewportSize.current.width) * DAYS_PER_WEEK),

      findLane(lanes, { x, y }) {
        const { width, height } = viewportSize.current;
        if (x < 0 || x >= width || y < 0 || y > height) return undefined;
        let laneBottom = -scrollOffset.current;
        for (const lane of lanes) {
          laneBottom += laneHeights.current.get(lane.assignee.id) ?? 0;
          if (y < laneBottom) return lane;
        }
        return undefined;
      },

      scrollTowards({ y }) {
        const { height } = viewportSize.current;
        const edgeDepth =
          Math.min(0, y - SCROLL_EDGE_HEIGHT) + Math.max(0, y - (height - SCROLL_EDGE_HEIGHT));
        if (edgeDepth === 0) return;
        const step = clamp(edgeDepth / SCROLL_EDGE_HEIGHT, -1, 1) * MAX_SCROLL_STEP;
        const offset = clamp(scrollOffset.current + step, 0, Math.max(0, contentHeight.current - height));
        listRef.current?.scrollToOffset({ offset, animated: false });
      },
    }),
    [listRef],
  );
}
