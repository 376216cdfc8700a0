import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ContentCard, CountBadge, Divider, ListRow, NoMatchView } from '../../src/components';
import { joinMetaParts } from '../../src/lib';
import type { MapSite } from './use-map-sites';

interface SiteListProps {
  sites: readonly MapSite[];
  selectedId: string | null;
  onSelect: (locationId: string) => void;
}

/** Leaves a visible row where it is, so that the list does not move under the finger. */
function scrollRowIntoView(list: FlashListRef<MapSite>, index: number): void {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  if (index < startIndex || index > endIndex) void list.scrollToIndex({ index, viewPosition: 0.5 });
}

export function SiteList({ sites, selectedId, onSelect }: SiteListProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<MapSite>>(null);
  const selectedIndex = sites.findIndex(({ location }) => location.id === selectedId);

  useEffect(() => {
    if (listRef.current && selectedIndex !== -1) scrollRowIntoView(listRef.current, selectedIndex);
  }, [selectedIndex]);

  if (sites.length === 0) return <NoMatchView />;
  return (
    <ContentCard isFlush testID="site-list" style={styles.card}>
      <FlashList
        ref={listRef}
        data={sites}
        keyExtractor={({ location }) => location.id}
        ItemSeparatorComponent={Divider}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: { location, description, openOrderCount, icon, tone } }) => (
          <ListRow
            icon={icon}
            tone={tone}
            title={location.name}
            meta={description}
            trailing={<CountBadge count={openOrderCount} />}
            accessibilityLabel={joinMetaParts([
              location.name,
              description,
              t('map.orders.count', { count: openOrderCount }),
            ])}
            isSelected={location.id === selectedId}
            onPress={() => onSelect(location.id)}
          />
        )}
      />
    </ContentCard>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
