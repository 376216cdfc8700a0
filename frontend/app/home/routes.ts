import { useFailedItemCount } from '../../src/hooks/use-sync';
import type { AreaRoutes } from '../navigation/types';
import { HomeScreen } from './HomeScreen';

export type HomeStackParams = Record<never, never>;

export type HomeTabParams = {
  Home: undefined;
};

export const homeRoutes: AreaRoutes<keyof HomeStackParams, keyof HomeTabParams> = {
  screens: {},
  tabs: {
    Home: {
      component: HomeScreen,
      labelKey: 'common.tab.home',
      icon: 'home-outline',
      sortOrder: 10,
      useCount: useFailedItemCount,
    },
  },
};
