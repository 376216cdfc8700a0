import { randomUUID } from 'node:crypto';
import { buildAmendChange, changeSchema, type Change } from '@stammweg/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { buildHarvestReport, buildItem, buildTransportDraft } from '../../support/change-builders';
import { startTestHub, type TestHub } from '../../support/test-hub';
import { listOutcomes, reserveNumbers } from '../hub-fixture';
import { INVALID_VALUES, listVariants } from '../invalid-values';
import { CHANGE_MATRIX, type ChangeCase, type Target } from './change-matrix';
import { createRegion, READERS_BY_TYPE, RELATIONS, type Region, type Relation } from './relations';

let hub: TestHub;
let region: Region;

beforeAll(async () => {
  hub = await startTestHub();
  region = await createRegion(hub);
});
afterAll(() => hub.stop());

async function pullTarget(orderId: string): Promise<Target> {
  return { ...(await region.sessions.owner.pullOrder(orderId)), orderId };
}

async function createTarget({ type, buildSteps }: ChangeCase['stage']) {
  const { owner, forester, haulier } = region.sessions;
  const { orderId, reassignment } = await region.createAssignedOrder(type);
  await owner.applyChanges([reassignment]);
  await (type === 'felling' ? forester : haulier).applyChanges(buildSteps(await pullTarget(orderId)));
  const target = await pullTarget(orderId);
  if (target.order.status !== 'draft') return target;

  // A declined order has lost its forester, and cannot be sent without one.
  await owner.applyChanges([buildAmendChange(target, { foresterId: forester.user.id })!]);
  return pullTarget(orderId);
}

/** Returns the item's result without its id. */
async function submitChange(relation: Relation, change: Change, version: number) {
  const { results } = await region.sessions[relation].sync([buildItem(change, version)]);
  const { id, ...result } = results[0];
  return result;
}

test('the matrix covers every change kind', () => {
  const kinds = changeSchema.options.map((option) => option.shape.kind.value);
  expect(Object.keys(CHANGE_MATRIX).sort()).toEqual(kinds.sort());
});

// The tests of one kind share an order, so the one that changes it comes last.
describe.each(Object.entries(CHANGE_MATRIX))('%s', (kind, { stage, allowed, build }) => {
  const formerAssignee = stage.type === 'felling' ? 'formerForester' : 'formerHaulier';
  const buildChange = (changeTarget: Target) => ({ ...build(changeTarget), kind }) as Change;
  let target: Target;

  beforeAll(async () => {
    target = await createTarget(stage);
  });

  test('is refused without effect from every other relation', async () => {
    for (const relation of RELATIONS.filter((candidate) => !allowed.includes(candidate))) {
      const version = relation === formerAssignee ? target.order.version : 0;
      expect
        .soft((await submitChange(relation, buildChange(target), version)).status, relation)
        .toBe('rejected');
    }
    expect(await pullTarget(target.orderId)).toEqual(target);
  });

  test('is answered for an invisible order as for a missing one', async () => {
    const orderId = randomUUID();
    const missingTarget = { ...target, orderId, order: { ...target.order, id: orderId } };
    const { version } = target.order;
    for (const relation of RELATIONS.filter(
      (candidate) => !READERS_BY_TYPE[stage.type].includes(candidate),
    )) {
      const items = [target, missingTarget].map((itemTarget) => buildItem(buildChange(itemTarget), version));
      const [result, missingResult] = (await region.sessions[relation].sync(items)).results;
      expect.soft(result, relation).toEqual({ ...missingResult, id: result.id });
    }
  });

  test('sent late by the former assignee changes no field or status', async () => {
    await submitChange(formerAssignee, buildChange(target), 0);
    const { version, updatedAt, needsReview, ...fields } = target.order;
    const { events, lines, report, transmissions } = target;
    expect(await pullTarget(target.orderId)).toMatchObject({
      order: fields,
      events,
      lines,
      report,
      transmissions,
    });
  });

  test('is refused with a forged orgId, userId or status', async () => {
    const forgeries = [
      { orgId: region.organisations.stranger.id },
      { userId: region.users.client.id },
      { status: 'closed' },
    ];
    const items = forgeries.map((forgery) => buildItem({ ...buildChange(target), ...forgery }));
    const { results } = await region.sessions.owner.sync(items);
    expect(listOutcomes(results)).toEqual(forgeries.map(() => 'invalidInput'));
  });

  test('is refused with an invalid value in any field', async () => {
    const { id, ...item } = buildItem(buildChange(target));
    const items = INVALID_VALUES.flatMap((value) => listVariants(item, value)).map((variant) => ({
      ...(variant as object),
      id,
    }));
    const { results } = await region.sessions.owner.sync(items);
    expect(new Set(listOutcomes(results))).toEqual(new Set(['invalidInput']));
  });

  test.each(allowed)('is applied for %s', async (relation) => {
    expect(await submitChange(relation, buildChange(target), target.order.version)).toMatchObject({
      status: 'ok',
    });
  });
});

describe("a stranger's own order cannot refer to", () => {
  async function submitStrangerDraft(fields: object, links: object = {}) {
    const { id } = region.locations.strangerSite;
    const draft = buildTransportDraft(region, { locationId: id, destinationId: null, ...fields });
    return listOutcomes(await region.sessions.stranger.submitChanges([{ ...draft, ...links }]))[0];
  }

  test.each(['locationId', 'destinationId'])("another organisation's site as %s", async (field) => {
    expect(await submitStrangerDraft({ [field]: region.locations.mill.id })).toBe('unknownLocation');
  });

  test("another organisation's forester", async () => {
    expect(await submitStrangerDraft({ foresterId: region.users.forester.id }, { type: 'felling' })).toBe(
      'unknownForester',
    );
  });

  test("another organisation's pile", async () => {
    const { orderId } = await region.createAssignedOrder('felling');
    const change = buildHarvestReport(orderId);
    await region.sessions.formerForester.applyChanges([change]);
    const source = { type: 'order', orderId, pileId: change.report.lines[0].id };
    expect(await submitStrangerDraft({}, { source })).toBe('orderNotFound');
  });

  test("another organisation's order as its original", async () => {
    const { orderId } = await region.createAssignedOrder('transport');
    expect(await submitStrangerDraft({}, { copiedFromId: orderId })).toBe('orderNotFound');
  });

  test("another organisation's order as its own id", async () => {
    const { orderId } = await region.createAssignedOrder('transport');
    expect(await submitStrangerDraft({}, { orderId })).toBe('idInUse');
  });

  test("another organisation's delivery number", async () => {
    const [deliveryNumber] = await reserveNumbers(region.sessions.owner, 1);
    expect(await submitStrangerDraft({}, { deliveryNumber })).toBe('deliveryNumberUnavailable');
  });
});
