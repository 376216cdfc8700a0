import type { JobDefinition } from './common/jobs';
import { sendMailJob } from './mail/mail-service';

/** Every background job of the hub. */
export const HUB_JOBS: JobDefinition[] = [sendMailJob];
