import { parseSearchTerms } from '@stammweg/domain';
import type { MasterKind } from './master-records';
import type { SqlFragment, SqlParameter } from './sql-session';

export type SqlCondition = SqlFragment;

/** Keeps a pasted paragraph within SQLite's limit on expression depth. */
const MAX_SEARCH_TERM_COUNT = 20;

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
    text: operands.map(({ text }) => `(${text})`).join(` ${operator} `) || 'true',
    parameters: operands.flatMap(({ parameters }) => parameters),
  };
}

/** Every term must occur in `r.search_text`, or in the name of a record that a column of `references` points to. */
export function buildSearchCondition(
  query: string | undefined,
  references: Record<string, MasterKind>,
): SqlCondition {
  const nameMatches = Object.entries(references).map(([column, kind]) => {
    const matchingIds = `(SELECT m.id FROM master_records m WHERE m.kind = '${kind}' AND instr(m.search_text, ?))`;
    // SQLite evaluates `EXISTS` once, and then skips the lookup for every row if no name matches.
    return `(EXISTS ${matchingIds} AND ${column} IN ${matchingIds})`;
  });
  const spellingMatch = ['instr(r.search_text, ?)', ...nameMatches].join(' OR ');
  const termConditions = parseSearchTerms(query ?? '')
    .slice(0, MAX_SEARCH_TERM_COUNT)
    .map((spellings) =>
      joinConditions(
        'OR',
        spellings.map((spelling) => buildCondition(spellingMatch, spelling)),
      ),
    );
  return joinConditions('AND', termConditions);
}
