import { sub } from 'date-fns/sub';
import { deleteSessionsExpiredBefore } from '../auth/session-repository';
import { listPoolIdsLockedBefore, unlockWorkerPools } from '../common/job-repository';
import type { JobDefinition } from '../common/jobs';
import { deleteExpiredRateLimits } from '../common/rate-limit';

/** A device learns that its account was deactivated, and wipes its orders, only while its session exists. */
const EXPIRED_SESSION_RETENTION = { years: 1 };
/** No job runs this long, so an older lock is that of a killed process. The queue would wait four hours. */
const JOB_LOCK_TIMEOUT = { minutes: 10 };

export const cleanUpJob: JobDefinition = {
  name: 'cleanUp',
  schedule: '*/5 * * * *',
  async run({ database }) {
    const now = new Date();
    await unlockWorkerPools(database, await listPoolIdsLockedBefore(database, sub(now, JOB_LOCK_TIMEOUT)));
    await deleteSessionsExpiredBefore(database, sub(now, EXPIRED_SESSION_RETENTION));
    await deleteExpiredRateLimits(database);
  },
};
