import { createRejection } from '@stammweg/domain';
import { expect, test } from 'vitest';
import { buildNote } from '../support/change-builders';
import type { TestDevice } from '../support/test-device';
import { createJpeg } from '../support/test-jpeg';
import {
  buildResponse,
  dropNextResponse,
  recordRequests,
  scenario,
  setUpHub,
  startDevice,
  startOfflineDevice,
} from './device-fixture';

setUpHub();

async function addPhotoOffline(jpeg?: Uint8Array) {
  const orderId = await scenario.createFellingOrder();
  const device = await startOfflineDevice(scenario.users.client);
  await device.addPhoto(orderId, jpeg ?? (await createJpeg()));
  await device.waitUntilIdle();
  return { device, orderId };
}

async function listUploadStates(device: TestDevice, orderId: string) {
  return (await device.services.queries.listOrderPhotos(orderId)).map(({ uploadState }) => uploadState);
}

async function startViewerOfPhoto() {
  const { device, orderId } = await addPhotoOffline();
  await device.goOnline();
  const viewer = await startDevice(scenario.users.forester);
  const [photo] = await viewer.services.queries.listOrderPhotos(orderId);
  return { viewer, photo };
}

test('a photo is pending while offline and uploaded after reconnecting', async () => {
  const { device, orderId } = await addPhotoOffline();
  expect(await listUploadStates(device, orderId)).toEqual(['pending']);

  await device.goOnline();

  expect(await listUploadStates(device, orderId)).toEqual(['uploaded']);
});

test('a pending photo uploads after an app update has moved the documents directory', async () => {
  const { device, orderId } = await addPhotoOffline();
  const movedDirectory = 'file:///updated/documents/';
  for (const uri of device.listDocumentUris()) {
    device.files.set(uri.replace(device.documentsDirectory, movedDirectory), device.files.get(uri)!);
    device.files.delete(uri);
  }
  device.documentsDirectory = movedDirectory;
  await device.restartApp();
  await device.goOnline();

  expect((await scenario.pullOrder(orderId)).photos).toHaveLength(1);
});

test('a pending photo uploads after the system has purged its cache', async () => {
  const { device, orderId } = await addPhotoOffline();
  for (const uri of device.files.keys()) if (uri.startsWith('file:///cache/')) device.files.delete(uri);
  await device.goOnline();

  expect((await scenario.pullOrder(orderId)).photos).toHaveLength(1);
});

test('small items are sent before an earlier photo', async () => {
  const { device, orderId } = await addPhotoOffline();
  await device.submitChanges(buildNote(orderId, 'After the photo'));
  const requests = recordRequests(device);
  await device.goOnline();

  expect(requests[0].data).toContain('After the photo');
  expect(requests[1].url).toBe('/photos');
});

test("a photo taken before the user's own cancellation is stored", async () => {
  const { device, orderId } = await addPhotoOffline();
  await device.submitChanges({ kind: 'cancelOrder', orderId });
  await device.goOnline();

  expect(await scenario.pullOrder(orderId)).toMatchObject({
    order: { status: 'cancelled' },
    photos: [{ isLate: false }],
  });
});

test("a photo taken before the driver's own decline is not flagged as late", async () => {
  const orderId = await scenario.createTransport();
  const device = await startOfflineDevice(scenario.users.driverA);
  await device.addPhoto(orderId, await createJpeg());
  await device.submitChanges({ kind: 'declineOrder', orderId, note: 'The track is washed out' });

  await device.goOnline();

  expect(await scenario.pullOrder(orderId)).toMatchObject({
    order: { status: 'draft' },
    photos: [{ isLate: false }],
  });
});

test('a photo stays pending if a captive portal answers its upload', async () => {
  const { device, orderId } = await addPhotoOffline();
  device.interceptRequest = async (request, sendToHub) =>
    request.url === '/photos'
      ? buildResponse(request, 200, '<html>Accept our terms</html>')
      : sendToHub(request);

  await device.goOnline();

  expect(await listUploadStates(device, orderId)).toEqual(['pending']);
});

test('a photo whose response was lost is stored once', async () => {
  const { device, orderId } = await addPhotoOffline();
  dropNextResponse(device, '/photos');
  await device.goOnline();
  await device.syncNow();

  expect(await listUploadStates(device, orderId)).toEqual(['uploaded']);
});

test('a refused photo stays in the gallery as failed and holds nothing back', async () => {
  const { device, orderId } = await addPhotoOffline(new TextEncoder().encode('not a JPEG'));
  await device.addPhoto(orderId, await createJpeg());
  await device.goOnline();

  expect(await listUploadStates(device, orderId)).toEqual(['failed', 'uploaded']);
});

test("another user's photo is downloaded on demand and then available offline", async () => {
  const { viewer, photo } = await startViewerOfPhoto();
  expect(viewer.listDocumentUris()).toEqual([]);
  await viewer.services.photos.loadPhotoUri(photo);
  viewer.goOffline();

  const uri = await viewer.services.photos.loadPhotoUri(photo);

  expect(Buffer.from(viewer.files.get(uri)!)).toEqual(await createJpeg());
});

test('a download renews an expired access token', async () => {
  const { viewer, photo } = await startViewerOfPhoto();
  viewer.interceptRequest = (request, sendToHub) => {
    viewer.interceptRequest = null;
    request.headers.set('Authorization', 'Bearer expired');
    return sendToHub(request);
  };

  await expect(viewer.services.photos.loadPhotoUri(photo)).resolves.toContain(photo.id);
});

test("a captive portal's page is not stored as a photo", async () => {
  const { viewer, photo } = await startViewerOfPhoto();
  viewer.interceptRequest = async (request) =>
    buildResponse(request, 200, Buffer.from('<html>Accept our terms</html>'));

  await expect(viewer.services.photos.loadPhotoUri(photo)).rejects.toThrow("not the hub's");
  expect(viewer.listDocumentUris()).toEqual([]);
});

test('a photo that waits for its order after a restore is sent with the next live update', async () => {
  const orderId = await scenario.createFellingOrder();
  const device = await startDevice(scenario.users.client, { isForeground: true });
  const refusal = createRejection('blockedByEarlierItem');
  device.interceptRequest = async (request, sendToHub) =>
    request.url === '/photos' ? buildResponse(request, 409, refusal) : sendToHub(request);
  await device.addPhoto(orderId, await createJpeg());
  await device.waitUntilIdle();
  device.interceptRequest = null;

  await scenario.createFellingOrder();

  await expect.poll(() => listUploadStates(device, orderId), { timeout: 12_000 }).toEqual(['uploaded']);
});
