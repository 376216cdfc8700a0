import { randomBytes, randomUUID } from 'node:crypto';
import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { buildPhotoFilePath } from '@stammweg/backend/src/photos/photo-files';
import { LIMITS, PHOTO_FILE_FIELD } from '@stammweg/domain';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { buildPhotoForm, sendRawRequest, uploadPhoto } from '../support/raw-http';
import type { TestHub } from '../support/test-hub';
import { createHubTest } from './hub-fixture';

const test = createHubTest({ LOG_LEVEL: 'silent' });

function createNoiseImage(width = 200, height = 150) {
  return sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });
}

async function listStoredFileNames({ context }: TestHub, orderId: string) {
  const entries = await readdir(context.settings.mediaDirectory, { recursive: true });
  return entries
    .filter((entry) => path.dirname(entry).endsWith(orderId))
    .map((entry) => path.basename(entry));
}

describe('an uploaded photo', () => {
  test('is served unchanged as a JPEG', async ({ scenario, client, forester }) => {
    const jpeg = await createNoiseImage().jpeg().toBuffer();
    const { body } = await uploadPhoto(forester, await scenario.createFellingOrder(), {}, jpeg);
    const { headers, bytes } = await sendRawRequest(client, body.remotePath);
    expect(headers.get('content-type')).toBe('image/jpeg');
    expect(bytes.equals(jpeg)).toBe(true);
  });

  test('carries its time and position', async ({ scenario, forester }) => {
    const orderId = await scenario.createFellingOrder();
    await uploadPhoto(forester, orderId, { takenAt: '2027-01-08T09:30:00+01:00', lat: '49.5', lng: '13.25' });
    expect((await scenario.pullOrder(orderId)).photos).toMatchObject([
      { takenAt: '2027-01-08T08:30:00.000Z', lat: 49.5, lng: 13.25 },
    ]);
  });

  test("is stored under its id, not the sender's file name", async ({ hub, scenario, client }) => {
    const orderId = await scenario.createFellingOrder();
    const form = await buildPhotoForm(orderId);
    form.set(PHOTO_FILE_FIELD, form.get(PHOTO_FILE_FIELD) as Blob, '../page.html');
    await sendRawRequest(client, '/photos', form);
    expect(await listStoredFileNames(hub, orderId)).toEqual([`${form.get('id')}.jpg`]);
  });

  test('cannot be replaced by another user who sends its id', async ({ scenario, client, forester }) => {
    const orderId = await scenario.createFellingOrder();
    const id = randomUUID();
    const jpeg = await createNoiseImage().jpeg().toBuffer();
    const { body } = await uploadPhoto(client, orderId, { id }, jpeg);
    expect((await uploadPhoto(forester, orderId, { id })).status).toBe(409);
    expect((await sendRawRequest(client, body.remotePath)).bytes.equals(jpeg)).toBe(true);
  });

  test('is kept and flagged if the order was withdrawn meanwhile', async ({
    scenario,
    dispatcher,
    driverA,
  }) => {
    const orderId = await scenario.createAcceptedTransport();
    await dispatcher.applyChanges([{ kind: 'withdrawTransport', orderId }]);
    await uploadPhoto(driverA, orderId, { version: String(driverA.getOrder(orderId).order.version) });
    expect(await dispatcher.pullOrder(orderId)).toMatchObject({
      order: { needsReview: true },
      photos: [{ isLate: true }],
    });
  });

  test('is not listed if its file could not be written', async ({ hub, scenario, client }) => {
    const orderId = await scenario.createFellingOrder();
    const id = randomUUID();
    await mkdir(buildPhotoFilePath(hub.context.settings.mediaDirectory, orderId, id), { recursive: true });
    expect((await uploadPhoto(client, orderId, { id })).status).toBe(500);
    expect((await client.pullOrder(orderId)).photos).toEqual([]);
  });
});

test('simultaneous uploads stop at 50 photos', async ({ hub, scenario, client, forester }) => {
  const orderId = await scenario.createFellingOrder();
  const uploads = Array.from({ length: 52 }, (_, index) =>
    uploadPhoto(index % 2 ? client : forester, orderId),
  );
  const refusals = (await Promise.all(uploads)).filter(({ status }) => status !== 200);
  expect(refusals.map(({ body }) => body.code)).toEqual(['tooManyPhotos', 'tooManyPhotos']);
  expect(await listStoredFileNames(hub, orderId)).toHaveLength(50);
});

test.for<[string, number, () => Buffer | Promise<Buffer>]>([
  ['an empty file', 415, () => Buffer.alloc(0)],
  ['a PNG', 415, () => createNoiseImage().png().toBuffer()],
  ['text after a JPEG signature', 400, () => Buffer.from('\xff\xd8\xff<html></html>', 'latin1')],
  ['a truncated JPEG', 400, async () => (await createNoiseImage().jpeg().toBuffer()).subarray(0, 5_000)],
  ['a JPEG that is 4,097 pixels wide', 400, () => createNoiseImage(4_097, 8).jpeg().toBuffer()],
  ['a file over 5 MiB', 413, () => Buffer.alloc(LIMITS.maxPhotoBytes + 1)],
])('%s is refused with %i and not stored', async ([, status, createFile], { hub, scenario, client }) => {
  const orderId = await scenario.createFellingOrder();
  const response = await uploadPhoto(client, orderId, {}, await createFile());
  expect([response.status, response.body.field]).toEqual([status, PHOTO_FILE_FIELD]);
  expect(await listStoredFileNames(hub, orderId)).toEqual([]);
});
