import { useCallback, useState } from 'react';
import type { BulkAction, BulkResult } from '../bulk/bulk-plan';
import type { BoardItem, PileItem } from './board-items';
import type { QueueName } from './queues';

/** What is open beside or over the queues. */
export type BoardPane =
  | { kind: 'order'; itemId: string; isPreselected?: boolean; isFromFlaggedList?: boolean }
  | { kind: 'pile'; itemId: string; item: PileItem }
  | { kind: 'flagged' }
  | { kind: 'bulkForm'; action: BulkAction }
  | { kind: 'bulkResults'; action: BulkAction; results: BulkResult[] };

export interface BoardView {
  /** The queue that is listed where there is no room for all six. */
  queue: QueueName;
  search: string;
  isOverdueOnly: boolean;
  pane: BoardPane | null;
  /** An order that the user deleted. Its queue still holds it until its query has run again. */
  removedOrderId: string | null;
}

interface BoardViewState {
  view: BoardView;
  updateView: (patch: Partial<BoardView>) => void;
  openItem: (item: BoardItem) => void;
}

type BoardRouteParams = { queue?: QueueName } | undefined;

function createBoardView(routeParams: BoardRouteParams): BoardView {
  return {
    queue: routeParams?.queue ?? 'readyTimber',
    search: '',
    isOverdueOnly: false,
    pane: null,
    removedOrderId: null,
  };
}

export function buildItemPane(item: BoardItem, { isPreselected = false } = {}): BoardPane {
  return item.queue === 'readyTimber'
    ? { kind: 'pile', itemId: item.id, item }
    : { kind: 'order', itemId: item.id, isPreselected };
}

/** Returns the pane that closing `pane` goes back to, or null if it goes back to the queues. */
export function getParentPane(pane: BoardPane | null): BoardPane | null {
  return pane?.kind === 'order' && pane.isFromFlaggedList ? { kind: 'flagged' } : null;
}

/** New `routeParams` reset the view, so that the board shows exactly what the tile that opened it counts. */
export function useBoardView(routeParams: BoardRouteParams): BoardViewState {
  const [view, setView] = useState(createBoardView(routeParams));
  const [appliedParams, setAppliedParams] = useState(routeParams);
  if (routeParams && routeParams !== appliedParams) {
    setAppliedParams(routeParams);
    setView(createBoardView(routeParams));
  }

  const updateView = useCallback(
    (patch: Partial<BoardView>) => setView((current) => ({ ...current, ...patch })),
    [],
  );
  // The listed queue follows the open card, so that the card is still in view after a rotation to portrait.
  const openItem = useCallback(
    (item: BoardItem) => updateView({ queue: item.queue, pane: buildItemPane(item) }),
    [updateView],
  );

  return { view, updateView, openItem };
}
