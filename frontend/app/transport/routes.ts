import type { AreaRoutes } from '../navigation/types';
import { DeliveryNumbersScreen } from './numbers/DeliveryNumbersScreen';
import { TransportRequestScreen } from './request/TransportRequestScreen';
import { SplitOrderScreen } from './split/SplitOrderScreen';
import { ReassignTransportScreen } from './target/ReassignTransportScreen';
import { ReadyTimberScreen } from './timber/ReadyTimberScreen';

export type TransportStackParams = {
  /** `orderId` edits or sends an existing request. Otherwise it is a new one, from the given source if any. */
  TransportRequest: { orderId?: string; sourceOrderId?: string; pileId?: string } | undefined;
  SplitOrder: { orderId: string };
  ReassignTransport: { orderId: string };
};

export type TransportTabParams = {
  /** The params name the selected pile. */
  Timber: { sourceOrderId?: string; pileId?: string } | undefined;
  DeliveryNumbers: undefined;
};

export const transportRoutes: AreaRoutes<keyof TransportStackParams, keyof TransportTabParams> = {
  screens: {
    TransportRequest: TransportRequestScreen,
    SplitOrder: SplitOrderScreen,
    ReassignTransport: ReassignTransportScreen,
  },
  tabs: {
    Timber: {
      component: ReadyTimberScreen,
      labelKey: 'common.tab.timber',
      icon: 'layers-outline',
      roles: ['client', 'dispatcher'],
      sortOrder: 40,
    },
    DeliveryNumbers: {
      component: DeliveryNumbersScreen,
      labelKey: 'common.tab.deliveryNumbers',
      icon: 'pricetags-outline',
      roles: ['client', 'dispatcher'],
      sortOrder: 80,
    },
  },
};
