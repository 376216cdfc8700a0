import type { PileInput } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentCard, Section } from '../../../src/components';
import type { OrderDetail } from '../../../src/services/order-detail';
import { PlanComparisonView } from '../PlanComparisonView';
import { usePileArticles } from './use-pile-articles';

export function PlanComparisonSection({
  detail,
  piles,
}: {
  detail: OrderDetail;
  piles: PileInput[];
}): ReactElement {
  const { t } = useTranslation();
  const articles = usePileArticles(detail);
  return (
    <Section title={t('harvest.comparison.title')}>
      <ContentCard>
        <PlanComparisonView plan={detail.aggregate.lines} piles={piles} articles={articles} />
      </ContentCard>
    </Section>
  );
}
