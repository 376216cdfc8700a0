import { afterEach, beforeEach, expect, it } from 'vitest';
import { EXCHANGE_TARGET } from '../support/change-builders';
import { startInMemoryHub } from '../support/in-memory-hub';
import { connectScenario } from '../support/scenario';
import { buildScenarioData } from '../support/scenario-data';

const data = buildScenarioData();
let hub: Awaited<ReturnType<typeof startInMemoryHub>>;

beforeEach(async () => {
  hub = await startInMemoryHub(data);
});
afterEach(() => hub.stop());

it('drops connections while isOffline is set', async () => {
  hub.switches.isOffline = true;
  await expect(fetch(`${hub.url}/master`)).rejects.toThrow('fetch failed');
});

it('holds responses back for delayMs', async () => {
  hub.switches.delayMs = 60_000;
  const request = fetch(`${hub.url}/master`, { signal: AbortSignal.timeout(200) });
  await expect(request).rejects.toMatchObject({ name: 'TimeoutError' });
});

it('answers an open posting with 409 while rejectsClaims is set', async () => {
  const scenario = connectScenario(hub.url, data);
  const orderId = await scenario.createTransport({ target: EXCHANGE_TARGET });
  hub.switches.rejectsClaims = true;
  const driver = await scenario.getSession(data.users.driverA);
  expect((await driver.sendRequest(`/exchange/${orderId}/accept`, {})).status).toBe(409);
});
