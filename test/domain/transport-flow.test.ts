import { randomUUID } from 'node:crypto';
import {
  applyReplyDeadline,
  buildAmendChange,
  buildCopyChange,
  decideClaim,
  expirePosting,
} from '@stammweg/domain';
import { describe, expect, it } from 'vitest';
import {
  buildDeliveredLoad,
  buildHaulierTarget,
  buildLoad,
  buildNote,
  EXCHANGE_TARGET,
  getDateInDays,
} from '../support/change-builders';
import { buildRejectedResult, buildStepMetadata, createRulesFixture } from './rules-fixture';

const {
  data,
  users,
  orders,
  getOrder,
  getStatus,
  submitChange,
  applyChanges,
  createTransport,
  createAcceptedTransport,
} = createRulesFixture();

function createLoadingTransport() {
  const orderId = createAcceptedTransport();
  applyChanges(users.driverA, buildLoad(getOrder(orderId).order));
  return orderId;
}

describe('loads', () => {
  it('follow the plain status flow when there is one', () => {
    const orderId = createAcceptedTransport();
    applyChanges(users.driverA, ...buildDeliveredLoad(getOrder(orderId).order, { isLast: true }));
    applyChanges(users.dispatcher, { kind: 'closeOrder', orderId });
    const statuses = getOrder(orderId).events.map((event) => event.status);
    expect(statuses).toEqual([
      'draft',
      'assigned',
      'accepted',
      'loading',
      'inTransit',
      'delivered',
      'closed',
    ]);
  });

  it('never move the order backwards', () => {
    const { order } = getOrder(createAcceptedTransport());
    applyChanges(users.driverA, ...buildDeliveredLoad(order), buildLoad(order));
    expect(getStatus(order.id)).toBe('inTransit');
  });

  it('deliver the order only when another truck has arrived too', () => {
    const { order } = getOrder(createAcceptedTransport());
    const otherLoad = buildLoad(order);
    applyChanges(users.otherDriverA, otherLoad);
    applyChanges(users.driverA, ...buildDeliveredLoad(order, { isLast: true }));
    expect(getStatus(order.id)).toBe('inTransit');

    applyChanges(users.otherDriverA, {
      kind: 'advanceLoad',
      orderId: order.id,
      loadId: otherLoad.loadId,
      loadStatus: 'delivered',
    });
    expect(getStatus(order.id)).toBe('delivered');
  });

  it('deliver the order when an arrived load is marked as the last afterwards', () => {
    const orderId = createAcceptedTransport();
    applyChanges(users.driverA, ...buildDeliveredLoad(getOrder(orderId).order));
    const { id: loadId, quantity, plate } = getOrder(orderId).loads[0];
    applyChanges(users.driverA, { kind: 'correctLoad', orderId, loadId, quantity, plate, isLast: true });
    expect(getStatus(orderId)).toBe('delivered');
  });
});

describe('amending a transport', () => {
  it.each([
    [{ plannedEnd: getDateInDays(20) }, 'assigned'],
    [{ serviceDescription: 'Use the north gate.' }, 'accepted'],
  ])('with %o leaves an accepted order %s', (fields, expectedStatus) => {
    const orderId = createAcceptedTransport();
    applyChanges(users.dispatcher, buildAmendChange(getOrder(orderId), fields)!);
    expect(getStatus(orderId)).toBe(expectedStatus);
  });

  it('refuses a new location once loading has begun', () => {
    const change = buildAmendChange(getOrder(createLoadingTransport()), {
      locationId: data.locations.pickup.id,
    })!;
    expect(submitChange(users.dispatcher, change)).toMatchObject(
      buildRejectedResult('fieldLocked', 'locationId'),
    );
  });
});

describe('cancelling a transport', () => {
  it('is open to the client at accepted', () => {
    expect(
      submitChange(users.client, { kind: 'cancelOrder', orderId: createAcceptedTransport() }).status,
    ).toBe('ok');
  });

  it('is closed to the client at loading', () => {
    const result = submitChange(users.client, {
      kind: 'cancelOrder',
      orderId: createLoadingTransport(),
      note: 'Storm',
    });
    expect(result).toMatchObject(buildRejectedResult('invalidStatus'));
  });

  it('needs a note from the dispatcher at loading', () => {
    const orderId = createLoadingTransport();
    expect(submitChange(users.dispatcher, { kind: 'cancelOrder', orderId, note: ' ' })).toMatchObject(
      buildRejectedResult('noteRequired'),
    );
    expect(
      submitChange(users.dispatcher, { kind: 'cancelOrder', orderId, note: 'Mill is full' }).status,
    ).toBe('ok');
  });

  it('makes the order read-only', () => {
    const orderId = createTransport();
    applyChanges(users.dispatcher, { kind: 'cancelOrder', orderId });
    expect(submitChange(users.driverA, buildNote(orderId))).toMatchObject(
      buildRejectedResult('invalidStatus'),
    );
  });
});

describe('fallback and expiry', () => {
  const replyDeadline = '2027-03-01T12:00:00.000Z';
  const target = buildHaulierTarget(data.hauliers.a, { fallbackToExchange: true, replyDeadline });

  it('posts a declined assignment that has a fallback', () => {
    const orderId = createTransport({ target });
    applyChanges(users.driverA, { kind: 'declineOrder', orderId, note: 'No truck' });
    expect(getOrder(orderId).order).toMatchObject({ status: 'posted', onExchange: true, haulierId: null });
  });

  it('returns a declined assignment without a fallback to draft', () => {
    const orderId = createTransport();
    applyChanges(users.driverA, { kind: 'declineOrder', orderId, note: 'No truck' });
    expect(getStatus(orderId)).toBe('draft');
  });

  it.each([
    ['2027-03-01T11:59:59.999Z', undefined],
    [replyDeadline, 'posted'],
  ])('at %s turns an unanswered assignment into %s', (now, expectedStatus) => {
    const aggregate = getOrder(createTransport({ target }));
    expect(applyReplyDeadline(aggregate, orders, buildStepMetadata(now))?.order.status).toBe(expectedStatus);
  });

  it.each([
    ['2027-03-05', undefined],
    ['2027-03-06', 'draft'],
  ])('on %s turns a posting that ends on 2027-03-05 into %s', (today, expectedStatus) => {
    const orderId = createTransport({
      target: EXCHANGE_TARGET,
      plannedStart: '2027-03-01',
      plannedEnd: '2027-03-05',
    });
    expect(expirePosting(getOrder(orderId), today, buildStepMetadata())?.order.status).toBe(expectedStatus);
  });
});

describe('claiming a posting', () => {
  const posting = getOrder(createTransport({ target: EXCHANGE_TARGET }));
  const firstClaim = decideClaim(posting, users.driverA, buildStepMetadata());
  const claimed = firstClaim.outcome === 'claimed' ? firstClaim.aggregate : undefined;

  it('gives the order to the first haulier', () => {
    expect(claimed?.order).toMatchObject({
      status: 'accepted',
      haulierId: data.hauliers.a.id,
      onExchange: false,
    });
  });

  it('tells another haulier that it is already taken', () => {
    expect(decideClaim(claimed, users.driverB, buildStepMetadata())).toMatchObject({
      rejection: { message: 'Already taken' },
    });
  });

  it('recognises the winner on a repeat', () => {
    expect(decideClaim(claimed, users.driverA, buildStepMetadata()).outcome).toBe('alreadyOwned');
  });
});

it('lets only a dispatcher reassign', () => {
  const change = {
    kind: 'dispatchTransport' as const,
    orderId: createTransport(),
    target: buildHaulierTarget(data.hauliers.b),
  };
  expect(submitChange(users.client, change).status).toBe('rejected');
  expect(submitChange(users.dispatcher, change).status).toBe('ok');
});

it('copies an order without its dates, delivery number and status', () => {
  const original = getOrder(createAcceptedTransport({ deliveryNumber: '0000042' }));
  const copy = buildCopyChange(original, randomUUID);
  applyChanges(users.dispatcher, copy);

  const { id, locationId, articleCode, unit, serviceDescription } = original.order;
  expect(getOrder(copy.orderId).order).toMatchObject({
    locationId,
    articleCode,
    unit,
    serviceDescription,
    copiedFromId: id,
    status: 'draft',
    deliveryNumber: null,
    haulierId: null,
    plannedStart: null,
    plannedEnd: null,
  });
});
