import { useTranslation } from 'react-i18next';
import { showToast } from '../../src/components';
import { useDevicePosition } from '../../src/hooks/use-device-position';
import { usePermissionNotice } from './use-permission-notice';

/** Requests the position that distances need, and explains a refusal. */
export function usePositionPrompt(): () => Promise<void> {
  const { t } = useTranslation();
  const showPermissionNotice = usePermissionNotice();
  const { requestPosition } = useDevicePosition();
  return async () => {
    const { status } = await requestPosition();
    if (status === 'unavailable') showToast(t('media.permission.positionUnavailable'), 'info');
    if (status === 'denied') await showPermissionNotice('distance');
  };
}
