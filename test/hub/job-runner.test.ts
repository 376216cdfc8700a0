import { connectDatabase } from '@stammweg/backend/src/common/database';
import { enqueueJobs } from '@stammweg/backend/src/common/jobs';
import { sendMailJob } from '@stammweg/backend/src/mail/mail-service';
import { startMailCatcher } from '@stammweg/dev/mail/mail-catcher';
import { expect, onTestFinished, test } from 'vitest';
import { runOnServer } from '../support/test-database';
import { createHubEnvironment, startHubProcess } from '../support/test-hub';

const MAIL_COUNT = 30;
const POLL_OPTIONS = { timeout: 30_000, interval: 5 };

test('the hub delivers all mail although its database connections are cut repeatedly', async () => {
  const mailCatcher = await startMailCatcher();
  const { environment, databaseName, dispose } = await createHubEnvironment({
    SMTP_URL: mailCatcher.smtpUrl,
  });
  const hub = await startHubProcess(environment);
  onTestFinished(async () => {
    await hub.stop();
    await dispose();
    await mailCatcher.stop();
  });
  const database = connectDatabase({ databaseUrl: environment.DATABASE_URL, databasePoolSize: 1 });
  const requests = Array.from({ length: MAIL_COUNT }, (_, index) => ({
    payload: { to: 'driver@test.example', subject: `Mail ${index}`, text: 'Text' },
  }));
  await enqueueJobs(database, sendMailJob, requests).finally(() => database.destroy());
  const countDeliveredMails = () => new Set(mailCatcher.messages.map(({ subject }) => subject)).size;

  for (const deliveredCount of [5, 10, 15, 20]) {
    await expect.poll(countDeliveredMails, POLL_OPTIONS).toBeGreaterThanOrEqual(deliveredCount);
    await runOnServer(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = '${databaseName}' and usename = current_user`,
    );
  }

  await expect.poll(countDeliveredMails, POLL_OPTIONS).toBe(MAIL_COUNT);
});
