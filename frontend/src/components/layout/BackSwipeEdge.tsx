import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SPACE } from '../../../constants';

const MIN_SWIPE_DISTANCE = 40;

/** The swipe from the left edge that iOS users expect, for a pane that covers a screen without being pushed. */
export function BackSwipeEdge({ onBack }: { onBack: () => void }): ReactElement | null {
  if (Platform.OS !== 'ios') return null;

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX > MIN_SWIPE_DISTANCE) onBack();
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={styles.edge} />
    </GestureDetector>
  );
}

// As wide as a screen's padding, so that it covers no content.
const styles = StyleSheet.create({
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: SPACE.lg },
});
