import type { Scenario } from '../../support/scenario';

/** Returns every order that the hub gives the scenario's dispatcher. */
export async function listHubOrders(scenario: Scenario) {
  const session = await scenario.getSession(scenario.users.dispatcher);
  await session.sync();
  return [...session.orders.values()];
}
