import { estimateLoadCount } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ContentCard, KeyValueRow } from '../../src/components';
import { useFormatters } from '../../src/lib';
import { KeyFigure } from '../shared/map-list/OfferCard';
import type { PostingItem } from './use-posting-list';

export function PostingDetail({ item }: { item: PostingItem }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatCoordinates, formatCourse, formatWindow } = useFormatters();
  const loadCount = estimateLoadCount(item);
  return (
    <ContentCard>
      <KeyFigure
        figure={formatAmount(item)}
        caption={loadCount === null ? '' : t('transport.request.loadEstimate', { count: loadCount })}
      />
      <KeyValueRow label={t('common.term.article')} value={item.articleName} />
      <KeyValueRow
        label={t('transport.request.window')}
        value={formatWindow(item.plannedStart, item.plannedEnd)}
      />
      {item.course && <KeyValueRow label={t('exchange.straightLine')} value={formatCourse(item.course)} />}
      <KeyValueRow label={t('exchange.position')} value={formatCoordinates(item.position)} />
      <AppText variant="caption">{t('exchange.hiddenUntilAccepted')}</AppText>
    </ContentCard>
  );
}
