import type { DeliveryNumber } from '@stammweg/domain';
import { saveDeliveryNumbers } from '../db/delivery-numbers';
import { deleteState, readState, writeState } from '../db/device-state';
import { attemptRequest, type RequestResult } from './request-result';
import type { ServiceContext } from './service-context';

/** Repeating a reservation whose response was lost reuses its id, so the hub returns the same block. */
export async function reserveDeliveryNumbers(
  { adapters, database, hub }: ServiceContext,
  count: number,
): Promise<RequestResult<DeliveryNumber[]>> {
  const request = await database.write(async (sql) => {
    const pendingRequest = await readState(sql, 'pendingReservation');
    if (pendingRequest?.count === count) return pendingRequest;
    const newRequest = { id: adapters.createId(), count };
    await writeState(sql, 'pendingReservation', newRequest);
    return newRequest;
  });
  return attemptRequest(async () => {
    const numbers = await hub.reserveDeliveryNumbers(request);
    await database.write(async (sql) => {
      await saveDeliveryNumbers(sql, numbers);
      await deleteState(sql, ['pendingReservation']);
    });
    return numbers;
  });
}
