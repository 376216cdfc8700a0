import { randomUUID } from 'node:crypto';
import { PHOTO_FILE_FIELD } from '@stammweg/domain';
import { createJpeg } from './test-jpeg';

export interface RawClient {
  hubUrl: string;
  /** Omitted for somebody who is signed out. */
  accessToken?: string;
}

/** Sends a GET, or a POST of `body`: a form as multipart, a string as it is, and anything else as JSON. */
export async function sendRawRequest({ hubUrl, accessToken }: RawClient, path: string, body?: unknown) {
  const isForm = body instanceof FormData;
  const response = await fetch(hubUrl + path, {
    method: body === undefined ? 'GET' : 'POST',
    headers: {
      ...(!isForm && { 'content-type': 'application/json' }),
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
    },
    body: isForm || typeof body === 'string' ? body : JSON.stringify(body),
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const text = bytes.toString();
  const isJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    bytes,
    text,
    body: isJson ? JSON.parse(text) : null,
  };
}

export type RawResponse = Awaited<ReturnType<typeof sendRawRequest>>;

export async function buildPhotoForm(orderId: string, overrides: Record<string, string> = {}, file?: Buffer) {
  const form = new FormData();
  const fields = { id: randomUUID(), orderId, takenAt: new Date().toISOString(), ...overrides };
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  const content = new Uint8Array(file ?? (await createJpeg()));
  form.set(PHOTO_FILE_FIELD, new Blob([content], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

export async function uploadPhoto(client: RawClient, ...form: Parameters<typeof buildPhotoForm>) {
  return sendRawRequest(client, '/photos', await buildPhotoForm(...form));
}
