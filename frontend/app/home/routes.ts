import { PendingScreen } from '../navigation/PendingScreen';
import type { AreaRoutes } from '../navigation/types';

export type HomeStackParams = Record<never, never>;

export type HomeTabParams = {
  Home: undefined;
};

export const homeRoutes: AreaRoutes<keyof HomeStackParams, keyof HomeTabParams> = {
  screens: {},
  tabs: {
    Home: { component: PendingScreen, labelKey: 'common.tab.home', icon: 'home-outline', sortOrder: 10 },
  },
};
