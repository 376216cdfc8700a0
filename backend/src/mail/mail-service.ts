import { createTransport } from 'nodemailer';
import type { Database } from '../common/database';
import { deleteJobs, listJobIdsWithFlag } from '../common/job-repository';
import { enqueueJobs, type JobDefinition } from '../common/jobs';
import type { HubSettings } from '../common/settings';

interface MailAttachment {
  filename: string;
  contentType: string;
  content: string;
  /** How `content` is encoded. Defaults to UTF-8 text. */
  encoding?: 'base64';
}

export interface MailMessage {
  to: string;
  replyTo?: string;
  subject: string;
  /** Mail is plain text only, so users' text needs no escaping. */
  text: string;
  attachments?: MailAttachment[];
}

const SMTP_CONNECT_TIMEOUT_MS = 10_000;
const SMTP_SOCKET_TIMEOUT_MS = 60_000;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** The backoff grows to six hours, so this spans about four weeks. The job then waits for the operator. */
export const MAX_MAIL_ATTEMPTS = 125;

/** Sends at once, so only a job may call it. Options in the query of `smtpUrl` override those below. */
export async function sendMail({ smtpUrl, mailFrom }: HubSettings, message: MailMessage): Promise<void> {
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: !LOOPBACK_HOSTS.includes(new URL(smtpUrl).hostname),
    connectionTimeout: SMTP_CONNECT_TIMEOUT_MS,
    socketTimeout: SMTP_SOCKET_TIMEOUT_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  await transport.sendMail({ ...message, from: mailFrom, headers: { 'Auto-Submitted': 'auto-generated' } });
}

export const sendMailJob: JobDefinition<MailMessage> = {
  name: 'sendMail',
  maxAttempts: MAX_MAIL_ATTEMPTS,
  run: ({ settings }, message) => sendMail(settings, message),
};

/** Queues `message` in the caller's transaction. It is retried until the SMTP server accepts it. */
export function enqueueMail(transaction: Database, message: MailMessage): Promise<void> {
  return enqueueJobs(transaction, sendMailJob, [{ payload: message, flags: [message.to] }]);
}

/** Deletes the queued mail to `address`. A mail job has its recipient as a flag. */
export async function cancelMailTo(transaction: Database, address: string): Promise<void> {
  await deleteJobs(transaction, await listJobIdsWithFlag(transaction, address));
}
