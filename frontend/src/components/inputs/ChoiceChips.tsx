import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { CORNER, createThemedStyles, SPACE, type IconName } from '../../../constants';
import { useFormatters } from '../../lib';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { TouchTarget } from '../base/TouchTarget';

interface ChoiceChipProps {
  label: string;
  count?: number;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
  /** `radio` for one of several, `checkbox` for a toggle, `button` for a chip that opens a picker. */
  role?: 'radio' | 'checkbox' | 'button';
}

export function ChoiceChip({
  label,
  count,
  icon,
  isSelected,
  onPress,
  role = 'radio',
}: ChoiceChipProps): ReactElement {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const secondaryColor = isSelected ? 'onPrimaryFill' : 'textSecondary';
  return (
    <TouchTarget
      role={role}
      aria-label={count === undefined ? label : `${label} (${count})`}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={16} color={secondaryColor} />}
        <AppText variant="label" color={isSelected ? 'onPrimaryFill' : 'text'} style={styles.label}>
          {label}
        </AppText>
        {count !== undefined && (
          <AppText variant="caption" color={secondaryColor} isTabular>
            {formatNumber(count)}
          </AppText>
        )}
        {role === 'button' && <Icon name="chevron-down" size={14} color={secondaryColor} />}
      </View>
    </TouchTarget>
  );
}

interface ChipBarProps {
  /** Announced, not shown. */
  label: string;
  /** Wraps onto further lines instead of scrolling horizontally. */
  isWrapping?: boolean;
  children: ReactNode;
}

/** A row of `ChoiceChip`s. When it scrolls, it extends over its parent's standard horizontal padding. */
export function ChipBar({ label, isWrapping, children }: ChipBarProps): ReactElement {
  const styles = useStyles();
  if (isWrapping) {
    return (
      <View role="group" aria-label={label} style={styles.wrappingBar}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollingBar}
      contentContainerStyle={styles.scrollingContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  target: { justifyContent: 'center', flexShrink: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 40,
    paddingHorizontal: 14,
    borderRadius: CORNER.full,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  selectedChip: { borderColor: palette.primaryFill, backgroundColor: palette.primaryFill },
  label: { flexShrink: 1 },
  wrappingBar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  scrollingBar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  scrollingContent: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
}));
