import type { AreaRoutes } from '../navigation/types';
import { FailedItemsScreen } from './FailedItemsScreen';
import { SettingsScreen } from './SettingsScreen';
import { SyncLogScreen } from './SyncLogScreen';

export type AccountStackParams = {
  SyncLog: undefined;
  FailedItems: undefined;
};

export type AccountTabParams = {
  Settings: undefined;
};

export const accountRoutes: AreaRoutes<keyof AccountStackParams, keyof AccountTabParams> = {
  screens: { SyncLog: SyncLogScreen, FailedItems: FailedItemsScreen },
  tabs: {
    Settings: {
      component: SettingsScreen,
      labelKey: 'common.tab.settings',
      icon: 'settings-outline',
      sortOrder: 90,
    },
  },
};
