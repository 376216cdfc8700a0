import type { Actor, SyncResponse } from '@stammweg/domain';
import type { Database } from '../common/database';
import { listVisibleOrders } from '../orders/order-read-service';
import { loadOrderReferences } from '../orders/reference-service';
import { listReaderChannels } from './feed-channels';
import {
  countFeedEntries,
  listFeedEntries,
  type FeedEntry,
  type FeedPositions,
  type FeedRange,
} from './feed-repository';

interface PullRequest {
  /** As `Cursor.positions`; empty for a pull from the beginning. */
  positions: number[];
  counters: FeedPositions;
  initialPositions: FeedPositions;
  pageSize: number;
}

interface FeedPage {
  entries: FeedEntry[];
  positions: number[];
  remainingCount: number;
}

type OrderPage = Pick<SyncResponse, 'orders' | 'references' | 'removedOrderIds'> & Omit<FeedPage, 'entries'>;

function listFeedRanges(reader: Actor, positions: number[]): FeedRange[] {
  return listReaderChannels(reader).map((channel, index) => ({
    channel,
    afterPosition: positions[index] ?? 0,
    // The first channel already carries every order of the reader's own organisation.
    excludedOrgId: index === 0 ? null : reader.orgId,
  }));
}

async function readFeedPage(database: Database, reader: Actor, request: PullRequest): Promise<FeedPage> {
  const page: FeedPage = { entries: [], positions: [], remainingCount: 0 };
  for (const range of listFeedRanges(reader, request.positions)) {
    const counter = request.counters[range.channel] ?? 0;
    const limit = request.pageSize - page.entries.length;
    const entries = counter > range.afterPosition ? await listFeedEntries(database, { ...range, limit }) : [];
    const lastPosition = entries.at(-1)?.position ?? range.afterPosition;
    const isExhausted = entries.length < limit;
    page.entries.push(...entries);
    page.positions.push(isExhausted ? Math.max(lastPosition, counter) : lastPosition);
    if (!isExhausted) {
      page.remainingCount += await countFeedEntries(database, { ...range, afterPosition: lastPosition });
    }
  }
  return page;
}

/**
 * Needs no common snapshot: an order read after its feed entry can only be newer than the entry,
 * and the newer state has a later entry of its own.
 */
export async function pullOrderPage(
  database: Database,
  reader: Actor,
  request: PullRequest,
): Promise<OrderPage> {
  const { entries, ...progress } = await readFeedPage(database, reader, request);
  const orders = await listVisibleOrders(
    database,
    reader,
    entries.map((entry) => entry.orderId),
  );
  const visibleIds = new Set(orders.map(({ order }) => order.id));
  const removedIds = entries
    .filter(({ channel, position }) => position > (request.initialPositions[channel] ?? 0))
    .map((entry) => entry.orderId)
    .filter((orderId) => !visibleIds.has(orderId));
  return {
    ...progress,
    orders,
    references: await loadOrderReferences(database, reader, orders),
    removedOrderIds: [...new Set(removedIds)],
  };
}
