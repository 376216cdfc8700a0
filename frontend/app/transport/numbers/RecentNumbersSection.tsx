import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ColumnGrid, ContentCard, ListRow, Section } from '../../../src/components';
import type { OrderFilter } from '../../../src/db/order-filter';
import { useOrderList } from '../../../src/hooks/use-order-list';
import { joinMetaParts, useFormatters } from '../../../src/lib';
import { useAppNavigation } from '../../navigation/use-app-navigation';

const OWN_TRANSPORTS: OrderFilter = { type: 'transport', scope: 'ownOrganisation', excludeContainers: true };
const RECENT_ORDER_COUNT = 12;

/** Shows which delivery number each of the latest transports took. */
export function RecentNumbersSection(): ReactElement | null {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const navigation = useAppNavigation();
  const { rows } = useOrderList(OWN_TRANSPORTS, { firstPageSize: RECENT_ORDER_COUNT });
  const numberedOrders = rows.filter((order) => order.deliveryNumber !== null);
  if (numberedOrders.length === 0) return null;
  return (
    <Section title={t('transport.numbers.recent')}>
      <ColumnGrid minColumnWidth={300} maxColumns={2}>
        {numberedOrders.map((order) => (
          <ContentCard key={order.id} isFlush>
            <ListRow
              icon="pricetag-outline"
              title={joinMetaParts([order.deliveryNumber, order.number])}
              meta={joinMetaParts([order.locationName, formatAmount(order)])}
              onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
            />
          </ContentCard>
        ))}
      </ColumnGrid>
    </Section>
  );
}
