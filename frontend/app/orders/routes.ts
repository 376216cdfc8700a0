import type { OrderFilter } from '../../src/db/order-filter';
import { useOrderCount } from '../../src/hooks/use-orders';
import type { AreaRoutes } from '../navigation/types';
import { OrderListScreen } from './list/OrderListScreen';
import { NewOrderScreen } from './NewOrderScreen';
import { OrderDetailScreen } from './OrderDetailPane';
import { SharingScreen } from './sharing/SharingScreen';

export type OrdersStackParams = {
  OrderDetail: { orderId: string };
  NewOrder: undefined;
  Sharing: { orderId: string };
};

export type OrdersTabParams = {
  /** `filter` narrows the list until the user removes it. `title` names that filter. */
  Orders: { filter?: OrderFilter; title?: string } | undefined;
};

function useUnreadCount(): number {
  return useOrderCount({ isUnread: true }).data ?? 0;
}

export const ordersRoutes: AreaRoutes<keyof OrdersStackParams, keyof OrdersTabParams> = {
  screens: { OrderDetail: OrderDetailScreen, NewOrder: NewOrderScreen, Sharing: SharingScreen },
  tabs: {
    Orders: {
      component: OrderListScreen,
      labelKey: 'common.tab.orders',
      icon: 'document-text-outline',
      sortOrder: 20,
      useCount: useUnreadCount,
    },
  },
};
