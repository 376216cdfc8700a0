import { queryRows } from '@stammweg/backend/src/common/database';
import { enqueueJobs } from '@stammweg/backend/src/common/jobs';
import { sendMailJob } from '@stammweg/backend/src/mail/mail-service';
import { exportMasterCsv } from '@stammweg/backend/src/master-csv/master-csv-service';
import { erasePersonalData, exportPersonalData } from '@stammweg/backend/src/people/personal-data-service';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { buildNote } from '../support/change-builders';
import { createScenario, type Scenario } from '../support/scenario';
import { startTestHub, type TestHub } from '../support/test-hub';

let hub: TestHub;
let scenario: Scenario;

beforeAll(async () => {
  hub = await startTestHub();
});
beforeEach(async () => {
  scenario = await createScenario(hub);
});
afterAll(() => hub.stop());

async function listTablesContaining(text: string) {
  const tables = await queryRows<{ name: string }>(
    hub.database,
    `select schemaname || '.' || tablename as name from pg_tables where schemaname in ('public', 'graphile_worker')`,
  );
  const matches = [];
  for (const { name } of tables) {
    const sql = `select 1 from ${name} as entry where strpos(cast(entry as text), :text) > 0`;
    if ((await queryRows(hub.database, sql, { text })).length > 0) matches.push(name);
  }
  return matches;
}

describe("a person's export", () => {
  test("holds their own records and nobody else's", async () => {
    const { client, forester } = scenario.users;
    const orderId = await scenario.createFellingOrder();
    await scenario.applyChanges(forester, buildNote(orderId, 'By the forester'));
    await scenario.applyChanges(client, buildNote(orderId, 'By the client'));
    expect(await exportPersonalData(hub.database, forester.email)).toMatchObject({
      account: { name: forester.name },
      assignedOrders: [{ id: orderId }],
      notes: [{ text: 'By the forester' }],
    });
  });

  test('holds no password hash', async () => {
    const data = await exportPersonalData(hub.database, scenario.users.client.email);
    expect(JSON.stringify(data)).not.toContain('argon2');
  });
});

describe('erasing a person', () => {
  test('leaves their name only in issued documents', async () => {
    const driver = { ...scenario.users.driverA, name: 'Quirin Zeller', active: true };
    await hub.saveMasterData({ users: [driver] });
    await scenario.applyChanges(driver, buildNote(await scenario.createDeliveredTransport()));
    expect(await listTablesContaining('Zeller')).toContain('public.loads');
    await erasePersonalData(hub.context, driver.email);
    expect((await listTablesContaining('Zeller')).filter((name) => !name.includes('document'))).toEqual([]);
  });

  test('removes their address, also from queued mail', async () => {
    const { email } = scenario.users.client;
    const payload = { to: email, subject: 'Subject', text: 'Text' };
    await enqueueJobs(hub.database, sendMailJob, [{ payload, flags: [email], runAt: '2100-01-01' }]);
    await erasePersonalData(hub.context, email);
    expect(await listTablesContaining(email)).toEqual([]);
  });

  test('reaches the devices that hold their records', async () => {
    const orderId = await scenario.createDeliveredTransport();
    const { loads } = await scenario.pullOrder(orderId);
    await erasePersonalData(hub.context, scenario.users.driverA.email);
    expect((await scenario.pullOrder(orderId)).loads).toEqual([{ ...loads[0], userName: 'Erased user' }]);
  });

  test('issues no new document', async () => {
    const orderId = await scenario.createDeliveredTransport();
    const { documents } = await scenario.pullOrder(orderId);
    await erasePersonalData(hub.context, scenario.users.driverA.email);
    expect((await scenario.pullOrder(orderId)).documents).toEqual(documents);
  });

  test('makes their devices wipe their orders', async () => {
    const session = await scenario.getSession(scenario.users.client);
    await erasePersonalData(hub.context, session.user.email);
    expect(await session.sendRequest('/master')).toMatchObject({ body: { code: 'accountDeactivated' } });
  });

  test('removes them as the default forester', async () => {
    await erasePersonalData(hub.context, scenario.users.forester.email);
    const rows = (await exportMasterCsv(hub.database, 'locations')).split('\r\n');
    expect(rows.find((row) => row.startsWith(scenario.locations.site.id))).toMatch(/;;yes$/);
  });
});
