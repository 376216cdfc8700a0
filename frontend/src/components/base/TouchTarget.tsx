import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { OPACITY, SIZE } from '../../../constants';

interface TouchTargetProps extends Omit<PressableProps, 'style' | 'hitSlop'> {
  style?: StyleProp<ViewStyle>;
  /** Defaults to `disabled`. False for a control that is only briefly disabled. */
  isDimmed?: boolean;
  ref?: Ref<View>;
}

/** The base of every control: the minimum size, a role, and the pressed and disabled states. */
export function TouchTarget({
  role = 'button',
  disabled,
  isDimmed = Boolean(disabled),
  style,
  ...pressableProps
}: TouchTargetProps): ReactElement {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, isDimmed && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget },
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
