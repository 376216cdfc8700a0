import { calculateLineProgress, hasFeedbackContent } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentCard, KeyValueRow, Section } from '../../src/components';
import { useFormatters } from '../../src/lib';
import type { OrderDetail } from '../../src/services/order-detail';
import { getArticleName } from '../shared/order/article-text';
import { LineProgressView } from './LineProgressView';

/** Renders nothing for an order with a report, or with one line and no feedback, which other sections cover. */
export function LinesSection({ detail }: { detail: OrderDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { aggregate } = detail;
  const hasFeedback = aggregate.feedback.some(hasFeedbackContent);
  if (aggregate.report || (!hasFeedback && aggregate.lines.length === 1)) return null;
  return (
    <Section title={t(hasFeedback ? 'felling.lines.progressTitle' : 'felling.lines.title')}>
      <ContentCard>
        {calculateLineProgress(aggregate).map((progress) => {
          const { line } = progress;
          const articleName = getArticleName(detail, line.articleCode);
          return hasFeedback ? (
            <LineProgressView key={line.id} articleName={articleName} progress={progress} />
          ) : (
            <KeyValueRow key={line.id} label={articleName} value={formatAmount(line)} />
          );
        })}
      </ContentCard>
    </Section>
  );
}
