import type { Amount, Course, Language, LatLng, Order } from '@stammweg/domain';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';
import { i18n, useLanguage } from '../i18n';

const LOCALE_SETTINGS = {
  en: { locale: enGB, day: 'd MMM yyyy', shortDay: 'd MMM', weekday: 'EEE d MMM' },
  de: { locale: de, day: 'dd.MM.yyyy', shortDay: 'd. MMM', weekday: 'EEE, d. MMM' },
};

/** Date parameters are plain dates or ISO instants. Instants are shown in the device's time zone. */
export interface Formatters {
  /** `8 Jan 2027` */
  formatDay: (date: string) => string;
  /** `8 Jan`, with the year if it is not the current one. */
  formatShortDay: (date: string) => string;
  /** `Fri 8 Jan` */
  formatWeekday: (date: string) => string;
  /** Applies a date-fns `pattern` in the current language. */
  formatDatePattern: (date: string, pattern: string) => string;
  /** `14:05` */
  formatTime: (instant: string) => string;
  /** `8 Jan, 14:05` */
  formatInstant: (instant: string) => string;
  /** `8 Jan – 12 Jan` */
  formatWindow: (startDate: string | null, endDate: string | null) => string;
  /** `5 min ago` */
  formatAge: (instant: string, now: Date) => string;
  /** `1,250.5` */
  formatNumber: (value: number) => string;
  /** `1250.5`: without grouping, so that a decimal field parses it back unambiguously. */
  formatDecimalInput: (value: number) => string;
  /** `12.5 fm` */
  formatAmount: (amount: Amount) => string;
  /** `120 fm · 40 rm` */
  formatAmounts: (amounts: readonly Amount[]) => string;
  /** `850 m`, `4.2 km`, `38 km` */
  formatDistance: (distanceMeters: number) => string;
  /** `4.2 km north-east` */
  formatCourse: (course: Course) => string;
  /** `48.12345° N, 8.12345° E` */
  formatCoordinates: (position: LatLng) => string;
  /** A transport is a request until it is addressed to a haulier, and then a freight order. */
  formatOrderType: (order: Pick<Order, 'type' | 'haulierId'>) => string;
}

function createFormatters(language: Language): Formatters {
  const t = i18n.getFixedT(language);
  const { locale, ...patterns } = LOCALE_SETTINGS[language];
  const groupedFormat = new Intl.NumberFormat(locale.code, { maximumFractionDigits: 2 });
  const ungroupedFormat = new Intl.NumberFormat(locale.code, {
    maximumFractionDigits: 2,
    useGrouping: false,
  });

  function formatDatePattern(date: string, pattern: string): string {
    return format(parseISO(date), pattern, { locale });
  }

  function formatShortDay(date: string): string {
    const isCurrentYear = isSameYear(parseISO(date), new Date());
    return formatDatePattern(date, isCurrentYear ? patterns.shortDay : `${patterns.shortDay} yyyy`);
  }

  function formatTime(instant: string): string {
    return formatDatePattern(instant, 'HH:mm');
  }

  function formatWindow(startDate: string | null, endDate: string | null): string {
    if (startDate && startDate === endDate) return formatShortDay(startDate);
    if (startDate && endDate) return `${formatShortDay(startDate)} – ${formatShortDay(endDate)}`;
    if (startDate) return t('common.time.from', { date: formatShortDay(startDate) });
    if (endDate) return t('common.time.until', { date: formatShortDay(endDate) });
    return t('common.time.noDate');
  }

  function formatAge(instant: string, now: Date): string {
    const minuteCount = differenceInMinutes(now, parseISO(instant));
    const hourCount = differenceInHours(now, parseISO(instant));
    if (minuteCount < 1) return t('common.time.justNow');
    if (hourCount < 1) return t('common.time.minutesAgo', { count: minuteCount });
    if (hourCount < 24) return t('common.time.hoursAgo', { count: hourCount });
    return t('common.time.daysAgo', { count: Math.floor(hourCount / 24) });
  }

  function formatAmount({ quantity, unit }: Amount): string {
    return `${groupedFormat.format(quantity)} ${t(`common.unit.${unit}`)}`;
  }

  function formatDistance(distanceMeters: number): string {
    const roundedMeters = Math.round(distanceMeters / 10) * 10;
    if (roundedMeters < 1_000) return `${roundedMeters} m`;
    const fractionDigits = roundedMeters < 10_000 ? 1 : 0;
    return `${groupedFormat.format(Number((distanceMeters / 1_000).toFixed(fractionDigits)))} km`;
  }

  function formatCoordinates({ lat, lng }: LatLng): string {
    const latitudeSuffix = t(lat < 0 ? 'common.hemisphere.south' : 'common.hemisphere.north');
    const longitudeSuffix = t(lng < 0 ? 'common.hemisphere.west' : 'common.hemisphere.east');
    // Navigation devices expect a decimal point in every language.
    return `${Math.abs(lat).toFixed(5)}° ${latitudeSuffix}, ${Math.abs(lng).toFixed(5)}° ${longitudeSuffix}`;
  }

  return {
    formatDay: (date) => formatDatePattern(date, patterns.day),
    formatShortDay,
    formatWeekday: (date) => formatDatePattern(date, patterns.weekday),
    formatDatePattern,
    formatTime,
    formatInstant: (instant) => `${formatShortDay(instant)}, ${formatTime(instant)}`,
    formatWindow,
    formatAge,
    formatNumber: (value) => groupedFormat.format(value),
    formatDecimalInput: (value) => ungroupedFormat.format(value),
    formatAmount,
    formatAmounts: (amounts) => amounts.map(formatAmount).join(' · '),
    formatDistance,
    formatCourse: (course) =>
      `${formatDistance(course.distanceMeters)} ${t(`common.compass.${course.compassPoint}`)}`,
    formatCoordinates,
    formatOrderType: ({ type, haulierId }) => t(`common.orderType.${haulierId ? 'freight' : type}`),
  };
}

export const FORMATTERS: Record<Language, Formatters> = {
  en: createFormatters('en'),
  de: createFormatters('de'),
};

export function useFormatters(): Formatters {
  return FORMATTERS[useLanguage()];
}

/** Returns the calendar day of `date` in the device's time zone, as YYYY-MM-DD. */
export function toPlainDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Joins the non-empty `parts` of a meta line. */
export function joinMetaParts(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
