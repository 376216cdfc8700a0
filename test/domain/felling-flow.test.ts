import {
  buildAmendChange,
  calculateLineProgress,
  listAvailableActions,
  listReleasedPiles,
} from '@stammweg/domain';
import { describe, expect, it } from 'vitest';
import {
  buildDeliveredLoad,
  buildFeedback,
  buildFellingDraft,
  buildHarvestReport,
  buildPile,
  buildTransportDraft,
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
  createFellingOrder,
  createHarvestedOrder,
} = fixture;

function addFeedback(orderId: string, overrides = {}) {
  return submitChange(users.forester, buildFeedback(orderId, getOrder(orderId).lines[0].id, overrides));
}

function deliverTransport(orderId: string) {
  applyChanges(users.driverA, ...buildDeliveredLoad(getOrder(orderId).order, { isLast: true }));
}

describe('felling order', () => {
  it('keeps both sent and received on the timeline', () => {
    const statuses = getOrder(createFellingOrder()).events.map((event) => event.status);
    expect(statuses).toEqual(['draft', 'sent', 'received']);
  });

  it.each(['foresterId', 'plannedStart', 'plannedEnd'])('cannot be sent without %s', (field) => {
    const draft = buildFellingDraft(data, { [field]: null });
    applyChanges(users.client, draft);
    const result = submitChange(users.client, { kind: 'sendFellingOrder', orderId: draft.orderId });
    expect(result).toMatchObject(buildRejectedResult('fieldRequired', field));
  });

  it('is scheduled with the dates that the forester sets', () => {
    const orderId = createFellingOrder();
    const window = { plannedStart: getDateInDays(3), plannedEnd: getDateInDays(4) };
    applyChanges(users.forester, { kind: 'scheduleWork', orderId, ...window });
    expect(getOrder(orderId).order).toMatchObject({ status: 'scheduled', ...window });
  });

  it('returns to draft with the reason when the forester declines', () => {
    const orderId = createFellingOrder();
    applyChanges(users.forester, { kind: 'declineOrder', orderId, note: 'No crew in March' });
    expect(getOrder(orderId).order).toMatchObject({ status: 'draft', foresterId: null });
    expect(getOrder(orderId).events.at(-1)).toMatchObject({ action: 'decline', note: 'No crew in March' });
  });

  it('goes back to received when a dispatcher replaces its forester', () => {
    const orderId = createFellingOrder();
    applyChanges(users.forester, {
      kind: 'scheduleWork',
      orderId,
      plannedStart: getDateInDays(1),
      plannedEnd: getDateInDays(2),
    });
    applyChanges(
      users.dispatcher,
      buildAmendChange(getOrder(orderId), { foresterId: users.otherForester.id })!,
    );
    expect(getOrder(orderId).order).toMatchObject({ status: 'received', foresterId: users.otherForester.id });
  });

  it('cannot be cancelled by the client once work has started', () => {
    const orderId = createFellingOrder();
    addFeedback(orderId);
    expect(listAvailableActions(getOrder(orderId), users.client)).not.toContain('cancel');
  });
});

describe('daily feedback', () => {
  it('moves a received order through scheduled to inProgress', () => {
    const orderId = createFellingOrder();
    addFeedback(orderId);
    expect(
      getOrder(orderId)
        .events.slice(-2)
        .map((event) => event.status),
    ).toEqual(['scheduled', 'inProgress']);
  });

  it('edits the first entry when line, user and date repeat', () => {
    const orderId = createFellingOrder();
    addFeedback(orderId, { quantityDone: 40 });
    addFeedback(orderId, { quantityDone: 55 });
    expect(getOrder(orderId).feedback).toMatchObject([{ quantityDone: 55 }]);
  });

  it('accepts hours with a quantity of 0', () => {
    expect(addFeedback(createFellingOrder(), { quantityDone: 0, hours: 2 }).status).toBe('ok');
  });

  it.each([
    [60, false],
    [60.01, true],
  ])('with 40 + %d of 100 planned reports exceedsPlan %s', (quantityDone, expected) => {
    const orderId = createFellingOrder();
    addFeedback(orderId, { quantityDone: 40, date: getDateInDays(-1) });
    addFeedback(orderId, { quantityDone });
    expect(calculateLineProgress(getOrder(orderId))[0].exceedsPlan).toBe(expected);
  });
});

describe('harvest report', () => {
  it('accepts an article that the order did not plan', () => {
    const { orderId } = createHarvestedOrder({ lines: [buildPile({ articleCode: 'BU-IS', unit: 'rm' })] });
    expect(getStatus(orderId)).toBe('harvested');
  });

  it('blocks transport while readyForPickup is off', () => {
    const { source } = createHarvestedOrder({ readyForPickup: false });
    const result = submitChange(users.dispatcher, buildTransportDraft(data, { source }));
    expect(result).toMatchObject(buildRejectedResult('timberNotReleased'));
  });

  it('allows transport after the forester releases the timber', () => {
    const { orderId, source } = createHarvestedOrder({ readyForPickup: false });
    applyChanges(users.forester, { kind: 'releaseTimber', orderId });
    expect(submitChange(users.dispatcher, buildTransportDraft(data, { source })).status).toBe('ok');
  });

  it('can be released by a forester who replaced its author', () => {
    const { orderId, pile } = createHarvestedOrder({ readyForPickup: false });
    applyChanges(
      users.dispatcher,
      buildAmendChange(getOrder(orderId), { foresterId: users.otherForester.id })!,
    );
    applyChanges(users.otherForester, { kind: 'releaseTimber', orderId });
    expect(listReleasedPiles(getOrder(orderId))).toEqual([pile]);
  });

  it('passes a corrected pile position on to its transport', () => {
    const { orderId, pile, source } = createHarvestedOrder();
    const transportId = fixture.createTransport({ source });
    applyChanges(
      users.forester,
      buildHarvestReport(orderId, { lines: [buildPile({ id: pile.id, lat: 49.5 })] }),
    );
    expect(getOrder(transportId).order.pileLat).toBe(49.5);
  });

  it('refuses a correction that removes a pile with a transport', () => {
    const { orderId, source } = createHarvestedOrder();
    fixture.createTransport({ source });
    expect(submitChange(users.forester, buildHarvestReport(orderId))).toMatchObject(
      buildRejectedResult('pileInUse'),
    );
  });
});

describe('closing a felling order', () => {
  it('waits for every linked transport', () => {
    const { orderId, source } = createHarvestedOrder();
    fixture.createTransport({ source, quantity: 50 });
    deliverTransport(fixture.createAcceptedTransport({ source, quantity: 50 }));
    expect(getStatus(orderId)).toBe('harvested');
  });

  it('ignores cancelled transports', () => {
    const { orderId, source } = createHarvestedOrder();
    const cancelledId = fixture.createTransport({ source, quantity: 50 });
    deliverTransport(fixture.createAcceptedTransport({ source, quantity: 50 }));
    applyChanges(users.dispatcher, { kind: 'cancelOrder', orderId: cancelledId });
    expect(getStatus(orderId)).toBe('closed');
  });

  it('does not happen when the only transport is cancelled', () => {
    const { orderId, source } = createHarvestedOrder();
    applyChanges(users.dispatcher, { kind: 'cancelOrder', orderId: fixture.createTransport({ source }) });
    expect(getStatus(orderId)).toBe('harvested');
  });

  it('leaves its piles ready for transport', () => {
    const { orderId, pile, source } = createHarvestedOrder();
    deliverTransport(fixture.createAcceptedTransport({ source, quantity: 25 }));
    expect(getStatus(orderId)).toBe('closed');
    expect(listReleasedPiles(getOrder(orderId))).toEqual([pile]);
  });
});

it('flags feedback for review if its line was amended while the forester was offline', () => {
  const aggregate = getOrder(createFellingOrder());
  const { id: orderId, version } = aggregate.order;
  const line = { id: aggregate.lines[0].id, articleCode: 'BU-IS', quantity: 60, unit: 't' as const };
  applyChanges(users.dispatcher, buildAmendChange(aggregate, { lines: [line] })!);

  submitChange(users.forester, buildFeedback(orderId, line.id), version);

  expect(getOrder(orderId)).toMatchObject({ order: { needsReview: true }, feedback: [{ isLate: true }] });
});
