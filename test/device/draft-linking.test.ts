import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  buildHarvestReport,
  buildPile,
  buildTransportDraft,
  EXCHANGE_TARGET,
} from '../support/change-builders';
import { createJpeg } from '../support/test-jpeg';
import { buildDispatch, buildMapPin, scenario, setUpHub, startDevice } from './device-fixture';

setUpHub();

/** Saves a draft without a source. `link` gives it a pile, and is not submitted yet. */
async function saveUnlinkedDraft() {
  const { source, pile } = await scenario.createHarvestedOrder();
  const device = await startDevice(scenario.users.dispatcher);
  await device.services.reserveDeliveryNumbers(3);
  const draft = buildTransportDraft(scenario);
  await device.submitChanges(draft);
  const { forester } = scenario.users;
  return {
    device,
    orderId: draft.orderId,
    pileId: pile.id,
    link: { ...draft, source },
    holdBackTimber: () =>
      scenario.applyChanges(
        forester,
        buildHarvestReport(source.orderId, { lines: [pile], readyForPickup: false }),
      ),
    releaseTimber: () => scenario.applyChanges(forester, { kind: 'releaseTimber', orderId: source.orderId }),
    removePile: () =>
      scenario.applyChanges(
        forester,
        buildHarvestReport(source.orderId, { lines: [buildPile({ number: '002' })] }),
      ),
  };
}

describe('a draft that is linked to a pile', () => {
  test('keeps its delivery number', async () => {
    const { device, orderId, link } = await saveUnlinkedDraft();
    const { deliveryNumber } = (await device.requireOrder(orderId)).aggregate.order;
    await device.submitChanges(link, buildDispatch(orderId));
    await device.syncNow();
    expect((await scenario.pullOrder(orderId)).order.deliveryNumber).toBe(deliveryNumber);
  });

  test('keeps its photo', async () => {
    const { device, orderId, link } = await saveUnlinkedDraft();
    await device.addPhoto(orderId, await createJpeg());
    await device.submitChanges(link, buildDispatch(orderId));
    await device.syncNow();
    expect((await scenario.pullOrder(orderId)).photos).toHaveLength(1);
  });

  test('takes a new map pin as its destination', async () => {
    const { device, orderId, link } = await saveUnlinkedDraft();
    const pin = buildMapPin();
    const fields = { ...link.fields, destinationId: pin.locationId };
    await device.submitChanges(pin, { ...link, fields }, buildDispatch(orderId));
    await device.syncNow();
    expect((await scenario.pullOrder(orderId)).order.destinationId).toBe(pin.locationId);
  });

  test('passes the pile to the parts of a split in the same submit', async () => {
    const { device, orderId, pileId, link } = await saveUnlinkedDraft();
    const parts = [60, 40].map((quantity) => ({
      id: randomUUID(),
      quantity,
      deliveryNumber: null,
      target: EXCHANGE_TARGET,
    }));
    await device.submitChanges(link, { kind: 'splitOrder', orderId, parts });
    await device.syncNow();
    for (const { id } of parts) expect((await scenario.pullOrder(id)).order.sourcePileId).toBe(pileId);
  });

  test.each([
    { stepName: 'holdBackTimber', expectedCode: 'timberNotReleased' },
    { stepName: 'removePile', expectedCode: 'unknownPile' },
  ] as const)('stays unsent with $expectedCode after $stepName', async ({ stepName, expectedCode }) => {
    const { device, orderId, link, ...foresterSteps } = await saveUnlinkedDraft();
    await device.submitChanges(link);
    await foresterSteps[stepName]();
    await device.syncNow();

    const rejection = await device.services.commands.submitChanges([buildDispatch(orderId)]);

    expect(rejection?.code).toBe(expectedCode);
    expect((await device.requireOrder(orderId)).syncState).toBe('local');
  });

  test('can be retried after the release if it was sent offline during a hold-back', async () => {
    const { device, orderId, pileId, link, holdBackTimber, releaseTimber } = await saveUnlinkedDraft();
    device.goOffline();
    await holdBackTimber();
    await device.submitChanges(link, buildDispatch(orderId));
    await device.goOnline();
    const [failedItem] = await device.services.queries.listFailedItems();
    await releaseTimber();

    await device.services.failedItems.retryFailedItem(failedItem.id);
    await device.syncNow();

    expect((await scenario.pullOrder(orderId)).order).toMatchObject({
      status: 'assigned',
      sourcePileId: pileId,
    });
  });
});
