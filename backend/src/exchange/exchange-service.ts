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
import { JsonResponse } from '../common/json-response';
import { createWriteMetadata, writeOrders } from '../orders/order-write-service';
import { loadReferencedRecords } from '../orders/reference-repository';
import { EXCHANGE_CHANNEL } from '../sync/feed-channels';
import { readSyncStatus } from '../sync/stream-repository';
import { listPostedOrders } from './exchange-repository';

/** All hauliers get the same list, and every change to it advances the stamp. */
const latestExchanges = new WeakMap<Database, { stamp: string; response: Promise<JsonResponse> }>();

async function assertActiveHaulier(database: Database, actor: Actor): Promise<void> {
  const { hauliers } = await loadReferencedRecords(database, { hauliers: [actor.haulierId] });
  if (!canUseExchange(actor) || !hauliers[0]?.active) throw new HubError('notPermitted');
}

async function encodeExchange(database: Database, stamp: string): Promise<JsonResponse> {
  const orders = await listPostedOrders(database);
  const postings = orders.map((order) => buildPosting(order, order.location));
  return new JsonResponse({ stamp, postings } satisfies ExchangeResponse);
}

/** Returns an `ExchangeResponse`, which is read, encoded and compressed once per change. */
export async function loadExchange(database: Database, actor: Actor): Promise<JsonResponse> {
  // The stamp is read before the list: one that is older than the list only causes one more refresh.
  const [{ counters }] = await Promise.all([
    readSyncStatus(database, { streamId: null, orgId: actor.orgId, channels: [EXCHANGE_CHANNEL] }),
    assertActiveHaulier(database, actor),
  ]);
  const stamp = String(counters[EXCHANGE_CHANNEL] ?? 0);
  const latestExchange = latestExchanges.get(database);
  if (latestExchange?.stamp === stamp) return latestExchange.response;

  const response = encodeExchange(database, stamp);
  latestExchanges.set(database, { stamp, response });
  response.catch(() => latestExchanges.delete(database));
  return response;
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
