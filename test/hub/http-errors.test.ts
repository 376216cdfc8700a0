import { gzipSync } from 'node:zlib';
import { HUB_ROUTES } from '@stammweg/backend/src/routes';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestHub, type TestHub } from '../support/test-hub';

const ALLOWED_ORIGIN = 'http://localhost:8081';
let hub: TestHub;

beforeAll(async () => {
  hub = await startTestHub({ ALLOWED_ORIGINS: ALLOWED_ORIGIN });
});
afterAll(() => hub.stop());

async function postLogin(body: string | Buffer, headers = {}) {
  const response = await fetch(`${hub.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body,
  });
  return { status: response.status, ...(await response.json()) };
}

describe('routes', () => {
  test('only health and the sign-in routes are public', () => {
    const publicPaths = HUB_ROUTES.filter(({ isPublic }) => isPublic).map(({ path }) => path);
    expect(publicPaths.sort()).toEqual([
      '/auth/login',
      '/auth/logout',
      '/auth/redeem-code',
      '/auth/refresh',
      '/auth/request-code',
      '/health',
    ]);
  });

  test.each(HUB_ROUTES.filter(({ isPublic }) => !isPublic))(
    '$method $path requires a token',
    async ({ method, path }) => {
      expect((await fetch(hub.url + path, { method })).status).toBe(401);
    },
  );

  test('an unknown path is a 404 with the error body', async () => {
    const response = await fetch(`${hub.url}/unknown`);
    expect([response.status, (await response.json()).code]).toEqual([404, 'notFound']);
  });

  test('an invalid percent-encoding is a 400', async () => {
    const response = await fetch(`${hub.url}/exchange/%E0%A4%A/accept`, { method: 'POST' });
    expect([response.status, (await response.json()).code]).toEqual([400, 'invalidInput']);
  });
});

describe('a request body', () => {
  test('with an invalid field is a 400 that names the field', async () => {
    expect(await postLogin('{"email":"a@b.example","password":7}')).toMatchObject({
      status: 400,
      field: 'password',
    });
  });

  test.each([
    ['is truncated', '{"email":', {}, 400, /valid JSON/],
    ['is deeply nested', '['.repeat(5_000) + ']'.repeat(5_000), {}, 400, /nested/],
    ['is too large', JSON.stringify({ email: 'a'.repeat(20_000) }), {}, 413, /exceeds 16384 bytes/],
    [
      'inflates past the limit',
      gzipSync(' '.repeat(1_000_000)),
      { 'content-encoding': 'gzip' },
      413,
      /exceeds/,
    ],
    ['is not the declared gzip', '{}', { 'content-encoding': 'gzip' }, 400, /malformed/],
    ['is not JSON', 'email=a', { 'content-type': 'text/plain' }, 415, /application\/json/],
  ])('that %s is refused with its cause', async (_title, body, headers, status, message) => {
    expect(await postLogin(body, headers)).toMatchObject({ status, message: expect.stringMatching(message) });
  });
});

describe('response headers', () => {
  test.each([
    [ALLOWED_ORIGIN, ALLOWED_ORIGIN],
    ['http://localhost:9999', null],
  ])('for origin %s allow %s', async (origin, expected) => {
    const response = await fetch(`${hub.url}/health`, { headers: { origin } });
    expect(response.headers.get('access-control-allow-origin')).toBe(expected);
  });

  test('forbid sniffing, caching and plain HTTP', async () => {
    const { headers } = await fetch(`${hub.url}/health`);
    expect(Object.fromEntries(headers)).toMatchObject({
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
      'strict-transport-security': expect.stringContaining('max-age'),
    });
  });
});
