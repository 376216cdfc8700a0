import { canSeeOrder } from '@stammweg/domain';
import { addSeconds } from 'date-fns/addSeconds';
import type { Transaction } from '../common/database';
import { enqueueJobs, type JobDefinition } from '../common/jobs';
import { enqueueMail } from '../mail/mail-service';
import type { OrderWrite } from '../orders/order-write';
import { composeNotificationMail } from './notification-mail';
import { findRecipient, insertNotifications, takeNotifications } from './notification-repository';
import { listOrderNotifications } from './order-notifications';

/** Long enough for the several syncs of one bulk action to end up in one mail. */
const BUNDLE_DELAY_SECONDS = 10;

export const bundleNotificationsJob: JobDefinition<{ userId: string }> = {
  name: 'bundleNotifications',
  run: ({ database }, { userId }) =>
    database.transaction(async (transaction) => {
      const pending = await takeNotifications(transaction, userId);
      const recipient = await findRecipient(transaction, userId);
      if (!recipient) return;
      // Access can end during the delay. A withdrawal names only the number, which the recipient has seen.
      const readable = pending.filter(
        (notification) => notification.kind === 'withdrawn' || canSeeOrder(notification, recipient),
      );
      if (readable.length > 0) await enqueueMail(transaction, composeNotificationMail(recipient, readable));
    }),
};

/** Queues mail to whoever has to act on `writes`, in the transaction that stores them. */
export async function queueOrderNotifications(
  transaction: Transaction,
  writes: readonly OrderWrite[],
): Promise<void> {
  const notifications = writes.flatMap(listOrderNotifications);
  if (notifications.length === 0) return;
  const userIds = await insertNotifications(transaction, notifications);
  const runAt = addSeconds(new Date(), BUNDLE_DELAY_SECONDS);
  const requests = userIds.map((userId) => ({ payload: { userId }, runAt }));
  await enqueueJobs(transaction, bundleNotificationsJob, requests);
}
