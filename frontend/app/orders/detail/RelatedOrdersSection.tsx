import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CollapsibleRowGroup, Section } from '../../../src/components';
import type { OrderDetail } from '../../../src/services/order-detail';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { OrderListItem } from '../../shared/order/OrderListItem';

interface RelatedOrdersSectionProps {
  detail: OrderDetail;
  relation: 'parent' | 'source' | 'children' | 'linkedTransports';
}

export function RelatedOrdersSection({ detail, relation }: RelatedOrdersSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const orders = [detail[relation] ?? []].flat();
  if (orders.length === 0) return null;
  return (
    <Section title={t(`orders.related.${relation}`)}>
      <CollapsibleRowGroup>
        {orders.map((order) => (
          <OrderListItem
            key={order.id}
            order={order}
            onPress={(orderId) => navigation.push('OrderDetail', { orderId })}
          />
        ))}
      </CollapsibleRowGroup>
    </Section>
  );
}
