import type { AreaRoutes } from '../navigation/types';
import { DispatchBoardScreen } from './board/DispatchBoardScreen';
import type { QueueName } from './board/queues';
import { useUnassignedCount } from './board/use-unassigned-count';
import { PlannerScreen } from './planner/PlannerScreen';

export type DispatchStackParams = Record<never, never>;

export type DispatchTabParams = {
  /** `queue` is the one that a phone or a tablet in portrait lists. */
  Dispatch: { queue?: QueueName } | undefined;
  Planner: undefined;
};

export const dispatchRoutes: AreaRoutes<keyof DispatchStackParams, keyof DispatchTabParams> = {
  screens: {},
  tabs: {
    Dispatch: {
      component: DispatchBoardScreen,
      labelKey: 'common.tab.dispatch',
      icon: 'albums-outline',
      roles: ['client', 'dispatcher'],
      sortOrder: 30,
      useCount: useUnassignedCount,
    },
    Planner: {
      component: PlannerScreen,
      labelKey: 'common.tab.planner',
      icon: 'calendar-outline',
      roles: ['client', 'dispatcher', 'forester'],
      sortOrder: 60,
    },
  },
};
