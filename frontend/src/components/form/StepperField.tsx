import { sumQuantities, type Unit } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '../../../constants';
import { useScreenAdapters } from '../../device/screen-adapters-context';
import { readQuantityText, useFormatters } from '../../lib';
import { IconButton } from '../base/Button';
import { QuantityField, type TextFieldProps } from './TextFields';

interface StepperProps {
  unit?: Unit;
  maximum: number;
}

/** A positive quantity that can be typed, or changed by one with buttons sized for gloves. */
export function StepperField<Values extends FieldValues, Output>({
  maximum,
  ...fieldProps
}: TextFieldProps<Values, Output> & StepperProps): ReactElement {
  const { t } = useTranslation();
  const { formatDecimalInput } = useFormatters();
  const { playHapticFeedback } = useScreenAdapters();
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const quantity = readQuantityText(field.value);

  function addToQuantity(difference: number): void {
    playHapticFeedback('selection');
    field.onChange(formatDecimalInput(sumQuantities([quantity, difference])));
  }

  return (
    <QuantityField
      {...fieldProps}
      isKeyFigure
      leading={
        <IconButton
          variant="outline"
          icon="material:minus-thick"
          label={t('transport.stepper.decrease')}
          isDisabled={quantity <= 1}
          onPress={() => addToQuantity(-1)}
          style={styles.button}
        />
      }
      trailing={
        <IconButton
          variant="outline"
          icon="material:plus-thick"
          label={t('transport.stepper.increase')}
          isDisabled={quantity + 1 > maximum}
          onPress={() => addToQuantity(1)}
          style={styles.button}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ button: { width: 72, height: SIZE.nextStepButton, margin: SPACE.xs } });
