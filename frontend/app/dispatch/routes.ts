import { PendingScreen } from '../navigation/PendingScreen';
import type { AreaRoutes } from '../navigation/types';

export type DispatchStackParams = Record<never, never>;

export type DispatchTabParams = {
  Dispatch: undefined;
  Planner: undefined;
};

export const dispatchRoutes: AreaRoutes<keyof DispatchStackParams, keyof DispatchTabParams> = {
  screens: {},
  tabs: {
    Dispatch: {
      component: PendingScreen,
      labelKey: 'common.tab.dispatch',
      icon: 'albums-outline',
      roles: ['client', 'dispatcher'],
      sortOrder: 30,
    },
    Planner: {
      component: PendingScreen,
      labelKey: 'common.tab.planner',
      icon: 'calendar-outline',
      roles: ['client', 'dispatcher', 'forester'],
      sortOrder: 60,
    },
  },
};
