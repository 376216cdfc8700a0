import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants';
import { VStack } from '../../src/components';

/** The padding that a `ScreenFrame` without scrolling leaves to its content. */
export function MapScreenContent({ children }: { children: ReactNode }): ReactElement {
  return (
    <VStack isFlexible style={styles.content}>
      {children}
    </VStack>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md } });
