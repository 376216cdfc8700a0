import { randomUUID } from 'node:crypto';
import { OrderWorkingSet, type EventOrigin, type OrderAggregate, type OrderLookup } from '@stammweg/domain';
import { awaitPipeline, type Transaction } from '../common/database';
import type { CommandSettings } from '../common/settings';
import { StatementBatch } from '../common/statement-batch';
import {
  addDocumentStatements,
  loadDocumentInputs,
  queueDocumentMail,
} from '../documents/document-issue-service';
import { scheduleExchangeJobs } from '../exchange/exchange-schedule';
import { queueOrderNotifications } from '../notifications/notification-service';
import { publishToFeed } from '../sync/feed-repository';
import { assignNumbers } from './order-number-service';
import { lockLocationsAndListOpenOrderIds, lockOrderFamilies } from './order-repository';
import type { OrderWrite } from './order-write';
import { addOrderStatements } from './order-write-repository';

export interface WriteScope {
  transaction: Transaction;
  settings: Pick<CommandSettings, 'timeZone'>;
}

function listWrites(loadedOrders: OrderAggregate[], orders: OrderWorkingSet): OrderWrite[] {
  const loadedById = new Map(loadedOrders.map((aggregate) => [aggregate.order.id, aggregate]));
  return orders.listChangedOrders().map((after) => ({ before: loadedById.get(after.order.id), after }));
}

/**
 * The only way to write an order. Locks and loads the families of `orderIds`, runs `decide`, and stores and
 * publishes the orders that it passed to `putOrder`. Call it once per transaction, shortly before the commit.
 * The statements that `decide` adds are executed with those of the orders.
 *
 * Lock order: the user's receipts, the master clock, locations, order families, feed counters.
 */
export async function writeOrders<Result>(
  { transaction, settings }: WriteScope,
  orderIds: readonly string[],
  decide: (orders: OrderWorkingSet, statements: StatementBatch) => Result | Promise<Result>,
): Promise<Result> {
  const loadedOrders = await lockOrderFamilies(transaction, orderIds);
  const orders = new OrderWorkingSet(loadedOrders);
  const statements = new StatementBatch(transaction);
  const result = await decide(orders, statements);
  await assignNumbers(transaction, orders);
  const writes = listWrites(loadedOrders, orders);
  const documentInputs = await loadDocumentInputs(transaction, writes, orders);

  addOrderStatements(statements, writes, orders);
  // Whatever follows from a write belongs here, so that it commits or rolls back with the write.
  await addDocumentStatements(statements, writes, documentInputs);
  await awaitPipeline([
    statements.executeStatements(),
    queueDocumentMail(transaction, writes),
    scheduleExchangeJobs(transaction, writes, settings.timeZone),
    queueOrderNotifications(transaction, writes, orders),
    publishToFeed(transaction, writes),
  ]);
  return result;
}

/** Applies `update` to each existing order of `orderIds`, and returns how many it changed. Null skips an order. */
export function updateOrders(
  scope: WriteScope,
  orderIds: readonly string[],
  update: (aggregate: OrderAggregate, orders: OrderLookup) => OrderAggregate | null,
): Promise<number> {
  return writeOrders(scope, orderIds, (orders) => {
    for (const orderId of orderIds) {
      const aggregate = orders.getOrder(orderId);
      const updated = aggregate && update(aggregate, orders);
      if (updated) orders.putOrder(updated);
    }
    return orders.listChangedOrders().length;
  });
}

/** Sends the open orders at `locationIds` to their readers again, who get a location only with an order. */
export async function republishOrdersAtLocations(
  scope: WriteScope,
  locationIds: readonly string[],
): Promise<void> {
  const orderIds = await lockLocationsAndListOpenOrderIds(scope.transaction, locationIds);
  await updateOrders(scope, orderIds, (aggregate) => aggregate);
}

/** Creates the id and time of a write that no outbox item caused. */
export function createWriteMetadata(): EventOrigin['metadata'] {
  return { id: randomUUID(), createdAt: new Date().toISOString() };
}
