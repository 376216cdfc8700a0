import type { DailyFeedback, Unit } from '@stammweg/domain';
import { useTranslation } from 'react-i18next';
import { joinMetaParts, useFormatters } from '../../../src/lib';

/** Returns a function that formats an entry as `40 fm · 8 h`. An entry whose line was removed has no unit. */
export function useEntryFormatter(): (entry: DailyFeedback, unit: Unit | undefined) => string {
  const { t } = useTranslation();
  const { formatAmount, formatNumber } = useFormatters();
  return ({ quantityDone, hours }, unit) =>
    joinMetaParts([
      unit ? formatAmount({ quantity: quantityDone, unit }) : formatNumber(quantityDone),
      hours > 0 && t('felling.feedback.hoursValue', { hours: formatNumber(hours) }),
    ]);
}
