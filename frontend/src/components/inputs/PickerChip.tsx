import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../constants';
import { OptionPicker, type PickerOption } from '../overlays/OptionPicker';
import { ChoiceChip } from './ChoiceChips';

interface PickerChipProps<Value extends string> {
  label: string;
  icon?: IconName;
  options: readonly PickerOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Makes the chip a filter, which is highlighted while set and can be reset to "All". */
  onClear?: () => void;
}

export function PickerChip<Value extends string>({
  label,
  icon,
  options,
  value,
  onChange,
  onClear,
}: PickerChipProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <ChoiceChip
        role="button"
        icon={icon}
        label={selectedOption?.label ?? label}
        isSelected={onClear !== undefined && value !== null}
        onPress={() => setIsOpen(true)}
      />
      <OptionPicker
        isOpen={isOpen}
        title={label}
        options={options}
        value={value}
        action={onClear && { variant: 'outline', label: t('common.term.all'), onPress: onClear }}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
