import type { SyncResponse, syncRequestSchema } from '@stammweg/domain';
import type { z } from 'zod';
import type { Caller } from '../auth/caller';
import type { HubContext } from '../common/hub-context';
import { listDeliveryNumberPool } from '../delivery-numbers/delivery-number-service';
import { omitMasterRecords } from '../orders/reference-service';
import { buildAccessKey, decodeCursor, encodeCursor, findResetReason } from './cursor';
import { listReaderChannels } from './feed-channels';
import {
  createEmptyPage,
  createInitialProgress,
  hasPendingEntries,
  type OrderPage,
  type PullRequest,
} from './pull-service';
import type { PushResult } from './push-writer';
import { advanceStream, createStream, readMasterStamp, readSyncStatus } from './stream-repository';

const EMPTY_PUSH_RESULT: PushResult = { results: [], hasLocationChange: false };

async function readPage(
  { readAhead, shutdownSignal }: HubContext,
  streamId: string,
  request: PullRequest,
  { hasPushed, responseClosed }: { hasPushed: boolean; responseClosed: Promise<void> },
): Promise<OrderPage> {
  // `request.versions` were read before the push, so they cannot tell that it has outdated a prefetched page.
  if (hasPushed) readAhead.takePage(streamId);
  const page = await readAhead.readPage(streamId, request);
  if (page.remainingCount > 0 && !hasPushed) {
    // An earlier start would compete with encoding this page.
    void responseClosed.then(() => {
      if (!shutdownSignal.aborted) readAhead.prefetchPage(streamId, { ...request, progress: page.progress });
    });
  }
  return page;
}

export async function synchroniseDevice(
  context: HubContext,
  caller: Caller,
  request: z.infer<typeof syncRequestSchema>,
  responseClosed: Promise<void>,
): Promise<SyncResponse> {
  const { database, pushWriter } = context;
  const { user } = caller;
  const cursor = request.cursor === null ? null : decodeCursor(request.cursor);
  const status = await readSyncStatus(database, {
    streamId: cursor?.streamId ?? null,
    orgId: user.orgId,
    channels: listReaderChannels(user),
  });
  const { counters } = status;
  const reset = cursor && findResetReason(cursor, status.stream, caller);

  const hasPush = request.items.length > 0 && reset !== 'hubRestored';
  const restoredAt = status.restoredAt ?? undefined;
  const { results, hasLocationChange } = hasPush
    ? await pushWriter.writePush({ caller, rawItems: request.items, restoredAt })
    : EMPTY_PUSH_RESULT;
  const masterStamp = hasLocationChange ? await readMasterStamp(database, user.orgId) : status.masterStamp;

  const continuedStream = reset ? null : status.stream;
  const stream = continuedStream ?? (await createStream(database, user.id, counters));
  const startProgress = cursor && continuedStream ? cursor.progress : createInitialProgress(user, counters);
  const isIdle = !hasPush && !hasPendingEntries(user, startProgress, counters);
  const pullRequest = {
    reader: user,
    progress: startProgress,
    initialPositions: stream.initialPositions,
    pageSize: request.pageSize,
    versions: { counters, masterStamp },
  };
  const { progress, ...page } = isIdle
    ? createEmptyPage(startProgress)
    : await readPage(context, stream.id, pullRequest, { hasPushed: hasPush, responseClosed });
  const revision = isIdle ? stream.revision : await advanceStream(database, stream.id);

  return {
    results,
    reset,
    ...page,
    references: omitMasterRecords(page.references, user, masterStamp),
    cursor: encodeCursor({ streamId: stream.id, accessKey: buildAccessKey(caller), revision, progress }),
    masterStamp,
    deliveryNumbers: continuedStream ? null : await listDeliveryNumberPool(database, caller),
  };
}
