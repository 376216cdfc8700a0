import {
  createRejection,
  PHOTO_FILE_FIELD,
  type ChangeOfKind,
  type OutboxItem,
  type SyncItemResult,
} from '@stammweg/domain';
import { isContentRejection } from '../../api/hub-errors';
import type { TaskControl } from '../../api/idle-timeout';
import { buildPhotoFilePath } from '../photo-storage';
import type { ServiceContext } from '../service-context';
import { convertToRejection } from './item-results';

function buildUploadForm(
  { photoId, orderId, takenAt, position }: ChangeOfKind<'addPhoto'>,
  version: number,
): FormData {
  const form = new FormData();
  const fields = { id: photoId, orderId, takenAt, version, ...position };
  for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
  return form;
}

/** Uploads the photo of an `addPhoto` item. It throws if the item must stay queued. */
export async function uploadPhoto(
  { adapters: { files }, hub }: ServiceContext,
  { id, payload, version }: OutboxItem,
  { signal, reportProgress }: TaskControl,
): Promise<SyncItemResult> {
  if (payload.kind !== 'addPhoto') throw new Error(`Expected an addPhoto item, got ${payload.kind}`);
  const path = buildPhotoFilePath(payload);
  if ((await files.getFileUri(path)) === null) {
    return { id, status: 'rejected', reason: createRejection('invalidInput', PHOTO_FILE_FIELD) };
  }

  const form = buildUploadForm(payload, version);
  await files.appendJpegToForm(form, PHOTO_FILE_FIELD, path);
  try {
    await hub.uploadPhoto(form, signal, reportProgress);
    return { id, status: 'ok', version: null };
  } catch (error) {
    if (!isContentRejection(error)) throw error;
    return { id, status: 'rejected', reason: convertToRejection(error) };
  }
}
