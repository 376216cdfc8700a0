import { sendSignInCodeJob } from './auth/sign-in-code-service';
import type { JobContext } from './common/hub-context';
import { startJobRunner, type JobRunner } from './common/job-runner';
import type { JobDefinition } from './common/jobs';
import { sendDocumentJob } from './documents/document-mail-service';
import { postingExpiryJob, replyDeadlineJob } from './exchange/exchange-jobs';
import { sendMailJob } from './mail/mail-service';
import { cleanUpJob } from './maintenance/maintenance-service';
import { bundleNotificationsJob } from './notifications/notification-service';
import { automaticStepsJob } from './orders/order-jobs';
import { cleanUpSyncJob } from './sync/sync-jobs';

/** Every background job of the hub. */
const HUB_JOBS: JobDefinition[] = [
  sendMailJob,
  sendSignInCodeJob,
  sendDocumentJob,
  bundleNotificationsJob,
  cleanUpJob,
  replyDeadlineJob,
  postingExpiryJob,
  automaticStepsJob,
  cleanUpSyncJob,
];

/** Runs the jobs on the calling thread. */
export function startHubJobs(context: JobContext): JobRunner {
  return startJobRunner(context, HUB_JOBS);
}
