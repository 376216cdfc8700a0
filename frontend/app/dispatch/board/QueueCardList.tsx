import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, type ReactElement } from 'react';
import { BoardCard, type CardHandlers } from './BoardCard';
import type { BoardItem } from './board-items';

/** A card that arrives at the top of a queue is the most urgent, and must not be scrolled out of view. */
const NO_POSITION_MAINTENANCE = { disabled: true };

/** Less than FlashList's default, because six lists render when the board opens. */
const DRAW_DISTANCE = 80;

export interface CardListOptions extends CardHandlers {
  today: string;
  openItemId: string | null;
}

interface QueueCardListProps extends CardListOptions {
  items: BoardItem[];
  checkedIds: ReadonlySet<string>;
  isNarrow?: boolean;
  onEndReached?: () => void;
}

function getItemId({ id }: BoardItem): string {
  return id;
}

export const QueueCardList = memo(function QueueCardList({
  items,
  checkedIds,
  openItemId,
  today,
  isNarrow = false,
  onOpen,
  onCheckedChange,
  onEndReached,
}: QueueCardListProps): ReactElement {
  const renderCard = useCallback<ListRenderItem<BoardItem>>(
    ({ item }) => (
      <BoardCard
        item={item}
        today={today}
        isNarrow={isNarrow}
        isChecked={checkedIds.has(item.id)}
        isOpen={item.id === openItemId}
        onOpen={onOpen}
        onCheckedChange={onCheckedChange}
      />
    ),
    [checkedIds, openItemId, today, isNarrow, onOpen, onCheckedChange],
  );

  return (
    <FlashList
      data={items}
      renderItem={renderCard}
      keyExtractor={getItemId}
      onEndReached={onEndReached}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
      showsVerticalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
});
