import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ColumnGrid, Section } from '../../src/components';
import { useOrderPhotos } from '../../src/hooks/use-photos';
import type { OrderDetail } from '../../src/services/order-detail';
import { useAppNavigation } from '../navigation/use-app-navigation';
import { PhotoTile } from './PhotoTile';
import { TakePhotoButton } from './TakePhotoButton';
import { useUploadSummary } from './upload-state';

const PREVIEW_PHOTO_COUNT = 3;

/** The order's newest photos and the camera button. Renders nothing if it has neither. */
export function PhotosSection({ detail }: { detail: OrderDetail }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const orderId = detail.aggregate.order.id;
  const { data: photos = [] } = useOrderPhotos(orderId);
  const uploadSummary = useUploadSummary(photos);
  const canAddPhoto = detail.availableActions.includes('addPhoto');
  const hasPhotos = photos.length > 0;
  if (!hasPhotos && !canAddPhoto) return null;

  const galleryButton = hasPhotos && (
    <Button
      variant="ghost"
      label={t('media.openGallery')}
      onPress={() => navigation.navigate('PhotoGallery', { orderId })}
    />
  );
  return (
    <Section title={t('media.title')} subtitle={uploadSummary} action={galleryButton}>
      {hasPhotos && (
        <ColumnGrid minColumnWidth={48} maxColumns={PREVIEW_PHOTO_COUNT} gap="sm">
          {photos.slice(-PREVIEW_PHOTO_COUNT).map((photo) => (
            <PhotoTile key={photo.id} photo={photo} />
          ))}
        </ColumnGrid>
      )}
      {canAddPhoto && <TakePhotoButton detail={detail} variant="outline" />}
    </Section>
  );
}
