import { PendingScreen } from '../navigation/PendingScreen';
import type { AreaRoutes } from '../navigation/types';

export type AccountStackParams = Record<never, never>;

export type AccountTabParams = {
  Settings: undefined;
};

export const accountRoutes: AreaRoutes<keyof AccountStackParams, keyof AccountTabParams> = {
  screens: {},
  tabs: {
    Settings: {
      component: PendingScreen,
      labelKey: 'common.tab.settings',
      icon: 'settings-outline',
      sortOrder: 90,
    },
  },
};
