import { readFileSync } from 'node:fs';
import path from 'node:path';
import { windows1252fromString } from '@exodus/bytes/single-byte.js';
import { exportMasterCsv, importMasterCsv } from '@stammweg/backend/src/master-csv/master-csv-service';
import { readMasterStamp } from '@stammweg/backend/src/master/master-clock-repository';
import { MASTER_KINDS, type MasterKind } from '@stammweg/backend/src/master/master-records';
import { deactivateUser } from '@stammweg/backend/src/people/access-service';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createScenario, type Scenario } from '../support/scenario';
import { REPOSITORY_ROOT } from '../support/test-database';
import { startTestHub, type TestHub } from '../support/test-hub';

const LOCATION_HEADER = 'id;organisation;kind;name;lat;lng';
let hub: TestHub;
let scenario: Scenario;

function readTemplate(kind: MasterKind) {
  return readFileSync(path.join(REPOSITORY_ROOT, `docs/templates/${kind}.csv`), 'utf8');
}

function importCsv(kind: MasterKind, text: string, options = {}) {
  return importMasterCsv(hub.context, kind, Buffer.from(text), options);
}

function findRecord(kind: MasterKind, filter: object) {
  return hub.database(kind).where(filter).first();
}

beforeAll(async () => {
  hub = await startTestHub();
  for (const kind of MASTER_KINDS) await importCsv(kind, readTemplate(kind));
});
beforeEach(async () => {
  scenario = await createScenario(hub);
});
afterAll(() => hub.stop());

describe.each(MASTER_KINDS)('%s', (kind) => {
  test('a repeated import changes nothing', async () => {
    const stamp = await readMasterStamp(hub.database);
    expect((await importCsv(kind, readTemplate(kind))).changes).toEqual([]);
    expect(await readMasterStamp(hub.database)).toBe(stamp);
  });

  test('the export imports unchanged', async () => {
    const report = await importCsv(kind, await exportMasterCsv(hub.database, kind));
    expect(report.changes).toEqual([]);
    expect(report.unchangedCount).toBeGreaterThan(1);
  });
});

describe('an edited template', () => {
  test.each<[MasterKind, string, string]>([
    ['organisations', '01737', '1737'],
    ['organisations', 'forestService', 'Forest service'],
    ['partnerships', 'FBG;REVIER;', 'revier;fbg;Ja'],
    ['users', 'client, dispatcher;de;', 'Client Dispatcher;DE;WAHR'],
    ['users', 'erika.mustermann', 'Erika.Mustermann'],
    ['articles', 'fm, pcs;fi;st', 'FM/PCS;FI;ST'],
    ['locations', '50,9712', '50.97120'],
  ])('of %s reads %s and %s alike', async (kind, original, replacement) => {
    expect(readTemplate(kind)).toContain(original);
    expect((await importCsv(kind, readTemplate(kind).replace(original, replacement))).changes).toEqual([]);
  });

  test.each<[MasterKind, string, string, string]>([
    ['organisations', ';DE;', ';XX;', 'Row 2, column country'],
    ['organisations', '030 23125 200', '4,93023E+11', 'Row 3, column contactPhone'],
    ['organisations', 'PEFC/04-21-000000', '', 'Row 2, column certificateNumber'],
    ['partnerships', 'REVIER', 'FBG', 'Row 2, column partner'],
    ['hauliers', 'FUHR', 'UNKNOWN', 'Row 2, column organisation'],
    ['users', ';forester;', ';admin;', 'Row 3, column roles'],
    ['users', ';forester;', ';;', 'Row 3, column roles'],
    ['users', '030 23125 101', '3023125101', 'Row 2, column phone'],
    ['articles', ';fi;st', ';spruce;st', 'Row 2, column species'],
    ['locations', '50,9712', '50.971.200', 'Row 2, column lat'],
    ['locations', 'FBG-002', 'fbg-001', 'Row 3, column id: Duplicate of row 2'],
    ['locations', 'FBG-001;FBG', 'NEW;', 'Row 2, column organisation'],
    ['locations', 'FBG-001;FBG', 'NEW;public', 'Row 2, column organisation'],
    ['locations', 'FBG-001;FBG', 'FBG-001;REVIER', 'Row 2, column id'],
    ['locations', 'FBG-001;FBG', 'NEW;FUHR', 'Row 2, column defaultForester'],
  ])('of %s with %s changed to %s is refused', async (kind, original, replacement, message) => {
    await expect(importCsv(kind, readTemplate(kind).replace(original, replacement))).rejects.toThrow(message);
  });
});

describe('a name', () => {
  function importName(nameBytes: Uint8Array) {
    const bytes = Buffer.concat([
      Buffer.from(`${LOCATION_HEADER}\nNEW;FBG;pickup;`),
      nameBytes,
      Buffer.from(';50;13'),
    ]);
    return importMasterCsv(hub.context, 'locations', bytes, { dryRun: true });
  }

  test('with a control character, such as the ü of code page 850, is refused', async () => {
    await expect(importName(Buffer.from('M\x81ller', 'latin1'))).rejects.toThrow(
      /Row 2, column name: .*control character.*"CSV UTF-8"/,
    );
  });

  test.each([
    'O’Brien',
    'Gasthof „Linde“',
    'The “Oak” Inn',
    'Šumava',
    'Müller–Thurgau',
    'José',
    'Kovács',
    'Gaál',
    'Mšeno',
    'Krško',
    'KOŠICE',
    'Biotop §30',
  ])('in Windows-1252 is imported as written: %s', async (name) => {
    expect((await importName(windows1252fromString(name))).changes).toMatchObject([{ record: { name } }]);
  });
});

describe('an import', () => {
  function renamePickup(options = {}) {
    const { id, lat, lng } = scenario.locations.pickup;
    const row = `${id};${scenario.organisations.owner.hubId};pickup;Renamed;${lat};${lng}`;
    return importCsv('locations', `${LOCATION_HEADER}\n${row}`, options);
  }

  function importClient(language: string) {
    const row = `${scenario.users.client.email};New Name;${scenario.organisations.owner.hubId};client;${language};`;
    return importCsv('users', `email;name;organisation;roles;language;active\n${row}`);
  }

  test('saves nothing if one row is invalid', async () => {
    const text = `${LOCATION_HEADER}\nVALID;FBG;pickup;A;50;13\n\nINVALID;FBG;pickup;B;95;13`;
    await expect(importCsv('locations', text)).rejects.toThrow('Row 4, column lat');
    expect(await findRecord('locations', { id: 'VALID' })).toBeUndefined();
  });

  test('as a dry run reports the changed cells without saving them', async () => {
    const { id, name } = scenario.locations.pickup;
    const { changes } = await renamePickup({ dryRun: true });
    expect(changes).toMatchObject([{ changedCells: [{ column: 'name', before: name, after: 'Renamed' }] }]);
    expect(await findRecord('locations', { id })).toMatchObject({ name });
  });

  test('matches a numeric key that lost its leading zeros', async () => {
    await importCsv('locations', `${LOCATION_HEADER}\n0042;FBG;pickup;A;50;13`);
    expect((await importCsv('locations', `${LOCATION_HEADER}\n42;FBG;pickup;A;50;13`)).changes).toEqual([]);
  });

  test('keeps the routes that users drew', async () => {
    const approachPath = [
      { lat: 49, lng: 13 },
      { lat: 49.1, lng: 13.1 },
    ];
    await hub.saveMasterData({ locations: [{ ...scenario.locations.pickup, approachPath }] });
    await renamePickup();
    expect(await findRecord('locations', { id: scenario.locations.pickup.id })).toMatchObject({
      name: 'Renamed',
      approachPath,
    });
  });

  test('reaches the haulier of an open order at the location', async () => {
    await scenario.createTransport({ locationId: scenario.locations.pickup.id });
    const session = await scenario.getSession(scenario.users.driverA);
    await session.sync();
    await renamePickup();
    expect((await session.sync()).references.locations.map(({ name }) => name)).toContain('Renamed');
  });

  test('with an empty active cell does not reactivate a user', async () => {
    const { id, email } = scenario.users.client;
    await deactivateUser(hub.database, email);
    await importClient('en');
    expect(await findRecord('users', { id })).toMatchObject({ name: 'New Name', active: false });
  });

  test('keeps the language of a user who has a password', async () => {
    await importClient('de');
    expect(await findRecord('users', { id: scenario.users.client.id })).toMatchObject({ language: 'en' });
  });
});
