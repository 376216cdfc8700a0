import {
  compareOrdinal,
  type ChangeOfKind,
  type LatLng,
  type Photo,
  type PhotoUploadState,
  type Rejection,
  type User,
} from '@stammweg/domain';
import { requireUser } from '../db/device-state';
import { listVisibleOrders } from '../db/order-aggregates';
import { listOutboxEntries, UNSENT_STATES } from '../db/outbox';
import { registerPhotoFile } from '../db/photo-files';
import type { SqlSession } from '../db/sql-session';
import type { OrderCommands } from './order-commands';
import { buildPhotoFilePath, deletePhotoFiles } from './photo-storage';
import type { ServiceContext } from './service-context';

export interface OrderPhoto extends Photo {
  uploadState: PhotoUploadState;
}

export interface PhotoService {
  addPhoto: (capture: {
    orderId: string;
    temporaryUri: string;
    position?: LatLng;
  }) => Promise<Rejection | null>;
  /** Downloads the photo unless the device has it. */
  loadPhotoUri: (photo: Pick<Photo, 'id' | 'orderId'>) => Promise<string>;
}

function buildUnsentPhoto(
  { photoId, orderId, takenAt, position }: ChangeOfKind<'addPhoto'>,
  user: User,
): Photo {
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

  const entries = await listOutboxEntries(sql, {
    userId: user.id,
    states: UNSENT_STATES,
    subjectIds: [orderId],
  });
  for (const { item, state } of entries) {
    if (item.payload.kind !== 'addPhoto') continue;
    const photo = photos.get(item.payload.photoId) ?? buildUnsentPhoto(item.payload, user);
    photos.set(photo.id, { ...photo, uploadState: state === 'failed' ? 'failed' : 'pending' });
  }
  return [...photos.values()].sort((a, b) => compareOrdinal(a.takenAt, b.takenAt));
}

export function createPhotoService(context: ServiceContext, { submitChanges }: OrderCommands): PhotoService {
  const { adapters, database, hub } = context;
  const { files } = adapters;

  return {
    addPhoto: async ({ orderId, temporaryUri, position }) => {
      const key = { orderId, photoId: adapters.createId() };
      const takenAt = adapters.getCurrentTime().toISOString();
      // Registered first, so that a file left by an interrupted save is still deleted with its order.
      await database.write((sql) => registerPhotoFile(sql, key));
      // The system may purge the capture, so it is in the documents directory before it is queued.
      await files.importFile(temporaryUri, buildPhotoFilePath(key));
      const rejection = await submitChanges([{ kind: 'addPhoto', ...key, takenAt, position }]);
      if (rejection) await deletePhotoFiles(context, [key]);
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
