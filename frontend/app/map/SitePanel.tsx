import { FlashList } from '@shopify/flash-list';
import { canDrawRoutes } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants';
import { AppText, ContentCard, Divider, HStack } from '../../src/components';
import { useOrderList } from '../../src/hooks/use-order-list';
import { useCurrentUser } from '../../src/hooks/use-session';
import { useAppNavigation } from '../navigation/use-app-navigation';
import { OrderListItem } from '../shared/order/OrderListItem';
import { DrawRoutesButton } from './DrawRoutesButton';
import { OPEN_ORDERS_FILTER, type MapSite } from './use-map-sites';

interface SitePanelProps {
  site: MapSite;
  isBesideMap: boolean;
}

/** The selected site's open orders, and the button for its routes. */
export function SitePanel({ site: { location, openOrderCount }, isBesideMap }: SitePanelProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const { rows, loadMore } = useOrderList({ ...OPEN_ORDERS_FILTER, locationId: location.id });
  const isOwnSite = canDrawRoutes(location, user, undefined);
  const viaOrder = isOwnSite ? undefined : rows.find((order) => canDrawRoutes(location, user, order));
  const hasOrders = openOrderCount > 0;
  return (
    <ContentCard
      isFlush
      testID="site-panel"
      style={isBesideMap ? styles.sidePanel : hasOrders && styles.panelWithOrders}
    >
      <HStack gap="none" style={styles.header}>
        <AppText role="heading" variant="strong" style={styles.heading}>
          {hasOrders ? t('map.orders.count', { count: openOrderCount }) : t('map.orders.none')}
        </AppText>
        {(isOwnSite || viaOrder) && (
          <DrawRoutesButton
            variant="ghost"
            site={location}
            orderId={viaOrder?.id}
            style={styles.routesButton}
          />
        )}
      </HStack>
      {hasOrders && (
        <>
          <Divider />
          <FlashList
            data={rows}
            keyExtractor={({ id }) => id}
            ItemSeparatorComponent={Divider}
            onEndReached={loadMore}
            renderItem={({ item }) => (
              <OrderListItem
                order={item}
                onPress={(orderId) => navigation.navigate('OrderDetail', { orderId })}
              />
            )}
          />
        </>
      )}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the map above from moving when the orders have loaded.
  panelWithOrders: { height: '40%', maxHeight: 340 },
  sidePanel: { width: '45%' },
  header: { paddingVertical: SPACE.xs },
  heading: { flex: 1, paddingLeft: SPACE.lg },
  routesButton: { maxWidth: '65%' },
});
