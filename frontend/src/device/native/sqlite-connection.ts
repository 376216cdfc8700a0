import { openDatabaseAsync, type SQLiteExecuteAsyncResult, type SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '../service-adapters';

const DATABASE_FILE_NAME = 'stammweg.db';
/** Each combination of filters and search terms has its own SQL text, so the cache needs a limit. */
const MAX_STATEMENT_COUNT = 200;

/** Keeps statements prepared, which saves two native calls on each use. Calls must not overlap. */
export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  const statementsBySql = new Map<string, SQLiteStatement>();

  async function finalizeStatements(): Promise<void> {
    const statements = [...statementsBySql.values()];
    statementsBySql.clear();
    // Finalizing a statement that failed reports its error again.
    await Promise.allSettled(statements.map((statement) => statement.finalizeAsync()));
  }

  async function executeStatement<Row, Result>(
    sql: string,
    parameters: SqlValue[],
    readResult: (result: SQLiteExecuteAsyncResult<Row>) => Promise<Result>,
  ): Promise<Result> {
    if (statementsBySql.size >= MAX_STATEMENT_COUNT) await finalizeStatements();
    const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
    statementsBySql.set(sql, statement);
    try {
      return await readResult(await statement.executeAsync<Row>(parameters));
    } catch (error) {
      await finalizeStatements();
      throw error;
    }
  }

  return {
    executeScript: (sql) => database.execAsync(sql),
    // A statement without rows is complete after `executeAsync`, and reading would cost two more native calls.
    runStatement: (sql, parameters) => executeStatement(sql, parameters, async () => undefined),
    selectRows: <Row>(sql: string, parameters: SqlValue[]) =>
      executeStatement<Row, Row[]>(sql, parameters, (result) => result.getAllAsync()),
  };
}
