import { listOrphanedPhotoFiles, unregisterPhotoFile, type PhotoKey } from '../db/photo-files';
import type { ServiceContext } from './service-context';

type StorageContext = Pick<ServiceContext, 'adapters' | 'database'>;

export function buildPhotoFilePath({ orderId, photoId }: PhotoKey): string {
  return `photos/${orderId}_${photoId}.jpg`;
}

export async function deletePhotoFiles(
  { adapters, database }: StorageContext,
  photos: readonly PhotoKey[],
): Promise<void> {
  if (photos.length === 0) return;
  // Files go first, so that an interruption leaves rows for the next pass instead of untracked files.
  for (const photo of photos) await adapters.files.deleteFile(buildPhotoFilePath(photo));
  await database.write(async (sql) => {
    for (const photo of photos) await unregisterPhotoFile(sql, photo);
  });
}

export async function deleteOrphanedPhotos(context: StorageContext): Promise<void> {
  await deletePhotoFiles(context, await context.database.read(listOrphanedPhotoFiles));
}
