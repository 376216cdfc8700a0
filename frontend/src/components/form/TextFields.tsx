import { removeUnstorableCharacters, type Unit } from '@stammweg/domain';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants';
import { AppText } from '../base/AppText';
import { IconButton } from '../base/Button';
import { LabelledInput, type LabelledInputProps } from '../inputs/LabelledInput';
import type { FieldBinding } from './field-binding';
import { useInputController } from './use-input-controller';

export type TextFieldProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  Omit<LabelledInputProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'>;

/** Pass `multiline` for notes and descriptions. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const { ref, value, onChange, onBlur, error } = useInputController({ control, name });
  return (
    <LabelledInput
      {...inputProps}
      ref={ref}
      value={value ?? ''}
      onChangeText={(text) => onChange(removeUnstorableCharacters(text))}
      onBlur={onBlur}
      error={error}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="textSecondary"
          label={t(isVisible ? 'common.form.hidePassword' : 'common.form.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

interface QuantitySuffix {
  unit?: Unit | null;
  /** For a measure that is not a timber unit, such as hours. */
  suffix?: string;
}

/** Holds the typed text. Validate it with `createDecimalSchema`, which yields the number. */
export function QuantityField<Values extends FieldValues, Output>({
  unit,
  suffix,
  ...fieldProps
}: TextFieldProps<Values, Output> & QuantitySuffix): ReactElement {
  const { t } = useTranslation();
  const suffixText = unit ? t(`common.unit.${unit}`) : suffix;
  return (
    <TextField
      inputMode={unit === 'pcs' ? 'numeric' : 'decimal'}
      selectTextOnFocus
      trailing={
        suffixText ? (
          <AppText variant="strong" color="textSecondary" style={styles.suffix}>
            {suffixText}
          </AppText>
        ) : null
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({ suffix: { paddingRight: SPACE.md } });
