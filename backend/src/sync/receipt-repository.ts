import { createHash } from 'node:crypto';
import { queryRows, type Database, type Transaction } from '../common/database';

/** Devices resend for 30 days after a restore, and one that lost a response may stay offline for a season. */
const RECEIPT_RETENTION_DAYS = 365;
const USER_LOCK_NAMESPACE = 1;

/** The stored answer to one idempotent write of one user. */
export interface Receipt<Result> {
  id: string;
  contentHash: string;
  result: Result;
}

/** `content` must be the output of a schema, which gives its keys a fixed sequence. */
export function hashContent(content: unknown): string {
  return createHash('sha256').update(JSON.stringify(content)).digest('base64url').slice(0, 22);
}

/**
 * Locks all receipts of the user, present and future, and returns those with `receiptIds`.
 * A concurrent resend waits here for the first attempt, and then finds its receipt.
 */
export async function lockReceipts<Result>(
  transaction: Transaction,
  userId: string,
  receiptIds: readonly string[],
): Promise<Receipt<Result>[]> {
  await transaction.raw('select pg_advisory_xact_lock(?, hashtext(?))', [USER_LOCK_NAMESPACE, userId]);
  return queryRows(
    transaction,
    'select id, content_hash, result from receipts where user_id = :userId and id = any(:receiptIds)',
    { userId, receiptIds },
  );
}

export async function insertReceipts(
  transaction: Transaction,
  userId: string,
  receipts: readonly Receipt<unknown>[],
): Promise<void> {
  if (receipts.length === 0) return;
  await queryRows(
    transaction,
    `insert into receipts (user_id, id, content_hash, result)
     select :userId, * from json_to_recordset(:receipts) as input (id uuid, "contentHash" text, result json)`,
    { userId, receipts: JSON.stringify(receipts) },
  );
}

export async function deleteExpiredReceipts(database: Database): Promise<void> {
  await database.raw('delete from receipts where created_at < now() - make_interval(days => ?)', [
    RECEIPT_RETENTION_DAYS,
  ]);
}
