import {
  applyPostingQuery,
  DEFAULT_POSTING_QUERY,
  type LocatedPosting,
} from '@stammweg/frontend/app/exchange/posting-query';
import { buildSiteMarkers, findNextItemAtSite } from '@stammweg/frontend/app/shared/map-list/site-markers';
import { calculateReplyDeadline } from '@stammweg/frontend/app/shared/order/target-choice';
import { describe, expect, test } from 'vitest';

const POSITION = { lat: 49, lng: 13 };

function buildMapItem(id: string, siteId: string) {
  return { id, siteId, siteName: siteId, position: POSITION };
}

function buildLocatedPosting(
  id: string,
  distanceMeters: number | null,
  articleCode = 'FI-SG',
): LocatedPosting {
  return {
    id,
    location: { name: id, forestDistrict: '', ...POSITION },
    articleCode,
    quantity: 25,
    unit: 'fm',
    plannedStart: '2027-02-01',
    plannedEnd: '2027-02-05',
    course: distanceMeters === null ? null : { distanceMeters, bearingDegrees: 0, compassPoint: 'N' },
  };
}

test('the next working day after a Friday is Monday morning', () => {
  const fridayAfternoon = new Date(2027, 0, 8, 16, 30);
  expect(calculateReplyDeadline('nextMorning', fridayAfternoon)).toBe(new Date(2027, 0, 11, 9).toISOString());
});

describe('exchange filters', () => {
  const postings = [buildLocatedPosting('near', 9_000), buildLocatedPosting('far', 11_000, 'BU-IS')];

  test('a radius leaves out postings beyond it', () => {
    expect(applyPostingQuery(postings, { ...DEFAULT_POSTING_QUERY, radiusKm: 10 })).toMatchObject([
      { id: 'near' },
    ]);
  });

  test('an article leaves out other articles', () => {
    expect(applyPostingQuery(postings, { ...DEFAULT_POSTING_QUERY, articleCode: 'BU-IS' })).toMatchObject([
      { id: 'far' },
    ]);
  });

  test('a radius hides nothing while the position is unknown', () => {
    expect(
      applyPostingQuery([buildLocatedPosting('a', null)], { ...DEFAULT_POSTING_QUERY, radiusKm: 10 }),
    ).toHaveLength(1);
  });
});

describe('site markers', () => {
  const items = [buildMapItem('1', 'north'), buildMapItem('2', 'south'), buildMapItem('3', 'north')];

  test('items of one site share a marker with their count', () => {
    expect(buildSiteMarkers(items, undefined)).toMatchObject([
      { id: 'north', badgeCount: 2 },
      { id: 'south' },
    ]);
  });

  test('repeated presses cycle through the items of a site', () => {
    const nextIds = [undefined, '1', '3'].map(
      (selectedId) => findNextItemAtSite(items, 'north', selectedId)?.id,
    );
    expect(nextIds).toEqual(['1', '3', '1']);
  });

  test('a selected item beyond the marker limit still gets its marker', () => {
    const manyItems = Array.from({ length: 1_000 }, (_, index) => buildMapItem(`${index}`, `site-${index}`));
    const markers = buildSiteMarkers(manyItems, manyItems[900]);
    expect(markers).toHaveLength(101);
    expect(markers.at(-1)).toMatchObject({ id: 'site-900', isSelected: true });
  });
});
