import { randomUUID } from 'node:crypto';
import { buildAmendChange, getOrderFields } from '@stammweg/domain';
import { describe, expect } from 'vitest';
import { buildDeliveredLoad, buildFeedback, buildHarvestReport, buildPile } from '../support/change-builders';
import { createHubTest, listOutcomes, waitForBlockedQueries } from './hub-fixture';

const test = createHubTest();

function buildLine(quantity: number) {
  return { id: randomUUID(), articleCode: 'FI-SG', quantity, unit: 'fm' as const };
}

function buildSplit(orderId: string) {
  const parts = [60, 40].map((quantity) => ({
    id: randomUUID(),
    quantity,
    deliveryNumber: null,
    target: null,
  }));
  return { kind: 'splitOrder' as const, orderId, parts };
}

describe('a stored order', () => {
  test('keeps text, decimals and coordinates exactly', async ({ scenario }) => {
    const pile = buildPile({ quantity: 99_999.99, lat: 49.123456789012, number: `7'; --` });
    const report = { lines: [pile], note: 'Käfer 🪲 "50%" \\ ? :name\nzweite Zeile' };
    const { orderId } = await scenario.createHarvestedOrder(report);
    expect((await scenario.pullOrder(orderId)).report).toMatchObject(report);
  });

  test('follows an amendment that removes, adds and reorders lines', async ({ scenario, client }) => {
    const [first, second, third, added] = [10, 20, 30, 40].map(buildLine);
    const orderId = await scenario.createFellingOrder({ lines: [first, second, third] });
    const lines = [third, added, first];
    await client.applyChanges([buildAmendChange(client.getOrder(orderId), { lines })!]);
    expect(getOrderFields(await scenario.pullOrder(orderId)).lines).toEqual(lines);
  });

  test('loses the piles that a corrected report omits', async ({ scenario, forester }) => {
    const { orderId } = await scenario.createHarvestedOrder();
    const pile = buildPile({ number: '002' });
    await forester.applyChanges([buildHarvestReport(orderId, { lines: [pile] })]);
    expect(forester.getOrder(orderId).report?.lines).toEqual([{ ...pile, orderId }]);
  });

  test('has one feedback entry per line, user and day', async ({ scenario, forester }) => {
    const line = buildLine(100);
    const orderId = await scenario.createFellingOrder({ lines: [line] });
    await forester.applyChanges([buildFeedback(orderId, line.id, { quantityDone: 10 })]);
    await forester.applyChanges([buildFeedback(orderId, line.id, { quantityDone: 12.5 })]);
    expect(forester.getOrder(orderId).feedback).toMatchObject([{ quantityDone: 12.5 }]);
  });
});

describe('a split', () => {
  test("does not deadlock with an edit of the site's routes", async ({
    hub,
    scenario,
    client,
    dispatcher,
    blocker,
  }) => {
    const split = buildSplit(await scenario.createTransport());
    await blocker.raw('lock table receipts in share mode');
    const splitResults = dispatcher.submitChanges([split]);
    await waitForBlockedQueries(hub, 1);
    const routeResults = client.submitChanges([
      { kind: 'saveRoutes', locationId: scenario.locations.site.id, exitPath: [] },
    ]);
    await waitForBlockedQueries(hub, 2);
    await blocker.commit();
    expect(listOutcomes((await Promise.all([splitResults, routeResults])).flat())).toEqual(['ok', 'ok']);
  });

  test("moves the parent's delivery number to the first child", async ({ scenario, dispatcher }) => {
    const { order } = await scenario.pullOrder(await scenario.createTransport());
    const split = buildSplit(order.id);
    await dispatcher.applyChanges([split]);
    const numbers = [order, ...split.parts].map(({ id }) => dispatcher.getOrder(id).order.deliveryNumber);
    expect(numbers).toEqual([null, order.deliveryNumber, expect.stringMatching(/^\d{7}$/)]);
  });

  test("replaces the parent by its children on the haulier's device", async ({
    scenario,
    dispatcher,
    driverA,
  }) => {
    const split = buildSplit(await scenario.createAcceptedTransport());
    await dispatcher.applyChanges([split]);
    await driverA.sync();
    expect(new Set(driverA.orders.keys())).toEqual(new Set(split.parts.map(({ id }) => id)));
  });
});

test('two last deliveries at once close the felling order', async ({ hub, scenario, driverA, blocker }) => {
  const { orderId, source } = await scenario.createHarvestedOrder();
  const deliveries = [];
  for (const driver of [driverA, await scenario.getSession(scenario.users.otherDriverA)]) {
    const { order } = await driver.pullOrder(
      await scenario.createAcceptedTransport({ source, quantity: 50 }),
    );
    deliveries.push(() => driver.submitChanges(buildDeliveredLoad(order, { isLast: true })));
  }

  await blocker.raw('lock table loads in share mode');
  const results = Promise.all(deliveries.map((deliver) => deliver()));
  await waitForBlockedQueries(hub, 2);
  await blocker.commit();

  expect(new Set(listOutcomes((await results).flat()))).toEqual(new Set(['ok']));
  expect((await scenario.pullOrder(orderId)).order.status).toBe('closed');
});
