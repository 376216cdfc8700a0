import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, Platform, TextInput, type ScrollView, type View } from 'react-native';

/** Keeps the label above the input in view. */
const LABEL_MARGIN = 40;

interface ScrollRefs {
  scrollViewRef: RefObject<ScrollView | null>;
  /** For the only child of the scroll view. */
  contentRef: RefObject<View | null>;
}

/**
 * Scrolls to the focused input once the keyboard has shrunk a sheet or dialog.
 * Android's scroll view does that by itself.
 */
export function useFocusedInputScroll(): ScrollRefs {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    if (Platform.OS !== 'ios') return undefined;
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      // The callback does not run for an input outside the content.
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - LABEL_MARGIN) });
      });
    });
    return () => subscription.remove();
  }, []);

  return { scrollViewRef, contentRef };
}
