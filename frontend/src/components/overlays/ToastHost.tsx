import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER, createThemedStyles, SIZE, SPACE, type IconName } from '../../../constants';
import { useScreenAdapters } from '../../device/screen-adapters-context';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { hideToast, useToastStore, type Toast } from './toast-store';

const DURATIONS_MS: Record<Toast['kind'], number> = { success: 4_000, info: 4_000, error: 7_000 };
const ICONS: Record<Toast['kind'], IconName> = {
  success: 'checkmark-circle',
  info: 'information-circle',
  error: 'alert-circle',
};

/** Shows the toast over the screen's title, where no field can scroll. Taps pass through it. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { playHapticFeedback } = useScreenAdapters();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.kind !== 'info') playHapticFeedback(toast.kind);
    const timer = setTimeout(hideToast, DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast, playHapticFeedback]);

  if (!toast) return null;
  const isError = toast.kind === 'error';
  const color = isError ? 'onDanger' : 'onInverseSurface';
  return (
    <View style={[styles.layer, { top: insets.top, left: insets.left, right: insets.right }]}>
      <Animated.View key={toast.message} entering={FadeIn.duration(150)} style={styles.slot}>
        <View role="status" testID="toast" style={[styles.toast, isError && styles.errorToast]}>
          <Icon name={ICONS[toast.kind]} color={color} />
          <AppText variant="strong" color={color} style={styles.message}>
            {toast.message}
          </AppText>
        </View>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  layer: {
    position: 'absolute',
    paddingTop: SPACE.xs,
    // Clears the title bar's back button and its last action.
    paddingLeft: SPACE.xs + SIZE.touchTarget,
    paddingRight: SPACE.xl + SIZE.touchTarget,
    pointerEvents: 'none',
  },
  // The minimum width fits a long German word, and the maximum clears the actions of a tablet's list pane.
  slot: { minWidth: 240, maxWidth: 320, minHeight: 64, justifyContent: 'center' },
  toast: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.lg,
    backgroundColor: palette.inverseSurface,
  },
  errorToast: { backgroundColor: palette.danger },
  message: { flexShrink: 1 },
}));
