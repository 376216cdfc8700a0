import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants';
import {
  AppText,
  Banner,
  ContentCard,
  Divider,
  HStack,
  NextStepButton,
  StatusChip,
  SyncStateMark,
} from '../../../src/components';
import type { OrderListRow } from '../../../src/db/order-list';
import { useOrderRows } from '../../../src/hooks/use-orders';
import { useFailedItems, useIsOnline } from '../../../src/hooks/use-sync';
import { getErrorTextKey, joinMetaParts, useFormatters } from '../../../src/lib';
import { IconLabel } from '../IconLabel';
import { PaneFrame } from '../PaneFrame';
import type { BulkAction, BulkResult } from './bulk-plan';
import { BulkItemRow } from './BulkItemRow';

const OUTCOMES_BY_URGENCY: readonly BulkResult['outcome'][] = [
  'rejected',
  'notApplicable',
  'unchanged',
  'applied',
];

interface CurrentResult extends BulkResult {
  order: OrderListRow | undefined;
}

interface BulkResultsPaneProps {
  action: BulkAction;
  results: readonly BulkResult[];
  onClose: () => void;
}

/** Adds each order's current state, because the hub may still reject what the device has accepted. */
function useCurrentResults(results: readonly BulkResult[]): CurrentResult[] {
  const {
    data: rows = [],
    isStale,
    isFetchedAfterMount,
  } = useOrderRows({ ids: results.map(({ orderId }) => orderId) });
  // The selection ran the same query, so the cache can still hold the rows from before the action.
  const orders = isStale && !isFetchedAfterMount ? [] : rows;
  const { data: failedItems = [] } = useFailedItems();
  const ordersById = new Map(orders.map((order) => [order.id, order]));

  const currentResults = results.map((result): CurrentResult => {
    const order = ordersById.get(result.orderId);
    const rejection = failedItems.find(({ orderId }) => orderId === result.orderId)?.rejection;
    return result.outcome === 'applied' && rejection
      ? { ...result, order, rejection, outcome: 'rejected' }
      : { ...result, order };
  });
  return OUTCOMES_BY_URGENCY.flatMap((outcome) =>
    currentResults.filter((result) => result.outcome === outcome),
  );
}

function ResultRow({ result: { item, order, outcome, rejection } }: { result: CurrentResult }): ReactElement {
  const { t } = useTranslation();
  const { formatWindow } = useFormatters();
  return (
    <BulkItemRow item={item}>
      {order && (
        <>
          <AppText variant="caption">
            {joinMetaParts([formatWindow(order.plannedStart, order.plannedEnd), order.haulierName])}
          </AppText>
          <HStack isWrapping>
            <StatusChip status={order.status} />
            <SyncStateMark syncState={order.syncState} />
          </HStack>
        </>
      )}
      {rejection && (
        <IconLabel icon="alert-circle-outline" tone="red" label={t(getErrorTextKey(rejection.code))} />
      )}
      {(outcome === 'notApplicable' || outcome === 'unchanged') && (
        <IconLabel icon="remove-circle-outline" tone="amber" label={t(`dispatch.bulk.result.${outcome}`)} />
      )}
    </BulkItemRow>
  );
}

export function BulkResultsPane({ action, results, onClose }: BulkResultsPaneProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const currentResults = useCurrentResults(results);
  const appliedCount = currentResults.filter(({ outcome }) => outcome === 'applied').length;
  const unappliedCount = results.length - appliedCount;
  const isQueued = currentResults.some(({ order }) => order?.syncState === 'queued');
  const messages = [
    unappliedCount > 0 && t('dispatch.bulk.result.unappliedCount', { count: unappliedCount }),
    isQueued && t(isOnline ? 'dispatch.bulk.result.sending' : 'dispatch.bulk.result.queued'),
  ].filter(Boolean);

  return (
    <PaneFrame
      title={t('dispatch.bulk.result.title')}
      isScrollable={false}
      onClose={onClose}
      toolbar={
        <Banner
          tone={unappliedCount > 0 ? 'amber' : 'green'}
          title={t(`dispatch.bulk.applied.${action}`, { count: appliedCount })}
          message={messages.join(' ') || t('dispatch.bulk.result.complete')}
        />
      }
      footer={<NextStepButton label={t('common.button.done')} onPress={onClose} />}
    >
      <ContentCard isFlush style={styles.list}>
        <FlashList
          data={currentResults}
          keyExtractor={({ orderId }) => orderId}
          renderItem={({ item }) => <ResultRow result={item} />}
          ItemSeparatorComponent={Divider}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      </ContentCard>
    </PaneFrame>
  );
}

const styles = StyleSheet.create({ list: { flex: 1, marginHorizontal: SPACE.lg, marginBottom: SPACE.lg } });
