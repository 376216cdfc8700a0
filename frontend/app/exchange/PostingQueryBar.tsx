import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipBar, ChoiceChip, PickerChip, useAsyncPress } from '../../src/components';
import { usePositionPrompt } from '../permissions/use-position-prompt';
import { POSTING_SORTS, type PostingQuery } from './posting-query';
import type { PostingItem } from './use-posting-list';

const RADIUS_OPTIONS_KM = [10, 25, 50, 100];

interface PostingQueryBarProps {
  query: PostingQuery;
  onChange: (query: PostingQuery) => void;
  openItems: readonly PostingItem[];
  hasPosition: boolean;
}

export function PostingQueryBar({
  query,
  onChange,
  openItems,
  hasPosition,
}: PostingQueryBarProps): ReactElement {
  const { t } = useTranslation();
  const positionPrompt = useAsyncPress(usePositionPrompt());
  const articleNames = new Map(openItems.map(({ articleCode, articleName }) => [articleCode, articleName]));
  const sorts = POSTING_SORTS.filter((sort) => hasPosition || sort !== 'distance');
  return (
    <ChipBar label={t('exchange.filters')}>
      <PickerChip
        label={t('exchange.sortBy')}
        icon="swap-vertical-outline"
        options={sorts.map((sort) => ({ value: sort, label: t(`exchange.sort.${sort}`) }))}
        value={query.sort}
        onChange={(sort) => onChange({ ...query, sort })}
      />
      <PickerChip
        label={t('common.term.article')}
        options={Array.from(articleNames, ([value, label]) => ({ value, label })).sort((first, second) =>
          first.label.localeCompare(second.label),
        )}
        value={query.articleCode}
        onChange={(articleCode) => onChange({ ...query, articleCode })}
        onClear={() => onChange({ ...query, articleCode: null })}
      />
      {hasPosition ? (
        <PickerChip
          label={t('exchange.radius')}
          options={RADIUS_OPTIONS_KM.map((radiusKm) => ({
            value: String(radiusKm),
            label: t('exchange.withinRadius', { radiusKm }),
          }))}
          value={query.radiusKm?.toString() ?? null}
          onChange={(radiusKm) => onChange({ ...query, radiusKm: Number(radiusKm) })}
          onClear={() => onChange({ ...query, radiusKm: null })}
        />
      ) : (
        <ChoiceChip
          role="checkbox"
          icon="locate-outline"
          label={t('transport.position.showDistance')}
          isSelected={positionPrompt.isPending}
          onPress={positionPrompt.handlePress}
        />
      )}
    </ChipBar>
  );
}
