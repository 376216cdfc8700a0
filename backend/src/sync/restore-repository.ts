import { queryRows, type Database } from '../common/database';

/** How long devices keep their acknowledged items, and so how long after a restore they may resend them. */
const RECOVERY_PERIOD_DAYS = 30;

export const RECENT_RESTORE_TIME = `(
  select max(restored_at) from restores where restored_at > now() - interval '${RECOVERY_PERIOD_DAYS} days'
)`;

export async function insertRestore(
  database: Database,
  restoredAt: string,
  skippedDeliveryNumbers: { first: number; last: number },
): Promise<void> {
  await queryRows(
    database,
    `insert into restores (restored_at, skipped_delivery_numbers)
     values (:restoredAt, int4range(:first, :last, '[]'))`,
    { restoredAt, ...skippedDeliveryNumbers },
  );
}

/** Returns the time of the last restore, if devices may still be resending because of it. */
export async function findRecentRestoreTime(database: Database): Promise<string | undefined> {
  const [row] = await queryRows<{ restoredAt: string | null }>(
    database,
    `select ${RECENT_RESTORE_TIME} as restored_at`,
  );
  return row?.restoredAt ?? undefined;
}
