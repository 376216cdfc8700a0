import { CHANGES_CHANNEL, queryRows, type Database, type Transaction } from '../common/database';
import { createBatchedQuery } from '../common/query-batching';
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
export async function publishToFeed(transaction: Transaction, writes: readonly OrderWrite[]): Promise<void> {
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

const RANGES = `rows from (json_to_recordset(:ranges) as (
  channel text, "afterPosition" bigint, "excludedOrgId" text, "limit" integer
)) with ordinality as ranges`;

const ENTRIES_IN_RANGE = `feed_entries
  where channel = ranges.channel and position > "afterPosition" and owner_org_id is distinct from "excludedOrgId"`;

export const listFeedEntries = createBatchedQuery<FeedRange & { limit: number }, FeedEntry[]>(
  async (database, ranges) => {
    const rows = await queryRows<{ entries: FeedEntry[] }>(
      database,
      `select (
       select coalesce(json_agg(entry), '[]') from (
         select channel, order_id as "orderId", position from ${ENTRIES_IN_RANGE} order by position limit "limit"
       ) as entry
     ) as entries
     from ${RANGES} order by ordinality`,
      { ranges: JSON.stringify(ranges) },
    );
    return rows.map(({ entries }) => entries);
  },
);

export async function countFeedEntries(database: Database, range: FeedRange): Promise<number> {
  const [row] = await queryRows<{ count: number }>(
    database,
    `select (select count(*) from ${ENTRIES_IN_RANGE}) from ${RANGES}`,
    { ranges: JSON.stringify([range]) },
  );
  return row?.count ?? 0;
}
