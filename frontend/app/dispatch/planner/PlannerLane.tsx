import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CORNER, createThemedStyles, OPACITY, SIZE, SPACE } from '../../../constants';
import { AppText, Button, HStack } from '../../../src/components';
import { joinMetaParts, useFormatters } from '../../../src/lib';
import type { DragController } from './drag-gesture';
import { toGridWidth } from './grid-width';
import { OrderBar } from './OrderBar';
import type { LaneGeometry } from './use-lane-geometry';
import type { DropTarget } from './use-order-drag';
import { getDaySpan, type DatedOrder, type Lane } from './week-plan';

const ROWS_PER_EXPANSION = 20;

interface BarOptions {
  weekStart: string;
  today: string;
  draggedOrderId: string | undefined;
  dragController: DragController;
  onOrderPress: (order: DatedOrder) => void;
}

interface PlannerLaneProps extends BarOptions {
  lane: Lane;
  /** The rows shown until the user asks for more. */
  collapsedRowCount: number;
  /** Its row is shown in addition, so that a moved order does not vanish into a collapsed lane. */
  pinnedOrderId: string | null;
  /** Set while a dragged order is over this lane. */
  dropTarget: DropTarget | null;
  /** Set while an order is dragged that cannot go to this lane. */
  isDimmed: boolean;
  onHeightChange: LaneGeometry['setLaneHeight'];
}

function BarRow({
  orders,
  weekStart,
  today,
  draggedOrderId,
  dragController,
  onOrderPress,
}: BarOptions & { orders: readonly DatedOrder[] }): ReactElement {
  const styles = useStyles();
  const bars = orders.map((order) => ({ order, ...getDaySpan(order, weekStart) }));
  return (
    <View style={styles.barRow}>
      {bars.map(({ order, firstIndex, dayCount }, index) => {
        const previousBar = bars[index - 1];
        const freeDayCount = firstIndex - (previousBar ? previousBar.firstIndex + previousBar.dayCount : 0);
        return (
          <View
            key={order.id}
            style={[styles.barCell, { marginLeft: toGridWidth(freeDayCount), width: toGridWidth(dayCount) }]}
          >
            <OrderBar
              order={order}
              dayCount={dayCount}
              today={today}
              isDragged={order.id === draggedOrderId}
              dragController={dragController}
              onPress={onOrderPress}
            />
          </View>
        );
      })}
    </View>
  );
}

function DropHighlight({
  dropTarget,
  weekStart,
}: {
  dropTarget: DropTarget;
  weekStart: string;
}): ReactElement {
  const { firstIndex, dayCount } = getDaySpan(dropTarget.move, weekStart);
  return (
    <View
      style={[useStyles().dropHighlight, { left: toGridWidth(firstIndex), width: toGridWidth(dayCount) }]}
    />
  );
}

export const PlannerLane = memo(function PlannerLane({
  lane: { assignee, orderCount, totals, rows },
  collapsedRowCount,
  pinnedOrderId,
  dropTarget,
  isDimmed,
  onHeightChange,
  ...barOptions
}: PlannerLaneProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAmounts } = useFormatters();
  const [extraRowCount, setExtraRowCount] = useState(0);
  const shownRows = rows
    .map((orders, rowIndex) => ({ orders, rowIndex }))
    .filter(
      ({ orders, rowIndex }) =>
        rowIndex < collapsedRowCount + extraRowCount || orders.some(({ id }) => id === pinnedOrderId),
    );
  const hiddenOrderCount = orderCount - shownRows.flatMap(({ orders }) => orders).length;
  const isExpanded = extraRowCount > 0 && rows.length > collapsedRowCount;
  const summary =
    orderCount > 0
      ? joinMetaParts([t('orders.list.count', { count: orderCount }), formatAmounts(totals)])
      : t('dispatch.planner.nothingPlanned');
  const expandButton = hiddenOrderCount > 0 && (
    <Button
      variant="ghost"
      icon="chevron-down"
      label={t('dispatch.planner.showMore', { count: hiddenOrderCount })}
      onPress={() => setExtraRowCount(extraRowCount + ROWS_PER_EXPANSION)}
    />
  );

  return (
    <View
      role="group"
      aria-label={assignee.name}
      onLayout={({ nativeEvent }) => onHeightChange(assignee.id, nativeEvent.layout.height)}
      style={[styles.lane, isDimmed && styles.dimmed]}
    >
      {dropTarget?.refusal === null && (
        <DropHighlight dropTarget={dropTarget} weekStart={barOptions.weekStart} />
      )}
      <HStack style={styles.header}>
        <AppText variant="strong" style={styles.title}>
          {assignee.name}
          <AppText variant="caption">{`   ${summary}`}</AppText>
        </AppText>
        {isExpanded ? (
          <Button
            variant="ghost"
            icon="chevron-up"
            label={t('dispatch.planner.showFewer')}
            onPress={() => setExtraRowCount(0)}
          />
        ) : (
          expandButton
        )}
      </HStack>
      {shownRows.map(({ orders, rowIndex }) => (
        <BarRow key={rowIndex} orders={orders} {...barOptions} />
      ))}
      {isExpanded && expandButton}
    </View>
  );
});

const useStyles = createThemedStyles((palette) => ({
  lane: {
    minHeight: SIZE.nextStepButton,
    paddingBottom: SPACE.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
  },
  dimmed: { opacity: OPACITY.disabled },
  header: { minHeight: 40, paddingLeft: SPACE.md },
  title: { flex: 1 },
  barRow: { flexDirection: 'row' },
  barCell: { padding: 2 },
  dropHighlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: CORNER.sm,
    borderWidth: 2,
    borderColor: palette.primary,
    backgroundColor: palette.selection,
  },
}));
