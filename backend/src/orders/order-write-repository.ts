import type { Order, OrderChild, OrderLookup } from '@stammweg/domain';
import { toSnakeCase } from '../common/database';
import type { StatementBatch } from '../common/statement-batch';
import { CHILD_TABLES, ORDER_COLUMNS, type ChildTable } from './order-tables';
import type { OrderWrite } from './order-write';
import { buildInputRelation, buildInsert } from './record-sql';

const INSERT_ORDERS = buildInsert('orders', { ...ORDER_COLUMNS, familyId: 'uuid' });

const ORDER_ASSIGNMENTS = Object.keys(ORDER_COLUMNS).map(
  (fieldName) => `${toSnakeCase(fieldName)} = input."${fieldName}"`,
);
/** The planner cannot count the rows in JSON, so without the id array it may scan the table for one order. */
const UPDATE_ORDERS = `
  update orders set ${ORDER_ASSIGNMENTS.join(', ')}
  from ${buildInputRelation(ORDER_COLUMNS)}
  where orders.id = input.id and orders.id = any(array(select id from ${buildInputRelation({ id: 'uuid' })}))`;

function buildChildUpsert({ name, columns }: ChildTable): string {
  const storedColumns = { ...columns, sortIndex: 'integer' };
  const assignments = Object.keys(storedColumns)
    .map(toSnakeCase)
    .map((column) => `${column} = excluded.${column}`);
  return `${buildInsert(name, storedColumns)} on conflict (order_id, id) do update set ${assignments.join(', ')}`;
}

function buildChildDelete({ name }: ChildTable): string {
  return `delete from ${name} as child using ${buildInputRelation({ orderId: 'uuid', id: 'uuid' })}
    where child.order_id = input."orderId" and child.id = input.id`;
}

interface WritableChildTable extends ChildTable {
  upsertSql: string;
  deleteSql: string;
}

export function toWritableTable(table: ChildTable): WritableChildTable {
  return { ...table, upsertSql: buildChildUpsert(table), deleteSql: buildChildDelete(table) };
}

const WRITABLE_CHILD_TABLES = Object.values(CHILD_TABLES).map(toWritableTable);

/** Unchanged children keep their identity in the rules, so comparing references finds the changes. */
export function addChildStatements(
  statements: StatementBatch,
  table: WritableChildTable,
  writes: readonly OrderWrite[],
): void {
  const changedRows: (OrderChild & { sortIndex: number })[] = [];
  const removedRows: OrderChild[] = [];
  for (const { before, after } of writes) {
    const previousRows = before ? table.listRows(before) : [];
    const rows = table.listRows(after);
    const ids = new Set(rows.map((row) => row.id));
    // Without this check, a crafted item id could make the upsert overwrite another user's row.
    if (ids.size < rows.length)
      throw new Error(`Order ${after.order.id} has a duplicate id in ${table.name}`);

    removedRows.push(...previousRows.filter((row) => !ids.has(row.id)));
    rows.forEach((row, sortIndex) => {
      if (row !== previousRows[sortIndex]) changedRows.push({ ...row, sortIndex });
    });
  }
  if (removedRows.length > 0) {
    // A new row may take over a unique key from a removed one.
    statements.addStatement(table.deleteSql, removedRows);
    statements.sendStatements();
  }
  statements.addStatement(table.upsertSql, changedRows);
}

function findFamilyId(order: Order, orders: OrderLookup): string {
  const ancestorId = order.parentOrderId ?? order.sourceOrderId;
  const ancestor = ancestorId === null ? undefined : orders.getOrder(ancestorId);
  return ancestor ? findFamilyId(ancestor.order, orders) : order.id;
}

/** Adds at most two statements per table to store `writes`. `orders` holds the families of the new orders. */
export function addOrderStatements(
  statements: StatementBatch,
  writes: readonly OrderWrite[],
  orders: OrderLookup,
): void {
  const updatedOrders = writes
    .filter(({ before, after }) => before && before.order !== after.order)
    .map(({ after }) => after.order);
  const newOrders = writes
    .filter(({ before }) => !before)
    .map(({ after }) => ({ ...after.order, familyId: findFamilyId(after.order, orders) }));

  statements.addStatement(UPDATE_ORDERS, updatedOrders);
  // A split moves the unique delivery number from the parent to a new child.
  if (updatedOrders.length > 0 && newOrders.length > 0) statements.sendStatements();
  statements.addStatement(INSERT_ORDERS, newOrders);
  for (const table of WRITABLE_CHILD_TABLES) addChildStatements(statements, table, writes);
}
