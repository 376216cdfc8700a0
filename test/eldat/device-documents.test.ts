import { expect, test } from 'vitest';
import { scenario, setUpHub, startOfflineDevice } from '../device/device-fixture';
import { buildHarvestReport, buildLoad, buildPile } from '../support/change-builders';

setUpHub();

async function recordLoadOffline() {
  const { source } = await scenario.createHarvestedOrder();
  const orderId = await scenario.createAcceptedTransport({ source });
  const device = await startOfflineDevice(scenario.users.driverA);
  const load = buildLoad((await device.requireOrder(orderId)).aggregate.order);
  await device.submitChanges(load);
  const loadDeliveryNote = async () =>
    (await device.services.queries.loadOrderDocuments(orderId)).at(-1)!.latest;
  return { device, load, loadDeliveryNote };
}

test('a load recorded offline has its delivery note at once', async () => {
  const { load, loadDeliveryNote } = await recordLoadOffline();
  expect(await loadDeliveryNote()).toMatchObject({
    isPending: true,
    content: {
      deliveryNumber: load.noteNumber,
      client: { name: 'Forstverein Tannberg', city: 'Zwiesel' },
      site: { name: 'Müllerschlag' },
      destination: { name: 'Sägewerk Talmühle' },
      items: [{ articleName: 'Spruce sawlogs', quantity: 25 }],
      vehicles: [{ plate: load.plate }],
    },
  });
});

test('the hub issues the delivery note that the driver showed offline', async () => {
  const { device, loadDeliveryNote } = await recordLoadOffline();
  const { content } = await loadDeliveryNote();
  await device.goOnline();
  expect(await loadDeliveryNote()).toMatchObject({ isPending: false, content });
});

test('each revision can be read offline', async () => {
  const { orderId } = await scenario.createHarvestedOrder();
  await scenario.applyChanges(
    scenario.users.forester,
    buildHarvestReport(orderId, { lines: [buildPile({ quantity: 80 })] }),
  );
  const device = await startOfflineDevice(scenario.users.client);
  const [{ revisions }] = await device.services.queries.loadOrderDocuments(orderId);
  expect(revisions.map(({ content }) => content.items[0].quantity)).toEqual([100, 80]);
});
