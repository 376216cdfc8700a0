import {
  comparePilesWithPlan,
  subtractQuantity,
  type Article,
  type ArticleAmount,
  type PlanComparison,
} from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, HStack, ProgressBar, ToneChip, VStack } from '../../src/components';
import { useFormatters } from '../../src/lib';

/** A planned quantity is an estimate of standing trees, so a smaller deviation is normal. */
const NOTABLE_DEVIATION_FRACTION = 0.2;

function DeviationChip({ row: { planned, actual, unit } }: { row: PlanComparison }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  if (planned === 0) return <ToneChip tone="blue" label={t('harvest.comparison.unplanned')} />;
  if (actual === 0) return <ToneChip label={t('harvest.comparison.unreported')} />;
  if (actual === planned)
    return <ToneChip tone="green" icon="checkmark" label={t('harvest.comparison.asPlanned')} />;

  const quantity = Math.abs(subtractQuantity(actual, planned));
  const amount = formatAmount({ quantity, unit });
  return (
    <ToneChip
      tone={quantity / planned > NOTABLE_DEVIATION_FRACTION ? 'amber' : 'grey'}
      icon={actual > planned ? 'arrow-up' : 'arrow-down'}
      label={t(actual > planned ? 'harvest.comparison.more' : 'harvest.comparison.less', { amount })}
    />
  );
}

function ComparisonRow({ row, articleName }: { row: PlanComparison; articleName: string }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatNumber } = useFormatters();
  const { planned, actual, unit } = row;
  const figures = { actual: formatNumber(actual), planned: formatAmount({ quantity: planned, unit }) };
  return (
    <VStack gap="xs">
      <HStack>
        <VStack isFlexible>
          <AppText variant="strong">{articleName}</AppText>
        </VStack>
        <DeviationChip row={row} />
      </HStack>
      {planned > 0 && <ProgressBar label={articleName} fraction={actual / planned} />}
      <AppText variant="caption" isTabular>
        {planned > 0 ? t('harvest.comparison.figures', figures) : formatAmount({ quantity: actual, unit })}
      </AppText>
    </VStack>
  );
}

interface PlanComparisonViewProps {
  plan: readonly ArticleAmount[];
  piles: readonly ArticleAmount[];
  articles: readonly Article[];
}

/** The planned against the reported quantity, per article and unit. */
export function PlanComparisonView({ plan, piles, articles }: PlanComparisonViewProps): ReactElement {
  return (
    <VStack gap="lg">
      {comparePilesWithPlan(plan, piles).map((row) => (
        <ComparisonRow
          key={`${row.articleCode} ${row.unit}`}
          row={row}
          articleName={articles.find(({ code }) => code === row.articleCode)?.name ?? row.articleCode}
        />
      ))}
    </VStack>
  );
}
