import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { LatLng } from '@stammweg/domain';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants';
import { IconButton, ListDetailLayout, ScreenFrame, useAsyncPress } from '../../../src/components';
import { useLayoutSize } from '../../../src/lib';
import { MapPane, type MapPaneDetail } from './MapPane';
import { buildSiteMarkers, findNextItemAtSite, type MapListItem } from './site-markers';

interface MapListLayoutProps<Item extends MapListItem> {
  title: string;
  subtitle: string;
  actions?: ReactNode;
  toolbar: ReactNode;
  footer?: ReactNode;
  items: readonly Item[];
  /** Changing it shows the list from the top again. */
  listKey: string;
  /** Replaces the list while `items` is empty. */
  emptyView: ReactNode;
  renderCard: (item: Item) => ReactElement;
  selectedItem: Item | undefined;
  getDetail: (item: Item) => MapPaneDetail;
  onSelect: (item: Item | null) => void;
  onRefresh: () => Promise<unknown>;
  devicePosition?: LatLng | null;
}

/** A list of cards beside a map, each selecting in the other. On a phone the map covers the list. */
export function MapListLayout<Item extends MapListItem>({
  actions,
  items,
  listKey,
  emptyView,
  renderCard,
  selectedItem,
  getDetail,
  onSelect,
  onRefresh,
  devicePosition,
  ...frameProps
}: MapListLayoutProps<Item>): ReactElement {
  const { t } = useTranslation();
  const isPhone = useLayoutSize() === 'phone';
  const listRef = useRef<FlashListRef<Item>>(null);
  const [isMapOpen, setIsMapOpen] = useState(false);
  const refresh = useAsyncPress(onRefresh);

  function selectSite(siteId: string): void {
    const item = findNextItemAtSite(items, siteId, selectedItem?.id);
    if (!item) return;
    onSelect(item);
    void listRef.current?.scrollToIndex({ index: items.indexOf(item), viewPosition: 0.5 });
  }

  function closeDetail(): void {
    setIsMapOpen(false);
    onSelect(null);
  }

  const list = (
    <ScreenFrame
      {...frameProps}
      isScrollable={false}
      actions={
        <>
          {actions}
          {isPhone && (
            <IconButton
              icon="map-outline"
              label={t('transport.map.show')}
              onPress={() => setIsMapOpen(true)}
            />
          )}
        </>
      }
    >
      {items.length === 0 ? (
        emptyView
      ) : (
        <FlashList
          key={listKey}
          ref={listRef}
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <View style={styles.cell}>{renderCard(item)}</View>}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          refreshing={refresh.isPending}
          onRefresh={refresh.handlePress}
        />
      )}
    </ScreenFrame>
  );
  const mapPane = (
    <MapPane
      markers={buildSiteMarkers(items, selectedItem)}
      devicePosition={devicePosition}
      detail={selectedItem ? getDetail(selectedItem) : null}
      onMarkerPress={selectSite}
      onCloseDetail={closeDetail}
    />
  );
  return (
    <ListDetailLayout
      list={list}
      detail={selectedItem || isMapOpen ? mapPane : null}
      placeholder={mapPane}
      onCloseDetail={closeDetail}
    />
  );
}

const styles = StyleSheet.create({ cell: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md } });
