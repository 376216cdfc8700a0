import { createHash } from 'node:crypto';
import path from 'node:path';
import type { HubSession } from '@stammweg/dev/sample-data/hub-session';
import { buildPhotoPath, type MasterResponse, type OrderAggregate } from '@stammweg/domain';
import { REPOSITORY_ROOT } from '../support/test-database';
import type { TestDevice } from '../support/test-device';

export const FIXTURES_DIRECTORY = path.join(REPOSITORY_ROOT, 'test/fixtures');

/** What the release that wrote the fixtures read from them. */
export interface FixtureManifest {
  createdAt: string;
  credentials: { email: string; password: string };
  /** Relative to the device's documents directory. */
  deviceFilePaths: string[];
  hub: Awaited<ReturnType<typeof readHubContents>>;
  device: Awaited<ReturnType<typeof readDeviceContents>>;
}

export function getFixturePaths(version: string) {
  const directory = path.join(FIXTURES_DIRECTORY, version);
  return {
    directory,
    manifest: path.join(directory, 'manifest.json'),
    hubDump: path.join(directory, 'hub.sql'),
    hubMedia: path.join(directory, 'hub-media'),
    deviceDatabase: path.join(directory, 'device.db'),
    deviceDocuments: path.join(directory, 'device-documents'),
  };
}

function hashBytes(bytes: Uint8Array) {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Makes a comparison independent of the sequence of `records`. */
function indexRecords<Item>(records: Item[], getKey: (record: Item) => string) {
  return Object.fromEntries(records.map((record) => [getKey(record), record]));
}

function listFileRoutes({ order, photos, documents }: OrderAggregate) {
  return [
    ...photos.map(({ id }) => buildPhotoPath(order.id, id)),
    ...documents.map(
      ({ documentId, sequence }) => `/orders/${order.id}/documents/${documentId}/${sequence}.eldat`,
    ),
  ];
}

export async function downloadFile({ hubUrl, accessToken }: HubSession, route: string) {
  const response = await fetch(hubUrl + route, { headers: { authorization: `Bearer ${accessToken}` } });
  if (!response.ok) throw new Error(`GET ${route} returned ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

/** Returns all that the hub serves to the user of `session`. */
export async function readHubContents(session: HubSession) {
  const { user, partnerOrgIds, articles, organisations, locations, hauliers, foresters } =
    await session.fetchBody<MasterResponse>('/master');
  await session.sync();
  const fileHashes: Record<string, string> = {};
  for (const route of [...session.orders.values()].flatMap(listFileRoutes)) {
    fileHashes[route] = hashBytes(await downloadFile(session, route));
  }
  return {
    user,
    partnerOrgIds,
    articles: indexRecords(articles, ({ code }) => code),
    masterRecords: indexRecords([...organisations, ...locations, ...hauliers, ...foresters], ({ id }) => id),
    orders: Object.fromEntries(session.orders),
    fileHashes,
  };
}

async function readDeviceOrder(device: TestDevice, orderId: string) {
  const { aggregate, syncState, location, piles } = await device.requireOrder(orderId);
  const photos = await device.services.queries.listOrderPhotos(orderId);
  return {
    aggregate,
    syncState,
    locationName: location?.name,
    pileBalances: piles.map(({ balance }) => balance),
    uploadStates: photos.map(({ uploadState }) => uploadState),
  };
}

/** Returns what the device shows. Delivery numbers expire, so they are listed as at `createdAt`. */
export async function readDeviceContents(device: TestDevice, createdAt: string) {
  const { queries } = device.services;
  const orders = await Promise.all((await device.listOrderIds()).map((id) => readDeviceOrder(device, id)));
  return {
    orders: indexRecords(orders, ({ aggregate }) => aggregate.order.id),
    pendingCount: device.getSyncStatus().pendingCount,
    failedItems: await queries.listFailedItems(),
    alerts: await queries.listAlerts(),
    readyPiles: await queries.listReadyPiles({}),
    deliveryNumbers: await queries.listDeliveryNumbers(new Date(createdAt)),
  };
}
