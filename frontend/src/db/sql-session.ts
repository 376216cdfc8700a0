import type { SqlConnection, SqlValue } from '../device/service-adapters';
import { ReadCache } from './read-cache';

/** What a transaction changed, so that only the queries that depend on it run again. */
export type ChangeTopic =
  'session' | 'syncState' | 'master' | 'orders' | 'outbox' | 'deliveryNumbers' | 'exchange' | 'alerts';

/** A list is bound as JSON, for use with `IN_LIST` or `json_each`. */
export type SqlParameter = SqlValue | readonly unknown[];
export type SqlRow = Record<string, SqlValue | boolean>;

export interface SqlFragment {
  text: string;
  parameters: SqlParameter[];
}

/** A query that selects exactly one JSON value. */
export interface JsonQuery<Result> extends SqlFragment {
  decode: (json: string) => Result;
}

export type JsonQueries<Results extends unknown[]> = { [Index in keyof Results]: JsonQuery<Results[Index]> };

export const IN_LIST = 'IN (SELECT value FROM json_each(?))';
export const NO_LIMIT = -1;

/** Writes `rowCount` into the SQL, because SQLite compiles a statement with a bound limit again on each use. */
export function buildLimitClause(rowCount: number = NO_LIMIT): string {
  return `LIMIT ${rowCount}`;
}

function bindParameters(parameters: readonly SqlParameter[]): SqlValue[] {
  return parameters.map((value) =>
    typeof value === 'object' && value !== null ? JSON.stringify(value) : value,
  );
}

/** Exclusive use of the connection for one task of the database queue. */
export class SqlSession {
  readonly changedTopics = new Set<ChangeTopic>();
  private readonly connection: SqlConnection;
  private readonly cache: ReadCache;

  constructor(connection: SqlConnection, cache = new ReadCache()) {
    this.connection = connection;
    this.cache = cache;
  }

  /** Call it directly after the statement, so that no cached result outlives the change. */
  markChanged(topic: ChangeTopic): void {
    this.changedTopics.add(topic);
    this.cache.invalidateTopic(topic);
  }

  /** Marks `topic` only if the last statement changed a row. */
  async markChangedIfRowsChanged(topic: ChangeTopic): Promise<void> {
    const [rowCount] = await this.selectValues<number>('SELECT changes()');
    if (rowCount) this.markChanged(topic);
  }

  runStatement(statement: string, parameters: readonly SqlParameter[] = []): Promise<void> {
    return this.connection.runStatement(statement, bindParameters(parameters));
  }

  selectRows<Row>(query: string, parameters: readonly SqlParameter[] = []): Promise<Row[]> {
    return this.connection.selectRows<Row>(query, bindParameters(parameters));
  }

  /** Returns the values of a query that has one column. */
  async selectValues<Value extends SqlValue>(
    query: string,
    parameters: readonly SqlParameter[] = [],
  ): Promise<Value[]> {
    const rows = await this.selectRows<Record<string, Value>>(query, parameters);
    return rows.flatMap((row) => Object.values(row));
  }

  /** Returns the parsed values of a query that has one JSON column. */
  async selectJson<Value>(query: string, parameters: readonly SqlParameter[] = []): Promise<Value[]> {
    const texts = await this.selectValues<string>(query, parameters);
    return texts.map((text) => JSON.parse(text) as Value);
  }

  /**
   * Runs all `queries` as one statement, because each statement takes three calls to a native thread.
   * They can all read the tables that `withClause` defines.
   */
  async selectAll<Results extends unknown[]>(
    queries: [...JsonQueries<Results>],
    withClause: SqlFragment = { text: '', parameters: [] },
  ): Promise<Results> {
    const columns = queries.map(({ text }, index) => `CAST((${text}) AS TEXT) AS value${index}`);
    const [row = {}] = await this.selectRows<Record<string, string>>(
      `${withClause.text} SELECT ${columns.join(', ')}`,
      [withClause, ...queries].flatMap(({ parameters }) => parameters),
    );
    return queries.map(({ decode }, index) => decode(row[`value${index}`] ?? 'null')) as Results;
  }

  /** As `selectJson`, for a query whose result changes only with `topic`. */
  async selectCachedJson<Value>(
    topic: ChangeTopic,
    query: string,
    parameters: readonly SqlParameter[],
  ): Promise<Value[]> {
    const key = query + JSON.stringify(parameters);
    const texts = await this.cache.readValues(topic, key, () => this.selectValues(query, parameters));
    return texts.map((text) => JSON.parse(text) as Value);
  }

  /**
   * Inserts all `rows` with one statement. They must have the same keys in the same sequence.
   * Without `conflictUpdate` (the assignments of `DO UPDATE SET`), a conflicting row is replaced.
   */
  async upsertRows(table: string, rows: readonly SqlRow[], conflictUpdate?: string): Promise<void> {
    const [firstRow] = rows;
    if (!firstRow) return;
    const columns = Object.keys(firstRow);
    // Materialising the rows as JSONB parses each once instead of once per column.
    // `WHERE true` keeps SQLite from parsing `ON CONFLICT` as a join constraint.
    const insertion = `INTO ${table} (${columns.join(', ')})
      WITH input AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
      SELECT ${columns.map((_column, index) => `value ->> ${index}`).join(', ')} FROM input WHERE true`;
    await this.runStatement(
      conflictUpdate
        ? `INSERT ${insertion} ON CONFLICT DO UPDATE SET ${conflictUpdate}`
        : `REPLACE ${insertion}`,
      [rows.map((row) => Object.values(row))],
    );
  }
}

/** Builds the `conflictUpdate` assignments that overwrite `columns`. */
export function buildOverwrite(columns: readonly string[]): string {
  return columns.map((column) => `${column} = excluded.${column}`).join(', ');
}
