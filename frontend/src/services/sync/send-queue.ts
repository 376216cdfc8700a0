import type { ChangeKind } from '@stammweg/domain';
import { requireUser } from '../../db/device-state';
import { listOutboxHeaders, type OutboxHeader } from '../../db/outbox';
import type { SqlSession } from '../../db/sql-session';

/** The ids of the outbox items that can be sent now, in sending sequence. */
export interface SendQueue {
  itemIds: string[];
  photoItemIds: string[];
}

/** Small items are sent before photos, except these: after them the hub would flag the user's earlier photos as late. */
const KINDS_AFTER_PHOTOS: readonly ChangeKind[] = ['cancelOrder', 'declineOrder', 'splitOrder'];

export async function readSendQueue(
  sql: SqlSession,
  deferredItemIds: ReadonlySet<string>,
): Promise<SendQueue> {
  const user = await requireUser(sql);
  const blockedIds = new Set<string>();
  const idsWithPhotos = new Set<string>();
  const newLocationItemIds: string[] = [];
  const otherItemIds: string[] = [];
  const photos: OutboxHeader[] = [];

  for (const header of await listOutboxHeaders(sql, { userId: user.id, states: ['queued', 'failed'] })) {
    const { state, kind, targetIds } = header;
    const waitsForPhotos = KINDS_AFTER_PHOTOS.includes(kind) && targetIds.some((id) => idsWithPhotos.has(id));
    const isDue = state === 'queued' && !deferredItemIds.has(header.id);
    const isSendable = isDue && !waitsForPhotos && !targetIds.some((id) => blockedIds.has(id));
    if (kind === 'addPhoto') {
      // No later item depends on a photo, so a failed one blocks nothing.
      if (!isSendable) continue;
      photos.push(header);
      targetIds.forEach((id) => idsWithPhotos.add(id));
    } else if (isSendable) {
      // A corrected item keeps its sequence, and may name a location that was created after it.
      (kind === 'createLocation' ? newLocationItemIds : otherItemIds).push(header.id);
    } else {
      targetIds.forEach((id) => blockedIds.add(id));
    }
  }
  // A photo whose upload keeps failing must not starve the others.
  photos.sort((a, b) => a.attempts - b.attempts);
  return { itemIds: [...newLocationItemIds, ...otherItemIds], photoItemIds: photos.map(({ id }) => id) };
}
