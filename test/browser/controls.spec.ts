import type { Page } from '@playwright/test';
import { buildLoad } from '../support/change-builders';
import { buildLocation } from '../support/scenario-data';
import { waitUntilSynced } from './support/app-actions';
import { expect, test } from './support/fixtures';
import { chooseOrderAction, getOrderOverview, openOrder } from './support/order-actions';

async function openOrderForm(page: Page, siteName: string) {
  await openOrder(page, siteName);
  await chooseOrderAction(page, 'Edit order');
}

test('leaving a changed form screen needs a confirmation', async ({ scenario, openApp }) => {
  await scenario.createFellingOrder();
  const page = await openApp(scenario.users.client);
  await openOrderForm(page, scenario.locations.site.name);
  await page.getByRole('textbox', { name: 'Service description' }).fill('Thin the upper slope.');

  await page.getByRole('button', { name: 'Back' }).click();
  await page
    .getByRole('dialog', { name: 'Discard your changes?' })
    .getByRole('button', { name: 'Discard' })
    .click();

  await expect(getOrderOverview(page)).toBeVisible();
});

test('a picker with 15,000 options renders few of them and finds the last', async ({
  scenario,
  servers,
  openApp,
}) => {
  const { orgId } = scenario.users.client;
  const locations = Array.from({ length: 15_000 }, (_, index) =>
    buildLocation({ name: `Rödelhang ${index + 1}`, kind: 'harvestSite', orgId }),
  );
  await scenario.createFellingOrder();
  await servers.hub.saveMasterData({ locations });
  const page = await openApp(scenario.users.client);
  await openOrderForm(page, scenario.locations.site.name);
  const options = page.getByRole('dialog').getByRole('radio');

  await page.getByRole('button', { name: 'Site:' }).click();
  await options.first().waitFor();
  expect(await options.count()).toBeLessThan(100);

  await page.getByRole('searchbox').fill('roedelhang 15000');
  await expect(options).toHaveText([/Rödelhang 15000/]);
});

test('a double tap on the next-step button takes one step', async ({ scenario, openApp }) => {
  const { order } = await scenario.pullOrder(await scenario.createAcceptedTransport());
  await scenario.applyChanges(scenario.users.driverA, buildLoad(order, { isLast: true }));
  const page = await openApp(scenario.users.driverA);
  await openOrder(page, scenario.locations.site.name);

  await page.getByRole('button', { name: 'Depart' }).dblclick();

  await expect(page.getByRole('button', { name: 'Confirm delivery' })).toBeEnabled();
  await waitUntilSynced(page);
  expect((await scenario.pullOrder(order.id)).order.status).toBe('inTransit');
});
