import { awaitPipeline, queryRows, type Transaction } from './database';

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
    await awaitPipeline(statements.map((statement) => executeCombined(transaction, [statement])));
  }
}

/**
 * Collects inserts, updates and deletes, and sends them as one query. A statement cannot read what
 * another in its query changes, but may insert a foreign key to an earlier one's rows.
 */
export class StatementBatch {
  private readonly rowsBySql = new Map<string, readonly object[]>();
  private readonly sentQueries: Promise<void>[] = [];

  constructor(private readonly transaction: Transaction) {}

  /** `sql` has one binding, `:rows`, which receives `rows` as JSON. Calls with the same `sql` share one statement. */
  addStatement(sql: string, rows: readonly object[]): void {
    if (rows.length > 0) this.rowsBySql.set(sql, [...(this.rowsBySql.get(sql) ?? []), ...rows]);
  }

  /** Sends the statements that were added since the last call. `executeStatements` reports their errors. */
  sendStatements(): void {
    const statements = [...this.rowsBySql].map(([sql, rows]) => ({ sql, rows }));
    this.rowsBySql.clear();
    if (statements.length === 0) return;
    const query = executeCombined(this.transaction, statements);
    // Prevents an unhandled rejection before `executeStatements` is called.
    query.catch(() => undefined);
    this.sentQueries.push(query);
  }

  /** Sends the remaining statements, and waits for all. */
  async executeStatements(): Promise<void> {
    this.sendStatements();
    await awaitPipeline(this.sentQueries.splice(0));
  }
}
