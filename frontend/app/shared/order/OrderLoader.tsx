import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView, QueryStateView, ScreenFrame, type TitleBarProps } from '../../../src/components';
import { useOrderDetail } from '../../../src/hooks/use-orders';
import type { OrderDetail } from '../../../src/services/order-detail';

interface OrderLoaderProps extends TitleBarProps {
  orderId: string;
  keepPrevious?: boolean;
  children: (detail: OrderDetail) => ReactElement;
}

/** Renders `children` with the order. Until then it shows the loading, error or missing state under `title`. */
export function OrderLoader({
  orderId,
  keepPrevious,
  children,
  ...titleBarProps
}: OrderLoaderProps): ReactElement {
  const { t } = useTranslation();
  const query = useOrderDetail(orderId, { keepPrevious });
  if (query.data) return children(query.data);
  return (
    <ScreenFrame {...titleBarProps}>
      <QueryStateView
        query={query}
        emptyView={
          <EmptyView
            icon="eye-off-outline"
            tone="grey"
            title={t('orders.detail.missingTitle')}
            message={t('orders.detail.missingMessage')}
          />
        }
      />
    </ScreenFrame>
  );
}
