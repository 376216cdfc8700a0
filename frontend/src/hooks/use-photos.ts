import type { Photo } from '@stammweg/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { OrderPhoto, PhotoService } from '../services/photo-service';
import { buildQueryKey } from '../store/query-client';
import { useServices } from '../store/services-context';
import { useDatabaseQuery } from './use-database-query';

export function useOrderPhotos(orderId: string): UseQueryResult<OrderPhoto[]> {
  const { queries } = useServices();
  return useDatabaseQuery(['orders', 'outbox'], ['orderPhotos', orderId], () =>
    queries.listOrderPhotos(orderId),
  );
}

/** Downloads the photo unless the device has it. A failed download is repeated after the next sync. */
export function usePhotoUri({ id, orderId }: Pick<Photo, 'id' | 'orderId'>): UseQueryResult<string> {
  const { photos } = useServices();
  return useQuery({
    queryKey: buildQueryKey(['syncState'], ['photoUri', orderId, id]),
    queryFn: () => photos.loadPhotoUri({ id, orderId }),
    staleTime: ({ state }) => (state.data === undefined ? 0 : 'static'),
  });
}

export function useAddPhoto(): PhotoService['addPhoto'] {
  return useServices().photos.addPhoto;
}
