import type { LatLng } from '@stammweg/domain';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../src/components';
import { useScreenAdapters } from '../../src/device/screen-adapters-context';
import { usePermissionNotice, type PermissionPurpose } from './use-permission-notice';

/** A first fix under a closed canopy takes this long. */
const FIX_TIMEOUT_MS = 15_000;

/** Reads the position on the user's request. Resolves to null after it has told them why there is none. */
export function useLocateDevice(purpose: PermissionPurpose): () => Promise<LatLng | null> {
  const { t } = useTranslation();
  const { readPosition } = useScreenAdapters();
  const showPermissionNotice = usePermissionNotice();
  return async () => {
    const result = await readPosition({ mayRequestPermission: true, timeoutMs: FIX_TIMEOUT_MS });
    if (result.status === 'found') return result.position;
    if (result.status === 'denied') await showPermissionNotice(purpose);
    else if (result.status === 'approximate') await showPermissionNotice('precisePosition');
    else showToast(t('media.permission.positionUnavailable'), 'error');
    return null;
  };
}
