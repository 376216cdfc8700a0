import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** A header, one field and a footer need this much height above the keyboard. */
const MIN_REGULAR_HEIGHT = 260;

interface KeyboardLayout {
  /** 0 while the keyboard is closed. */
  keyboardHeight: number;
  /** Whether a footer above the keyboard would cover the focused field, as on a phone in landscape. */
  isCompact: boolean;
}

export function useKeyboardLayout(): KeyboardLayout {
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return {
    keyboardHeight,
    isCompact: keyboardHeight > 0 && windowHeight - keyboardHeight < MIN_REGULAR_HEIGHT,
  };
}
