import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SPACE } from '../../../constants';
import { useLayoutSize } from '../../lib';

/** Keeps the focused field's lower edge and its error text above the keyboard and the footer. */
const FOCUSED_FIELD_MARGIN = 56;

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
  footerHeight: number;
  bottomInset: number;
}

/** `children` keep their position in the tree, so crossing the breakpoint keeps their state. */
export function ScrollingContent({
  children,
  scrollKey,
  summary,
  showsSummaryOnPhone,
  centeredStyle,
  footerHeight,
  bottomInset,
}: ScrollingContentProps & FrameGeometry): ReactElement {
  const hasTwoColumns = useLayoutSize() !== 'phone' && Boolean(summary);
  const contentStyle = [styles.content, { paddingBottom: SPACE.xl + bottomInset }];
  return (
    <View style={[styles.columns, hasTwoColumns && centeredStyle]}>
      <View style={styles.mainColumn}>
        <KeyboardAwareScrollView
          key={scrollKey}
          bottomOffset={FOCUSED_FIELD_MARGIN + footerHeight}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={styles.scrollContainer}
        >
          <View style={[centeredStyle, contentStyle, hasTwoColumns && styles.besideSummary]}>
            {children}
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
