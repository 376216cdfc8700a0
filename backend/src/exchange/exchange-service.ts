import {
  applyAutomaticSteps,
  buildPosting,
  canUseExchange,
  decideClaim,
  type Actor,
  type ExchangeResponse,
  type Posting,
} from '@stammweg/domain';
import type { Database } from '../common/database';
import { HubError } from '../common/errors';
import type { HubContext } from '../common/hub-context';
import { createWriteMetadata, writeOrders } from '../orders/order-write-service';
import { loadReferencedRecords } from '../orders/reference-repository';
import { listPostedOrders, readExchangeStamp } from './exchange-repository';

/** All hauliers get the same list, and every change to it advances the stamp. */
const latestExchanges = new WeakMap<Database, { stamp: string; postings: Promise<Posting[]> }>();

async function assertActiveHaulier(database: Database, actor: Actor): Promise<void> {
  const { hauliers } = await loadReferencedRecords(database, { hauliers: [actor.haulierId] });
  if (!canUseExchange(actor) || !hauliers[0]?.active) throw new HubError('notPermitted');
}

function loadPostingsOnce(database: Database, stamp: string): Promise<Posting[]> {
  const latestExchange = latestExchanges.get(database);
  if (latestExchange?.stamp === stamp) return latestExchange.postings;

  const postings = listPostedOrders(database).then((orders) =>
    orders.map((order) => buildPosting(order, order.location)),
  );
  latestExchanges.set(database, { stamp, postings });
  postings.catch(() => latestExchanges.delete(database));
  return postings;
}

export async function listPostings(database: Database, actor: Actor): Promise<ExchangeResponse> {
  await assertActiveHaulier(database, actor);
  // Read first: a stamp older than the list only causes one more refresh.
  const stamp = await readExchangeStamp(database);
  return { stamp, postings: await loadPostingsOnce(database, stamp) };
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
