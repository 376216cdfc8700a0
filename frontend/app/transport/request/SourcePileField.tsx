import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectInput } from '../../../src/components';
import { useReadyTimber } from '../../../src/hooks/use-orders';
import { joinMetaParts, useFormatters } from '../../../src/lib';
import type { RequestFormValues } from './request-schema';
import { getPileTimber } from './request-values';

/** Offers the piles of `sourceOrderId`, or without it all ready timber and also no pile at all. */
export function SourcePileField({ sourceOrderId }: { sourceOrderId?: string }): ReactElement | null {
  const { t } = useTranslation();
  const { formatAmount, formatDecimalInput } = useFormatters();
  const { control, getValues, reset, setValue } = useFormContext<RequestFormValues>();
  const source = useWatch({ control, name: 'source' });
  const isOptional = sourceOrderId === undefined;
  const { data: readyPiles = [] } = useReadyTimber({ orderId: sourceOrderId, includeExhausted: !isOptional });
  if (readyPiles.length === 0) return null;

  function selectPile(pileId: string): void {
    const readyPile = readyPiles.find(({ pile }) => pile.id === pileId);
    if (!readyPile) return;
    const timber = getPileTimber(readyPile);
    const values = getValues();
    // Without a `source`, `quantity` was typed or copied, and is not another pile's remainder.
    const keepsQuantity =
      values.source === null &&
      values.quantity !== '' &&
      values.articleCode === timber.articleCode &&
      values.unit === timber.unit;
    const remainder = timber.quantity > 0 ? formatDecimalInput(timber.quantity) : '';
    const { quantity, parts } = keepsQuantity ? values : { quantity: remainder, parts: [] };
    // A different article resets `destinationId`, so that `useArticleSuggestion` presets it again.
    const destinationId = timber.articleCode === values.articleCode ? values.destinationId : null;
    // The form hides `eudrReference` for a pile, so a typed value must not override that of the felling order.
    reset(
      { ...values, ...timber, quantity, destinationId, parts, eudrReference: '' },
      { keepDefaultValues: true, keepIsSubmitted: true },
    );
  }

  const options = readyPiles.map(({ pile, balance, locationName, articleName }) => ({
    value: pile.id,
    label: joinMetaParts([locationName, t('common.pile.name', { number: pile.number })]),
    description: joinMetaParts([
      articleName,
      formatAmount({ quantity: Math.max(0, balance.remaining), unit: pile.unit }),
    ]),
  }));
  return (
    <SelectInput
      label={t('common.term.pile')}
      placeholder={t('transport.request.noSource')}
      options={options}
      value={source?.pileId ?? null}
      onChange={selectPile}
      isOptional={isOptional}
      onClear={isOptional ? () => setValue('source', null, { shouldDirty: true }) : undefined}
    />
  );
}
