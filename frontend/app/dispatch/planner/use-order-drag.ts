import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useAnimatedRef, useSharedValue } from 'react-native-reanimated';
import { showErrorToast, showToast } from '../../../src/components';
import { useScreenAdapters } from '../../../src/device/screen-adapters-context';
import { useCurrentUser } from '../../../src/hooks/use-session';
import { useToday } from '../../../src/lib';
import type { DragController, Point } from './drag-gesture';
import { findMoveRefusal, type MoveRefusal, type MoveTarget } from './move-refusal';
import type { LaneGeometry } from './use-lane-geometry';
import { useOrderMoves } from './use-order-moves';
import type { WeekPlan } from './use-week-plan';
import { shiftWindow, type DatedOrder } from './week-plan';

const TRACKING_INTERVAL_MS = 32;

export interface DropTarget extends MoveTarget {
  /** Null if the order may be dropped here. */
  refusal: MoveRefusal | null;
}

interface OrderDrag {
  dragController: DragController;
  draggedOrder: DatedOrder | undefined;
  dropTarget: DropTarget | null;
}

/** `dropPoint` is set once the order has been released. */
type DragState = { orderId: string; dropPoint?: Point } | null;

function isSameTarget(first: DropTarget | null, second: DropTarget | null): boolean {
  return (
    first?.move.assigneeId === second?.move.assigneeId &&
    first?.move.plannedStart === second?.move.plannedStart
  );
}

/** Follows a dragged bar, scrolls at the viewport's edges, and moves the order when it is dropped. */
export function useOrderDrag({ orders, lanes }: WeekPlan, geometry: LaneGeometry): OrderDrag {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const today = useToday();
  const { playHapticFeedback } = useScreenAdapters();
  const { confirmAndMoveOrder } = useOrderMoves();
  const viewportRef = useAnimatedRef<View>();
  const pressPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const hasDragged = useSharedValue(false);
  const [drag, setDrag] = useState<DragState>(null);
  const [dropTarget, setDropTarget] = useState<DropTarget | null>(null);
  const order = orders.find(({ id }) => id === drag?.orderId);

  // `dragController` only sets state, so it is stable, and no gesture is rebuilt during a drag.
  const dragController = useMemo<DragController>(
    () => ({
      viewportRef,
      pressPoint,
      pointer,
      hasDragged,
      onStart: (orderId) => setDrag({ orderId }),
      onEnd: (dropPoint) => {
        setDropTarget(null);
        setDrag((current) => current && dropPoint && { ...current, dropPoint });
      },
    }),
    [viewportRef, pressPoint, pointer, hasDragged],
  );

  function findDropTarget(point: Point): DropTarget | null {
    const assignee = geometry.findLane(lanes, point)?.assignee;
    if (!order || !assignee) return null;
    const dayShift = geometry.getDayIndex(point) - geometry.getDayIndex(pressPoint.get());
    const move = { assigneeId: assignee.id, ...shiftWindow(order, dayShift) };
    return { move, assignee, refusal: findMoveRefusal(order, { move, assignee }, user, today) };
  }

  const trackPointer = useEffectEvent(() => {
    const point = pointer.get();
    geometry.scrollTowards(point);
    const target = findDropTarget(point);
    if (isSameTarget(target, dropTarget)) return;
    setDropTarget(target);
    if (target?.refusal === null) playHapticFeedback('selection');
  });

  const dropOrder = useEffectEvent((point: Point) => {
    const target = findDropTarget(point);
    if (!order || !target) return;
    if (target.refusal) {
      const reason = t(`dispatch.move.refusal.${target.refusal}`);
      showToast(t('dispatch.move.notPermitted', { reason }), 'info');
      return;
    }
    confirmAndMoveOrder(order, target).catch(showErrorToast);
  });

  useEffect(() => {
    if (!drag) return undefined;
    if (drag.dropPoint) return dropOrder(drag.dropPoint);
    const timer = setInterval(() => trackPointer(), TRACKING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [drag]);

  const draggedOrder = drag?.dropPoint ? undefined : order;
  return { dragController, draggedOrder, dropTarget: draggedOrder ? dropTarget : null };
}
