import { parseSearchTerms } from '@stammweg/domain';
import type { SqlFragment, SqlParameter } from './sql-session';

export type SqlCondition = SqlFragment;

/** The text of a condition without operands. */
export const ALWAYS_TRUE = 'true';

/** Keeps a pasted paragraph within SQLite's limit on expression depth. */
const MAX_SEARCH_TERM_COUNT = 20;

const REFERENCE_COLUMNS = { location: 'r.location_id', haulier: 'r.haulier_id', article: 'r.article_code' };

export type SearchedKind = keyof typeof REFERENCE_COLUMNS;

/** Binds `value` to every placeholder in `text`. Returns null, which means no condition, if it is undefined. */
export function buildCondition(text: string, value: SqlParameter | undefined): SqlCondition | null {
  if (value === undefined) return null;
  const placeholderCount = text.split('?').length - 1;
  return { text, parameters: Array.from({ length: placeholderCount }, () => value) };
}

export function buildFlagCondition(text: string, isEnabled: boolean | undefined): SqlCondition | null {
  return isEnabled ? { text, parameters: [] } : null;
}

export function joinConditions(
  operator: 'AND' | 'OR',
  conditions: readonly (SqlCondition | null)[],
): SqlCondition {
  const operands = conditions.filter((condition) => condition !== null);
  return {
    text: operands.map(({ text }) => `(${text})`).join(` ${operator} `) || ALWAYS_TRUE,
    parameters: operands.flatMap(({ parameters }) => parameters),
  };
}

function buildTextMatch(column: string, spellings: readonly string[]): SqlCondition {
  return joinConditions(
    'OR',
    spellings.map((spelling) => buildCondition(`instr(${column}, ?)`, spelling)),
  );
}

function buildNameMatch(kind: SearchedKind, spellings: readonly string[]): SqlCondition {
  const { text, parameters } = buildTextMatch('m.search_text', spellings);
  const matchingIds = `(SELECT m.id FROM master_records m WHERE m.kind = '${kind}' AND (${text}))`;
  // SQLite evaluates `EXISTS` once, and then skips the lookup for every row if no name matches.
  return {
    text: `EXISTS ${matchingIds} AND ${REFERENCE_COLUMNS[kind]} IN ${matchingIds}`,
    parameters: [...parameters, ...parameters],
  };
}

/** Every term must occur in `r.search_text`, or in the name of a record of `kinds` that `r` refers to. */
export function buildSearchCondition(
  query: string | undefined,
  kinds: readonly SearchedKind[],
): SqlCondition | null {
  const termConditions = parseSearchTerms(query ?? '')
    .slice(0, MAX_SEARCH_TERM_COUNT)
    .map((spellings) =>
      joinConditions('OR', [
        buildTextMatch('r.search_text', spellings),
        ...kinds.map((kind) => buildNameMatch(kind, spellings)),
      ]),
    );
  return termConditions.length > 0 ? joinConditions('AND', termConditions) : null;
}
