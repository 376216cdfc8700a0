import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderListRow } from '../../../src/db/order-list';
import { useFormatters } from '../../../src/lib';
import { hasShortfall } from '../../shared/order/shortfall';
import { ATTENTION_APPEARANCE } from '../attention';
import { IconLabel } from '../IconLabel';

/** Marks what the dispatcher should check before closing `order`. */
export function ClosingLabels({ order }: { order: OrderListRow }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  return (
    <>
      {hasShortfall(order) && (
        <IconLabel
          icon="alert-circle-outline"
          tone="amber"
          label={t('dispatch.bulk.shortfall', { amount: formatAmount(order) })}
        />
      )}
      {order.needsReview && (
        <IconLabel {...ATTENTION_APPEARANCE.flagged} label={t('dispatch.attention.flagged')} />
      )}
    </>
  );
}
