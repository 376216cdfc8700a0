import { formatDeliveryNumber, LIMITS, type DeliveryNumber } from '@stammweg/domain';
import type { Caller } from '../auth/caller';
import { queryRows, type Database } from '../common/database';

const UNUSED_NUMBERS_QUERY = `
  select value, org_id, reserved_at, expires_at, null as used_by_order_id
  from reserved_delivery_numbers
  where user_id = :userId and device_id = :deviceId and org_id = :orgId
    and not exists (select from orders where delivery_number = value)`;

/** The user is part of the holder, because their unsent drafts hold numbers that the device's next user cannot see. */
function getHolder({ user, deviceId }: Caller): { userId: string; deviceId: string; orgId: string } {
  return { userId: user.id, deviceId, orgId: user.orgId };
}

export async function insertReservedNumbers(
  database: Database,
  caller: Caller,
  numbers: DeliveryNumber[],
): Promise<void> {
  await database('reservedDeliveryNumbers').insert(
    numbers.map(({ value, reservedAt, expiresAt }) => ({
      value,
      reservedAt,
      expiresAt,
      ...getHolder(caller),
    })),
  );
}

export function listUnexpiredNumbers(database: Database, caller: Caller): Promise<DeliveryNumber[]> {
  return queryRows(database, `${UNUSED_NUMBERS_QUERY} and expires_at > now()`, getHolder(caller));
}

function isIssuableNumber(value: string): boolean {
  return /^\d{1,9}$/.test(value) && formatDeliveryNumber(Number(value)) === value;
}

/**
 * Returns those of `values` that no order uses and that the caller holds, expired or not. Who held a number
 * that a restore skipped is unknown, so such a number counts as reserved by everybody at the restore.
 */
export async function listUsableNumbers(
  database: Database,
  caller: Caller,
  values: string[],
): Promise<DeliveryNumber[]> {
  if (values.length === 0) return [];
  return queryRows(
    database,
    `${UNUSED_NUMBERS_QUERY} and value = any(:values)
     union all
     select value, :orgId, restored_at, restored_at + make_interval(days => :validityDays), null
     from unnest(cast(:values as text[])) as value
     join restores on skipped_delivery_numbers @> cast(value as integer)
     where not exists (select from orders where delivery_number = value)`,
    {
      ...getHolder(caller),
      values: values.filter(isIssuableNumber),
      validityDays: LIMITS.deliveryNumberValidityDays,
    },
  );
}
