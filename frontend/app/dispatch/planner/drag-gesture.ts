import type { View } from 'react-native';
import { Gesture, PointerType, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';
import { measure, type AnimatedRef, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** A touch that moves within this time scrolls the grid instead of starting a drag. */
const HOLD_DURATION_MS = 250;
const MOUSE_DRAG_DISTANCE = 6;

export interface Point {
  x: number;
  y: number;
}

/** What the bars' gestures share with the grid. Points are relative to the viewport of the lanes. */
export interface DragController {
  viewportRef: AnimatedRef<View>;
  pressPoint: SharedValue<Point>;
  pointer: SharedValue<Point>;
  /** Whether the current touch has become a drag. Its release must then not count as a press. */
  hasDragged: SharedValue<boolean>;
  onStart: (orderId: string) => void;
  /** `dropPoint` is null if the system cancelled the gesture. */
  onEnd: (dropPoint: Point | null) => void;
}

/** A finger drags after holding still briefly, so that it can still scroll. A mouse drags at once. */
export function createDragGesture(
  orderId: string,
  { viewportRef, pressPoint, pointer, hasDragged, onStart, onEnd }: DragController,
): ComposedGesture {
  function toViewportPoint({ absoluteX, absoluteY }: { absoluteX: number; absoluteY: number }): Point {
    'worklet';
    const viewport = measure(viewportRef);
    return { x: absoluteX - (viewport?.pageX ?? 0), y: absoluteY - (viewport?.pageY ?? 0) };
  }

  function createPan(): PanGesture {
    return Gesture.Pan()
      .maxPointers(1)
      .onBegin((event) => {
        hasDragged.set(false);
        pressPoint.set(toViewportPoint(event));
      })
      .onStart((event) => {
        hasDragged.set(true);
        pointer.set(toViewportPoint(event));
        scheduleOnRN(onStart, orderId);
      })
      .onUpdate((event) => pointer.set(toViewportPoint(event)))
      .onEnd((event, isCompleted) => scheduleOnRN(onEnd, isCompleted ? toViewportPoint(event) : null));
  }

  const mousePan = createPan()
    .manualActivation(true)
    .onTouchesMove(({ pointerType, allTouches: [touch] }, stateManager) => {
      'worklet';
      if (pointerType !== PointerType.MOUSE || !touch) return stateManager.fail();
      const { x, y } = toViewportPoint(touch);
      const distance = Math.hypot(x - pressPoint.get().x, y - pressPoint.get().y);
      if (distance > MOUSE_DRAG_DISTANCE) stateManager.activate();
    });

  return Gesture.Race(createPan().activateAfterLongPress(HOLD_DURATION_MS), mousePan);
}
