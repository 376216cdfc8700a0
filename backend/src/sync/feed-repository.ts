import { CHANGES_CHANNEL, queryRows, type Transaction } from '../common/database';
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
  if (writes.length === 0) return;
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

/** A device has pulled the entries above `backlogPosition`, up to and including `position`. */
export interface ChannelProgress {
  position: number;
  /** Falls to 0 during a first pull, which reads backwards so that current work arrives first. */
  backlogPosition: number;
}

interface PendingEntriesRequest extends ChannelProgress {
  channel: string;
  /** Orders of this organisation are left out. */
  excludedOrgId: string | null;
  /** Applies to `newEntries` and to `backlogEntries`. */
  limit: number;
}

/** The entries of one channel that a device has not pulled, from one snapshot. */
export interface PendingEntries {
  counter: number;
  /** Oldest first. */
  newEntries: FeedEntry[];
  /** Newest first. */
  backlogEntries: FeedEntry[];
  /** Includes those beyond the limit. */
  entryCount: number;
}

const CHANNEL_ENTRIES = `feed_entries
  where channel = requests.channel and owner_org_id is distinct from "excludedOrgId"`;
const NEW_ENTRIES = `${CHANNEL_ENTRIES} and position > requests.position`;
const BACKLOG_ENTRIES = `${CHANNEL_ENTRIES} and position <= "backlogPosition"`;

function buildEntriesSubquery(source: string, direction: 'asc' | 'desc'): string {
  return `(select coalesce(json_agg(entry), '[]') from (
    select channel, order_id as "orderId", position from ${source} order by position ${direction} limit "limit"
  ) as entry)`;
}

const PENDING_ENTRIES_QUERY = `
  select
    coalesce((select position from feed_counters where channel = requests.channel), 0) as counter,
    ${buildEntriesSubquery(NEW_ENTRIES, 'asc')} as "newEntries",
    ${buildEntriesSubquery(BACKLOG_ENTRIES, 'desc')} as "backlogEntries",
    (select count(*) from ${NEW_ENTRIES}) + (select count(*) from ${BACKLOG_ENTRIES}) as "entryCount"
  from rows from (json_to_recordset(:requests) as (
    channel text, position bigint, "backlogPosition" bigint, "excludedOrgId" text, "limit" integer
  )) with ordinality as requests
  order by ordinality`;

export const readPendingEntries = createBatchedQuery<PendingEntriesRequest, PendingEntries>(
  (database, requests) => queryRows(database, PENDING_ENTRIES_QUERY, { requests: JSON.stringify(requests) }),
);
