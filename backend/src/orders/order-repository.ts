import type { HarvestReport, OrderAggregate, Pile } from '@stammweg/domain';
import { awaitPipeline, queryRows, type Database, type Transaction } from '../common/database';
import { createBatchedQuery } from '../common/query-batching';
import { REVISIONS_TABLE, TRANSMISSIONS_TABLE } from '../documents/document-tables';
import { CHILD_TABLES, ORDER_COLUMNS } from './order-tables';
import { buildChildrenSubquery, buildSelectList } from './record-sql';

interface AggregateRow extends Omit<OrderAggregate, 'report'> {
  familyId: string;
  reports: Omit<HarvestReport, 'lines'>[];
  piles: Pile[];
}

const CHILD_SUBQUERIES = Object.entries(CHILD_TABLES).map(
  ([fieldName, table]) => `${buildChildrenSubquery(table)} as "${fieldName}"`,
);

/** One statement has one snapshot, so an order and its children always match. */
const AGGREGATE_QUERY = `
  select
    family_id as "familyId",
    (select to_json(header) from (select ${buildSelectList(ORDER_COLUMNS)}) as header) as "order",
    ${CHILD_SUBQUERIES.join(', ')},
    ${buildChildrenSubquery(REVISIONS_TABLE)} as documents,
    ${buildChildrenSubquery(TRANSMISSIONS_TABLE)} as transmissions
  from orders`;

const FAMILY_IDS = 'array(select family_id from orders where id = any(:orderIds))';
const ORDERS_QUERY = `${AGGREGATE_QUERY} where id = any(:orderIds)`;
const FAMILIES_QUERY = `${AGGREGATE_QUERY} where family_id = any(${FAMILY_IDS})`;
const LOCK_FAMILIES = `select id from orders where id = any(${FAMILY_IDS}) order by id for no key update`;

function toAggregate({ familyId, reports: [report], piles, ...children }: AggregateRow): OrderAggregate {
  return Object.assign(children, { report: report ? { ...report, lines: piles } : null });
}

const findOrder = createBatchedQuery<string, OrderAggregate | undefined>(async (database, orderIds) => {
  const rows = await queryRows<AggregateRow>(database, ORDERS_QUERY, { orderIds });
  const aggregatesById = new Map(rows.map((row) => [row.order.id, toAggregate(row)]));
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
  const [lockedFamilies, rows] = await awaitPipeline([
    queryRows<{ id: string }>(transaction, LOCK_FAMILIES, { orderIds }),
    // A separate statement, so that it sees what the previous holder of a lock committed.
    queryRows<AggregateRow>(transaction, FAMILIES_QUERY, { orderIds }),
  ]);
  // A family that was committed between the two statements is not locked.
  const lockedIds = new Set(lockedFamilies.map(({ id }) => id));
  return rows.filter(({ familyId }) => lockedIds.has(familyId)).map(toAggregate);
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
