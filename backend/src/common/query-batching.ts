import { setTimeout as delay } from 'node:timers/promises';
import DataLoader from 'dataloader';
import type { Database } from './database';

/** A full page of orders becomes four queries, which PostgreSQL answers in parallel. */
const MAX_BATCH_SIZE = 250;
const BATCH_WINDOW_MS = 40;

let batchWindowEnd: Promise<void> | undefined;

/** Resolves for all callers of one window in the same turn of the event loop, so that they share queries. */
export function waitForBatchWindow(): Promise<void> {
  batchWindowEnd ??= delay(BATCH_WINDOW_MS).then(() => (batchWindowEnd = undefined));
  return batchWindowEnd;
}

/**
 * Returns a query for one key. Its calls within one turn of the event loop share one call of `queryAll`,
 * which returns a value per key, in sequence. One write wakes several devices, so their syncs share queries.
 *
 * Nothing is cached: a query starts after the call that it answers, and so sees every earlier commit.
 */
export function createBatchedQuery<Key, Value>(
  queryAll: (database: Database, keys: readonly Key[]) => Promise<Value[]>,
): (database: Database, key: Key) => Promise<Value> {
  const loaders = new WeakMap<Database, DataLoader<Key, Value>>();
  return (database, key) => {
    // No other request can join a transaction's query, so it does not wait for the end of the turn.
    const batchScheduleFn = database.isTransaction ? queueMicrotask : setImmediate;
    const options = { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn };
    const loader = loaders.get(database) ?? new DataLoader((keys) => queryAll(database, keys), options);
    loaders.set(database, loader);
    return loader.load(key);
  };
}
