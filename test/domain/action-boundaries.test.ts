import { randomUUID } from 'node:crypto';
import { findActionRule, listAvailableActions } from '@stammweg/domain';
import { expect, it } from 'vitest';
import { createRulesFixture } from './rules-fixture';

const { users, getOrder, createFellingOrder, createTransport } = createRulesFixture();
const orders = {
  felling: getOrder(createFellingOrder()).order,
  transport: getOrder(createTransport()).order,
};

it.each([
  ['client', 'cancel', 'felling', 'scheduled', 'inProgress'],
  ['dispatcher', 'cancel', 'felling', 'harvested', 'closed'],
  ['client', 'cancel', 'transport', 'accepted', 'loading'],
  ['dispatcher', 'cancel', 'transport', 'delivered', 'closed'],
  ['client', 'split', 'felling', 'scheduled', 'inProgress'],
  ['dispatcher', 'split', 'transport', 'accepted', 'loading'],
  ['dispatcher', 'assign', 'transport', 'accepted', 'loading'],
  ['forester', 'decline', 'felling', 'scheduled', 'inProgress'],
  ['driverA', 'decline', 'transport', 'accepted', 'loading'],
  ['forester', 'correctReport', 'felling', 'harvested', 'closed'],
] as const)('%s may %s a %s order at %s, but not at %s', (userName, action, type, lastStatus, nextStatus) => {
  const user = users[userName];
  expect(findActionRule({ ...orders[type], status: lastStatus }, action, user)).toBeDefined();
  expect(findActionRule({ ...orders[type], status: nextStatus }, action, user)).toBeUndefined();
});

it('offers no split for an order with two lines', () => {
  const line = { articleCode: 'FI-SG', quantity: 50, unit: 'fm' as const };
  const orderId = createFellingOrder({
    lines: [
      { ...line, id: randomUUID() },
      { ...line, id: randomUUID() },
    ],
  });
  expect(listAvailableActions(getOrder(orderId), users.client)).not.toContain('split');
});
