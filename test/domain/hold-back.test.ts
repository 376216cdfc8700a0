import { randomUUID } from 'node:crypto';
import {
  applyReplyDeadline,
  decideChange,
  filterOrderForReader,
  hasHoldBackNotice,
  type Actor,
  type TransportTarget,
} from '@stammweg/domain';
import { describe, expect, it } from 'vitest';
import {
  buildDeliveredLoad,
  buildHarvestReport,
  buildHaulierTarget,
  buildItem,
  buildLoad,
  buildPile,
  EXCHANGE_TARGET,
} from '../support/change-builders';
import { buildMasterLookup } from '../support/master-lookup';
import { buildRejectedResult, buildStepMetadata, createRulesFixture } from './rules-fixture';

const fixture = createRulesFixture();
const { data, users, orders, getOrder, getStatus, submitChange, applyChanges } = fixture;
const HAULIER_A = buildHaulierTarget(data.hauliers.a);
const HAULIER_B = buildHaulierTarget(data.hauliers.b);

/** Requests a whole pile of 100 fm. */
function requestPile(target: TransportTarget) {
  const pile = buildPile();
  const { orderId: sourceId, source } = fixture.createHarvestedOrder({ lines: [pile] });
  return {
    orderId: fixture.createTransport({ source, target }),
    holdBackTimber: () =>
      applyChanges(users.forester, buildHarvestReport(sourceId, { lines: [pile], readyForPickup: false })),
    releaseTimber: () => applyChanges(users.forester, { kind: 'releaseTimber', orderId: sourceId }),
  };
}

function requestHeldBackPile(target: TransportTarget) {
  const request = requestPile(target);
  request.holdBackTimber();
  return request;
}

function dispatchTransport(orderId: string, target: TransportTarget) {
  applyChanges(users.dispatcher, { kind: 'dispatchTransport', orderId, target });
}

function buildSplit(orderId: string, targets: [TransportTarget | null, TransportTarget]) {
  const parts = targets.map((target) => ({ id: randomUUID(), quantity: 50, deliveryNumber: null, target }));
  return { kind: 'splitOrder' as const, orderId, parts };
}

function isNoticeVisible(orderId: string, driver: Actor) {
  return hasHoldBackNotice(filterOrderForReader(getOrder(orderId), driver)!);
}

function listActions(orderId: string) {
  return getOrder(orderId).events.map(({ action }) => action);
}

describe('a posting of held-back timber', () => {
  it('returns to draft with the reason on its timeline', () => {
    const { orderId } = requestHeldBackPile(EXCHANGE_TARGET);
    expect(getOrder(orderId).order).toMatchObject({ status: 'draft', onExchange: false });
    expect(listActions(orderId)).toEqual(['create', 'post', 'withdraw', 'holdBackTimber']);
  });

  it('stays a draft after the release', () => {
    const { orderId, releaseTimber } = requestHeldBackPile(EXCHANGE_TARGET);
    releaseTimber();
    expect(getOrder(orderId).events.at(-1)).toMatchObject({ action: 'releaseTimber', status: 'draft' });
  });

  it('records a second hold-back while it is still a draft', () => {
    const { orderId, holdBackTimber, releaseTimber } = requestHeldBackPile(EXCHANGE_TARGET);
    releaseTimber();
    holdBackTimber();
    expect(listActions(orderId).slice(-2)).toEqual(['releaseTimber', 'holdBackTimber']);
  });

  it('can be posted again after the release', () => {
    const { orderId, releaseTimber } = requestHeldBackPile(EXCHANGE_TARGET);
    releaseTimber();
    dispatchTransport(orderId, EXCHANGE_TARGET);
    expect(getStatus(orderId)).toBe('posted');
  });

  it('is rejected before the release, and the haulier keeps the job', () => {
    const { orderId } = requestHeldBackPile(HAULIER_A);
    const result = submitChange(users.dispatcher, {
      kind: 'dispatchTransport',
      orderId,
      target: EXCHANGE_TARGET,
    });
    expect(result).toMatchObject(buildRejectedResult('timberNotReleased'));
    expect(getStatus(orderId)).toBe('assigned');
  });

  it('is rejected as a part of a split', () => {
    const { orderId } = requestHeldBackPile(HAULIER_A);
    const result = submitChange(users.dispatcher, buildSplit(orderId, [null, EXCHANGE_TARGET]));
    expect(result).toMatchObject(buildRejectedResult('timberNotReleased'));
  });

  it.each([
    { withdrawal: 'after', restoredAt: '2000-01-01T00:00:00.000Z', expectedOutcome: 'ok' },
    { withdrawal: 'before', restoredAt: '2099-01-01T00:00:00.000Z', expectedOutcome: 'rejected' },
  ])(
    "answers any haulier's load with $expectedOutcome if it was withdrawn $withdrawal a restore",
    ({ restoredAt, expectedOutcome }) => {
      const { orderId } = requestHeldBackPile(EXCHANGE_TARGET);
      const actor = users.driverB;
      const master = buildMasterLookup(data, fixture.locations, actor);
      const item = buildItem(buildLoad(getOrder(orderId).order));
      expect(decideChange(item, { actor, orders, master, restoredAt }).outcome).toBe(expectedOutcome);
    },
  );
});

describe('the hold-back notice', () => {
  it('is visible to the haulier', () => {
    const { orderId } = requestHeldBackPile(HAULIER_A);
    expect(isNoticeVisible(orderId, users.driverA)).toBe(true);
  });

  it('is recorded once for two corrections', () => {
    const { orderId, holdBackTimber } = requestHeldBackPile(HAULIER_A);
    holdBackTimber();
    expect(listActions(orderId)).toEqual(['create', 'assign', 'holdBackTimber']);
  });

  it('ends with the release', () => {
    const { orderId, releaseTimber } = requestHeldBackPile(HAULIER_A);
    releaseTimber();
    expect(isNoticeVisible(orderId, users.driverA)).toBe(false);
  });

  it('ends with the delivery', () => {
    const { orderId } = requestHeldBackPile(HAULIER_A);
    applyChanges(users.driverA, ...buildDeliveredLoad(getOrder(orderId).order, { isLast: true }));
    expect(isNoticeVisible(orderId, users.driverA)).toBe(false);
  });

  it('is visible to a haulier who gets the order later', () => {
    const { orderId } = requestHeldBackPile(HAULIER_A);
    dispatchTransport(orderId, HAULIER_B);
    expect(isNoticeVisible(orderId, users.driverB)).toBe(true);
  });

  it('is not visible to a haulier who missed the release and gets the order back', () => {
    const { orderId, releaseTimber } = requestHeldBackPile(HAULIER_A);
    dispatchTransport(orderId, HAULIER_B);
    releaseTimber();
    dispatchTransport(orderId, HAULIER_A);
    expect(isNoticeVisible(orderId, users.driverA)).toBe(false);
  });

  it('is visible on each part of a split', () => {
    const { orderId } = requestHeldBackPile(HAULIER_A);
    const split = buildSplit(orderId, [null, HAULIER_B]);
    applyChanges(users.dispatcher, split);
    const [firstId, secondId] = split.parts.map(({ id }) => id);
    expect(isNoticeVisible(firstId, users.driverA)).toBe(true);
    expect(isNoticeVisible(secondId, users.driverB)).toBe(true);
  });

  it('leaves the decline as the last event of a declined request', () => {
    const { orderId, releaseTimber } = requestHeldBackPile(HAULIER_A);
    applyChanges(users.driverA, { kind: 'declineOrder', orderId, note: 'No truck' });
    releaseTimber();
    expect(listActions(orderId).at(-1)).toBe('decline');
  });
});

describe('a change that a haulier queued before the hold-back', () => {
  it('is applied if it is an accept', () => {
    const { orderId, holdBackTimber } = requestPile(HAULIER_A);
    const { version } = getOrder(orderId).order;
    holdBackTimber();
    expect(submitChange(users.driverA, { kind: 'acceptAssignment', orderId }, version).status).toBe('ok');
  });

  it('is not late work if it is a load', () => {
    const { orderId, holdBackTimber } = requestPile(HAULIER_A);
    applyChanges(users.driverA, { kind: 'acceptAssignment', orderId });
    const { order } = getOrder(orderId);
    holdBackTimber();
    submitChange(users.driverA, buildLoad(order), order.version);
    expect(getOrder(orderId)).toMatchObject({ order: { needsReview: false }, loads: [{ isLate: false }] });
  });

  it.each([
    { stepNames: ['passDeadline', 'holdBackTimber'], expectedNotice: true },
    { stepNames: ['passDeadline', 'holdBackTimber', 'releaseTimber'], expectedNotice: false },
    { stepNames: ['holdBackTimber', 'passDeadline'], expectedNotice: true },
    { stepNames: ['holdBackTimber', 'passDeadline', 'releaseTimber'], expectedNotice: false },
  ] as const)('undoes the reply deadline after $stepNames', ({ stepNames, expectedNotice }) => {
    const replyDeadline = '2099-06-30T12:00:00.000Z';
    const target = buildHaulierTarget(data.hauliers.a, { fallbackToExchange: true, replyDeadline });
    const { orderId, ...foresterSteps } = requestPile(target);
    const { version } = getOrder(orderId).order;
    const passDeadline = () =>
      orders.putOrder(applyReplyDeadline(getOrder(orderId), orders, buildStepMetadata(replyDeadline))!);
    const steps = { ...foresterSteps, passDeadline };
    for (const stepName of stepNames) steps[stepName]();

    submitChange(users.driverA, { kind: 'acceptAssignment', orderId }, version);

    expect(getStatus(orderId)).toBe('accepted');
    expect(isNoticeVisible(orderId, users.driverA)).toBe(expectedNotice);
  });
});
