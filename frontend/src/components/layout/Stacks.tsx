import { Children, isValidElement, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { createVariantStyles, SPACE } from '../../../constants';

interface StackProps extends ViewProps {
  gap?: keyof typeof gapStyles;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  /** Takes the parent's remaining space. */
  isFlexible?: boolean;
  ref?: Ref<View>;
}

function buildStackStyle({ gap = 'md', align, justify, isFlexible }: StackProps): StyleProp<ViewStyle> {
  return [
    gapStyles[gap],
    align && alignStyles[align],
    justify && justifyStyles[justify],
    isFlexible && styles.flexible,
  ];
}

export function VStack({ gap, align, justify, isFlexible, style, ...viewProps }: StackProps): ReactElement {
  return <View style={[buildStackStyle({ gap, align, justify, isFlexible }), style]} {...viewProps} />;
}

export function HStack({
  gap = 'sm',
  align = 'center',
  justify,
  isFlexible,
  isWrapping,
  style,
  ...viewProps
}: StackProps & { isWrapping?: boolean }): ReactElement {
  const stackStyle = buildStackStyle({ gap, align, justify, isFlexible });
  return <View style={[stackStyle, styles.row, isWrapping && styles.wrapping, style]} {...viewProps} />;
}

/** Buttons that share the full width, and wrap when their labels do not fit side by side. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const buttons = Children.toArray(children).filter(isValidElement);
  return (
    <HStack isWrapping>
      {buttons.map((button) => (
        <View key={button.key} style={styles.buttonCell}>
          {button}
        </View>
      ))}
    </HStack>
  );
}

const gapStyles = createVariantStyles({ ...SPACE, none: 0 }, (gap) => ({ gap }));

const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  center: { alignItems: 'center' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});

const justifyStyles = StyleSheet.create({
  'flex-start': { justifyContent: 'flex-start' },
  center: { justifyContent: 'center' },
  'space-between': { justifyContent: 'space-between' },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1 },
  buttonCell: { flexGrow: 1, minWidth: 112, maxWidth: '100%' },
});
