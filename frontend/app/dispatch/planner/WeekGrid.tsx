import { canMoveToAssignee } from '@stammweg/domain';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createThemedStyles, SPACE } from '../../../constants';
import { AppText } from '../../../src/components';
import { useCurrentUser } from '../../../src/hooks/use-session';
import { useFormatters } from '../../../src/lib';
import { DragPreview } from './DragPreview';
import { toGridWidth } from './grid-width';
import { PlannerLane } from './PlannerLane';
import { useLaneGeometry } from './use-lane-geometry';
import { useOrderDrag } from './use-order-drag';
import type { WeekPlan } from './use-week-plan';
import { isWeekendDate, type DatedOrder, type Lane, type PlannedDay } from './week-plan';

/** Of a row of bars, and also of a lane's header. */
const ESTIMATED_ROW_HEIGHT = 54;
const MIN_COLLAPSED_ROW_COUNT = 3;

interface WeekGridProps {
  plan: WeekPlan;
  today: string;
  onOrderPress: (order: DatedOrder) => void;
}

/** Shares the viewport among the lanes with orders, so that one busy lane does not push the others out of view. */
function calculateCollapsedRowCount(lanes: readonly Lane[], viewportHeight: number): number {
  const availableRowCount = viewportHeight / ESTIMATED_ROW_HEIGHT - lanes.length;
  const busyLaneCount = Math.max(1, lanes.filter(({ orderCount }) => orderCount > 0).length);
  return Math.max(MIN_COLLAPSED_ROW_COUNT, Math.ceil(availableRowCount / busyLaneCount));
}

function DayHeader({ day, isToday }: { day: PlannedDay; isToday: boolean }): ReactElement {
  const styles = useStyles();
  const { formatAmount, formatWeekday } = useFormatters();
  return (
    <View style={[styles.dayHeader, isToday && styles.todayHeader]} testID={`planner-day-${day.date}`}>
      <AppText variant="label" color={isToday ? 'onPrimaryFill' : 'text'}>
        {formatWeekday(day.date)}
      </AppText>
      <View style={styles.volumes}>
        {day.volumes.map((volume) => (
          <AppText key={volume.unit} variant="caption" color={isToday ? 'onPrimaryFill' : 'textSecondary'}>
            {formatAmount(volume)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

/** A lane per assignee against the days of one week. Each order is a bar across its window. */
export function WeekGrid({ plan, today, onOrderPress }: WeekGridProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useCurrentUser();
  const [viewportSize, setViewportSize] = useState({ width: 0, height: 0 });
  const [pinnedOrderId, setPinnedOrderId] = useState<string | null>(null);
  const listRef = useRef<FlatList>(null);
  const geometry = useLaneGeometry(listRef);
  const { dragController, draggedOrder, dropTarget } = useOrderDrag(plan, geometry);
  const { viewportRef, pointer } = dragController;
  const collapsedRowCount = calculateCollapsedRowCount(plan.lanes, viewportSize.height);
  if (draggedOrder && draggedOrder.id !== pinnedOrderId) setPinnedOrderId(draggedOrder.id);

  const handleOrderPress = useCallback(
    (order: DatedOrder) => {
      setPinnedOrderId(order.id);
      onOrderPress(order);
    },
    [onOrderPress],
  );

  return (
    <View style={styles.grid}>
      <View style={styles.dayHeaders}>
        {plan.days.map((day) => (
          <DayHeader key={day.date} day={day} isToday={day.date === today} />
        ))}
      </View>
      <Animated.View
        ref={viewportRef}
        collapsable={false}
        onLayout={({ nativeEvent }) => setViewportSize(nativeEvent.layout)}
        style={styles.viewport}
      >
        <View style={[StyleSheet.absoluteFill, styles.dayColumns]}>
          {plan.days.map(({ date }) => (
            <View
              key={date}
              style={[
                styles.dayColumn,
                isWeekendDate(date) && styles.weekendColumn,
                date === today && styles.todayColumn,
              ]}
            />
          ))}
        </View>
        {/* Not a FlashList: recycling the lane of the dragged bar would cancel its gesture. */}
        <FlatList
          ref={listRef}
          {...geometry.listProps}
          data={plan.lanes}
          keyExtractor={({ assignee }) => `lane-${assignee.id ?? ''}`}
          initialNumToRender={5}
          // By default Android detaches a lane that scrolls out of view, which cancels its bar's drag too.
          removeClippedSubviews={false}
          scrollEventThrottle={16}
          renderItem={({ item: lane }) => (
            <PlannerLane
              lane={lane}
              collapsedRowCount={collapsedRowCount}
              pinnedOrderId={pinnedOrderId}
              weekStart={plan.weekStart}
              today={today}
              dragController={dragController}
              draggedOrderId={draggedOrder?.id}
              dropTarget={dropTarget?.move.assigneeId === lane.assignee.id ? dropTarget : null}
              isDimmed={
                draggedOrder !== undefined && !canMoveToAssignee(draggedOrder, lane.assignee.id, user)
              }
              onHeightChange={geometry.setLaneHeight}
              onOrderPress={handleOrderPress}
            />
          )}
        />
        {draggedOrder && (
          <DragPreview
            order={draggedOrder}
            dropTarget={dropTarget}
            pointer={pointer}
            viewportWidth={viewportSize.width}
          />
        )}
      </Animated.View>
      <AppText variant="caption" style={styles.hint}>
        {plan.orders.length > 0
          ? `${t('dispatch.planner.dragHint')} ${t('dispatch.planner.volumeHint')}`
          : t('dispatch.planner.emptyWeek')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  grid: { flex: 1, borderTopWidth: 1, borderTopColor: palette.line, backgroundColor: palette.surface },
  dayHeaders: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: palette.line },
  dayHeader: {
    width: toGridWidth(1),
    gap: 2,
    padding: SPACE.sm,
    borderRightWidth: 1,
    borderRightColor: palette.line,
  },
  todayHeader: { backgroundColor: palette.primaryFill },
  volumes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  viewport: { flex: 1, borderBottomWidth: 1, borderBottomColor: palette.line },
  dayColumns: { flexDirection: 'row' },
  dayColumn: { width: toGridWidth(1), borderRightWidth: 1, borderRightColor: palette.inset },
  weekendColumn: { backgroundColor: palette.page },
  todayColumn: { backgroundColor: palette.selection },
  hint: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
}));
