import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, SPACE, type ColorTone, type IconName } from '../../../constants';
import { AppText } from '../base/AppText';
import { Icon, IconSquare } from '../base/Icon';
import { TouchTarget } from '../base/TouchTarget';
import { useAsyncPress, type PressHandler } from '../base/use-async-press';
import { VStack } from '../layout/Stacks';

interface ListRowProps {
  title: string;
  meta?: string;
  icon?: IconName;
  tone?: ColorTone;
  /** A chip or figure at the right, in place of the chevron. With `onPress` it must not be a control. */
  trailing?: ReactNode;
  /** Further lines below `meta`. */
  children?: ReactNode;
  onPress?: PressHandler;
  isSelected?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

export function ListRow({
  title,
  meta,
  icon,
  tone,
  trailing,
  children,
  onPress,
  isSelected,
  isDisabled,
  accessibilityLabel,
  testID,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const { handlePress } = useAsyncPress(() => onPress?.());
  const content = (
    <>
      {icon && <IconSquare icon={icon} tone={isDisabled ? 'grey' : tone} />}
      <View style={styles.texts}>
        <AppText variant="strong" color={isDisabled ? 'textSecondary' : 'text'}>
          {title}
        </AppText>
        {meta ? <AppText variant="caption">{meta}</AppText> : null}
        {children}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return (
      <View style={styles.row} testID={testID}>
        {content}
      </View>
    );
  }
  return (
    <TouchTarget
      aria-label={accessibilityLabel}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      // `meta` says why the row is disabled, so it keeps its contrast.
      isDimmed={false}
      onPress={handlePress}
      style={[styles.row, isSelected && styles.selected]}
      testID={testID}
    >
      {content}
      {trailing === undefined && !isDisabled && <Icon name="chevron-forward" size={18} />}
    </TouchTarget>
  );
}

interface KeyValueRowProps {
  label: string;
  value: ReactNode;
  /** Puts `value` below `label` in the regular weight, for running text. */
  isStacked?: boolean;
}

/** `value` moves below `label` when the two do not fit one line. */
export function KeyValueRow({ label, value, isStacked }: KeyValueRowProps): ReactElement {
  const styles = useStyles();
  const isText = typeof value === 'string' || typeof value === 'number';
  if (isStacked) {
    return (
      <VStack gap="xs">
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
        {isText ? <AppText>{value}</AppText> : value}
      </VStack>
    );
  }
  return (
    <View style={styles.keyValueRow}>
      <AppText color="textSecondary" style={styles.shrinking}>
        {label}
      </AppText>
      {isText ? (
        <AppText variant="strong" style={styles.shrinking}>
          {value}
        </AppText>
      ) : (
        value
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 56,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  selected: { backgroundColor: palette.selection },
  texts: { flex: 1, gap: 2 },
  keyValueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.lg,
  },
  shrinking: { flexShrink: 1 },
}));
