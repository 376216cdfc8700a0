import { expect, it } from 'vitest';
import { buildHarvestReport, buildPile } from '../support/change-builders';
import { createRulesFixture } from './rules-fixture';

const { users, getOrder, applyChanges, createHarvestedOrder, createAcceptedTransport } = createRulesFixture();
const METERS_PER_DEGREE = 111_000;

it.each([
  [100, 'accepted'],
  [11_000, 'assigned'],
])('moving a pile by %d m leaves its accepted transport %s', (distanceMeters, expectedStatus) => {
  const pile = buildPile();
  const { orderId, source } = createHarvestedOrder({ lines: [pile] });
  const transportId = createAcceptedTransport({ source });
  const movedPile = { ...pile, lat: pile.lat + distanceMeters / METERS_PER_DEGREE };

  applyChanges(users.forester, buildHarvestReport(orderId, { lines: [movedPile] }));

  expect(getOrder(transportId).order.status).toBe(expectedStatus);
});

it.each([
  [null, '27DE-NEW'],
  ['27DE-OWN', '27DE-OWN'],
])("a report's new EUDR reference turns a transport's %s into %s", (eudrReference, expectedReference) => {
  const pile = buildPile();
  const { orderId, source } = createHarvestedOrder({ lines: [pile] });
  const transportId = createAcceptedTransport({ source, eudrReference });

  applyChanges(users.forester, {
    ...buildHarvestReport(orderId, { lines: [pile] }),
    eudrReference: '27DE-NEW',
  });

  expect(getOrder(transportId).order.eudrReference).toBe(expectedReference);
});
