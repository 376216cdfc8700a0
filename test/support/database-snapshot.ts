import { queryRows, type Database, type Transaction } from '@stammweg/backend/src/common/database';

const LOCK_NOT_AVAILABLE = '55P03';

async function listTableNames(database: Database) {
  const tables = await database('pgTables').where('schemaname', 'public');
  return tables.map(({ tablename }) => tablename as string);
}

/** Retries instead of waiting, because waiting with some of the locks could deadlock with a job. */
async function lockAllTables(transaction: Transaction, tableNames: string[]): Promise<void> {
  try {
    await transaction.transaction((savepoint) => savepoint.raw('lock table ?? nowait', [tableNames]));
  } catch (error) {
    if ((error as { code?: string }).code !== LOCK_NOT_AVAILABLE) throw error;
    await lockAllTables(transaction, tableNames);
  }
}

/**
 * Copies the hub's tables and sequences. The returned function puts them back while the hub keeps running,
 * which stands in for restoring a backup and needs no pg_dump.
 */
export async function takeDatabaseSnapshot(database: Database) {
  const tableNames = await listTableNames(database);
  const selections = tableNames.map(
    (name, index) => `(select cast(coalesce(json_agg(${name}), '[]') as text) from ${name}) as rows${index}`,
  );
  const [tableRows] = await queryRows<Record<string, string>>(database, `select ${selections.join(', ')}`);
  const sequences = await database('pgSequences').where('schemaname', 'public');

  // Foreign keys are checked at the end of a statement, so one statement needs no table order.
  const insertions = tableNames.map(
    (name, index) => `step${index} as (
      insert into ${name} overriding system value
      select * from json_populate_recordset(cast(null as ${name}), :rows${index})
    )`,
  );
  return () =>
    database.transaction(async (transaction) => {
      await lockAllTables(transaction, tableNames);
      await transaction.raw('truncate ??', [tableNames]);
      await queryRows(transaction, `with ${insertions.join(', ')} select`, tableRows);
      for (const { sequencename, lastValue } of sequences) {
        await transaction.raw('select setval(?, ?, ?)', [sequencename, lastValue ?? 1, lastValue !== null]);
      }
    });
}
