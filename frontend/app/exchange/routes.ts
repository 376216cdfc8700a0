import { PendingScreen } from '../navigation/PendingScreen';
import type { AreaRoutes } from '../navigation/types';

export type ExchangeStackParams = Record<never, never>;

export type ExchangeTabParams = {
  Exchange: undefined;
};

export const exchangeRoutes: AreaRoutes<keyof ExchangeStackParams, keyof ExchangeTabParams> = {
  screens: {},
  tabs: {
    Exchange: {
      component: PendingScreen,
      labelKey: 'common.tab.exchange',
      icon: 'megaphone-outline',
      roles: ['haulier'],
      sortOrder: 50,
    },
  },
};
