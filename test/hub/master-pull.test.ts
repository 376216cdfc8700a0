import { authenticateCaller } from '@stammweg/backend/src/auth/session-service';
import { pullMasterData } from '@stammweg/backend/src/master/master-pull-service';
import { saveMasterData } from '@stammweg/backend/src/master/master-save-service';
import type { MasterResponse, User } from '@stammweg/domain';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createScenario, type Scenario } from '../support/scenario';
import { startTestHub, type TestHub } from '../support/test-hub';

let hub: TestHub;
let scenario: Scenario;
let initialStamp: string;

beforeAll(async () => {
  hub = await startTestHub();
});
beforeEach(async () => {
  scenario = await createScenario(hub);
  initialStamp = (await pullMaster(scenario.users.client)).stamp;
});
afterAll(() => hub.stop());

async function pullMaster(user: User, since?: string) {
  const session = await scenario.getSession(user);
  return session.fetchBody<MasterResponse>(since ? `/master?since=${since}` : '/master');
}

function pullChanges() {
  return pullMaster(scenario.users.client, initialStamp);
}

describe('an incremental master pull', () => {
  test('is empty after unchanged records are saved again', async () => {
    await hub.saveMasterData({ locations: Object.values(scenario.locations) });
    expect(await pullChanges()).toMatchObject({ stamp: initialStamp, locations: [] });
  });

  test('includes a write that was still open during the previous pull', async () => {
    const transaction = await hub.database.transaction();
    await saveMasterData(transaction, { locations: [{ ...scenario.locations.site, name: 'Renamed' }] });
    const { stamp } = await pullChanges();
    await transaction.commit();
    expect((await pullMaster(scenario.users.client, stamp)).locations).toMatchObject([{ name: 'Renamed' }]);
  });

  test('includes a new partner and its foresters', async () => {
    const { owner, stranger } = scenario.organisations;
    await hub.saveMasterData({
      partnerships: [{ orgId: stranger.id, partnerOrgId: owner.id, active: true }],
    });
    expect(await pullChanges()).toMatchObject({
      organisations: [{ id: stranger.id }],
      foresters: [{ id: scenario.users.stranger.id }],
    });
  });

  test('lists a user who lost the forester role as inactive', async () => {
    const { forester } = scenario.users;
    await hub.saveMasterData({ users: [{ ...forester, roles: ['client'], active: true }] });
    expect((await pullChanges()).foresters).toMatchObject([{ id: forester.id, active: false }]);
  });

  test('does not reveal the organisation that a forester moved to', async () => {
    const { forester, stranger } = scenario.users;
    await hub.saveMasterData({ users: [{ ...forester, orgId: stranger.orgId, active: true }] });
    expect((await pullChanges()).foresters).toMatchObject([
      { active: false, orgId: forester.orgId, phone: '' },
    ]);
  });

  test('lists the haulier of a deactivated organisation as inactive', async () => {
    await hub.saveMasterData({ organisations: [{ ...scenario.organisations.haulierA, active: false }] });
    expect((await pullChanges()).hauliers).toMatchObject([{ id: scenario.hauliers.a.id, active: false }]);
  });
});

test('a master pull has the roles that were saved after its request was authenticated', async () => {
  const { client } = scenario.users;
  const caller = await authenticateCaller(hub.context, (await scenario.getSession(client)).accessToken);
  await hub
    .database('users')
    .where({ id: client.id })
    .update({ roles: ['dispatcher'] });

  expect((await pullMasterData(hub.database, caller)).user.roles).toEqual(['dispatcher']);
});
