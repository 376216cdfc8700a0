import { PendingScreen } from '../navigation/PendingScreen';
import type { AreaRoutes } from '../navigation/types';

export type TransportStackParams = Record<never, never>;

export type TransportTabParams = {
  Timber: undefined;
  DeliveryNumbers: undefined;
};

export const transportRoutes: AreaRoutes<keyof TransportStackParams, keyof TransportTabParams> = {
  screens: {},
  tabs: {
    Timber: {
      component: PendingScreen,
      labelKey: 'common.tab.timber',
      icon: 'layers-outline',
      roles: ['client', 'dispatcher'],
      sortOrder: 40,
    },
    DeliveryNumbers: {
      component: PendingScreen,
      labelKey: 'common.tab.deliveryNumbers',
      icon: 'pricetags-outline',
      roles: ['client', 'dispatcher'],
      sortOrder: 80,
    },
  },
};
