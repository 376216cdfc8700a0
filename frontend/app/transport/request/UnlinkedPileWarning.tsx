import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../src/components';
import { useReadyTimber } from '../../../src/hooks/use-orders';

interface UnlinkedPileWarningProps {
  locationId: string;
  articleCode: string;
  /** False for a part of a split, and for a draft that is on the hub. */
  canSelectPile: boolean;
}

/** For a request without a pile. Renders only if a ready pile has the same `locationId` and `articleCode`. */
export function UnlinkedPileWarning({
  locationId,
  articleCode,
  canSelectPile,
}: UnlinkedPileWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: matchingPiles = [] } = useReadyTimber({ locationId, articleCode, limit: 1 });
  if (matchingPiles.length === 0) return null;
  return (
    <Banner
      tone="amber"
      title={t('transport.request.unlinked.title')}
      message={t(
        canSelectPile ? 'transport.request.unlinked.newMessage' : 'transport.request.unlinked.draftMessage',
      )}
    />
  );
}
