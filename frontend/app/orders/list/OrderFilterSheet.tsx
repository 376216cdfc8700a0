import { ORDER_TYPES } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ORDER_TYPE_APPEARANCE } from '../../../constants';
import {
  AdaptiveSheet,
  Button,
  ButtonRow,
  ChipBar,
  ChoiceChip,
  ColumnGrid,
  DateInput,
  InputFrame,
  SelectInput,
} from '../../../src/components';
import { useArticles } from '../../../src/hooks/use-master-data';
import { useOrderFacetCounts } from '../../../src/hooks/use-orders';
import { applySelection, type FilterControlProps } from './filter-selection';
import { StatusChips } from './StatusChips';

function TypeFilter({ baseFilter, selection, onChange }: FilterControlProps): ReactElement {
  const { t } = useTranslation();
  const { type: selectedType, ...otherFilters } = selection;
  const { data: counts = {} } = useOrderFacetCounts('type', applySelection(baseFilter, otherFilters));
  return (
    <InputFrame label={t('orders.filter.type')}>
      <ChipBar label={t('orders.filter.type')} isWrapping>
        {ORDER_TYPES.map((type) => (
          <ChoiceChip
            key={type}
            role="checkbox"
            icon={ORDER_TYPE_APPEARANCE[type].icon}
            label={t(`orders.filter.types.${type}`)}
            count={counts[type] ?? 0}
            isSelected={type === selectedType}
            onPress={() => onChange(type === selectedType ? otherFilters : { ...selection, type })}
          />
        ))}
      </ChipBar>
    </InputFrame>
  );
}

function ArticleFilter({ baseFilter, selection, onChange }: FilterControlProps): ReactElement {
  const { t } = useTranslation();
  const { articleCode: selectedCode = null, ...otherFilters } = selection;
  const { data: articles = [] } = useArticles();
  const { data: counts = {} } = useOrderFacetCounts('article', applySelection(baseFilter, otherFilters));
  const options = articles
    .filter(({ code }) => code in counts || code === selectedCode)
    .map(({ code, name }) => ({
      value: code,
      label: name,
      description: t('orders.list.count', { count: counts[code] ?? 0 }),
    }));
  return (
    <SelectInput
      label={t('common.term.article')}
      placeholder={t('common.term.all')}
      options={options}
      value={selectedCode}
      onChange={(articleCode) => onChange({ ...selection, articleCode })}
      onClear={() => onChange(otherFilters)}
    />
  );
}

function DateRangeFilter({ selection, onChange }: FilterControlProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ColumnGrid minColumnWidth={170} maxColumns={2}>
      <DateInput
        label={t('orders.filter.dateFrom')}
        placeholder={t('orders.filter.anyDate')}
        value={selection.dateFrom ?? null}
        maximumDate={selection.dateTo}
        onChange={(dateFrom) => onChange({ ...selection, dateFrom })}
        onClear={() => onChange({ ...selection, dateFrom: undefined })}
      />
      <DateInput
        label={t('orders.filter.dateTo')}
        placeholder={t('orders.filter.anyDate')}
        value={selection.dateTo ?? null}
        minimumDate={selection.dateFrom}
        onChange={(dateTo) => onChange({ ...selection, dateTo })}
        onClear={() => onChange({ ...selection, dateTo: undefined })}
      />
    </ColumnGrid>
  );
}

/** Open while it is mounted. A change applies at once, so that the counts follow it. */
export function OrderFilterSheet({
  onClose,
  ...controlProps
}: FilterControlProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { baseFilter, counts, onChange } = controlProps;
  const matchCount = counts?.matchCount ?? 0;
  return (
    <AdaptiveSheet
      isOpen
      title={t('orders.filter.title')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="outline" label={t('orders.filter.reset')} onPress={() => onChange({})} />
          <Button label={t('orders.filter.show', { count: matchCount })} onPress={onClose} />
        </ButtonRow>
      }
    >
      {baseFilter.type === undefined && <TypeFilter {...controlProps} />}
      <ArticleFilter {...controlProps} />
      <DateRangeFilter {...controlProps} />
      <InputFrame label={t('common.term.status')}>
        <ChipBar label={t('common.term.status')} isWrapping>
          <StatusChips {...controlProps} />
        </ChipBar>
      </InputFrame>
    </AdaptiveSheet>
  );
}
