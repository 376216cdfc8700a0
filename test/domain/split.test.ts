import { randomUUID } from 'node:crypto';
import { calculatePileBalance, listAvailableActions, sumQuantities, toHundredths } from '@stammweg/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildHaulierTarget, buildLoad, buildPile, EXCHANGE_TARGET } from '../support/change-builders';
import { buildRejectedResult, createRulesFixture } from './rules-fixture';

const fixture = createRulesFixture();
const { data, users, orders, getOrder, getStatus, submitChange, applyChanges, createTransport } = fixture;

function buildSplit(orderId: string, quantities: number[], partOverrides: object[] = []) {
  const parts = quantities.map((quantity, index) => ({
    id: randomUUID(),
    quantity,
    deliveryNumber: null,
    target: null,
    ...partOverrides[index],
  }));
  return { kind: 'splitOrder' as const, orderId, parts };
}

function listChildren(orderId: string) {
  return orders.listChildOrders(orderId).map((child) => child.order);
}

describe('splitting 100 fm', () => {
  it.each([
    [[60, 30], 'rejected'],
    [[60, 39.98], 'rejected'],
    [[60, 39.99], 'ok'],
    [[60, 40.01], 'ok'],
    [[60, 40.02], 'rejected'],
  ])('into %j is %s', (quantities, expectedStatus) => {
    expect(submitChange(users.dispatcher, buildSplit(createTransport(), quantities)).status).toBe(
      expectedStatus,
    );
  });

  it('needs at least two parts', () => {
    expect(() => submitChange(users.dispatcher, buildSplit(createTransport(), [100]))).toThrow(/too_small/);
  });

  it("moves the parent's delivery number to the first child", () => {
    const orderId = createTransport({ deliveryNumber: '0000001' });
    applyChanges(users.dispatcher, buildSplit(orderId, [60, 40], [{}, { deliveryNumber: '0000002' }]));
    expect(listChildren(orderId).map((child) => child.deliveryNumber)).toEqual(['0000001', '0000002']);
    expect(getOrder(orderId).order.deliveryNumber).toBeNull();
  });

  it('gives each child its own target', () => {
    const orderId = createTransport();
    applyChanges(users.dispatcher, buildSplit(orderId, [60, 40], [{}, { target: EXCHANGE_TARGET }]));
    expect(listChildren(orderId)).toMatchObject([
      { status: 'assigned', haulierId: data.hauliers.a.id },
      { status: 'posted', haulierId: null },
    ]);
  });

  it('does not let a client reassign', () => {
    const split = buildSplit(createTransport(), [60, 40], [{ target: buildHaulierTarget(data.hauliers.b) }]);
    expect(submitChange(users.client, split)).toMatchObject(buildRejectedResult('notPermitted'));
  });

  it('turns the parent into a read-only container off the exchange', () => {
    const orderId = createTransport({ target: EXCHANGE_TARGET });
    applyChanges(users.dispatcher, buildSplit(orderId, [60, 40]));
    expect(getOrder(orderId).order).toMatchObject({ isContainer: true, onExchange: false });
    expect(listAvailableActions(getOrder(orderId), users.dispatcher)).toEqual([
      'copy',
      'share',
      'sendDocument',
    ]);
  });

  it('withdraws a partner from the parts together with the parent', () => {
    const orderId = createTransport();
    const orgIds = [data.organisations.partner.id];
    applyChanges(
      users.dispatcher,
      { kind: 'shareOrder', orderId, addedOrgIds: orgIds, removedOrgIds: [] },
      buildSplit(orderId, [60, 40]),
    );
    applyChanges(users.dispatcher, { kind: 'shareOrder', orderId, addedOrgIds: [], removedOrgIds: orgIds });
    expect(listChildren(orderId).map((child) => child.sharedWithOrgIds)).toEqual([[], []]);
  });

  it('ends the parent when its children have ended', () => {
    const orderId = fixture.createFellingOrder();
    applyChanges(users.client, buildSplit(orderId, [60, 40]));
    for (const child of listChildren(orderId))
      applyChanges(users.client, { kind: 'cancelOrder', orderId: child.id });
    expect(getStatus(orderId)).toBe('cancelled');
  });
});

it('conserves quantity to 0.01 over any run of splits, cancels and loads', () => {
  const operationArbitrary = fc.record({
    kind: fc.constantFrom('split', 'split', 'load', 'cancel'),
    orderIndex: fc.nat(),
    percentage: fc.integer({ min: 1, max: 99 }),
  });

  fc.assert(
    fc.property(
      fc.integer({ min: 100, max: 10_000_000 }),
      fc.array(operationArbitrary, { maxLength: 30, size: 'max' }),
      (pileHundredths, operations) => {
        const quantity = pileHundredths / 100;
        const { orderId, pile, source } = fixture.createHarvestedOrder({ lines: [buildPile({ quantity })] });
        createTransport({ source, quantity });
        let hauledHundredths = 0;
        let returnedHundredths = 0;

        for (const { kind, orderIndex, percentage } of operations) {
          const transports = orders.listLinkedTransports(orderId);
          const { order, loads } = transports[orderIndex % transports.length];
          const openHundredths =
            toHundredths(order.quantity) - toHundredths(sumQuantities(loads.map((load) => load.quantity)));
          const shareHundredths = Math.floor((openHundredths * percentage) / 100);
          if (shareHundredths === 0) continue;

          if (kind === 'split') {
            submitChange(
              users.dispatcher,
              buildSplit(order.id, [shareHundredths / 100, (openHundredths - shareHundredths) / 100]),
            );
          } else if (kind === 'load') {
            const result = submitChange(users.driverA, buildLoad(order, { quantity: shareHundredths / 100 }));
            if (result.status === 'ok') hauledHundredths += shareHundredths;
          } else {
            const result = submitChange(users.dispatcher, {
              kind: 'cancelOrder',
              orderId: order.id,
              note: 'Storm',
            });
            if (result.status === 'ok') returnedHundredths += openHundredths;
          }
        }

        expect(calculatePileBalance(getOrder(orderId), pile, orders.listLinkedTransports(orderId))).toEqual({
          reported: quantity,
          requested: (pileHundredths - hauledHundredths - returnedHundredths) / 100,
          hauled: hauledHundredths / 100,
          writtenOff: 0,
          remaining: returnedHundredths / 100,
        });
      },
    ),
    { seed: 20270108, numRuns: 200 },
  );
});
