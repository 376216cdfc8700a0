import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER, createThemedStyles, SIZE, SPACE } from '../../../constants';

interface DialogPanelProps {
  /** A fixed height instead of the content's, as a virtualised list needs. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** A panel centred in the part of an `Overlay` that the keyboard leaves free. */
export function DialogPanel({ isFullHeight, children }: DialogPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return (
    <View
      style={[
        styles.container,
        { marginTop: insets.top, marginBottom: Math.max(insets.bottom, keyboardHeight) },
      ]}
    >
      <View style={[styles.panel, isFullHeight && styles.fullHeightPanel]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.lg,
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    maxWidth: SIZE.dialogMaxWidth,
    flexShrink: 1,
    borderRadius: CORNER.xl,
    backgroundColor: palette.surface,
    overflow: 'hidden',
  },
  fullHeightPanel: { height: 680 },
}));
