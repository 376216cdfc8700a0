import type { PhotoUploadState } from '@stammweg/domain';
import { useTranslation } from 'react-i18next';
import { SYNC_STATE_APPEARANCE, type Appearance } from '../../constants';
import { joinMetaParts } from '../../src/lib';
import type { OrderPhoto } from '../../src/services/photo-service';

export const UPLOAD_STATE_APPEARANCE: Record<PhotoUploadState, Appearance> = {
  uploaded: SYNC_STATE_APPEARANCE.synced,
  pending: SYNC_STATE_APPEARANCE.queued,
  failed: SYNC_STATE_APPEARANCE.failed,
};

/** `2 uploaded · 1 pending` */
export function useUploadSummary(photos: readonly OrderPhoto[]): string {
  const { t } = useTranslation();
  const parts = (['uploaded', 'pending', 'failed'] as const).map((state) => {
    const photoCount = photos.filter(({ uploadState }) => uploadState === state).length;
    return photoCount > 0 && t(`media.uploadCount.${state}`, { photoCount });
  });
  return joinMetaParts(parts);
}
