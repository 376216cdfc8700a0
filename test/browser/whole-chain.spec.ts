import { waitUntilSynced } from './support/app-actions';
import { pickOption, pressButton } from './support/controls';
import { fillFellingOrder } from './support/felling-actions';
import { expect, test } from './support/fixtures';
import { sendReport } from './support/harvest-actions';
import { getOrderOverview, openOrder } from './support/order-actions';
import { getPileCards } from './support/transport-actions';

const SIZES = [
  { size: 'phone', device: 'phone' },
  { size: 'portrait', device: 'tablet portrait' },
  { size: 'landscape', device: 'tablet landscape' },
] as const;

// Like every browser test, this one also fails on a request to any host but the app and the hub.
for (const { size, device } of SIZES) {
  test(`the whole chain runs from felling order to delivered timber (${device})`, async ({
    scenario,
    openApp,
  }) => {
    const { users, locations, hauliers } = scenario;
    const clientPage = await openApp(users.client, { size });

    await test.step('the client sends a felling order', async () => {
      await fillFellingOrder(clientPage);
      await clientPage.getByRole('textbox', { name: 'Estimated quantity' }).fill('24');
      await pressButton(clientPage, 'Send');
      await expect(getOrderOverview(clientPage)).toContainText('Received');
    });

    await test.step('the forester schedules it, reports a day and files the harvest report', async () => {
      const page = await openApp(users.forester, { size });
      await openOrder(page, locations.site.name);
      await pressButton(page, 'Schedule work');
      await pressButton(page, 'Confirm dates');
      await pressButton(page, 'Add daily feedback');
      await page.getByRole('textbox', { name: 'Quantity done' }).fill('24,5');
      await page.getByRole('textbox', { name: 'Hours' }).fill('6');
      await pressButton(page, 'Save');
      await expect(getOrderOverview(clientPage)).toContainText('In progress');
      await pressButton(page, 'File harvest report');
      await sendReport(page);
      await expect(getOrderOverview(clientPage)).toContainText('Harvested');
    });

    await test.step('the dispatcher orders a haulier', async () => {
      const page = await openApp(users.dispatcher, { size });
      await openOrder(page, locations.site.name);
      await getPileCards(page).getByRole('button', { name: 'Request transport' }).click();
      await pressButton(page, 'Next');
      await pickOption(page, 'Destination', locations.mill.name);
      await pressButton(page, 'Next');
      await page.getByRole('radio', { name: hauliers.a.name }).click();
      await pressButton(page, 'Send');
      await page.getByTestId('toast').waitFor();
      await waitUntilSynced(page);
    });

    await test.step('the haulier accepts and delivers', async () => {
      const page = await openApp(users.driverA, { size });
      await openOrder(page, locations.site.name);
      await pressButton(page, 'Accept');
      await pressButton(page, 'Record load');
      await page.getByRole('textbox', { name: 'Number plate' }).fill('REG-AA 12');
      await pressButton(page, 'Save load');
      await pressButton(page, 'Depart');
      await pressButton(page, 'Confirm delivery');
      await expect(getOrderOverview(page)).toContainText(/24\.5 fm.*Delivered/);
    });

    await expect(getOrderOverview(clientPage)).toContainText('Closed');
  });
}
