import type { ReactElement } from 'react';
import { OrderDetailPane } from '../../orders/OrderDetailPane';
import { BulkFormPane } from '../bulk/BulkFormPane';
import { BulkResultsPane } from '../bulk/BulkResultsPane';
import { FlaggedOrdersPane } from './FlaggedOrdersPane';
import { PilePane } from './PilePane';
import { useBoardLayout } from './use-board-layout';
import type { BoardSelection } from './use-board-selection';
import { getParentPane, type BoardPane } from './use-board-view';

interface BoardPaneContentProps {
  pane: BoardPane;
  selection: BoardSelection;
  onPaneChange: (pane: BoardPane | null) => void;
  onOrderRemoved: () => void;
}

export function BoardPaneContent({
  pane,
  selection,
  onPaneChange,
  onOrderRemoved,
}: BoardPaneContentProps): ReactElement {
  const parentPane = getParentPane(pane);
  const closePane = (): void => onPaneChange(parentPane);
  const layout = useBoardLayout();
  const isTablet = layout === 'portrait' || layout === 'landscape';
  const closeItem = layout === 'portrait' && !parentPane ? undefined : closePane;
  const isBesideBulkActions = isTablet && selection.checkedItems.length > 0;

  switch (pane.kind) {
    case 'order':
      return (
        <OrderDetailPane
          orderId={pane.itemId}
          isPreselected={pane.isPreselected}
          showsNextStep={!isBesideBulkActions}
          onClose={closeItem}
          onRemoved={onOrderRemoved}
        />
      );
    case 'pile':
      return (
        <PilePane
          item={pane.item}
          onOpenPile={(item) => onPaneChange({ kind: 'pile', itemId: item.id, item })}
          onClose={closeItem}
        />
      );
    case 'flagged':
      return (
        <FlaggedOrdersPane
          onOpenOrder={(itemId) => onPaneChange({ kind: 'order', itemId, isFromFlaggedList: true })}
          onClose={closePane}
        />
      );
    case 'bulkForm':
      return (
        <BulkFormPane
          action={pane.action}
          items={selection.checkedItems}
          onClose={closePane}
          onSubmitted={(results) => {
            selection.clearSelection();
            onPaneChange({ kind: 'bulkResults', action: pane.action, results });
          }}
        />
      );
    case 'bulkResults':
      return <BulkResultsPane action={pane.action} results={pane.results} onClose={closePane} />;
  }
}
