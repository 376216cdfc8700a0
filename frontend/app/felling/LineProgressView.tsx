import { subtractQuantity, type LineProgress } from '@stammweg/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Banner, HStack, ProgressBar, VStack } from '../../src/components';
import { joinMetaParts, useFormatters } from '../../src/lib';

interface LineProgressViewProps {
  articleName: string;
  progress: LineProgress;
  /** Fields between the bar and the warning, which therefore does not move them when it appears. */
  children?: ReactNode;
}

/** A line's done and planned quantity, with a warning if the first exceeds the second. */
export function LineProgressView({ articleName, progress, children }: LineProgressViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatNumber } = useFormatters();
  const { line, quantityDone, hours, exceedsPlan } = progress;
  const excess = { quantity: subtractQuantity(quantityDone, line.quantity), unit: line.unit };
  return (
    <VStack gap="sm">
      <HStack justify="space-between" isWrapping gap="xs">
        <AppText variant="strong">{articleName}</AppText>
        <AppText variant="caption" isTabular>
          {joinMetaParts([
            t('felling.lines.progress', { done: formatNumber(quantityDone), planned: formatAmount(line) }),
            hours > 0 && t('felling.feedback.hoursValue', { hours: formatNumber(hours) }),
          ])}
        </AppText>
      </HStack>
      <ProgressBar
        label={articleName}
        fraction={quantityDone / line.quantity}
        color={exceedsPlan ? 'warning' : 'primary'}
      />
      {children}
      {exceedsPlan && (
        <Banner tone="amber" message={t('felling.lines.abovePlan', { amount: formatAmount(excess) })} />
      )}
    </VStack>
  );
}
