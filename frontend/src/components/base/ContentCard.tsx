import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { CORNER, createThemedStyles, SPACE } from '../../../constants';
import { TouchTarget } from './TouchTarget';

interface ContentCardProps {
  children: ReactNode;
  /** Makes the card one button, so `children` must not contain a control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  isSelected?: boolean;
  /** Removes the padding, for rows, maps and photos that reach the edges. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function ContentCard({
  children,
  onPress,
  accessibilityLabel,
  isSelected,
  isFlush,
  style,
  testID,
}: ContentCardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    isFlush ? styles.flush : styles.padded,
    isSelected && styles.selected,
    style,
  ];
  if (!onPress) {
    return (
      <View style={cardStyle} testID={testID}>
        {children}
      </View>
    );
  }
  return (
    <TouchTarget
      aria-label={accessibilityLabel}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={cardStyle}
      testID={testID}
    >
      {children}
    </TouchTarget>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <ContentCard isFlush>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </ContentCard>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    backgroundColor: palette.surface,
    borderRadius: CORNER.lg,
    borderWidth: 1,
    borderColor: palette.line,
    boxShadow: `0 2px 8px ${palette.shadow}`,
  },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  flush: { overflow: 'hidden' },
  selected: { borderColor: palette.primary, backgroundColor: palette.selection },
  divider: { height: 1, backgroundColor: palette.line },
}));
