import { ELDAT_TIME_ZONE } from '../envelope';

/**
 * Returns the work day that an ELDAT date-time stands for. Senders write local midnight in UTC, so
 * `2026-02-09T23:00:00Z` is 10 February. A local time, or 23:59 for the end of a day, means the date as written.
 */
export function readDay(dateTime: string | null | undefined): string | null {
  if (!dateTime) return null;
  const isUtc = /(Z|[+-]00:00)$/.test(dateTime);
  if (!isUtc || dateTime.includes('T23:59')) return dateTime.slice(0, 10);
  // Not @date-fns/tz, which needs Intl features that Hermes lacks.
  const germanDate = new Date(dateTime).toLocaleDateString('de-DE', {
    timeZone: ELDAT_TIME_ZONE,
    day: '2-digit',
    month: '2-digit',
    year: 'numeric',
  });
  return germanDate.split('.').reverse().join('-');
}

export function readInstant(dateTime: string | null | undefined): string | null {
  return dateTime ? new Date(dateTime).toISOString() : null;
}
