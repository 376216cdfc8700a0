import { canChangeWindow } from '@stammweg/domain';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import {
  CORNER,
  OPACITY,
  SPACE,
  STATUS_APPEARANCE,
  SYNC_STATE_APPEARANCE,
  usePalette,
} from '../../../constants';
import { AppText, Icon, TouchTarget } from '../../../src/components';
import { useCurrentUser } from '../../../src/hooks/use-session';
import { joinMetaParts, useFormatters } from '../../../src/lib';
import { ATTENTION_APPEARANCE, listAttentionReasons } from '../attention';
import { getOrderAmount } from '../totals';
import { createDragGesture, type DragController } from './drag-gesture';
import type { DatedOrder } from './week-plan';

interface OrderBarProps {
  order: DatedOrder;
  /** The number of columns that the bar spans, which is also the number of facts that it shows. */
  dayCount: number;
  today: string;
  isDragged: boolean;
  dragController: DragController;
  onPress: (order: DatedOrder) => void;
}

export const OrderBar = memo(function OrderBar({
  order,
  dayCount,
  today,
  isDragged,
  dragController,
  onPress,
}: OrderBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatWindow } = useFormatters();
  const isMovable = canChangeWindow(order, useCurrentUser());
  const gesture = useMemo(() => createDragGesture(order.id, dragController), [order.id, dragController]);

  const [reason] = listAttentionReasons(order, today);
  const { icon, tone } = reason ? ATTENTION_APPEARANCE[reason] : STATUS_APPEARANCE[order.status];
  const { background, foreground } = usePalette().tones[tone];
  const facts = [
    formatAmount(getOrderAmount(order)),
    t(reason ? `dispatch.attention.${reason}` : `common.status.${order.status}`),
    formatWindow(order.plannedStart, order.plannedEnd),
    order.articleName,
  ];
  const isUnsent = order.syncState !== 'synced';

  function handlePress(): void {
    const isEndOfDrag = isMovable && dragController.hasDragged.get();
    if (!isEndOfDrag) onPress(order);
  }

  const bar = (
    <View collapsable={false} style={[styles.fill, isDragged && styles.dragged]}>
      <TouchTarget
        aria-label={joinMetaParts([
          order.locationName,
          ...facts,
          isUnsent && t(`common.syncState.${order.syncState}`),
        ])}
        onPress={handlePress}
        style={[styles.bar, { backgroundColor: background, borderLeftColor: foreground }]}
        testID="planner-order"
      >
        <AppText variant="label" tone={tone}>
          {order.locationName}
        </AppText>
        <View style={styles.facts}>
          <Icon name={isUnsent ? SYNC_STATE_APPEARANCE[order.syncState].icon : icon} size={14} tone={tone} />
          <AppText variant="caption" tone={tone} style={styles.factText}>
            {joinMetaParts(facts.slice(0, dayCount))}
          </AppText>
        </View>
      </TouchTarget>
    </View>
  );
  return isMovable ? <GestureDetector gesture={gesture}>{bar}</GestureDetector> : bar;
});

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  dragged: { opacity: OPACITY.disabled },
  bar: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingLeft: 6,
    paddingRight: 2,
    paddingVertical: SPACE.xs,
    borderLeftWidth: 3,
    borderRadius: CORNER.sm,
  },
  facts: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  factText: { flexShrink: 1 },
});
