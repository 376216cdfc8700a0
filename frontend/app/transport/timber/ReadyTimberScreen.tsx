import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChipBar,
  ChoiceChip,
  EmptyView,
  ErrorView,
  LoadingView,
  NoMatchView,
  PickerChip,
  SearchInput,
} from '../../../src/components';
import type { PileFilter, ReadyPile } from '../../../src/db/pile-rows';
import { useArticles } from '../../../src/hooks/use-master-data';
import { useReadyTimber, useReadyTimberTotals } from '../../../src/hooks/use-orders';
import { useSyncNow } from '../../../src/hooks/use-sync';
import { joinMetaParts, useFormatters } from '../../../src/lib';
import type { TabScreenProps } from '../../navigation/types';
import { MapListLayout } from '../../shared/map-list/MapListLayout';
import type { MapListItem } from '../../shared/map-list/site-markers';
import { FirstPullGuard } from '../../shared/order/FirstPullGuard';
import { PileCard } from './PileCard';
import { usePilePaneBuilder } from './use-pile-pane-builder';

type PileListItem = ReadyPile & MapListItem;

function toPileListItem(readyPile: ReadyPile): PileListItem {
  const { id, lat, lng } = readyPile.pile;
  return {
    ...readyPile,
    id,
    siteId: readyPile.locationId,
    siteName: readyPile.locationName,
    position: { lat, lng },
  };
}

function PileFilterBar({
  filter,
  onChange,
}: {
  filter: PileFilter;
  onChange: (filter: PileFilter) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { data: articles = [] } = useArticles();
  return (
    <>
      <SearchInput
        placeholder={t('transport.timber.search')}
        value={filter.search ?? ''}
        onChangeText={(search) => onChange({ ...filter, search })}
      />
      <ChipBar label={t('orders.filter.title')}>
        <PickerChip
          label={t('common.term.article')}
          options={articles.map(({ code, name }) => ({ value: code, label: name }))}
          value={filter.articleCode ?? null}
          onChange={(articleCode) => onChange({ ...filter, articleCode })}
          onClear={() => onChange({ ...filter, articleCode: undefined })}
        />
        <ChoiceChip
          role="checkbox"
          label={t('transport.timber.includeExhausted')}
          isSelected={filter.includeExhausted === true}
          onPress={() => onChange({ ...filter, includeExhausted: !filter.includeExhausted })}
        />
      </ChipBar>
    </>
  );
}

export function ReadyTimberScreen({ navigation, route }: TabScreenProps<'Timber'>): ReactElement {
  const { t } = useTranslation();
  const { formatAmounts } = useFormatters();
  const buildPilePane = usePilePaneBuilder();
  const syncNow = useSyncNow();
  const [filter, setFilter] = useState<PileFilter>({});
  const { data: readyPiles, error, refetch, isPlaceholderData } = useReadyTimber(filter);
  // Follows `filter` once its piles have loaded. The list would otherwise keep a previous pile in view.
  const [loadedFilter, setLoadedFilter] = useState(filter);
  if (!isPlaceholderData && loadedFilter !== filter) setLoadedFilter(filter);
  const { data: totals = [] } = useReadyTimberTotals(filter);
  const { sourceOrderId, pileId } = route.params ?? {};
  // The selected pile has its own query, so that it stays open once all of it is requested.
  const { data: sourcePiles } = useReadyTimber(
    sourceOrderId ? { orderId: sourceOrderId, includeExhausted: true } : { limit: 0 },
  );
  const selectedPile = [...(readyPiles ?? []), ...(sourcePiles ?? [])].find(({ pile }) => pile.id === pileId);

  function requestTransport(item: PileListItem): void {
    navigation.navigate('TransportRequest', { sourceOrderId: item.orderId, pileId: item.id });
  }

  function renderEmptyView(): ReactElement {
    if (error) return <ErrorView error={error} onRetry={refetch} />;
    if (!readyPiles) return <LoadingView />;
    if (filter.search || filter.articleCode) {
      return (
        <NoMatchView
          action={{
            variant: 'outline',
            label: t('transport.timber.clearFilters'),
            onPress: () => setFilter({}),
          }}
        />
      );
    }
    return (
      <FirstPullGuard>
        <EmptyView
          icon="layers-outline"
          title={t('transport.timber.emptyTitle')}
          message={t('transport.timber.emptyMessage')}
          action={{
            variant: 'outline',
            label: t('transport.timber.requestWithoutPile'),
            onPress: () => navigation.navigate('TransportRequest'),
          }}
        />
      </FirstPullGuard>
    );
  }

  return (
    <MapListLayout
      title={t('transport.timber.title')}
      subtitle={joinMetaParts([
        t('common.pile.count', { count: readyPiles?.length ?? 0 }),
        formatAmounts(totals),
      ])}
      toolbar={<PileFilterBar filter={filter} onChange={setFilter} />}
      items={readyPiles?.map(toPileListItem) ?? []}
      listKey={JSON.stringify(loadedFilter)}
      emptyView={renderEmptyView()}
      renderCard={(item) => (
        <PileCard
          readyPile={item}
          isSelected={item.id === pileId}
          onPress={() => navigation.setParams({ sourceOrderId: item.orderId, pileId: item.id })}
          onRequest={() => requestTransport(item)}
        />
      )}
      selectedItem={selectedPile && toPileListItem(selectedPile)}
      getDetail={buildPilePane}
      onSelect={(item) => navigation.setParams({ sourceOrderId: item?.orderId, pileId: item?.id })}
      onRefresh={syncNow}
    />
  );
}
