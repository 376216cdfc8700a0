import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants';
import { AppText, EmptyView, ErrorView, LoadingView, ScreenFrame, VStack } from '../../src/components';
import { useOrderPhotos } from '../../src/hooks/use-photos';
import { joinMetaParts, useFormatters, useLayoutSize, type LayoutSize } from '../../src/lib';
import type { OrderDetail } from '../../src/services/order-detail';
import type { OrderPhoto } from '../../src/services/photo-service';
import type { StackScreenProps } from '../navigation/types';
import { OrderLoader } from '../shared/order/OrderLoader';
import { PhotoTile } from './PhotoTile';
import { TakePhotoButton } from './TakePhotoButton';
import { UPLOAD_STATE_APPEARANCE, useUploadSummary } from './upload-state';

const LARGE_TILE_COLUMN_COUNTS: Record<LayoutSize, number> = { phone: 2, portrait: 2, landscape: 3 };
const SMALL_TILE_COLUMN_COUNTS: Record<LayoutSize, number> = { phone: 2, portrait: 3, landscape: 4 };
const MAX_LARGE_TILE_COUNT = 6;

function GalleryCell({ photo }: { photo: OrderPhoto }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  return (
    <VStack gap="xs" style={styles.cell}>
      <PhotoTile photo={photo} />
      <VStack aria-hidden gap="none">
        <AppText variant="caption">{formatInstant(photo.takenAt)}</AppText>
        <AppText variant="label" tone={UPLOAD_STATE_APPEARANCE[photo.uploadState].tone}>
          {t(`media.uploadState.${photo.uploadState}`)}
        </AppText>
      </VStack>
    </VStack>
  );
}

function PhotoGallery({ detail }: { detail: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const {
    data: photos = [],
    isPending,
    isSuccess,
    error,
    refetch,
  } = useOrderPhotos(detail.aggregate.order.id);
  const uploadSummary = useUploadSummary(photos);
  const columnCounts =
    photos.length > MAX_LARGE_TILE_COUNT ? SMALL_TILE_COLUMN_COUNTS : LARGE_TILE_COLUMN_COUNTS;
  const columnCount = columnCounts[useLayoutSize()];
  return (
    <ScreenFrame
      title={t('media.title')}
      subtitle={joinMetaParts([detail.location?.name, uploadSummary])}
      isScrollable={false}
      width="wide"
      footer={detail.availableActions.includes('addPhoto') && <TakePhotoButton detail={detail} isLarge />}
    >
      {isPending && <LoadingView />}
      {error && <ErrorView error={error} onRetry={refetch} />}
      {isSuccess && photos.length === 0 && (
        <EmptyView icon="images-outline" title={t('media.emptyTitle')} message={t('media.emptyMessage')} />
      )}
      {photos.length > 0 && (
        <FlashList
          data={photos}
          numColumns={columnCount}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <GalleryCell photo={item} />}
          contentContainerStyle={styles.grid}
        />
      )}
    </ScreenFrame>
  );
}

export function PhotoGalleryScreen({ route }: StackScreenProps<'PhotoGallery'>): ReactElement {
  const { t } = useTranslation();
  return (
    <OrderLoader orderId={route.params.orderId} title={t('media.title')}>
      {(detail) => <PhotoGallery detail={detail} />}
    </OrderLoader>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SPACE.md },
  cell: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.lg },
});
