import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ORDER_TYPE_APPEARANCE } from '../../constants';
import {
  AppText,
  ColumnGrid,
  ContentCard,
  Icon,
  IconSquare,
  ScreenFrame,
  Section,
  VStack,
} from '../../src/components';
import { useOrderList } from '../../src/hooks/use-order-list';
import { useLayoutSize } from '../../src/lib';
import type { StackScreenProps } from '../navigation/types';
import { MasterDataGuard } from '../shared/order/MasterDataGuard';
import { OrderListItem } from '../shared/order/OrderListItem';
import { useOrderCommands } from '../shared/order/use-order-commands';

const CHOICES = [
  { id: 'felling', routeName: 'FellingOrderForm', ...ORDER_TYPE_APPEARANCE.felling },
  { id: 'transport', routeName: 'TransportRequest', ...ORDER_TYPE_APPEARANCE.transport },
  { id: 'import', routeName: 'ImportDocument', tone: 'grey', icon: 'document-attach-outline' },
] as const;

const RECENT_ORDER_COUNT = { phone: 3, portrait: 10, landscape: 9 };

function RecentOrdersSection({ onCopied }: { onCopied: (orderId: string) => void }): ReactElement | null {
  const { t } = useTranslation();
  const { copyOrder } = useOrderCommands({ onCopied });
  const firstPageSize = RECENT_ORDER_COUNT[useLayoutSize()];
  const { rows } = useOrderList({ scope: 'ownOrganisation', excludeContainers: true }, { firstPageSize });
  if (rows.length === 0) return null;
  return (
    <Section title={t('orders.new.recentTitle')} subtitle={t('orders.new.recentSubtitle')}>
      <ColumnGrid minColumnWidth={320} maxColumns={3}>
        {rows.map((order) => (
          <ContentCard key={order.id} isFlush style={styles.fill}>
            <OrderListItem order={order} onPress={() => copyOrder(order)} />
          </ContentCard>
        ))}
      </ColumnGrid>
    </Section>
  );
}

export function NewOrderScreen({ navigation }: StackScreenProps<'NewOrder'>): ReactElement {
  const { t } = useTranslation();
  const isPhone = useLayoutSize() === 'phone';
  return (
    <MasterDataGuard title={t('orders.new.title')}>
      <ScreenFrame title={t('orders.new.title')}>
        <VStack gap="xl">
          <ColumnGrid minColumnWidth={210} maxColumns={isPhone ? 1 : 3}>
            {CHOICES.map(({ id, routeName, icon, tone }) => (
              <ContentCard
                key={id}
                onPress={() => navigation.replace(routeName)}
                style={[styles.fill, isPhone && styles.row]}
                testID={`new-order-${id}`}
              >
                <IconSquare icon={icon} tone={tone} size={52} />
                <VStack gap="none" isFlexible={isPhone}>
                  <AppText variant="subheading">{t(`orders.new.${id}.title`)}</AppText>
                  <AppText variant="caption">{t(`orders.new.${id}.description`)}</AppText>
                </VStack>
                {isPhone && <Icon name="chevron-forward" />}
              </ContentCard>
            ))}
          </ColumnGrid>
          <RecentOrdersSection onCopied={(orderId) => navigation.replace('OrderDetail', { orderId })} />
        </VStack>
      </ScreenFrame>
    </MasterDataGuard>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
});
