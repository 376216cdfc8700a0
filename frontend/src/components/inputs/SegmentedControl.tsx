import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CORNER, createThemedStyles, SPACE, type IconName } from '../../../constants';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { TouchTarget } from '../base/TouchTarget';

interface SegmentedControlProps<Value extends string> {
  /** Announced, not shown. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimaryFill' : 'textSecondary';
        return (
          <TouchTarget
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <AppText variant="strong" color={color}>
              {option.label}
            </AppText>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.inset,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.sm,
    borderRadius: CORNER.md - 1,
  },
  selectedSegment: { backgroundColor: palette.primaryFill },
}));
