import { expect, test } from 'vitest';
import { buildNote } from '../support/change-builders';
import { recordRequests, scenario, setUpHub, startOfflineDevice } from './device-fixture';

setUpHub();

async function queueNotes(noteCount: number) {
  const orderId = await scenario.createTransport();
  const device = await startOfflineDevice(scenario.users.dispatcher);
  await device.submitChanges(...Array.from({ length: noteCount }, () => buildNote(orderId)));
  await device.waitUntilIdle();
  return { device, orderId };
}

test.each([
  { itemCount: 9, expectedEncoding: undefined },
  { itemCount: 10, expectedEncoding: 'gzip' },
])(
  'a batch of $itemCount items takes one request with encoding $expectedEncoding',
  async ({ itemCount, expectedEncoding }) => {
    const { device, orderId } = await queueNotes(itemCount);
    const requests = recordRequests(device);

    await device.goOnline();

    expect(requests.map(({ headers }) => headers.get('Content-Encoding'))).toEqual([expectedEncoding]);
    expect((await scenario.pullOrder(orderId)).notes).toHaveLength(itemCount);
  },
);

test('all items arrive in smaller batches if the hub cannot decompress a request', async () => {
  const { device, orderId } = await queueNotes(25);
  device.interceptRequest = (request, sendToHub) => {
    if (request.headers.has('Content-Encoding')) request.headers.set('Content-Encoding', 'deflate');
    return sendToHub(request);
  };

  await device.goOnline();

  expect((await scenario.pullOrder(orderId)).notes).toHaveLength(25);
});
