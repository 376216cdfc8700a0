import type { DeliveryNumber } from '@stammweg/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Banner,
  ColumnGrid,
  ContentCard,
  EmptyView,
  HStack,
  IconSquare,
  QueryStateView,
  ScreenFrame,
  ToneChip,
  VStack,
} from '../../../src/components';
import { useDeliveryNumbers } from '../../../src/hooks/use-delivery-numbers';
import { useCurrentTime, useFormatters } from '../../../src/lib';
import { RecentNumbersSection } from './RecentNumbersSection';
import { ReservationCard } from './ReservationCard';

const EXPIRY_WARNING_DAYS = 5;

function PoolSummary({ pool }: { pool: DeliveryNumber[] }): ReactElement {
  const { t } = useTranslation();
  const [nextNumber] = pool;
  if (!nextNumber) {
    return (
      <ContentCard>
        <EmptyView
          icon="pricetags-outline"
          title={t('transport.numbers.emptyTitle')}
          message={t('transport.numbers.emptyMessage')}
        />
      </ContentCard>
    );
  }
  return (
    <ContentCard>
      <HStack gap="md">
        <IconSquare icon="pricetags-outline" size={56} />
        <VStack gap="none" isFlexible>
          <AppText variant="title">{t('transport.numbers.left', { count: pool.length })}</AppText>
          <AppText variant="caption">{t('transport.numbers.next', { number: nextNumber.value })}</AppText>
        </VStack>
      </HStack>
    </ContentCard>
  );
}

function BlockCard({ expiresAt, numbers }: { expiresAt: string; numbers: DeliveryNumber[] }): ReactElement {
  const { t } = useTranslation();
  const { formatShortDay } = useFormatters();
  const dayCount = differenceInCalendarDays(parseISO(expiresAt), useCurrentTime());
  return (
    <ContentCard>
      <HStack isWrapping justify="space-between">
        <AppText variant="strong">
          {t('transport.numbers.validUntil', { date: formatShortDay(expiresAt) })}
        </AppText>
        <ToneChip
          icon="time-outline"
          tone={dayCount <= EXPIRY_WARNING_DAYS ? 'amber' : 'green'}
          label={
            dayCount > 0
              ? t('transport.numbers.expiresIn', { count: dayCount })
              : t('transport.numbers.expiresToday')
          }
        />
      </HStack>
      <HStack isWrapping>
        {numbers.map(({ value }) => (
          <ToneChip key={value} label={value} />
        ))}
      </HStack>
    </ContentCard>
  );
}

function PoolView({ pool }: { pool: DeliveryNumber[] }): ReactElement {
  const { t } = useTranslation();
  const expiryInstants = [...new Set(pool.map(({ expiresAt }) => expiresAt))];
  return (
    <ColumnGrid minColumnWidth={300} maxColumns={2} gap="lg">
      <VStack gap="lg">
        <PoolSummary pool={pool} />
        {expiryInstants.map((expiresAt) => (
          <BlockCard
            key={expiresAt}
            expiresAt={expiresAt}
            numbers={pool.filter((entry) => entry.expiresAt === expiresAt)}
          />
        ))}
      </VStack>
      <VStack gap="lg">
        <ReservationCard />
        <Banner icon="phone-portrait-outline" message={t('transport.numbers.explanation')} />
      </VStack>
    </ColumnGrid>
  );
}

export function DeliveryNumbersScreen(): ReactElement {
  const { t } = useTranslation();
  const poolQuery = useDeliveryNumbers();
  return (
    <ScreenFrame title={t('common.tab.deliveryNumbers')}>
      {poolQuery.data ? <PoolView pool={poolQuery.data} /> : <QueryStateView query={poolQuery} />}
      <RecentNumbersSection />
    </ScreenFrame>
  );
}
