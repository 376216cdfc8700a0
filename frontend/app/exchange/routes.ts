import { usePostingCount } from '../../src/hooks/use-exchange';
import type { AreaRoutes } from '../navigation/types';
import { ExchangeScreen } from './ExchangeScreen';

export type ExchangeStackParams = Record<never, never>;

export type ExchangeTabParams = {
  Exchange: undefined;
};

function useOpenPostingCount(): number {
  return usePostingCount().data ?? 0;
}

export const exchangeRoutes: AreaRoutes<keyof ExchangeStackParams, keyof ExchangeTabParams> = {
  screens: {},
  tabs: {
    Exchange: {
      component: ExchangeScreen,
      labelKey: 'common.tab.exchange',
      icon: 'megaphone-outline',
      roles: ['haulier'],
      sortOrder: 50,
      useCount: useOpenPostingCount,
    },
  },
};
