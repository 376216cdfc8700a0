import { canSeeOrder, filterOrderForReader, listAvailableActions } from '@stammweg/domain';
import { expect, it } from 'vitest';
import {
  buildFellingDraft,
  buildHaulierTarget,
  buildNote,
  EXCHANGE_TARGET,
} from '../support/change-builders';
import { buildRejectedResult, createRulesFixture } from './rules-fixture';

const fixture = createRulesFixture();
const { data, users, getOrder, submitChange, applyChanges, createFellingOrder, createTransport } = fixture;

function listReaders(orderId: string) {
  return Object.entries(users)
    .filter(([, user]) => canSeeOrder(getOrder(orderId).order, user))
    .map(([name]) => name);
}

function shareOrder(orderId: string, orgId: string) {
  return submitChange(users.client, { kind: 'shareOrder', orderId, addedOrgIds: [orgId], removedOrgIds: [] });
}

it('shows a felling order to its organisation and to the assigned forester only', () => {
  expect(listReaders(createFellingOrder())).toEqual(['client', 'dispatcher', 'forester']);
});

it('hides a draft from the forester that it names', () => {
  const draft = buildFellingDraft(data);
  applyChanges(users.client, draft);
  expect(listReaders(draft.orderId)).toEqual(['client', 'dispatcher']);
});

it("shows a freight order to all of the haulier's drivers", () => {
  expect(listReaders(createTransport())).toEqual(['client', 'dispatcher', 'driverA', 'otherDriverA']);
});

it('shows a posted request to no haulier', () => {
  expect(listReaders(createTransport({ target: EXCHANGE_TARGET }))).toEqual(['client', 'dispatcher']);
});

it('shares an order read-only', () => {
  const orderId = createFellingOrder();
  shareOrder(orderId, data.organisations.partner.id);
  expect(listReaders(orderId)).toContain('partner');
  expect(listAvailableActions(getOrder(orderId), users.partner)).toEqual([]);
});

it('refuses to share with an organisation that is no partner', () => {
  expect(shareOrder(createFellingOrder(), data.organisations.stranger.id)).toMatchObject(
    buildRejectedResult('unknownPartner'),
  );
});

it('gives a haulier no trace of their predecessor', () => {
  const orderId = fixture.createAcceptedTransport();
  applyChanges(users.driverA, buildNote(orderId, 'Adler was here'));
  applyChanges(users.dispatcher, buildNote(orderId, 'Adler is late'), {
    kind: 'dispatchTransport',
    orderId,
    target: buildHaulierTarget(data.hauliers.b),
    note: 'Adler has no truck',
  });

  const received = JSON.stringify(filterOrderForReader(getOrder(orderId), users.driverB));
  expect(received).toContain(orderId);
  for (const secret of ['Adler', data.hauliers.a.id, users.driverA.id])
    expect(received).not.toContain(secret);
});

it("keeps a note written offline in the predecessor's time from the next haulier", () => {
  const { id: orderId, version } = getOrder(createTransport()).order;
  applyChanges(users.dispatcher, {
    kind: 'dispatchTransport',
    orderId,
    target: buildHaulierTarget(data.hauliers.b),
  });
  submitChange(users.client, buildNote(orderId, 'Adler, please call'), version);
  expect(getOrder(orderId).notes).toHaveLength(1);
  expect(filterOrderForReader(getOrder(orderId), users.driverB)?.notes).toEqual([]);
});
