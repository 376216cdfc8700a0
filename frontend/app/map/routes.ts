import { PendingScreen } from '../navigation/PendingScreen';
import type { AreaRoutes } from '../navigation/types';

export type MapStackParams = Record<never, never>;

export type MapTabParams = {
  Map: undefined;
};

export const mapRoutes: AreaRoutes<keyof MapStackParams, keyof MapTabParams> = {
  screens: {},
  tabs: {
    Map: { component: PendingScreen, labelKey: 'common.tab.map', icon: 'map-outline', sortOrder: 70 },
  },
};
