import { getDisplayStatus, isOverdue, sumAmountsByUnit, type Order } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CORNER, createThemedStyles, ORDER_TYPE_APPEARANCE, OVERDUE_APPEARANCE } from '../../../constants';
import {
  AppText,
  ContentCard,
  Divider,
  HStack,
  IconSquare,
  KeyValueRow,
  StatusChip,
  SyncStateMark,
  ToneChip,
  VStack,
} from '../../../src/components';
import type { TextKey } from '../../../src/i18n';
import { joinMetaParts, useFormatters, useToday } from '../../../src/lib';
import type { OrderDetail } from '../../../src/services/order-detail';
import { getArticleName } from './article-text';
import { partitionStatusSteps } from './status-steps';

/** Decorative: the status chip and the timeline say the same in words. */
function StatusProgress({ order }: { order: Order }): ReactElement {
  const styles = useStyles();
  const { reached, upcoming } = partitionStatusSteps(order);
  if (reached.length === 0) return <Divider />;
  return (
    <HStack gap="xs">
      {[...reached, ...upcoming].map((status) => (
        <View key={status} style={[styles.step, reached.includes(status) && styles.reachedStep]} />
      ))}
    </HStack>
  );
}

export function OrderOverviewCard({ detail }: { detail: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatAmounts, formatWindow } = useFormatters();
  const today = useToday();
  const { order, lines, report } = detail.aggregate;
  // A container keeps the status and window that it had when it was split.
  const showsOverdue = !order.isContainer && isOverdue(order, today);
  const articleNames = new Set(lines.map((line) => getArticleName(detail, line.articleCode)));
  const facts: [TextKey, string | null | undefined][] = [
    ['orders.detail.reported', report && formatAmounts(sumAmountsByUnit(report.lines))],
    [`orders.detail.window.${order.type}`, formatWindow(order.plannedStart, order.plannedEnd)],
    ['orders.detail.district', detail.location?.forestDistrict],
    ['common.term.pile', order.pileNumber],
    ['common.orderField.destinationId', detail.destination?.name],
    ['common.role.forester', detail.forester?.name],
    ['common.role.haulier', detail.haulier?.name],
    ['common.term.deliveryNumber', order.deliveryNumber],
    ['common.orderField.eudrReference', order.eudrReference],
    ['orders.detail.importedFrom', order.importReference?.senderName],
  ];
  return (
    <ContentCard testID="order-overview">
      <HStack gap="md">
        <IconSquare {...ORDER_TYPE_APPEARANCE[order.type]} size={52} />
        <VStack gap="none" isFlexible>
          <AppText variant="title" isTabular>
            {formatAmounts(sumAmountsByUnit(lines))}
          </AppText>
          <AppText color="textSecondary">{joinMetaParts([...articleNames])}</AppText>
        </VStack>
      </HStack>
      <HStack justify="space-between" isWrapping>
        <HStack isWrapping>
          <StatusChip status={getDisplayStatus(order)} />
          {showsOverdue && <ToneChip {...OVERDUE_APPEARANCE} label={t('dispatch.attention.overdue')} />}
        </HStack>
        <SyncStateMark syncState={detail.syncState} />
      </HStack>
      <StatusProgress order={order} />
      <VStack gap="sm">
        {facts.map(([labelKey, value]) =>
          value ? <KeyValueRow key={labelKey} label={t(labelKey)} value={value} /> : null,
        )}
      </VStack>
    </ContentCard>
  );
}

const useStyles = createThemedStyles((palette) => ({
  step: { flex: 1, height: 6, borderRadius: CORNER.full, backgroundColor: palette.line },
  reachedStep: { backgroundColor: palette.primary },
}));
