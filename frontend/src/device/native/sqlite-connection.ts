import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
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

  async function executeStatement<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    if (statementsBySql.size >= MAX_STATEMENT_COUNT) await finalizeStatements();
    const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
    statementsBySql.set(sql, statement);
    try {
      const result = await statement.executeAsync<Row>(parameters);
      return await result.getAllAsync();
    } catch (error) {
      await finalizeStatements();
      throw error;
    }
  }

  return {
    executeScript: (sql) => database.execAsync(sql),
    runStatement: async (sql, parameters) => {
      await executeStatement(sql, parameters);
    },
    selectRows: executeStatement,
  };
}
