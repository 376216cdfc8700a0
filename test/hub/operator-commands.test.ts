import path from 'node:path';
import { inviteNewUsers } from '@stammweg/backend/src/people/access-service';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { runCommand, runHubCommand } from '../support/hub-command';
import { createScenario } from '../support/scenario';
import { createTestDatabase, REPOSITORY_ROOT } from '../support/test-database';
import { startTestHub, type TestHub } from '../support/test-hub';

let hub: TestHub;
let environment: { DATABASE_URL: string };

beforeAll(async () => {
  hub = await startTestHub();
  environment = { DATABASE_URL: hub.environment.DATABASE_URL };
});
afterAll(() => hub.stop());

describe("the operator's commands", () => {
  test('show their help without any setting', async () => {
    const result = await runHubCommand(['--help'], { DATABASE_URL: '' });
    expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('erase-person') });
  });

  test('resolve a file against the directory in which npm was called', async () => {
    const npmArguments = ['run', 'hub', '--', 'import', 'articles', 'articles.csv', '--dry-run'];
    const { stdout } = await runCommand(
      'npm',
      npmArguments,
      environment,
      path.join(REPOSITORY_ROOT, 'docs/templates'),
    );
    expect(stdout).toContain('Dry run of articles: 20 new');
  });

  test('ask for a migration on an empty database', async () => {
    const emptyDatabase = await createTestDatabase();
    onTestFinished(() => emptyDatabase.drop());
    const result = await runHubCommand(['export', 'users'], { DATABASE_URL: emptyDatabase.url });
    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('npm run hub -- migrate') });
  });

  test('report a missing database in one line', async () => {
    const droppedDatabase = await createTestDatabase();
    await droppedDatabase.drop();
    const { stderr } = await runHubCommand(['migrate'], { DATABASE_URL: droppedDatabase.url });
    expect(stderr).toMatch(/^.*DATABASE_URL.*\n$/);
  });

  test('do not invite a new user again whose invitation is still queued', async () => {
    const { email } = (await createScenario(hub)).users.client;
    await hub.database('users').where({ email }).update({ passwordHash: null });

    // The hub cannot run the first invitation's job before the commit.
    const invitedEmails = await hub.database.transaction(async (transaction) => [
      await inviteNewUsers(transaction),
      await inviteNewUsers(transaction),
    ]);

    expect(invitedEmails).toEqual([[email], []]);
  });

  test('erase nobody without --confirm', async () => {
    const { email } = (await createScenario(hub)).users.client;
    expect((await runHubCommand(['erase-person', email], environment)).exitCode).toBe(1);
    expect(await hub.database('users').where({ email })).toHaveLength(1);
  });

  test('change an address and keep the password', async () => {
    const { users, createSession } = await createScenario(hub);
    await runHubCommand(['change-email', users.client.email, 'New@Test.example'], environment);
    const { user } = await createSession({ ...users.client, email: 'new@test.example' });
    expect(user.id).toBe(users.client.id);
  });
});
