import { randomUUID } from 'node:crypto';
import {
  calculateCourse,
  changeSchema,
  divideIntoLoads,
  listAvailableDeliveryNumbers,
  matchesSearchQuery,
  parseDecimalInput,
  quantitySchema,
  reservationRequestSchema,
} from '@stammweg/domain';
import { describe, expect, it } from 'vitest';
import { buildFellingDraft, buildNote } from '../support/change-builders';
import { buildRejectedResult, createRulesFixture } from './rules-fixture';

const { data, users, submitChange, applyChanges, createFellingOrder } = createRulesFixture();

describe('limits', () => {
  it.each([
    [0, false],
    [0.01, true],
    [0.011, false],
    [100_000, true],
    [100_000.01, false],
  ])('quantity %d is valid: %s', (quantity, expected) => {
    expect(quantitySchema.safeParse(quantity).success).toBe(expected);
  });

  it.each([
    [2_000, true],
    [2_001, false],
  ])('a note of %d characters is valid: %s', (length, expected) => {
    expect(changeSchema.safeParse(buildNote(randomUUID(), 'a'.repeat(length))).success).toBe(expected);
  });

  it.each([
    ['a\0b', false],
    ['\ud83c', false],
    ['🌲', true],
  ])('the text %j is valid: %s', (text, expected) => {
    expect(changeSchema.safeParse(buildNote(randomUUID(), text)).success).toBe(expected);
  });

  it.each([
    [0, false],
    [1, true],
    [50, true],
    [51, false],
  ])('reserving %d numbers is valid: %s', (count, expected) => {
    expect(reservationRequestSchema.safeParse({ count }).success).toBe(expected);
  });

  it('an order holds 50 photos and refuses the 51st', () => {
    const orderId = createFellingOrder();
    const buildPhoto = () => ({
      kind: 'addPhoto' as const,
      orderId,
      photoId: randomUUID(),
      takenAt: new Date().toISOString(),
    });
    applyChanges(users.forester, ...Array.from({ length: 50 }, buildPhoto));
    expect(submitChange(users.forester, buildPhoto())).toMatchObject(buildRejectedResult('tooManyPhotos'));
  });
});

describe('a new order', () => {
  const line = { id: randomUUID(), articleCode: 'FI-SG', quantity: 10.5, unit: 'fm' as const };

  it.each([
    ['unitNotAllowed', 'lines.0.unit', { lines: [{ ...line, unit: 't' as const }] }],
    ['fractionalPieces', 'lines.0.quantity', { lines: [{ ...line, unit: 'pcs' as const }] }],
    ['unknownArticle', 'lines.0.articleCode', { lines: [{ ...line, articleCode: 'XX' }] }],
    ['endBeforeStart', 'plannedEnd', { plannedStart: '2027-03-02', plannedEnd: '2027-03-01' }],
    ['unknownLocation', 'locationId', { locationId: data.locations.strangerSite.id }],
    ['unknownForester', 'foresterId', { foresterId: users.stranger.id }],
  ])('is refused with %s on %s', (code, field, overrides) => {
    expect(submitChange(users.client, buildFellingDraft(data, overrides))).toMatchObject(
      buildRejectedResult(code, field),
    );
  });

  it('may start and end on the same day', () => {
    const draft = buildFellingDraft(data, { plannedStart: '2027-03-01', plannedEnd: '2027-03-01' });
    expect(submitChange(users.client, draft).status).toBe('ok');
  });

  it('is refused from a haulier', () => {
    expect(submitChange(users.driverA, buildFellingDraft(data))).toMatchObject(
      buildRejectedResult('notPermitted'),
    );
  });
});

describe('parseDecimalInput', () => {
  it.each([
    ['12,5', 12.5],
    [' 12.5 ', 12.5],
    [',5', 0.5],
    ['1250', 1250],
    ['1.250,5', 1250.5],
    ['1,250.5', 1250.5],
    ['1 250', 1250],
    ['0.250', 0.25],
  ])('reads %j as %d', (input, expected) => {
    expect(parseDecimalInput(input)).toEqual({ isValid: true, value: expected });
  });

  it.each([
    ['1.250', 'ambiguous'],
    ['1,250', 'ambiguous'],
    [' ', 'empty'],
    ['1e3', 'notANumber'],
    ['1,2,3', 'notANumber'],
  ])('refuses %j as %s', (input, reason) => {
    expect(parseDecimalInput(input)).toEqual({ isValid: false, reason });
  });
});

it.each([
  ['müller', true],
  ['muller', true],
  ['MUELLER', true],
  ['schlag müll', true],
  ['maller', false],
])('a search for %j finds Müllerschlag: %s', (query, expected) => {
  expect(matchesSearchQuery(['Müllerschlag'], query)).toBe(expected);
});

it('offers the oldest unexpired, unused delivery number first', () => {
  const now = '2027-03-01T00:00:00.000Z';
  const reservation = {
    orgId: 'org',
    reservedAt: '2027-02-10T00:00:00.000Z',
    expiresAt: '2027-03-01T00:00:00.001Z',
    usedByOrderId: null,
  };
  const pool = [
    { ...reservation, value: 'newer', reservedAt: '2027-02-20T00:00:00.000Z' },
    { ...reservation, value: 'expired', expiresAt: now },
    { ...reservation, value: 'used', usedByOrderId: randomUUID() },
    { ...reservation, value: 'oldest' },
  ];
  expect(listAvailableDeliveryNumbers(pool, now).map(({ value }) => value)).toEqual(['oldest', 'newer']);
});

it('divides a quantity into full loads and a remainder', () => {
  expect(divideIntoLoads(62.4, 25)).toEqual([25, 25, 12.4]);
});

it('calculates distance and compass point to a pile', () => {
  const course = calculateCourse({ lat: 49, lng: 13 }, { lat: 49, lng: 13.1 });
  expect(course.compassPoint).toBe('E');
  expect(course.distanceMeters).toBeCloseTo(7_300, -2);
});
