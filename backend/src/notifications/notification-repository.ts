import type { Amount, Order, OrderAudience, User } from '@stammweg/domain';
import { queryRows, type Transaction } from '../common/database';
import type { NotificationKind, OrderNotification } from './order-notifications';

export const BUNDLE_JOB_NAME = 'bundleNotifications';

/** A notification with the current state of its recipient and its order. */
export interface PendingNotification
  extends OrderAudience, Pick<Order, 'type' | 'plannedStart' | 'plannedEnd' | 'replyDeadline'> {
  recipient: Recipient;
  kind: NotificationKind;
  number: string;
  /** The number of the order that this one was split from, if that was assigned to the recipient. */
  parentNumber: string | null;
  locationName: string;
  /** The piles of the harvest report if there is one, and otherwise the ordered lines. */
  amounts: Amount[];
}

export type Recipient = Pick<User, 'id' | 'email' | 'name' | 'language' | 'orgId' | 'roles' | 'haulierId'>;

/** Stores a row for each recipient who has mail switched on, and a job that bundles their rows at `bundleAt`. */
export async function insertNotifications(
  transaction: Transaction,
  notifications: OrderNotification[],
  bundleAt: Date,
): Promise<void> {
  await queryRows(
    transaction,
    `with inserted as (
       insert into pending_notifications (user_id, order_id, kind)
       select audience.id, given."orderId", given.kind
       from json_to_recordset(:notifications) as given (
         kind text, "orderId" uuid, "actorId" text, "userId" text, "haulierId" text, "dispatcherOrgId" text
       )
       cross join lateral (
         select id, email_notifications from users where id = given."userId"
         union
         select id, email_notifications from users
         where org_id = given."dispatcherOrgId" and 'dispatcher' = any(roles)
         union
         select users.id, email_notifications from hauliers join users using (org_id)
         where hauliers.id = given."haulierId" and 'haulier' = any(roles)
       ) as audience
       where audience.email_notifications and audience.id is distinct from given."actorId"
       returning user_id
     )
     select graphile_worker.add_job(
       :jobName, json_build_object('userIds', json_agg(distinct user_id)), run_at => :bundleAt
     ) from inserted having count(*) > 0`,
    { notifications: JSON.stringify(notifications), jobName: BUNDLE_JOB_NAME, bundleAt },
  );
}

function buildAmountsSubquery(tableName: string): string {
  return `(select json_agg(json_build_object('quantity', quantity, 'unit', unit) order by sort_index)
    from ${tableName} where order_id = orders.id)`;
}

/** A forester keeps a split parent, whereas a haulier becomes one of its former assignees. */
const PARENT_NUMBER_SUBQUERY = `(select parent.number from orders as parent
  where parent.id = orders.parent_order_id and parent.status <> 'draft' and (
    parent.forester_id = users.id
    or parent.former_assignees @> jsonb_build_array(jsonb_build_object('assigneeId', hauliers.id))
  ))`;

/**
 * Deletes the notifications of `userIds`, and returns them by order number, oldest first. Returns none for a
 * user who is deactivated or has switched mail off.
 */
export function takeNotifications(
  transaction: Transaction,
  userIds: string[],
): Promise<PendingNotification[]> {
  return queryRows(
    transaction,
    `with taken as (
       delete from pending_notifications where id = any(array(
         select id from pending_notifications where user_id = any(:userIds) order by id for update
       )) returning *
     )
     select json_build_object(
              'id', users.id, 'email', email, 'name', users.name, 'language', language,
              'orgId', users.org_id, 'roles', roles, 'haulierId', hauliers.id
            ) as recipient,
            taken.kind, number, orders.type, orders.org_id, status, forester_id, haulier_id, shared_with_org_ids,
            planned_start, planned_end, reply_deadline, locations.name as location_name,
            ${PARENT_NUMBER_SUBQUERY} as parent_number,
            coalesce(${buildAmountsSubquery('piles')}, ${buildAmountsSubquery('order_lines')}) as amounts
     from taken
     join orders on orders.id = taken.order_id
     join locations on locations.id = orders.location_id
     join users on users.id = taken.user_id
     join organisations on organisations.id = users.org_id
     left join hauliers on hauliers.org_id = users.org_id
     where users.active and organisations.active and users.email_notifications
     order by number, taken.id`,
    { userIds },
  );
}
