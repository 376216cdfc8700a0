import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';
import { createThemedStyles, SIZE } from '../../../constants';
import { useAndroidBack, useLayoutSize } from '../../lib';
import { useOverlayStack } from '../overlays/Overlay';
import { BackActionContext } from './back-action-context';
import { BackSwipeEdge } from './BackSwipeEdge';
import { InsetBoundary } from './InsetBoundary';
import { PaneVisibilityContext } from './pane-visibility-context';
import { useTabPress } from './use-tab-press';

const SLIDE_IN_ANIMATION = FadeInRight.duration(120);

interface ListDetailLayoutProps {
  list: ReactNode;
  /** Null while nothing is selected. */
  detail: ReactNode;
  /** Fills the detail pane of a tablet while `detail` is null. Without it, `list` takes the full width. */
  placeholder?: ReactNode;
  /** On a tablet, slides `detail` over the right part of `list`, which keeps the full width. */
  isDetailFloating?: boolean;
  onCloseDetail: () => void;
}

/**
 * Two panes on a tablet. On a phone `detail` covers `list` and gets a back button.
 * Both panes keep their position in the tree, so crossing the breakpoint keeps their state.
 */
export function ListDetailLayout({
  list,
  detail,
  placeholder,
  isDetailFloating = false,
  onCloseDetail,
}: ListDetailLayoutProps): ReactElement {
  const styles = useStyles();
  const isTablet = useLayoutSize() !== 'phone';
  const isFloating = isTablet && isDetailFloating;
  const hasTwoPanes = isTablet && !isFloating && Boolean(detail || placeholder);
  const isListCovered = !isTablet && Boolean(detail);
  const isFocused = useIsFocused();
  const hasOpenOverlay = useOverlayStack(({ ids }) => ids.length > 0);
  // Enabled by a rotation, this handler would be newer than that of an open overlay, and take precedence.
  useAndroidBack(isFocused && !hasOpenOverlay && !hasTwoPanes && Boolean(detail), onCloseDetail);
  useTabPress(isFocused && isListCovered, onCloseDetail);

  return (
    <View style={styles.panes}>
      <View
        aria-hidden={isListCovered}
        collapsable={false}
        testID={isListCovered ? 'covered-screen' : 'list-pane'}
        style={hasTwoPanes ? styles.listPane : styles.fill}
      >
        <InsetBoundary consumedEdge={hasTwoPanes ? 'right' : null}>
          <PaneVisibilityContext value={isFocused && !isListCovered}>{list}</PaneVisibilityContext>
        </InsetBoundary>
      </View>
      {(hasTwoPanes || Boolean(detail)) && (
        <Animated.View
          entering={isFloating ? SLIDE_IN_ANIMATION : undefined}
          testID="detail-pane"
          style={[
            styles.detailPane,
            isTablet ? styles.fill : StyleSheet.absoluteFill,
            isFloating && styles.floatingPane,
          ]}
        >
          <InsetBoundary consumedEdge={isTablet ? 'left' : null}>
            <BackActionContext value={isTablet ? null : onCloseDetail}>
              {detail || placeholder}
            </BackActionContext>
          </InsetBoundary>
          {isListCovered && <BackSwipeEdge onBack={onCloseDetail} />}
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: palette.page },
  fill: { flex: 1 },
  listPane: { width: '45%', maxWidth: 400, borderRightWidth: 1, borderRightColor: palette.line },
  detailPane: { backgroundColor: palette.page },
  floatingPane: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: SIZE.floatingPaneWidth,
    borderLeftWidth: 1,
    borderLeftColor: palette.line,
    boxShadow: `-12px 0 32px -16px ${palette.scrim}`,
  },
}));
