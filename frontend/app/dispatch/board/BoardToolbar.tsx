import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SIZE, SPACE } from '../../../constants';
import { ChipBar, ChoiceChip, SearchInput, VStack } from '../../../src/components';
import { useOrderCount } from '../../../src/hooks/use-orders';
import { ATTENTION_APPEARANCE, FLAGGED_ORDERS } from '../attention';
import { useBoardLayout } from './use-board-layout';
import type { BoardQueue } from './use-board-queues';
import type { BoardView } from './use-board-view';

/** In landscape the toolbar shares a line with the sidebar, the title and the create button. */
const RESERVED_WIDTH = SIZE.sidebar + 240;

interface BoardToolbarProps {
  queues: readonly BoardQueue[];
  view: BoardView;
  onViewChange: (patch: Partial<BoardView>) => void;
  onOpenFlagged: () => void;
}

export function BoardToolbar({ queues, view, onViewChange, onOpenFlagged }: BoardToolbarProps): ReactElement {
  const { t } = useTranslation();
  const { width: windowWidth } = useWindowDimensions();
  const layout = useBoardLayout();
  const isLandscape = layout === 'landscape';
  const isPhoneLandscape = layout === 'phoneLandscape';
  const { data: flaggedCount = 0 } = useOrderCount(FLAGGED_ORDERS);

  return (
    <VStack
      gap="sm"
      style={[
        isLandscape && [styles.row, { width: windowWidth - RESERVED_WIDTH }],
        isPhoneLandscape && styles.row,
      ]}
    >
      <View style={[isLandscape && styles.search, isPhoneLandscape && styles.narrowSearch]}>
        <SearchInput
          value={view.search}
          onChangeText={(search) => onViewChange({ search })}
          placeholder={t('dispatch.board.searchPlaceholder')}
        />
      </View>
      <View style={isPhoneLandscape && styles.chipsBesideSearch}>
        <ChipBar label={t('dispatch.board.filters')} isWrapping={isLandscape || layout === 'portrait'}>
          {!isLandscape &&
            queues.map(({ name, itemCount }) => (
              <ChoiceChip
                key={name}
                label={t(`dispatch.queue.${name}`)}
                count={itemCount}
                isSelected={name === view.queue}
                onPress={() =>
                  onViewChange({ queue: name, pane: view.pane?.kind === 'bulkForm' ? view.pane : null })
                }
              />
            ))}
          <ChoiceChip
            role="checkbox"
            icon={ATTENTION_APPEARANCE.overdue.icon}
            label={t('dispatch.attention.overdue')}
            count={queues.reduce((sum, { overdueCount }) => sum + overdueCount, 0)}
            isSelected={view.isOverdueOnly}
            onPress={() => onViewChange({ isOverdueOnly: !view.isOverdueOnly })}
          />
          {flaggedCount > 0 && (
            <ChoiceChip
              role="button"
              icon={ATTENTION_APPEARANCE.flagged.icon}
              label={t('dispatch.attention.flagged')}
              count={flaggedCount}
              isSelected={false}
              onPress={onOpenFlagged}
            />
          )}
        </ChipBar>
      </View>
    </VStack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  search: { flexGrow: 1, flexBasis: 260 },
  narrowSearch: { width: 240 },
  // The chips scroll to the window's right edge, and are clipped before the search field.
  chipsBesideSearch: { flex: 1, marginRight: -SPACE.lg, paddingRight: SPACE.lg, overflow: 'hidden' },
});
