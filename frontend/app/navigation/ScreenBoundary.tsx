import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackActionContext, CrashBoundary, PaneVisibilityContext } from '../../src/components';

interface ScreenBoundaryProps {
  onBack: (() => void) | null;
  children: ReactNode;
}

/** Wraps every screen: supplies its back action, contains its crashes and hides it from screen readers while covered. */
export function ScreenBoundary({ onBack, children }: ScreenBoundaryProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <View
      aria-hidden={!isFocused}
      // Without it, each change of `aria-hidden` detaches and reattaches the native children.
      collapsable={false}
      testID={isFocused ? 'focused-screen' : 'covered-screen'}
      style={styles.screen}
    >
      <BackActionContext value={onBack}>
        <PaneVisibilityContext value={isFocused}>
          <CrashBoundary>{children}</CrashBoundary>
        </PaneVisibilityContext>
      </BackActionContext>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
