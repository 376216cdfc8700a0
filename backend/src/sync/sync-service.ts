import type { SyncResponse, syncRequestSchema } from '@stammweg/domain';
import type { z } from 'zod';
import type { Caller } from '../auth/caller';
import type { HubContext } from '../common/hub-context';
import { listDeliveryNumberPool } from '../delivery-numbers/delivery-number-service';
import { omitMasterRecords } from '../orders/reference-service';
import { buildAccessKey, decodeCursor, encodeCursor, findResetReason } from './cursor';
import { listReaderChannels } from './feed-channels';
import { pullOrderPage } from './pull-service';
import { pushItems } from './push-service';
import { advanceStream, createStream, readSyncStatus } from './stream-repository';

export async function synchroniseDevice(
  context: HubContext,
  caller: Caller,
  request: z.infer<typeof syncRequestSchema>,
): Promise<SyncResponse> {
  const { database } = context;
  const { user } = caller;
  const cursor = request.cursor === null ? null : decodeCursor(request.cursor);
  const statusRequest = {
    streamId: cursor?.streamId ?? null,
    orgId: user.orgId,
    channels: listReaderChannels(user),
  };
  const status = await readSyncStatus(database, statusRequest);
  const reset = cursor && findResetReason(cursor, status.stream, caller);

  const results = reset === 'hubRestored' ? [] : await pushItems(context, caller, request.items);
  const hasPushed = results.length > 0;
  const { counters, masterStamp } = hasPushed ? await readSyncStatus(database, statusRequest) : status;

  const continuedStream = reset ? null : status.stream;
  const stream = continuedStream ?? (await createStream(database, user.id, counters));
  const startPositions = cursor && continuedStream ? cursor.positions : [];
  const { positions, ...page } = await pullOrderPage(database, user, {
    positions: startPositions,
    counters,
    initialPositions: stream.initialPositions,
    pageSize: request.pageSize,
  });
  const hasPulled = positions.some((position, index) => position !== startPositions[index]);
  const revision = hasPushed || hasPulled ? await advanceStream(database, stream.id) : stream.revision;

  return {
    results,
    reset,
    ...page,
    references: omitMasterRecords(page.references, user, masterStamp),
    cursor: encodeCursor({ streamId: stream.id, accessKey: buildAccessKey(caller), revision, positions }),
    masterStamp,
    deliveryNumbers: continuedStream ? null : await listDeliveryNumberPool(database, caller),
  };
}
