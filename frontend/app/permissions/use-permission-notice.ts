import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../src/components';
import { useScreenAdapters } from '../../src/device/screen-adapters-context';

/** What the user was doing. Every purpose but `photo` needs the location permission. */
export type PermissionPurpose =
  'photo' | 'photoPosition' | 'pin' | 'routePoint' | 'mapPosition' | 'distance' | 'precisePosition';

function getTitleKey(purpose: PermissionPurpose): 'cameraTitle' | 'precisionTitle' | 'locationTitle' {
  if (purpose === 'photo') return 'cameraTitle';
  return purpose === 'precisePosition' ? 'precisionTitle' : 'locationTitle';
}

/** Explains why `purpose` needs the denied permission, and offers the device settings. */
export function usePermissionNotice(): (purpose: PermissionPurpose) => Promise<void> {
  const { t } = useTranslation();
  const { openDeviceSettings } = useScreenAdapters();
  return async (purpose) => {
    const opensSettings = await confirmAction({
      icon: purpose === 'photo' ? 'camera-outline' : 'location-outline',
      title: t(`media.permission.${getTitleKey(purpose)}`),
      message: t(`media.permission.purpose.${purpose}`),
      confirmLabel: t('media.permission.openSettings'),
      cancelLabel: t('media.permission.notNow'),
    });
    if (opensSettings) await openDeviceSettings();
  };
}
