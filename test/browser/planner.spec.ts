import type { Locator, Page } from '@playwright/test';
import { addDays, format, getISOWeek, nextMonday, parseISO } from 'date-fns';
import { buildTransportDraft, EXCHANGE_TARGET, getDateInDays } from '../support/change-builders';
import type { Scenario } from '../support/scenario';
import { openTab } from './support/app-actions';
import { confirmDialog, pickDate, pickOption, pressButton, waitForToast } from './support/controls';
import { expect, test } from './support/fixtures';

const NEXT_WEEK_START = nextMonday(parseISO(getDateInDays(0)));
const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY] = [0, 1, 2, 3].map((dayIndex) =>
  format(addDays(NEXT_WEEK_START, dayIndex), 'yyyy-MM-dd'),
);
const ON_MONDAY = { plannedStart: MONDAY, plannedEnd: MONDAY };

async function openNextWeek(page: Page) {
  await openTab(page, 'Planner');
  await pressButton(page, 'Next week');
  await page.getByRole('heading', { name: `Week ${getISOWeek(NEXT_WEEK_START)}` }).waitFor();
}

async function getCentre(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function getCellCentre(page: Page, laneName: string, date: string) {
  const { x } = await getCentre(page.getByTestId(`planner-day-${date}`));
  const { y } = await getCentre(page.getByRole('group', { name: laneName }));
  return { x, y };
}

async function dragWithMouse(page: Page, laneName: string, date: string) {
  await page.getByTestId('planner-order').hover();
  const { x, y } = await getCellCentre(page, laneName, date);
  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 20 });
  await page.getByTestId('drag-preview').waitFor();
  await page.mouse.up();
}

async function dragWithFinger(page: Page, laneName: string, date: string) {
  const startPoint = await getCentre(page.getByTestId('planner-order'));
  const endPoint = await getCellCentre(page, laneName, date);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [startPoint] });
  await page.getByTestId('drag-preview').waitFor();
  for (const point of [{ ...endPoint, x: (startPoint.x + endPoint.x) / 2 }, endPoint]) {
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

function pollOrder(scenario: Scenario, orderId: string) {
  return expect.poll(async () => (await scenario.pullOrder(orderId)).order);
}

test('dragging an order to another haulier and day asks first (tablet landscape)', async ({
  scenario,
  openApp,
}) => {
  const { a: firstHaulier, b: secondHaulier } = scenario.hauliers;
  const orderId = await scenario.createAcceptedTransport(ON_MONDAY);
  const page = await openApp(scenario.users.dispatcher, { size: 'landscape' });
  await openNextWeek(page);

  await dragWithMouse(page, secondHaulier.name, WEDNESDAY);
  await expect(page.getByRole('dialog')).toContainText(`${firstHaulier.name} will lose this order.`);
  await confirmDialog(page, 'Move order');

  await expect(page.getByTestId(`planner-day-${WEDNESDAY}`)).toContainText('100 fm');
  await pollOrder(scenario, orderId).toMatchObject({ haulierId: secondHaulier.id, plannedStart: WEDNESDAY });
});

test('a forester schedules work by dragging it with a finger (tablet portrait)', async ({
  scenario,
  openApp,
}) => {
  const orderId = await scenario.createFellingOrder(ON_MONDAY);
  const page = await openApp(scenario.users.forester, { size: 'portrait' });
  await openNextWeek(page);

  await dragWithFinger(page, scenario.users.forester.name, THURSDAY);

  await pollOrder(scenario, orderId).toMatchObject({ status: 'scheduled', plannedStart: THURSDAY });
});

test('a client cannot drag an assigned order to another haulier (tablet landscape)', async ({
  scenario,
  openApp,
}) => {
  await scenario.createTransport(ON_MONDAY);
  const page = await openApp(scenario.users.client, { size: 'landscape' });
  await openNextWeek(page);

  await dragWithMouse(page, scenario.hauliers.b.name, MONDAY);

  await waitForToast(page, 'This order cannot go there');
  await expect(page.getByRole('group', { name: scenario.hauliers.a.name })).toContainText('Müllerschlag');
});

test('a refused drag gives its reason (tablet landscape)', async ({ scenario, openApp }) => {
  await scenario.applyChanges(
    scenario.users.dispatcher,
    buildTransportDraft(scenario, { ...ON_MONDAY, destinationId: null }),
  );
  const page = await openApp(scenario.users.dispatcher, { size: 'landscape' });
  await openNextWeek(page);

  await dragWithMouse(page, scenario.hauliers.b.name, MONDAY);

  await expect(page.getByTestId('toast')).toContainText('The request needs a destination first.');
});

test('the confirmation of a drag names the new haulier and dates (tablet landscape)', async ({
  scenario,
  openApp,
}) => {
  await scenario.createTransport(ON_MONDAY);
  const page = await openApp(scenario.users.dispatcher, { size: 'landscape' });
  await openNextWeek(page);
  const expectedTarget = `${scenario.hauliers.b.name} · ${format(parseISO(WEDNESDAY), 'd MMM')}`;

  await dragWithMouse(page, scenario.hauliers.b.name, WEDNESDAY);

  await expect(page.getByRole('dialog')).toContainText(`New plan: ${expectedTarget}`);
  await confirmDialog(page, 'Move order');
  await waitForToast(page, `Order assigned to ${expectedTarget}`);
});

test('dropping a declined request on a haulier asks before sending it (tablet landscape)', async ({
  scenario,
  openApp,
}) => {
  const orderId = await scenario.createTransport(ON_MONDAY);
  await scenario.applyChanges(scenario.users.driverA, { kind: 'declineOrder', orderId, note: 'No truck' });
  const page = await openApp(scenario.users.dispatcher, { size: 'landscape' });
  await openNextWeek(page);

  await dragWithMouse(page, scenario.hauliers.b.name, MONDAY);

  await expect(page.getByRole('dialog')).toContainText('The request will be sent to this haulier.');
});

test('a posted request goes to a haulier by button (tablet portrait)', async ({ scenario, openApp }) => {
  const orderId = await scenario.createTransport({ ...ON_MONDAY, target: EXCHANGE_TARGET });
  const page = await openApp(scenario.users.dispatcher, { size: 'portrait' });
  await openNextWeek(page);
  await page.getByRole('group', { name: 'Without a haulier' }).getByTestId('planner-order').click();
  await pickOption(page, 'Haulier', scenario.hauliers.a.name);
  await expect(page.getByRole('dialog')).toContainText('The request will leave the exchange.');

  await pressButton(page, 'Move order');

  await pollOrder(scenario, orderId).toMatchObject({ status: 'assigned', haulierId: scenario.hauliers.a.id });
});

test('the agenda moves an order and keeps the length of its window (phone)', async ({
  scenario,
  openApp,
}) => {
  const orderId = await scenario.createTransport({ plannedStart: MONDAY, plannedEnd: TUESDAY });
  const page = await openApp(scenario.users.dispatcher);
  await openNextWeek(page);
  await page.getByTestId(`planner-day-${MONDAY}`).filter({ hasText: '50 fm' }).waitFor();
  await pressButton(page, 'Move Müllerschlag');
  await pickDate(page.getByRole('button', { name: /^First day/ }), WEDNESDAY);

  await pressButton(page, 'Move order');

  await pollOrder(scenario, orderId).toMatchObject({ plannedStart: WEDNESDAY, plannedEnd: THURSDAY });
});
