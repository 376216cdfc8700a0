import { startMailCatcher, type MailCatcher } from '@stammweg/dev/mail/mail-catcher';
import type { ChangeOfKind } from '@stammweg/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { buildHarvestReport } from '../support/change-builders';
import { flushMailQueue } from '../support/job-queue';
import { createScenario, type Scenario } from '../support/scenario';
import { startTestHub, type TestHub } from '../support/test-hub';
import { buildSendChange } from './send-change';

let mailCatcher: MailCatcher;
let hub: TestHub;
let scenario: Scenario;

beforeAll(async () => {
  mailCatcher = await startMailCatcher();
  hub = await startTestHub({ SMTP_URL: mailCatcher.smtpUrl });
  scenario = await createScenario(hub);
});
afterAll(async () => {
  await hub.stop();
  await mailCatcher.stop();
});

/** The report and the request to send it arrive in one batch, as from a device that was offline. */
async function reportAndSend(overrides: Partial<ChangeOfKind<'sendDocument'>> = {}) {
  const change = buildSendChange(await scenario.createFellingOrder(), overrides);
  await scenario.applyChanges(scenario.users.forester, buildHarvestReport(change.orderId), change);
  return change;
}

async function receiveMail({ recipientEmail }: ChangeOfKind<'sendDocument'>) {
  await flushMailQueue(hub.database);
  return mailCatcher.findMessagesTo(recipientEmail);
}

test('mails the file and a PDF in the chosen language', async () => {
  const [mail] = await receiveMail(await reportAndSend());
  expect(mail.subject).toMatch(/^Bereitstellungsmeldung F-\d+/);
  expect(mail.parsed.attachments.map(({ content }) => content.toString('latin1', 0, 5))).toEqual([
    '{"doc',
    '%PDF-',
  ]);
});

describe('the notice that a revision was replaced', () => {
  const NOTICE = 'This revision has been replaced by revision 2.';

  async function mailCorrectedReport(sequence: number) {
    const { orderId, pile } = await scenario.createHarvestedOrder();
    const correction = buildHarvestReport(orderId, { lines: [{ ...pile, quantity: 90 }] });
    await scenario.applyChanges(scenario.users.forester, correction);
    const change = buildSendChange(orderId, { sequence, language: 'en' });
    await scenario.applyChanges(scenario.users.forester, change);
    const [mail] = await receiveMail(change);
    return mail;
  }

  test('is in the mail', async () => {
    expect((await mailCorrectedReport(1)).text).toContain(NOTICE);
  });

  test('is in the PDF', async () => {
    const [, pdf] = (await mailCorrectedReport(1)).parsed.attachments;
    expect(pdf.content.includes(NOTICE)).toBe(true);
  });

  test('is omitted for the latest revision', async () => {
    expect((await mailCorrectedReport(2)).text).not.toContain('replaced');
  });
});

test('gives each transmission its own transaction id', async () => {
  const change = await reportAndSend();
  const [mail] = await receiveMail(change);
  expect(JSON.parse(mail.parsed.attachments[0].content.toString()).document.meta.transaction_id).toBe(
    change.transmissionId,
  );
});

test('shows on the order which revision has left', async () => {
  const change = await reportAndSend();
  await receiveMail(change);
  expect((await scenario.pullOrder(change.orderId)).transmissions).toMatchObject([
    { recipientEmail: change.recipientEmail, sequence: 1, status: 'sent' },
  ]);
});

test('shows an address that the mail server refuses as failed', async () => {
  const change = await reportAndSend({ recipientEmail: 'nobody@mill.invalid' });
  await receiveMail(change);
  expect((await scenario.pullOrder(change.orderId)).transmissions).toMatchObject([{ status: 'failed' }]);
});

test('retries until the mail server is back', async () => {
  await mailCatcher.stop();
  const change = await reportAndSend();
  const failedJobs = hub
    .database('graphileWorker.jobs')
    .where({ taskIdentifier: 'sendDocument' })
    .whereNotNull('lastError');
  await expect.poll(() => failedJobs.clone(), { timeout: 30_000 }).toHaveLength(1);
  mailCatcher = await startMailCatcher(mailCatcher.port);
  expect(await receiveMail(change)).toHaveLength(1);
});
