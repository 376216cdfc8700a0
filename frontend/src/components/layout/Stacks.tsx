import { Children, isValidElement, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createVariantStyles, SPACE } from '../../../constants';

interface StackProps extends ViewProps {
  gap?: keyof typeof gapStyles;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  /** Takes the parent's remaining space. */
  isFlexible?: boolean;
  ref?: Ref<View>;
}

export function VStack({
  gap = 'md',
  align,
  justify,
  isFlexible,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const layoutStyle = [gapStyles[gap], align && alignStyles[align], justify && justifyStyles[justify]];
  return <View style={[layoutStyle, isFlexible && styles.flexible, style]} {...viewProps} />;
}

export function HStack({
  gap = 'sm',
  align = 'center',
  isWrapping,
  style,
  ...stackProps
}: StackProps & { isWrapping?: boolean }): ReactElement {
  return (
    <VStack
      gap={gap}
      align={align}
      style={[styles.row, isWrapping && styles.wrapping, style]}
      {...stackProps}
    />
  );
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
