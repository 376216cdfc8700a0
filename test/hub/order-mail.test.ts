import { randomUUID } from 'node:crypto';
import { deleteJobs } from '@stammweg/backend/src/common/job-repository';
import { enqueueJobs } from '@stammweg/backend/src/common/jobs';
import { bundleNotificationsJob } from '@stammweg/backend/src/notifications/notification-service';
import { startMailCatcher, type MailCatcher } from '@stammweg/dev/mail/mail-catcher';
import type { TransportTarget, User } from '@stammweg/domain';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import {
  buildHarvestReport,
  buildHaulierTarget,
  buildPile,
  buildTransportDraft,
  EXCHANGE_TARGET,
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
    expect(await receiveSubjects()).toEqual({ client: 'Order declined', dispatcher: 'Order declined' });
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
    expect(mail.text).toMatch(/Neuer Einschlagsauftrag:\n- F-\d+ · Müllerschlag · 12,5 fm/);
  });

  test('on ready timber gives the reported quantity', async () => {
    await scenario.createHarvestedOrder({
      lines: [buildPile({ quantity: 70 }), buildPile({ number: '002', quantity: 55.25 })],
    });
    const [mail] = await receiveMail(scenario.users.dispatcher);
    expect(mail.text).toContain('Müllerschlag · 125.25 fm');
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
