import { canUseExchange, LIMITS, type ChangesQuery, type ChangesResponse } from '@stammweg/domain';
import type { Caller } from '../auth/caller';
import type { Database } from '../common/database';
import type { HubContext } from '../common/hub-context';
import { decodeCursor, findResetReason } from './cursor';
import { EXCHANGE_CHANNEL, listReaderChannels, MASTER_CHANNEL } from './feed-channels';
import { readSyncStatus } from './stream-repository';

function watchesExchange({ user }: Caller, query: ChangesQuery): boolean {
  return query.exchangeStamp !== undefined && canUseExchange(user);
}

async function detectChanges(
  database: Database,
  caller: Caller,
  query: ChangesQuery,
): Promise<ChangesResponse> {
  const cursor = decodeCursor(query.cursor);
  const channels = listReaderChannels(caller.user);
  const { counters, masterStamp, stream } = await readSyncStatus(database, cursor.streamId, [
    ...channels,
    EXCHANGE_CHANNEL,
  ]);
  const haveOrdersChanged = channels.some(
    (channel, index) => (counters[channel] ?? 0) > (cursor.positions[index] ?? 0),
  );
  const hasMasterChanged = query.masterStamp !== undefined && masterStamp > query.masterStamp;
  return {
    needsSync: haveOrdersChanged || hasMasterChanged || findResetReason(cursor, stream, caller) !== null,
    hasExchangeChanged:
      watchesExchange(caller, query) && String(counters[EXCHANGE_CHANNEL] ?? 0) !== query.exchangeStamp,
  };
}

/** Returns at a change, the timeout, a disconnect or shutdown. Holds no database connection while it waits. */
export async function waitForChanges(
  { database, changeListener, shutdownSignal }: HubContext,
  caller: Caller,
  query: ChangesQuery,
  disconnectSignal: AbortSignal,
): Promise<ChangesResponse> {
  let hasEnded = false;
  let resume = (): void => undefined;
  const end = (): void => {
    hasEnded = true;
    resume();
  };
  const channels = [...listReaderChannels(caller.user), MASTER_CHANNEL];
  if (watchesExchange(caller, query)) channels.push(EXCHANGE_CHANNEL);
  const unsubscribe = changeListener.subscribe(channels, () => resume());
  const timeout = setTimeout(end, LIMITS.longPollTimeoutMs);
  disconnectSignal.addEventListener('abort', end);

  try {
    while (!hasEnded && !shutdownSignal.aborted) {
      // Created before the query, so that a commit between the query and the wait is not missed.
      const resumed = new Promise<void>((resolve) => (resume = resolve));
      const changes = await detectChanges(database, caller, query);
      if (changes.needsSync || changes.hasExchangeChanged) return changes;
      await resumed;
    }
    return { needsSync: false, hasExchangeChanged: false };
  } finally {
    unsubscribe();
    clearTimeout(timeout);
  }
}
