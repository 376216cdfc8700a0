import type { Order, OrderChild, OrderLookup } from '@stammweg/domain';
import { queryRows, toSnakeCase, type Transaction } from '../common/database';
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

export async function executeForRows(transaction: Transaction, sql: string, rows: object[]): Promise<void> {
  if (rows.length > 0) await queryRows(transaction, sql, { rows: JSON.stringify(rows) });
}

/** Unchanged children keep their identity in the rules, so comparing references finds the changes. */
export async function saveChildren(
  transaction: Transaction,
  table: ChildTable,
  writes: readonly OrderWrite[],
): Promise<void> {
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
  if (removedRows.length === 0 && changedRows.length === 0) return;
  await executeForRows(transaction, buildChildDelete(table), removedRows);
  await executeForRows(transaction, buildChildUpsert(table), changedRows);
}

function findFamilyId(order: Order, orders: OrderLookup): string {
  const ancestorId = order.parentOrderId ?? order.sourceOrderId;
  const ancestor = ancestorId === null ? undefined : orders.getOrder(ancestorId);
  return ancestor ? findFamilyId(ancestor.order, orders) : order.id;
}

/** Stores `writes` with at most two statements per table. `orders` holds the families of the new orders. */
export async function saveOrders(
  transaction: Transaction,
  writes: readonly OrderWrite[],
  orders: OrderLookup,
): Promise<void> {
  const updatedOrders = writes
    .filter(({ before, after }) => before && before.order !== after.order)
    .map(({ after }) => after.order);
  const newOrders = writes
    .filter(({ before }) => !before)
    .map(({ after }) => ({ ...after.order, familyId: findFamilyId(after.order, orders) }));

  // Updates come first, because a split moves the unique delivery number from the parent to a new child.
  await executeForRows(transaction, UPDATE_ORDERS, updatedOrders);
  await executeForRows(transaction, INSERT_ORDERS, newOrders);
  for (const table of Object.values(CHILD_TABLES)) await saveChildren(transaction, table, writes);
}
