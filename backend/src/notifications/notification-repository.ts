import type { Order, OrderAudience, User } from '@stammweg/domain';
import { queryRows, type Transaction } from '../common/database';
import type { NotificationKind, OrderNotification } from './order-notifications';

/** A notification with the current state of its order. */
export interface PendingNotification
  extends OrderAudience, Pick<Order, 'quantity' | 'unit' | 'plannedStart' | 'plannedEnd'> {
  kind: NotificationKind;
  number: string;
  locationName: string;
}

export type Recipient = Pick<User, 'id' | 'email' | 'name' | 'language' | 'orgId' | 'roles' | 'haulierId'>;

/** Stores a row for each recipient who has mail switched on, and returns the distinct user ids. */
export async function insertNotifications(
  transaction: Transaction,
  notifications: OrderNotification[],
): Promise<string[]> {
  const rows = await queryRows<{ userId: string }>(
    transaction,
    `insert into pending_notifications (user_id, order_id, kind)
     select users.id, given."orderId", given.kind
     from json_to_recordset(:notifications) as given (
       kind text, "orderId" uuid, "actorId" text, "userId" text, "haulierId" text, "dispatcherOrgId" text
     )
     cross join lateral (
       select given."userId" as id
       union
       select id from users where org_id = given."dispatcherOrgId" and 'dispatcher' = any(roles)
       union
       select users.id from hauliers join users using (org_id)
       where hauliers.id = given."haulierId" and 'haulier' = any(roles)
     ) as audience
     join users on users.id = audience.id
     where users.email_notifications and users.id is distinct from given."actorId"
     returning user_id`,
    { notifications: JSON.stringify(notifications) },
  );
  return [...new Set(rows.map(({ userId }) => userId))];
}

/** Deletes the user's notifications, and returns the newest one of each order. */
export function takeNotifications(transaction: Transaction, userId: string): Promise<PendingNotification[]> {
  return queryRows(
    transaction,
    `with taken as (delete from pending_notifications where user_id = :userId returning *)
     select distinct on (number)
            taken.kind, number, orders.org_id, status, forester_id, haulier_id, shared_with_org_ids,
            quantity, unit, planned_start, planned_end, locations.name as location_name
     from taken
     join orders on orders.id = taken.order_id
     join locations on locations.id = orders.location_id
     order by number, taken.id desc`,
    { userId },
  );
}

/** Returns undefined if the user is deactivated or has switched mail off. */
export function findRecipient(transaction: Transaction, userId: string): Promise<Recipient | undefined> {
  return transaction('users')
    .join('organisations', 'organisations.id', 'users.orgId')
    .leftJoin('hauliers', 'hauliers.orgId', 'users.orgId')
    .where({
      'users.id': userId,
      'users.active': true,
      'organisations.active': true,
      emailNotifications: true,
    })
    .first('users.id', 'email', 'users.name', 'language', 'users.orgId', 'roles', 'hauliers.id as haulierId');
}
