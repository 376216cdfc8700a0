import { randomUUID } from 'node:crypto';
import { deleteJobs } from '@stammweg/backend/src/common/job-repository';
import { enqueueJobs } from '@stammweg/backend/src/common/jobs';
import { replyDeadlineJob } from '@stammweg/backend/src/exchange/exchange-jobs';
import { bundleNotificationsJob } from '@stammweg/backend/src/notifications/notification-service';
import { startMailCatcher, type MailCatcher } from '@stammweg/dev/mail/mail-catcher';
import type { ReportInput, TransportTarget, User } from '@stammweg/domain';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import {
  buildHarvestReport,
  buildHaulierTarget,
  buildPile,
  buildTransportDraft,
  EXCHANGE_TARGET,
  getDateInDays,
} from '../support/change-builders';
import { flushMailQueue } from '../support/job-queue';
import { createScenario, type Scenario } from '../support/scenario';
import { startTestHub, type TestHub } from '../support/test-hub';

let mailCatcher: MailCatcher;
let hub: TestHub;
let scenario: Scenario;

beforeAll(async () => {
  mailCatcher = await startMailCatcher();
  hub = await startTestHub({ SMTP_URL: mailCatcher.smtpUrl });
});
beforeEach(async () => {
  scenario = await createScenario(hub);
});
afterAll(async () => {
  await hub.stop();
  await mailCatcher.stop();
});

async function discardMail() {
  await flushMailQueue(hub.database);
  mailCatcher.messages.length = 0;
}

async function receiveMail(user: User) {
  await flushMailQueue(hub.database);
  return mailCatcher.findMessagesTo(user.email);
}

/** Returns the subject, without its order number, for each of the scenario's users who got mail. */
async function receiveSubjects() {
  await flushMailQueue(hub.database);
  return Object.fromEntries(
    Object.entries(scenario.users).flatMap(([key, { email }]) =>
      mailCatcher.findMessagesTo(email).map(({ subject }) => [key, subject.replace(/^[FT]-\d+: /, '')]),
    ),
  );
}

function reassignToHaulierB(orderId: string) {
  const target = buildHaulierTarget(scenario.hauliers.b);
  return scenario.applyChanges(scenario.users.dispatcher, { kind: 'dispatchTransport', orderId, target });
}

describe('mail goes to whoever has to act', () => {
  const ASSIGNED = 'New freight order, please accept or decline';
  const DECLINED = 'Order declined, please reassign it';

  test('on a new felling order', async () => {
    await scenario.createFellingOrder();
    expect(await receiveSubjects()).toEqual({ forester: 'New felling order' });
  });

  test('on a harvest report', async () => {
    await scenario.createHarvestedOrder();
    expect(await receiveSubjects()).toMatchObject({ dispatcher: 'Timber is ready for pickup' });
  });

  test('on an assignment', async () => {
    await scenario.createTransport();
    expect(await receiveSubjects()).toEqual({ driverA: ASSIGNED, otherDriverA: ASSIGNED });
  });

  test('on an acceptance', async () => {
    const orderId = await scenario.createTransport();
    await discardMail();
    await scenario.applyChanges(scenario.users.driverA, { kind: 'acceptAssignment', orderId });
    expect(await receiveSubjects()).toEqual({ dispatcher: 'Transport accepted' });
  });

  test('on an acceptance from the exchange', async () => {
    const orderId = await scenario.createTransport({ target: EXCHANGE_TARGET });
    const session = await scenario.getSession(scenario.users.driverB);
    await session.fetchBody(`/exchange/${orderId}/accept`, {});
    expect(await receiveSubjects()).toEqual({ dispatcher: 'Transport accepted' });
  });

  test('on a decline', async () => {
    const orderId = await scenario.createFellingOrder();
    await discardMail();
    await scenario.applyChanges(scenario.users.forester, {
      kind: 'declineOrder',
      orderId,
      note: 'Too steep',
    });
    expect(await receiveSubjects()).toEqual({ client: DECLINED, dispatcher: DECLINED });
  });

  test('on a cancellation', async () => {
    const orderId = await scenario.createTransport();
    await discardMail();
    await scenario.applyChanges(scenario.users.dispatcher, { kind: 'cancelOrder', orderId });
    expect(await receiveSubjects()).toEqual({ driverA: 'Order cancelled', otherDriverA: 'Order cancelled' });
  });
});

describe('order mail', () => {
  test('bundles the orders of a bulk action', async () => {
    const drafts = [1, 2, 3].map(() => buildTransportDraft(scenario));
    const target = buildHaulierTarget(scenario.hauliers.a);
    const assignments = drafts.map(({ orderId }) => ({
      kind: 'dispatchTransport' as const,
      orderId,
      target,
    }));
    await scenario.applyChanges(scenario.users.dispatcher, ...drafts, ...assignments);
    expect(await receiveMail(scenario.users.driverA)).toMatchObject([{ subject: 'News on 3 orders' }]);
  });

  test("is in the recipient's language", async () => {
    const session = await scenario.getSession(scenario.users.forester);
    await session.fetchBody('/account/preferences', { language: 'de' });
    await scenario.createFellingOrder({ quantity: 12.5 });
    const [mail] = await receiveMail(session.user);
    expect(mail.text).toMatch(/Neuer Einschlagsauftrag:\n- F-\d+ · Müllerschlag · 12,5 Fm/);
  });

  test('on ready timber gives the reported quantity', async () => {
    await scenario.createHarvestedOrder({
      lines: [buildPile({ quantity: 70 }), buildPile({ number: '002', quantity: 55.25 })],
    });
    const [mail] = await receiveMail(scenario.users.dispatcher);
    expect(mail.text).toContain('Müllerschlag · 125.25 fm');
  });

  test('on ready timber omits the dates of the felling', async () => {
    await scenario.createHarvestedOrder();
    const [mail] = await receiveMail(scenario.users.dispatcher);
    expect(mail.text).toContain('Müllerschlag · 100 fm\n');
  });

  test('can be switched off', async () => {
    const session = await scenario.getSession(scenario.users.forester);
    await session.fetchBody('/account/preferences', { emailNotifications: false });
    await scenario.createFellingOrder();
    expect(await receiveSubjects()).toEqual({});
  });

  test('holds no description', async () => {
    await scenario.createFellingOrder({ serviceDescription: 'Gate code 4711' });
    const [mail] = await receiveMail(scenario.users.forester);
    expect(mail.text).not.toContain('Gate code');
  });

  test('tells a replaced haulier only the order number', async () => {
    await reassignToHaulierB(await scenario.createTransport());
    const mail = (await receiveMail(scenario.users.driverA)).at(-1);
    expect(mail?.text).toMatch(/no longer assigned to you:\n- T-\d+\n/);
  });
});

describe('mail after a report correction', () => {
  const HELD_BACK = 'Timber is held back by the forester, no pickup for now';
  const POSTING_HELD_BACK = 'Taken off the freight exchange, please post again once the timber is released';
  const PILE_REDUCED = 'Pile is now smaller than requested, please reduce or cancel the transport';

  /** Requests 80 fm of a pile of 100 fm. */
  async function requestPile() {
    const { orderId, source, pile } = await scenario.createHarvestedOrder();
    const transportId = await scenario.createAcceptedTransport({ source, quantity: 80 });
    async function correctReport(overrides: Partial<ReportInput>) {
      await discardMail();
      const correction = buildHarvestReport(orderId, { lines: [pile], ...overrides });
      await scenario.applyChanges(scenario.users.forester, correction);
    }
    return { orderId, pile, transportId, correctReport };
  }

  async function extendWindow(orderId: string) {
    const { plannedEnd } = (await scenario.pullOrder(orderId)).order;
    await scenario.applyChanges(scenario.users.dispatcher, {
      kind: 'amendOrder',
      orderId,
      fields: { plannedEnd: getDateInDays(20) },
      baseFields: { plannedEnd },
    });
  }

  test('tells the dispatcher and the haulier that timber is held back', async () => {
    const { correctReport } = await requestPile();
    await correctReport({ readyForPickup: false });
    expect(await receiveSubjects()).toEqual({
      dispatcher: HELD_BACK,
      driverA: HELD_BACK,
      otherDriverA: HELD_BACK,
    });
  });

  function dispatchTransport(orderId: string, target: TransportTarget) {
    return scenario.applyChanges(scenario.users.dispatcher, { kind: 'dispatchTransport', orderId, target });
  }

  test('tells a haulier who gets the order later that its timber is held back', async () => {
    const { transportId, correctReport } = await requestPile();
    await correctReport({ readyForPickup: false });
    await dispatchTransport(transportId, buildHaulierTarget(scenario.hauliers.b));
    const [mail] = await receiveMail(scenario.users.driverB);
    expect(mail.text).toContain(HELD_BACK);
  });

  test('tells the dispatcher that a posting of held-back timber has left the exchange', async () => {
    const { transportId, correctReport } = await requestPile();
    await dispatchTransport(transportId, EXCHANGE_TARGET);
    await correctReport({ readyForPickup: false });
    expect(await receiveSubjects()).toEqual({ dispatcher: `${HELD_BACK}; ${POSTING_HELD_BACK}` });
  });

  test('reminds the dispatcher of a former posting when its timber is released', async () => {
    const { transportId, correctReport } = await requestPile();
    await dispatchTransport(transportId, EXCHANGE_TARGET);
    await correctReport({ readyForPickup: false });
    await correctReport({ readyForPickup: true });
    const [mail] = await receiveMail(scenario.users.dispatcher);
    expect(mail.text).toContain('Transport request needs a haulier');
  });

  test('is not sent for a cancelled transport', async () => {
    const { transportId, correctReport } = await requestPile();
    await scenario.applyChanges(scenario.users.dispatcher, { kind: 'cancelOrder', orderId: transportId });
    await correctReport({ readyForPickup: false });
    expect(await receiveSubjects()).toEqual({});
  });

  test('tells the haulier that timber is released again', async () => {
    const { correctReport } = await requestPile();
    await correctReport({ readyForPickup: false });
    await correctReport({ readyForPickup: true });
    expect(await receiveSubjects()).toMatchObject({ driverA: 'Timber is ready for pickup' });
  });

  test('tells the dispatcher that a pile no longer covers its requests', async () => {
    const { pile, correctReport } = await requestPile();
    await correctReport({ lines: [{ ...pile, quantity: 79 }] });
    expect(await receiveSubjects()).toEqual({ dispatcher: PILE_REDUCED });
  });

  test('keeps a hold-back that is followed by new terms', async () => {
    const { transportId, correctReport } = await requestPile();
    await correctReport({ readyForPickup: false });
    await extendWindow(transportId);
    const [mail] = await receiveMail(scenario.users.driverA);
    expect(mail.text).toContain(HELD_BACK);
  });

  test('keeps a request to confirm that is followed by a release', async () => {
    const { orderId, transportId, correctReport } = await requestPile();
    await correctReport({ readyForPickup: false });
    await extendWindow(transportId);
    await scenario.applyChanges(scenario.users.forester, { kind: 'releaseTimber', orderId });
    const [mail] = await receiveMail(scenario.users.driverA);
    expect(mail.text).toContain('please confirm again');
  });

  test('names both a reduced pile and a hold-back in its subject', async () => {
    const { pile, correctReport } = await requestPile();
    await correctReport({ lines: [{ ...pile, quantity: 79 }], readyForPickup: false });
    expect(await receiveSubjects()).toMatchObject({
      dispatcher: `${PILE_REDUCED}; ${HELD_BACK}`,
    });
  });

  test('does not tell the haulier of a hold-back that has ended', async () => {
    const { orderId, correctReport } = await requestPile();
    await correctReport({ readyForPickup: false });
    await scenario.applyChanges(scenario.users.forester, { kind: 'releaseTimber', orderId });
    expect(await receiveSubjects()).toMatchObject({ driverA: 'Timber is ready for pickup' });
  });

  test('announces no timber for a transport that was cancelled meanwhile', async () => {
    const { transportId, correctReport } = await requestPile();
    await correctReport({ readyForPickup: false });
    await correctReport({ readyForPickup: true });
    await scenario.applyChanges(scenario.users.dispatcher, { kind: 'cancelOrder', orderId: transportId });
    expect(await receiveSubjects()).toMatchObject({ driverA: 'Order cancelled' });
  });

  test('is not sent while the pile covers its requests', async () => {
    const { pile, correctReport } = await requestPile();
    await correctReport({ lines: [{ ...pile, quantity: 80 }] });
    expect(await receiveSubjects()).toEqual({});
  });
});

describe('mail on an assignment with a fallback', () => {
  const REPLY_DEADLINE = '2099-06-30T12:00:00.000Z';

  function createAssignment() {
    const fallback = { fallbackToExchange: true, replyDeadline: REPLY_DEADLINE };
    return scenario.createTransport({ target: buildHaulierTarget(scenario.hauliers.a, fallback) });
  }

  test("gives the haulier the reply deadline in the hub's time zone", async () => {
    await createAssignment();
    const [mail] = await receiveMail(scenario.users.driverA);
    expect(mail.text).toContain('answer by 30 Jun 2099, 14:00');
  });

  test('says that a decline has posted it', async () => {
    const orderId = await createAssignment();
    await discardMail();
    await scenario.applyChanges(scenario.users.driverA, { kind: 'declineOrder', orderId, note: 'No truck' });
    expect(await receiveSubjects()).toEqual({
      dispatcher: 'Order declined, now on the freight exchange',
      otherDriverA: 'Order is no longer assigned to you',
    });
  });

  test('says that the reply deadline has passed', async () => {
    const orderId = await createAssignment();
    await discardMail();
    await replyDeadlineJob.run(hub.context, { orderId, dueAt: REPLY_DEADLINE });
    expect(await receiveSubjects()).toMatchObject({
      dispatcher: 'Order not answered in time, now on the freight exchange',
      driverA: 'Order not answered in time, no longer assigned to you',
    });
  });
});

describe('mail after a split', () => {
  /** Halves the order, and returns its number. Without `target` the parts keep its assignee. */
  async function splitOrder(orderId: string, target: TransportTarget | null = null) {
    const { order } = await scenario.pullOrder(orderId);
    const quantity = order.quantity / 2;
    const parts = [randomUUID(), randomUUID()].map((id) => ({ id, quantity, deliveryNumber: null, target }));
    await discardMail();
    await scenario.applyChanges(scenario.users.dispatcher, { kind: 'splitOrder', orderId, parts });
    return order.number;
  }

  test.each([
    ['forester', () => scenario.createFellingOrder()],
    ['driverA', () => scenario.createTransport()],
  ] as const)('tells %s which order the parts come from', async (userName, createOrder) => {
    const number = await splitOrder(await createOrder());
    const [mail] = await receiveMail(scenario.users[userName]);
    expect(mail.text).toContain(`Order was split and no longer applies:\n- ${number}\n`);
    expect(mail.text.match(/(?<=split from ).*/g)).toEqual([number, number]);
  });

  test('tells a haulier who keeps no part that the order was split', async () => {
    await splitOrder(await scenario.createTransport(), EXCHANGE_TARGET);
    expect(await receiveSubjects()).toMatchObject({ driverA: 'Order was split and no longer applies' });
  });

  test('does not name the original to a haulier who never had it', async () => {
    const number = await splitOrder(
      await scenario.createTransport(),
      buildHaulierTarget(scenario.hauliers.b),
    );
    const [mail] = await receiveMail(scenario.users.driverB);
    expect(mail.text).not.toContain(number);
  });
});

test('a late harvest report on a cancelled order announces no timber', async () => {
  const orderId = await scenario.createFellingOrder();
  const forester = await scenario.getSession(scenario.users.forester);
  await forester.sync();
  await scenario.applyChanges(scenario.users.client, { kind: 'cancelOrder', orderId });
  await discardMail();

  await forester.submitChanges([buildHarvestReport(orderId)]);

  expect(await receiveSubjects()).toEqual({});
});

test('a job that release 1.0.0 stored mails its one user', async () => {
  const { driverA } = scenario.users;
  await scenario.createTransport();
  await deleteJobs(hub.database, await hub.database('graphileWorker.jobs').pluck('id'));
  await enqueueJobs(hub.database, bundleNotificationsJob, [{ payload: { userId: driverA.id } }]);

  expect(Object.keys(await receiveSubjects())).toEqual(['driverA']);
});
