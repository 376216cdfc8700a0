import { PendingScreen } from '../navigation/PendingScreen';
import type { AreaRoutes } from '../navigation/types';

export type OrdersStackParams = {
  OrderDetail: { orderId: string };
};

export type OrdersTabParams = {
  Orders: undefined;
};

export const ordersRoutes: AreaRoutes<keyof OrdersStackParams, keyof OrdersTabParams> = {
  screens: { OrderDetail: PendingScreen },
  tabs: {
    Orders: {
      component: PendingScreen,
      labelKey: 'common.tab.orders',
      icon: 'document-text-outline',
      sortOrder: 20,
    },
  },
};
