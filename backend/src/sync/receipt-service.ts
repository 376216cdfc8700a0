import type { Database, Transaction } from '../common/database';
import { HubError } from '../common/errors';
import { StatementBatch } from '../common/statement-batch';
import { addReceiptInserts, hashContent, lockReceipts } from './receipt-repository';

/**
 * Runs `write` in a transaction, unless the user has sent `id` before. A resend gets the stored result,
 * and the same `id` with other `content` is refused. If `write` throws, `id` stays unused.
 */
export function writeOnce<Result>(
  database: Database,
  { userId, id, content }: { userId: string; id: string; content: unknown },
  write: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const contentHash = hashContent(content);
  return database.transaction(async (transaction) => {
    const [receipt] = await lockReceipts<Result>(transaction, [{ userId, id }]);
    if (receipt?.contentHash === contentHash) return receipt.result;
    if (receipt) throw new HubError('idInUse', { field: 'id' });

    const result = await write(transaction);
    const statements = new StatementBatch(transaction);
    addReceiptInserts(statements, [{ userId, id, contentHash, result }]);
    await statements.executeStatements();
    return result;
  });
}
