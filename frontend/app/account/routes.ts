import type { AreaRoutes } from '../navigation/types';
import { FailedItemsScreen } from './FailedItemsScreen';
import { SettingsScreen } from './SettingsScreen';

export type AccountStackParams = {
  FailedItems: undefined;
};

export type AccountTabParams = {
  Settings: undefined;
};

export const accountRoutes: AreaRoutes<keyof AccountStackParams, keyof AccountTabParams> = {
  screens: { FailedItems: FailedItemsScreen },
  tabs: {
    Settings: {
      component: SettingsScreen,
      labelKey: 'common.tab.settings',
      icon: 'settings-outline',
      sortOrder: 90,
    },
  },
};
