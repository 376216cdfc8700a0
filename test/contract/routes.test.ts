import { randomUUID } from 'node:crypto';
import { sendHubRequest } from '@stammweg/dev/sample-data/hub-session';
import { PHOTO_FILE_FIELD } from '@stammweg/domain';
import { differenceInCalendarDays } from 'date-fns';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  buildFellingDraft,
  buildItem,
  buildNote,
  buildTransportDraft,
  EXCHANGE_TARGET,
} from '../support/change-builders';
import { startInMemoryHub } from '../support/in-memory-hub';
import { connectScenario, saveScenarioData, type Scenario } from '../support/scenario';
import { buildScenarioData, type ScenarioData } from '../support/scenario-data';
import { startTestHub } from '../support/test-hub';

async function startRealHub(data: ScenarioData) {
  const hub = await startTestHub();
  await saveScenarioData(hub, data);
  return hub;
}

describe.each([
  ['the real hub', startRealHub],
  ['the in-memory hub', startInMemoryHub],
])('%s', (_name, startHub) => {
  const data = buildScenarioData();
  const { users } = data;
  let hub: Awaited<ReturnType<typeof startHub>>;
  let scenario: Scenario;

  beforeAll(async () => {
    hub = await startHub(data);
    scenario = connectScenario(hub.url, data);
  });
  afterAll(() => hub.stop());

  describe('accounts', () => {
    it('signs in with roles and orgId', async () => {
      const session = await scenario.createSession(users.client);
      expect(session.user).toEqual(users.client);
    });

    it('refuses a wrong password', async () => {
      const response = await sendHubRequest(`${hub.url}/auth/login`, {
        body: { email: users.client.email, password: 'wrong' },
      });
      expect(response).toMatchObject({ status: 401, body: { code: 'invalidCredentials' } });
    });

    it('refuses a request without a token', async () => {
      expect((await sendHubRequest(`${hub.url}/master`)).status).toBe(401);
    });

    it('exchanges a refresh token for a working access token', async () => {
      const { refreshToken } = await scenario.createSession(users.client);
      const { body } = await sendHubRequest(`${hub.url}/auth/refresh`, { body: { refreshToken } });
      expect((await sendHubRequest(`${hub.url}/master`, { accessToken: body.accessToken })).status).toBe(200);
    });

    it('refuses a refresh token after sign-out', async () => {
      const session = await scenario.createSession(users.client);
      const body = { refreshToken: session.refreshToken };
      await session.sendRequest('/auth/logout', body);
      expect((await session.sendRequest('/auth/refresh', body)).status).toBe(401);
    });
  });

  describe('GET /master', () => {
    it("returns the organisation's own locations only", async () => {
      const { locations } = await (await scenario.getSession(users.stranger)).fetchBody('/master');
      expect(locations).toMatchObject([{ id: data.locations.strangerSite.id }]);
    });

    it('returns only what changed after since', async () => {
      const session = await scenario.getSession(users.client);
      const { stamp } = await session.fetchBody('/master');
      const exitPath = [
        { lat: 49, lng: 13 },
        { lat: 49.1, lng: 13.1 },
      ];
      await session.applyChanges([{ kind: 'saveRoutes', locationId: data.locations.pickup.id, exitPath }]);
      expect(await session.fetchBody(`/master?since=${stamp}`)).toMatchObject({
        locations: [{ exitPath }],
        articles: [],
        hauliers: [],
      });
    });
  });

  describe('POST /sync', () => {
    it('numbers a felling order and passes it to the forester with its site', async () => {
      const forester = await scenario.getSession(users.forester);
      await forester.sync();
      const id = await scenario.createFellingOrder();
      expect(await forester.sync()).toMatchObject({
        orders: [{ order: { id, status: 'received', number: expect.stringMatching(/^F-\d+$/) } }],
        references: { locations: [{ id: data.locations.site.id }] },
      });
    });

    it('gives a resent item one effect and the same result', async () => {
      const orderId = await scenario.createFellingOrder();
      const session = await scenario.getSession(users.client);
      const item = session.buildItem(buildNote(orderId));
      const { results } = await session.sync([item]);
      expect((await session.sync([item])).results).toEqual(results);
      expect(session.getOrder(orderId).notes).toHaveLength(1);
    });

    it('refuses a used item id with other content', async () => {
      const session = await scenario.getSession(users.client);
      const item = buildItem(buildFellingDraft(data));
      await session.sync([item]);
      const { results } = await session.sync([{ ...buildItem(buildFellingDraft(data)), id: item.id }]);
      expect(results).toMatchObject([{ status: 'rejected', reason: { code: 'idInUse' } }]);
    });

    it('rejects a bad item by field and applies the next', async () => {
      const session = await scenario.getSession(users.client);
      const results = await session.submitChanges([
        buildFellingDraft(data, { quantity: 0 }),
        buildFellingDraft(data),
      ]);
      expect(results).toMatchObject([
        { status: 'rejected', reason: { field: 'payload.fields.lines.0.quantity' } },
        { status: 'ok' },
      ]);
    });

    it('answers a conflict with the server version', async () => {
      const orderId = await scenario.createAcceptedTransport();
      const dispatcher = await scenario.getSession(users.dispatcher);
      const results = await dispatcher.submitChanges([{ kind: 'withdrawTransport', orderId }]);
      expect(results).toMatchObject([
        { status: 'conflict', version: dispatcher.getOrder(orderId).order.version },
      ]);
    });

    it('tells a haulier to remove a withdrawn order', async () => {
      const orderId = await scenario.createTransport();
      const driver = await scenario.getSession(users.driverA);
      await driver.sync();
      await scenario.applyChanges(users.dispatcher, { kind: 'withdrawTransport', orderId });
      expect(await driver.sync()).toMatchObject({ orders: [], removedOrderIds: [orderId] });
    });
  });

  it('ends a long poll when an order changes', async () => {
    const forester = await scenario.getSession(users.forester);
    await forester.sync();
    const longPoll = forester.fetchBody(`/changes?cursor=${forester.cursor}`);
    await scenario.createFellingOrder();
    expect(await longPoll).toMatchObject({ needsSync: true });
  });

  describe('the exchange', () => {
    it('lists a posted request', async () => {
      const id = await scenario.createTransport({ target: EXCHANGE_TARGET });
      const { postings } = await (await scenario.getSession(users.driverB)).fetchBody('/exchange');
      expect(postings).toContainEqual(expect.objectContaining({ id, quantity: 100 }));
    });

    it('gives a posting to the first haulier who accepts', async () => {
      const path = `/exchange/${await scenario.createTransport({ target: EXCHANGE_TARGET })}/accept`;
      const firstResponse = await (await scenario.getSession(users.driverA)).sendRequest(path, {});
      const secondResponse = await (await scenario.getSession(users.driverB)).sendRequest(path, {});
      expect(firstResponse.status).toBe(200);
      expect(secondResponse).toMatchObject({ status: 409, body: { message: 'Already taken' } });
    });
  });

  describe('delivery numbers', () => {
    it('are reserved as a block that expires after 30 days', async () => {
      const session = await scenario.createSession(users.dispatcher);
      const { deliveryNumbers } = await session.fetchBody('/delivery-numbers/reserve', { count: 3 });
      const validityDays = deliveryNumbers.map((entry) =>
        differenceInCalendarDays(entry.expiresAt, entry.reservedAt),
      );
      expect(validityDays).toEqual([30, 30, 30]);
    });

    it('cannot be used by another device', async () => {
      const reservingDevice = await scenario.createSession(users.dispatcher);
      const { deliveryNumbers } = await reservingDevice.fetchBody('/delivery-numbers/reserve', { count: 1 });
      const draft = buildTransportDraft(data, { deliveryNumber: deliveryNumbers[0].value });
      const results = await (await scenario.getSession(users.dispatcher)).submitChanges([draft]);
      expect(results).toMatchObject([{ reason: { code: 'deliveryNumberUnavailable' } }]);
    });

    it('are assigned by the hub to a request sent without one', async () => {
      const { order } = await scenario.pullOrder(await scenario.createTransport());
      expect(order.deliveryNumber).toMatch(/^\d{7}$/);
    });
  });

  it('shares an order with a partner', async () => {
    const orderId = await scenario.createFellingOrder();
    const client = await scenario.getSession(users.client);
    await client.fetchBody(`/orders/${orderId}/share`, { orgIds: [data.organisations.partner.id] });
    expect((await scenario.pullOrder(orderId, users.partner)).order.id).toBe(orderId);
  });

  it('serves an uploaded photo at its remotePath', async () => {
    const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } })
      .jpeg()
      .toBuffer();
    const form = new FormData();
    form.set('id', randomUUID());
    form.set('orderId', await scenario.createFellingOrder());
    form.set('takenAt', new Date().toISOString());
    form.set(PHOTO_FILE_FIELD, new Blob([jpeg], { type: 'image/jpeg' }), 'photo.jpg');
    const headers = { authorization: `Bearer ${(await scenario.getSession(users.forester)).accessToken}` };

    const upload = await fetch(`${hub.url}/photos`, { method: 'POST', headers, body: form });
    const download = await fetch(hub.url + (await upload.json()).remotePath, { headers });
    expect(await sharp(await download.arrayBuffer()).metadata()).toMatchObject({ format: 'jpeg', width: 8 });
  });
});
