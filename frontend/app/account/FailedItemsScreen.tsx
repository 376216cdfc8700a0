import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants';
import { AppText, EmptyView, ErrorView, LoadingView, ScreenFrame } from '../../src/components';
import { useOrderDetail } from '../../src/hooks/use-orders';
import { useFailedItems } from '../../src/hooks/use-sync';
import type { FailedItem } from '../../src/services/failed-items';
import { useAppNavigation } from '../navigation/use-app-navigation';
import { FailedItemCard } from './FailedItemCard';

function FailedItemCell({ item }: { item: FailedItem }): ReactElement {
  const navigation = useAppNavigation();
  const reportOrderId = item.change.kind === 'saveHarvestReport' ? item.change.orderId : undefined;
  const { data: detail } = useOrderDetail(reportOrderId);
  const canSaveReport = detail?.availableActions.some(
    (action) => action === 'reportHarvest' || action === 'correctReport',
  );
  const openReportForm =
    reportOrderId && canSaveReport
      ? () => navigation.navigate('HarvestReport', { orderId: reportOrderId })
      : undefined;
  return (
    <View style={styles.cell}>
      <FailedItemCard
        item={item}
        onOpenOrder={(orderId) => navigation.navigate('OrderDetail', { orderId })}
        onCorrect={openReportForm}
      />
    </View>
  );
}

function FailedItemList(): ReactElement {
  const { t } = useTranslation();
  const { data: items, error, refetch } = useFailedItems();
  if (error) return <ErrorView error={error} onRetry={refetch} />;
  if (!items) return <LoadingView />;
  if (items.length === 0) {
    return (
      <EmptyView
        icon="checkmark-done-outline"
        tone="green"
        title={t('account.failedItems.emptyTitle')}
        message={t('account.failedItems.emptyMessage')}
      />
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      ListHeaderComponent={
        <AppText color="textSecondary" style={styles.cell}>
          {t('account.failedItems.explanation')}
        </AppText>
      }
      renderItem={({ item }) => <FailedItemCell item={item} />}
    />
  );
}

export function FailedItemsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t('account.failedItems.title')} isScrollable={false} width="column">
      <FailedItemList />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ cell: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg } });
