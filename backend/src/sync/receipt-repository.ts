import { createHash } from 'node:crypto';
import { awaitPipeline, queryRows, type Database, type Transaction } from '../common/database';
import type { StatementBatch } from '../common/statement-batch';
import { buildInsert } from '../orders/record-sql';

/** Devices resend for 30 days after a restore, and one that lost a response may stay offline for a season. */
const RECEIPT_RETENTION_DAYS = 365;
const USER_LOCK_NAMESPACE = 1;
const INSERT_RECEIPTS = buildInsert('receipts', {
  userId: 'text',
  id: 'uuid',
  contentHash: 'text',
  result: 'json',
});

interface ReceiptKey {
  userId: string;
  id: string;
}

/** The stored answer to one idempotent write of one user. */
export interface Receipt<Result> extends ReceiptKey {
  contentHash: string;
  result: Result;
}

/** `content` must be the output of a schema, which gives its keys a fixed sequence. */
export function hashContent(content: unknown): string {
  return createHash('sha256').update(JSON.stringify(content)).digest('base64url').slice(0, 22);
}

/**
 * Locks all receipts of the users in `keys`, present and future, and returns those with `keys`.
 * A concurrent resend waits here for the first attempt, and then finds its receipt.
 */
export async function lockReceipts<Result>(
  transaction: Transaction,
  keys: readonly ReceiptKey[],
): Promise<Receipt<Result>[]> {
  const lockQuery = queryRows(
    transaction,
    `select pg_advisory_xact_lock(${USER_LOCK_NAMESPACE}, lock_key)
     from (select distinct hashtext(unnest(cast(:userIds as text[]))) as lock_key order by 1) as lock_keys`,
    { userIds: [...new Set(keys.map(({ userId }) => userId))] },
  );
  // Without `limit`, the planner may join by reading the whole index.
  const receiptQuery = queryRows<Receipt<Result>>(
    transaction,
    `select receipt.* from json_to_recordset(:keys) as keys ("userId" text, id uuid), lateral (
       select user_id, id, content_hash, result from receipts where user_id = "userId" and id = keys.id limit 1
     ) as receipt`,
    { keys: JSON.stringify(keys) },
  );
  const [, receipts] = await awaitPipeline([lockQuery, receiptQuery]);
  return receipts;
}

export function addReceiptInserts(statements: StatementBatch, receipts: readonly Receipt<unknown>[]): void {
  statements.addStatement(INSERT_RECEIPTS, receipts);
}

export async function deleteExpiredReceipts(database: Database): Promise<void> {
  await database.raw('delete from receipts where created_at < now() - make_interval(days => ?)', [
    RECEIPT_RETENTION_DAYS,
  ]);
}
