import type { Page } from '@playwright/test';
import type { MailCatcher } from '@stammweg/dev/mail/mail-catcher';
import { runHubCommand } from '../support/hub-command';
import { buildUser } from '../support/scenario-data';
import { openTab, resizeWindow, setOffline, submitSignIn, waitUntilSynced } from './support/app-actions';
import { getShownText } from './support/controls';
import { expect, test } from './support/fixtures';

const NEW_PASSWORD = 'larch-and-douglas-fir';

async function readMailedCode(mailCatcher: MailCatcher, email: string) {
  await expect.poll(() => mailCatcher.findMessagesTo(email)).toHaveLength(1);
  return mailCatcher.findMessagesTo(email)[0].text.match(/\d{4} ?\d{4}/)![0];
}

async function redeemCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save and sign in' }).click();
}

async function pressSetting(page: Page, name: string) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name }).click();
}

async function submitPasswordChange(page: Page, currentPassword: string) {
  await pressSetting(page, 'Change password');
  await page.getByRole('textbox', { name: 'Current password' }).fill(currentPassword);
  await page.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();
}

test.describe('sign-in', () => {
  test('a wrong password shows an error and keeps the address', async ({ scenario, openDevice }) => {
    const { email } = scenario.users.client;
    const page = await openDevice();

    await submitSignIn(page, { email, password: 'not-the-password' });

    await expect(page.getByRole('alert')).toContainText('The e-mail address or password is not correct.');
    await expect(page.getByRole('textbox', { name: 'E-mail address' })).toHaveValue(email);
  });

  test('the last user can sign in offline after signing out', async ({ scenario, openApp }) => {
    const page = await openApp(scenario.users.forester);
    await pressSetting(page, 'Sign out');
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await setOffline(page, true);

    await submitSignIn(page, { email: scenario.users.forester.email, password: scenario.password });

    await expect(page.getByTestId('sync-badge-offline')).toBeVisible();
  });

  test('a first sign-in offline explains that it needs a connection', async ({ scenario, openDevice }) => {
    const page = await openDevice();
    await page.getByTestId('sign-in-email').waitFor();
    await setOffline(page, true);

    await submitSignIn(page, { email: scenario.users.client.email, password: scenario.password });

    await expect(page.getByRole('alert')).toContainText('only the person who last used this device');
  });
});

test.describe('e-mailed codes', () => {
  test('an invited user sets a password and is signed in', async ({ scenario, servers, openDevice }) => {
    const user = buildUser('Vroni Aigner', Object.values(scenario.organisations)[0], ['client']);
    await servers.hub.saveMasterData({ users: [{ ...user, active: true }] });
    await runHubCommand(['invite', user.email], servers.hub.environment);
    const page = await openDevice();

    await page.getByRole('button', { name: 'I have a code' }).click();
    await page.getByRole('textbox', { name: 'E-mail address' }).fill(user.email);
    await redeemCode(page, await readMailedCode(servers.mailCatcher, user.email));

    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  });

  test('a forgotten password is reset with a code', async ({ scenario, servers, openDevice }) => {
    const { email } = scenario.users.client;
    const page = await openDevice();

    await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
    await page.getByRole('button', { name: 'Forgot your password?' }).click();
    await page.getByRole('button', { name: 'Send code' }).click();
    await redeemCode(page, await readMailedCode(servers.mailCatcher, email));

    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  });

  test('a wrong code shows an error', async ({ scenario, openDevice }) => {
    const page = await openDevice();
    await page.getByRole('textbox', { name: 'E-mail address' }).fill(scenario.users.client.email);
    await page.getByRole('button', { name: 'I have a code' }).click();

    await redeemCode(page, '12345678');

    await expect(page.getByRole('alert')).toContainText('This code is wrong or has expired.');
  });
});

test.describe('password change', () => {
  test('the new password signs in on another device', async ({ scenario, openApp }) => {
    const page = await openApp(scenario.users.client);

    await submitPasswordChange(page, scenario.password);

    await expect(page.getByTestId('toast')).toContainText('Password changed');
    const secondPage = await openApp({ email: scenario.users.client.email, password: NEW_PASSWORD });
    await expect(secondPage.getByRole('tab', { name: 'Home' })).toBeVisible();
  });

  test('a wrong current password shows an error', async ({ scenario, openApp }) => {
    const page = await openApp(scenario.users.client);

    await submitPasswordChange(page, 'not-the-password');

    await expect(page.getByRole('alert')).toContainText('This is not your current password.');
  });

  test('closing the changed form asks first', async ({ scenario, openApp }) => {
    const page = await openApp(scenario.users.client);
    await pressSetting(page, 'Change password');
    await page.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);

    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('button', { name: 'Keep editing' }).click();

    await expect(page.getByRole('textbox', { name: 'New password' })).toHaveValue(NEW_PASSWORD);
  });

  test('typed text survives a change from phone to tablet width', async ({ scenario, openApp }) => {
    const page = await openApp(scenario.users.client);
    await pressSetting(page, 'Change password');
    await page.getByRole('textbox', { name: 'New password' }).pressSequentially(NEW_PASSWORD);

    await resizeWindow(page, 'landscape');

    await expect(page.getByRole('textbox', { name: 'New password' })).toHaveValue(NEW_PASSWORD);
  });
});

test.describe('settings', () => {
  test('the chosen language overrides the device’s and survives a restart', async ({ scenario, openApp }) => {
    const page = await openApp(scenario.users.client, { locale: 'de-DE' });
    await openTab(page, 'Settings');
    await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();

    await page.getByRole('radio', { name: 'English' }).click();
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
    await page.reload();

    await expect(page.getByRole('tab', { name: 'Orders' })).toBeVisible();
  });

  test('the device’s language becomes that of the account', async ({ scenario, servers, openApp }) => {
    const { client } = scenario.users;
    await openApp(client, { locale: 'de-DE' });

    await expect
      .poll(async () => servers.hub.database('users').where({ id: client.id }).pluck('language'))
      .toEqual(['de']);
  });

  test('e-mail notifications switched off offline reach the hub', async ({ scenario, openApp }) => {
    const page = await openApp(scenario.users.client);
    await openTab(page, 'Settings');
    await setOffline(page, true);

    await page.getByRole('switch', { name: 'E-mail notifications' }).click();
    await expect(page.getByRole('switch', { name: 'E-mail notifications' })).not.toBeChecked();
    await Promise.all([page.waitForResponse('**/account/preferences'), setOffline(page, false)]);

    const { user } = await scenario.createSession(scenario.users.client);
    expect(user.emailNotifications).toBe(false);
  });

  test('clearing the cache pulls the orders again', async ({ scenario, openApp }) => {
    await scenario.createFellingOrder();
    const page = await openApp(scenario.users.client);

    await pressSetting(page, 'Clear cache');
    await page.getByRole('dialog').getByRole('button', { name: 'Clear cache' }).click();
    await expect(page.getByTestId('toast')).toContainText('Cache cleared');
    await waitUntilSynced(page);

    await page.getByRole('button', { name: 'Sync log' }).click();
    await expect(getShownText(page, '1 order received')).toHaveCount(2);
  });

  test('a haulier gets only the tabs of that role', async ({ scenario, openApp }) => {
    const page = await openApp(scenario.users.driverA);

    await expect(page.getByRole('tab')).toContainText(['Home', 'Orders', 'Exchange', 'Map', 'Settings']);
    await expect(page.getByRole('tab')).toHaveCount(5);
  });
});
