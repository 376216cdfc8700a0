import { randomUUID } from 'node:crypto';
import { queryRows, type Database } from '../common/database';
import type { FeedPositions } from './feed-repository';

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
  masterStamp: string;
  counters: FeedPositions;
  stream: SyncStream | null;
}

/** Reads, in one query, all that an idle sync or a long poll needs. */
export async function readSyncStatus(
  database: Database,
  streamId: string | null,
  channels: string[],
): Promise<SyncStatus> {
  const [status] = await queryRows<SyncStatus>(
    database,
    `select stamp as master_stamp,
       (select coalesce(json_object_agg(channel, position), '{}')
        from feed_counters where channel = any(:channels)) as counters,
       (select json_build_object(
          'id', id, 'userId', user_id, 'revision', revision, 'initialPositions', initial_positions)
        from sync_streams where id = :streamId) as stream
     from master_clock`,
    { streamId, channels },
  );
  if (!status) throw new Error('Table master_clock has no row');
  return status;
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
export async function advanceStream(database: Database, streamId: string): Promise<number> {
  const [{ revision }] = await database('syncStreams')
    .where('id', streamId)
    .update({ revision: database.raw('revision + 1'), advancedAt: database.fn.now() }, ['revision']);
  return revision;
}

export async function deleteAbandonedStreams(database: Database): Promise<void> {
  await database.raw('delete from sync_streams where advanced_at < now() - make_interval(days => ?)', [
    STREAM_RETENTION_DAYS,
  ]);
}

/** Makes every device reset with `hubRestored` at its next sync. */
export async function deleteAllStreams(database: Database): Promise<void> {
  await database('syncStreams').delete();
}
