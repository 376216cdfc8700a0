import { useDeferredValue, useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../../constants';
import { useScreenAdapters } from '../../device/screen-adapters-context';
import { hideToast, useToastStore, type Toast } from './toast-store';
import { useActiveToastSlotId } from './ToastSlot';
import { ToastView } from './ToastView';

const DURATIONS_MS: Record<Toast['kind'], number> = { success: 4_000, info: 4_000, error: 7_000 };

/** Announces and times the toast. While no `ToastSlot` is active, it also shows it, above any overlay. */
export function ToastHost(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const { playHapticFeedback } = useScreenAdapters();
  const toast = useToastStore((state) => state.toast);
  const activeSlotId = useActiveToastSlotId();
  const ownToast = useDeferredValue(activeSlotId === undefined ? toast : null);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.kind !== 'info') playHapticFeedback(toast.kind);
    const timer = setTimeout(hideToast, DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast, playHapticFeedback]);

  if (!ownToast) return null;
  return (
    <View style={[styles.layer, { top: insets.top, left: insets.left, right: insets.right }]}>
      <ToastView toast={ownToast} style={styles.toast} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', alignItems: 'center', padding: SPACE.sm, pointerEvents: 'none' },
  // High enough to cover a title and its subtitle.
  toast: { minHeight: 60 },
});
