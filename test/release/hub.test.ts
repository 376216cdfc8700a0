import { createHash, randomUUID } from 'node:crypto';
import { connectDatabase } from '@stammweg/backend/src/common/database';
import type { Environment } from '@stammweg/backend/src/common/settings';
import { saveMasterData } from '@stammweg/backend/src/master/master-save-service';
import devAccounts from '@stammweg/dev/accounts.json';
import { startMailCatcher, type MailCatcher } from '@stammweg/dev/mail/mail-catcher';
import { HubSession, sendHubRequest } from '@stammweg/dev/sample-data/hub-session';
import { PHOTO_FILE_FIELD, type DocumentRevision, type MasterResponse } from '@stammweg/domain';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { buildFellingDraft, buildNote } from '../support/change-builders';
import { connectScenario, createScenario } from '../support/scenario';
import { buildScenarioData } from '../support/scenario-data';
import { createHubEnvironment } from '../support/test-hub';
import { createJpeg } from '../support/test-jpeg';
import { installHub, readManualScript, type HubInstallation } from './hub-installation';

const TEMPLATE_CLIENT = { email: 'erika.mustermann@fbg-musterwald.example', password: 'a chosen password' };
let installation: HubInstallation;
let mailCatcher: MailCatcher;

beforeAll(async () => {
  mailCatcher = await startMailCatcher();
  installation = await installHub();
});
afterAll(async () => {
  await mailCatcher.stop();
  await installation.remove();
});

async function createSettings() {
  const { environment, dispose } = await createHubEnvironment({ SMTP_URL: mailCatcher.smtpUrl });
  onTestFinished(dispose);
  return environment;
}

async function startBuiltHub(settings: Environment) {
  const hub = await installation.start(settings);
  onTestFinished(async () => {
    await hub.stop();
  });
  return hub;
}

async function startHubWithScenario() {
  const settings = await createSettings();
  const hub = await startBuiltHub(settings);
  const database = connectDatabase({ databaseUrl: settings.DATABASE_URL, databasePoolSize: 1 });
  onTestFinished(() => database.destroy());
  const scenario = await createScenario({
    url: hub.url,
    saveMasterData: (records) => database.transaction((transaction) => saveMasterData(transaction, records)),
  });
  return { settings, hub, scenario };
}

async function uploadPhoto(session: HubSession, orderId: string) {
  const body = new FormData();
  body.set('orderId', orderId);
  body.set('takenAt', new Date().toISOString());
  body.set(PHOTO_FILE_FIELD, new Blob([await createJpeg()], { type: 'image/jpeg' }), 'photo.jpg');
  const headers = { authorization: `Bearer ${session.accessToken}` };
  expect((await fetch(`${session.hubUrl}/photos`, { method: 'POST', headers, body })).ok).toBe(true);
}

function buildDocumentPath(orderId: string, { documentId, sequence }: DocumentRevision, extension: string) {
  return `/orders/${orderId}/documents/${documentId}/${sequence}.${extension}`;
}

async function downloadFile(session: HubSession, path: string) {
  const response = await fetch(session.hubUrl + path, {
    headers: { authorization: `Bearer ${session.accessToken}` },
  });
  expect(response.status).toBe(200);
  return Buffer.from(await response.arrayBuffer());
}

/** Returns the user's orders, with a hash of each of their documents and photos. */
async function readAllData(session: HubSession) {
  await session.sync();
  const orders = [...session.orders.values()].sort((a, b) => a.order.id.localeCompare(b.order.id));
  const hashFile = async (path: string) =>
    createHash('sha256')
      .update(await downloadFile(session, path))
      .digest('hex');
  const documentPaths = orders.flatMap(({ order, documents }) =>
    documents.map((revision) => buildDocumentPath(order.id, revision, 'eldat')),
  );
  const photoPaths = orders.flatMap(({ photos }) => photos).map(({ remotePath }) => remotePath!);
  return {
    orders,
    documentHashes: await Promise.all(documentPaths.map(hashFile)),
    photoHashes: await Promise.all(photoPaths.map(hashFile)),
  };
}

describe('the built hub', () => {
  test('gets from an empty database to a sent order by the manual', async () => {
    const settings = await createSettings();
    const hub = await startBuiltHub(settings);
    await installation.runScript(await readManualScript('import organisations'), settings);
    await installation.runScript('npm run hub -- invite --all', settings);

    const findInvitations = () => mailCatcher.findMessagesTo(TEMPLATE_CLIENT.email);
    await expect.poll(findInvitations, { timeout: 30_000 }).toHaveLength(1);
    const code = findInvitations()[0].text.match(/^\d{8}$/m)?.[0];
    await sendHubRequest(`${hub.url}/auth/redeem-code`, { body: { ...TEMPLATE_CLIENT, code } });

    const session = await HubSession.signIn(hub.url, TEMPLATE_CLIENT);
    const { foresters } = await session.fetchBody<MasterResponse>('/master');
    const draft = buildFellingDraft(buildScenarioData(), {
      locationId: 'FBG-001',
      foresterId: foresters[0].id,
      lines: [{ id: randomUUID(), articleCode: 'FI-ST-BC', quantity: 80, unit: 'fm' }],
    });
    await session.applyChanges([draft, { kind: 'sendFellingOrder', orderId: draft.orderId }]);
    expect(session.getOrder(draft.orderId).order).toMatchObject({ number: 'F-00001', status: 'received' });
  });

  test('accepts none of the development logins', async () => {
    const hub = await startBuiltHub(await createSettings());
    for (const { email, password } of devAccounts) {
      expect((await sendHubRequest(`${hub.url}/auth/login`, { body: { email, password } })).status).toBe(401);
    }
  });

  test('refuses to start on a weak or missing setting, and names it', async () => {
    const settings = { ...(await createSettings()), TOKEN_SECRET: 'secret', SMTP_URL: '' };
    await expect(installation.runScript('npm start', settings)).rejects.toThrow(
      /TOKEN_SECRET must .*\nSMTP_URL is not set/,
    );
  });

  test('exits with code 0 on SIGTERM', async () => {
    const { hub, scenario } = await startHubWithScenario();
    await scenario.createFellingOrder();
    expect(await hub.stop('SIGTERM')).toBe(0);
  });

  test('logs no secret and no order text', async () => {
    const { settings, hub, scenario } = await startHubWithScenario();
    const session = await scenario.getSession(scenario.users.client);
    await session.applyChanges([buildNote(await scenario.createFellingOrder(), 'Gate code')]);
    await hub.stop();

    const log = hub.logLines.join('\n');
    expect(log).toContain('"route":"/sync"');
    const { accessToken, refreshToken, user } = session;
    for (const text of [
      'Gate code',
      scenario.password,
      settings.TOKEN_SECRET,
      accessToken,
      refreshToken,
      user.email,
    ]) {
      expect(log).not.toContain(text);
    }
  });

  test('renders a PDF', async () => {
    const { scenario } = await startHubWithScenario();
    const { order, documents } = await scenario.pullOrder(await scenario.createTransport());
    const session = await scenario.getSession(scenario.users.dispatcher);
    const pdf = await downloadFile(session, buildDocumentPath(order.id, documents[0], 'pdf'));
    expect(pdf.toString('latin1')).toMatch(/^%PDF-/);
  });

  test("has every order, document and photo after the manual's backup and restore", async () => {
    const { settings, hub, scenario } = await startHubWithScenario();
    const session = await scenario.getSession(scenario.users.dispatcher);
    const { orderId, source } = await scenario.createHarvestedOrder();
    await uploadPhoto(session, orderId);
    await scenario.createDeliveredTransport({ source });
    const expected = await readAllData(session);
    expect(expected.photoHashes).toHaveLength(1);
    expect(expected.documentHashes.length).toBeGreaterThan(2);

    const variables = { BACKUP_DIRECTORY: `${installation.directory}/backup` };
    await installation.runScript(await readManualScript('pg_dump'), settings, variables);
    await hub.stop();
    const restoredSettings = await createSettings();
    await installation.runScript(await readManualScript('pg_restore'), restoredSettings, variables);

    const restoredHub = await startBuiltHub(restoredSettings);
    const restoredSession = await connectScenario(restoredHub.url, scenario).getSession(session.user);
    expect(await readAllData(restoredSession)).toEqual(expected);
  });
});
