import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants';
import { AppText, Icon, IconSquare, ListRow, RowGroup, TouchTarget, VStack } from '../../src/components';
import { useExchange } from '../../src/hooks/use-exchange';
import { useArticles } from '../../src/hooks/use-master-data';
import { useReadyTimber } from '../../src/hooks/use-orders';
import { joinMetaParts, useFormatters } from '../../src/lib';
import { useAppNavigation } from '../navigation/use-app-navigation';
import { OrderListItem } from '../shared/order/OrderListItem';
import { RoadsideAgeChip } from '../transport/timber/PileCard';
import {
  FeedbackShortcut,
  JobNotice,
  JobShortcut,
  ScheduleShortcut,
  type ShortcutProps,
} from './OrderShortcuts';
import { PREVIEW_ROW_COUNT, type WorkList } from './use-home-content';
import { useOpenWorkList } from './use-open-work-list';
import { isOrderList, LIST_APPEARANCE, type WorkListName } from './work-lists';

const SHORTCUTS: Partial<Record<WorkListName, ComponentType<ShortcutProps>>> = {
  jobsUnderWay: JobShortcut,
  todaysSites: FeedbackShortcut,
  toSchedule: ScheduleShortcut,
};

const JOB_LISTS: readonly WorkListName[] = ['jobsUnderWay', 'toAnswer', 'pickupsDue', 'laterPickups'];

interface WorkListProps {
  list: WorkList;
}

function OrderPreviewRows({ list }: WorkListProps): ReactElement {
  const navigation = useAppNavigation();
  const Shortcut = SHORTCUTS[list.name];
  return (
    <RowGroup>
      {list.rows?.map((order) => (
        <View key={order.id}>
          <OrderListItem
            order={order}
            onPress={(orderId) => navigation.navigate('OrderDetail', { orderId })}
          />
          {JOB_LISTS.includes(list.name) && <JobNotice order={order} style={styles.shortcut} />}
          {Shortcut && (
            <View style={styles.shortcut}>
              <Shortcut order={order} />
            </View>
          )}
        </View>
      ))}
    </RowGroup>
  );
}

function PilePreviewRows(): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const navigation = useAppNavigation();
  const { data: readyPiles = [] } = useReadyTimber({ limit: PREVIEW_ROW_COUNT });
  return (
    <RowGroup>
      {readyPiles.map((readyPile) => {
        const { orderId, pile, balance, locationName, articleName } = readyPile;
        return (
          <ListRow
            key={pile.id}
            title={locationName}
            meta={joinMetaParts([t('common.pile.name', { number: pile.number }), articleName])}
            trailing={
              <VStack gap="xs" align="flex-end">
                <AppText variant="strong" color="primary" isTabular>
                  {formatAmount({ quantity: balance.remaining, unit: pile.unit })}
                </AppText>
                <RoadsideAgeChip readyPile={readyPile} />
              </VStack>
            }
            onPress={() =>
              navigation.navigate('TransportRequest', { sourceOrderId: orderId, pileId: pile.id })
            }
          />
        );
      })}
    </RowGroup>
  );
}

function PostingPreviewRows({ onPress }: { onPress: () => void }): ReactElement {
  const { formatAmount, formatWindow } = useFormatters();
  const { data: articles = [] } = useArticles();
  const openPostings = useExchange().postings.filter(({ isGone }) => !isGone);
  return (
    <RowGroup>
      {openPostings.slice(0, PREVIEW_ROW_COUNT).map((posting) => (
        <ListRow
          key={posting.id}
          title={posting.location.name}
          meta={joinMetaParts([
            articles.find(({ code }) => code === posting.articleCode)?.name,
            formatWindow(posting.plannedStart, posting.plannedEnd),
          ])}
          trailing={
            <AppText variant="strong" color="primary" isTabular>
              {formatAmount(posting)}
            </AppText>
          }
          onPress={onPress}
        />
      ))}
    </RowGroup>
  );
}

/** The first entries of `list`, under a heading that opens all of them. */
export function WorkSection({ list }: WorkListProps): ReactElement {
  const { t } = useTranslation();
  const openWorkList = useOpenWorkList();
  const { name, count } = list;
  const previewRowCount = list.rows?.length ?? PREVIEW_ROW_COUNT;
  const title = t(`home.list.${name}`);

  return (
    <View testID={`home-section-${name}`}>
      <TouchTarget
        aria-label={t('home.openList', { title })}
        onPress={() => openWorkList(list)}
        style={styles.heading}
      >
        <IconSquare {...LIST_APPEARANCE[name]} size={28} />
        <AppText variant="subheading" style={styles.title}>
          {title}
        </AppText>
        {count > previewRowCount && (
          <AppText variant="label" color="primary">
            {t('home.showAll', { count })}
          </AppText>
        )}
        <Icon name="chevron-forward" size={18} color="primary" />
      </TouchTarget>
      {name === 'readyTimber' && <PilePreviewRows />}
      {name === 'postings' && <PostingPreviewRows onPress={() => openWorkList(list)} />}
      {isOrderList(name) && <OrderPreviewRows list={list} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flex: 1 },
  shortcut: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
