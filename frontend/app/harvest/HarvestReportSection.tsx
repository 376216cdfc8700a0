import { listReleasedPiles, sumAmountsByUnit, type HarvestReport } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  ContentCard,
  Divider,
  HStack,
  IconButton,
  KeyValueRow,
  Section,
  ToneChip,
  VStack,
} from '../../src/components';
import { joinMetaParts, useFormatters } from '../../src/lib';
import type { OrderDetail } from '../../src/services/order-detail';
import { useAppNavigation } from '../navigation/use-app-navigation';
import { PileBalancesSection } from '../transport/timber/PileBalancesSection';
import { PileList } from './PileRow';
import { PlanComparisonView } from './PlanComparisonView';

function ReportCard({ detail, report }: { detail: OrderDetail; report: HarvestReport }): ReactElement {
  const { t } = useTranslation();
  const { formatAmounts, formatShortDay } = useFormatters();
  const { aggregate } = detail;
  // An imported report had no felling order here, so its lines only repeat its piles.
  const hasPlan = aggregate.order.importReference === null;
  return (
    <ContentCard testID="harvest-report">
      <VStack gap="xs">
        <HStack justify="space-between" isWrapping>
          <AppText variant="heading" isTabular>
            {formatAmounts(sumAmountsByUnit(report.lines))}
          </AppText>
          {listReleasedPiles(aggregate).length > 0 && (
            <ToneChip tone="green" icon="material:truck-outline" label={t('harvest.pickup.ready')} />
          )}
          {!report.readyForPickup && (
            <ToneChip tone="amber" icon="lock-closed-outline" label={t('harvest.pickup.later')} />
          )}
        </HStack>
        <AppText variant="caption">
          {joinMetaParts([
            t('common.pile.count', { count: report.lines.length }),
            t('harvest.completedDay', { date: formatShortDay(report.completedOn) }),
            report.userName,
          ])}
        </AppText>
      </VStack>
      {report.note ? <KeyValueRow isStacked label={t('common.term.note')} value={report.note} /> : null}
      {hasPlan && (
        <>
          <Divider />
          <PlanComparisonView
            plan={aggregate.lines}
            piles={report.lines}
            articles={Object.values(detail.articles)}
          />
        </>
      )}
    </ContentCard>
  );
}

/** The order's report and its piles. Whoever can request transport gets the piles with their balances. */
export function HarvestReportSection({ detail }: { detail: OrderDetail }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { aggregate, availableActions, articles, location } = detail;
  const { order, report } = aggregate;
  if (!report) return null;

  const showsBalances =
    availableActions.includes('requestTransport') && listReleasedPiles(aggregate).length > 0;
  const correctButton = availableActions.includes('correctReport') && (
    <IconButton
      icon="create-outline"
      color="primary"
      label={t('felling.action.correctReport')}
      onPress={() => navigation.navigate('HarvestReport', { orderId: order.id })}
    />
  );
  return (
    <>
      <Section title={t('harvest.title')} action={correctButton}>
        <ReportCard detail={detail} report={report} />
        {!showsBalances && (
          <PileList piles={report.lines} articles={Object.values(articles)} site={location} />
        )}
      </Section>
      {showsBalances && <PileBalancesSection orderId={order.id} />}
    </>
  );
}
