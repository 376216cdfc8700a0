import { estimateLoadCount, type OrderAggregate } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyValueRow, QuantityField, UnitField, useErrorRevalidation } from '../../../src/components';
import { useArticles, useStoredLocation } from '../../../src/hooks/use-master-data';
import { joinMetaParts, readQuantityText, useFormatters } from '../../../src/lib';
import { ArticleField } from '../../shared/fields/ArticleField';
import type { RequestFormValues } from './request-schema';
import { RequestLocationField } from './RequestLocationField';
import { useRequestSource } from './use-request-source';

/** The pickup location, article, quantity and unit. A pile fixes all but the quantity. */
export function TimberFields({ base }: { base: OrderAggregate | null }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { control } = useFormContext<RequestFormValues>();
  const [source, locationId, articleCode, quantityText, unit] = useWatch({
    control,
    name: ['source', 'locationId', 'articleCode', 'quantity', 'unit'],
  });
  useErrorRevalidation({ control, name: 'quantity' }, unit);
  const { available } = useRequestSource(base);
  const { data: location } = useStoredLocation(locationId);
  const { data: articles = [] } = useArticles();
  const article = articles.find(({ code }) => code === articleCode);
  const isFromPile = Boolean(source?.pileId);
  const enteredAmount = { quantity: readQuantityText(quantityText), unit };
  const loadCount = estimateLoadCount(enteredAmount);
  const quantityHint = joinMetaParts([
    available && t('transport.request.available', { amount: formatAmount(available) }),
    loadCount !== null &&
      t('transport.request.amountInLoads', { amount: formatAmount(enteredAmount), count: loadCount }),
  ]);

  return (
    <>
      {isFromPile ? (
        <>
          <KeyValueRow label={t('common.locationKind.pickup')} value={location?.name} />
          <KeyValueRow label={t('common.term.article')} value={article?.name} />
        </>
      ) : (
        <>
          <RequestLocationField name="locationId" label={t('common.locationKind.pickup')} />
          <ArticleField
            control={control}
            name="articleCode"
            quantityName="quantity"
            unitName="unit"
            articles={articles}
          />
        </>
      )}
      <QuantityField
        control={control}
        name="quantity"
        label={t('common.term.quantity')}
        unit={unit}
        hint={quantityHint}
      />
      {!isFromPile && <UnitField control={control} name="unit" units={article?.allowedUnits} />}
    </>
  );
}
