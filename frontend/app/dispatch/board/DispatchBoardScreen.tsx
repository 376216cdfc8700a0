import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyView,
  ErrorView,
  IconButton,
  ListDetailLayout,
  LoadingView,
  ScreenFrame,
} from '../../../src/components';
import { useToday } from '../../../src/lib';
import type { TabScreenProps } from '../../navigation/types';
import { BulkActionBar } from '../bulk/BulkActionBar';
import { BoardPaneContent } from './BoardPaneContent';
import { BoardToolbar } from './BoardToolbar';
import { QueueColumns, SingleQueue } from './QueueViews';
import { useBoardLayout } from './use-board-layout';
import { useBoardQueues } from './use-board-queues';
import { useBoardSelection } from './use-board-selection';
import { buildItemPane, getParentPane, useBoardView, type BoardPane } from './use-board-view';

export function DispatchBoardScreen({ navigation, route }: TabScreenProps<'Dispatch'>): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const layout = useBoardLayout();
  const isLandscape = layout === 'landscape';
  const isPhoneLandscape = layout === 'phoneLandscape';
  const { view, updateView, openItem } = useBoardView(route.params);
  const filter = {
    search: useDeferredValue(view.search),
    isOverdueOnly: view.isOverdueOnly,
    today: useToday(),
  };
  const queuesByName = useBoardQueues(filter);
  const queues = Object.values(queuesByName);
  const listedQueue = queuesByName[view.queue];
  const selection = useBoardSelection();
  const { pane } = view;
  const openItemId = pane && 'itemId' in pane ? pane.itemId : null;
  // On a phone in landscape, a floating pane leaves too little width for the buttons.
  const hidesBulkActions = pane !== null && (pane.kind === 'bulkForm' || isPhoneLandscape);

  // In portrait the pane is always visible, so the first card opens whenever nothing else is open.
  if (layout === 'portrait' && isFocused && pane === null) {
    const firstItem = listedQueue.items.find(({ id }) => id !== view.removedOrderId);
    if (firstItem) updateView({ pane: buildItemPane(firstItem, { isPreselected: true }) });
  }

  function setPane(nextPane: BoardPane | null): void {
    updateView({ pane: nextPane });
  }

  function renderQueues(): ReactElement {
    if (queues.some(({ isError }) => isError)) {
      return <ErrorView error={null} onRetry={() => Promise.all(queues.map(({ refetch }) => refetch()))} />;
    }
    if (queues.some(({ isLoading }) => isLoading)) return <LoadingView />;
    const viewProps = { filter, selection, openItemId, onOpen: openItem };
    return isLandscape ? (
      <QueueColumns {...viewProps} queues={queues} />
    ) : (
      <SingleQueue {...viewProps} queue={listedQueue} />
    );
  }

  const toolbar = (
    <BoardToolbar
      queues={queues}
      view={view}
      onViewChange={updateView}
      onOpenFlagged={() => setPane({ kind: 'flagged' })}
    />
  );

  return (
    <ListDetailLayout
      isDetailFloating={isLandscape || isPhoneLandscape}
      onCloseDetail={() => setPane(getParentPane(pane))}
      list={
        <ScreenFrame
          title={t('common.tab.dispatch')}
          isScrollable={false}
          actions={
            <>
              {isLandscape && toolbar}
              <IconButton
                variant="outline"
                icon="add"
                label={t('dispatch.board.newRequest')}
                onPress={() => navigation.navigate('TransportRequest')}
              />
            </>
          }
          toolbar={!isLandscape && toolbar}
          footer={
            selection.checkedItems.length > 0 &&
            !hidesBulkActions && (
              <BulkActionBar
                items={selection.checkedItems}
                isBesidePane={isLandscape && pane !== null}
                onChoose={(action) => setPane({ kind: 'bulkForm', action })}
                onClear={selection.clearSelection}
              />
            )
          }
        >
          {renderQueues()}
        </ScreenFrame>
      }
      detail={
        pane && (
          <BoardPaneContent
            pane={pane}
            selection={selection}
            onPaneChange={setPane}
            onOrderRemoved={() => updateView({ pane: getParentPane(pane), removedOrderId: openItemId })}
          />
        )
      }
      placeholder={
        <EmptyView
          icon="albums-outline"
          tone="grey"
          title={t('dispatch.board.placeholderTitle')}
          message={t('dispatch.board.placeholderMessage')}
        />
      }
    />
  );
}
