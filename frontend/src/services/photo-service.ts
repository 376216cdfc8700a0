import type { ChangeOfKind, LatLng, Photo, PhotoUploadState, Rejection, User } from '@stammweg/domain';
import { requireUser } from '../db/device-state';
import { listVisibleOrders } from '../db/order-aggregates';
import { listOutboxEntries, UNSENT_STATES } from '../db/outbox';
import { registerPhotoFile } from '../db/photo-files';
import type { SqlSession } from '../db/sql-session';
import { writeChangeGroups } from './outbox/change-writer';
import { buildPhotoFilePath } from './photo-storage';
import type { RequestSync, ServiceContext } from './service-context';

export interface OrderPhoto extends Photo {
  uploadState: PhotoUploadState;
}

export interface PhotoService {
  addPhoto: (capture: { orderId: string; temporaryUri: string; position?: LatLng }) => Promise<Rejection | null>;
  /** Downloads the photo unless the device has it. */
  loadPhotoUri: (photo: Pick<Photo, 'id' | 'orderId'>) => Promise<string>;
}

function buildUnsentPhoto({ photoId, orderId, takenAt, position }: ChangeOfKind<'addPhoto'>, user: User): Photo {
  return {
    id: photoId,
    orderId,
    userId: user.id,
    userName: user.name,
    haulierId: null,
    isLate: false,
    takenAt,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    remotePath: null,
  };
}

/** Includes rejected photos, which are not part of the order's aggregate. */
export async function listOrderPhotos(sql: SqlSession, orderId: string): Promise<OrderPhoto[]> {
  const user = await requireUser(sql);
  const [aggregate] = await listVisibleOrders(sql, [orderId]);
  const photos = new Map<string, OrderPhoto>();
  for (const photo of aggregate?.photos ?? []) photos.set(photo.id, { ...photo, uploadState: 'uploaded' });

  const entries = await listOutboxEntries(sql, { userId: user.id, states: UNSENT_STATES, subjectIds: [orderId] });
  for (const { item, state } of entries) {
    if (item.payload.kind !== 'addPhoto') continue;
    const photo = photos.get(item.payload.photoId) ?? buildUnsentPhoto(item.payload, user);
    photos.set(photo.id, { ...photo, uploadState: state === 'failed' ? 'failed' : 'pending' });
  }
  return [...photos.values()].sort((a, b) => a.takenAt.localeCompare(b.takenAt));
}

export function createPhotoService({ adapters, database, hub }: ServiceContext, requestSync: RequestSync): PhotoService {
  const { files } = adapters;

  function queuePhoto(change: ChangeOfKind<'addPhoto'>): Promise<Rejection | null> {
    return database.write(async (sql) => {
      const [rejection = null] = await writeChangeGroups(sql, adapters, [[change]]);
      if (!rejection) await registerPhotoFile(sql, change);
      return rejection;
    });
  }

  return {
    addPhoto: async ({ orderId, temporaryUri, position }) => {
      const key = { orderId, photoId: adapters.createId() };
      const takenAt = adapters.getCurrentTime().toISOString();
      // The system may purge the capture, so it is in the documents directory before anything refers to it.
      await files.importFile(temporaryUri, buildPhotoFilePath(key));
      const rejection = await queuePhoto({ kind: 'addPhoto', ...key, takenAt, position });
      if (rejection) await files.deleteFile(buildPhotoFilePath(key));
      else void requestSync();
      return rejection;
    },
    loadPhotoUri: async ({ id: photoId, orderId }) => {
      const path = buildPhotoFilePath({ orderId, photoId });
      const storedUri = await files.getFileUri(path);
      if (storedUri !== null) return storedUri;

      const bytes = await hub.downloadPhoto(orderId, photoId);
      await database.write((sql) => registerPhotoFile(sql, { orderId, photoId }));
      await files.writeFile(path, bytes);
      const downloadedUri = await files.getFileUri(path);
      if (downloadedUri === null) throw new Error(`File ${path} does not exist after it was written`);
      return downloadedUri;
    },
  };
}
