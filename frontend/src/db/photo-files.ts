import { UNSENT_STATES } from './outbox';
import { IN_LIST, type SqlSession } from './sql-session';

export interface PhotoKey {
  orderId: string;
  photoId: string;
}

export function registerPhotoFile(sql: SqlSession, { orderId, photoId }: PhotoKey): Promise<void> {
  return sql.upsertRows('photo_files', [{ order_id: orderId, photo_id: photoId }]);
}

export function unregisterPhotoFile(sql: SqlSession, { orderId, photoId }: PhotoKey): Promise<void> {
  return sql.runStatement('DELETE FROM photo_files WHERE order_id = ? AND photo_id = ?', [orderId, photoId]);
}

/** Returns the files whose order has left the device, except those that any user has yet to send. */
export function listOrphanedPhotoFiles(sql: SqlSession): Promise<PhotoKey[]> {
  return sql.selectRows(
    `SELECT order_id AS orderId, photo_id AS photoId FROM photo_files
     WHERE NOT EXISTS (SELECT 1 FROM order_rows WHERE id = order_id)
       AND NOT EXISTS (
         SELECT 1 FROM outbox WHERE subject_id = order_id AND state ${IN_LIST} AND item ->> 'entityId' = photo_id)`,
    [UNSENT_STATES],
  );
}
