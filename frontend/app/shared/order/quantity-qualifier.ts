import type { OrderStatus } from '@stammweg/domain';
import type { TFunction } from 'i18next';
import type { OrderSummary } from '../../../src/db/order-summaries';

/** From these statuses on, an order also has a reported or hauled quantity, which can differ from its own. */
const MEASURED_STATUSES: readonly OrderStatus[] = ['harvested', 'delivered', 'closed'];

/** Returns the word that marks a row's quantity as planned or ordered, or null before the work is done. */
export function formatQuantityQualifier(t: TFunction, { type, status }: OrderSummary): string | null {
  return MEASURED_STATUSES.includes(status) ? t(`orders.list.quantityQualifier.${type}`) : null;
}
