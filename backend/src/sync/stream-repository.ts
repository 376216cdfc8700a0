import { randomUUID } from 'node:crypto';
import { queryRows, type Database } from '../common/database';
import { createBatchedQuery } from '../common/query-batching';
import type { FeedPositions } from './feed-repository';
import { RECENT_RESTORE_TIME } from './restore-repository';

const STREAM_RETENTION_DAYS = 365;

/** The hub's record of one chain of cursors, which starts at a pull from the beginning. */
export interface SyncStream {
  id: string;
  userId: string;
  /** Counts the syncs that pushed or pulled something. */
  revision: number;
  /** The counters when the stream started. The device never held an order that was removed before then. */
  initialPositions: FeedPositions;
}

export interface SyncStatus {
  /** Of the last change to master data, not counting other organisations' locations. */
  masterStamp: string;
  counters: FeedPositions;
  stream: SyncStream | null;
  /** As `findRecentRestoreTime`. */
  restoredAt: string | null;
}

interface SyncStatusRequest {
  streamId: string | null;
  orgId: string;
  channels: string[];
}

/** Reads, in one query, all that an idle sync or a long poll needs. */
export const readSyncStatus = createBatchedQuery<SyncStatusRequest, SyncStatus>((database, requests) =>
  queryRows(
    database,
    `select
       greatest(
         (select shared_stamp from master_clock),
         (select max(updated_at) from locations where org_id = "orgId")
       ) as "masterStamp",
       (select coalesce(json_object_agg(channel, position), '{}')
        from feed_counters where channel = any(channels)) as counters,
       (select json_build_object(
          'id', id, 'userId', user_id, 'revision', revision, 'initialPositions', initial_positions)
        from sync_streams where id = "streamId") as stream,
       ${RECENT_RESTORE_TIME} as "restoredAt"
     from rows from (json_to_recordset(:requests) as ("streamId" uuid, "orgId" text, channels text[]))
       with ordinality
     order by ordinality`,
    { requests: JSON.stringify(requests) },
  ),
);

export async function readMasterStamp(database: Database, orgId: string): Promise<string> {
  const { masterStamp } = await readSyncStatus(database, { streamId: null, orgId, channels: [] });
  return masterStamp;
}

export async function createStream(
  database: Database,
  userId: string,
  initialPositions: FeedPositions,
): Promise<SyncStream> {
  const stream = { id: randomUUID(), userId, revision: 0, initialPositions };
  await database('syncStreams').insert(stream);
  return stream;
}

/** Returns the new revision. */
export const advanceStream = createBatchedQuery<string, number>(async (database, streamIds) => {
  const rows = await queryRows<Pick<SyncStream, 'id' | 'revision'>>(
    database,
    `update sync_streams set revision = revision + 1, advanced_at = now()
     where id = any(array(select id from sync_streams where id = any(:streamIds) order by id for no key update))
     returning id, revision`,
    { streamIds },
  );
  const revisionsById = new Map(rows.map(({ id, revision }) => [id, revision]));
  // The device of a stream that was deleted meanwhile resets at its next sync, whatever its revision.
  return streamIds.map((streamId) => revisionsById.get(streamId) ?? 0);
});

export async function deleteAbandonedStreams(database: Database): Promise<void> {
  await database.raw('delete from sync_streams where advanced_at < now() - make_interval(days => ?)', [
    STREAM_RETENTION_DAYS,
  ]);
}

/** Makes every device reset with `hubRestored` at its next sync. */
export async function deleteAllStreams(database: Database): Promise<void> {
  await database('syncStreams').delete();
}
