import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../../src/components';
import { useScreenAdapters } from '../../src/device/screen-adapters-context';
import { useAddPhoto } from '../../src/hooks/use-photos';
import { throwIfRejected } from '../../src/hooks/use-submit-changes';
import { useAppNavigation } from '../navigation/use-app-navigation';

/** Android may kill the app while the camera is open. This queues that photo and opens its order's gallery. */
export function usePhotoRecovery(): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { recoverInterruptedCapture } = useScreenAdapters();
  const addPhoto = useAddPhoto();

  const recoverPhoto = useEffectEvent(async () => {
    const capture = await recoverInterruptedCapture();
    if (!capture) return;
    throwIfRejected(await addPhoto(capture));
    showToast(t('media.recovered'));
    navigation.navigate('PhotoGallery', { orderId: capture.orderId });
  });

  useEffect(() => {
    recoverPhoto().catch(showErrorToast);
  }, []);
}
