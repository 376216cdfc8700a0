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
import { EXCHANGE_CHANNEL } from '../sync/feed-channels';
import { readSyncStatus } from '../sync/stream-repository';
import { listPostedOrders } from './exchange-repository';

/** All hauliers get the same list, and every change to it advances the stamp. */
const latestExchanges = new WeakMap<Database, { stamp: string; json: Promise<Buffer> }>();

async function assertActiveHaulier(database: Database, actor: Actor): Promise<void> {
  const { hauliers } = await loadReferencedRecords(database, { hauliers: [actor.haulierId] });
  if (!canUseExchange(actor) || !hauliers[0]?.active) throw new HubError('notPermitted');
}

async function encodeExchange(database: Database, stamp: string): Promise<Buffer> {
  const orders = await listPostedOrders(database);
  const postings = orders.map((order) => buildPosting(order, order.location));
  return Buffer.from(JSON.stringify({ stamp, postings } satisfies ExchangeResponse));
}

/** Returns an `ExchangeResponse` as JSON, which is read and encoded once per change. */
export async function loadExchangeJson(database: Database, actor: Actor): Promise<Buffer> {
  await assertActiveHaulier(database, actor);
  // Read first: a stamp older than the list only causes one more refresh.
  const { counters } = await readSyncStatus(database, {
    streamId: null,
    orgId: actor.orgId,
    channels: [EXCHANGE_CHANNEL],
  });
  const stamp = String(counters[EXCHANGE_CHANNEL] ?? 0);
  const latestExchange = latestExchanges.get(database);
  if (latestExchange?.stamp === stamp) return latestExchange.json;

  const json = encodeExchange(database, stamp);
  latestExchanges.set(database, { stamp, json });
  json.catch(() => latestExchanges.delete(database));
  return json;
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
