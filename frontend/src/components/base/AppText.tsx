import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  createThemedStyles,
  createVariantStyles,
  TEXT_STYLES,
  type ColorName,
  type ColorTone,
  type TextVariant,
} from '../../../constants';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for captions, and to `text` otherwise. */
  color?: ColorName;
  /** For text on a tone's background. Takes precedence over `color`. */
  tone?: ColorTone;
  align?: 'center' | 'right';
  /** Equal-width digits, for quantities. */
  isTabular?: boolean;
}

/** Limits font scaling where long German words would otherwise overflow a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.3,
  heading: 1.4,
  micro: 1.2,
};

export function AppText({
  variant = 'body',
  color,
  tone,
  align,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colorStyles = useColorStyles();
  const toneStyles = useToneStyles();
  const defaultColor = variant === 'caption' ? 'textSecondary' : 'text';
  const colorStyle = tone ? toneStyles[tone] : colorStyles[color ?? defaultColor];
  return (
    <Text
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[styles[variant], colorStyle, align && styles[align], isTabular && styles.tabular, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  tabular: { fontVariant: ['tabular-nums'] },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
const useColorStyles = createThemedStyles(({ tones, ...colors }) =>
  createVariantStyles(colors, (color) => ({ color })),
);
const useToneStyles = createThemedStyles(({ tones }) =>
  createVariantStyles(tones, ({ foreground }) => ({ color: foreground })),
);
