import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type HostInstance, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { SPACE } from '../../../constants';
import { useLayoutSize } from '../../lib';
import { FocusInputContext } from '../inputs/focus-input-context';

/** Keeps the label in view when the content scrolls to an input. */
const LABEL_MARGIN = 72;

export interface ScrollingContentProps {
  children: ReactNode;
  /** Changing it remounts `children` at the top, for example on a form's next step. */
  scrollKey?: string | number;
  /** A live summary or document. A tablet shows it beside `children`, in a column that scrolls separately. */
  summary?: ReactNode;
  /** Whether a phone shows `summary` below `children`. */
  showsSummaryOnPhone?: boolean;
}

interface FrameGeometry {
  centeredStyle: ViewStyle;
  /** The distance that the focused field keeps from the keyboard. */
  keyboardOffset: number;
  bottomInset: number;
}

/** `children` keep their position in the tree, so crossing the breakpoint keeps their state. */
export function ScrollingContent({
  children,
  scrollKey,
  summary,
  showsSummaryOnPhone,
  centeredStyle,
  keyboardOffset,
  bottomInset,
}: ScrollingContentProps & FrameGeometry): ReactElement {
  const hasTwoColumns = useLayoutSize() !== 'phone' && Boolean(summary);
  const contentStyle = [styles.content, { paddingBottom: SPACE.xl + bottomInset }];
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  // A phone scrolls by itself only to a focused text input, and not to a picker.
  function focusInput(input: HostInstance): void {
    if (!contentRef.current) return;
    input.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - LABEL_MARGIN), animated: false });
      input.focus();
    });
  }

  return (
    <View style={[styles.columns, hasTwoColumns && centeredStyle]}>
      <View style={styles.mainColumn}>
        <KeyboardAwareScrollView
          key={scrollKey}
          ref={scrollViewRef}
          bottomOffset={keyboardOffset}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={styles.scrollContainer}
        >
          <View
            ref={contentRef}
            collapsable={false}
            style={[centeredStyle, contentStyle, hasTwoColumns && styles.besideSummary]}
          >
            <FocusInputContext value={focusInput}>{children}</FocusInputContext>
            {!hasTwoColumns && showsSummaryOnPhone && summary}
          </View>
        </KeyboardAwareScrollView>
      </View>
      {hasTwoColumns && (
        <View style={styles.summaryColumn}>
          <KeyboardAwareScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[contentStyle, styles.summary]}
          >
            {summary}
          </KeyboardAwareScrollView>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  mainColumn: { flex: 3 },
  summaryColumn: { flex: 2 },
  scrollContainer: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, gap: SPACE.lg },
  besideSummary: { paddingRight: SPACE.md },
  summary: { paddingLeft: SPACE.md },
});
