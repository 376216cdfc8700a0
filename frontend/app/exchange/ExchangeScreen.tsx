import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, EmptyView, IconButton, LoadingView, NextStepButton } from '../../src/components';
import { useDevicePosition } from '../../src/hooks/use-device-position';
import { useIsOnline } from '../../src/hooks/use-sync';
import { useCurrentTime, useFormatters } from '../../src/lib';
import { MapListLayout } from '../shared/map-list/MapListLayout';
import type { MapPaneDetail } from '../shared/map-list/MapPane';
import { DEFAULT_POSTING_QUERY } from './posting-query';
import { PostingCard } from './PostingCard';
import { PostingDetail } from './PostingDetail';
import { PostingQueryBar } from './PostingQueryBar';
import { usePostingClaims } from './use-posting-claims';
import { usePostingList, type PostingItem } from './use-posting-list';

function OfflineNotice({ checkedAt }: { checkedAt: string | null }): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const now = useCurrentTime();
  const message = checkedAt
    ? t('exchange.listAge', { age: formatAge(checkedAt, now) })
    : t('exchange.neverLoaded');
  return (
    <Banner
      tone="amber"
      icon="cloud-offline-outline"
      title={t('exchange.connectionNeeded')}
      message={message}
    />
  );
}

export function ExchangeScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { position } = useDevicePosition();
  const [query, setQuery] = useState(DEFAULT_POSTING_QUERY);
  const [selectedId, setSelectedId] = useState<string>();
  const { items, listKey, arrivalCount, openItems, checkedAt, isLoading, refreshList, acceptPosting } =
    usePostingList(query, position);
  const { claimPosting, isTaken } = usePostingClaims(acceptPosting);

  function renderEmptyView(): ReactElement {
    if (isLoading) return <LoadingView />;
    if (checkedAt === null) {
      return (
        <EmptyView
          icon="cloud-download-outline"
          tone="grey"
          title={t('exchange.notLoadedTitle')}
          message={t('exchange.neverLoaded')}
        />
      );
    }
    if (openItems.length === 0)
      return (
        <EmptyView
          icon="megaphone-outline"
          title={t('exchange.emptyTitle')}
          message={t('exchange.emptyMessage')}
        />
      );
    return (
      <EmptyView
        icon="funnel-outline"
        tone="grey"
        title={t('common.search.noMatchTitle')}
        message={t('exchange.noMatchMessage')}
        action={{
          variant: 'outline',
          label: t('transport.timber.clearFilters'),
          onPress: () => setQuery(DEFAULT_POSTING_QUERY),
        }}
      />
    );
  }

  // Notices go below the list, where their appearance moves no card.
  function renderFooter(): ReactElement | null {
    if (!isOnline) return <OfflineNotice checkedAt={checkedAt} />;
    if (arrivalCount === 0) return null;
    return (
      <Button
        variant="outline"
        icon="sparkles-outline"
        label={t('exchange.sortInArrivals', { count: arrivalCount })}
        onPress={refreshList}
      />
    );
  }

  function getDetail(item: PostingItem): MapPaneDetail {
    const acceptLabel = t(isOnline ? 'exchange.accept' : 'exchange.connectionNeeded');
    return {
      title: item.siteName,
      subtitle: item.location.forestDistrict,
      content: <PostingDetail item={item} />,
      footer: (
        <NextStepButton
          label={isTaken(item) ? t('common.error.alreadyTaken') : acceptLabel}
          isDisabled={!isOnline || isTaken(item)}
          onPress={() => claimPosting(item)}
        />
      ),
    };
  }

  return (
    <MapListLayout
      title={t('exchange.title')}
      subtitle={t('exchange.postingCount', { count: openItems.length })}
      actions={<IconButton icon="refresh-outline" label={t('exchange.refresh')} onPress={refreshList} />}
      toolbar={
        <PostingQueryBar
          query={query}
          onChange={setQuery}
          openItems={openItems}
          hasPosition={position !== null}
        />
      }
      footer={renderFooter()}
      items={items}
      listKey={listKey}
      emptyView={renderEmptyView()}
      renderCard={(item) => (
        <PostingCard
          item={item}
          isSelected={item.id === selectedId}
          isTaken={isTaken(item)}
          canAccept={isOnline}
          onPress={() => setSelectedId(item.id)}
          onAccept={() => claimPosting(item)}
        />
      )}
      selectedItem={items.find(({ id }) => id === selectedId)}
      getDetail={getDetail}
      onSelect={(item) => setSelectedId(item?.id)}
      onRefresh={refreshList}
      devicePosition={position}
    />
  );
}
