import type { SyncResponse, syncRequestSchema } from '@stammweg/domain';
import type { z } from 'zod';
import type { Caller } from '../auth/caller';
import type { HubContext } from '../common/hub-context';
import { listDeliveryNumberPool } from '../delivery-numbers/delivery-number-service';
import { omitMasterRecords } from '../orders/reference-service';
import { buildAccessKey, decodeCursor, encodeCursor, findResetReason } from './cursor';
import { listReaderChannels } from './feed-channels';
import { createEmptyPage, createInitialProgress, hasPendingEntries, pullOrderPage } from './pull-service';
import { pushItems } from './push-service';
import { hasLocationChange, validateItem } from './received-item';
import { advanceStream, createStream, readMasterStamp, readSyncStatus } from './stream-repository';

export async function synchroniseDevice(
  context: HubContext,
  caller: Caller,
  request: z.infer<typeof syncRequestSchema>,
): Promise<SyncResponse> {
  const { database } = context;
  const { user } = caller;
  const cursor = request.cursor === null ? null : decodeCursor(request.cursor);
  const status = await readSyncStatus(database, {
    streamId: cursor?.streamId ?? null,
    orgId: user.orgId,
    channels: listReaderChannels(user),
  });
  const { counters } = status;
  const reset = cursor && findResetReason(cursor, status.stream, caller);

  const items = reset === 'hubRestored' ? [] : request.items.map(validateItem);
  const restoredAt = status.restoredAt ?? undefined;
  const results = await pushItems(context, { caller, items, blockedOrderIds: [], restoredAt });
  const masterStamp = hasLocationChange(items)
    ? await readMasterStamp(database, user.orgId)
    : status.masterStamp;

  const continuedStream = reset ? null : status.stream;
  const stream = continuedStream ?? (await createStream(database, user.id, counters));
  const startProgress = cursor && continuedStream ? cursor.progress : createInitialProgress(user, counters);
  const isIdle = items.length === 0 && !hasPendingEntries(user, startProgress, counters);
  const { progress, ...page } = isIdle
    ? createEmptyPage(startProgress)
    : await pullOrderPage(database, user, {
        progress: startProgress,
        initialPositions: stream.initialPositions,
        pageSize: request.pageSize,
      });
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
