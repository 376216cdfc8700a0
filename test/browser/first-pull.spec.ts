import { createDataSet } from '../benchmarks/data/data-set';
import { SCENARIO_PASSWORD } from '../support/scenario-data';
import { openTab, submitSignIn } from './support/app-actions';
import { CHECK_SIZES } from './support/app-devices';
import { getShownText, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getOrderOverview, getOrderRows } from './support/order-actions';

test('the list is usable after the first page of a pull, and shows its progress', async ({
  servers,
  openDevice,
}) => {
  const { association, generator, growArchive } = await createDataSet(servers.hub, 1, 'bare');
  await growArchive(1_100);
  const latestNumber = String(generator.lastNumber).padStart(5, '0');
  const page = await openDevice();
  let releaseSecondPage!: () => void;
  const secondPageRelease = new Promise<void>((resolve) => (releaseSecondPage = resolve));
  await page.route(`${servers.hub.url}/sync`, async (route) => {
    if (route.request().postDataJSON().cursor !== null) await secondPageRelease;
    await route.continue();
  });
  const progressBar = page.getByRole('progressbar', { name: 'Loading orders: 1,000 of 1,100' });

  await submitSignIn(page, { email: association.users.dispatcher.email, password: SCENARIO_PASSWORD });
  await expect(progressBar).toBeVisible();
  await openTab(page, 'Orders');
  await expect(getShownText(page, '1,000 orders')).toBeVisible();
  await expect(progressBar).toBeVisible();
  await page.getByRole('searchbox').fill(latestNumber);
  await getOrderRows(page).filter({ hasText: latestNumber }).click();
  await expect(getOrderOverview(page)).toBeVisible();
  await pressButton(page, 'Back');
  await page.getByRole('searchbox').clear();
  releaseSecondPage();

  await expect(getShownText(page, '1,100 orders')).toBeVisible();
  await expect(progressBar).toBeHidden();
});

for (const { size, device } of CHECK_SIZES) {
  test(`empty lists say that they are not loaded while the first pull fails (${device})`, async ({
    scenario,
    servers,
    openDevice,
  }) => {
    const page = await openDevice({ size });
    await page.route(`${servers.hub.url}/sync`, (route) => route.abort());
    await submitSignIn(page, { email: scenario.users.dispatcher.email, password: SCENARIO_PASSWORD });

    for (const routeName of ['Home', 'Orders', 'Dispatch', 'Timber', 'Planner', 'Map']) {
      await openTab(page, routeName);
      await expect(getShownText(page, 'Not loaded yet')).toBeVisible();
    }
  });
}
