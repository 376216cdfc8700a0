import { FlashList } from '@shopify/flash-list';
import { canChangeWindow, getAssigneeId } from '@stammweg/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CORNER, createThemedStyles, SIZE, SPACE } from '../../../constants';
import {
  AppText,
  ContentCard,
  HStack,
  Icon,
  IconButton,
  StatusChip,
  SyncStateMark,
  ToneChip,
  TouchTarget,
  VStack,
} from '../../../src/components';
import { useCurrentUser } from '../../../src/hooks/use-session';
import { joinMetaParts, useFormatters } from '../../../src/lib';
import { ATTENTION_APPEARANCE, listAttentionReasons } from '../attention';
import { getOrderAmount } from '../totals';
import type { WeekPlan } from './use-week-plan';
import type { DatedOrder, PlannedDay } from './week-plan';

interface WeekAgendaProps {
  plan: WeekPlan;
  today: string;
  onOpenOrder: (orderId: string) => void;
  onMoveOrder: (orderId: string) => void;
}

interface DayRowProps {
  day: PlannedDay;
  isToday: boolean;
  isExpanded: boolean;
  onPress: () => void;
}

function DayRow({ day: { date, orders, volumes }, isToday, isExpanded, onPress }: DayRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAmounts, formatDatePattern } = useFormatters();
  const hasOrders = orders.length > 0;
  const dateColor = isToday ? 'onPrimaryFill' : 'text';
  return (
    <TouchTarget
      aria-expanded={isExpanded}
      disabled={!hasOrders}
      isDimmed={false}
      onPress={onPress}
      style={styles.dayRow}
      testID={`planner-day-${date}`}
    >
      <View style={[styles.dateSquare, isToday && styles.todaySquare]}>
        <AppText variant="caption" color={dateColor}>
          {formatDatePattern(date, 'ccc')}
        </AppText>
        <AppText variant="subheading" color={dateColor}>
          {formatDatePattern(date, 'd')}
        </AppText>
      </View>
      <VStack gap="none" isFlexible>
        <AppText variant={hasOrders ? 'strong' : 'caption'}>
          {hasOrders
            ? t('orders.list.count', { count: orders.length })
            : t('dispatch.planner.nothingPlanned')}
        </AppText>
        {volumes.length > 0 && <AppText variant="caption">{formatAmounts(volumes)}</AppText>}
      </VStack>
      {hasOrders && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
    </TouchTarget>
  );
}

function AgendaOrderCard({
  order,
  plan,
  today,
  onOpenOrder,
  onMoveOrder,
}: WeekAgendaProps & { order: DatedOrder }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAmount, formatWindow } = useFormatters();
  const isMovable = canChangeWindow(order, useCurrentUser());
  const assignee = plan.assignees.find(({ id }) => id === getAssigneeId(order));
  return (
    <ContentCard isFlush style={styles.orderCard} testID="planner-order">
      <TouchTarget onPress={() => onOpenOrder(order.id)} style={styles.orderContent}>
        <VStack gap="none">
          <AppText variant="strong">{order.locationName}</AppText>
          <AppText variant="caption">
            {joinMetaParts([
              formatAmount(getOrderAmount(order)),
              formatWindow(order.plannedStart, order.plannedEnd),
            ])}
          </AppText>
          <AppText variant="caption">{assignee?.name}</AppText>
        </VStack>
        <HStack isWrapping gap="xs">
          <StatusChip status={order.status} />
          {listAttentionReasons(order, today).map((reason) => (
            <ToneChip
              key={reason}
              {...ATTENTION_APPEARANCE[reason]}
              label={t(`dispatch.attention.${reason}`)}
            />
          ))}
          {order.syncState !== 'synced' && <SyncStateMark syncState={order.syncState} />}
        </HStack>
      </TouchTarget>
      {isMovable && (
        <IconButton
          variant="outline"
          icon="material:calendar-arrow-right"
          label={t('dispatch.move.label', { site: order.locationName })}
          onPress={() => onMoveOrder(order.id)}
        />
      )}
    </ContentCard>
  );
}

/** The seven days with their volumes. One day at a time is expanded to the orders whose window covers it. */
export function WeekAgenda(props: WeekAgendaProps): ReactElement {
  const { plan, today } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  // Undefined until the user has chosen, and null if they have collapsed every day.
  const [chosenDate, setChosenDate] = useState<string | null>();
  const nextBusyDay = plan.days.find(({ date, orders }) => date >= today && orders.length > 0);
  const expandedDate = chosenDate === undefined ? nextBusyDay?.date : chosenDate;
  const entries = plan.days.flatMap((day) => [day, ...(day.date === expandedDate ? day.orders : [])]);

  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => ('date' in entry ? entry.date : entry.id)}
      getItemType={(entry) => ('date' in entry ? 'day' : 'order')}
      renderItem={({ item: entry }) =>
        'date' in entry ? (
          <DayRow
            day={entry}
            isToday={entry.date === today}
            isExpanded={entry.date === expandedDate}
            onPress={() => setChosenDate(entry.date === expandedDate ? null : entry.date)}
          />
        ) : (
          <AgendaOrderCard {...props} order={entry} />
        )
      }
      ListFooterComponent={
        <AppText variant="caption" style={styles.hint}>
          {t('dispatch.planner.volumeHint')}
        </AppText>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  list: { paddingHorizontal: SPACE.lg },
  dayRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.xs,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
  dateSquare: {
    minWidth: SIZE.touchTarget,
    alignItems: 'center',
    padding: SPACE.xs,
    borderRadius: CORNER.md,
  },
  todaySquare: { backgroundColor: palette.primaryFill },
  orderCard: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACE.xs,
    marginBottom: SPACE.sm,
    paddingRight: SPACE.md,
  },
  orderContent: { flex: 1, gap: SPACE.sm, padding: SPACE.md },
  hint: { paddingVertical: SPACE.lg },
}));
