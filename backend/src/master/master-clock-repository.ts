import { CHANGES_CHANNEL, type Database, type Transaction } from '../common/database';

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

export async function advanceMasterClock(transaction: Transaction, stamp: string): Promise<void> {
  await transaction('masterClock').update({ stamp });
  await transaction.raw('select pg_notify(?, ?)', [CHANGES_CHANNEL, 'master']);
}
