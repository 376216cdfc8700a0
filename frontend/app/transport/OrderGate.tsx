import { useState, type ReactElement } from 'react';
import { ErrorView, LoadingView, ScreenFrame } from '../../src/components';
import { useOrderDetail } from '../../src/hooks/use-orders';
import type { OrderDetail } from '../../src/services/order-detail';

interface OrderGateProps {
  orderId: string;
  title: string;
  children: (detail: OrderDetail) => ReactElement;
}

/** Loads a form's order once. Later changes do not reach the form, so that its base values stay those it opened with. */
export function OrderGate({ orderId, title, children }: OrderGateProps): ReactElement {
  const { data, error, isLoading, refetch } = useOrderDetail(orderId);
  const [detail, setDetail] = useState(data);
  if (data && !detail) setDetail(data);
  if (detail) return children(detail);
  return (
    <ScreenFrame title={title}>
      {isLoading ? (
        <LoadingView />
      ) : (
        <ErrorView error={error ?? { code: 'orderNotFound' }} onRetry={refetch} />
      )}
    </ScreenFrame>
  );
}
