import type { SqlConnection, Unsubscribe } from '../device/service-adapters';
import { MIGRATIONS } from './migrations';
import { ReadCache } from './read-cache';
import { SqlSession, type ChangeTopic } from './sql-session';

type DatabaseTask<Result> = (sql: SqlSession) => Promise<Result>;
type ChangeListener = (topics: ReadonlySet<ChangeTopic>) => void;

/** A negative `cache_size` is in KiB. This upper limit holds the search index of 100,000 orders. */
const CONNECTION_SETTINGS = 'PRAGMA journal_mode = WAL; PRAGMA cache_size = -48000;';

async function runInTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.executeScript('BEGIN IMMEDIATE');
    const result = await task();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails if SQLite has rolled back by itself, as it does when the disk is full.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function migrateSchema(connection: SqlConnection): Promise<void> {
  const [storedVersion = 0] = await new SqlSession(connection).selectValues<number>('PRAGMA user_version');
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(`Database has schema version ${storedVersion}; this app supports ${MIGRATIONS.length}`);
  }
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index < storedVersion) continue;
    await runInTransaction(connection, () =>
      connection.executeScript(`${script} PRAGMA user_version = ${index + 1};`),
    );
  }
}

/** Runs all access in one queue, because overlapping transactions on one connection are not atomic. */
export class LocalDatabase {
  private readonly openConnection: () => Promise<SqlConnection>;
  private readonly listeners = new Set<ChangeListener>();
  private readonly cache = new ReadCache();
  private connection: SqlConnection | null = null;
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(openConnection: () => Promise<SqlConnection>) {
    this.openConnection = openConnection;
  }

  /** `task` must not call `read` or `write`, which would wait for it. */
  read<Result>(task: DatabaseTask<Result>): Promise<Result> {
    return this.enqueueTask((connection) => task(new SqlSession(connection, this.cache)));
  }

  /** Runs `task` in a transaction, and notifies the listeners after the commit. */
  write<Result>(task: DatabaseTask<Result>): Promise<Result> {
    return this.enqueueTask(async (connection) => {
      const sql = new SqlSession(connection, this.cache);
      const result = await runInTransaction(connection, () => task(sql)).catch((error: unknown) => {
        // The cache may hold what the transaction wrote before it was rolled back.
        this.cache.invalidateAll();
        throw error;
      });
      for (const listener of this.listeners) listener(sql.changedTopics);
      return result;
    });
  }

  subscribeToChanges(listener: ChangeListener): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  private enqueueTask<Result>(task: (connection: SqlConnection) => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(async () => task(await this.getConnection()));
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  private async getConnection(): Promise<SqlConnection> {
    if (this.connection) return this.connection;
    const connection = await this.openConnection();
    await connection.executeScript(CONNECTION_SETTINGS);
    await migrateSchema(connection);
    this.connection = connection;
    return connection;
  }
}
