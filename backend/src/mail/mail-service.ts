import { createTransport } from 'nodemailer';
import type { Database } from '../common/database';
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

async function sendMail(settings: HubSettings, message: MailMessage): Promise<void> {
  await createTransport(settings.smtpUrl).sendMail({ ...message, from: settings.mailFrom });
}

export const sendMailJob: JobDefinition<MailMessage> = {
  name: 'sendMail',
  maxAttempts: 1_000,
  run: ({ settings }, message) => sendMail(settings, message),
};

/** Queues `message` in the caller's transaction. It is retried until the SMTP server accepts it. */
export function enqueueMail(transaction: Database, message: MailMessage): Promise<void> {
  return enqueueJobs(transaction, sendMailJob, [{ payload: message }]);
}
