import { useIsFocused } from '@react-navigation/native';
import { matchesSearchQuery } from '@stammweg/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import {
  EmptyView,
  HStack,
  IconButton,
  OptionPicker,
  QueryStateView,
  ScreenFrame,
  SearchInput,
  VStack,
} from '../../src/components';
import { useAndroidBack, useIsPhoneLandscape, useLayoutSize } from '../../src/lib';
import { buildLocationMarker, MAX_MARKER_COUNT } from '../shared/map-list/site-markers';
import { FirstPullGuard } from '../shared/order/FirstPullGuard';
import { LayeredMap } from './LayeredMap';
import { MapScreenContent } from './MapScreenContent';
import { SiteList } from './SiteList';
import { SitePanel } from './SitePanel';
import { useMapSites, type MapSite } from './use-map-sites';
import { useSiteFeatures } from './use-site-features';

interface SitesMapProps {
  sites: readonly MapSite[];
  selectedSite: MapSite | undefined;
  onSelect: (locationId: string) => void;
}

/** Fits `selectedSite` and its routes, or else the first `MAX_MARKER_COUNT` of `sites`. */
function SitesMap({ sites, selectedSite, onSelect }: SitesMapProps): ReactElement {
  const { routes, focusPositions } = useSiteFeatures(selectedSite?.location ?? null);
  const shownSites = sites.slice(0, MAX_MARKER_COUNT);
  if (selectedSite && !shownSites.includes(selectedSite)) shownSites.push(selectedSite);
  const markers = shownSites.map((site) => ({
    ...buildLocationMarker(site.location),
    badgeCount: site.openOrderCount,
    isSelected: site === selectedSite,
  }));
  // Destinations are left out of the bounds, because a distant one would zoom the map out too far.
  const forestMarkers = markers.filter(({ kind }) => kind !== 'destination');
  const overviewPositions = (forestMarkers.length > 0 ? forestMarkers : markers).map(
    ({ position }) => position,
  );
  return (
    <LayeredMap
      markers={markers}
      routes={routes}
      focusPositions={selectedSite ? focusPositions : overviewPositions}
      onMarkerPress={({ id, kind }) => kind !== 'device' && onSelect(id)}
    />
  );
}

function SitePickerButton({ sites, selectedSite, onSelect }: SitesMapProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = sites.map(({ location, description, icon, tone }) => {
    return { value: location.id, label: location.name, description, icon, tone };
  });
  return (
    <>
      <IconButton
        variant="outline"
        icon="search-outline"
        label={t('map.sites.search')}
        onPress={() => setIsOpen(true)}
      />
      <OptionPicker
        isOpen={isOpen}
        title={t('map.sites.search')}
        options={options}
        value={selectedSite?.location.id ?? null}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

function SiteBrowser({ sites }: { sites: readonly MapSite[] }): ReactElement {
  const { t } = useTranslation();
  const isPhoneLandscape = useIsPhoneLandscape();
  const isTablet = useLayoutSize() !== 'phone' && !isPhoneLandscape;
  const [search, setSearch] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedSite = sites.find(({ location }) => location.id === selectedId);
  const matchingSites =
    isTablet && search
      ? sites.filter(({ location, description }) => matchesSearchQuery([location.name, description], search))
      : sites;
  const countText =
    matchingSites.length > MAX_MARKER_COUNT
      ? t('map.sites.markerLimit', { shownCount: MAX_MARKER_COUNT, totalCount: matchingSites.length })
      : t('map.sites.count', { count: matchingSites.length });

  function selectSite(locationId: string): void {
    Keyboard.dismiss();
    setSelectedId(locationId);
  }

  const clearSelection = (): void => setSelectedId(null);
  useAndroidBack(useIsFocused() && selectedSite !== undefined, clearSelection);

  return (
    <ScreenFrame
      title={selectedSite?.location.name ?? t('common.tab.map')}
      subtitle={selectedSite?.description ?? countText}
      onBack={selectedSite && clearSelection}
      actions={
        !isTablet && <SitePickerButton sites={sites} selectedSite={selectedSite} onSelect={selectSite} />
      }
      isScrollable={false}
    >
      <MapScreenContent>
        <HStack isFlexible align="stretch" gap="md">
          {isTablet && (
            <VStack style={styles.listColumn}>
              <SearchInput value={search} onChangeText={setSearch} placeholder={t('map.sites.search')} />
              <SiteList key={search} sites={matchingSites} selectedId={selectedId} onSelect={selectSite} />
            </VStack>
          )}
          <VStack isFlexible style={isPhoneLandscape && styles.mapBesidePanel}>
            <SitesMap sites={matchingSites} selectedSite={selectedSite} onSelect={selectSite} />
            {selectedSite && selectedSite.location.kind !== 'destination' && (
              <SitePanel key={selectedId} site={selectedSite} isBesideMap={isPhoneLandscape} />
            )}
          </VStack>
        </HStack>
      </MapScreenContent>
    </ScreenFrame>
  );
}

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const { sites, locationQuery } = useMapSites();
  if (sites.length > 0) return <SiteBrowser sites={sites} />;
  return (
    <ScreenFrame title={t('common.tab.map')}>
      <QueryStateView
        query={locationQuery}
        emptyView={
          <FirstPullGuard>
            <EmptyView
              icon="map-outline"
              title={t('map.sites.emptyTitle')}
              message={t('map.sites.emptyMessage')}
            />
          </FirstPullGuard>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  listColumn: { width: '40%', maxWidth: 320 },
  mapBesidePanel: { flexDirection: 'row' },
});
