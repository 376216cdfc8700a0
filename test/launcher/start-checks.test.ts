import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import type { NetworkInterfaceInfo } from 'node:os';
import { ensureDatabase } from '@stammweg/dev/launcher/dev-database';
import { readDatabaseUrl } from '@stammweg/dev/launcher/environment';
import { findLanAddress } from '@stammweg/dev/launcher/lan-address';
import { readFreePort } from '@stammweg/dev/launcher/ports';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { createTestDatabase, runOnServer } from '../support/test-database';

async function startTcpServer(handleSocket?: (socket: Socket) => void) {
  const server = createServer(handleSocket);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return (server.address() as AddressInfo).port;
}

afterEach(() => void vi.unstubAllEnvs());

test('a missing database is created', async () => {
  const database = await createTestDatabase();
  await database.drop();
  onTestFinished(database.drop);

  await ensureDatabase(database.url);

  await expect(runOnServer(`create database ${database.name}`)).rejects.toMatchObject({ code: '42P04' });
});

test('a server that drops the connection is reported with the setting to change', async () => {
  const port = await startTcpServer((socket) => socket.destroy());

  await expect(ensureDatabase(`postgres://anna@127.0.0.1:${port}/timber`)).rejects.toThrow(
    /^PostgreSQL at 127.0.0.1:\d+ is not reachable .* set DATABASE_URL/,
  );
});

test('an unknown role is named, and its password is not', async () => {
  const url = Object.assign(new URL(readDatabaseUrl()), { username: 'no_such_role', password: 'hunter2' });

  const message = await ensureDatabase(url.href).catch((error) => error.message);

  expect(message).toMatch(/role "no_such_role".* set DATABASE_URL/);
  expect(message).not.toContain('hunter2');
});

test.each(['', '/', '/postgres'])('a DATABASE_URL with the path "%s" selects stammweg_dev', (urlPath) => {
  vi.stubEnv('DATABASE_URL', `postgres://anna@127.0.0.1${urlPath}`);

  expect(readDatabaseUrl()).toBe('postgres://anna@127.0.0.1/stammweg_dev');
});

test('a taken port is reported with the setting to change', async () => {
  const port = await startTcpServer();
  vi.stubEnv('DEV_HUB_PORT', String(port));

  await expect(readFreePort('DEV_HUB_PORT', '127.0.0.1')).rejects.toThrow(
    new RegExp(`^Port ${port} is taken: .* set DEV_HUB_PORT`),
  );
});

test('the local network address is neither loopback, link-local nor virtual', () => {
  const buildInterface = (address: string, internal = false) => [
    { address, internal, family: 'IPv4' } as NetworkInterfaceInfo,
  ];

  const lanAddress = findLanAddress({
    lo: buildInterface('127.0.0.1', true),
    docker0: buildInterface('172.17.0.1'),
    'vEthernet (WSL)': buildInterface('172.20.0.1'),
    eth0: buildInterface('169.254.3.4'),
    wlan0: buildInterface('192.168.1.20'),
  });

  expect(lanAddress).toBe('192.168.1.20');
});

test('the development database is never the one that DATABASE_URL names for production', () => {
  vi.stubEnv('DATABASE_URL', 'postgres://anna@127.0.0.1/timber');

  expect(readDatabaseUrl()).toBe('postgres://anna@127.0.0.1/timber_dev');
});
