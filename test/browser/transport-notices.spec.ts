import { postingExpiryJob, replyDeadlineJob } from '@stammweg/backend/src/exchange/exchange-jobs';
import { getOrderFields, type TransportSource, type TransportTarget } from '@stammweg/domain';
import { addDays, addHours } from 'date-fns';
import { buildHarvestReport, buildHaulierTarget, EXCHANGE_TARGET } from '../support/change-builders';
import type { Scenario } from '../support/scenario';
import { setOffline } from './support/app-actions';
import { getShownByTestId, getShownText, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { chooseOrderAction, openOrder } from './support/order-actions';
import { continueToRecipient } from './support/transport-actions';

const REPLY_DEADLINE = addHours(new Date(), 2).toISOString();

function createAssignmentWithFallback(scenario: Scenario, source?: TransportSource) {
  const fallback = { fallbackToExchange: true, replyDeadline: REPLY_DEADLINE };
  return scenario.createTransport({ source, target: buildHaulierTarget(scenario.hauliers.a, fallback) });
}

async function createHeldBackTransport(scenario: Scenario, target: TransportTarget) {
  const { orderId, source, pile } = await scenario.createHarvestedOrder();
  await scenario.createTransport({ source, target });
  const correction = buildHarvestReport(orderId, { lines: [pile], readyForPickup: false });
  await scenario.applyChanges(scenario.users.forester, correction);
}

async function amendQuantity(scenario: Scenario, orderId: string, quantity: number) {
  const { lines } = getOrderFields(await scenario.pullOrder(orderId));
  await scenario.applyChanges(scenario.users.dispatcher, {
    kind: 'amendOrder',
    orderId,
    fields: { lines: [{ ...lines[0], quantity }] },
    baseFields: { lines },
  });
}

test('a request that was posted after a decline shows the reason', async ({ scenario, openApp }) => {
  const orderId = await createAssignmentWithFallback(scenario);
  await scenario.applyChanges(scenario.users.driverA, { kind: 'declineOrder', orderId, note: 'No truck' });
  const page = await openApp(scenario.users.dispatcher);

  await openOrder(page, 'Müllerschlag');

  await expect(getShownText(page, /declined, so any haulier can now accept it.\s“No truck”/)).toBeVisible();
});

test('a request that was posted at its reply deadline says so', async ({ servers, scenario, openApp }) => {
  const orderId = await createAssignmentWithFallback(scenario);
  await replyDeadlineJob.run(servers.hub.context, { orderId, dueAt: REPLY_DEADLINE });
  const page = await openApp(scenario.users.dispatcher);

  await openOrder(page, 'Müllerschlag');

  await expect(getShownText(page, /The haulier did not answer in time/)).toBeVisible();
});

test('an assignment of held-back timber says that it will not be posted', async ({ scenario, openApp }) => {
  const { source, pile } = await scenario.createHarvestedOrder();
  await createAssignmentWithFallback(scenario, source);
  const correction = buildHarvestReport(source.orderId, { lines: [pile], readyForPickup: false });
  await scenario.applyChanges(scenario.users.forester, correction);
  const page = await openApp(scenario.users.dispatcher);

  await openOrder(page, 'Müllerschlag', 'Assigned');

  await expect(getShownText(page, /returns to you instead of going to the exchange/)).toBeVisible();
});

test('a driver sees a hold-back on the job, offline too, until the release', async ({
  scenario,
  openApp,
}) => {
  const { forester, dispatcher, driverA } = scenario.users;
  const { orderId, source, pile } = await scenario.createHarvestedOrder();
  await scenario.createAcceptedTransport({ source });
  await scenario.applyChanges(
    forester,
    buildHarvestReport(orderId, { lines: [pile], readyForPickup: false }),
  );
  const page = await openApp(driverA);
  const notice = getShownByTestId(page, 'detail-pane').getByText(/holding this timber back. Do not load/);
  await setOffline(page, true);

  await openOrder(page, 'Müllerschlag');
  await expect(notice).toBeVisible();
  await expect(page.getByRole('button', { name: `Call ${dispatcher.name}`, exact: true })).toBeVisible();

  await scenario.applyChanges(forester, { kind: 'releaseTimber', orderId });
  await setOffline(page, false);
  await expect(notice).toBeHidden();
});

test('a driver sees a hold-back on Home', async ({ scenario, openApp }) => {
  const { orderId, source, pile } = await scenario.createHarvestedOrder();
  await scenario.createAcceptedTransport({ source });
  const page = await openApp(scenario.users.driverA);

  const correction = buildHarvestReport(orderId, { lines: [pile], readyForPickup: false });
  await scenario.applyChanges(scenario.users.forester, correction);

  await expect(getShownText(page, /holding this timber back. Do not load/)).toBeVisible();
});

test('a posting of held-back timber says what to do before and after the release', async ({
  scenario,
  openApp,
}) => {
  const { forester, dispatcher } = scenario.users;
  const { orderId, source, pile } = await scenario.createHarvestedOrder();
  await scenario.createTransport({ source, target: EXCHANGE_TARGET });
  const page = await openApp(dispatcher);
  await scenario.applyChanges(
    forester,
    buildHarvestReport(orderId, { lines: [pile], readyForPickup: false }),
  );

  await page.getByRole('dialog').getByRole('button', { name: 'Müllerschlag' }).click();
  await expect(getShownText(page, /Post the request again once it is released/)).toBeVisible();

  await scenario.applyChanges(forester, { kind: 'releaseTimber', orderId });
  await expect(getShownText(page, /has released the timber. Post the request again/)).toBeVisible();
});

test('the request form omits the exchange for held-back timber', async ({ scenario, openApp }) => {
  await createHeldBackTransport(scenario, EXCHANGE_TARGET);
  const page = await openApp(scenario.users.dispatcher);
  await openOrder(page, 'Müllerschlag', 'Draft');

  await pressButton(page, 'Review and send');
  await continueToRecipient(page, scenario.hauliers.a.name);

  await expect(getShownText(page, /it cannot go on the exchange/)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Freight exchange' })).toBeHidden();
});

test('Reassign omits the exchange for held-back timber', async ({ scenario, openApp }) => {
  await createHeldBackTransport(scenario, buildHaulierTarget(scenario.hauliers.a));
  const page = await openApp(scenario.users.dispatcher);
  await openOrder(page, 'Müllerschlag', 'Assigned');

  await chooseOrderAction(page, 'Reassign');

  await expect(getShownText(page, /it cannot go on the exchange/)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Freight exchange' })).toBeHidden();
});

test('Split order omits the exchange for held-back timber', async ({ scenario, openApp }) => {
  await createHeldBackTransport(scenario, buildHaulierTarget(scenario.hauliers.a));
  const page = await openApp(scenario.users.dispatcher);
  await openOrder(page, 'Müllerschlag', 'Assigned');
  await chooseOrderAction(page, 'Split order');

  await page.getByRole('button', { name: 'Recipient of part 2:' }).click();

  await expect(page.getByRole('radio', { name: scenario.hauliers.b.name })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Freight exchange' })).toBeHidden();
});

test('an expired posting says why it is a draft again', async ({ servers, scenario, openApp }) => {
  const orderId = await scenario.createTransport({ target: EXCHANGE_TARGET });
  await postingExpiryJob.run(servers.hub.context, { orderId, dueAt: addDays(new Date(), 10).toISOString() });
  const page = await openApp(scenario.users.dispatcher);

  await openOrder(page, 'Müllerschlag');

  await expect(getShownText(page, /No haulier accepted in time/)).toBeVisible();
});

test('the alert for a reduced pile opens the transport, which names the shortfall', async ({
  scenario,
  openApp,
}) => {
  const { source, pile } = await scenario.createHarvestedOrder();
  await scenario.createTransport({ source, quantity: 80 });
  const page = await openApp(scenario.users.dispatcher);
  const correction = buildHarvestReport(source.orderId, { lines: [{ ...pile, quantity: 60 }] });
  await scenario.applyChanges(scenario.users.forester, correction);

  await page.getByRole('dialog').getByRole('button', { name: 'Müllerschlag' }).click();

  await expect(getShownText(page, /This pile is 20 fm short/)).toBeVisible();
});

test('an order that was amended twice compares its terms with those that the haulier accepted', async ({
  scenario,
  openApp,
}) => {
  const orderId = await scenario.createAcceptedTransport({ quantity: 100 });
  await amendQuantity(scenario, orderId, 80);
  await amendQuantity(scenario, orderId, 60);
  const page = await openApp(scenario.users.driverA);

  await openOrder(page, 'Müllerschlag');

  await expect(page.getByTestId('changed-terms')).toContainText(/100 fm.*60 fm/);
});
