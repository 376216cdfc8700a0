import { z } from 'zod';
import { LIMITS } from '../model/limits';
import {
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  masterIdSchema,
  uuidSchema,
} from '../model/primitives';

/** `POST /orders/{id}/share` replaces the list of partners, and is answered with the same body. */
export const shareRequestSchema = z.strictObject({
  orgIds: z.array(masterIdSchema).max(LIMITS.maxSharedOrganisations),
});
export type ShareRequest = z.infer<typeof shareRequestSchema>;

const numericFieldSchema = z.string().trim().min(1).transform(Number);

/** The text fields of the multipart `POST /photos`. A resend with the same `id` has no second effect. */
export const photoUploadFieldsSchema = z.strictObject({
  id: uuidSchema.optional(),
  orderId: uuidSchema,
  takenAt: instantSchema,
  lat: numericFieldSchema.pipe(latitudeSchema).optional(),
  lng: numericFieldSchema.pipe(longitudeSchema).optional(),
  /** As `OutboxItem.version`. Defaults to the order's current version. */
  version: numericFieldSchema.pipe(z.int32().min(0)).optional(),
});
export type PhotoUploadFields = z.infer<typeof photoUploadFieldsSchema>;

/** The name of the multipart field that holds the JPEG. */
export const PHOTO_FILE_FIELD = 'photo';

export const photoUploadResponseSchema = z.object({ remotePath: z.string() });
export type PhotoUploadResponse = z.infer<typeof photoUploadResponseSchema>;

/** Returns the authorised `GET` route of a stored photo. */
export function buildPhotoPath(orderId: string, photoId: string): string {
  return `/orders/${orderId}/photos/${photoId}`;
}
