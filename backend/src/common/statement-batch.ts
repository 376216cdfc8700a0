import { queryRows, type Transaction } from './database';

/** Each combination stays prepared on every connection, and the tables can be combined in hundreds of ways. */
const MAX_COMBINATION_COUNT = 60;

interface RowStatement {
  sql: string;
  rows: readonly object[];
}

const usedCombinations = new Set<string>();

function combineSql(statements: readonly RowStatement[]): string {
  const clauses = statements.map(
    ({ sql }, index) => `write${index} as (${sql.replaceAll(':rows', `:rows${index}`)})`,
  );
  return `with ${clauses.join(', ')} select`;
}

async function executeCombined(transaction: Transaction, statements: readonly RowStatement[]): Promise<void> {
  const sql = combineSql(statements);
  if (usedCombinations.size < MAX_COMBINATION_COUNT) usedCombinations.add(sql);
  if (statements.length === 1 || usedCombinations.has(sql)) {
    const bindings = statements.map(({ rows }, index) => [`rows${index}`, JSON.stringify(rows)]);
    await queryRows(transaction, sql, Object.fromEntries(bindings));
  } else {
    for (const statement of statements) await executeCombined(transaction, [statement]);
  }
}

/**
 * Collects inserts, updates and deletes, so that they take one round trip. A statement
 * cannot read what another in its batch changes, but may insert a foreign key to an earlier one's rows.
 */
export class StatementBatch {
  private readonly rowsBySql = new Map<string, readonly object[]>();

  constructor(private readonly transaction: Transaction) {}

  /** `sql` has one binding, `:rows`, which receives `rows` as JSON. Calls with the same `sql` share one statement. */
  addStatement(sql: string, rows: readonly object[]): void {
    if (rows.length > 0) this.rowsBySql.set(sql, [...(this.rowsBySql.get(sql) ?? []), ...rows]);
  }

  /** Executes the statements that were added since the last call. */
  async executeStatements(): Promise<void> {
    const statements = [...this.rowsBySql].map(([sql, rows]) => ({ sql, rows }));
    this.rowsBySql.clear();
    if (statements.length > 0) await executeCombined(this.transaction, statements);
  }
}
