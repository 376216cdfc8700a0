import { randomBytes } from 'node:crypto';
import { readCommandSettings, readHubSettings } from '@stammweg/backend/src/common/settings';
import { describe, expect, test } from 'vitest';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://stammweg@127.0.0.1:5432/stammweg',
  TOKEN_SECRET: randomBytes(32).toString('hex'),
  MEDIA_DIRECTORY: 'media',
  SMTP_URL: 'smtp://127.0.0.1:25',
  MAIL_FROM: 'Stammweg <hub@stammweg.example>',
};

describe('settings', () => {
  test('default to loopback, no CORS origin and the German time zone', () => {
    expect(readHubSettings(REQUIRED_VARIABLES)).toMatchObject({
      host: '127.0.0.1',
      port: 4000,
      allowedOrigins: [],
      trustedProxies: ['loopback'],
      timeZone: 'Europe/Berlin',
    });
  });

  test.each(Object.keys(REQUIRED_VARIABLES))('name a missing %s', (name) => {
    expect(() => readHubSettings({ ...REQUIRED_VARIABLES, [name]: '' })).toThrow(`${name} is not set`);
  });

  test.each([
    ['TOKEN_SECRET', 'x7Kq2mZp9'],
    ['TOKEN_SECRET', 'ab'.repeat(32)],
    ['TOKEN_SECRET', '0123456789abcdef'.repeat(4)],
    ['TOKEN_SECRET', 'please-change-me-before-going-live-now'],
    ['DATABASE_URL', 'mysql://127.0.0.1/stammweg'],
    ['SMTP_URL', '127.0.0.1:25'],
    ['MAIL_FROM', 'Stammweg'],
    ['PORT', 'http'],
    ['ALLOWED_ORIGINS', '*'],
    ['TRUSTED_PROXIES', 'true'],
    ['TRUSTED_PROXIES', '0.0.0.0/0'],
    ['HUB_TIME_ZONE', 'Berlin'],
    ['DATABASE_POOL_SIZE', '1'],
  ])('refuse %s=%s', (name, value) => {
    expect(() => readHubSettings({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(`${name} must`);
  });

  test('of a command need only DATABASE_URL', () => {
    const { DATABASE_URL } = REQUIRED_VARIABLES;
    expect(readCommandSettings({ DATABASE_URL }).databaseUrl).toBe(DATABASE_URL);
  });
});
