import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ContentCard, HStack, KeyValueRow, StatusChip } from '../../src/components';
import { useFormatters } from '../../src/lib';
import type { OrderDetail } from '../../src/services/order-detail';

/** The order that a form acts on, beside the form on a tablet. */
export function OrderFactsCard({ detail }: { detail: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatOrderType, formatWindow } = useFormatters();
  const {
    aggregate: { order },
    location,
    destination,
    haulier,
    articles,
  } = detail;
  return (
    <ContentCard>
      <HStack isWrapping justify="space-between">
        <AppText variant="subheading">{formatOrderType(order)}</AppText>
        <StatusChip status={order.status} />
      </HStack>
      <KeyValueRow label={t('common.orderField.locationId')} value={location?.name} />
      {destination && <KeyValueRow label={t('common.orderField.destinationId')} value={destination.name} />}
      <KeyValueRow label={t('common.term.article')} value={articles[order.articleCode]?.name} />
      <KeyValueRow label={t('common.term.quantity')} value={formatAmount(order)} />
      <KeyValueRow label={t('common.term.date')} value={formatWindow(order.plannedStart, order.plannedEnd)} />
      {haulier && <KeyValueRow label={t('common.role.haulier')} value={haulier.name} />}
    </ContentCard>
  );
}
