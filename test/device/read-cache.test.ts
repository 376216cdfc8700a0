import { readState, writeState } from '@stammweg/frontend/src/db/device-state';
import { LocalDatabase } from '@stammweg/frontend/src/db/local-database';
import { Database } from 'node-sqlite3-wasm';
import { expect, onTestFinished, test } from 'vitest';

async function openDatabaseWithCursor(cursor: string) {
  const sqlite = new Database();
  onTestFinished(() => sqlite.close());
  const database = new LocalDatabase(async () => ({
    executeScript: async (sql) => sqlite.exec(sql),
    runStatement: async (sql, parameters) => void sqlite.run(sql, parameters),
    selectRows: async (sql, parameters) => sqlite.all(sql, parameters) as never[],
  }));
  await database.write((sql) => writeState(sql, 'cursor', cursor));
  await database.read((sql) => readState(sql, 'cursor'));
  return database;
}

test('a transaction reads its own write instead of the cached value', async () => {
  const database = await openDatabaseWithCursor('old');
  const cursor = await database.write(async (sql) => {
    await writeState(sql, 'cursor', 'new');
    return readState(sql, 'cursor');
  });
  expect(cursor).toBe('new');
});

test('a value that was rolled back is not kept in the cache', async () => {
  const database = await openDatabaseWithCursor('old');
  const failingWrite = database.write(async (sql) => {
    await writeState(sql, 'cursor', 'new');
    await readState(sql, 'cursor');
    throw new Error('Disk full');
  });
  await expect(failingWrite).rejects.toThrow('Disk full');
  expect(await database.read((sql) => readState(sql, 'cursor'))).toBe('old');
});
