import type { Actor, SyncResponse } from '@stammweg/domain';
import type { Database } from '../common/database';
import { listVisibleOrders } from '../orders/order-read-service';
import { loadOrderReferences } from '../orders/reference-service';
import { listReaderChannels } from './feed-channels';
import {
  readPendingEntries,
  type ChannelProgress,
  type FeedEntry,
  type FeedPositions,
  type PendingEntries,
} from './feed-repository';
import type { SyncStatus } from './stream-repository';

export interface PullRequest {
  reader: Actor;
  /** As `Cursor.progress`. */
  progress: ChannelProgress[];
  initialPositions: FeedPositions;
  pageSize: number;
  /** Read before the page. While they are unchanged, so is the page, which lets `ReadAhead` prefetch it. */
  versions: Pick<SyncStatus, 'counters' | 'masterStamp'>;
}

interface ChannelPage {
  entries: FeedEntry[];
  progress: ChannelProgress;
  remainingCount: number;
}

interface FeedPage extends Omit<ChannelPage, 'progress'> {
  progress: ChannelProgress[];
}

export type OrderPage = Pick<SyncResponse, 'orders' | 'references' | 'removedOrderIds'> &
  Omit<FeedPage, 'entries'>;

const NO_PROGRESS: ChannelProgress = { position: 0, backlogPosition: 0 };

/** Returns the progress of a device that has pulled nothing: all entries up to `counters` are its backlog. */
export function createInitialProgress(reader: Actor, counters: FeedPositions): ChannelProgress[] {
  return listReaderChannels(reader).map((channel) => {
    const counter = counters[channel] ?? 0;
    return { position: counter, backlogPosition: counter };
  });
}

export function hasPendingEntries(
  reader: Actor,
  progress: ChannelProgress[],
  counters: FeedPositions,
): boolean {
  return listReaderChannels(reader).some((channel, index) => {
    const { position, backlogPosition } = progress[index] ?? NO_PROGRESS;
    return backlogPosition > 0 || (counters[channel] ?? 0) > position;
  });
}

export function createEmptyPage(progress: ChannelProgress[]): OrderPage {
  const references = { locations: [], organisations: [], hauliers: [], people: [] };
  return { orders: [], references, removedOrderIds: [], remainingCount: 0, progress };
}

/** Takes up to `limit` of the `pending` entries, the new ones before the backlog. */
function takeEntries(start: ChannelProgress, pending: PendingEntries, limit: number): ChannelPage {
  const newEntries = pending.newEntries.slice(0, limit);
  const backlogEntries = pending.backlogEntries.slice(0, limit - newEntries.length);
  const entries = [...backlogEntries.toReversed(), ...newEntries];
  const remainingCount = pending.entryCount - entries.length;
  if (remainingCount === 0) {
    const position = Math.max(start.position, pending.counter);
    return { entries, remainingCount, progress: { position, backlogPosition: 0 } };
  }
  const position = newEntries.at(-1)?.position ?? start.position;
  const oldestEntry = backlogEntries.at(-1);
  const backlogPosition = oldestEntry ? oldestEntry.position - 1 : start.backlogPosition;
  return { entries, remainingCount, progress: { position, backlogPosition } };
}

async function readFeedPage(database: Database, request: PullRequest): Promise<FeedPage> {
  const { reader } = request;
  const channels = await Promise.all(
    listReaderChannels(reader).map(async (channel, index) => {
      const start = request.progress[index] ?? NO_PROGRESS;
      // The first channel already carries every order of the reader's own organisation.
      const excludedOrgId = index === 0 ? null : reader.orgId;
      const limit = request.pageSize;
      return {
        index,
        start,
        pending: await readPendingEntries(database, { ...start, channel, excludedOrgId, limit }),
      };
    }),
  );
  const page: FeedPage = { entries: [], progress: [], remainingCount: 0 };
  // Each channel gets an equal share of the page. The smallest go first, and leave the others what they do not need.
  const sortedChannels = channels.toSorted((a, b) => a.pending.entryCount - b.pending.entryCount);
  for (const [takenCount, { index, start, pending }] of sortedChannels.entries()) {
    const share = Math.ceil((request.pageSize - page.entries.length) / (channels.length - takenCount));
    const channelPage = takeEntries(start, pending, share);
    page.entries.push(...channelPage.entries);
    page.progress[index] = channelPage.progress;
    page.remainingCount += channelPage.remainingCount;
  }
  return page;
}

/**
 * Needs no common snapshot: an order read after its feed entry can only be newer than the entry,
 * and the newer state has a later entry of its own.
 */
export async function pullOrderPage(database: Database, request: PullRequest): Promise<OrderPage> {
  const { reader } = request;
  const { entries, progress, remainingCount } = await readFeedPage(database, request);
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
    progress,
    remainingCount,
    orders,
    references: await loadOrderReferences(database, reader, orders),
    removedOrderIds: [...new Set(removedIds)],
  };
}
