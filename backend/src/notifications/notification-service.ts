import { canSeeOrder, type OrderLookup } from '@stammweg/domain';
import { addSeconds } from 'date-fns/addSeconds';
import type { Transaction } from '../common/database';
import type { JobDefinition } from '../common/jobs';
import { enqueueMail } from '../mail/mail-service';
import type { OrderWrite } from '../orders/order-write';
import { composeNotificationMail } from './notification-mail';
import {
  BUNDLE_JOB_NAME,
  insertNotifications,
  takeNotifications,
  type PendingNotification,
} from './notification-repository';
import { getNotificationTopic, isNumberOnlyKind, listOrderNotifications } from './order-notifications';

/** Long enough for the several syncs of one bulk action to end up in one mail. */
const BUNDLE_DELAY_SECONDS = 10;

/** A job that release 1.0.0 stored has one `userId`. */
type BundlePayload = { userIds: string[] } | { userId: string };

/** Access can end during the delay. */
function isReadable(notification: PendingNotification): boolean {
  return isNumberOnlyKind(notification.kind) || canSeeOrder(notification, notification.recipient);
}

/** Keeps one user's newest notification per order and topic. For a cancelled order only the status matters. */
function selectCurrentNotifications(notifications: PendingNotification[]): PendingNotification[] {
  const newestByKey = new Map<string, PendingNotification>();
  for (const notification of notifications) {
    const topic = getNotificationTopic(notification.kind);
    if (notification.status === 'cancelled' && topic !== 'status') continue;
    newestByKey.set(`${notification.number} ${topic}`, notification);
  }
  return [...newestByKey.values()];
}

export const bundleNotificationsJob: JobDefinition<BundlePayload> = {
  name: BUNDLE_JOB_NAME,
  run: ({ database, settings }, payload) =>
    database.transaction(async (transaction) => {
      const userIds = 'userIds' in payload ? payload.userIds : [payload.userId];
      const notifications = (await takeNotifications(transaction, userIds)).filter(isReadable);
      const messages = userIds.flatMap((userId) => {
        const bundle = selectCurrentNotifications(
          notifications.filter(({ recipient }) => recipient.id === userId),
        );
        return bundle[0] ? composeNotificationMail(bundle[0].recipient, bundle, settings.timeZone) : [];
      });
      await enqueueMail(transaction, ...messages);
    }),
};

/** Queues mail to whoever has to act on `writes`, in the transaction that stores them. */
export async function queueOrderNotifications(
  transaction: Transaction,
  writes: readonly OrderWrite[],
  orders: OrderLookup,
): Promise<void> {
  const notifications = writes.flatMap((write) => listOrderNotifications(write, orders));
  if (notifications.length === 0) return;
  await insertNotifications(transaction, notifications, addSeconds(new Date(), BUNDLE_DELAY_SECONDS));
}
