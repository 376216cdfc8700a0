import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { queryRows } from '@stammweg/backend/src/common/database';
import { listFailedJobs } from '@stammweg/backend/src/common/job-repository';
import { enqueueMail, MAX_MAIL_ATTEMPTS } from '@stammweg/backend/src/mail/mail-service';
import { startMailCatcher, type MailCatcher } from '@stammweg/dev/mail/mail-catcher';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { buildSendChange } from '../eldat/send-change';
import { runHubCommand } from '../support/hub-command';
import { flushMailQueue } from '../support/job-queue';
import { createScenario } from '../support/scenario';
import { runOnServer } from '../support/test-database';
import { startTestHub, type TestHub } from '../support/test-hub';

const MESSAGE = { to: 'driver@test.example', subject: 'Subject', text: 'Text' };
const POLL_OPTIONS = { timeout: 30_000 };
let mailCatcher: MailCatcher;
let hub: TestHub;
let handleSmtpConnection: (socket: Socket) => void;

function refuseConnection(socket: Socket) {
  socket.end('421 Try again later\r\n');
}

function forwardConnection(socket: Socket) {
  pipeline(socket, connect(mailCatcher.port, '127.0.0.1'), socket, () => undefined);
}

beforeEach(async () => {
  mailCatcher = await startMailCatcher();
  handleSmtpConnection = refuseConnection;
  const smtpProxy = createServer((socket) => handleSmtpConnection(socket.on('error', () => undefined)));
  await once(smtpProxy.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtpProxy.address() as AddressInfo;
  hub = await startTestHub({ SMTP_URL: `smtp://127.0.0.1:${port}`, LOG_LEVEL: 'silent' });
  return async () => {
    await hub.stop();
    smtpProxy.close();
    await mailCatcher.stop();
  };
});

describe('while SMTP is down', () => {
  function waitForFailedJob() {
    return expect.poll(() => listFailedJobs(hub.database), POLL_OPTIONS).toHaveLength(1);
  }

  test('orders are processed', async () => {
    const scenario = await createScenario(hub);
    const { order } = await scenario.pullOrder(await scenario.createFellingOrder());
    expect(order.status).toBe('received');
  });

  test('mail waits, and is delivered once afterwards', async () => {
    await enqueueMail(hub.database, MESSAGE);
    await waitForFailedJob();
    handleSmtpConnection = forwardConnection;
    await flushMailQueue(hub.database);
    expect(mailCatcher.messages).toHaveLength(1);
  });

  test('the jobs command lists the failure', async () => {
    await enqueueMail(hub.database, MESSAGE);
    await waitForFailedJob();
    const { stdout } = await runHubCommand(['jobs'], hub.environment);
    expect(stdout).toMatch(/sendMail[^]*421 Try again later/);
  });

  test('the jobs command names the recipient', async () => {
    await enqueueMail(hub.database, MESSAGE);
    await waitForFailedJob();
    expect((await runHubCommand(['jobs'], hub.environment)).stdout).toContain(MESSAGE.to);
  });

  /** Waits until the job has failed, uses up its remaining attempts, and returns its id. */
  function exhaustJob(jobName: string) {
    return vi.waitUntil(async () => {
      const [job] = await queryRows<{ id: number }>(
        hub.database,
        `select id from graphile_worker.reschedule_jobs(
           array(select id from graphile_worker.jobs where task_identifier = :jobName and last_error is not null),
           attempts => :attempts
         )`,
        { jobName, attempts: MAX_MAIL_ATTEMPTS },
      );
      return job && String(job.id);
    }, POLL_OPTIONS);
  }

  test('mail without attempts left is delivered by a retry afterwards', async () => {
    await enqueueMail(hub.database, MESSAGE);
    const jobId = await exhaustJob('sendMail');
    handleSmtpConnection = forwardConnection;
    await runHubCommand(['jobs', 'retry', jobId], hub.environment);
    await expect.poll(() => mailCatcher.messages, POLL_OPTIONS).toHaveLength(1);
  });

  test('a document whose job is discarded shows as failed', async () => {
    const scenario = await createScenario(hub);
    const { orderId } = await scenario.createHarvestedOrder();
    await scenario.applyChanges(scenario.users.dispatcher, buildSendChange(orderId));
    await runHubCommand(['jobs', 'discard', await exhaustJob('sendDocument')], hub.environment);
    expect((await scenario.pullOrder(orderId)).transmissions).toMatchObject([{ status: 'failed' }]);
  });
});

describe('when the database is lost', () => {
  async function disconnectDatabase() {
    await runOnServer(`alter database ${hub.databaseName} allow_connections false`);
    await runOnServer(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity
       where datname = '${hub.databaseName}' and usename = current_user`,
    );
  }

  function reconnectDatabase() {
    return runOnServer(`alter database ${hub.databaseName} allow_connections true`);
  }

  async function fetchHealthStatus() {
    return (await fetch(`${hub.url}/health`)).status;
  }

  test('requests get a 503 until it is back', async () => {
    await disconnectDatabase();
    expect(await fetchHealthStatus()).toBe(503);
    await reconnectDatabase();
    await expect.poll(fetchHealthStatus, POLL_OPTIONS).toBe(200);
  });

  test('during a job, the job runs again afterwards', async () => {
    const smtpConnection = new Promise<Socket>((resolve) => (handleSmtpConnection = resolve));
    await enqueueMail(hub.database, MESSAGE);
    const socket = await smtpConnection;
    await disconnectDatabase();
    refuseConnection(socket);
    await once(socket.resume(), 'close');
    expect(await fetchHealthStatus()).toBe(503);

    handleSmtpConnection = forwardConnection;
    await reconnectDatabase();
    await expect.poll(() => mailCatcher.messages, POLL_OPTIONS).toHaveLength(1);
  });
});
