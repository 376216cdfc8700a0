import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  CORNER,
  createThemedStyles,
  SIZE,
  SPACE,
  usePalette,
  type ColorName,
  type IconName,
} from '../../../constants';
import { useDialogQueue } from '../overlays/dialog-store';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TouchTarget } from './TouchTarget';
import { useAsyncPress, type PressHandler } from './use-async-press';
import { usePressCooldown } from './use-press-cooldown';

const CONTENT_COLORS = {
  filled: 'onPrimaryFill',
  outline: 'primary',
  ghost: 'primary',
  danger: 'onDanger',
  dangerOutline: 'danger',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: PressHandler;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  /** The height of the next-step button. */
  isLarge?: boolean;
  isDisabled?: boolean;
  /** For work that `onPress` does not return as a promise. */
  isLoading?: boolean;
  /** Ignores presses briefly after mounting, because it may appear under a double tap. Defaults to `isLarge`. */
  hasInitialCooldown?: boolean;
  /** Distinguishes buttons with the same `label`, and should start with it. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isLarge = false,
  isDisabled = false,
  isLoading,
  hasInitialCooldown = isLarge,
  accessibilityLabel = label,
  style,
  testID,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { isPending, handlePress } = useAsyncPress(onPress);
  const isBusy = isPending || isLoading;
  const { isCoolingDown, startCooldown } = usePressCooldown(hasInitialCooldown);
  // Work that ends within the cooldown would only flash the spinner.
  const isSlow = isLoading || (isPending && !isCoolingDown);
  // While `onPress` awaits a confirmation, no work is running, so no spinner is shown.
  const showsSpinner = useDialogQueue(({ requests }) => isSlow && requests.length === 0);
  const color = CONTENT_COLORS[variant];
  return (
    <TouchTarget
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy || isCoolingDown}
      isDimmed={isDisabled}
      onPress={() => {
        startCooldown();
        handlePress();
      }}
      style={[styles.button, styles.labelled, styles[variant], isLarge && styles.large, style]}
      testID={testID}
    >
      <View style={[styles.content, showsSpinner && styles.hidden]}>
        {icon && <Icon name={icon} size={isLarge ? 24 : 20} color={color} />}
        <AppText
          variant={isLarge ? 'subheading' : 'strong'}
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {showsSpinner && (
        <ActivityIndicator aria-hidden color={palette[color]} style={StyleSheet.absoluteFill} />
      )}
    </TouchTarget>
  );
}

type IconButtonProps = Omit<ButtonProps, 'isLarge' | 'hasInitialCooldown' | 'accessibilityLabel'> & {
  icon: IconName;
  color?: ColorName;
};

/** A square button. `label` is announced, not shown. */
export function IconButton({
  label,
  icon,
  onPress,
  variant = 'ghost',
  color,
  isDisabled,
  isLoading,
  style,
  testID,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { isPending, handlePress } = useAsyncPress(onPress);
  const isBusy = isPending || isLoading;
  const iconColor = color ?? (variant === 'ghost' ? 'text' : CONTENT_COLORS[variant]);
  return (
    <TouchTarget
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : handlePress}
      style={[styles.button, styles.square, styles[variant], style]}
      testID={testID}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[iconColor]} />
      ) : (
        <Icon name={icon} size={24} color={iconColor} />
      )}
    </TouchTarget>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.md },
  labelled: { maxWidth: '100%', paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  square: { width: SIZE.touchTarget, height: SIZE.touchTarget },
  large: { minHeight: SIZE.nextStepButton, borderRadius: CORNER.lg },
  filled: { backgroundColor: palette.primaryFill },
  outline: { backgroundColor: palette.surface, borderWidth: 1.5, borderColor: palette.primary },
  ghost: {},
  danger: { backgroundColor: palette.danger },
  dangerOutline: { backgroundColor: palette.surface, borderWidth: 1.5, borderColor: palette.danger },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, maxWidth: '100%' },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
}));
