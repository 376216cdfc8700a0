import type { User } from '@stammweg/domain';
import type { TFunction } from 'i18next';
import { memo, useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants';
import { AppText, DataTable, HStack, SyncStateMark, VStack, type TableColumn } from '../../../src/components';
import type { OrderSort } from '../../../src/db/order-filter';
import type { OrderSummary } from '../../../src/db/order-summaries';
import { useCurrentUser } from '../../../src/hooks/use-session';
import { joinMetaParts, useContainerWidth, useFormatters, type Formatters } from '../../../src/lib';
import { formatRowArticle } from '../../shared/order/article-text';
import { formatRowHaulier } from '../../shared/order/haulier-text';
import { OrderStatusChips, OrderTypeIcon } from '../../shared/order/OrderListItem';
import { formatQuantityQualifier } from '../../shared/order/quantity-qualifier';
import type { OrderCollectionProps } from './OrderCardList';

/** A narrower table folds number, article, quantity and date into its other two columns. */
const FULL_TABLE_MIN_WIDTH = 840;

type OrderColumn = TableColumn<OrderSummary, OrderSort['column']>;

function TwoLineCell({
  title,
  meta,
  isStrong,
}: {
  title: string;
  meta: string | null;
  isStrong?: boolean;
}): ReactElement {
  return (
    <VStack gap="none" isFlexible>
      <AppText variant={isStrong ? 'strong' : 'body'}>{title}</AppText>
      {meta ? <AppText variant="caption">{meta}</AppText> : null}
    </VStack>
  );
}

function QuantityCell({ amount, qualifier }: { amount: string; qualifier: string | null }): ReactElement {
  return (
    <VStack gap="none" align="flex-end" isFlexible>
      <AppText isTabular>{amount}</AppText>
      {qualifier ? <AppText variant="caption">{qualifier}</AppText> : null}
    </VStack>
  );
}

/** The queued mark replaces `meta`, so that the rows below do not move during each save. */
function StatusCell({ order, meta }: { order: OrderSummary; meta?: string }): ReactElement {
  return (
    <VStack gap="xs" align="flex-start" isFlexible>
      <OrderStatusChips order={order} />
      {meta && order.syncState !== 'queued' ? <AppText variant="caption">{meta}</AppText> : null}
      {order.syncState !== 'synced' && <SyncStateMark syncState={order.syncState} />}
    </VStack>
  );
}

function buildFullColumns(
  t: TFunction,
  { formatAmount, formatWindow }: Formatters,
  user: User,
): OrderColumn[] {
  return [
    {
      key: 'number',
      title: t('orders.list.number'),
      width: 120,
      renderCell: (order) => (
        <HStack>
          <OrderTypeIcon order={order} size={32} />
          <AppText variant="caption">{order.number ?? '–'}</AppText>
        </HStack>
      ),
    },
    {
      key: 'location',
      title: t('common.orderField.locationId'),
      renderCell: (order) => (
        <TwoLineCell
          isStrong
          title={order.locationName}
          meta={formatRowHaulier(order, user) ?? order.foresterName}
        />
      ),
      flex: 1.1,
    },
    {
      key: 'article',
      title: t('common.term.article'),
      renderCell: (order) => (
        <TwoLineCell
          title={formatRowArticle(order)}
          meta={order.destinationName && `→ ${order.destinationName}`}
        />
      ),
    },
    {
      key: 'quantity',
      title: t('common.term.quantity'),
      width: 92,
      isNumeric: true,
      renderCell: (order) => (
        <QuantityCell amount={formatAmount(order)} qualifier={formatQuantityQualifier(t, order)} />
      ),
    },
    {
      key: 'plannedStart',
      title: t('common.term.date'),
      width: 140,
      renderCell: (order) => (
        <AppText variant="caption">{formatWindow(order.plannedStart, order.plannedEnd)}</AppText>
      ),
    },
    {
      key: 'status',
      title: t('common.term.status'),
      width: 152,
      renderCell: (order) => <StatusCell order={order} />,
    },
  ];
}

function buildCompactColumns(t: TFunction, { formatAmount, formatWindow }: Formatters): OrderColumn[] {
  function formatNumberAndAmount(order: OrderSummary): string {
    const qualifier = formatQuantityQualifier(t, order);
    if (!qualifier) return joinMetaParts([order.number, formatAmount(order)]);
    return [order.number, `${formatAmount(order)} ${qualifier}`].filter(Boolean).join('\n');
  }

  return [
    {
      key: 'location',
      title: t('common.orderField.locationId'),
      renderCell: (order) => (
        <HStack gap="md" isFlexible>
          <OrderTypeIcon order={order} size={32} />
          <TwoLineCell
            isStrong
            title={order.locationName}
            meta={`${formatNumberAndAmount(order)}\n${formatRowArticle(order)}`}
          />
        </HStack>
      ),
    },
    {
      key: 'status',
      title: t('common.term.status'),
      width: 152,
      minTableWidth: 340,
      renderCell: (order) => (
        <StatusCell order={order} meta={formatWindow(order.plannedStart, order.plannedEnd)} />
      ),
    },
  ];
}

function useOrderColumns(isFullWidth: boolean): OrderColumn[] {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const user = useCurrentUser();
  return useMemo(
    () => (isFullWidth ? buildFullColumns(t, formatters, user) : buildCompactColumns(t, formatters)),
    [isFullWidth, t, formatters, user],
  );
}

interface OrderTableProps extends OrderCollectionProps {
  /** Undefined for the default, newest first. */
  sort: OrderSort | undefined;
  onSortChange: (sort: OrderSort) => void;
}

export const OrderTable = memo(function OrderTable({
  rows,
  selectedOrderId,
  scrollKey,
  sort,
  onSelect,
  onSortChange,
  onEndReached,
}: OrderTableProps): ReactElement {
  const { width, ref, onLayout } = useContainerWidth();
  const columns = useOrderColumns(width >= FULL_TABLE_MIN_WIDTH);
  const selectRow = useCallback((order: OrderSummary) => onSelect(order.id), [onSelect]);
  return (
    <View ref={ref} onLayout={onLayout} style={styles.container}>
      {width > 0 && (
        <DataTable
          columns={columns}
          rows={rows}
          getRowKey={(order) => order.id}
          selectedRowKey={selectedOrderId}
          scrollKey={scrollKey}
          sort={
            sort
              ? { key: sort.column, direction: sort.direction === 'asc' ? 'ascending' : 'descending' }
              : null
          }
          onSortChange={({ key, direction }) =>
            onSortChange({ column: key, direction: direction === 'ascending' ? 'asc' : 'desc' })
          }
          onRowPress={selectRow}
          onEndReached={onEndReached}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1, marginHorizontal: SPACE.lg, marginBottom: SPACE.lg },
});
