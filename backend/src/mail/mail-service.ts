import type { Database } from '../common/database';
import type { JobContext } from '../common/hub-context';
import { deleteJobs, listJobIdsWithFlag } from '../common/job-repository';
import { enqueueJobs, type JobDefinition } from '../common/jobs';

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

/** The backoff grows to six hours, so this spans about four weeks. The job then waits for the operator. */
export const MAX_MAIL_ATTEMPTS = 125;

/** Sends at once, so only a job may call it. */
export async function sendMail({ mailTransport }: JobContext, message: MailMessage): Promise<void> {
  await mailTransport.sendMail(message);
}

export const sendMailJob: JobDefinition<MailMessage> = {
  name: 'sendMail',
  maxAttempts: MAX_MAIL_ATTEMPTS,
  run: sendMail,
};

/** Queues `messages` in the caller's transaction. Each is retried until the SMTP server accepts it. */
export function enqueueMail(transaction: Database, ...messages: MailMessage[]): Promise<void> {
  const requests = messages.map((message) => ({ payload: message, flags: [message.to] }));
  return enqueueJobs(transaction, sendMailJob, requests);
}

/** Deletes the queued mail to `address`. A mail job has its recipient as a flag. */
export async function cancelMailTo(transaction: Database, address: string): Promise<void> {
  await deleteJobs(transaction, await listJobIdsWithFlag(transaction, address));
}
