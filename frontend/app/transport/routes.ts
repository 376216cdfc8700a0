import { PendingScreen } from '../navigation/PendingScreen';
import type { AreaRoutes } from '../navigation/types';

export type TransportStackParams = {
  /** `orderId` edits or sends an existing request. Otherwise it is a new one, from the given source if any. */
  TransportRequest: { orderId?: string; sourceOrderId?: string; pileId?: string } | undefined;
  SplitOrder: { orderId: string };
  ReassignTransport: { orderId: string };
};

export type TransportTabParams = {
  Timber: undefined;
  DeliveryNumbers: undefined;
};

export const transportRoutes: AreaRoutes<keyof TransportStackParams, keyof TransportTabParams> = {
  screens: { TransportRequest: PendingScreen, SplitOrder: PendingScreen, ReassignTransport: PendingScreen },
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
