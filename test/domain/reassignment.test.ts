import { randomUUID } from 'node:crypto';
import { applyReplyDeadline, filterOrderForReader, type Change, type Haulier } from '@stammweg/domain';
import { addHours, subHours } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { buildDeliveredLoad, buildHaulierTarget, buildNote } from '../support/change-builders';
import { buildStepMetadata, createRulesFixture } from './rules-fixture';

const { data, users, orders, getOrder, getStatus, submitChange, applyChanges, createTransport } =
  createRulesFixture();

const ONE_HOUR_AGO = subHours(new Date(), 1).toISOString();

function reassignTransport(orderId: string, haulier: Haulier) {
  applyChanges(users.dispatcher, { kind: 'dispatchTransport', orderId, target: buildHaulierTarget(haulier) });
}

describe("a dispatcher's record that reaches the hub after their own reassignment", () => {
  function submitAfterReassignment(buildChange: (orderId: string) => Change, createdAt?: string) {
    const orderId = createTransport();
    const baseVersion = getOrder(orderId).order.version;
    reassignTransport(orderId, data.hauliers.b);
    submitChange(users.dispatcher, buildChange(orderId), baseVersion, createdAt);
    return { stored: getOrder(orderId), readByB: filterOrderForReader(getOrder(orderId), users.driverB)! };
  }

  it('is hidden from the next haulier if it was made before the reassignment', () => {
    const { stored, readByB } = submitAfterReassignment(
      (orderId) => ({ kind: 'addPhoto', orderId, photoId: randomUUID(), takenAt: ONE_HOUR_AGO }),
      ONE_HOUR_AGO,
    );
    expect(stored.photos).toHaveLength(1);
    expect(readByB.photos).toEqual([]);
  });

  it('reaches the next haulier if it was made after the reassignment', () => {
    expect(submitAfterReassignment(buildNote).readByB.notes).toHaveLength(1);
  });
});

describe('an acceptance that reaches the hub after the reply deadline', () => {
  function missReplyDeadline() {
    const replyDeadline = new Date().toISOString();
    const target = buildHaulierTarget(data.hauliers.a, { fallbackToExchange: true, replyDeadline });
    const orderId = createTransport({ target });
    const baseVersion = getOrder(orderId).order.version;
    orders.putOrder(applyReplyDeadline(getOrder(orderId), orders, buildStepMetadata())!);
    const submitAcceptance = (createdAt: string) =>
      submitChange(users.driverA, { kind: 'acceptAssignment', orderId }, baseVersion, createdAt);
    return { orderId, submitAcceptance };
  }

  it('takes the order off the exchange if it was made in time', () => {
    const { orderId, submitAcceptance } = missReplyDeadline();
    submitAcceptance(ONE_HOUR_AGO);
    expect(getOrder(orderId).order).toMatchObject({
      status: 'accepted',
      haulierId: data.hauliers.a.id,
      onExchange: false,
    });
  });

  it('conflicts if it was made after the deadline', () => {
    const { submitAcceptance } = missReplyDeadline();
    expect(submitAcceptance(addHours(new Date(), 1).toISOString()).status).toBe('conflict');
  });

  it('conflicts if another haulier has the order', () => {
    const { orderId, submitAcceptance } = missReplyDeadline();
    reassignTransport(orderId, data.hauliers.b);
    expect(submitAcceptance(ONE_HOUR_AGO).status).toBe('conflict');
  });
});

it('delivers an order when it is accepted by the haulier whose last load arrived as late work', () => {
  const orderId = createTransport();
  const { order } = getOrder(orderId);
  reassignTransport(orderId, data.hauliers.b);
  for (const change of buildDeliveredLoad(order, { isLast: true })) {
    submitChange(users.driverA, change, order.version);
  }
  reassignTransport(orderId, data.hauliers.a);

  applyChanges(users.driverA, { kind: 'acceptAssignment', orderId });

  expect(getStatus(orderId)).toBe('delivered');
});
