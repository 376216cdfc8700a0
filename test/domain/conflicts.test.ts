import { buildAmendChange } from '@stammweg/domain';
import { describe, expect, it } from 'vitest';
import {
  buildFellingDraft,
  buildHarvestReport,
  buildHaulierTarget,
  buildLoad,
  buildNote,
  getDateInDays,
} from '../support/change-builders';
import { buildRejectedResult, createRulesFixture } from './rules-fixture';

const fixture = createRulesFixture();
const {
  data,
  users,
  getOrder,
  getStatus,
  submitChange,
  applyChanges,
  createTransport,
  createAcceptedTransport,
} = fixture;

function reassignToHaulierB(orderId: string) {
  applyChanges(users.dispatcher, {
    kind: 'dispatchTransport',
    orderId,
    target: buildHaulierTarget(data.hauliers.b),
  });
}

describe('concurrent edits', () => {
  it('keep the losing text as a conflict note', () => {
    const base = getOrder(createTransport());
    applyChanges(users.dispatcher, buildAmendChange(base, { serviceDescription: 'First text' })!);
    const result = submitChange(
      users.client,
      buildAmendChange(base, { serviceDescription: 'Second text' })!,
      base.order.version,
    );

    const { order, notes } = getOrder(base.order.id);
    expect(result).toMatchObject({ status: 'conflict', version: order.version });
    expect(order.serviceDescription).toBe('First text');
    expect(notes).toMatchObject([{ kind: 'conflict', text: 'Second text', userId: users.client.id }]);
  });

  it('merge when they touch different fields', () => {
    const base = getOrder(createTransport());
    const plannedEnd = getDateInDays(30);
    applyChanges(users.dispatcher, buildAmendChange(base, { plannedEnd })!);
    submitChange(
      users.client,
      buildAmendChange(base, { serviceDescription: 'New text' })!,
      base.order.version,
    );
    expect(getOrder(base.order.id).order).toMatchObject({ plannedEnd, serviceDescription: 'New text' });
  });
});

describe('a status change on an old version', () => {
  it("loses against another user's status change", () => {
    const { id: orderId, version } = getOrder(createTransport()).order;
    applyChanges(users.driverA, { kind: 'acceptAssignment', orderId });
    expect(submitChange(users.client, { kind: 'cancelOrder', orderId }, version).status).toBe('conflict');
    expect(getStatus(orderId)).toBe('accepted');
  });

  it("does not conflict with the user's own steps or the hub's", () => {
    const draft = buildFellingDraft(data);
    applyChanges(users.client, draft, { kind: 'sendFellingOrder', orderId: draft.orderId });
    expect(submitChange(users.client, { kind: 'cancelOrder', orderId: draft.orderId }, 0).status).toBe('ok');
  });

  it('does not accept terms that the haulier has not seen', () => {
    const base = getOrder(createTransport());
    applyChanges(users.dispatcher, buildAmendChange(base, { plannedEnd: getDateInDays(2) })!);
    const result = submitChange(
      users.driverA,
      { kind: 'acceptAssignment', orderId: base.order.id },
      base.order.version,
    );
    expect(result.status).toBe('conflict');
  });

  it('succeeds when a colleague has already accepted', () => {
    const { id: orderId, version } = getOrder(createTransport()).order;
    applyChanges(users.driverA, { kind: 'acceptAssignment', orderId });
    expect(submitChange(users.otherDriverA, { kind: 'acceptAssignment', orderId }, version).status).toBe(
      'ok',
    );
  });
});

describe('late field work', () => {
  it('keeps and flags a load on an order that was cancelled meanwhile', () => {
    const { order } = getOrder(createAcceptedTransport());
    applyChanges(users.dispatcher, { kind: 'cancelOrder', orderId: order.id });
    submitChange(users.driverA, buildLoad(order), order.version);
    expect(getOrder(order.id)).toMatchObject({
      order: { status: 'cancelled', needsReview: true },
      loads: [{ isLate: true }],
    });
  });

  it("keeps a replaced haulier's load without telling them the version", () => {
    const { order } = getOrder(createAcceptedTransport());
    reassignToHaulierB(order.id);
    expect(submitChange(users.driverA, buildLoad(order), order.version)).toMatchObject({
      status: 'ok',
      version: null,
    });
    expect(getOrder(order.id)).toMatchObject({
      order: { status: 'assigned' },
      loads: [{ haulierId: data.hauliers.a.id }],
    });
  });

  it('keeps a harvest report on an order that was cancelled meanwhile', () => {
    const { order } = getOrder(fixture.createFellingOrder());
    applyChanges(users.client, { kind: 'cancelOrder', orderId: order.id });
    submitChange(users.forester, buildHarvestReport(order.id), order.version);
    expect(getOrder(order.id)).toMatchObject({
      order: { status: 'cancelled', needsReview: true },
      report: { isLate: true },
    });
  });

  it.each([
    [1, true],
    [2, false],
  ])('with %d of 2 late loads reviewed leaves needsReview %s', (seenRecordCount, expected) => {
    const { order } = getOrder(createAcceptedTransport());
    applyChanges(users.dispatcher, { kind: 'cancelOrder', orderId: order.id });
    submitChange(users.driverA, buildLoad(order), order.version);
    submitChange(users.otherDriverA, buildLoad(order), order.version);
    applyChanges(users.dispatcher, { kind: 'reviewLateWork', orderId: order.id, seenRecordCount });
    expect(getOrder(order.id).order.needsReview).toBe(expected);
  });

  it('is refused from a haulier who never had the order', () => {
    expect(submitChange(users.driverB, buildNote(createTransport()), 0)).toMatchObject(
      buildRejectedResult('orderNotFound'),
    );
  });
});
