import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ProgressBar, VStack } from '../../src/components';
import { usePullProgress } from '../../src/hooks/use-sync';
import { useFormatters } from '../../src/lib';

/** Renders nothing unless a pull of several pages is running. */
export function PullProgressBar(): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const progress = usePullProgress();
  if (!progress) return null;

  const { receivedCount, totalCount } = progress;
  const label = t('account.sync.pullProgress', {
    received: formatNumber(receivedCount),
    total: formatNumber(totalCount),
  });
  return (
    <VStack gap="xs">
      <ProgressBar label={label} fraction={receivedCount / totalCount} />
      <AppText variant="caption" isTabular>
        {label}
      </AppText>
    </VStack>
  );
}
