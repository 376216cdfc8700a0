import { recallPosting } from '@stammweg/domain';
import { listPostedOrders } from '../exchange/exchange-repository';
import { skipSequenceValues } from '../orders/number-sequence-repository';
import { createWriteMetadata, updateOrders, type WriteScope } from '../orders/order-write-service';
import { insertRestore } from './restore-repository';
import { deleteAllStreams } from './stream-repository';

/**
 * Prepares a restored database for the devices that are ahead of it. `skipCount` must exceed the count of
 * order numbers, and of delivery numbers, issued since the backup. Returns the count of recalled postings.
 */
export async function recoverFromRestore(scope: WriteScope, skipCount: number): Promise<number> {
  const { transaction } = scope;
  await skipSequenceValues(transaction, 'order_number_sequence', skipCount);
  const skippedDeliveryNumbers = await skipSequenceValues(transaction, 'delivery_number_sequence', skipCount);
  await insertRestore(transaction, new Date().toISOString(), skippedDeliveryNumbers);
  await deleteAllStreams(transaction);

  const postingIds = (await listPostedOrders(transaction)).map(({ id }) => id);
  return updateOrders(scope, postingIds, (aggregate) => recallPosting(aggregate, createWriteMetadata()));
}
