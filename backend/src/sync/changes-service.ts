import { canUseExchange, LIMITS, type ChangesQuery, type ChangesResponse } from '@stammweg/domain';
import type { Caller } from '../auth/caller';
import { loadCaller } from '../auth/session-service';
import type { Database } from '../common/database';
import type { HubContext } from '../common/hub-context';
import { decodeCursor, findResetReason } from './cursor';
import { EXCHANGE_CHANNEL, listReaderChannels, MASTER_CHANNEL } from './feed-channels';
import { hasPendingEntries } from './pull-service';
import { readSyncStatus } from './stream-repository';
import { synchroniseDevice } from './sync-service';

interface DetectedChanges extends Omit<ChangesResponse, 'page'> {
  /** False if the device has synced since it opened the poll, as it has after its own write. */
  isCursorLatest: boolean;
}

const NO_CHANGES: DetectedChanges = { needsSync: false, hasExchangeChanged: false, isCursorLatest: true };

function watchesExchange({ user }: Caller, query: ChangesQuery): boolean {
  return query.exchangeStamp !== undefined && canUseExchange(user);
}

async function detectChanges(
  database: Database,
  caller: Caller,
  query: ChangesQuery,
): Promise<DetectedChanges> {
  const cursor = decodeCursor(query.cursor);
  const { counters, masterStamp, stream } = await readSyncStatus(database, {
    streamId: cursor.streamId,
    orgId: caller.user.orgId,
    channels: [...listReaderChannels(caller.user), EXCHANGE_CHANNEL],
  });
  const haveOrdersChanged = hasPendingEntries(caller.user, cursor.progress, counters);
  const hasMasterChanged = query.masterStamp !== undefined && masterStamp > query.masterStamp;
  return {
    needsSync: haveOrdersChanged || hasMasterChanged || findResetReason(cursor, stream, caller) !== null,
    hasExchangeChanged:
      watchesExchange(caller, query) && String(counters[EXCHANGE_CHANNEL] ?? 0) !== query.exchangeStamp,
    isCursorLatest: cursor.revision === stream?.revision,
  };
}

/** Returns at a change, the timeout, a disconnect or shutdown. Holds no database connection while it waits. */
async function waitForChanges(
  { database, changeListener, wakeUpQueue, exchangeThrottle, shutdownSignal }: HubContext,
  caller: Caller,
  query: ChangesQuery,
  responseClosed: Promise<void>,
): Promise<DetectedChanges> {
  let hasEnded = false;
  let resume = (): void => undefined;
  let timeout: NodeJS.Timeout | undefined;
  const timedOut = new Promise((resolve) => (timeout = setTimeout(resolve, LIMITS.longPollTimeoutMs)));
  const ended = Promise.race([timedOut, responseClosed]).then(() => (hasEnded = true));
  const unsubscribe = changeListener.subscribe([...listReaderChannels(caller.user), MASTER_CHANNEL], () =>
    resume(),
  );
  const unsubscribeFromExchange = changeListener.subscribe(
    watchesExchange(caller, query) ? [EXCHANGE_CHANNEL] : [],
    () => resume(),
  );
  let exchangeTimer: NodeJS.Timeout | undefined;
  let wasQueued = false;

  async function waitInQueue(): Promise<void> {
    await Promise.race([wakeUpQueue.waitForRelease(), ended]);
    wasQueued = true;
  }

  try {
    while (!shutdownSignal.aborted) {
      // Created before the query, so that a commit between the query and the wait is not missed.
      const resumed = new Promise<void>((resolve) => (resume = resolve));
      const changes = await detectChanges(database, caller, query);
      if (changes.needsSync && !wasQueued) {
        // A poll that opens on pending changes queues too, or it would overtake the waiting ones.
        await waitInQueue();
        continue;
      }
      const delayMs = changes.hasExchangeChanged ? exchangeThrottle.reserveSlot(caller.sessionId) : null;
      if (changes.needsSync || delayMs === 0) return { ...changes, hasExchangeChanged: delayMs === 0 };
      if (delayMs !== null) {
        unsubscribeFromExchange();
        clearTimeout(exchangeTimer);
        exchangeTimer = setTimeout(() => resume(), delayMs);
      }
      await Promise.race([resumed, ended]);
      if (hasEnded || shutdownSignal.aborted) break;
      await waitInQueue();
    }
    return NO_CHANGES;
  } finally {
    unsubscribe();
    unsubscribeFromExchange();
    clearTimeout(exchangeTimer);
    clearTimeout(timeout);
  }
}

/** Waits for a change, and adds the changed orders if the query asks for them and the device can use them. */
export async function answerLongPoll(
  context: HubContext,
  caller: Caller,
  query: ChangesQuery,
  responseClosed: Promise<void>,
): Promise<ChangesResponse> {
  const { cursor, pageSize } = query;
  const { isCursorLatest, ...changes } = await waitForChanges(context, caller, query, responseClosed);
  if (pageSize === undefined || !changes.needsSync || !isCursorLatest) return changes;

  // The session or a role may have ended while the poll waited.
  const currentCaller = await loadCaller(context.database, caller.sessionId);
  return {
    ...changes,
    page: await synchroniseDevice(context, currentCaller, { cursor, items: [], pageSize }, responseClosed),
  };
}
