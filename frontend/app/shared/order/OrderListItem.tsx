import { getDisplayStatus, RETURN_ACTIONS } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CORNER, createThemedStyles, ORDER_TYPE_APPEARANCE, SPACE } from '../../../constants';
import {
  AppText,
  HStack,
  IconSquare,
  StatusChip,
  SyncStateMark,
  ToneChip,
  TouchTarget,
  useAsyncPress,
  VStack,
} from '../../../src/components';
import type { OrderSummary } from '../../../src/db/order-summaries';
import { useCurrentUser } from '../../../src/hooks/use-session';
import { joinMetaParts, useFormatters } from '../../../src/lib';
import { formatRowArticle } from './article-text';
import { formatRowHaulier } from './haulier-text';
import { formatQuantityQualifier } from './quantity-qualifier';

/** The type icon, with a dot while the order is unread. */
export function OrderTypeIcon({ order, size }: { order: OrderSummary; size?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatOrderType } = useFormatters();
  const label = joinMetaParts([formatOrderType(order), order.isUnread && t('orders.list.unread')]);
  return (
    <View role="img" aria-label={label}>
      <IconSquare {...ORDER_TYPE_APPEARANCE[order.type]} size={size} />
      {order.isUnread && <View style={styles.unreadDot} />}
    </View>
  );
}

/** The status, followed by a chip for each reason why the order needs its owner's attention. */
export function OrderStatusChips({ order }: { order: OrderSummary }): ReactElement {
  const { t } = useTranslation();
  const { draftAction } = order;
  const isReturned = draftAction !== null && RETURN_ACTIONS.includes(draftAction);
  return (
    <>
      <StatusChip status={getDisplayStatus(order)} />
      {isReturned && <ToneChip tone="amber" label={t(`common.event.${draftAction}`)} />}
      {order.needsReview && <ToneChip tone="amber" icon="flag" label={t('dispatch.attention.flagged')} />}
    </>
  );
}

/** A quantity qualifier shares its line only with the order number, so that the other lines keep their width. */
function DetailLines({ order }: { order: OrderSummary }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useCurrentUser();
  const { number, destinationName } = order;
  const quantityQualifier = formatQuantityQualifier(t, order);
  const lines = [
    joinMetaParts([!quantityQualifier && number, formatRowArticle(order)]),
    destinationName && `→ ${destinationName}`,
    formatRowHaulier(order, user),
  ];
  // One text is cheaper to lay out than one for each line.
  const text = lines.filter(Boolean).join('\n');
  return (
    <>
      {quantityQualifier ? (
        <HStack isWrapping>
          <AppText variant="caption">{number}</AppText>
          <AppText variant="caption" style={styles.trailing}>
            {quantityQualifier}
          </AppText>
        </HStack>
      ) : null}
      <AppText variant="caption">{text}</AppText>
    </>
  );
}

interface OrderListItemProps {
  order: OrderSummary;
  onPress: (orderId: string) => unknown;
  onLongPress?: () => void;
  isSelected?: boolean;
}

/** A row without a border, for a `RowGroup` or a flush card. */
export function OrderListItem({ order, onPress, onLongPress, isSelected }: OrderListItemProps): ReactElement {
  const styles = useStyles();
  const { formatAmount, formatWindow } = useFormatters();
  const { handlePress } = useAsyncPress(() => onPress(order.id));

  return (
    <TouchTarget
      accessibilityState={{ selected: isSelected }}
      onPress={handlePress}
      onLongPress={onLongPress}
      style={[styles.row, isSelected && styles.selected]}
      testID="order-row"
    >
      <HStack gap="md" align="flex-start">
        <OrderTypeIcon order={order} />
        <VStack gap="none" isFlexible>
          <HStack align="flex-start">
            <AppText variant="strong" style={styles.fill}>
              {order.locationName}
            </AppText>
            <AppText variant="strong" color="primary" isTabular>
              {formatAmount(order)}
            </AppText>
          </HStack>
          <DetailLines order={order} />
        </VStack>
      </HStack>
      <HStack isWrapping>
        <OrderStatusChips order={order} />
        <HStack style={styles.trailing}>
          <AppText variant="caption">{formatWindow(order.plannedStart, order.plannedEnd)}</AppText>
          <SyncStateMark
            syncState={order.syncState}
            isIconOnly={order.syncState === 'synced' || order.syncState === 'local'}
          />
        </HStack>
      </HStack>
    </TouchTarget>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  selected: { backgroundColor: palette.selection },
  fill: { flex: 1 },
  trailing: { marginLeft: 'auto' },
  unreadDot: {
    position: 'absolute',
    top: -SPACE.xs,
    left: -SPACE.xs,
    width: 14,
    height: 14,
    borderRadius: CORNER.full,
    borderWidth: 2,
    borderColor: palette.surface,
    backgroundColor: palette.accent,
  },
}));
