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
  const { counters, masterStamp, stream } = await readSyncStatus(database, {
    streamId: cursor.streamId,
    orgId: caller.user.orgId,
    channels: [...channels, EXCHANGE_CHANNEL],
  });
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
  { database, changeListener, wakeUpQueue, exchangeThrottle, shutdownSignal }: HubContext,
  caller: Caller,
  query: ChangesQuery,
  disconnected: Promise<void>,
): Promise<ChangesResponse> {
  let hasEnded = false;
  let resume = (): void => undefined;
  let timeout: NodeJS.Timeout | undefined;
  const timedOut = new Promise((resolve) => (timeout = setTimeout(resolve, LIMITS.longPollTimeoutMs)));
  const ended = Promise.race([timedOut, disconnected]).then(() => (hasEnded = true));
  const unsubscribe = changeListener.subscribe([...listReaderChannels(caller.user), MASTER_CHANNEL], () =>
    resume(),
  );
  const unsubscribeFromExchange = changeListener.subscribe(
    watchesExchange(caller, query) ? [EXCHANGE_CHANNEL] : [],
    () => resume(),
  );
  let exchangeTimer: NodeJS.Timeout | undefined;

  try {
    while (!hasEnded && !shutdownSignal.aborted) {
      // Created before the query, so that a commit between the query and the wait is not missed.
      const resumed = new Promise<void>((resolve) => (resume = resolve));
      const { needsSync, hasExchangeChanged } = await detectChanges(database, caller, query);
      const exchangeDelayMs = hasExchangeChanged ? exchangeThrottle.reserveSlot(caller.sessionId) : null;
      if (needsSync || exchangeDelayMs === 0) {
        await Promise.race([wakeUpQueue.waitForRelease(), ended]);
        return { needsSync, hasExchangeChanged: exchangeDelayMs === 0 };
      }
      if (exchangeDelayMs !== null) {
        unsubscribeFromExchange();
        clearTimeout(exchangeTimer);
        exchangeTimer = setTimeout(() => resume(), exchangeDelayMs);
      }
      await Promise.race([resumed, ended]);
    }
    return { needsSync: false, hasExchangeChanged: false };
  } finally {
    unsubscribe();
    unsubscribeFromExchange();
    clearTimeout(exchangeTimer);
    clearTimeout(timeout);
  }
}
