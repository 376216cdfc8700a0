import { randomUUID } from 'node:crypto';
import { HubSession } from '@stammweg/dev/sample-data/hub-session';
import { subDays } from 'date-fns';
import { describe, expect } from 'vitest';
import { buildTransportDraft } from '../support/change-builders';
import { createHubTest, listOutcomes, reserveNumbers } from './hub-fixture';

const test = createHubTest();

describe('a reservation', () => {
  test('never overlaps a simultaneous one', async ({ client, dispatcher }) => {
    const blocks = await Promise.all(
      [client, dispatcher, client, dispatcher].map((session) => reserveNumbers(session, 50)),
    );
    expect(new Set(blocks.flat()).size).toBe(200);
  });

  test('is refused if its id was used for another count', async ({ dispatcher }) => {
    const id = randomUUID();
    await dispatcher.fetchBody('/delivery-numbers/reserve', { id, count: 2 });
    expect((await dispatcher.sendRequest('/delivery-numbers/reserve', { id, count: 3 })).status).toBe(409);
  });

  test('comes back without its used numbers after the cache is cleared', async ({ scenario, dispatcher }) => {
    const [deliveryNumber, ...unusedNumbers] = await reserveNumbers(dispatcher, 3);
    await scenario.createTransport({ deliveryNumber });
    dispatcher.cursor = null;
    expect((await dispatcher.sync()).deliveryNumbers?.map(({ value }) => value)).toEqual(unusedNumbers);
  });

  test("is not given to the device's next user", async ({ hub, scenario: { users, password } }) => {
    const deviceId = randomUUID();
    await reserveNumbers(
      await HubSession.signIn(hub.url, { email: users.dispatcher.email, password, deviceId }),
      1,
    );
    const nextUser = await HubSession.signIn(hub.url, { email: users.client.email, password, deviceId });
    expect((await nextUser.sync()).deliveryNumbers).toEqual([]);
  });
});

describe('a reserved number', () => {
  test('serves one order only', async ({ scenario, dispatcher }) => {
    const [deliveryNumber] = await reserveNumbers(dispatcher, 1);
    await scenario.createTransport({ deliveryNumber });
    const results = await dispatcher.submitChanges([buildTransportDraft(scenario, { deliveryNumber })]);
    expect(listOutcomes(results)).toEqual(['deliveryNumberUnavailable']);
  });

  test.for([
    { usedDaysAgo: 3, expected: 'ok' },
    { usedDaysAgo: 1, expected: 'deliveryNumberUnavailable' },
  ])(
    'that expired 2 days ago and was used $usedDaysAgo days ago gives $expected',
    async ({ usedDaysAgo, expected }, { hub, scenario, dispatcher }) => {
      const now = new Date();
      const [deliveryNumber] = await reserveNumbers(dispatcher, 1);
      await hub
        .database('reservedDeliveryNumbers')
        .where('value', deliveryNumber)
        .update({ reservedAt: subDays(now, 32), expiresAt: subDays(now, 2) });
      const draft = buildTransportDraft(scenario, { deliveryNumber });
      expect(listOutcomes(await dispatcher.submitChanges([draft], subDays(now, usedDaysAgo)))).toEqual([
        expected,
      ]);
    },
  );
});

test('a draft gets no number from the hub', async ({ scenario, dispatcher }) => {
  const draft = buildTransportDraft(scenario);
  await dispatcher.applyChanges([draft]);
  expect(dispatcher.getOrder(draft.orderId).order.deliveryNumber).toBeNull();
});
