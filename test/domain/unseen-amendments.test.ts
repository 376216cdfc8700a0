import { buildAmendChange, type OrderAggregate } from '@stammweg/domain';
import { describe, expect, it } from 'vitest';
import { buildFeedback, getDateInDays } from '../support/change-builders';
import { createRulesFixture } from './rules-fixture';

const { data, users, getOrder, submitChange, applyChanges, createFellingOrder, createTransport } =
  createRulesFixture();

describe('feedback on a line whose article changed meanwhile', () => {
  function submitFeedback() {
    const base = getOrder(createFellingOrder());
    const [{ id, articleCode, unit }] = base.lines;
    const beechLine = { id, articleCode: data.articles.beech.code, quantity: 90, unit: 'rm' as const };
    applyChanges(users.client, buildAmendChange(base, { lines: [beechLine] })!);
    submitChange(
      users.forester,
      buildFeedback(base.order.id, id, { line: { articleCode, unit } }),
      base.order.version,
    );
    return getOrder(base.order.id);
  }

  it('keeps the article and unit that the forester saw', () => {
    expect(submitFeedback().feedback).toMatchObject([
      { quantityDone: 40, formerLine: { articleCode: data.articles.spruce.code, unit: 'fm' } },
    ]);
  });

  it('does not count towards the new article', () => {
    const { feedback, lines } = submitFeedback();
    expect(feedback[0].lineId).not.toBe(lines[0].id);
  });

  it('can be cleared', () => {
    const { order, feedback } = submitFeedback();

    applyChanges(users.forester, buildFeedback(order.id, feedback[0].lineId, { quantityDone: 0, hours: 0 }));

    expect(getOrder(order.id).feedback).toMatchObject([{ id: feedback[0].id, quantityDone: 0, hours: 0 }]);
  });

  it('cannot be given a new quantity', () => {
    const { order, feedback } = submitFeedback();

    const result = submitChange(users.forester, buildFeedback(order.id, feedback[0].lineId), order.version);

    expect(result).toMatchObject({ status: 'rejected', reason: { code: 'unknownLine' } });
  });
});

it('scheduling conflicts with dates that the client changed meanwhile', () => {
  const base = getOrder(createFellingOrder());
  applyChanges(users.client, buildAmendChange(base, { plannedEnd: getDateInDays(40) })!);
  const window = { plannedStart: getDateInDays(1), plannedEnd: getDateInDays(5) };

  const result = submitChange(
    users.forester,
    { kind: 'scheduleWork', orderId: base.order.id, ...window },
    base.order.version,
  );

  expect(result.status).toBe('conflict');
});

describe('new terms for an order that is a draft on the device', () => {
  function submitDraftEdit(base: OrderAggregate) {
    const draft = { ...base, order: { ...base.order, status: 'draft' as const } };
    return submitChange(
      users.dispatcher,
      buildAmendChange(draft, { plannedEnd: getDateInDays(40) })!,
      base.order.version,
    );
  }

  it('conflict if a haulier has accepted it meanwhile', () => {
    const base = getOrder(createTransport());
    applyChanges(users.driverA, { kind: 'acceptAssignment', orderId: base.order.id });
    expect(submitDraftEdit(base).status).toBe('conflict');
  });

  it("apply if only the user's own dispatch has overtaken them", () => {
    expect(submitDraftEdit(getOrder(createTransport())).status).toBe('ok');
  });
});
