import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BREAKPOINT, createThemedStyles, SIZE, SPACE } from '../../../constants';
import { Button, type ButtonProps } from '../base/Button';
import { ScrollingContent, type ScrollingContentProps } from './ScrollingContent';
import { TitleBar, type TitleBarProps } from './TitleBar';
import { useKeyboardLayout } from './use-keyboard-layout';

const MAX_WIDTHS = { column: SIZE.columnMaxWidth, wide: SIZE.contentMaxWidth, full: '100%' } as const;
/** Keeps the focused field's lower edge and its error text above the keyboard and the footer. */
const FOCUSED_FIELD_MARGIN = 56;

interface ScreenFrameProps extends TitleBarProps, ScrollingContentProps {
  /** Pinned below the title: a search field, filter chips or a stepper. */
  toolbar?: ReactNode;
  /** Pinned at the bottom, and above the open keyboard if there is enough height. */
  footer?: ReactNode;
  /** False for content that scrolls by itself or fills the screen. It then gets no padding. */
  isScrollable?: boolean;
  /** Defaults to `wide`, or to `full` if the frame is not scrollable. */
  width?: keyof typeof MAX_WIDTHS;
}

/** The root of every screen and pane: safe areas, title, scrolling, keyboard avoidance and footer. */
export function ScreenFrame({
  children,
  toolbar,
  footer,
  isScrollable = true,
  scrollKey,
  summary,
  showsSummaryOnPhone,
  width = isScrollable ? 'wide' : 'full',
  ...titleBarProps
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const [footerSize, setFooterSize] = useState({ width: 0, height: 0 });
  // A full-width button is hard to recognise in landscape, so the footer takes half the width there.
  const isFooterTrailing = width === 'wide' && footerSize.width >= BREAKPOINT.landscape;
  const centeredStyle: ViewStyle = { width: '100%', maxWidth: MAX_WIDTHS[width], alignSelf: 'center' };
  const contentBottomInset = footer ? 0 : insets.bottom;
  const footerHeight = footer ? footerSize.height : 0;
  const { isCompact } = useKeyboardLayout();

  return (
    <View
      style={[styles.frame, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={[styles.header, centeredStyle]}>
        <TitleBar {...titleBarProps} />
        {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      </View>
      {isScrollable ? (
        <ScrollingContent
          scrollKey={scrollKey}
          summary={summary}
          showsSummaryOnPhone={showsSummaryOnPhone}
          centeredStyle={centeredStyle}
          keyboardOffset={isCompact ? SPACE.lg : FOCUSED_FIELD_MARGIN + footerHeight}
          bottomInset={contentBottomInset}
        >
          {children}
        </ScrollingContent>
      ) : (
        <View style={[styles.fill, centeredStyle, { paddingBottom: contentBottomInset }]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView enabled={!isCompact} offset={{ opened: insets.bottom + tabBarHeight }}>
          <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
            <View onLayout={(event) => setFooterSize(event.nativeEvent.layout)} style={centeredStyle}>
              <View style={[styles.footerContent, isFooterTrailing && styles.trailingFooterContent]}>
                {footer}
              </View>
            </View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** The one large action in a `ScreenFrame` footer, sized for gloves. */
export function NextStepButton(props: Omit<ButtonProps, 'isLarge'>): ReactElement {
  return <Button {...props} isLarge />;
}

const useStyles = createThemedStyles((palette) => ({
  frame: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  // Keeps a long toast in the title bar above the content.
  header: { zIndex: 1 },
  toolbar: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md, gap: SPACE.sm },
  footer: { backgroundColor: palette.surface, borderTopWidth: 1, borderTopColor: palette.line },
  footerContent: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, gap: SPACE.sm },
  trailingFooterContent: { width: '50%', alignSelf: 'flex-end' },
}));
