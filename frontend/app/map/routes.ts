import type { AreaRoutes } from '../navigation/types';
import { MapScreen } from './MapScreen';
import { OrderMapScreen } from './OrderMapScreen';
import { RouteEditorScreen } from './RouteEditorScreen';

export type MapStackParams = {
  OrderMap: { orderId: string };
  /** `orderId` adds that order's piles, and entitles its outside forester or haulier to draw. */
  RouteEditor: { locationId: string; orderId?: string };
};

export type MapTabParams = {
  Map: undefined;
};

export const mapRoutes: AreaRoutes<keyof MapStackParams, keyof MapTabParams> = {
  screens: { OrderMap: OrderMapScreen, RouteEditor: RouteEditorScreen },
  tabs: {
    Map: { component: MapScreen, labelKey: 'common.tab.map', icon: 'map-outline', sortOrder: 70 },
  },
};
