import type { OrderAggregate } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ContentCard, SwitchRow } from '../../../src/components';
import { readQuantityText, useFormatters } from '../../../src/lib';
import { divideInHalf } from '../split/split-parts';
import { SplitPartsEditor } from '../split/SplitPartsEditor';
import type { RequestFormValues } from './request-schema';
import { SourcePileField } from './SourcePileField';
import { TimberFields } from './TimberFields';
import { UnlinkedPileWarning } from './UnlinkedPileWarning';

export interface TimberStepProps {
  base: OrderAggregate | null;
  canSelectPile: boolean;
  /** Limits the selectable piles to those of this felling order. */
  sourceOrderId?: string;
}

export function TimberStep({ base, canSelectPile, sourceOrderId }: TimberStepProps): ReactElement {
  const { t } = useTranslation();
  const { formatDecimalInput } = useFormatters();
  const { control, setValue } = useFormContext<RequestFormValues>();
  const [quantityText, unit, parts] = useWatch({ control, name: ['quantity', 'unit', 'parts'] });
  const [source, locationId, articleCode] = useWatch({
    control,
    name: ['source', 'locationId', 'articleCode'],
  });
  // An imported freight order has a `pileNumber` but no `source`.
  const hasPile = Boolean(source ?? base?.order.pileNumber);
  const total = { quantity: readQuantityText(quantityText), unit };
  const isSplit = parts.length > 0;

  function toggleSplit(isChecked: boolean): void {
    const quantities = isChecked ? divideInHalf(total) : [];
    const newParts = quantities.map((quantity) => ({
      quantity: formatDecimalInput(quantity),
      recipient: null,
    }));
    setValue('parts', newParts, { shouldDirty: true });
  }

  return (
    <>
      <ContentCard>
        {canSelectPile && <SourcePileField sourceOrderId={sourceOrderId} />}
        <TimberFields base={base} />
      </ContentCard>
      {!hasPile && locationId && articleCode ? (
        <UnlinkedPileWarning
          locationId={locationId}
          articleCode={articleCode}
          canSelectPile={canSelectPile}
        />
      ) : null}
      <ContentCard>
        <SwitchRow
          isFlush
          label={t('transport.split.toggle')}
          description={t('transport.split.toggleDescription')}
          isChecked={isSplit}
          onChange={toggleSplit}
        />
        {isSplit && <SplitPartsEditor total={total} />}
      </ContentCard>
    </>
  );
}
