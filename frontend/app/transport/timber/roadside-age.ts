import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import type { ReadyPile } from '../../../src/db/pile-rows';

/** From this age on, timber at the roadside risks bark beetle and blue stain. */
const LONG_STORAGE_DAYS = 14;

export function getRoadsideAge(
  { readySince, balance }: ReadyPile,
  today: string,
): { dayCount: number; isLongStorage: boolean } {
  const dayCount = Math.max(0, differenceInCalendarDays(parseISO(today), parseISO(readySince)));
  return { dayCount, isLongStorage: balance.remaining > 0 && dayCount >= LONG_STORAGE_DAYS };
}

export function formatRoadsideAge(t: TFunction, dayCount: number): string {
  return dayCount === 0
    ? t('transport.pile.readyToday')
    : t('transport.pile.roadsideDays', { count: dayCount });
}
