import type { OrderFilter } from '../../src/db/order-filter';
import { PendingScreen } from '../navigation/PendingScreen';
import type { AreaRoutes } from '../navigation/types';

export type OrdersStackParams = {
  OrderDetail: { orderId: string };
  NewOrder: undefined;
  Sharing: { orderId: string };
};

export type OrdersTabParams = {
  /** `filter` narrows the list until the user removes it. `title` names that filter. */
  Orders: { filter?: OrderFilter; title?: string } | undefined;
};

export const ordersRoutes: AreaRoutes<keyof OrdersStackParams, keyof OrdersTabParams> = {
  screens: { OrderDetail: PendingScreen, NewOrder: PendingScreen, Sharing: PendingScreen },
  tabs: {
    Orders: {
      component: PendingScreen,
      labelKey: 'common.tab.orders',
      icon: 'document-text-outline',
      sortOrder: 20,
    },
  },
};
