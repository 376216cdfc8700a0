import {
  buildNameSubquery,
  buildSearchCondition,
  createNameMatcher,
  type SqlCondition,
} from './sql-condition';

/** A shorter term matches most sites, and listing all their orders would cost more than checking each row. */
const MIN_SELECTIVE_TERM_LENGTH = 4;

export const SEARCHED_KINDS = ['location', 'haulier'] as const;
export type SearchedKind = (typeof SEARCHED_KINDS)[number];

const buildLocationIdMatch = createNameMatcher('r.location_id', 'location');

function buildSiteMatch(spellings: readonly string[]): SqlCondition {
  if (spellings.some(({ length }) => length < MIN_SELECTIVE_TERM_LENGTH))
    return buildLocationIdMatch(spellings);
  const { text, parameters } = buildNameSubquery('location', spellings);
  // SQLite looks up a row id in a set several times as fast as a text id.
  return { text: `r.rowid IN (SELECT rowid FROM order_rows WHERE location_id IN ${text})`, parameters };
}

const MATCHERS = { location: buildSiteMatch, haulier: createNameMatcher('r.haulier_id', 'haulier') };

/** Compares `query` with the text of the `order_rows` row `r`, and with the names of its records of `kinds`. */
export function buildOrderSearchCondition(
  query: string | undefined,
  kinds: readonly SearchedKind[] = SEARCHED_KINDS,
): SqlCondition | null {
  return buildSearchCondition(
    query,
    kinds.map((kind) => MATCHERS[kind]),
  );
}
