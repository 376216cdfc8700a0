import { tz } from '@date-fns/tz';
import type { Language } from '@stammweg/domain';
import type { DocumentLocale } from '@stammweg/domain/eldat';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { UNIT_LABELS } from '../common/unit-labels';

const FORMATS: Record<Language, { dayPattern: string; east: string }> = {
  en: { dayPattern: 'd MMM yyyy', east: 'E' },
  de: { dayPattern: 'dd.MM.yyyy', east: 'O' },
};

export function createDocumentLocale(language: Language, timeZone: string): DocumentLocale {
  const { dayPattern, east } = FORMATS[language];
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 2 });
  const formatInZone = (value: string, pattern: string): string =>
    format(parseISO(value, { in: tz(timeZone) }), pattern);
  return {
    language,
    formatDay: (value) => formatInZone(value, dayPattern),
    formatTime: (instant) => formatInZone(instant, 'HH:mm'),
    formatAmount: ({ quantity, unit }) => `${numberFormat.format(quantity)} ${UNIT_LABELS[language][unit]}`,
    formatDistance: (distanceMeters) => `${numberFormat.format(distanceMeters / 1_000)} km`,
    formatCoordinates: ({ lat, lng }) =>
      `${Math.abs(lat).toFixed(5)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lng).toFixed(5)}° ${lng < 0 ? 'W' : east}`,
  };
}
