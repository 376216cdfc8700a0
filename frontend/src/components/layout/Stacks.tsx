import { Children, isValidElement, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { SPACE } from '../../../constants';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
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
  const layoutStyle = { gap: gap === 'none' ? 0 : SPACE[gap], alignItems: align, justifyContent: justify };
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1 },
  buttonCell: { flexGrow: 1, minWidth: 112, maxWidth: '100%' },
});
