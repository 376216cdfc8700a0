import { calculateCourse, type LatLng, type Location } from '@stammweg/domain';
import type { MapMarker } from '../../../src/device/screen-adapters';

/** Native maps slow down with more custom markers than this. */
export const MAX_MARKER_COUNT = 100;
const FOCUSED_MARKER_COUNT = 4;

/** An entry of a list that a map shows too. Entries with the same `siteId` share a marker. */
export interface MapListItem {
  id: string;
  siteId: string;
  siteName: string;
  position: LatLng;
}

export function buildLocationMarker(
  location: Pick<Location, 'id' | 'kind' | 'name' | 'lat' | 'lng'>,
): MapMarker {
  const { id, kind, name, lat, lng } = location;
  return { id, kind, title: name, position: { lat, lng } };
}

/** Returns a marker for each of the first sites of `items`, and always one for `selectedItem`. */
export function buildSiteMarkers(
  items: readonly MapListItem[],
  selectedItem: MapListItem | undefined,
): MapMarker[] {
  const sites = new Map<string, { firstItem: MapListItem; itemCount: number }>();
  for (const item of items) {
    const site = sites.get(item.siteId) ?? { firstItem: item, itemCount: 0 };
    sites.set(item.siteId, { ...site, itemCount: site.itemCount + 1 });
  }
  if (selectedItem) {
    sites.set(selectedItem.siteId, {
      firstItem: selectedItem,
      itemCount: sites.get(selectedItem.siteId)?.itemCount ?? 1,
    });
  }
  return Array.from(sites, ([siteId, { firstItem, itemCount }]): MapMarker => ({
    id: siteId,
    kind: 'pile',
    title: firstItem.siteName,
    position: firstItem.position,
    isSelected: siteId === selectedItem?.siteId,
    badgeCount: itemCount > 1 ? itemCount : undefined,
  })).filter((marker, index) => index < MAX_MARKER_COUNT || marker.isSelected);
}

/** Returns positions whose bounds are centred on `center` and include the markers nearest to it. */
export function listPositionsAround(center: LatLng, markers: readonly MapMarker[]): LatLng[] {
  return markers
    .map(({ position }) => ({ position, ...calculateCourse(center, position) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .slice(0, FOCUSED_MARKER_COUNT)
    .flatMap(({ position }) => [
      position,
      { lat: 2 * center.lat - position.lat, lng: 2 * center.lng - position.lng },
    ]);
}

/** Repeated presses on a marker go through the items of its site. */
export function findNextItemAtSite<Item extends MapListItem>(
  items: readonly Item[],
  siteId: string,
  selectedId: string | undefined,
): Item | undefined {
  const siteItems = items.filter((item) => item.siteId === siteId);
  return siteItems[siteItems.findIndex(({ id }) => id === selectedId) + 1] ?? siteItems[0];
}
