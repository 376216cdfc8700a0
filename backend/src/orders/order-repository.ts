import type { HarvestReport, OrderAggregate, Pile } from '@stammweg/domain';
import { queryRows, type Database, type Transaction } from '../common/database';
import { createBatchedQuery } from '../common/query-batching';
import { REVISIONS_TABLE, TRANSMISSIONS_TABLE } from '../documents/document-tables';
import { CHILD_TABLES, ORDER_COLUMNS } from './order-tables';
import { buildChildrenSubquery, buildSelectList } from './record-sql';

interface AggregateRow extends Omit<OrderAggregate, 'report'> {
  reports: Omit<HarvestReport, 'lines'>[];
  piles: Pile[];
}

const CHILD_SUBQUERIES = Object.entries(CHILD_TABLES).map(
  ([fieldName, table]) => `${buildChildrenSubquery(table)} as "${fieldName}"`,
);

/** One statement has one snapshot, so an order and its children always match. */
const AGGREGATE_QUERY = `
  select
    (select to_json(header) from (select ${buildSelectList(ORDER_COLUMNS)}) as header) as "order",
    ${CHILD_SUBQUERIES.join(', ')},
    ${buildChildrenSubquery(REVISIONS_TABLE)} as documents,
    ${buildChildrenSubquery(TRANSMISSIONS_TABLE)} as transmissions
  from orders`;

async function listAggregates(
  database: Database,
  column: 'id' | 'family_id',
  ids: readonly string[],
): Promise<OrderAggregate[]> {
  if (ids.length === 0) return [];
  const rows = await queryRows<AggregateRow>(database, `${AGGREGATE_QUERY} where ${column} = any(:ids)`, {
    ids,
  });
  return rows.map(({ reports: [report], piles, ...aggregate }) => ({
    ...aggregate,
    report: report ? { ...report, lines: piles } : null,
  }));
}

const findOrder = createBatchedQuery<string, OrderAggregate | undefined>(async (database, orderIds) => {
  const aggregates = await listAggregates(database, 'id', orderIds);
  const aggregatesById = new Map(aggregates.map((aggregate) => [aggregate.order.id, aggregate]));
  return orderIds.map((orderId) => aggregatesById.get(orderId));
});

/** Returns unfiltered orders. Pass each through `filterOrderForReader` before it leaves the hub. */
export async function listOrders(database: Database, orderIds: readonly string[]): Promise<OrderAggregate[]> {
  const aggregates = await Promise.all([...new Set(orderIds)].map((orderId) => findOrder(database, orderId)));
  return aggregates.filter((aggregate) => aggregate !== undefined);
}

/** Locks the families of `orderIds` in id order, and returns all of their orders. */
export async function lockOrderFamilies(
  transaction: Transaction,
  orderIds: readonly string[],
): Promise<OrderAggregate[]> {
  const rows = await queryRows<{ id: string }>(
    transaction,
    `select id from orders where id in (select family_id from orders where id = any(:orderIds))
     order by id for no key update`,
    { orderIds },
  );
  // A separate statement, so that it sees what the previous holder of a lock committed.
  const familyIds = rows.map((row) => row.id);
  return listAggregates(transaction, 'family_id', familyIds);
}

/**
 * Returns the ids of the open orders at `locationIds`. The row lock on the locations conflicts with the
 * foreign key check of an uncommitted new order, so the list stays complete until the transaction ends.
 */
export async function lockLocationsAndListOpenOrderIds(
  transaction: Transaction,
  locationIds: readonly string[],
): Promise<string[]> {
  if (locationIds.length === 0) return [];
  await queryRows(transaction, 'select from locations where id = any(:locationIds) order by id for update', {
    locationIds,
  });
  const rows = await queryRows<{ id: string }>(
    transaction,
    `select id from orders
     where status not in ('closed', 'cancelled')
       and (location_id = any(:locationIds) or destination_id = any(:locationIds))`,
    { locationIds },
  );
  return rows.map((row) => row.id);
}
