import { ELDAT_TIME_ZONE } from '../envelope';

/**
 * Returns the work day that an ELDAT date-time stands for. Senders write local midnight in UTC, so
 * `2026-02-09T23:00:00Z` is 10 February. 00:00, 23:59 and a time without an offset mean the date as written.
 */
export function readDay(dateTime: string | null | undefined): string | null {
  if (!dateTime) return null;
  const hasOffset = /(Z|[+-]\d\d:\d\d)$/.test(dateTime);
  if (!hasOffset || /T(00:00|23:59)/.test(dateTime)) return dateTime.slice(0, 10);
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
