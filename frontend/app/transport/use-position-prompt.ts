import { useTranslation } from 'react-i18next';
import { confirmAction, showToast } from '../../src/components';
import { useScreenAdapters } from '../../src/device/screen-adapters-context';
import { useDevicePosition } from '../../src/hooks/use-device-position';

/** Requests the position that distances need, and explains a refusal. Resolves to whether it was found. */
export function usePositionPrompt(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { openDeviceSettings } = useScreenAdapters();
  const { requestPosition } = useDevicePosition();
  return async () => {
    const { status } = await requestPosition();
    if (status === 'unavailable') showToast(t('transport.position.unavailable'), 'info');
    if (status !== 'denied') return status === 'found';
    const opensSettings = await confirmAction({
      icon: 'location-outline',
      title: t('transport.position.deniedTitle'),
      message: t('transport.position.deniedMessage'),
      confirmLabel: t('transport.position.openSettings'),
    });
    if (opensSettings) await openDeviceSettings();
    return false;
  };
}
