import { LANGUAGES, parseDecimalInput } from '@stammweg/domain';
import { FORMATTERS } from '@stammweg/frontend/src/lib/formatters';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

const NOW = new Date('2027-03-10T12:00:00Z');
const { en, de } = FORMATTERS;

beforeAll(() => {
  vi.setSystemTime(NOW);
});
afterAll(() => {
  vi.useRealTimers();
});

test('a day is written in the language’s own format', () => {
  expect(en.formatDay('2027-03-08')).toBe('8 Mar 2027');
  expect(de.formatDay('2027-03-08')).toBe('08.03.2027');
});

test('a short day includes the year only if it is not the current one', () => {
  expect(en.formatShortDay('2027-03-08')).toBe('8 Mar');
  expect(en.formatShortDay('2026-03-08')).toBe('8 Mar 2026');
  expect(de.formatShortDay('2026-12-27')).toBe('27. Dez. 2026');
});

test.each([
  ['2027-03-08', '2027-03-12', '8 Mar – 12 Mar'],
  ['2027-03-08', '2027-03-08', '8 Mar'],
  ['2027-03-08', null, 'from 8 Mar'],
  [null, '2027-03-12', 'until 12 Mar'],
  [null, null, 'No date yet'],
])('the window from %s to %s reads "%s"', (startDate, endDate, expectedText) => {
  expect(en.formatWindow(startDate, endDate)).toBe(expectedText);
});

test.each([
  ['2027-03-10T12:05:00Z', 'gerade eben'],
  ['2027-03-10T11:59:01Z', 'gerade eben'],
  ['2027-03-10T11:01:00Z', 'vor 59 Min.'],
  ['2027-03-09T12:01:00Z', 'vor 23 Std.'],
  ['2027-03-09T12:00:00Z', 'vor 1 Tag'],
  ['2027-03-07T12:00:00Z', 'vor 3 Tagen'],
])('the age of %s reads "%s"', (instant, expectedText) => {
  expect(de.formatAge(instant, NOW)).toBe(expectedText);
});

test('an amount uses the language’s separators and unit', () => {
  expect(en.formatAmount({ quantity: 1250.5, unit: 'fm' })).toBe('1,250.5 fm');
  expect(de.formatAmount({ quantity: 1250.5, unit: 'fm' })).toBe('1.250,5 Fm');
});

test.each(LANGUAGES)('a prefilled quantity in %s parses back to the same number', (language) => {
  for (const value of [0.01, 12.5, 1250, 1250.75, 100_000]) {
    expect(parseDecimalInput(FORMATTERS[language].formatDecimalInput(value))).toEqual({
      isValid: true,
      value,
    });
  }
});

test.each([
  [847, '850 m'],
  [998, '1 km'],
  [4_240, '4.2 km'],
  [38_400, '38 km'],
])('a distance of %d m reads "%s"', (distanceMeters, expectedText) => {
  expect(en.formatDistance(distanceMeters)).toBe(expectedText);
});

test('coordinates name their hemispheres', () => {
  expect(en.formatCoordinates({ lat: -33.5, lng: 8.123456 })).toBe('33.50000° S, 8.12346° E');
});

test('a transport becomes a freight order once it has a haulier', () => {
  expect(en.formatOrderType({ type: 'transport', haulierId: null })).toBe('Transport request');
  expect(en.formatOrderType({ type: 'transport', haulierId: 'haulier-1' })).toBe('Freight order');
});
