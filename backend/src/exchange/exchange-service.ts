import {
  applyAutomaticSteps,
  buildPosting,
  canUseExchange,
  decideClaim,
  type Actor,
  type ExchangeResponse,
} from '@stammweg/domain';
import type { Database } from '../common/database';
import { HubError } from '../common/errors';
import type { HubContext } from '../common/hub-context';
import { createWriteMetadata, writeOrders } from '../orders/order-write-service';
import { loadReferencedRecords } from '../orders/reference-repository';
import { listPostedOrders, readExchangeStamp } from './exchange-repository';

/** All hauliers get the same list, and every change to it advances the stamp. */
const latestExchanges = new WeakMap<Database, ExchangeResponse>();

async function assertActiveHaulier(database: Database, actor: Actor): Promise<void> {
  const { hauliers } = await loadReferencedRecords(database, { hauliers: [actor.haulierId] });
  if (!canUseExchange(actor) || !hauliers[0]?.active) throw new HubError('notPermitted');
}

export async function listPostings(database: Database, actor: Actor): Promise<ExchangeResponse> {
  await assertActiveHaulier(database, actor);
  // Read first: a stamp older than the list only causes one more refresh.
  const stamp = await readExchangeStamp(database);
  const latestExchange = latestExchanges.get(database);
  if (latestExchange?.stamp === stamp) return latestExchange;

  const postedOrders = await listPostedOrders(database);
  const exchange = { stamp, postings: postedOrders.map((order) => buildPosting(order, order.location)) };
  latestExchanges.set(database, exchange);
  return exchange;
}

export async function claimPosting(
  { database, settings }: HubContext,
  actor: Actor,
  orderId: string,
): Promise<void> {
  await assertActiveHaulier(database, actor);
  await database.transaction((transaction) =>
    writeOrders({ transaction, settings }, [orderId], (orders) => {
      const metadata = createWriteMetadata();
      const decision = decideClaim(orders.getOrder(orderId), actor, metadata);
      if (decision.outcome === 'rejected') throw HubError.fromRejection(decision.rejection);
      if (decision.outcome === 'alreadyOwned') return;
      orders.putOrder(decision.aggregate);
      applyAutomaticSteps(orders, orderId, metadata);
    }),
  );
}
