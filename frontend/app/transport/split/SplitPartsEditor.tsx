import {
  calculateSplitRemainder,
  divideIntoLoads,
  isSplitBalanced,
  LIMITS,
  TYPICAL_LOAD_QUANTITY,
  type Amount,
} from '@stammweg/domain';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useFieldArray, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE, TEXT_STYLES } from '../../../constants';
import {
  Banner,
  Button,
  ButtonRow,
  HStack,
  IconButton,
  QuantityField,
  VStack,
} from '../../../src/components';
import { readQuantityText, useFormatters } from '../../../src/lib';
import type { PartsFormValues } from './split-parts';

function RemainderBanner({ total, quantities }: { total: Amount; quantities: number[] }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { errors } = useFormState<PartsFormValues>({ name: 'parts' });
  if (isSplitBalanced(total.quantity, quantities)) {
    return <Banner tone="green" message={t('transport.split.balanced', { amount: formatAmount(total) })} />;
  }
  const remainder = calculateSplitRemainder(total.quantity, quantities);
  const amount = formatAmount({ quantity: Math.abs(remainder), unit: total.unit });
  const message = t(remainder > 0 ? 'transport.split.remainder' : 'transport.split.excess', { amount });
  const refusal = errors.parts?.root?.message;
  return <Banner tone={refusal ? 'red' : 'amber'} title={refusal} message={message} />;
}

/** Returns null if the unit has no typical load, or the loads are too few or too many for a split. */
function listTruckLoads({ quantity, unit }: Amount): number[] | null {
  const loadQuantity = TYPICAL_LOAD_QUANTITY[unit];
  if (loadQuantity === null || quantity <= loadQuantity || quantity > loadQuantity * LIMITS.maxSplitParts)
    return null;
  return divideIntoLoads(quantity, loadQuantity);
}

interface SplitPartsEditorProps {
  total: Amount;
  offersTruckLoads?: boolean;
  renderPartFields?: (index: number) => ReactNode;
}

/** Edits `parts` of the enclosing `FormProvider`. */
export function SplitPartsEditor({
  total,
  offersTruckLoads = true,
  renderPartFields,
}: SplitPartsEditorProps): ReactElement {
  const { t } = useTranslation();
  const { formatDecimalInput } = useFormatters();
  const { control } = useFormContext<PartsFormValues>();
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'parts' });
  const quantities = useWatch({ control, name: 'parts' }).map((part) => readQuantityText(part.quantity));
  const truckLoads = offersTruckLoads ? listTruckLoads(total) : null;

  function buildPart(quantity: number): PartsFormValues['parts'][number] {
    return { quantity: quantity > 0 ? formatDecimalInput(quantity) : '', recipient: null };
  }

  return (
    <VStack>
      <RemainderBanner total={total} quantities={quantities} />
      {fields.map(({ id }, index) => (
        <Fragment key={id}>
          <HStack align="flex-start">
            <VStack isFlexible>
              <QuantityField
                control={control}
                name={`parts.${index}.quantity`}
                label={t('transport.split.part', { number: index + 1 })}
                unit={total.unit}
              />
            </VStack>
            {fields.length > LIMITS.minSplitParts && (
              <IconButton
                icon="trash-outline"
                color="textSecondary"
                label={t('transport.split.removePart', { number: index + 1 })}
                onPress={() => remove(index)}
                style={styles.removeButton}
              />
            )}
          </HStack>
          {renderPartFields?.(index)}
        </Fragment>
      ))}
      <ButtonRow>
        <Button
          variant="outline"
          icon="add"
          label={t('transport.split.addPart')}
          isDisabled={fields.length >= LIMITS.maxSplitParts}
          onPress={() => append(buildPart(calculateSplitRemainder(total.quantity, quantities)))}
        />
        {truckLoads && (
          <Button
            variant="outline"
            icon="material:truck-outline"
            label={t('transport.split.intoTruckLoads')}
            onPress={() => replace(truckLoads.map(buildPart))}
          />
        )}
      </ButtonRow>
    </VStack>
  );
}

const styles = StyleSheet.create({ removeButton: { marginTop: TEXT_STYLES.label.lineHeight + SPACE.xs } });
