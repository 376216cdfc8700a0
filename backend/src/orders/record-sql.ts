import { toSnakeCase } from '../common/database';
import type { ChildTable, ColumnTypes } from './order-tables';

// Rows travel to and from PostgreSQL as JSON, so one statement with one binding moves any number of them.

/** Builds a select list that yields the model's field names, with instants as `Date.toISOString()` writes them. */
export function buildSelectList(columns: ColumnTypes): string {
  return Object.entries(columns)
    .map(([fieldName, type]) => {
      const column = toSnakeCase(fieldName);
      const instant = `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
      return `${type === 'timestamptz' ? instant : column} as "${fieldName}"`;
    })
    .join(', ');
}

type RecordTable = Pick<ChildTable, 'name' | 'columns'>;

/** Builds a subquery for the JSON array of the rows in `table` that `clauses` select. */
export function buildRecordsSubquery(table: RecordTable, clauses: string): string {
  return `(
    select coalesce(json_agg(record), '[]')
    from (select ${buildSelectList(table.columns)} from ${table.name} ${clauses}) as record
  )`;
}

/** Builds a subquery for the rows in `table` that belong to the outer `orders` row. */
export function buildChildrenSubquery(table: RecordTable): string {
  return buildRecordsSubquery(table, 'where order_id = orders.id order by sort_index');
}

/** Builds the relation `input` from the binding `rows`, a JSON array of records. */
export function buildInputRelation(columns: ColumnTypes): string {
  const definitions = Object.entries(columns).map(([fieldName, type]) => `"${fieldName}" ${type}`);
  return `json_to_recordset(:rows) as input (${definitions.join(', ')})`;
}

export function buildInsert(tableName: string, columns: ColumnTypes): string {
  const columnNames = Object.keys(columns).map(toSnakeCase);
  return `insert into ${tableName} (${columnNames.join(', ')}) select * from ${buildInputRelation(columns)}`;
}
