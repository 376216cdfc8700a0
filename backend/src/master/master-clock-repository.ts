import { CHANGES_CHANNEL, queryRows, type Database, type Transaction } from '../common/database';
import { MASTER_CHANNEL } from '../sync/feed-channels';

export async function readMasterStamp(database: Database): Promise<string> {
  const { stamp } = await database('masterClock').first('stamp');
  return stamp;
}

/**
 * Serialises the writers of master data, so that stamps become visible in ascending order. Returns the
 * next stamp. Lock order: this clock, then orders, then feed counters.
 */
export async function lockMasterClock(transaction: Transaction): Promise<string> {
  const { stamp } = await transaction('masterClock').forUpdate().first('stamp');
  return new Date(Math.max(Date.now(), Date.parse(stamp) + 1)).toISOString();
}

/** Wakes the long polls on `channels` at the commit. */
export async function advanceMasterClock(
  transaction: Transaction,
  stamp: string,
  channels: string[],
): Promise<void> {
  await transaction('masterClock').update(
    channels.includes(MASTER_CHANNEL) ? { stamp, sharedStamp: stamp } : { stamp },
  );
  await queryRows(transaction, 'select pg_notify(:changesChannel, unnest(cast(:channels as text[])))', {
    changesChannel: CHANGES_CHANNEL,
    channels,
  });
}
