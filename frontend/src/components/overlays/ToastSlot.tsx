import { useContext, useDeferredValue, useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { SPACE } from '../../../constants';
import { useLayoutSize } from '../../lib';
import { PaneVisibilityContext } from '../layout/pane-visibility-context';
import { useOverlayStack } from './Overlay';
import { useToastStore } from './toast-store';
import { ToastView } from './ToastView';

/** About three lines between the buttons of a phone's title bar. */
const MAX_PHONE_MESSAGE_LENGTH = 56;

/** The ids of the slots in visible panes, with the most recently shown last. */
const useSlotStack = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Returns undefined if no slot is visible, an overlay covers them, or the message needs a phone's full width. */
export function useActiveToastSlotId(): string | undefined {
  const hasOpenOverlay = useOverlayStack(({ ids }) => ids.length > 0);
  const lastId = useSlotStack(({ ids }) => ids.at(-1));
  const isPhone = useLayoutSize() === 'phone';
  const isMessageLong = useToastStore(
    ({ toast }) => toast !== null && toast.message.length > MAX_PHONE_MESSAGE_LENGTH,
  );
  return hasOpenOverlay || (isPhone && isMessageLong) ? undefined : lastId;
}

/** Shows the toast in place of `children`, which keep their layout. Taps pass through it. */
export function ToastSlot({ children }: { children: ReactNode }): ReactElement {
  const id = useId();
  const isPaneVisible = useContext(PaneVisibilityContext);
  const isActive = useActiveToastSlotId() === id;
  // A form shows its toast as it closes. Deferring it paints the next screen first, and mounts the toast once.
  const toast = useDeferredValue(useToastStore((state) => (isActive ? state.toast : null)));

  useEffect(() => {
    if (!isPaneVisible) return undefined;
    useSlotStack.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useSlotStack.setState(({ ids }) => ({ ids: ids.filter((slotId) => slotId !== id) }));
  }, [id, isPaneVisible]);

  return (
    <View style={styles.slot}>
      <View style={toast && styles.hidden}>{children}</View>
      {toast && (
        <View style={styles.layer}>
          <ToastView toast={toast} style={styles.toast} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', zIndex: 1 },
  hidden: { opacity: 0 },
  layer: {
    position: 'absolute',
    top: -SPACE.sm,
    bottom: -SPACE.sm,
    left: 0,
    right: SPACE.xs,
    pointerEvents: 'none',
  },
  // Centres a short toast, and lets a long one overflow downwards only.
  toast: { marginVertical: 'auto' },
});
