import type { LatLng, Location, PileInput } from '@stammweg/domain';
import { useTranslation } from 'react-i18next';
import type { MapMarker, MapRoute } from '../../src/device/screen-adapters';
import { buildLocationMarker } from '../shared/map-list/site-markers';

export const ROUTE_KINDS = ['approach', 'exit'] as const;

export type MapPile = Pick<PileInput, 'id' | 'number' | 'lat' | 'lng'>;

export interface MapFeatures {
  markers: MapMarker[];
  routes: MapRoute[];
  focusPositions: LatLng[];
}

/** Returns what a map shows of `site`: its marker, the routes that have been drawn, and `piles`. */
export function useSiteFeatures(site: Location | null, piles: readonly MapPile[] = []): MapFeatures {
  const { t } = useTranslation();
  if (!site) return { markers: [], routes: [], focusPositions: [] };

  const pileMarkers = piles.map(({ id, number, lat, lng }): MapMarker => {
    return { id, kind: 'pile', title: t('common.pile.name', { number }), position: { lat, lng } };
  });
  const markers = [buildLocationMarker(site), ...pileMarkers];
  const routes = ROUTE_KINDS.map((kind) => ({
    id: `${site.id} ${kind}`,
    kind,
    title: t(`map.route.${kind}`),
    path: site[`${kind}Path`],
  })).filter(({ path }) => path.length > 0);
  const focusPositions = [...markers.map(({ position }) => position), ...routes.flatMap(({ path }) => path)];
  return { markers, routes, focusPositions };
}
