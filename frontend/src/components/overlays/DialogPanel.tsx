import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER, createThemedStyles, SIZE, SPACE } from '../../../constants';
import { useKeyboardLayout } from '../layout/use-keyboard-layout';

interface DialogPanelProps {
  /** A fixed height instead of the content's, as a virtualised list needs. */
  isFullHeight?: boolean;
  children: ReactNode;
  /** Hidden while the keyboard leaves too little height for both it and a field. */
  footer: ReactNode;
}

/** A panel centred in the part of an `Overlay` that the keyboard leaves free. */
export function DialogPanel({ isFullHeight, children, footer }: DialogPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { keyboardHeight, isCompact } = useKeyboardLayout();
  return (
    <View
      style={[
        styles.container,
        { marginTop: insets.top, marginBottom: Math.max(insets.bottom, keyboardHeight) },
      ]}
    >
      <View style={[styles.panel, isFullHeight && styles.fullHeightPanel]}>
        {children}
        <View style={isCompact && styles.hidden}>{footer}</View>
      </View>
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
  hidden: { display: 'none' },
}));
