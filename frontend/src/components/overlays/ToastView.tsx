import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { CORNER, createThemedStyles, SIZE, SPACE, type IconName } from '../../../constants';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import type { Toast } from './toast-store';

const ICONS: Record<Toast['kind'], IconName> = {
  success: 'checkmark-circle',
  info: 'information-circle',
  error: 'alert-circle',
};

export function ToastView({ toast, style }: { toast: Toast; style: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  const isError = toast.kind === 'error';
  const color = isError ? 'onDanger' : 'onInverseSurface';
  return (
    <Animated.View
      key={toast.message}
      role="status"
      testID="toast"
      entering={FadeIn.duration(150)}
      style={[styles.toast, isError && styles.errorToast, style]}
    >
      <Icon name={ICONS[toast.kind]} color={color} />
      <AppText variant="strong" color={color} style={styles.message}>
        {toast.message}
      </AppText>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  toast: {
    width: '100%',
    maxWidth: SIZE.dialogMaxWidth,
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
