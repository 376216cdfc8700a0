import { OPEN_STATUSES, type Location, type LocationKind } from '@stammweg/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ORDER_TYPE_APPEARANCE, type Appearance } from '../../constants';
import type { OrderFilter } from '../../src/db/order-filter';
import { useMapLocations } from '../../src/hooks/use-master-data';
import { useOrderCountsByLocation } from '../../src/hooks/use-orders';
import { joinMetaParts } from '../../src/lib';

export const OPEN_ORDERS_FILTER: OrderFilter = { statuses: OPEN_STATUSES, excludeContainers: true };

const LOCATION_KIND_APPEARANCE: Record<LocationKind, Appearance> = {
  harvestSite: ORDER_TYPE_APPEARANCE.felling,
  pickup: { tone: 'teal', icon: 'material:truck-outline' },
  destination: { tone: 'blue', icon: 'material:factory' },
};

export interface MapSite extends Appearance {
  location: Location;
  /** The location's kind and forest district. */
  description: string;
  openOrderCount: number;
}

interface MapSites {
  /** Those with open orders first, each group by name. */
  sites: MapSite[];
  locationQuery: ReturnType<typeof useMapLocations>;
}

export function useMapSites(): MapSites {
  const { t } = useTranslation();
  const locationQuery = useMapLocations();
  const { data: locations } = locationQuery;
  const { data: orderCounts } = useOrderCountsByLocation(OPEN_ORDERS_FILTER);
  const sites = useMemo(() => {
    const sitesByName = (locations ?? []).map((location) => ({
      ...LOCATION_KIND_APPEARANCE[location.kind],
      location,
      description: joinMetaParts([t(`common.locationKind.${location.kind}`), location.forestDistrict]),
      openOrderCount: orderCounts?.[location.id] ?? 0,
    }));
    return [
      ...sitesByName.filter(({ openOrderCount }) => openOrderCount > 0),
      ...sitesByName.filter(({ openOrderCount }) => openOrderCount === 0),
    ];
  }, [locations, orderCounts, t]);
  return { sites, locationQuery };
}
