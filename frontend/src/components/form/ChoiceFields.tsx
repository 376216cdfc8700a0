import { UNITS, type Unit } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useController, type FieldValues, type RefCallBack } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIZE } from '../../../constants';
import { AppText } from '../base/AppText';
import { SwitchRow } from '../inputs/ChoiceRows';
import { InputFrame } from '../inputs/InputFrame';
import { DateInput, SelectInput, type DateInputProps, type SelectInputProps } from '../inputs/PickerInputs';
import { SegmentedControl } from '../inputs/SegmentedControl';
import { VStack } from '../layout/Stacks';
import type { FieldBinding } from './field-binding';
import { useInputController } from './use-input-controller';

interface PickerBinding<Values extends FieldValues, Output> extends FieldBinding<Values, Output> {
  /** Also adds a button that sets the value to null. */
  isOptional?: boolean;
  /** Runs after the user picked a value, for example to preset dependent fields. */
  onValueChange?: (value: string) => void;
}

interface BoundPickerProps {
  ref: RefCallBack;
  value: string | null;
  error: string | undefined;
  onChange: (value: string) => void;
  onClear: (() => void) | undefined;
}

function usePickerBinding<Values extends FieldValues, Output>({
  control,
  name,
  isOptional,
  onValueChange,
}: PickerBinding<Values, Output>): BoundPickerProps {
  const { ref, value, onChange, error } = useInputController({ control, name });
  return {
    ref,
    value,
    error,
    onChange: (pickedValue) => {
      onChange(pickedValue);
      onValueChange?.(pickedValue);
    },
    onClear: isOptional ? () => onChange(null) : undefined,
  };
}

export function SelectField<Values extends FieldValues, Output>(
  props: PickerBinding<Values, Output> & Omit<SelectInputProps, keyof BoundPickerProps>,
): ReactElement {
  const boundProps = usePickerBinding(props);
  return <SelectInput {...props} {...boundProps} />;
}

export function DateField<Values extends FieldValues, Output>(
  props: PickerBinding<Values, Output> & Omit<DateInputProps, keyof BoundPickerProps>,
): ReactElement {
  const boundProps = usePickerBinding(props);
  return <DateInput {...props} {...boundProps} />;
}

interface UnitFieldProps {
  /** The article's allowed units. */
  units?: readonly Unit[];
  isDisabled?: boolean;
}

export function UnitField<Values extends FieldValues, Output>({
  control,
  name,
  units = UNITS,
  isDisabled,
}: FieldBinding<Values, Output> & UnitFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const selectedUnit = units.find((unit) => unit === field.value);
  const label = t('common.term.unit');
  const unitName = selectedUnit && t(`common.unitName.${selectedUnit}`);
  const error = fieldState.error?.message;
  if (unitName && units.length === 1) {
    return (
      <InputFrame label={label} error={error}>
        <VStack justify="center" style={styles.fixedUnit}>
          <AppText>{unitName}</AppText>
        </VStack>
      </InputFrame>
    );
  }
  return (
    <InputFrame label={label} hint={unitName} error={error}>
      <SegmentedControl
        label={label}
        options={units.map((unit) => ({ value: unit, label: t(`common.unit.${unit}`) }))}
        value={selectedUnit ?? null}
        onChange={field.onChange}
        isDisabled={isDisabled}
      />
    </InputFrame>
  );
}

interface SwitchFieldProps {
  label: string;
  description?: string;
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FieldBinding<Values, Output> & SwitchFieldProps): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow {...rowProps} isFlush isChecked={field.value} onChange={field.onChange} />;
}

const styles = StyleSheet.create({ fixedUnit: { minHeight: SIZE.touchTarget } });
