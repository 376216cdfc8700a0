import { canChangeWindow, canCreateOrders, type OrderType } from '@stammweg/domain';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ErrorView,
  IconButton,
  ListDetailLayout,
  LoadingView,
  ScreenFrame,
  SegmentedControl,
} from '../../../src/components';
import { useCurrentUser } from '../../../src/hooks/use-session';
import { useFormatters, useLayoutSize, useToday } from '../../../src/lib';
import { OrderDetailPane } from '../../orders/OrderDetailPane';
import { FirstPullGuard } from '../../shared/order/FirstPullGuard';
import { MoveSheet } from './MoveSheet';
import { useWeekPlan } from './use-week-plan';
import { DAYS_PER_WEEK, getWeekStart, shiftDate, type DatedOrder } from './week-plan';
import { WeekAgenda } from './WeekAgenda';
import { WeekGrid } from './WeekGrid';

const PLANNED_TYPES: readonly OrderType[] = ['transport', 'felling'];

function WeekButtons({
  weekStart,
  onChange,
}: {
  weekStart: string;
  onChange: (weekStart: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const currentWeekStart = getWeekStart(useToday());
  const isPhone = useLayoutSize() === 'phone';
  return (
    <>
      <IconButton
        variant="outline"
        icon="chevron-back"
        label={t('dispatch.planner.previousWeek')}
        onPress={() => onChange(shiftDate(weekStart, -DAYS_PER_WEEK))}
      />
      {!isPhone && (
        <Button variant="outline" label={t('common.time.today')} onPress={() => onChange(currentWeekStart)} />
      )}
      <IconButton
        variant="outline"
        icon="chevron-forward"
        label={t('dispatch.planner.nextWeek')}
        onPress={() => onChange(shiftDate(weekStart, DAYS_PER_WEEK))}
      />
    </>
  );
}

export function PlannerScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDatePattern, formatWindow } = useFormatters();
  const user = useCurrentUser();
  const today = useToday();
  const isPhone = useLayoutSize() === 'phone';
  const [type, setType] = useState<OrderType>(canCreateOrders(user) ? 'transport' : 'felling');
  const [weekStart, setWeekStart] = useState(getWeekStart(today));
  const [openOrderId, setOpenOrderId] = useState<string | null>(null);
  const [movingOrderId, setMovingOrderId] = useState<string | null>(null);
  const { plan, error, refetch } = useWeekPlan(type, weekStart);
  const movingOrder = plan?.orders.find(({ id }) => id === movingOrderId);

  const handleBarPress = useCallback(
    (order: DatedOrder) =>
      canChangeWindow(order, user) ? setMovingOrderId(order.id) : setOpenOrderId(order.id),
    [user],
  );

  function openMovingOrder(): void {
    setOpenOrderId(movingOrderId);
    setMovingOrderId(null);
  }

  function renderWeek(): ReactElement {
    if (error) return <ErrorView error={error} onRetry={refetch} />;
    if (!plan) return <LoadingView />;
    return (
      <FirstPullGuard isEmpty={plan.orders.length === 0}>
        {isPhone ? (
          <WeekAgenda
            key={weekStart}
            plan={plan}
            today={today}
            onOpenOrder={setOpenOrderId}
            onMoveOrder={setMovingOrderId}
          />
        ) : (
          <WeekGrid key={type} plan={plan} today={today} onOrderPress={handleBarPress} />
        )}
      </FirstPullGuard>
    );
  }

  const typeControl = canCreateOrders(user) && (
    <View style={styles.typeControl}>
      <SegmentedControl
        label={t('dispatch.planner.assigneeKind')}
        options={PLANNED_TYPES.map((value) => ({ value, label: t(`dispatch.planner.assignees.${value}`) }))}
        value={type}
        onChange={setType}
      />
    </View>
  );

  return (
    <ListDetailLayout
      isDetailFloating
      onCloseDetail={() => setOpenOrderId(null)}
      list={
        <ScreenFrame
          title={t('dispatch.planner.week', { number: formatDatePattern(weekStart, 'I') })}
          subtitle={formatWindow(weekStart, shiftDate(weekStart, DAYS_PER_WEEK - 1))}
          isScrollable={false}
          toolbar={isPhone && typeControl}
          actions={
            <>
              {!isPhone && typeControl}
              <WeekButtons weekStart={weekStart} onChange={setWeekStart} />
            </>
          }
        >
          {renderWeek()}
          {plan && movingOrder && (
            <MoveSheet
              order={movingOrder}
              assignees={plan.assignees}
              weekStart={weekStart}
              onOpenOrder={openMovingOrder}
              onClose={() => setMovingOrderId(null)}
            />
          )}
        </ScreenFrame>
      }
      detail={openOrderId && <OrderDetailPane orderId={openOrderId} onClose={() => setOpenOrderId(null)} />}
    />
  );
}

const styles = StyleSheet.create({ typeControl: { minWidth: 240 } });
