import { readdirSync, readFileSync } from 'node:fs';
import { copyFile, cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { connectDatabase } from '@stammweg/backend/src/common/database';
import { readHubSettings } from '@stammweg/backend/src/common/settings';
import { startHub } from '@stammweg/backend/src/start-hub';
import { HubSession } from '@stammweg/dev/sample-data/hub-session';
import { describe, expect, onTestFinished, test } from 'vitest';
import { TestDevice } from '../support/test-device';
import { createHubEnvironment } from '../support/test-hub';
import {
  downloadFile,
  FIXTURES_DIRECTORY,
  getFixturePaths,
  readDeviceContents,
  readHubContents,
  type FixtureManifest,
} from './fixture-contents';

const VERSIONS = readdirSync(FIXTURES_DIRECTORY).filter((name) => /^\d/.test(name));

async function loadDump(databaseUrl: string, dump: string) {
  const database = connectDatabase({ databaseUrl, databasePoolSize: 1 });
  // Knex reads an unescaped question mark as a binding.
  await database.raw(dump.replaceAll('?', '\\?')).finally(() => database.destroy());
}

describe.each(VERSIONS)('the stored data of release %s', (version) => {
  const paths = getFixturePaths(version);
  const manifest: FixtureManifest = JSON.parse(readFileSync(paths.manifest, 'utf8'));

  /** Starts a hub on a copy of the dump, which migrates it, and returns a session of the device's user. */
  async function startStoredHub() {
    const { environment, dispose } = await createHubEnvironment();
    onTestFinished(dispose);
    await loadDump(environment.DATABASE_URL, await readFile(paths.hubDump, 'utf8'));
    await cp(paths.hubMedia, environment.MEDIA_DIRECTORY, { recursive: true });
    const hub = await startHub(readHubSettings(environment));
    onTestFinished(hub.stop);
    return HubSession.signIn(hub.url, manifest.credentials);
  }

  /** Starts the app offline on a copy of the database, which migrates it. */
  async function startStoredDevice(hubUrl = '') {
    const directory = await mkdtemp(path.join(os.tmpdir(), 'stammweg-device-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const databasePath = path.join(directory, 'device.db');
    await copyFile(paths.deviceDatabase, databasePath);

    const device = new TestDevice(hubUrl, { databasePath });
    onTestFinished(() => device.dispose());
    for (const filePath of manifest.deviceFilePaths) {
      const bytes = await readFile(path.join(paths.deviceDocuments, filePath));
      device.files.set(device.documentsDirectory + filePath, bytes);
    }
    device.hasSignal = false;
    await device.startApp();
    await device.waitUntilIdle();
    return device;
  }

  test('gives the hub its master data, orders, photos and documents', async () => {
    expect(await readHubContents(await startStoredHub())).toMatchObject(manifest.hub);
  });

  test('lets the hub render each document as a PDF', async () => {
    const session = await startStoredHub();
    const routes = Object.keys(manifest.hub.fileHashes).filter((route) => route.endsWith('.eldat'));

    const files = await Promise.all(
      routes.map((route) => downloadFile(session, route.replace('.eldat', '.pdf'))),
    );

    expect(new Set(files.map((file) => file.toString('ascii', 0, 4)))).toEqual(new Set(['%PDF']));
  });

  test('gives the offline app its orders, drafts, unsent items and delivery numbers', async () => {
    const device = await startStoredDevice();

    expect(await readDeviceContents(device, manifest.createdAt)).toMatchObject(manifest.device);
  });

  test('lets the app send its queued items and photos to the hub', async () => {
    const session = await startStoredHub();
    const device = await startStoredDevice(session.hubUrl);
    const queuedOrders = Object.values(manifest.device.orders).filter(
      ({ syncState }) => syncState === 'queued',
    );
    expect.hasAssertions();

    device.hasSignal = true;
    await device.signIn(manifest.credentials, manifest.credentials.password);

    for (const { order, notes, photos } of queuedOrders.map(({ aggregate }) => aggregate)) {
      expect(await session.pullOrder(order.id)).toMatchObject({
        order: { status: order.status, deliveryNumber: order.deliveryNumber },
        notes,
        photos: photos.map(({ id }) => ({ id })),
      });
    }
  });
});
