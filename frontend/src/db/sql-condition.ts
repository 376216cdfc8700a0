import { parseSearchTerms } from '@stammweg/domain';
import type { MasterKind } from './master-records';
import type { SqlFragment, SqlParameter } from './sql-session';

export type SqlCondition = SqlFragment;

/** The text of a condition without operands. */
export const ALWAYS_TRUE = 'true';

/** Keeps a pasted paragraph within SQLite's limit on expression depth. */
const MAX_SEARCH_TERM_COUNT = 20;

/** Builds the condition that the row `r` matches one of a search term's spellings. */
export type TermMatcher = (spellings: readonly string[]) => SqlCondition;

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

/** Builds a subquery for the ids of the records of `kind` whose name contains one of `spellings`. */
export function buildNameSubquery(kind: MasterKind, spellings: readonly string[]): SqlFragment {
  const { text, parameters } = buildTextMatch('m.search_text', spellings);
  return { text: `(SELECT m.id FROM master_records m WHERE m.kind = '${kind}' AND (${text}))`, parameters };
}

/** Matches the name of the record that `idColumn` refers to. */
export function createNameMatcher(idColumn: string, kind: MasterKind): TermMatcher {
  return (spellings) => {
    const { text, parameters } = buildNameSubquery(kind, spellings);
    // SQLite evaluates `EXISTS` once, and then skips the lookup for every row if no name matches.
    return { text: `EXISTS ${text} AND ${idColumn} IN ${text}`, parameters: [...parameters, ...parameters] };
  };
}

/** Every term must occur in `r.search_text`, or satisfy one of `matchers`. */
export function buildSearchCondition(
  query: string | undefined,
  matchers: readonly TermMatcher[],
): SqlCondition | null {
  const termConditions = parseSearchTerms(query ?? '')
    .slice(0, MAX_SEARCH_TERM_COUNT)
    .map((spellings) =>
      joinConditions('OR', [
        buildTextMatch('r.search_text', spellings),
        ...matchers.map((buildMatch) => buildMatch(spellings)),
      ]),
    );
  return termConditions.length > 0 ? joinConditions('AND', termConditions) : null;
}
