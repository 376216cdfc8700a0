import { deactivateUser, inviteUsers } from '@stammweg/backend/src/people/access-service';
import { startMailCatcher, type MailCatcher } from '@stammweg/dev/mail/mail-catcher';
import { sendHubRequest } from '@stammweg/dev/sample-data/hub-session';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { flushMailQueue } from '../support/job-queue';
import { createScenario, type Scenario } from '../support/scenario';
import { startTestHub, type TestHub } from '../support/test-hub';

const NEW_PASSWORD = 'a new password';
let mailCatcher: MailCatcher;
let hub: TestHub;
let scenario: Scenario;
let email: string;

beforeAll(async () => {
  mailCatcher = await startMailCatcher();
  hub = await startTestHub({ SMTP_URL: mailCatcher.smtpUrl });
});
beforeEach(async () => {
  scenario = await createScenario(hub);
  email = scenario.users.client.email;
});
afterAll(async () => {
  await hub.stop();
  await mailCatcher.stop();
});

function requestCode(address: string) {
  return sendHubRequest(`${hub.url}/auth/request-code`, { body: { email: address } });
}

async function readLatestCode() {
  await flushMailQueue(hub.database);
  return mailCatcher
    .findMessagesTo(email)
    .at(-1)!
    .text.match(/^\d{8}$/m)![0];
}

async function obtainResetCode() {
  await requestCode(email);
  return readLatestCode();
}

function redeemCode(code: string, address = email) {
  return sendHubRequest(`${hub.url}/auth/redeem-code`, {
    body: { email: address, code, password: NEW_PASSWORD },
  });
}

describe('a sign-in code', () => {
  test('sets the password', async () => {
    await redeemCode(await obtainResetCode());
    const response = await sendHubRequest(`${hub.url}/auth/login`, {
      body: { email, password: NEW_PASSWORD },
    });
    expect(response.status).toBe(200);
  });

  test('may be typed with spaces', async () => {
    const code = await obtainResetCode();
    expect((await redeemCode(`${code.slice(0, 4)} ${code.slice(4)} `)).status).toBe(200);
  });

  test('works once, even for parallel requests', async () => {
    const code = await obtainResetCode();
    const responses = await Promise.all([redeemCode(code), redeemCode(code), redeemCode(code)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  test('expires', async () => {
    const code = await obtainResetCode();
    await hub.database('signInCodes').update({ expiresAt: new Date(0) });
    expect((await redeemCode(code)).status).toBe(400);
  });

  test('is invalid after five wrong attempts', async () => {
    const code = await obtainResetCode();
    for (let attempt = 0; attempt < 5; attempt++) await redeemCode('wrong');
    expect((await redeemCode(code)).status).toBe(400);
  });

  test('does not work for another user', async () => {
    expect((await redeemCode(await obtainResetCode(), scenario.users.dispatcher.email)).status).toBe(400);
  });

  test('is not stored in clear', async () => {
    const code = await obtainResetCode();
    const rows = await hub.database('signInCodes').where('userId', scenario.users.client.id);
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(code);
  });

  test('ends the existing sessions', async () => {
    const session = await scenario.createSession(scenario.users.client);
    await redeemCode(await obtainResetCode());
    expect((await session.sendRequest('/master')).status).toBe(401);
  });

  test('of an invitation survives a reset request', async () => {
    await inviteUsers(hub.database, [email]);
    const invitationCode = await readLatestCode();
    await obtainResetCode();
    expect((await redeemCode(invitationCode)).status).toBe(200);
  });

  test('is not sent to a deactivated user', async () => {
    await deactivateUser(hub.database, email);
    await requestCode(email);
    await flushMailQueue(hub.database);
    expect(mailCatcher.findMessagesTo(email)).toEqual([]);
  });
});

describe('an unknown address', () => {
  test('gets the same answers to code requests, including the rate limit', async () => {
    for (const expectedStatus of [204, 204, 204, 204, 204, 429]) {
      const response = await requestCode(email);
      expect(response.status).toBe(expectedStatus);
      expect(await requestCode('nobody@test.example')).toEqual(response);
    }
  });

  test('gets the same answer as a wrong code', async () => {
    await obtainResetCode();
    expect(await redeemCode('wrong', 'nobody@test.example')).toEqual(await redeemCode('wrong'));
  });
});
