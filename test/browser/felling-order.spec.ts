import { buildAmendChange } from '@stammweg/domain';
import { getDateInDays } from '../support/change-builders';
import { openTab, resizeWindow, setOffline, submitSignIn, waitUntilSynced } from './support/app-actions';
import { CHECK_SIZES } from './support/app-devices';
import { getShownByTestId, getShownText, pickDate, pickOption, pressButton } from './support/controls';
import { fillFellingOrder, fillLine, openNewFellingOrder } from './support/felling-actions';
import { expect, test } from './support/fixtures';
import { listHubOrders } from './support/hub-orders';
import { chooseOrderAction, getOrderOverview, getOrderRows, openOrder } from './support/order-actions';

for (const { device, size } of CHECK_SIZES) {
  test(`check 1: a felling order sent on a ${device} is received, and the forester sees it`, async ({
    scenario,
    openApp,
  }) => {
    const clientPage = await openApp(scenario.users.client, { size });
    await fillFellingOrder(clientPage);

    await pressButton(clientPage, 'Send');

    await expect(getShownByTestId(clientPage, 'timeline')).toContainText(/Sent.*Clara Kern.*Received.*Hub/);
    await expect(getOrderOverview(clientPage)).toContainText('Received');
    await expect(getShownText(clientPage, 'Florian Eder has this order')).toBeVisible();
    const foresterPage = await openApp(scenario.users.forester, { size });
    await openTab(foresterPage, 'Orders');
    await expect(getOrderRows(foresterPage)).toHaveText([/Müllerschlag.*120\.5 fm.*Received/]);
  });

  test(`check 2: an order sent offline on a ${device} is queued, survives a reload and reaches the hub once`, async ({
    scenario,
    openApp,
  }) => {
    const page = await openApp(scenario.users.client, { size });
    await setOffline(page, true);
    await fillFellingOrder(page);
    await pressButton(page, 'Send');
    await expect(getOrderOverview(page)).toContainText(/Sent.*Queued/);
    await page.reload();
    await openOrder(page, 'Müllerschlag', 'Queued');

    await setOffline(page, false);

    await expect(getOrderOverview(page)).toContainText(/Received.*Synced/);
    expect(await listHubOrders(scenario)).toMatchObject([{ order: { status: 'received', quantity: 120.5 } }]);
  });
}

test('sending an empty form marks every missing field', async ({ scenario, openApp }) => {
  const page = await openApp(scenario.users.client);
  await openNewFellingOrder(page);

  await pressButton(page, 'Send');

  const requiredFields = ['site', 'forester', 'article', 'quantity', 'start', 'end'];
  await expect(getShownText(page, 'This is required.')).toHaveCount(requiredFields.length);
});

test('an order with a new map pin and two lines, made offline, reaches the hub', async ({
  scenario,
  servers,
  openApp,
}) => {
  const geolocation = { lat: 49.05, lng: 13.3 };
  const page = await openApp(scenario.users.client, { geolocation });
  await setOffline(page, true);
  await openNewFellingOrder(page);
  await page.getByRole('button', { name: 'Site:' }).click();
  await pressButton(page, 'New map pin');
  await page.getByRole('textbox', { name: 'Name' }).fill('Dachsbau');
  await pressButton(page, 'Use my position');
  await expect(getShownText(page, '49.05000° N, 13.30000° E')).toBeVisible();
  await pressButton(page, 'Use this pin');
  await pickOption(page, 'Forester', 'Franziska Wolf');
  await fillLine(page, 'Spruce sawlogs', '80');
  await pressButton(page, 'Add another article');
  await fillLine(page, 'Beech pulpwood', '30');
  await expect(page.getByRole('radiogroup', { name: 'Unit' }).last().getByRole('radio')).toHaveText([
    'rm',
    'srm',
    't',
  ]);
  await pickDate(page.getByRole('button', { name: /^Planned start/ }), getDateInDays(3));
  await pressButton(page, 'Send');
  await expect(getOrderOverview(page)).toContainText('80 fm · 30 rm');

  await setOffline(page, false);

  await expect(getOrderOverview(page)).toContainText('Synced');
  const [{ order, lines }] = await listHubOrders(scenario);
  expect(lines).toMatchObject([
    { quantity: 80, unit: 'fm' },
    { quantity: 30, unit: 'rm' },
  ]);
  const location = await servers.hub.database('locations').where({ id: order.locationId }).first();
  expect(location).toMatchObject({ name: 'Dachsbau', kind: 'harvestSite', ...geolocation });
});

test('an approximate position does not place a pin', async ({ scenario, openApp }) => {
  const page = await openApp(scenario.users.client);
  await page.context().setGeolocation({ latitude: 49.05, longitude: 13.3, accuracy: 2_000 });
  await openNewFellingOrder(page);
  await page.getByRole('button', { name: 'Site:' }).click();
  await pressButton(page, 'New map pin');

  await pressButton(page, 'Use my position');

  await expect(getShownText(page, 'Your position is only approximate')).toBeVisible();
  await expect(page.getByText('49.05000° N, 13.30000° E')).toHaveCount(0);
});

test('a saved draft can be edited, and stays off the hub', async ({ scenario, openApp }) => {
  const page = await openApp(scenario.users.client);
  await fillFellingOrder(page);
  await pressButton(page, 'Save');

  await chooseOrderAction(page, 'Edit order');
  await page.getByRole('textbox', { name: 'Estimated quantity' }).fill('90');
  await pressButton(page, 'Save');

  await expect(getOrderOverview(page)).toContainText(/90 fm.*Draft.*On this device/);
  expect(await listHubOrders(scenario)).toEqual([]);
});

test('rotating a tablet in the middle of the form loses nothing', async ({ scenario, openApp }) => {
  const page = await openApp(scenario.users.client, { size: 'landscape' });
  await fillFellingOrder(page);
  await page.getByRole('textbox', { name: 'Service description' }).fill('Spare the firs.');

  await resizeWindow(page, 'portrait');
  await expect(page.getByTestId('order-summary')).toContainText(
    /Müllerschlag.*Florian Eder.*120\.5 fm.*Spare the firs/,
  );
  await resizeWindow(page, 'phone');
  await pressButton(page, 'Send');

  await expect(getOrderOverview(page)).toContainText('Synced');
  expect(await listHubOrders(scenario)).toMatchObject([
    { order: { quantity: 120.5, serviceDescription: 'Spare the firs.', plannedStart: getDateInDays(3) } },
  ]);
});

test("a tablet keeps the form's summary in view while the fields scroll", async ({ scenario, openApp }) => {
  const page = await openApp(scenario.users.client, { size: 'landscape' });
  await fillFellingOrder(page);
  await page.getByRole('button', { name: /^Site/ }).scrollIntoViewIfNeeded();
  const summaryBox = await page.getByTestId('order-summary').boundingBox();

  await page.getByRole('textbox', { name: /EUDR/ }).scrollIntoViewIfNeeded();

  await expect(page.getByRole('button', { name: /^Site/ })).not.toBeInViewport();
  expect(await page.getByTestId('order-summary').boundingBox()).toEqual(summaryBox);
});

test('an article with one unit offers no choice of unit', async ({ servers, scenario, openApp }) => {
  await servers.hub.saveMasterData({
    articles: [{ ...scenario.articles.beech, code: 'OAK', name: 'Oak posts', allowedUnits: ['pcs'] }],
  });
  const page = await openApp(scenario.users.client);
  await openNewFellingOrder(page);

  await pickOption(page, 'Article', 'Oak posts');

  await expect(getShownText(page, 'Pieces')).toBeVisible();
  await expect(page.getByRole('radiogroup', { name: 'Unit' })).toBeHidden();
});

test('an edit that a pulled change has overtaken becomes a conflict note and an alert', async ({
  scenario,
  openApp,
}) => {
  const orderId = await scenario.createFellingOrder();
  const page = await openApp(scenario.users.client);
  await openOrder(page, 'Müllerschlag');
  await chooseOrderAction(page, 'Edit order');
  await page.getByRole('textbox', { name: 'Service description' }).fill('Cut to 4 m.');
  const rivalEdit = buildAmendChange(await scenario.pullOrder(orderId), {
    serviceDescription: 'Cut to 5 m.',
  });
  await scenario.applyChanges(scenario.users.forester, rivalEdit!);
  await expect(getShownText(page, 'Somebody has just changed: Service description')).toBeVisible();

  await pressButton(page, 'Save');

  await page.getByRole('dialog').getByRole('button', { name: 'OK' }).click();
  await expect(getShownByTestId(page, 'note')).toHaveText([/Conflict copy.*Cut to 4 m\./]);
  expect((await scenario.pullOrder(orderId)).order.serviceDescription).toBe('Cut to 5 m.');
});

test('an order that the hub rejects can be corrected', async ({ scenario, servers, openApp }) => {
  const page = await openApp(scenario.users.client);
  await setOffline(page, true);
  await fillFellingOrder(page);
  await pressButton(page, 'Send');
  await servers.hub.saveMasterData({ locations: [{ ...scenario.locations.site, active: false }] });
  await setOffline(page, false);

  await pressButton(page, 'Correct');
  await expect(page.getByRole('button', { name: 'Site:' })).toBeVisible();
  await expect(getShownText(page, 'This site is no longer available.')).toBeVisible();
  await pickOption(page, 'Site', 'Polterplatz Eichberg');
  await pressButton(page, 'Save');

  await expect(getOrderOverview(page)).toContainText(/Received.*Synced/);
  expect(await listHubOrders(scenario)).toMatchObject([
    { order: { locationId: scenario.locations.pickup.id } },
  ]);
});

test('correcting a rejected edit keeps its other changes', async ({ scenario, servers, openApp }) => {
  const orderId = await scenario.createFellingOrder();
  const page = await openApp(scenario.users.client);
  await setOffline(page, true);
  await openOrder(page, 'Müllerschlag');
  await chooseOrderAction(page, 'Edit order');
  await pickOption(page, 'Site', 'Polterplatz Eichberg');
  await page.getByRole('textbox', { name: 'Estimated quantity' }).fill('90');
  await pressButton(page, 'Save');
  await servers.hub.saveMasterData({ locations: [{ ...scenario.locations.pickup, active: false }] });
  await setOffline(page, false);

  await pressButton(page, 'Correct');
  await pickOption(page, 'Site', 'Müllerschlag');
  await pressButton(page, 'Save');

  await expect(getOrderOverview(page)).toContainText(/90 fm.*Synced/);
  expect((await scenario.pullOrder(orderId)).order).toMatchObject({
    quantity: 90,
    locationId: scenario.locations.site.id,
  });
});

test('creating an order is blocked until master data has loaded', async ({
  scenario,
  servers,
  openDevice,
}) => {
  const page = await openDevice();
  await page.route(`${servers.hub.url}/master*`, (route) => route.abort());
  await submitSignIn(page, { email: scenario.users.client.email, password: scenario.password });
  await openTab(page, 'Orders');
  await pressButton(page, 'New order');
  await expect(page.getByRole('heading', { name: 'Master data not loaded — connect once' })).toBeVisible();

  await page.unrouteAll();
  await setOffline(page, true);
  await setOffline(page, false);

  await waitUntilSynced(page);
  await expect(page.getByTestId('new-order-felling')).toBeVisible();
});

test('a dispatcher replaces the forester of a harvested order', async ({ scenario, openApp }) => {
  const { dispatcher, otherForester } = scenario.users;
  const { orderId } = await scenario.createHarvestedOrder({ readyForPickup: false });
  const page = await openApp(dispatcher);
  await openOrder(page, 'Müllerschlag');

  await chooseOrderAction(page, 'Edit order');
  await pickOption(page, 'Forester', otherForester.name);
  await pressButton(page, 'Save');

  await expect.poll(async () => (await scenario.pullOrder(orderId)).order.foresterId).toBe(otherForester.id);
});
