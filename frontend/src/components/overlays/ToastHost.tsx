import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER, createThemedStyles, SIZE, SPACE, type IconName } from '../../../constants';
import { useScreenAdapters } from '../../device/screen-adapters-context';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { useOverlayStack } from './Overlay';
import { hideToast, useToastStore, type Toast } from './toast-store';

const DURATIONS_MS: Record<Toast['kind'], number> = { success: 4_000, info: 4_000, error: 7_000 };
const ICONS: Record<Toast['kind'], IconName> = {
  success: 'checkmark-circle',
  info: 'information-circle',
  error: 'alert-circle',
};
/** Clears the tab bar and a pinned footer above it. */
const BOTTOM_OFFSET = 164;

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { playHapticFeedback } = useScreenAdapters();
  const toast = useToastStore((state) => state.toast);
  const hasOpenOverlay = useOverlayStack(({ ids }) => ids.length > 0);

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
  // At the bottom, the toast would cover the buttons of a sheet or dialog.
  const position = hasOpenOverlay
    ? { top: insets.top + SPACE.sm }
    : { bottom: insets.bottom + BOTTOM_OFFSET };
  return (
    <View style={[styles.layer, position]}>
      <KeyboardStickyView enabled={!hasOpenOverlay}>
        <Animated.View key={toast.message} entering={FadeIn.duration(150)}>
          <View role="status" testID="toast" style={[styles.toast, isError && styles.errorToast]}>
            <Icon name={ICONS[toast.kind]} color={color} />
            <AppText variant="strong" color={color} style={styles.message}>
              {toast.message}
            </AppText>
          </View>
        </Animated.View>
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  layer: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.dialogMaxWidth,
    paddingHorizontal: SPACE.lg,
    pointerEvents: 'none',
  },
  toast: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: CORNER.lg,
    backgroundColor: palette.inverseSurface,
  },
  errorToast: { backgroundColor: palette.danger },
  message: { flexShrink: 1 },
}));
