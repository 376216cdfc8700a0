import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { buildOutboxItem } from '@stammweg/domain';
import { buildHarvestReport, buildHaulierTarget } from '../support/change-builders';
import { openTab, setOffline, waitUntilSynced } from './support/app-actions';
import { getShownByTestId, getShownText, pickOption, pressButton } from './support/controls';
import { fillFellingOrder } from './support/felling-actions';
import { test as base, expect } from './support/fixtures';
import { chooseOrderAction, getOrderOverview, openOrder } from './support/order-actions';
import { auditScreen } from './support/screen-audit';

const OFFLINE_TEXT = 'Leave the marked oaks standing.';

async function editOrderOffline(page: Page, siteName: string) {
  await openOrder(page, siteName);
  await setOffline(page, true);
  await chooseOrderAction(page, 'Edit order');
  await page.getByRole('textbox', { name: 'Service description' }).fill(OFFLINE_TEXT);
}

async function saveAndOpenHome(page: Page) {
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
}

const test = base.extend<{ pageWithPendingEdit: Page; pageWithFailedEdit: Page }>({
  /** The client is offline, and has moved an order to the pickup location. */
  pageWithPendingEdit: async ({ scenario, openApp }, use) => {
    await scenario.createFellingOrder();
    const page = await openApp(scenario.users.client);
    await editOrderOffline(page, scenario.locations.site.name);
    await pickOption(page, 'Site', scenario.locations.pickup.name);
    await saveAndOpenHome(page);
    await use(page);
  },

  /** The hub has rejected that edit, because the location was deactivated. The failed changes are open. */
  pageWithFailedEdit: async ({ pageWithPendingEdit: page, scenario, servers }, use) => {
    await servers.hub.saveMasterData({ locations: [{ ...scenario.locations.pickup, active: false }] });
    await setOffline(page, false);
    await page.getByRole('button', { name: '1 change was not accepted' }).click();
    await use(page);
  },
});

test('an order created and sent offline is pending once', async ({ scenario, openApp }) => {
  const page = await openApp(scenario.users.client);
  await setOffline(page, true);
  await fillFellingOrder(page);
  await pressButton(page, 'Send');
  await getOrderOverview(page).waitFor();

  await pressButton(page, 'Back');
  await openTab(page, 'Home');

  await expect(getShownText(page, /^Pending: 1 order$/)).toBeVisible();
});

test.describe('a pending change', () => {
  test('blocks clearing the cache', async ({ pageWithPendingEdit: page }) => {
    await openTab(page, 'Settings');

    await expect(getShownByTestId(page, 'sync-badge-offline')).toContainText('Pending: 1 order');
    await expect(getShownText(page, 'Not possible while changes are unsent')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Clear cache' })).toBeDisabled();
  });

  test('adds a warning to signing out', async ({ pageWithPendingEdit: page }) => {
    await openTab(page, 'Settings');

    await page.getByRole('button', { name: 'Sign out' }).click();

    await expect(page.getByRole('dialog')).toContainText(
      'Pending: 1 order This work has not reached the hub yet.',
    );
  });
});

test.describe('a failed change', () => {
  test('adds a warning to signing out', async ({ pageWithFailedEdit: page }) => {
    await pressButton(page, 'Back');
    await openTab(page, 'Settings');

    await page.getByRole('button', { name: 'Sign out' }).click();

    await expect(page.getByRole('dialog')).toContainText(
      '1 change was not accepted This work has not reached the hub yet.',
    );
  });

  test('shows its reason and its content', async ({ pageWithFailedEdit: page }) => {
    const card = getShownByTestId(page, 'failed-item');

    await expect(card).toContainText('This site is no longer available.');
    await expect(card).toContainText(OFFLINE_TEXT);
    // The screen catalogue has no entry for this state.
    expect(await auditScreen(page)).toEqual([]);
  });

  test('reaches the hub on a retry', async ({ pageWithFailedEdit: page, scenario, servers }) => {
    await servers.hub.saveMasterData({ locations: [scenario.locations.pickup] });

    await page.getByRole('button', { name: 'Try again' }).click();
    await waitUntilSynced(page);

    const { orders } = await (await scenario.createSession(scenario.users.client)).sync();
    expect(orders.map(({ order }) => order.serviceDescription)).toEqual([OFFLINE_TEXT]);
  });

  test('can be discarded', async ({ pageWithFailedEdit: page }) => {
    await page.getByRole('button', { name: 'Discard' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();

    await expect(page.getByRole('heading', { name: 'No failed changes' })).toBeVisible();
  });
});

test('a conflict alert leads to the note that keeps the user’s text', async ({ scenario, openApp }) => {
  const { order } = await scenario.pullOrder(await scenario.createFellingOrder());
  const page = await openApp(scenario.users.client);
  await editOrderOffline(page, scenario.locations.site.name);
  await saveAndOpenHome(page);
  await scenario.applyChanges(scenario.users.dispatcher, {
    kind: 'amendOrder',
    orderId: order.id,
    fields: { serviceDescription: 'Fell everything.' },
    baseFields: { serviceDescription: order.serviceDescription },
  });

  await setOffline(page, false);
  const alert = page.getByRole('dialog', { name: 'Somebody else changed this order first' });
  await alert.getByRole('button', { name: order.number! }).click();

  await expect(getShownByTestId(page, 'note')).toContainText(OFFLINE_TEXT);
});

test('a haulier with unsent work on a reassigned order is alerted', async ({ scenario, openApp }) => {
  const orderId = await scenario.createAcceptedTransport();
  const page = await openApp(scenario.users.driverA);
  await openOrder(page, scenario.locations.site.name);
  await setOffline(page, true);
  await page.getByRole('button', { name: 'Add note' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill(OFFLINE_TEXT);
  await saveAndOpenHome(page);
  const target = buildHaulierTarget(scenario.hauliers.b);
  await scenario.applyChanges(scenario.users.dispatcher, { kind: 'dispatchTransport', orderId, target });

  await setOffline(page, false);

  const alert = page.getByRole('dialog', { name: 'This order is no longer yours' });
  await expect(alert).toContainText(scenario.locations.site.name);
  await expect(alert).toContainText(scenario.users.dispatcher.name);
});

test('timber reported after a cancellation leads to a transport request', async ({ scenario, openApp }) => {
  const orderId = await scenario.createFellingOrder();
  const { order } = await scenario.pullOrder(orderId);
  await scenario.applyChanges(scenario.users.dispatcher, { kind: 'cancelOrder', orderId });
  const forester = await scenario.getSession(scenario.users.forester);
  const metadata = { id: randomUUID(), version: order.version, createdAt: new Date().toISOString() };
  await forester.fetchBody('/sync', { items: [buildOutboxItem(buildHarvestReport(orderId), metadata)] });
  const page = await openApp(scenario.users.dispatcher);
  await openOrder(page, scenario.locations.site.name);

  await page.getByRole('button', { name: 'Request transport' }).click();

  await expect(page.getByRole('heading', { name: 'Transport request' })).toBeVisible();
});
