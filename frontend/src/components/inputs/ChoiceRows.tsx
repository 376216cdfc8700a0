import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER, createThemedStyles, SPACE, type ColorTone, type IconName } from '../../../constants';
import { useScreenAdapters } from '../../device/screen-adapters-context';
import { AppText } from '../base/AppText';
import { Icon, IconSquare } from '../base/Icon';
import { TouchTarget } from '../base/TouchTarget';
import { VStack } from '../layout/Stacks';

interface ChoiceRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  tone?: ColorTone;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** Removes the horizontal padding, for a row inside a padded card. */
  isFlush?: boolean;
}

function ChoiceRow({
  role,
  indicator,
  label,
  description,
  icon,
  tone,
  isChecked,
  onChange,
  isFlush,
}: ChoiceRowProps & { role: 'switch' | 'radio'; indicator: ReactNode }): ReactElement {
  const styles = useStyles();
  const { playHapticFeedback } = useScreenAdapters();

  function handlePress(): void {
    playHapticFeedback('selection');
    onChange(role === 'radio' || !isChecked);
  }

  return (
    <TouchTarget
      role={role}
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isChecked}
      onPress={handlePress}
      style={[styles.row, !isFlush && styles.padded]}
    >
      {icon && <IconSquare icon={icon} tone={tone} />}
      <VStack gap="none" isFlexible>
        <AppText variant="strong">{label}</AppText>
        {description ? <AppText variant="caption">{description}</AppText> : null}
      </VStack>
      {indicator}
    </TouchTarget>
  );
}

/** The whole row is the control, because the platform's switch is too small for gloves. */
export function SwitchRow(props: ChoiceRowProps): ReactElement {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.switchTrack, props.isChecked && styles.checkedSwitchTrack]}>
      <View style={styles.switchThumb}>
        {props.isChecked && <Icon name="checkmark" size={16} color="primary" />}
      </View>
    </View>
  );
  return <ChoiceRow {...props} role="switch" indicator={indicator} />;
}

/** The box alone, for a card or row that has the checkbox role itself. */
export function CheckboxIndicator({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <Icon
      name={isChecked ? 'checkbox' : 'square-outline'}
      size={26}
      color={isChecked ? 'primary' : 'inputBorder'}
    />
  );
}

export function RadioRow(props: ChoiceRowProps): ReactElement {
  const indicator = (
    <Icon
      name={props.isChecked ? 'radio-button-on' : 'radio-button-off'}
      size={26}
      color={props.isChecked ? 'primary' : 'inputBorder'}
    />
  );
  return <ChoiceRow {...props} role="radio" indicator={indicator} />;
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  padded: { minHeight: 56, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  switchTrack: {
    width: 52,
    padding: SPACE.xs,
    borderRadius: CORNER.full,
    backgroundColor: palette.inputBorder,
  },
  checkedSwitchTrack: { alignItems: 'flex-end', backgroundColor: palette.primary },
  switchThumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.full,
    backgroundColor: palette.surface,
  },
}));
