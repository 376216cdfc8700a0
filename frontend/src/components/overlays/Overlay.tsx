import { Portal } from '@gorhom/portal';
import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { usePalette } from '../../../constants';
import { useAndroidBack } from '../../lib';
import { usePressCooldown } from '../base/use-press-cooldown';

/** The ids of the open overlays, with the topmost last. */
export const useOverlayStack = create<{ ids: string[] }>(() => ({ ids: [] }));

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A modal layer above the whole app. It uses a portal instead of `Modal`, because iOS presents only one
 * `Modal` at a time. `children` therefore see the app's root contexts, not those of the calling screen.
 */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  const id = useId();
  const palette = usePalette();
  const isCovered = useOverlayStack(({ ids }) => ids.includes(id) && ids.at(-1) !== id);
  const { isCoolingDown } = usePressCooldown(true);
  useAndroidBack(true, onClose);

  useEffect(() => {
    Keyboard.dismiss();
    useOverlayStack.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOverlayStack.setState(({ ids }) => ({ ids: ids.filter((openId) => openId !== id) }));
  }, [id]);

  return (
    <Portal name={id}>
      <View
        key={id}
        role="dialog"
        aria-label={label}
        aria-modal={!isCovered}
        aria-hidden={isCovered}
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={styles.layer}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={isCoolingDown ? undefined : onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
        />
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', inset: 0, overflow: 'hidden' } });
