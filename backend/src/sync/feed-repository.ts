import type { Knex } from 'knex';
import { CHANGES_CHANNEL, queryRows, type Database, type Transaction } from '../common/database';
import type { OrderWrite } from '../orders/order-write';
import { EXCHANGE_CHANNEL, listOrderChannels } from './feed-channels';

/** A counter value per channel. */
export type FeedPositions = Record<string, number>;

export interface FeedEntry {
  channel: string;
  orderId: string;
  position: number;
}

/**
 * Announces each order to those who could see it before or after its write. Call it last in a transaction:
 * a counter stays locked until the commit, which makes a channel's positions visible in ascending order.
 */
export async function raiseFeed(transaction: Transaction, writes: readonly OrderWrite[]): Promise<void> {
  const entries = writes.flatMap(({ before, after: { order } }) => {
    const channels = new Set([
      ...(before ? listOrderChannels(before.order) : []),
      ...listOrderChannels(order),
    ]);
    return [...channels].map((channel) => ({ channel, orderId: order.id, ownerOrgId: order.orgId }));
  });
  await queryRows(
    transaction,
    `with input as (
       select *, row_number() over () as input_index
       from json_to_recordset(:entries) as input (channel text, "orderId" uuid, "ownerOrgId" text)
     ), counters as (
       insert into feed_counters (channel, position)
       select channel, count(*) from input group by channel order by channel
       on conflict (channel) do update set position = feed_counters.position + excluded.position
       returning channel, position
     ), entries as (
       insert into feed_entries (channel, order_id, owner_org_id, position)
       select channel, "orderId", "ownerOrgId",
         position + 1 - row_number() over (partition by channel order by input_index desc)
       from input join counters using (channel) where channel <> :exchangeChannel
       on conflict (channel, order_id) do update set position = excluded.position
     )
     select pg_notify(:changesChannel, channel) from counters`,
    { entries: JSON.stringify(entries), exchangeChannel: EXCHANGE_CHANNEL, changesChannel: CHANGES_CHANNEL },
  );
}

export interface FeedRange {
  channel: string;
  afterPosition: number;
  /** Orders of this organisation are left out. */
  excludedOrgId: string | null;
}

function queryFeedRange(
  database: Database,
  { channel, afterPosition, excludedOrgId }: FeedRange,
): Knex.QueryBuilder {
  return database('feedEntries')
    .where({ channel })
    .where('position', '>', afterPosition)
    .whereRaw('owner_org_id is distinct from ?', [excludedOrgId]);
}

export function listFeedEntries(database: Database, range: FeedRange, limit: number): Promise<FeedEntry[]> {
  return queryFeedRange(database, range)
    .select('channel', 'orderId', 'position')
    .orderBy('position')
    .limit(limit);
}

export async function countFeedEntries(database: Database, range: FeedRange): Promise<number> {
  const [{ count }] = await queryFeedRange(database, range).count();
  return Number(count);
}
