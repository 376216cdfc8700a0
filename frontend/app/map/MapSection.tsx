import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants';
import { AppText, ContentCard, HStack, Icon, Section, VStack } from '../../src/components';
import type { OrderDetail } from '../../src/services/order-detail';
import { useAppNavigation } from '../navigation/use-app-navigation';
import { MapSnippet } from './MapSnippet';
import { listOrderPiles } from './order-piles';
import { RouteLegend } from './RouteLegend';
import { useSiteFeatures } from './use-site-features';

/** The order's site with its piles and routes, which opens the full map. */
export function MapSection({
  detail: { aggregate, location },
}: {
  detail: OrderDetail;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const features = useSiteFeatures(location, listOrderPiles(aggregate));
  if (!location) return null;
  return (
    <Section title={t('map.snippet.title')}>
      <ContentCard
        isFlush
        accessibilityLabel={t('map.snippet.open')}
        onPress={() => navigation.navigate('OrderMap', { orderId: aggregate.order.id })}
      >
        <MapSnippet features={features} />
        <HStack style={styles.footer}>
          <VStack isFlexible>
            {features.routes.length > 0 ? (
              <RouteLegend routes={features.routes} />
            ) : (
              <AppText variant="caption">{t('map.snippet.noRoutes')}</AppText>
            )}
          </VStack>
          <Icon name="expand-outline" color="primary" />
        </HStack>
      </ContentCard>
    </Section>
  );
}

const styles = StyleSheet.create({ footer: { padding: SPACE.md } });
