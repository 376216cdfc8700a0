import { PortalProvider } from '@gorhom/portal';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DialogHost } from './DialogHost';
import { useOverlayStack } from './Overlay';
import { ToastHost } from './ToastHost';

/** Renders sheets, dialogs and toasts above `children`, and hides `children` from screen readers meanwhile. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const hasOpenOverlay = useOverlayStack(({ ids }) => ids.length > 0);
  return (
    <View style={styles.fill}>
      <PortalProvider>
        <View
          aria-hidden={hasOpenOverlay}
          collapsable={false}
          testID="overlay-background"
          style={styles.fill}
        >
          {children}
        </View>
        <DialogHost />
      </PortalProvider>
      <ToastHost />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
