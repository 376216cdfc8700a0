import type { DeliveryNumber } from '@stammweg/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import type { Services } from '../services/create-services';
import { useServices } from '../store/services-context';
import { useDatabaseQuery } from './use-database-query';

/** The unused, unexpired numbers of this device, in the sequence in which orders take them. */
export function useDeliveryNumbers(): UseQueryResult<DeliveryNumber[]> {
  const { queries, commands } = useServices();
  return useDatabaseQuery(['deliveryNumbers', 'syncState'], ['deliveryNumbers'], () =>
    queries.listDeliveryNumbers(commands.getCurrentTime()),
  );
}

export function useReserveDeliveryNumbers(): Services['reserveDeliveryNumbers'] {
  return useServices().reserveDeliveryNumbers;
}
