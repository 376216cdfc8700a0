import { createHash, randomUUID } from 'node:crypto';
import {
  buildOutboxItem,
  buildPhotoPath,
  type Actor,
  type ChangeOfKind,
  type OrderWorkingSet,
  type PhotoUploadFields,
  type PhotoUploadResponse,
} from '@stammweg/domain';
import type { Caller } from '../auth/caller';
import { HubError } from '../common/errors';
import type { HubContext } from '../common/hub-context';
import { listVisibleOrders } from '../orders/order-read-service';
import { writeBatches } from '../sync/batch-service';
import { writeOnce } from '../sync/receipt-service';
import { findRecentRestoreTime } from '../sync/restore-repository';
import { assertValidJpeg } from './jpeg-validation';
import { buildPhotoFilePath, writePhotoFile } from './photo-files';

type PhotoChange = ChangeOfKind<'addPhoto'>;

function buildPhotoChange({ id = randomUUID(), orderId, takenAt, lat, lng }: PhotoUploadFields): PhotoChange {
  const change: PhotoChange = { kind: 'addPhoto', orderId, photoId: id, takenAt };
  if (lat === undefined && lng === undefined) return change;
  if (lat !== undefined && lng !== undefined) return { ...change, position: { lat, lng } };
  const field = lat === undefined ? 'lat' : 'lng';
  throw new HubError('invalidInput', { field, message: `${field}: Expected both lat and lng, or neither` });
}

function setRemotePath(orders: OrderWorkingSet, { orderId, photoId }: PhotoChange, remotePath: string): void {
  const aggregate = orders.getOrder(orderId);
  if (!aggregate) throw new Error(`Order ${orderId} of an accepted photo is not loaded`);
  const photos = aggregate.photos.map((photo) => (photo.id === photoId ? { ...photo, remotePath } : photo));
  orders.putOrder({ ...aggregate, photos });
}

export async function storePhoto(
  { database, settings }: HubContext,
  caller: Caller,
  fields: PhotoUploadFields,
  jpeg: Buffer,
): Promise<PhotoUploadResponse> {
  const change = buildPhotoChange(fields);
  await assertValidJpeg(jpeg);
  const content = { change, fileHash: createHash('sha256').update(jpeg).digest('hex') };

  return writeOnce(database, { userId: caller.user.id, id: change.photoId, content }, async (transaction) => {
    const request = { caller, changes: [change], restoredAt: await findRecentRestoreTime(transaction) };
    const remotePath = buildPhotoPath(change.orderId, change.photoId);
    await writeBatches({ transaction, settings }, [request], async ({ batch, orders }) => {
      // A missing order gets a positive version too, so that it is answered like an invisible one.
      const version = fields.version ?? orders.getOrder(change.orderId)?.order.version ?? 1;
      const metadata = { id: change.photoId, createdAt: change.takenAt, version };
      const result = batch.decideItem(buildOutboxItem(change, metadata));
      if (result.status === 'rejected') throw HubError.fromRejection(result.reason);

      await writePhotoFile(settings.mediaDirectory, change, jpeg);
      setRemotePath(orders, change, remotePath);
    });
    return { remotePath };
  });
}

/** Returns the path of a photo's file, and answers an invisible photo exactly as a missing one. */
export async function findPhotoFile(
  { database, settings }: HubContext,
  reader: Actor,
  { orderId, photoId }: { orderId: string; photoId: string },
): Promise<string> {
  const [aggregate] = await listVisibleOrders(database, reader, [orderId]);
  if (!aggregate?.photos.some((photo) => photo.id === photoId)) throw new HubError('notFound');
  return buildPhotoFilePath(settings.mediaDirectory, orderId, photoId);
}
