import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../service-adapters';

const DATABASE_FILE_NAME = 'stammweg.db';

export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  return {
    executeScript: (sql) => database.execAsync(sql),
    runStatement: async (sql, parameters) => {
      await database.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters) => database.getAllAsync(sql, parameters),
  };
}
