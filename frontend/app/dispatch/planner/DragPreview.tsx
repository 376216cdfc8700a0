import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { CORNER, createThemedStyles, SPACE } from '../../../constants';
import { AppText } from '../../../src/components';
import { joinMetaParts, useFormatters } from '../../../src/lib';
import type { Point } from './drag-gesture';
import type { DropTarget } from './use-order-drag';
import type { DatedOrder } from './week-plan';

const PREVIEW_WIDTH = 240;
/** Keeps the preview above the finger, which would hide it. */
const VERTICAL_OFFSET = 104;

interface DragPreviewProps {
  order: DatedOrder;
  dropTarget: DropTarget | null;
  pointer: SharedValue<Point>;
  viewportWidth: number;
}

/** Follows `pointer`, and shows the assignee and window of `dropTarget`. */
export function DragPreview({ order, dropTarget, pointer, viewportWidth }: DragPreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAmount, formatWindow } = useFormatters();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clamp(pointer.get().x - PREVIEW_WIDTH / 2, 0, viewportWidth - PREVIEW_WIDTH) },
      { translateY: pointer.get().y - VERTICAL_OFFSET },
    ],
  }));

  function describeTarget(): string {
    if (!dropTarget) return t('dispatch.move.releaseToCancel');
    const { move, assignee, refusal } = dropTarget;
    if (refusal) return t(`dispatch.move.refusal.${refusal}`);
    return `${assignee.name}\n${formatWindow(move.plannedStart, move.plannedEnd)}`;
  }

  return (
    <Animated.View style={[styles.preview, positionStyle]} testID="drag-preview">
      <AppText variant="label" color="onInverseSurface">
        {joinMetaParts([order.locationName, formatAmount(order)])}
      </AppText>
      <AppText variant="caption" color="onInverseSurface">
        {describeTarget()}
      </AppText>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  preview: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: PREVIEW_WIDTH,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.md,
    backgroundColor: palette.inverseSurface,
    boxShadow: `0 8px 20px -6px ${palette.scrim}`,
    pointerEvents: 'none',
  },
}));
