import { LIMITS } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, type ButtonProps } from '../../src/components';
import type { OrderDetail } from '../../src/services/order-detail';
import { useTakePhoto } from './use-take-photo';

interface TakePhotoButtonProps extends Pick<ButtonProps, 'variant' | 'isLarge'> {
  detail: OrderDetail;
}

/** Shows a banner instead once the order has `LIMITS.maxPhotosPerOrder` photos. */
export function TakePhotoButton({ detail, ...buttonProps }: TakePhotoButtonProps): ReactElement {
  const { t } = useTranslation();
  const { order, photos } = detail.aggregate;
  const takePhoto = useTakePhoto(order.id);
  if (photos.length >= LIMITS.maxPhotosPerOrder) {
    return <Banner tone="grey" message={t('media.limitReached', { limit: LIMITS.maxPhotosPerOrder })} />;
  }
  return <Button {...buttonProps} icon="camera-outline" label={t('media.takePhoto')} onPress={takePhoto} />;
}
