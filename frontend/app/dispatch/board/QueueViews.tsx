import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { CORNER, createThemedStyles, SPACE } from '../../../constants';
import { AppText, EmptyView, HStack, NoMatchView, VStack } from '../../../src/components';
import { FirstPullGuard } from '../../shared/order/FirstPullGuard';
import { QueueCardList, type CardListOptions } from './QueueCardList';
import { QueueHeader } from './QueueHeader';
import { QUEUE_APPEARANCE } from './queues';
import type { BoardFilter, BoardQueue } from './use-board-queues';
import type { BoardSelection } from './use-board-selection';

/** At the default text size. It fits beside the sidebar of a window 1180 wide. */
const MIN_BOARD_WIDTH = 870;

interface QueueViewProps extends Omit<CardListOptions, 'today' | 'onCheckedChange'> {
  filter: BoardFilter;
  selection: BoardSelection;
}

function QueueBody({
  queue,
  filter,
  selection,
  isNarrow,
  ...listOptions
}: QueueViewProps & { queue: BoardQueue; isNarrow?: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  if (queue.items.length > 0) {
    return (
      <QueueCardList
        // Another queue or filter starts at the top.
        key={JSON.stringify([queue.name, filter])}
        {...listOptions}
        items={queue.items}
        today={filter.today}
        isNarrow={isNarrow}
        checkedIds={selection.checkedIds}
        onCheckedChange={selection.setItemsChecked}
        onEndReached={queue.loadMore}
      />
    );
  }

  const isFiltered = filter.search !== '' || filter.isOverdueOnly;
  const message = t(isFiltered ? 'common.search.noMatchTitle' : `dispatch.emptyQueue.${queue.name}`);
  if (isNarrow) {
    return (
      <AppText variant="caption" align="center" style={styles.emptyColumn}>
        {message}
      </AppText>
    );
  }
  if (filter.search !== '') return <NoMatchView />;
  return (
    <FirstPullGuard>
      <EmptyView {...QUEUE_APPEARANCE[queue.name]} title={t('dispatch.board.emptyTitle')} message={message} />
    </FirstPullGuard>
  );
}

/** Every queue side by side. In a narrow window or with large text, the board scrolls sideways. */
export function QueueColumns({
  queues,
  ...viewProps
}: QueueViewProps & { queues: readonly BoardQueue[] }): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <FirstPullGuard isEmpty={queues.every(({ items }) => items.length === 0)}>
      <ScrollView
        horizontal
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.board, { width: MIN_BOARD_WIDTH * fontScale }]}
      >
        <VStack gap="sm" isFlexible style={styles.padded}>
          <HStack align="stretch">
            {queues.map((queue) => (
              <VStack key={queue.name} isFlexible>
                <QueueHeader queue={queue} selection={viewProps.selection} isNarrow />
              </VStack>
            ))}
          </HStack>
          <HStack align="stretch" isFlexible>
            {queues.map((queue) => (
              <VStack key={queue.name} isFlexible testID={`queue-${queue.name}`}>
                <QueueBody {...viewProps} queue={queue} isNarrow />
              </VStack>
            ))}
          </HStack>
        </VStack>
      </ScrollView>
    </FirstPullGuard>
  );
}

export function SingleQueue(props: QueueViewProps & { queue: BoardQueue }): ReactElement {
  return (
    <VStack gap="sm" isFlexible style={useStyles().padded}>
      <QueueHeader queue={props.queue} selection={props.selection} />
      <VStack isFlexible testID={`queue-${props.queue.name}`}>
        <QueueBody {...props} />
      </VStack>
    </VStack>
  );
}

const useStyles = createThemedStyles((palette) => ({
  board: { flexGrow: 1 },
  padded: { paddingHorizontal: SPACE.lg },
  emptyColumn: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xl,
    borderRadius: CORNER.md,
    backgroundColor: palette.inset,
  },
}));
