import { useTranslation } from 'react-i18next';
import { STATUS_APPEARANCE, SYNC_STATE_APPEARANCE, type Appearance } from '../../../constants';
import type { OrderListRow } from '../../../src/db/order-list';
import type { ReadyPile } from '../../../src/db/pile-rows';
import { useFormatters } from '../../../src/lib';
import { formatRoadsideAge, getRoadsideAge } from '../../transport/timber/roadside-age';
import { ATTENTION_APPEARANCE, listAttentionReasons } from '../attention';
import type { BoardItem } from './board-items';

type CardLabel = Appearance & { label: string };

interface CardContent {
  /** The order's number or the pile's name. */
  reference: string | null;
  haulierName?: string | null;
  destinationName?: string | null;
  /** The window, then the hauled quantity once there is one, then the ordered quantity once delivered. */
  progressText?: string;
  labels: CardLabel[];
  /** Shown as tinted bands, so that they stand out in a long queue. */
  warnings: CardLabel[];
}

export function useCardContent(item: BoardItem, today: string): CardContent {
  const { t } = useTranslation();
  const { formatAmount, formatWindow, formatDatePattern } = useFormatters();

  function describePile(readyPile: ReadyPile): CardContent {
    const { dayCount, isLongStorage } = getRoadsideAge(readyPile, today);
    const ageLabel: CardLabel = {
      icon: 'time-outline',
      tone: isLongStorage ? 'red' : 'grey',
      label: formatRoadsideAge(t, dayCount),
    };
    return {
      reference: t('common.pile.name', { number: readyPile.pile.number }),
      labels: isLongStorage ? [] : [ageLabel],
      warnings: isLongStorage ? [ageLabel] : [],
    };
  }

  function describeProgress(order: OrderListRow): string {
    const { status, hauledQuantity, unit, plannedStart, plannedEnd } = order;
    if (status === 'delivered') return t('dispatch.board.ordered', { amount: formatAmount(order) });
    if (hauledQuantity > 0)
      return t('dispatch.board.hauled', { amount: formatAmount({ quantity: hauledQuantity, unit }) });
    const hasWindowBegun = plannedStart !== null && plannedEnd !== null && plannedStart <= today;
    return formatWindow(hasWindowBegun ? null : plannedStart, plannedEnd);
  }

  function listLabels({ status, replyDeadline, syncState }: OrderListRow): CardLabel[] {
    const labels: CardLabel[] = [];
    // Every other queue has a single status.
    if (item.queue === 'underWay')
      labels.push({ ...STATUS_APPEARANCE[status], label: t(`common.status.${status}`) });
    if (status === 'assigned' && replyDeadline) {
      const label = t('common.time.until', { date: formatDatePattern(replyDeadline, 'EEE HH:mm') });
      labels.push({ icon: 'hourglass-outline', tone: 'blue', label });
    }
    if (syncState !== 'synced')
      labels.push({ ...SYNC_STATE_APPEARANCE[syncState], label: t(`common.syncState.${syncState}`) });
    return labels;
  }

  if (item.queue === 'readyTimber') return describePile(item.readyPile);
  const { order } = item;
  return {
    reference: order.number,
    haulierName: order.haulierName,
    destinationName: order.destinationName,
    progressText: describeProgress(order),
    labels: listLabels(order),
    warnings: listAttentionReasons(order, today).map((reason) => ({
      ...ATTENTION_APPEARANCE[reason],
      label: t(`dispatch.attention.${reason}`),
    })),
  };
}
