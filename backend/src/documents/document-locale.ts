import { tz } from '@date-fns/tz';
import type { Language, Unit } from '@stammweg/domain';
import type { DocumentLocale } from '@stammweg/domain/eldat';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const FORMATS: Record<Language, { dayPattern: string; east: string; units: Record<Unit, string> }> = {
  en: { dayPattern: 'd MMM yyyy', east: 'E', units: { fm: 'fm', rm: 'rm', srm: 'srm', t: 't', pcs: 'pcs' } },
  de: { dayPattern: 'dd.MM.yyyy', east: 'O', units: { fm: 'Fm', rm: 'Rm', srm: 'Srm', t: 't', pcs: 'Stk.' } },
};

export function createDocumentLocale(language: Language, timeZone: string): DocumentLocale {
  const { dayPattern, east, units } = FORMATS[language];
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 2 });
  const formatInZone = (value: string, pattern: string): string =>
    format(parseISO(value, { in: tz(timeZone) }), pattern);
  return {
    language,
    formatDay: (value) => formatInZone(value, dayPattern),
    formatTime: (instant) => formatInZone(instant, 'HH:mm'),
    formatAmount: ({ quantity, unit }) => `${numberFormat.format(quantity)} ${units[unit]}`,
    formatDistance: (distanceMeters) => `${numberFormat.format(distanceMeters / 1_000)} km`,
    formatCoordinates: ({ lat, lng }) =>
      `${Math.abs(lat).toFixed(5)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lng).toFixed(5)}° ${lng < 0 ? 'W' : east}`,
  };
}
