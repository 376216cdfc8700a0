import { useEffect, type ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ContentCard, Section, SelectInput } from '../../../src/components';
import { useLocations } from '../../../src/hooks/use-master-data';
import { useTransportSuggestion } from '../../../src/hooks/use-orders';
import { joinMetaParts, useFormatters } from '../../../src/lib';
import type { BoardItem } from '../board/board-items';
import { calculateTotals } from '../totals';
import type { BulkFormValues } from './bulk-form';

interface DestinationFieldsProps {
  form: UseFormReturn<BulkFormValues>;
  /** The items without a destination. */
  items: readonly BoardItem[];
}

function DestinationField({
  form: { control, getValues, setValue },
  items,
  articleCode,
  articleName,
}: DestinationFieldsProps & { articleCode: string; articleName: string }): ReactElement {
  const { t } = useTranslation();
  const { formatAmounts } = useFormatters();
  const { data: locations = [] } = useLocations();
  const { field, fieldState } = useController({ control, name: 'destinationIds' });
  const suggestedId = useTransportSuggestion(articleCode).data?.destinationId;
  const destinationId = field.value[articleCode] ?? null;
  const totals = calculateTotals(items.filter((item) => item.articleCode === articleCode));

  useEffect(() => {
    if (suggestedId)
      setValue('destinationIds', { [articleCode]: suggestedId, ...getValues('destinationIds') });
  }, [articleCode, suggestedId, getValues, setValue]);

  /** The choice also presets every article that has no destination yet. */
  function selectDestination(selectedId: string): void {
    const presets = Object.fromEntries(items.map((item) => [item.articleCode, selectedId]));
    field.onChange({ ...presets, ...field.value, [articleCode]: selectedId });
  }

  return (
    <SelectInput
      label={articleName}
      hint={joinMetaParts([
        formatAmounts(totals),
        destinationId !== null && destinationId === suggestedId && t('dispatch.bulk.suggested'),
      ])}
      placeholder={t('dispatch.bulk.chooseDestination')}
      options={locations
        .filter(({ kind }) => kind === 'destination')
        .map(({ id, name }) => ({ value: id, label: name }))}
      value={destinationId}
      error={destinationId === null ? fieldState.error?.message : undefined}
      onChange={selectDestination}
    />
  );
}

/** One destination per article, preset with the one that the organisation last used for it. */
export function DestinationFields({ form, items }: DestinationFieldsProps): ReactElement {
  const { t } = useTranslation();
  const articleNamesByCode = new Map(items.map(({ articleCode, articleName }) => [articleCode, articleName]));
  return (
    <Section title={t('dispatch.bulk.destinations')}>
      <ContentCard>
        {Array.from(articleNamesByCode, ([code, name]) => (
          <DestinationField key={code} form={form} items={items} articleCode={code} articleName={name} />
        ))}
      </ContentCard>
    </Section>
  );
}
