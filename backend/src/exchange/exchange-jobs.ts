import { tz } from '@date-fns/tz';
import { applyReplyDeadline, expirePosting, type EventOrigin } from '@stammweg/domain';
import { formatISO } from 'date-fns/formatISO';
import type { JobDefinition } from '../common/jobs';
import { createWriteMetadata, updateOrders } from '../orders/order-write-service';
import { findRecentRestoreTime } from '../sync/restore-repository';
import {
  POSTING_EXPIRY_JOB_NAME,
  REPLY_DEADLINE_JOB_NAME,
  type ExchangeJobPayload,
} from './exchange-schedule';

/** The queue runs on the database's clock, so `dueAt` has passed even if this process's clock is behind. */
function createJobMetadata(dueAt: string): EventOrigin['metadata'] {
  const metadata = createWriteMetadata();
  return metadata.createdAt < dueAt ? { ...metadata, createdAt: dueAt } : metadata;
}

export const replyDeadlineJob: JobDefinition<ExchangeJobPayload> = {
  name: REPLY_DEADLINE_JOB_NAME,
  async run({ database, settings }, { orderId, dueAt }) {
    // A backup lacks what happened at this deadline, and posting again could give the job to a second haulier.
    const restoredAt = await findRecentRestoreTime(database);
    if (restoredAt !== undefined && dueAt < restoredAt) return;

    await database.transaction((transaction) =>
      updateOrders({ transaction, settings }, [orderId], (aggregate, orders) =>
        applyReplyDeadline(aggregate, orders, createJobMetadata(dueAt)),
      ),
    );
  },
};

export const postingExpiryJob: JobDefinition<ExchangeJobPayload> = {
  name: POSTING_EXPIRY_JOB_NAME,
  async run({ database, settings }, { orderId, dueAt }) {
    const metadata = createJobMetadata(dueAt);
    const today = formatISO(metadata.createdAt, { representation: 'date', in: tz(settings.timeZone) });
    await database.transaction((transaction) =>
      updateOrders({ transaction, settings }, [orderId], (aggregate) =>
        expirePosting(aggregate, today, metadata),
      ),
    );
  },
};
