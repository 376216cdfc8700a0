import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SPACE, type IconName } from '../../../constants';
import { useScreenAdapters } from '../../device/screen-adapters-context';
import { useLanguage } from '../../i18n';
import { toPlainDate, useFormatters } from '../../lib';
import { AppText } from '../base/AppText';
import { IconButton, type ButtonProps } from '../base/Button';
import { Icon } from '../base/Icon';
import { TouchTarget } from '../base/TouchTarget';
import { OptionPicker, type PickerOption } from '../overlays/OptionPicker';
import { InputFrame, useInputStyles, type InputFrameProps } from './InputFrame';

interface PickerInputProps extends InputFrameProps {
  placeholder?: string;
  isDisabled?: boolean;
  /** Adds a button that removes the value. */
  onClear?: () => void;
  ref?: Ref<View>;
}

interface PickerButtonProps extends PickerInputProps {
  valueText: string | undefined;
  icon: IconName;
  onPress: () => void;
}

/** Looks like an input and opens a picker. Its accessible name is `label: valueText`. */
export function PickerButton({
  valueText,
  placeholder,
  icon,
  onPress,
  onClear,
  isDisabled,
  ref,
  ...frameProps
}: PickerButtonProps): ReactElement {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const { label, error } = frameProps;
  const displayedText = valueText ?? placeholder ?? t('common.form.choose');
  const isClearable = onClear && valueText !== undefined && !isDisabled;

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <InputFrame {...frameProps}>
      <View style={[inputStyles.box, Boolean(error) && inputStyles.invalidBox]}>
        <TouchTarget
          ref={ref}
          aria-label={`${label}: ${displayedText}`}
          accessibilityHint={error}
          disabled={isDisabled}
          onPress={handlePress}
          style={styles.button}
        >
          <AppText variant="bodyLarge" color={valueText ? 'text' : 'textSecondary'} style={inputStyles.fill}>
            {displayedText}
          </AppText>
          {!isClearable && <Icon name={icon} />}
        </TouchTarget>
        {isClearable && (
          <IconButton
            icon="close-circle"
            color="textSecondary"
            label={t('common.form.clearField', { label })}
            onPress={onClear}
          />
        )}
      </View>
    </InputFrame>
  );
}

export interface SelectInputProps<Value extends string = string> extends PickerInputProps {
  options: readonly PickerOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** A button below the options, such as "New map pin". */
  pickerAction?: ButtonProps;
}

export function SelectInput<Value extends string>({
  options,
  value,
  onChange,
  pickerAction,
  ...buttonProps
}: SelectInputProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerButton
        {...buttonProps}
        valueText={selectedOption?.label}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <OptionPicker
        isOpen={isOpen}
        title={buttonProps.label}
        options={options}
        value={value}
        action={pickerAction}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export interface DateInputProps extends PickerInputProps {
  /** A plain date. Null and the empty string both mean that none is set. */
  value: string | null;
  onChange: (date: string) => void;
  minimumDate?: string | null;
  maximumDate?: string | null;
}

export function DateInput({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...buttonProps
}: DateInputProps): ReactElement {
  const { DatePicker } = useScreenAdapters();
  const { formatDay } = useFormatters();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);

  function getInitialDate(): string {
    const date = value || toPlainDate(new Date());
    if (minimumDate && date < minimumDate) return minimumDate;
    return maximumDate && date > maximumDate ? maximumDate : date;
  }

  function handleSelect(date: string): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <View>
      <PickerButton
        {...buttonProps}
        valueText={value ? formatDay(value) : undefined}
        icon="calendar-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          label={buttonProps.label}
          value={getInitialDate()}
          minimumDate={minimumDate || undefined}
          maximumDate={maximumDate || undefined}
          language={language}
          onSelect={handleSelect}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    paddingVertical: SPACE.sm,
  },
});
