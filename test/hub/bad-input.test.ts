import { randomUUID } from 'node:crypto';
import { HUB_ROUTES } from '@stammweg/backend/src/routes';
import type { HubSession } from '@stammweg/dev/sample-data/hub-session';
import { errorResponseSchema, LIMITS, PHOTO_FILE_FIELD } from '@stammweg/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { buildItem, buildNote } from '../support/change-builders';
import { buildPhotoForm, sendRawRequest, uploadPhoto, type RawResponse } from '../support/raw-http';
import { createScenario } from '../support/scenario';
import { startTestHub, type TestHub } from '../support/test-hub';
import { INVALID_VALUES } from './invalid-values';

const INVALID_URL_VALUES = ['%00', '%ED%A0%BC', '%F0%9F%8C%B2', '..%2F..', '-1', '1e99', 'x'.repeat(1_000)];
const SIGN_IN = { email: 'nobody@test.example', password: 'a long password', deviceId: randomUUID() };

/** A well-formed body for each route that reads JSON. */
const BODIES: Record<string, object> = {
  '/auth/login': SIGN_IN,
  '/auth/refresh': { refreshToken: 'token' },
  '/auth/logout': { refreshToken: 'token' },
  '/auth/request-code': { email: SIGN_IN.email },
  '/auth/redeem-code': { ...SIGN_IN, code: 'ABCD2345' },
  '/account/password': { currentPassword: 'incorrect', newPassword: 'a long password' },
  '/account/preferences': { language: 'de', emailNotifications: true },
  '/sync': { cursor: null, items: [], pageSize: 10 },
  '/exchange/:id/accept': {},
  '/delivery-numbers/reserve': { id: randomUUID(), count: 1 },
  '/orders/:orderId/share': { orgIds: [] },
};

let hub: TestHub;
let session: HubSession;
let orderId: string;

beforeAll(async () => {
  hub = await startTestHub();
  const scenario = await createScenario(hub);
  orderId = await scenario.createFellingOrder();
  session = await scenario.getSession(scenario.users.client);
});
afterAll(() => hub.stop());

function buildPath(pattern: string, overrides = {}) {
  const values: Record<string, string> = { documentId: 'report', sequence: '1', ...overrides };
  return pattern.replace(/:(\w+)/g, (_match, name) => values[name] ?? orderId);
}

function expectClientError({ status, body }: RawResponse, label: string) {
  expect.soft(String(status), label.slice(0, 60)).toMatch(/^4/);
  expect.soft(errorResponseSchema.safeParse(body).success).toBe(true);
}

test('every route that reads JSON has a body to vary', () => {
  const jsonRoutes = HUB_ROUTES.filter(({ method, isMultipart }) => method === 'post' && !isMultipart);
  expect(Object.keys(BODIES).sort()).toEqual(jsonRoutes.map(({ path }) => path).sort());
});

describe.each(Object.entries(BODIES))('POST %s', (pattern, body) => {
  test.each([
    ['truncated', '{"items":[{"id":', 400, /valid JSON/],
    ['not an object', '7', 400, /valid JSON/],
    ['deeply nested', '['.repeat(5_000) + ']'.repeat(5_000), 400, /nested/],
    ['too large', `{"a":"${'x'.repeat(LIMITS.maxSyncBodyBytes)}"}`, 413, /exceeds/],
  ])('refuses a body that is %s', async (_title, text, status, message) => {
    expect(await sendRawRequest(session, buildPath(pattern), text)).toMatchObject({
      status,
      body: { message: expect.stringMatching(message) },
    });
  });

  test.each(Object.keys(body))('names %s if it has the wrong type', async (field) => {
    const response = await sendRawRequest(session, buildPath(pattern), { ...body, [field]: {} });
    expect(response).toMatchObject({ status: 400, body: { field } });
  });

  test.each(Object.keys(body))('refuses every invalid value of %s', async (field) => {
    for (const value of INVALID_VALUES) {
      expectClientError(
        await sendRawRequest(session, buildPath(pattern), { ...body, [field]: value }),
        JSON.stringify(value),
      );
    }
  });
});

test.each(HUB_ROUTES.flatMap(({ path }) => [...path.matchAll(/:(\w+)/g)].map(([, name]) => [path, name])))(
  '%s refuses an invalid %s',
  async (pattern, name) => {
    for (const value of INVALID_URL_VALUES) {
      expectClientError(
        await sendRawRequest(session, buildPath(pattern, { [name]: value }), BODIES[pattern]),
        value,
      );
    }
  },
);

test.each([
  ['/master', 'since'],
  ['/changes', 'cursor'],
])('GET %s names an invalid %s', async (path, field) => {
  for (const value of [...INVALID_URL_VALUES, `1&${field}=2`]) {
    expect(await sendRawRequest(session, `${path}?${field}=${value}`)).toMatchObject({
      status: 400,
      body: { field },
    });
  }
});

test('a batch of 1,001 items is refused whole', async () => {
  const items = Array.from({ length: LIMITS.maxSyncItems + 1 }, () => buildItem(buildNote(orderId)));
  expect(await sendRawRequest(session, '/sync', { items })).toMatchObject({
    status: 400,
    body: { field: 'items' },
  });
  expect((await session.pullOrder(orderId)).notes).toEqual([]);
});

describe('POST /photos', () => {
  test.each(['id', 'orderId', 'takenAt', 'lat', 'lng', 'version'])('names an invalid %s', async (field) => {
    for (const value of ['', '\0', '🌲', '-999', '1e99']) {
      expect(await uploadPhoto(session, orderId, { lat: '49', lng: '13', [field]: value })).toMatchObject({
        status: 400,
        body: { field },
      });
    }
  });

  test.each<[string, (form: FormData) => void, RegExp]>([
    ['no file', (form) => form.delete(PHOTO_FILE_FIELD), /Expected a file/],
    ['two files', (form) => form.append(PHOTO_FILE_FIELD, new Blob(['x']), 'b.jpg'), /Too many files/],
    ['lat without lng', (form) => form.set('lat', '49'), /both lat and lng/],
    ['a huge field', (form) => form.set('takenAt', 'x'.repeat(100_000)), /too long/],
    ['a nested field', (form) => form.set('lat[a][99999999]', '1'), /lat|nest/i],
    ['a forged userId', (form) => form.set('userId', randomUUID()), /userId/],
  ])('refuses a form with %s', async (_title, editForm, message) => {
    const form = await buildPhotoForm(orderId);
    editForm(form);
    expect(await sendRawRequest(session, '/photos', form)).toMatchObject({
      status: 400,
      body: { message: expect.stringMatching(message) },
    });
  });

  test('refuses JSON', async () => {
    expect((await sendRawRequest(session, '/photos', { orderId })).status).toBe(415);
  });

  test('refuses a truncated form without a partial write', async () => {
    const encodedForm = new Response(await buildPhotoForm(orderId));
    const response = await fetch(`${hub.url}/photos`, {
      method: 'POST',
      headers: [...encodedForm.headers, ['authorization', `Bearer ${session.accessToken}`]],
      body: (await encodedForm.arrayBuffer()).slice(0, -100),
    });
    expect(response.status).toBe(400);
    expect((await session.pullOrder(orderId)).photos).toEqual([]);
  });
});
