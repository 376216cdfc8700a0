import { sendSignInCodeJob } from './auth/sign-in-code-service';
import type { JobDefinition } from './common/jobs';
import { sendMailJob } from './mail/mail-service';
import { cleanUpJob } from './maintenance/maintenance-service';

/** Every background job of the hub. */
export const HUB_JOBS: JobDefinition[] = [sendMailJob, sendSignInCodeJob, cleanUpJob];
