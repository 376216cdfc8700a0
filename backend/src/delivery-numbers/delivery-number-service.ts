import { randomUUID } from 'node:crypto';
import {
  canCreateOrders,
  formatDeliveryNumber,
  LIMITS,
  listAvailableDeliveryNumbers,
  type DeliveryNumber,
  type ReservationRequest,
} from '@stammweg/domain';
import { millisecondsInDay } from 'date-fns/constants';
import type { Caller } from '../auth/caller';
import type { Database } from '../common/database';
import { HubError } from '../common/errors';
import { takeSequenceValues } from '../orders/number-sequence-repository';
import { writeOnce } from '../sync/receipt-service';
import { insertReservedNumbers, listUnexpiredNumbers } from './delivery-number-repository';

export async function reserveDeliveryNumbers(
  database: Database,
  caller: Caller,
  { id = randomUUID(), count }: ReservationRequest,
): Promise<DeliveryNumber[]> {
  const { user, deviceId } = caller;
  if (!canCreateOrders(user)) throw new HubError('notPermitted');

  return writeOnce(database, { userId: user.id, id, content: { deviceId, count } }, async (transaction) => {
    const now = Date.now();
    const sequenceValues = await takeSequenceValues(transaction, 'delivery_number_sequence', count);
    const numbers = sequenceValues.map((sequenceValue) => ({
      value: formatDeliveryNumber(sequenceValue),
      orgId: user.orgId,
      reservedAt: new Date(now).toISOString(),
      expiresAt: new Date(now + LIMITS.deliveryNumberValidityDays * millisecondsInDay).toISOString(),
      usedByOrderId: null,
    }));
    await insertReservedNumbers(transaction, caller, numbers);
    return numbers;
  });
}

export async function listDeliveryNumberPool(database: Database, caller: Caller): Promise<DeliveryNumber[]> {
  return listAvailableDeliveryNumbers(await listUnexpiredNumbers(database, caller), new Date().toISOString());
}
