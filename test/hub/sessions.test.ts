import { readHubSettings } from '@stammweg/backend/src/common/settings';
import { deactivateUser, reactivateUser } from '@stammweg/backend/src/people/access-service';
import { startHub } from '@stammweg/backend/src/start-hub';
import { sendHubRequest } from '@stammweg/dev/sample-data/hub-session';
import type { MasterResponse, SessionResponse } from '@stammweg/domain';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { createScenario, type Scenario } from '../support/scenario';
import { startTestHub, type TestHub } from '../support/test-hub';

const NEW_PASSWORD = 'a new password';
let hub: TestHub;
let scenario: Scenario;

beforeAll(async () => {
  hub = await startTestHub();
});
beforeEach(async () => {
  scenario = await createScenario(hub);
});
afterAll(() => hub.stop());

function signIn(email: string, password: string, hubUrl = hub.url) {
  return sendHubRequest<SessionResponse>(`${hubUrl}/auth/login`, { body: { email, password } });
}

function refreshTokens(refreshToken: string) {
  return sendHubRequest<SessionResponse>(`${hub.url}/auth/refresh`, { body: { refreshToken } });
}

function createClientSession() {
  return scenario.createSession(scenario.users.client);
}

describe('sign-in', () => {
  test('gives the same answer for an unknown address and a wrong password', async () => {
    const wrongPassword = await signIn(scenario.users.client.email, 'wrong');
    expect(wrongPassword.status).toBe(401);
    expect(await signIn('nobody@test.example', 'wrong')).toEqual(wrongPassword);
  });

  test('ignores the letter case of the address', async () => {
    const { body } = await signIn(scenario.users.driverA.email.toUpperCase(), scenario.password);
    expect(body.user).toEqual(scenario.users.driverA);
  });

  test('allows ten failures, counted across parallel requests and hub processes', async () => {
    const otherHub = await startHub(readHubSettings(hub.environment));
    onTestFinished(() => otherHub.stop());
    const responses = await Promise.all(
      Array.from({ length: 14 }, (_, index) =>
        signIn(scenario.users.client.email, 'wrong', index % 2 ? hub.url : otherHub.url),
      ),
    );
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(4);
  });

  test('of a colleague at the same IP address works while one user is locked out', async () => {
    const { client, dispatcher } = scenario.users;
    await Promise.all(Array.from({ length: 10 }, () => signIn(client.email, 'wrong')));
    expect((await signIn(client.email, scenario.password)).status).toBe(429);
    expect((await signIn(dispatcher.email, scenario.password)).status).toBe(200);
  });

  test('does not count successes towards the limit', async () => {
    for (let attempt = 0; attempt < 12; attempt++) {
      expect((await signIn(scenario.users.client.email, scenario.password)).status).toBe(200);
    }
  });
});

describe('a refresh token', () => {
  test('works again after a lost response', async () => {
    const { refreshToken } = await createClientSession();
    await refreshTokens(refreshToken);
    expect((await refreshTokens(refreshToken)).status).toBe(200);
  });

  test('stops working once its successor is used', async () => {
    const { refreshToken } = await createClientSession();
    const successor = (await refreshTokens(refreshToken)).body.refreshToken;
    expect((await refreshTokens(successor)).status).toBe(200);
    expect((await refreshTokens(refreshToken)).status).toBe(401);
  });

  test('is not accepted as an access token', async () => {
    const { refreshToken } = await createClientSession();
    expect((await sendHubRequest(`${hub.url}/master`, { accessToken: refreshToken })).status).toBe(401);
  });

  test('expires with its session', async () => {
    const { refreshToken, user } = await createClientSession();
    await hub
      .database('sessions')
      .where('userId', user.id)
      .update({ expiresAt: new Date(0) });
    expect((await refreshTokens(refreshToken)).status).toBe(401);
  });
});

describe('access ends at the next request', () => {
  test('after signing out', async () => {
    const session = await createClientSession();
    await session.sendRequest('/auth/logout', { refreshToken: session.refreshToken });
    expect((await session.sendRequest('/master')).status).toBe(401);
  });

  test('of a deactivated user', async () => {
    const session = await createClientSession();
    await deactivateUser(hub.database, session.user.email);
    expect(await session.sendRequest('/master')).toMatchObject({
      status: 401,
      body: { code: 'accountDeactivated' },
    });
  });

  test('of a deactivated organisation', async () => {
    const session = await createClientSession();
    await hub.saveMasterData({ organisations: [{ ...scenario.organisations.owner, active: false }] });
    expect(await session.sendRequest('/master')).toMatchObject({ body: { code: 'accountDeactivated' } });
  });

  test('that needs a removed role', async () => {
    const session = await scenario.createSession(scenario.users.driverA);
    expect((await session.sendRequest('/exchange')).status).toBe(200);
    await hub.saveMasterData({ users: [{ ...session.user, roles: [], active: true }] });
    expect((await session.sendRequest('/exchange')).status).toBe(403);
  });
});

test('a reactivated user must sign in again', async () => {
  const session = await createClientSession();
  await deactivateUser(hub.database, session.user.email);
  await reactivateUser(hub.database, session.user.email);
  expect((await session.sendRequest('/master')).status).toBe(401);
  expect((await signIn(session.user.email, scenario.password)).status).toBe(200);
});

describe('changing the password', () => {
  async function changePassword(currentPassword = scenario.password) {
    const session = await createClientSession();
    const response = await session.sendRequest('/account/password', {
      currentPassword,
      newPassword: NEW_PASSWORD,
    });
    return { session, response };
  }

  test('replaces the old one', async () => {
    const { session } = await changePassword();
    expect((await signIn(session.user.email, scenario.password)).status).toBe(401);
    expect((await signIn(session.user.email, NEW_PASSWORD)).status).toBe(200);
  });

  test('signs out the other devices only', async () => {
    const otherSession = await createClientSession();
    const { session } = await changePassword();
    expect((await otherSession.sendRequest('/master')).status).toBe(401);
    expect((await session.sendRequest('/master')).status).toBe(200);
  });

  test('requires the current password', async () => {
    const { response } = await changePassword('wrong');
    expect(response).toMatchObject({ status: 403, body: { field: 'currentPassword' } });
  });
});

test('preferences are stored on the hub', async () => {
  const session = await createClientSession();
  await session.fetchBody('/account/preferences', { language: 'de' });
  const { user } = await session.fetchBody<MasterResponse>('/master');
  expect(user).toEqual({ ...session.user, language: 'de' });
});
