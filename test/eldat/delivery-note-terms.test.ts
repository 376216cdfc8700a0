import { buildAmendChange, getDeliveryNoteId, type Order, type OrderFields } from '@stammweg/domain';
import { listOrderDocuments } from '@stammweg/domain/eldat';
import { expect, test } from 'vitest';
import { hub, scenario, setUpHub } from '../device/device-fixture';
import { buildHaulierTarget, buildLoad } from '../support/change-builders';

setUpHub();

async function createOtherMill() {
  const mill = { ...scenario.locations.mill, id: `other-${scenario.locations.mill.id}` };
  await hub.saveMasterData({ locations: [mill] });
  return mill.id;
}

/** Returns an accepted order as it was before `fields` were amended, which is how an offline driver has it. */
async function createAmendedOrder(fields: Partial<OrderFields>) {
  const aggregate = await scenario.pullOrder(await scenario.createAcceptedTransport());
  await scenario.applyChanges(scenario.users.dispatcher, buildAmendChange(aggregate, fields)!);
  return aggregate.order;
}

/** Reports a load with the terms of `order`, and returns the facts of its delivery note. */
async function reportLoad(order: Order, loadStatus: 'inTransit' | 'delivered') {
  const { id: orderId, locationId, articleCode, destinationId } = order;
  const load = buildLoad(order, { locationId, articleCode });
  const step = { kind: 'advanceLoad' as const, orderId, loadId: load.loadId, loadStatus, destinationId };
  await scenario.applyChanges(scenario.users.driverA, load, step);
  const revisions = listOrderDocuments(await scenario.pullOrder(orderId), false).flat();
  return revisions.findLast(({ documentId }) => documentId === getDeliveryNoteId(load.loadId))!.facts;
}

test('a delivered load keeps the destination that its driver had', async () => {
  const order = await createAmendedOrder({ destinationId: await createOtherMill() });

  expect(await reportLoad(order, 'delivered')).toMatchObject({ destinationId: scenario.locations.mill.id });
});

test('a load in transit takes the amended destination', async () => {
  const destinationId = await createOtherMill();
  const order = await createAmendedOrder({ destinationId });

  expect(await reportLoad(order, 'inTransit')).toMatchObject({ destinationId });
});

test('a load keeps the site that its driver had', async () => {
  const order = await createAmendedOrder({ locationId: scenario.locations.pickup.id });

  expect(await reportLoad(order, 'inTransit')).toMatchObject({ locationId: scenario.locations.site.id });
});

test('a load keeps the article that its driver had', async () => {
  const line = {
    id: crypto.randomUUID(),
    articleCode: scenario.articles.beech.code,
    quantity: 40,
    unit: 'rm' as const,
  };
  const order = await createAmendedOrder({ lines: [line] });

  expect(await reportLoad(order, 'inTransit')).toMatchObject({ lines: [{ articleCode: order.articleCode }] });
});

test('a load cannot name a site that no freight order of its haulier stated', async () => {
  const { order } = await scenario.pullOrder(await scenario.createAcceptedTransport());

  const facts = await reportLoad({ ...order, locationId: scenario.locations.pickup.id }, 'inTransit');

  expect(facts.locationId).toBe(scenario.locations.site.id);
});

test("a load cannot name the site of a previous haulier's freight order", async () => {
  const orderId = await scenario.createTransport({ target: buildHaulierTarget(scenario.hauliers.b) });
  const aggregate = await scenario.pullOrder(orderId);
  await scenario.applyChanges(
    scenario.users.dispatcher,
    buildAmendChange(aggregate, { locationId: scenario.locations.pickup.id })!,
    { kind: 'dispatchTransport', orderId, target: buildHaulierTarget(scenario.hauliers.a) },
  );

  expect(await reportLoad(aggregate.order, 'inTransit')).toMatchObject({
    locationId: scenario.locations.pickup.id,
  });
});

test('a delivery to a former destination flags the order, although a colleague accepted the new one', async () => {
  const order = await createAmendedOrder({ destinationId: await createOtherMill() });
  await scenario.applyChanges(scenario.users.otherDriverA, { kind: 'acceptAssignment', orderId: order.id });

  await reportLoad(order, 'delivered');

  expect(await scenario.pullOrder(order.id)).toMatchObject({ order: { needsReview: true } });
});
