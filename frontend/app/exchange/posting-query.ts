import { UNITS, type Course, type Posting } from '@stammweg/domain';

export const POSTING_SORTS = ['window', 'distance', 'quantity'] as const;

export interface PostingQuery {
  sort: (typeof POSTING_SORTS)[number];
  articleCode: string | null;
  radiusKm: number | null;
}

export const DEFAULT_POSTING_QUERY: PostingQuery = { sort: 'window', articleCode: null, radiusKm: null };

/** `course` is null while the device's position is unknown. */
export type LocatedPosting = Posting & { course: Course | null };

const COMPARATORS: Record<PostingQuery['sort'], (first: LocatedPosting, second: LocatedPosting) => number> = {
  window: (first, second) =>
    Date.parse(first.plannedStart) - Date.parse(second.plannedStart) ||
    Date.parse(first.plannedEnd) - Date.parse(second.plannedEnd),
  distance: (first, second) => (first.course?.distanceMeters ?? 0) - (second.course?.distanceMeters ?? 0),
  // Quantities in different units are not comparable.
  quantity: (first, second) =>
    UNITS.indexOf(first.unit) - UNITS.indexOf(second.unit) || second.quantity - first.quantity,
};

function matchesQuery({ articleCode, course }: LocatedPosting, query: PostingQuery): boolean {
  const isInRadius =
    query.radiusKm === null || course === null || course.distanceMeters <= query.radiusKm * 1_000;
  return isInRadius && (query.articleCode === null || query.articleCode === articleCode);
}

export function applyPostingQuery<Item extends LocatedPosting>(
  postings: readonly Item[],
  query: PostingQuery,
): Item[] {
  return postings.filter((posting) => matchesQuery(posting, query)).sort(COMPARATORS[query.sort]);
}
