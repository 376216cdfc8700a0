import { randomUUID } from 'node:crypto';
import { PHOTO_FILE_FIELD, type LatLng } from '@stammweg/domain';
import { addMinutes } from 'date-fns';
import type { HubSession } from './hub-session';
import { renderPilePicture } from './pile-picture';

const MINUTES_BETWEEN_PHOTOS = 7;

/** Uploads a picture for each of `piles`, tagged with the pile's position. */
export async function uploadPilePhotos(
  { hubUrl, accessToken }: HubSession,
  { orderId, takenAt, piles }: { orderId: string; takenAt: Date; piles: readonly LatLng[] },
): Promise<void> {
  for (const [index, { lat, lng }] of piles.entries()) {
    const form = new FormData();
    const fields = {
      id: randomUUID(),
      orderId,
      takenAt: addMinutes(takenAt, index * MINUTES_BETWEEN_PHOTOS).toISOString(),
      lat,
      lng,
    };
    for (const [name, value] of Object.entries(fields)) form.set(name, String(value));
    const jpeg = new Uint8Array(await renderPilePicture(index));
    form.set(PHOTO_FILE_FIELD, new Blob([jpeg], { type: 'image/jpeg' }), 'pile.jpg');

    const headers = { authorization: `Bearer ${accessToken}` };
    const response = await fetch(`${hubUrl}/photos`, { method: 'POST', headers, body: form });
    if (!response.ok) throw new Error(`POST /photos returned ${response.status}: ${await response.text()}`);
  }
}
