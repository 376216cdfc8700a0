import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../../constants';
import { useAndroidBack, useLayoutSize } from '../../lib';
import { BackActionContext } from './back-action-context';
import { InsetBoundary } from './InsetBoundary';

interface ListDetailLayoutProps {
  list: ReactNode;
  /** Null while nothing is selected. */
  detail: ReactNode;
  /** Fills the detail pane of a tablet while `detail` is null. Without it, `list` takes the full width. */
  placeholder?: ReactNode;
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
  onCloseDetail,
}: ListDetailLayoutProps): ReactElement {
  const styles = useStyles();
  const isTablet = useLayoutSize() !== 'phone';
  const hasTwoPanes = isTablet && Boolean(detail || placeholder);
  const isListCovered = !isTablet && Boolean(detail);
  useAndroidBack(useIsFocused() && isListCovered, onCloseDetail);

  return (
    <View style={styles.panes}>
      <View
        aria-hidden={isListCovered}
        testID={isListCovered ? 'covered-screen' : 'list-pane'}
        style={hasTwoPanes ? styles.listPane : styles.fill}
      >
        <InsetBoundary consumedEdge={hasTwoPanes ? 'right' : null}>{list}</InsetBoundary>
      </View>
      {(hasTwoPanes || isListCovered) && (
        <View
          testID="detail-pane"
          style={[styles.detailPane, isTablet ? styles.fill : StyleSheet.absoluteFill]}
        >
          <InsetBoundary consumedEdge={isTablet ? 'left' : null}>
            <BackActionContext value={isTablet ? null : onCloseDetail}>
              {detail || placeholder}
            </BackActionContext>
          </InsetBoundary>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: palette.page },
  fill: { flex: 1 },
  listPane: { width: '45%', maxWidth: 400, borderRightWidth: 1, borderRightColor: palette.line },
  detailPane: { backgroundColor: palette.page },
}));
